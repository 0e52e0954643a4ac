import { sum } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { listedName } from '@/lib/checkins/pairs';
import { hasFormula, hasPicks, kindOf, measureOf } from '@/lib/kinds';
import { bucketParts } from '@/lib/stats/bucket-parts';
import type { Bucket, Totals } from '@/lib/stats/totals';
import { isolated } from '@/lib/text/direction';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised, firstFew } from '@/lib/text/letters';
import { daysIn, inRange, type DayRange } from '@/lib/time/days';
import { formatDayNear, formatRange } from '@/lib/time/format';
import { rangeOf } from '@/lib/time/periods';
import { formatAmount, joinParts, unitLabel } from '@/lib/units/format';

import type { Axis } from './axis';
import type { ChartContext, ChartModel, Reading } from './model';
import { daysName, describePeriod } from './period-words';
import { pickName, rankedPicks } from './picks';
import type { BucketSpan } from './timeline';

const MOST_PICKS_NAMED = 3;

export function bucketName(context: ChartContext, span: BucketSpan, range: DayRange): string {
  const { calendar, locale } = context;
  if (span === 'day') return capitalised(formatDayNear(range.from, calendar.today, 'medium', locale));
  return span === 'week' ? daysName(context, range) : formatRange(span, range, calendar.today, locale);
}

/** Why a bucket covers less time than its neighbours, if it does. */
export function partialRemark({ t, calendar }: ChartContext, span: BucketSpan, range: DayRange): string | undefined {
  if (inRange(calendar.today, range)) return t('charts.soFar');
  const isCut = daysIn(range) < daysIn(rangeOf(span, range.from, calendar.weekStart));
  return span !== 'day' && isCut ? t(`charts.partOf.${span}`) : undefined;
}

/** The label for a bucket with no data. */
export const blankOf = ({ t }: ChartContext, tracker: Tracker): string =>
  t(hasFormula(tracker) ? 'formulas.state.none' : 'charts.noEntry');

/** "6 cups", "Yes", "20 yes, 3 no", "Walk, Bus × 2" or "No entry". */
export function bucketValue(
  context: ChartContext,
  tracker: Tracker,
  bucket: Pick<Bucket, 'value' | 'totals' | 'partner'>,
): string {
  const { value, totals } = bucket;
  const { t } = context;
  if (value === null) return totals.entries > 0 ? t('charts.noAmount') : blankOf(context, tracker);
  if (measureOf(tracker) === 'yes') {
    if (totals.count === 1) return t(value ? 'common.yes' : 'common.no');
    return t('charts.yesAndNo', { yes: value, no: totals.count - value });
  }
  if (!hasPicks(tracker)) return joinParts(bucketParts(context, tracker, bucket));
  const named = rankedPicks(totals).map(([pick, count]) => {
    const name = pickName(t, tracker, pick);
    return count === 1 ? name : t('charts.times', { name, times: count });
  });
  return firstFew(named, MOST_PICKS_NAMED);
}

/** The days to open from a bucket, unless it is blank. */
export const entriesOf = ({ from, to, value, totals }: Bucket): DayRange | undefined =>
  value !== null || totals.entries > 0 ? { from, to } : undefined;

export const percentOf = ({ catalog, locale }: FormatContext, share: number): string =>
  formatAmount(share * 100, catalog.units.get('percent'), locale, share < 0.01 || share > 0.99 ? 'rounded' : 0);

/** "Daily average in hours". */
export function withUnit({ t, catalog, locale }: ChartContext, tracker: Tracker, measure: string): string {
  const unit = catalog.units.get(tracker.unitId);
  return unit ? t('charts.inUnit', { measure, unit: unit.names[locale.language].plural }) : measure;
}

/** "Weight (kg)". */
export function nameWithUnit({ catalog, locale }: ChartContext, tracker: Tracker): string {
  const unit = catalog.units.get(tracker.unitId);
  return unit ? `${isolated(tracker.name)} (${isolated(unitLabel(unit, locale))})` : tracker.name;
}

/** "Cups a day" or "Weekly average in hours". */
export function measureNote(context: ChartContext, tracker: Tracker, span: BucketSpan): string {
  const { t, catalog, locale } = context;
  const measure = measureOf(tracker);
  if (hasFormula(tracker)) return withUnit(context, tracker, t(`charts.result.${span}`));
  if (measure === 'average') return withUnit(context, tracker, t(`charts.average.${span}`));
  const counted = t(measure === 'yes' ? 'charts.yeses' : measure === 'count' ? 'charts.entries' : 'charts.total');
  const what = catalog.units.get(tracker.unitId)?.names[locale.language].plural ?? counted;
  return t(`charts.per.${span}`, { what: capitalised(what) });
}

/** An axis that leaves zero out says so. */
export function axisNotes(context: ChartContext, tracker: Tracker, { low, high }: Axis, named = false): string[] {
  if ((low <= 0 && high >= 0) || kindOf(tracker).axis) return [];
  const end = low > 0 ? 'starts' : 'ends';
  const value = formatAmount(low > 0 ? low : high, context.catalog.units.get(tracker.unitId), context.locale);
  return [context.t(`charts.${named ? 'namedAxis' : 'axis'}.${end}`, { value, name: tracker.name })];
}

export function leftOutNotes({ t }: ChartContext, parts: readonly { totals: Totals }[]): string[] {
  const count = sum(parts, ({ totals }) => totals.unconverted);
  return count > 0 ? [t('charts.leftOut', { count })] : [];
}

/** "Trend of Weight, October 2026". */
export function chartName(context: ChartContext): string {
  const { t, trackers, type, calendar, period, shift } = context;
  const names = trackers.map((tracker) => (type === 'trend' ? listedName(context.catalog, tracker) : tracker.name));
  const [first = t('charts.allTrackers'), other = ''] = names;
  const name = context.split ? t('sets.split.name', { amount: trackers[0].name, by: other }) : first;
  return t(`charts.spoken.${type}`, { name, other, period: describePeriod(context, calendar, period, shift) });
}

/** The chart's screen reader description: its name, period, summary and notes. */
export const spokenSummary = (context: ChartContext, { gist, notes }: ChartModel): string =>
  `${[chartName(context), gist, ...notes.map(capitalised)].join('. ')}.`;

export const readingText = ({ label, values, remark }: Reading): string =>
  [label, ...values, ...(remark ? [remark] : [])].join(' · ');
