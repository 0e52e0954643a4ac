import type { ReactNode } from 'react';

export function SyncSettings(): ReactNode {
  return null;
}
