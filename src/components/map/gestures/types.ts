import type { ReactNode } from 'react';

import type { Point } from '@/lib/map/camera';

export interface MapGesturesProps {
  label: string;
  onPan(shift: Point): void;
  onZoom(steps: number, focus?: Point): void;
  onTap(point: Point): void;
  onFit(): void;
  children: ReactNode;
}
