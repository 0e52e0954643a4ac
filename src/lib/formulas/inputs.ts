import { describeEntryTime } from '@/lib/capture/moments';
import { CONCEALED_VALUE, isConcealed } from '@/lib/catalog/concealment';
import { aggregateParts, NO_NUMBER, numberParts } from '@/lib/entries/describe';
import { hasFormula, kindOf, takesAmounts } from '@/lib/kinds';
import type { FormatContext } from '@/lib/text/format-context';
import type { Calendar } from '@/lib/time/periods';
import { amountParts, unitLabel, type ValueParts } from '@/lib/units/format';

import { displayedUse } from './calculation';
import type { InputReading } from './headline';
import { unitReadBy } from './references';
import { countsDays, inputsIn, treeOf } from './tree';

/** An input's name, the number that the formula took from it, and when that is from. */
export function describeInput(
  format: FormatContext,
  { reference, use, value, unitId, moment }: InputReading,
  calendar: Calendar,
): { name: string; value: ValueParts; when: string } {
  const { t, catalog, locale } = format;
  const tracker = catalog.trackerById.get(reference.trackerId);
  const name = tracker?.name ?? t(`formulas.unknownInput.${reference.connected ? 'connected' : 'other'}`);
  if (tracker?.deletedAt !== null)
    return { name, value: NO_NUMBER, when: t(tracker ? 'formulas.deletedInput' : 'formulas.notHere') };
  if (isConcealed(tracker)) return { name, value: CONCEALED_VALUE, when: t('lock.hidden.text') };

  const logged = moment && describeEntryTime(format, tracker, moment, calendar);
  const worded = displayedUse({ tracker, use });
  const when =
    worded === 'value' || worded === 'latest'
      ? (logged ?? t(hasFormula(tracker) ? 'formulas.state.none' : 'trackers.noEntries'))
      : t(`formulas.${logged ? 'since' : 'never'}.${worded}`, { when: logged ?? '' });
  if (value === null) return { name, value: NO_NUMBER, when };
  if (countsDays(use)) return { name, value: amountParts(value, catalog.units.get(unitId), locale), when };
  const parts = takesAmounts(tracker) ? numberParts : aggregateParts;
  return { name, value: parts(format, { ...tracker, unitId }, kindOf(tracker).circular ? value * 60 : value), when };
}

/** A sentence for each input that has been converted to another unit since the formula was written. */
export function rememberedUnitNotes({ t, catalog, locale }: FormatContext, formula: string | null): string[] {
  const notes = inputsIn(treeOf(formula)).flatMap(({ reference, use }) => {
    const tracker = catalog.trackerById.get(reference.trackerId);
    const unit = tracker && catalog.units.get(unitReadBy(catalog, reference, tracker));
    if (!unit || unit.id === tracker.unitId || countsDays(use)) return [];
    return t('formulas.remembered', { name: tracker.name, unit: unitLabel(unit, locale) });
  });
  return [...new Set(notes)];
}
