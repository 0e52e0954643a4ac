import type { ReactNode } from 'react';

export function WidgetGallery(): ReactNode {
  return null;
}
