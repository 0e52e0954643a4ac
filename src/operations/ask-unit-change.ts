import { ask, type Question } from '@/context/questions';
import type { UnitHistory } from '@/db/repos/unit-history';
import type { Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import type { Translate } from '@/lib/text/problem';
import type { UnitChange } from '@/lib/units/change';
import { formatAmount, unitLabel } from '@/lib/units/format';
import type { AmountContext } from '@/lib/units/read-amount';

export function askUnitChange(
  t: Translate,
  tracker: Tracker,
  { example, typedUnitIds }: UnitHistory,
  { units, unit, locale }: AmountContext,
): Promise<UnitChange | null> {
  const before = formatAmount(example, units.get(tracker.unitId), locale);
  const answer = (value: UnitChange, reading: number): Question<UnitChange>['answers'][number] => ({
    value,
    label: t(`editor.unitChange.${value}`),
    hint: t(`editor.unitChange.${value}Hint`, { before, after: formatAmount(reading, unit, locale) }),
  });
  const converted = amountIn({ units }, { value: example, unitId: tracker.unitId }, unit?.id ?? null);
  const others = typedUnitIds
    .filter((id) => units.conversion(id, unit?.id ?? null))
    .flatMap((id) => units.get(id) ?? [])
    .map((other) => unitLabel(other, locale));
  const message = t(converted === null ? 'editor.unitChange.onlyKeep' : 'editor.unitChange.message');
  return ask({
    title: t('editor.unitChange.title', { name: tracker.name }),
    message: others.length > 0 ? `${message} ${t('units.typedStay', { units: others.join(', ') })}` : message,
    answers: [...(converted === null ? [] : [answer('convert', converted)]), answer('keep', example)],
  });
}
