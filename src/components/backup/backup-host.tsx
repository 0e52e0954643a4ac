import type { ReactNode } from 'react';

export function BackupHost(): ReactNode {
  return null;
}
