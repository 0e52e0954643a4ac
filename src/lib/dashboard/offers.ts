import type { Catalog, Tracker } from '@/lib/catalog';
import { chartTypesFor, type ChartType } from '@/lib/charts/types';
import type { Checkin } from '@/lib/checkins/checkins';
import { hasOwnRow } from '@/lib/checkins/pairs';
import { kindOf } from '@/lib/kinds';

import type { CardDraft } from './cards';

export const TODAY_CARD: CardDraft = { kind: 'today', trackerIds: [], size: 'large' };
export const HERO_CARD: CardDraft = { kind: 'streak', trackerIds: [] };
export const PLACES_CARD: CardDraft = { kind: 'chart', chartType: 'map', trackerIds: [] };

/** A tracker with a goal starts on the goal's own period, where it shows progress. */
export const summaryCard = (tracker: Tracker): CardDraft => ({
  kind: 'summary',
  trackerIds: [tracker.id],
  period: tracker.goal?.per,
});

export const streakCard = (tracker: Tracker): CardDraft => ({ kind: 'streak', trackerIds: [tracker.id] });

export const chartCard = (chartType: ChartType, ...trackers: Tracker[]): CardDraft => ({
  kind: 'chart',
  chartType,
  trackerIds: trackers.map(({ id }) => id),
});

export const checkinCard = ({ id }: Checkin): CardDraft => ({ kind: 'checkin', checkinId: id, trackerIds: [] });

/** Every card that a tracker can have. */
export function cardsFor(tracker: Tracker, versus: Tracker | undefined): CardDraft[] {
  const charts = chartTypesFor(tracker).flatMap((type) => (type === 'comparison' ? [] : chartCard(type, tracker)));
  const comparison = versus ? [chartCard('comparison', tracker, versus)] : [];
  return [summaryCard(tracker), streakCard(tracker), ...charts, ...comparison];
}

const importance = ({ pinned, goal }: Tracker): number => Number(pinned) + Number(goal !== null);

/** A starter dashboard: the logging streak, then a small card and a chart for each of the top two trackers. */
export function suggestedCards(catalog: Catalog, trackers: readonly Tracker[]): CardDraft[] {
  const leading = trackers
    .filter((tracker) => hasOwnRow(catalog, tracker))
    .sort((a, b) => importance(b) - importance(a))
    .slice(0, 2);
  const isHabit = (tracker: Tracker): boolean => kindOf(tracker).bestChart === 'streak';
  return [
    HERO_CARD,
    ...leading.map((tracker) => (isHabit(tracker) ? streakCard(tracker) : summaryCard(tracker))),
    ...leading.map((tracker) => chartCard(isHabit(tracker) ? 'heatmap' : kindOf(tracker).bestChart, tracker)),
  ];
}
