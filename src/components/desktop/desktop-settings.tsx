import type { ReactNode } from 'react';

export function DesktopSettings(): ReactNode {
  return null;
}
