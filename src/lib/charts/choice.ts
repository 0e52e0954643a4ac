import type { Catalog, Tracker } from '@/lib/catalog';
import { clamp } from '@/lib/numbers/clamp';
import { PERIODS, type Period } from '@/lib/time/periods';

import { CHART_TYPES, chartTypesFor, viewsFor, type ChartType, type ChartView } from './types';

/** A choice as an address holds it. Any part may be missing, stale or mistyped. */
export type ChartParams = Partial<Record<'type' | 'view' | 'tracker' | 'versus' | 'period' | 'shift', string>>;

export interface ChartChoice {
  type: ChartType;
  view: ChartView | undefined;
  views: ChartView[];
  /** The trackers that can be chosen. */
  offered: Tracker[];
  /** Undefined for all of them together, or where there are none. */
  tracker: Tracker | undefined;
  versus: Tracker | undefined;
  period: Period;
  shift: number;
}

export const ALL_TRACKERS = 'all';

const FURTHEST_SHIFT = 1000;

export const suitsAllTrackers = (type: ChartType): boolean => type === 'streak' || type === 'map';

/** Resolves the params to the closest chart that can be shown. */
export function chooseChart(
  catalog: Catalog,
  params: ChartParams,
  { showHidden, usualPeriod }: { showHidden: boolean; usualPeriod: Period },
): ChartChoice {
  const type = CHART_TYPES.find((known) => known === params.type) ?? 'trend';
  const offered = catalog.trackers.filter((one) => (showHidden || !one.hidden) && chartTypesFor(one).includes(type));
  const named = (id = ''): Tracker | undefined => offered.find(({ memberIds }) => memberIds.includes(id));
  const tracker =
    params.tracker === ALL_TRACKERS && suitsAllTrackers(type) ? undefined : (named(params.tracker) ?? offered.at(0));
  const views = viewsFor(catalog, type, tracker);
  const period = PERIODS.find((known) => known === params.period) ?? usualPeriod;
  const shift = clamp(Math.trunc(Number(params.shift)) || 0, -FURTHEST_SHIFT, 0);
  return {
    type,
    view: views.find((known) => known === params.view) ?? views.at(0),
    views,
    offered,
    tracker,
    versus: [named(params.versus), ...offered].find((other) => other && other !== tracker),
    period,
    shift: period === 'all' ? 0 : shift,
  };
}

export const paramsOf = ({ type, view, tracker, versus, period, shift }: ChartChoice): ChartParams => ({
  type,
  view,
  tracker: tracker?.id ?? ALL_TRACKERS,
  versus: versus?.id,
  period,
  shift: shift ? String(shift) : undefined,
});
