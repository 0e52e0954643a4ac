import type { FormatContext } from '@/lib/text/format-context';
import type { Translate } from '@/lib/text/problem';

import { unitsWith, type UnitChoice } from './custom';
import { formatAmount, unitLabel } from './format';
import type { Unit } from './types';
import type { UnitUsage } from './usage';

export interface UnitWords {
  /** "kilograms", "cups (US)". */
  name: string;
  /** "kg", "cups", "scoops of 30 g". */
  short: string;
  /** What tells it from its neighbours: "kg", "236.6 ml", "1 row, 2 rows". */
  detail: string;
}

function describeSize(format: FormatContext, unit: Unit): string | null {
  const { t, catalog, locale } = format;
  const varies = unit.category === 'volume' && (unit.variant !== null || unit.symbol === null);
  const size = varies ? { value: unit.scale, unitId: 'ml' } : unit.size;
  if (!size) return null;
  const measure = catalog.units.get(size.unitId);
  const amount = formatAmount(size.value, measure, locale);
  // A tub can be of scoops that have since been resized, if the other device had not heard of the tub.
  const earlier = catalog.records.unit.get(size.unitId ?? '')?.replacedBy && measure?.size;
  if (!earlier) return amount;
  return t('units.sized', {
    unit: amount,
    size: formatAmount(earlier.value, catalog.units.get(earlier.unitId), locale),
  });
}

/** "2 scoops of 30 g" for "2 scoops". Nothing else tells two custom units of one name apart. */
export function withSize(format: FormatContext, unit: Unit | null, words: string): string {
  const size = unit?.custom && describeSize(format, unit);
  return size ? format.t('units.sized', { unit: words, size }) : words;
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
