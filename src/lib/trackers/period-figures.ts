import { dequal } from 'dequal';

import type { Tracker } from '@/lib/catalog';
import { aggregateParts, entryParts, NO_NUMBER, numberParts } from '@/lib/entries/describe';
import { describeAsked } from '@/lib/goals/words';
import { kindOf, takesAmounts } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import type { Entry } from '@/lib/records';
import { bucketParts } from '@/lib/stats/bucket-parts';
import type { Tally } from '@/lib/stats/streaks';
import { averageOf, type Bucket, type Totals } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import { dayOf, inRange } from '@/lib/time/days';
import { isClockUnit, joinParts, type ValueParts } from '@/lib/units/format';
import type strings from '@/locales/en/trackers';

export type FigureName = keyof (typeof strings)['figures'];

export interface PeriodFigure {
  label: string;
  parts: ValueParts;
}

export function rangeParts(format: FormatContext, tracker: Tracker, { min, max }: Totals): ValueParts {
  if (min === null || max === null) return NO_NUMBER;
  const [low, high] = [numberParts(format, tracker, min), numberParts(format, tracker, max)];
  if (joinParts(low) === joinParts(high)) return high;
  // "45 min – 2 h" and "11 PM – 1 AM" need the words at both ends.
  const keepsUnit = kindOf(tracker).axis || isClockUnit(format.catalog.units.get(tracker.unitId));
  const dash = keepsUnit || min < 0 ? ' – ' : '–';
  return { figure: (keepsUnit ? joinParts(low) : low.figure) + dash + high.figure, unit: high.unit };
}

/** Every pick that ties for first place is named. */
function commonestParts({ t }: FormatContext, tracker: Tracker, { picks }: Totals): ValueParts {
  const most = Math.max(...Object.values(picks));
  const names = Object.keys(picks)
    .filter((pick) => picks[pick] === most)
    .flatMap((pick) => kindOf(tracker).picks?.name(t, pick, tracker) ?? []);
  return names.length > 0 ? { figure: names.join(', '), unit: '' } : NO_NUMBER;
}

/** A single entry is its own average, latest value and range, so a screen says it only once. */
export function withoutRepeats(figures: PeriodFigure[], { totals }: Bucket): PeriodFigure[] {
  return figures.filter(({ parts }, index) => totals.entries !== 1 || index === 0 || !dequal(parts, figures[0].parts));
}

/** What sums up a period for this kind of tracker, the leading figure first. `days` is what was kept of what was due. */
export function periodFigures(
  format: FormatContext,
  tracker: Tracker,
  period: Bucket,
  latest: Entry | null,
  days?: Tally | null,
): PeriodFigure[] {
  const { t, locale, catalog } = format;
  const { totals } = period;
  const mean = averageOf(totals);
  const counted = (count: number) => (): ValueParts => ({ figure: formatNumber(count, locale), unit: '' });
  const aggregate = (): ValueParts => bucketParts(format, tracker, period);
  const average = (): ValueParts => (mean === null ? NO_NUMBER : numberParts(format, tracker, mean, 'rounded'));
  const last = (): ValueParts | null =>
    latest && inRange(dayOf(latest, catalog.dayStart), period) ? entryParts(format, tracker, latest) : null;
  const kept = (describe: (count: number) => string) => (): ValueParts | null =>
    days && days.of > 0
      ? {
          figure: formatNumber(days.kept, locale),
          unit: t('charts.streak.outOf', { length: describe(days.of) }),
        }
      : null;
  const keptDays = kept((count) => describeAsked(t, tracker, 'day', count));
  const figures: Record<FigureName, () => ValueParts | null> = {
    result: aggregate,
    total: aggregate,
    average: aggregate,
    perEntry: average,
    perDay: average,
    latest: last,
    reading: last,
    range: () => rangeParts(format, tracker, totals),
    earliest: () => aggregateParts(format, tracker, totals.min),
    latestTime: () => aggregateParts(format, tracker, totals.max),
    entries: counted(totals.entries),
    ratings: counted(totals.entries),
    yes: counted(totals.sum),
    no: counted(totals.count - totals.sum),
    slips: counted(totals.sum),
    // A yes on a day off is among the yeses but not among these days, which then need their name.
    yesDays: days && totals.sum > days.kept ? kept((count) => t('trackers.dueDayCount', { count })) : keptDays,
    timesDone: keptDays,
    freeDays: keptDays,
    doses: kept((count) => t('trackers.doseCount', { count })),
    mostOften: () => commonestParts(format, tracker, totals),
  };
  // Of a medicine that falls due, the question is whether it was taken.
  const names: readonly FigureName[] =
    days && takesAmounts(tracker) ? ['doses', 'latest', 'total'] : kindOf(tracker).figures(tracker);
  return names.flatMap((name) => {
    const parts = figures[name]();
    return parts ? { label: t(`trackers.figures.${name}`), parts } : [];
  });
}
