import type { ReactNode } from 'react';

export function LinkSettings(): ReactNode {
  return null;
}
