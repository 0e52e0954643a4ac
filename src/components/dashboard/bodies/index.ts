import type { ComponentType } from 'react';

import type { CardVariant, ShownCard } from '@/lib/dashboard/cards';
import { lastSessionsQuery } from '@/queries/checkins';
import type { Query } from '@/queries/define';

import { ChartCardBody, chartCardQuery } from './chart';
import { CheckinCardBody } from './checkin';
import { HeroCardBody } from './hero';
import { StreakCardBody, streakCardQuery } from './streak';
import { SummaryCardBody, summaryCardQuery } from './summary';
import { TodayCardBody } from './today';
import type { CardBodyProps, CardPage } from './types';

interface CardBody {
  Content: ComponentType<CardBodyProps>;
  /** The query that `Content` needs. It is prefetched at startup while the shell renders. */
  query(card: ShownCard, page: CardPage): Query | undefined;
  /** The least height of its card. */
  height: { narrow: number; wide: number };
  /** Draws the card on the tint's gradient instead of the plain background. */
  onGradient?: boolean;
}

const TILE = { narrow: 160, wide: 182 };
const PANEL = { narrow: 270, wide: 316 };

export const CARD_BODIES: Record<CardVariant, CardBody> = {
  hero: { Content: HeroCardBody, query: streakCardQuery, height: { ...TILE, narrow: TILE.wide }, onGradient: true },
  today: { Content: TodayCardBody, query: () => undefined, height: { ...TILE, narrow: 0 } },
  summary: { Content: SummaryCardBody, query: summaryCardQuery, height: TILE },
  streak: { Content: StreakCardBody, query: streakCardQuery, height: TILE },
  checkin: { Content: CheckinCardBody, query: () => lastSessionsQuery(), height: { ...TILE, narrow: TILE.wide } },
  chart: { Content: ChartCardBody, query: chartCardQuery, height: PANEL },
  places: { Content: ChartCardBody, query: chartCardQuery, height: PANEL },
};
