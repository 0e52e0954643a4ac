import type { ReactNode } from 'react';

export function SurfacesHost(): ReactNode {
  return null;
}
