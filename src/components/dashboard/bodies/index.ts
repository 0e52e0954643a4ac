import type { ComponentType } from 'react';

import type { CardVariant, ShownCard } from '@/lib/dashboard/cards';
import type { Query } from '@/queries/define';
import { lastSessionsQuery } from '@/queries/last-sessions';

import { ChartCardBody, chartCardQueries } from './chart';
import { CheckinCardBody } from './checkin';
import { HeroCardBody } from './hero';
import { StreakCardBody, streakCardQuery } from './streak';
import { SummaryCardBody, summaryCardQuery } from './summary';
import { TodayCardBody } from './today';
import type { CardBodyProps, CardPage } from './types';

interface CardBody {
  Content: ComponentType<CardBodyProps>;
  /** What `Content` reads, which is fetched before it is first drawn. */
  queries(card: ShownCard, page: CardPage): Query | Query[];
  /** The least height of its card. */
  height: { narrow: number; wide: number };
  /** Draws the card on the tint's gradient instead of the plain background. */
  onGradient?: boolean;
}

const TILE = { narrow: 160, wide: 182 };
const PANEL = { narrow: 270, wide: 316 };

export const CARD_BODIES: Record<CardVariant, CardBody> = {
  hero: { Content: HeroCardBody, queries: streakCardQuery, height: { ...TILE, narrow: TILE.wide }, onGradient: true },
  today: { Content: TodayCardBody, queries: () => [], height: { ...TILE, narrow: 0 } },
  summary: { Content: SummaryCardBody, queries: summaryCardQuery, height: TILE },
  streak: { Content: StreakCardBody, queries: streakCardQuery, height: TILE },
  checkin: { Content: CheckinCardBody, queries: () => lastSessionsQuery(), height: { ...TILE, narrow: TILE.wide } },
  chart: { Content: ChartCardBody, queries: chartCardQueries, height: PANEL },
  places: { Content: ChartCardBody, queries: chartCardQueries, height: PANEL },
};
