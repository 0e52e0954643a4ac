import { greatest } from 'd3-array';

import type { Catalog, Tracker } from '@/lib/catalog';
import type { Day } from '@/lib/time/days';
import { datesOf, isPeriod, type Calendar, type Period } from '@/lib/time/periods';
import { readShift, shiftTo } from '@/lib/time/shift';
import { trackersOnShow } from '@/lib/trackers/groups';

import { ALL_TRACKERS, CHART_TYPES, chartTypesFor, viewsFor, type ChartType, type ChartView } from './types';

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

export const suitsAllTrackers = (type: ChartType): boolean => type === 'streak' || type === 'map';

interface Circumstances {
  showHidden: boolean;
  usualPeriod: Period;
  hasEntries?(tracker: Tracker): boolean;
}

/** Resolves the params to the closest chart that can be shown. */
export function chooseChart(
  catalog: Catalog,
  params: ChartParams,
  { showHidden, usualPeriod, hasEntries = () => true }: Circumstances,
): ChartChoice {
  const type = CHART_TYPES.find((known) => known === params.type) ?? 'trend';
  const offered = trackersOnShow(catalog, showHidden).filter((one) => chartTypesFor(one).includes(type));
  const named = (id = ''): Tracker | undefined => offered.find(({ memberIds }) => memberIds.includes(id));
  const tracker =
    params.tracker === ALL_TRACKERS && suitsAllTrackers(type) ? undefined : (named(params.tracker) ?? offered.at(0));
  const views = viewsFor(catalog, type, tracker);
  const period = isPeriod(params.period) ? params.period : usualPeriod;
  const shift = readShift(params.shift);
  return {
    type,
    view: views.find((known) => known === params.view) ?? views.at(0),
    views,
    offered,
    tracker,
    versus: [named(params.versus), ...offered.filter(hasEntries), ...offered].find(
      (other) => other && other !== tracker,
    ),
    period,
    shift: period === 'all' || datesOf(period) ? 0 : shift,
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

/** Where no tracker is asked for: the first with an entry in the period, or else the one that was logged last. */
export function openingParams(
  { offered, period }: ChartChoice,
  lastDayOf: (tracker: Tracker) => Day | undefined,
  calendar: Calendar,
  mayStepBack: boolean,
): ChartParams {
  const shiftOf = (tracker: Tracker): number => Math.min(0, shiftTo(period, lastDayOf(tracker)!, calendar));
  const tracker = greatest(
    offered.filter((one) => lastDayOf(one) !== undefined),
    shiftOf,
  );
  return tracker ? { tracker: tracker.id, ...(mayStepBack && { shift: String(shiftOf(tracker)) }) } : {};
}
