import type { Transaction } from '@/db/transaction';
import { checkinsOf } from '@/lib/checkins/checkins';
import { shownCards, type CardVariant } from '@/lib/dashboard/cards';
import { chartCard, checkinCard, HERO_CARD, streakCard, summaryCard, TODAY_CARD } from '@/lib/dashboard/offers';

import type { Sample } from './trackers';

export async function addSampleCards(tx: Transaction, { trackers }: Sample): Promise<void> {
  const { water, weight, sleep, running, vitamins, mood, knitting } = trackers;
  const has = (wanted: CardVariant): boolean => shownCards(tx.catalog, true).some(({ variant }) => variant === wanted);
  const checkins = checkinsOf(tx.catalog).filter(({ trackerIds }) => trackerIds.includes(mood.id));
  await tx.createMany('card', [
    ...(has('hero') ? [] : [HERO_CARD]),
    summaryCard(water),
    summaryCard(knitting),
    chartCard('trend', water),
    chartCard('trend', weight),
    { ...chartCard('heatmap', running), period: 'all' },
    streakCard(vitamins),
    ...checkins.map(checkinCard),
    chartCard('comparison', sleep, mood),
    { ...chartCard('map', running), period: 'all' },
    ...(has('today') ? [] : [TODAY_CARD]),
  ]);
}
