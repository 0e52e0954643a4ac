import type { ReactNode } from 'react';

export function ImportSection(): ReactNode {
  return null;
}
