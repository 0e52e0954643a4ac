import type { ReactNode } from 'react';

export function ImportHost(): ReactNode {
  return null;
}
