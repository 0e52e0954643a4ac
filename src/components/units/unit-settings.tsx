import type { ReactNode } from 'react';

export function UnitSettings(): ReactNode {
  return null;
}
