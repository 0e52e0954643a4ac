import type { ReactNode } from 'react';

export function SourcesHost(): ReactNode {
  return null;
}
