import type { Catalog, Tracker } from '@/lib/catalog';
import { asMeant, entryValue } from '@/lib/catalog/values';
import { hasSetting, isLoggable, measureOf } from '@/lib/kinds';
import { compareValues } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import { averageOf, sumOf, type Bucket, type Totals } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import type { Day } from '@/lib/time/days';
import { describeDay } from '@/lib/time/describe';
import { formatDayNear } from '@/lib/time/format';
import { formatAmount, joinParts, unitLabel } from '@/lib/units/format';
import { withSize } from '@/lib/units/sizes';

import { describeAggregate, numberParts } from './describe';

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
export function describeLoggedAs(format: FormatContext, tracker: Tracker, entry: Entry): string | undefined {
  if (entry.origin === 'source') return undefined;
  const { t, catalog, locale } = format;
  const value = entryValue(catalog, tracker, entry);
  const logged = asMeant(catalog, entry);
  if (value === null || logged.value === null || compareValues(value, logged.value) === 0) return undefined;
  const unit = catalog.units.get(logged.unitId);
  return t('table.loggedAs', { amount: withSize(format, unit, formatAmount(logged.value, unit, locale)) });
}

/** "+42 km", or "Baseline" for a meter's first or lower reading. */
export function describeRise(
  format: FormatContext,
  tracker: Tracker,
  entry: Entry,
  rise: number | null,
): string | undefined {
  if (!tracker.meter || isUnconverted(format.catalog, tracker, entry)) return undefined;
  return rise === null ? format.t('table.baseline') : `+${joinParts(numberParts(format, tracker, rise))}`;
}

/** "Read as kg": what repairing an unconverted entry does. */
export function describeRepair({ t, catalog, locale }: FormatContext, tracker: Tracker): string {
  const unit = catalog.units.get(tracker.unitId);
  return unit ? t('table.repair.readAs', { unit: unitLabel(unit, locale) }) : t('table.repair.dropUnit');
}

/** What is worth saying of some entries together: "sum 144.9 kg" and "average 72.45 kg", or "2 times". */
export function describeTotals(format: FormatContext, tracker: Tracker, totals: Totals): string[] {
  const { t } = format;
  const [sum, average] = [sumOf(totals), averageOf(totals)];
  const leftOut = totals.unconverted > 0 ? [t('table.leftOut', { count: totals.unconverted })] : [];
  if (sum === null || average === null) return leftOut;
  if (measureOf(tracker) === 'yes') return [describeAggregate(format, tracker, sum)];
  if (!hasSetting(tracker, 'unit'))
    return [t('table.average', { amount: describeAggregate(format, tracker, average) })];
  return [
    t('table.sum', { amount: joinParts(numberParts(format, tracker, sum)) }),
    t('table.average', { amount: joinParts(numberParts(format, tracker, average, 'rounded')) }),
    ...leftOut,
  ];
}

export function describeDayHeading(format: FormatContext, day: Day, today: Day): string {
  const hasName = day === today || day === today - 1;
  return hasName ? describeDay(format, day, today) : formatDayNear(day, today, 'medium', format.locale);
}

/** "6 cups", or "average 72.45 kg". */
export function describeDayTotal(format: FormatContext, tracker: Tracker, { value }: Bucket): string {
  const amount = describeAggregate(format, tracker, value);
  return value !== null && measureOf(tracker) === 'average' ? format.t('table.average', { amount }) : amount;
}
