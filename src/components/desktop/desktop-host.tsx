import type { ReactNode } from 'react';

export function DesktopHost(): ReactNode {
  return null;
}
