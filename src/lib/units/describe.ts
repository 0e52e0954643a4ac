import type { FormatContext } from '@/lib/text/format-context';
import type { Translate } from '@/lib/text/problem';

import { unitsWith, type UnitChoice } from './custom';
import { formatAmount, unitLabel } from './format';
import { describeSize, withSize } from './sizes';
import type { UnitUsage } from './usage';

export interface UnitWords {
  /** "kilograms", "cups (US)". */
  name: string;
  /** "kg", "cups", "scoops of 30 g". */
  short: string;
  /** What tells it from its neighbours: "kg", "236.6 ml", "1 row, 2 rows". */
  detail: string;
}

export function describeUnit(format: FormatContext, choice: UnitChoice): UnitWords | null {
  const { t, locale, catalog } = format;
  const unit = unitsWith(catalog, choice.newUnit).get(choice.unitId);
  if (!unit) return null;
  const { plural } = unit.names[locale.language];
  const size = describeSize(format, unit);
  return {
    name: unit.variant ? `${plural} (${t(`units.variants.${unit.variant}`)})` : plural,
    short: withSize(format, unit, unitLabel(unit, locale)),
    detail:
      [...new Set([unit.symbol, unit.category === 'money' && unit.id, size])].filter(Boolean).join(' · ') ||
      [1, 2].map((count) => formatAmount(count, unit, locale)).join(', '),
  };
}

export const describeUsage = (t: Translate, { names }: UnitUsage): string =>
  names.length > 0 ? t('units.settings.usedBy', { names: names.join(', ') }) : t('units.settings.unused');
