import * as v from 'valibot';

import { CHART_TYPES } from '@/lib/charts/types';
import { isPeriod, type Period } from '@/lib/time/periods';

import { id, maybe } from './fields';

export const CARD_SIZES = ['small', 'medium', 'large'] as const;
export type CardSize = (typeof CARD_SIZES)[number];

export type CardPeriod = 'day' | Period;

export const cardFields = {
  kind: v.picklist(['summary', 'chart', 'streak', 'checkin', 'today']),
  /** A streak or a map with none is of all trackers together. */
  trackerIds: v.array(id),
  checkinId: maybe(id),
  chartType: maybe(v.picklist(CHART_TYPES)),
  /** Null is the usual size of its kind. */
  size: maybe(v.picklist(CARD_SIZES)),
  /** Null follows the page. */
  period: maybe(v.custom<CardPeriod>((period) => period === 'day' || isPeriod(period))),
};
