import type { Resize } from '@/actions/units';
import { ask } from '@/context/questions';
import { amountIn } from '@/lib/catalog/values';
import type { FormatContext } from '@/lib/text/format-context';
import { isResized, NEW_UNIT_ID, unitsWith, type UnitDraft } from '@/lib/units/custom';
import { formatAmount } from '@/lib/units/format';

/** Asks whether a unit's new size also applies to past entries, unless only one answer is possible. */
export async function askResize(
  { t, catalog, locale }: FormatContext,
  saved: UnitDraft,
  draft: UnitDraft,
): Promise<Resize | null> {
  const { size } = draft;
  const oldSize = size && amountIn(catalog, saved.size, size.unitId);
  if (!oldSize || !isResized(catalog, saved.size, size)) return 'always';
  const unit = unitsWith(catalog, draft).get(NEW_UNIT_ID);
  const measure = catalog.units.get(size.unitId);
  const words = {
    one: formatAmount(1, unit, locale),
    before: formatAmount(oldSize, measure, locale),
    after: formatAmount(size.value, measure, locale),
    reads: formatAmount(oldSize / size.value, unit, locale),
  };
  return ask({
    title: t('units.resize.title'),
    message: t('units.resize.message', words),
    answers: (['fromNow', 'always'] as const).map((value) => ({
      value,
      label: t(`units.resize.${value}`),
      hint: t(`units.resize.${value}Hint`, words),
    })),
  });
}
