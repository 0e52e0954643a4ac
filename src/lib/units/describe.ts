import type { Wording } from '@/lib/describe';
import type { Translate } from '@/lib/problem';
import type { Amount } from '@/lib/records/fields';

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

function sizeOf({ catalog }: Wording, unit: Unit, { newUnit }: UnitChoice): Amount | null {
  if (unit.custom) return (newUnit ?? catalog.records.unit.get(unit.id))?.size ?? null;
  const varies = unit.category === 'volume' && (unit.variant !== null || unit.symbol === null);
  return varies ? { value: unit.scale, unitId: 'ml' } : null;
}

export function describeUnit(wording: Wording, choice: UnitChoice): UnitWords | null {
  const { t, locale, catalog } = wording;
  const unit = unitsWith(catalog, choice.newUnit).get(choice.unitId);
  if (!unit) return null;
  const { plural } = unit.names[locale.language];
  const amount = sizeOf(wording, unit, choice);
  const size = amount && formatAmount(amount.value, catalog.units.get(amount.unitId), locale);
  const label = unitLabel(unit, locale);
  return {
    name: unit.variant ? `${plural} (${t(`units.variants.${unit.variant}`)})` : plural,
    short: unit.custom && size ? t('units.sized', { unit: label, size }) : label,
    detail:
      [...new Set([unit.symbol, unit.category === 'money' && unit.id, size])].filter(Boolean).join(' · ') ||
      [1, 2].map((count) => formatAmount(count, unit, locale)).join(', '),
  };
}

export const describeUsage = (t: Translate, { names }: UnitUsage): string =>
  names.length > 0 ? t('units.settings.usedBy', { names: names.join(', ') }) : t('units.settings.unused');
