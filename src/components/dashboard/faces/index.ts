import type { ComponentType } from 'react';

import type { Face } from '@/lib/dashboard/cards';

import { ChartFace } from './chart-face';
import { CheckinFace } from './checkin-face';
import { HeroFace } from './hero-face';
import { StreakFace } from './streak-face';
import { SummaryFace } from './summary-face';
import type { FaceProps } from './types';

interface FaceKind {
  Content: ComponentType<FaceProps>;
  /** The least height of its card. */
  height: { narrow: number; wide: number };
  /** On the tint's gradient, in place of a plain card. */
  loud?: boolean;
}

const TILE = { narrow: 160, wide: 182 };
const PANEL = { narrow: 270, wide: 316 };

export const FACES: Record<Face, FaceKind> = {
  hero: { Content: HeroFace, height: { ...TILE, narrow: TILE.wide }, loud: true },
  summary: { Content: SummaryFace, height: TILE },
  streak: { Content: StreakFace, height: TILE },
  checkin: { Content: CheckinFace, height: { ...TILE, narrow: TILE.wide } },
  chart: { Content: ChartFace, height: PANEL },
  places: { Content: ChartFace, height: PANEL },
};
