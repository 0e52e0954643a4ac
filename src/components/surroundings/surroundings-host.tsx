import type { ReactNode } from 'react';

export function SurroundingsHost(): ReactNode {
  return null;
}
