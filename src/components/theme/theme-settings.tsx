import type { ReactNode } from 'react';

export function ThemeSettings(): ReactNode {
  return null;
}
