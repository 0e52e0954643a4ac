import type { ReactNode } from 'react';

export function SyncHost(): ReactNode {
  return null;
}
