import type { ReactNode } from 'react';

export function AutomationsHost(): ReactNode {
  return null;
}
