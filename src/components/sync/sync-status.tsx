import type { ReactNode } from 'react';

export function SyncStatus(): ReactNode {
  return null;
}
