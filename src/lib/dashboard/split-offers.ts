import type { Catalog, Tracker } from '@/lib/catalog/types';
import { moneySplitBy, splitsOf } from '@/lib/checkins/splits';

import type { CardDraft } from './cards';
import { chartCard } from './offers';

const MOST_SPLITS = 3;

/** The figures and the trend of each split that a tracker takes part in. */
export const splitCardsFor = (catalog: Catalog, tracker: Tracker): CardDraft[] =>
  splitsOf(catalog, tracker)
    .slice(0, MOST_SPLITS)
    .flatMap(({ amount, by }) => [chartCard('distribution', amount, by), chartCard('trend', amount, by)]);

/** Where the money went, for each tracker that is a category of spending. */
export const spendingCards = (catalog: Catalog, trackers: readonly Tracker[]): CardDraft[] =>
  trackers
    .flatMap((tracker) => moneySplitBy(catalog, tracker) ?? [])
    .map(({ amount, by }) => chartCard('distribution', amount, by));
