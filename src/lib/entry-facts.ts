import type { Catalog, Tracker } from './catalog';
import { entryValue, isLoggable, meantUnitId } from './catalog/values';
import { describeAggregate, describeDay, describeEntry, numberParts, type Wording } from './describe';
import { editableNumber } from './numbers/format';
import { compareValues } from './precision';
import type { Entry } from './records';
import { inertText } from './spreadsheet';
import { averageOf, measureOf, sumOf, type Bucket, type Totals } from './stats/totals';
import { wallTime, type Day } from './time/days';
import { formatDayNear } from './time/format';
import { withSize } from './units/describe';
import { formatAmount, joinParts, unitLabel } from './units/format';

/** In a unit that doesn't convert to its tracker's, and so left out of totals. */
export const isUnconverted = (catalog: Catalog, tracker: Tracker, entry: Entry): boolean =>
  entry.value !== null && entryValue(catalog, tracker, entry) === null;

/** The trackers that can take this one's entries. Those whose unit converts come first. */
export function moveTargets(catalog: Catalog, source: Tracker): Tracker[] {
  if (!isLoggable(source)) return [];
  const converts = (target: Tracker): number => (catalog.units.conversion(source.unitId, target.unitId) ? 1 : 0);
  return catalog.trackers
    .filter((target) => target.kind === source.kind && target.id !== source.id)
    .sort((a, b) => converts(b) - converts(a));
}

/** "Logged as 159.4 lb", for an entry that now reads as another number. */
export function describeLoggedAs(wording: Wording, tracker: Tracker, entry: Entry): string | undefined {
  if (entry.origin === 'source') return undefined;
  const { t, catalog, locale } = wording;
  const value = entryValue(catalog, tracker, entry);
  if (value === null || entry.value === null || compareValues(value, entry.value) === 0) return undefined;
  const unit = catalog.units.get(meantUnitId(catalog, entry));
  return t('table.loggedAs', { amount: withSize(wording, unit, formatAmount(entry.value, unit, locale)) });
}

/** "+42 km", or "Baseline" for a meter's first or lower reading. */
export function describeRise(
  wording: Wording,
  tracker: Tracker,
  entry: Entry,
  rise: number | null,
): string | undefined {
  if (!tracker.meter || isUnconverted(wording.catalog, tracker, entry)) return undefined;
  return rise === null ? wording.t('table.baseline') : `+${joinParts(numberParts(wording, tracker, rise))}`;
}

/** "Read as kg": what repairing an unconverted entry does. */
export function describeRepair({ t, catalog, locale }: Wording, tracker: Tracker): string {
  const unit = catalog.units.get(tracker.unitId);
  return unit ? t('table.repair.readAs', { unit: unitLabel(unit, locale) }) : t('table.repair.dropUnit');
}

/** What is worth saying of some entries together: "sum 144.9 kg" and "average 72.45 kg", or "2 yes". */
export function describeTotals(wording: Wording, tracker: Tracker, totals: Totals): string[] {
  const { t } = wording;
  const [sum, average] = [sumOf(totals), averageOf(totals)];
  const leftOut = totals.unconverted > 0 ? [t('table.leftOut', { count: totals.unconverted })] : [];
  if (sum === null || average === null) return leftOut;
  if (tracker.kind === 'yesno') return [describeAggregate(wording, tracker, sum)];
  if (tracker.kind === 'rating') return [t('table.average', { amount: describeAggregate(wording, tracker, average) })];
  return [
    t('table.sum', { amount: joinParts(numberParts(wording, tracker, sum)) }),
    t('table.average', { amount: joinParts(numberParts(wording, tracker, average, 'rounded')) }),
    ...leftOut,
  ];
}

export function describeDayHeading(wording: Wording, day: Day, today: Day): string {
  const hasName = day === today || day === today - 1;
  return hasName ? describeDay(wording, day, today) : formatDayNear(day, today, 'medium', wording.locale);
}

/** "6 cups", or "average 72.45 kg". */
export function describeDayTotal(wording: Wording, tracker: Tracker, { value }: Bucket): string {
  const amount = describeAggregate(wording, tracker, value);
  return value !== null && measureOf(tracker) === 'average' ? wording.t('table.average', { amount }) : amount;
}

/** Date, time, value, unit and note, written so that a spreadsheet of this region reads each as what it is. */
export function entryCells(wording: Wording, tracker: Tracker, entry: Entry): string[] {
  const { catalog, locale } = wording;
  const [date, time] = new Date(wallTime(entry)).toISOString().split('T');
  const inTrackerUnit = entryValue(catalog, tracker, entry);
  const unit = catalog.units.get(inTrackerUnit === null ? meantUnitId(catalog, entry) : tracker.unitId);
  const value =
    entry.value === null || tracker.kind === 'yesno'
      ? inertText(describeEntry(wording, tracker, entry))
      : editableNumber(inTrackerUnit ?? entry.value, locale);
  return [date, time.slice(0, 5), value, unit ? inertText(unitLabel(unit, locale)) : '', inertText(entry.note ?? '')];
}
