import { groupBy } from '@/lib/collections';
import { fold } from '@/lib/text/names';

import type { Unit, UnitTable } from './types';

/** Folds case and accents, and the look-alike signs that keyboards give for degrees, feet and inches. */
export const spellingKey = (text: string): string =>
  fold(text)
    .replace(/[º˚]/g, '°')
    .replace(/[’′]/g, "'")
    .replace(/[”″]/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/° (?=[cf]\b)/g, '°')
    .trim();

const ownSpellings = ({ symbol, names }: Unit): string[] => [
  ...(symbol ? [symbol] : []),
  ...Object.values(names).flatMap(({ singular, plural }) => [singular, plural]),
];

// Cached per unit, since typing a custom unit builds a new table on each keystroke but reuses the presets.
const spellingsByUnit = new WeakMap<Unit, string[]>();

export function spellingsOf(unit: Unit): string[] {
  const known = spellingsByUnit.get(unit) ?? [...new Set([...ownSpellings(unit), ...unit.aliases].map(spellingKey))];
  spellingsByUnit.set(unit, known);
  return known;
}

const indexes = new WeakMap<UnitTable['offered'], Map<string, { key: string; unit: Unit }[]>>();

function spelt(table: UnitTable, key: string): Unit[] {
  let index = indexes.get(table.offered);
  if (!index) {
    const all = table.offered.flatMap((unit) => spellingsOf(unit).map((spelling) => ({ key: spelling, unit })));
    indexes.set(table.offered, (index = groupBy(all, (spelling) => spelling.key)));
  }
  return index.get(key)?.map(({ unit }) => unit) ?? [];
}

interface UnitContext {
  units: UnitTable;
  region: string;
  /** The unit that the amount is wanted in, which settles spellings like "m" and "oz". */
  toward?: Unit | null;
}

/** The unit that a word or symbol means here. */
export function findUnit(text: string, { units, region, toward }: UnitContext): Unit | null {
  const key = spellingKey(text);
  if (toward && spellingsOf(toward).includes(key)) return toward;
  const all = spelt(units, key);
  const converting = all.filter((unit) => unit.dimension === toward?.dimension);
  const candidates = converting.length > 0 ? converting : all;
  // "Pounds" is a weight before it is money. Within a category, the region picks the gallon or the dollar.
  const first = candidates.find((unit) => ownSpellings(unit).map(spellingKey).includes(key)) ?? candidates[0];
  const alike = candidates.filter((unit) => unit.category === first.category);
  const sameSystem = alike.find((unit) => unit.variant !== null && unit.variant === toward?.variant);
  return sameSystem ?? alike.find((unit) => unit.regions.includes(region)) ?? first ?? null;
}
