import type { ReactNode } from 'react';

export function CarSection(): ReactNode {
  return null;
}
