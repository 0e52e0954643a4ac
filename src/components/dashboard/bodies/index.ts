import type { ComponentType } from 'react';

import type { CardVariant } from '@/lib/dashboard/cards';

import { ChartCardBody } from './chart';
import { CheckinCardBody } from './checkin';
import { HeroCardBody } from './hero';
import { StreakCardBody } from './streak';
import { SummaryCardBody } from './summary';
import type { CardBodyProps } from './types';

interface CardBody {
  Content: ComponentType<CardBodyProps>;
  /** The least height of its card. */
  height: { narrow: number; wide: number };
  /** On the tint's gradient, in place of a plain card. */
  loud?: boolean;
}

const TILE = { narrow: 160, wide: 182 };
const PANEL = { narrow: 270, wide: 316 };

export const CARD_BODIES: Record<CardVariant, CardBody> = {
  hero: { Content: HeroCardBody, height: { ...TILE, narrow: TILE.wide }, loud: true },
  summary: { Content: SummaryCardBody, height: TILE },
  streak: { Content: StreakCardBody, height: TILE },
  checkin: { Content: CheckinCardBody, height: { ...TILE, narrow: TILE.wide } },
  chart: { Content: ChartCardBody, height: PANEL },
  places: { Content: ChartCardBody, height: PANEL },
};
