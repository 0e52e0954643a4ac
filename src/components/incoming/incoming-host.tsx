import type { ReactNode } from 'react';

export function IncomingHost(): ReactNode {
  return null;
}
