import type { FormatContext } from '@/lib/text/format-context';

import { formatAmount } from './format';
import type { Unit } from './types';

export function describeSize(format: FormatContext, unit: Unit): string | null {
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
