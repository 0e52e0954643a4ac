import type { Tracker } from '@/lib/catalog';
import { numberParts } from '@/lib/entries/describe';
import { numberIn } from '@/lib/entries/rules';
import { compareValues } from '@/lib/numbers/precision';
import type { FormatContext } from '@/lib/text/format-context';
import type { Day } from '@/lib/time/days';
import { formatDay } from '@/lib/time/format';
import { joinParts } from '@/lib/units/format';

import type { PlannedCell } from './plans';

export interface DayReading {
  day: Day;
  reading: number;
}

/** What to say of each planned reading that would make a meter run backwards, which counts as a reset. */
export function readingWarnings(
  format: FormatContext,
  meter: Tracker,
  plan: readonly PlannedCell[],
  stored: readonly DayReading[],
): [PlannedCell, string][] {
  const { t, catalog, locale } = format;
  const added = plan.flatMap((planned) => {
    const reading = planned.typed.action === 'log' ? numberIn(catalog, planned.typed.values[0], meter.unitId) : null;
    return reading === null ? [] : { day: planned.cell.day, reading, planned };
  });
  const kept = stored.filter(({ day }) => !added.some((one) => one.day === day));
  const all: (DayReading & { planned?: PlannedCell })[] = [...kept, ...added].sort((a, b) => a.day - b.day);
  const shown = ({ reading }: DayReading): string => joinParts(numberParts(format, meter, reading));
  const falls = (from?: DayReading, to?: DayReading): boolean =>
    from !== undefined && to !== undefined && compareValues(to.reading, from.reading) < 0;

  return all.flatMap((one, index): [PlannedCell, string][] => {
    const [before, after] = [all[index - 1], all[index + 1]];
    if (!one.planned) return [];
    if (falls(before, one)) return [[one.planned, t('capture.meter.lower', { before: shown(before) })]];
    // A later reading that is below the earlier one too was a reset already.
    if (!falls(one, after) || after.planned || falls(before, after)) return [];
    const day = formatDay(after.day, 'short', locale);
    return [[one.planned, t('week.preview.higher', { after: shown(after), day })]];
  });
}
