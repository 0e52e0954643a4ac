import type { Transaction } from '@/db/transaction';
import { chartCard, HERO_CARD, streakCard, summaryCard } from '@/lib/dashboard/offers';

import type { Sample } from './trackers';

export async function addSampleCards(tx: Transaction, { trackers }: Sample): Promise<void> {
  const { water, weight, sleep, running, vitamins, mood, knitting, coffee } = trackers;
  await tx.createMany('card', [
    HERO_CARD,
    summaryCard(water),
    summaryCard(knitting),
    chartCard('trend', water),
    chartCard('trend', weight),
    { ...chartCard('heatmap', running), period: 'all' },
    streakCard(vitamins),
    summaryCard(coffee),
    chartCard('comparison', sleep, mood),
    { ...chartCard('map', running), period: 'all' },
  ]);
}
