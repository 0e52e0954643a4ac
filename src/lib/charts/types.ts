import type { IconName } from '@/constants/icons';
import type { Catalog, Tracker } from '@/lib/catalog';
import { moneySplitBy, splitsOf } from '@/lib/checkins/splits';
import { hasFormula, holdsText, isLoggable, kindOf, setsOwnTime } from '@/lib/kinds';
import { streakBasesFor, type StreakBasis } from '@/lib/stats/streaks';

export const CHART_TYPES = ['trend', 'streak', 'comparison', 'distribution', 'heatmap', 'map'] as const;
export type ChartType = (typeof CHART_TYPES)[number];

export const CHART_ICONS = {
  trend: 'trending-up',
  streak: 'flame',
  comparison: 'git-compare',
  distribution: 'podium',
  heatmap: 'calendar',
  map: 'map',
} as const satisfies Record<ChartType, IconName>;

/** A tracker's chart types, best first. Calculated trackers have no locations, so they have no map. */
export function chartTypesFor(tracker: Pick<Tracker, 'kind'>): ChartType[] {
  const best = kindOf(tracker).bestChart;
  return [best, ...CHART_TYPES.filter((type) => type !== best && (type !== 'map' || !hasFormula(tracker)))];
}

/** Whether the tracker's figures for the period go with this type of chart. */
export const showsFigures = (type: ChartType): boolean =>
  type === 'trend' || type === 'distribution' || type === 'heatmap';

export type ChartView = 'time' | 'sameDay' | 'nextDay' | 'split' | 'values' | 'weekday' | 'hour' | StreakBasis;

export const showsLink = (view: ChartView | undefined): boolean => view === 'sameDay' || view === 'nextDay';

/** The ways to look at one type of chart, the usual one first. */
export function viewsFor(catalog: Catalog, type: ChartType, tracker: Tracker | undefined): ChartView[] {
  if (type === 'streak') return streakBasesFor(catalog, tracker ?? null);
  if (type === 'comparison') return ['time', 'sameDay', 'nextDay'];
  if (type !== 'distribution' || !tracker) return [];
  if (holdsText(tracker)) return ['weekday', 'hour'];
  const hasHours = isLoggable(tracker) && !setsOwnTime(tracker) && !tracker.meter;
  const views: ChartView[] = hasHours ? ['values', 'weekday', 'hour'] : ['values', 'weekday'];
  if (moneySplitBy(catalog, tracker)) return ['split', ...views];
  return splitsOf(catalog, tracker).length > 0 ? [...views, 'split'] : views;
}

export const ALL_TRACKERS = 'all';
