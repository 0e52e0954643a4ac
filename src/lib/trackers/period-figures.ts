import type { Tracker } from '@/lib/catalog';
import { optionOf } from '@/lib/catalog/values';
import { aggregateParts, colorName, entryParts, NO_NUMBER, numberParts } from '@/lib/entries/describe';
import { formatNumber } from '@/lib/numbers/format';
import type { Entry } from '@/lib/records';
import { averageOf, measureOf, type Bucket, type Totals } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import { dayOf, inRange } from '@/lib/time/days';
import { amountParts, isClockUnit, joinParts, type ValueParts } from '@/lib/units/format';

type FigureName =
  | 'result'
  | 'total'
  | 'average'
  | 'perEntry'
  | 'latest'
  | 'reading'
  | 'range'
  | 'entries'
  | 'yes'
  | 'no'
  | 'yesShare'
  | 'ratings'
  | 'mostOften';

export interface PeriodFigure {
  label: string;
  parts: ValueParts;
}

export function rangeParts(format: FormatContext, tracker: Tracker, { min, max }: Totals): ValueParts {
  if (min === null || max === null) return NO_NUMBER;
  const [low, high] = [numberParts(format, tracker, min), numberParts(format, tracker, max)];
  if (joinParts(low) === joinParts(high)) return high;
  const isDuration = isClockUnit(format.catalog.units.get(tracker.unitId));
  const dash = isDuration || min < 0 ? ' – ' : '–';
  return { figure: (isDuration ? joinParts(low) : low.figure) + dash + high.figure, unit: high.unit };
}

/** Every pick that ties for first place is named. */
function commonestParts({ t }: FormatContext, tracker: Tracker, { picks }: Totals): ValueParts {
  const most = Math.max(...Object.values(picks));
  const names = Object.keys(picks)
    .filter((pick) => picks[pick] === most)
    .flatMap((pick) => (tracker.kind === 'color' ? colorName(t, pick) : (optionOf(tracker, pick)?.label ?? [])));
  return names.length > 0 ? { figure: names.join(', '), unit: '' } : NO_NUMBER;
}

function figuresByName(
  format: FormatContext,
  tracker: Tracker,
  { totals, value }: Bucket,
  latest: ValueParts | undefined,
): Partial<Record<FigureName, ValueParts>> {
  const { locale, catalog } = format;
  const counted = (count: number): ValueParts => ({ figure: formatNumber(count, locale), unit: '' });
  const entries = counted(totals.entries);
  const aggregate = aggregateParts(format, tracker, value);
  const mean = averageOf(totals);

  switch (tracker.kind) {
    case 'yesno':
      return {
        yes: counted(totals.sum),
        no: counted(totals.count - totals.sum),
        yesShare: mean === null ? NO_NUMBER : amountParts(mean * 100, catalog.units.get('percent'), locale, 0),
      };
    case 'rating':
      return { ratings: entries, average: aggregate, latest };
    case 'choice':
    case 'color':
      return { entries, mostOften: commonestParts(format, tracker, totals), latest };
    case 'calculated':
      return { result: aggregate };
    case 'note':
      return { entries };
    default:
      if (measureOf(tracker) === 'average' && !tracker.meter) {
        return { average: aggregate, latest, range: rangeParts(format, tracker, totals), entries };
      }
      return {
        total: measureOf(tracker) === 'sum' ? aggregate : undefined,
        perEntry: mean === null ? NO_NUMBER : numberParts(format, tracker, mean, 'rounded'),
        [tracker.meter ? 'reading' : 'latest']: latest,
        entries,
      };
  }
}

/** What sums up a period for this kind of tracker, the leading figure first. */
export function periodFigures(
  format: FormatContext,
  tracker: Tracker,
  period: Bucket,
  latest: Entry | null,
): PeriodFigure[] {
  const isWithin = latest !== null && inRange(dayOf(latest, format.catalog.dayStart), period);
  const figures = figuresByName(format, tracker, period, isWithin ? entryParts(format, tracker, latest) : undefined);
  return Object.entries(figures).flatMap(([name, parts]) =>
    parts ? [{ label: format.t(`trackers.figures.${name as FigureName}`), parts }] : [],
  );
}
