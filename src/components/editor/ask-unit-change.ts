import { ask } from '@/context/questions';
import type { Reader } from '@/db/reader';
import { loadLatest } from '@/db/repos/latest';
import { hasEntries } from '@/db/repos/unit-history';
import type { Tracker } from '@/lib/catalog';
import { amountIn, entryValue } from '@/lib/catalog/values';
import type { Translate } from '@/lib/problem';
import type { UnitChange } from '@/lib/units/change';
import { formatAmount } from '@/lib/units/format';
import type { AmountContext } from '@/lib/units/read-amount';

/** A value of the tracker's own to explain a change of unit with, or null where it has no entries. */
export async function loadExample(reader: Reader, tracker: Tracker | undefined): Promise<number | null> {
  if (!tracker || !(await hasEntries(reader, tracker.memberIds))) return null;
  const latest = (await loadLatest(reader, [tracker])).get(tracker.id);
  return (latest && entryValue(reader.catalog, tracker, latest)) || 1;
}

export function askUnitChange(
  t: Translate,
  tracker: Tracker,
  example: number,
  { units, unit, locale }: AmountContext,
): Promise<UnitChange | null> {
  const before = formatAmount(example, units.get(tracker.unitId), locale);
  const converted = amountIn({ units }, { value: example, unitId: tracker.unitId }, unit?.id ?? null);
  const readings = { convert: converted, keep: example };
  return ask({
    title: t('editor.unitChange.title', { name: tracker.name }),
    message: t(converted === null ? 'editor.unitChange.onlyKeep' : 'editor.unitChange.message'),
    answers: (['convert', 'keep'] as const).flatMap((value) => {
      const reading = readings[value];
      if (reading === null) return [];
      const after = formatAmount(reading, unit, locale);
      return {
        value,
        label: t(`editor.unitChange.${value}`),
        hint: t(`editor.unitChange.${value}Hint`, { before, after }),
      };
    }),
  });
}
