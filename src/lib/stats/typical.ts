import type { Tracker } from '@/lib/catalog';
import { aggregateParts, numberParts } from '@/lib/entries/describe';
import { measureOf, scaleTopOf } from '@/lib/kinds';
import type { FormatContext } from '@/lib/text/format-context';
import { amountParts, isClockUnit, type ValueParts } from '@/lib/units/format';

/** Each of its days either has it or not, so their average is a share of days. */
export const isAllOrNothing = (tracker: Tracker): boolean => ['yes', 'count'].includes(measureOf(tracker));

function decimalsOfAverage(value: number): number | 'rounded' {
  if (Math.abs(value) < 1) return 'rounded';
  return Math.abs(value) < 1000 ? 1 : 0;
}

/** The average of some days: "4.0 of 5", "7 h 12 min" or "71% of days". */
export function typicalDayParts(format: FormatContext, tracker: Tracker, average: number): ValueParts {
  const { t, catalog, locale } = format;
  if (isAllOrNothing(tracker)) {
    const { figure, unit } = amountParts(100 * average, catalog.units.get('percent'), locale, 0);
    return { figure: `${figure} ${unit}`.trim(), unit: t('charts.ofDays') };
  }
  const unit = catalog.units.get(tracker.unitId);
  const parts = numberParts(
    format,
    tracker,
    average,
    isClockUnit(unit) || unit?.category === 'money' ? 'rounded' : decimalsOfAverage(average),
  );
  return scaleTopOf(tracker) ? { ...aggregateParts(format, tracker, average), figure: parts.figure } : parts;
}
