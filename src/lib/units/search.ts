import { matchSorter, rankings } from 'match-sorter';

import type { Catalog } from '@/lib/catalog';
import type { Locale } from '@/lib/text/locale';

import { inventedUnit, type UnitChoice } from './custom';
import { findUnit, spellingKey, spellingsOf } from './spellings';
import { twinKey } from './table';
import { UNIT_CATEGORIES, type Unit, type UnitTable } from './types';

const MOST_RECENT = 5;

/** The units of the newest trackers. */
export function recentUnits({ trackers, units }: Catalog): Unit[] {
  const own = new Map(units.offered.filter(({ custom }) => custom).map((unit) => [twinKey(unit), unit]));
  const used = [...trackers]
    .sort((a, b) => b.createdAt - a.createdAt)
    .flatMap(({ unitId }) => units.get(unitId) ?? [])
    .flatMap((unit) => (unit.custom ? (own.get(twinKey(unit)) ?? []) : unit));
  return [...new Set(used)].slice(0, MOST_RECENT);
}

/** Every unit by category, with the region's own currency ahead of the others. */
export function unitsByCategory({ offered }: UnitTable, region: string): Unit[] {
  const place = (unit: Unit): number =>
    UNIT_CATEGORIES.indexOf(unit.category) - (unit.category === 'money' && unit.regions.includes(region) ? 0.5 : 0);
  return [...offered].sort((a, b) => place(a) - place(b));
}

/** The units with a name, symbol or spelling in either language that has a word starting with `text`. */
export function searchUnits(text: string, catalog: Catalog, { region }: Locale): Unit[] {
  const { units } = catalog;
  const found = matchSorter(unitsByCategory(units, region), spellingKey(text), {
    keys: [spellingsOf],
    threshold: rankings.WORD_STARTS_WITH,
    keepDiacritics: true,
    baseSort: (a, b) =>
      Number(b.item.regions.includes(region)) - Number(a.item.regions.includes(region)) || a.index - b.index,
  });
  const exact = findUnit(text, { units, region });
  const recent = recentUnits(catalog).filter((unit) => found.includes(unit));
  return [...new Set([...(exact ? [exact] : []), ...recent, ...found])];
}

/** What typed text means by itself: no unit, the unit that it spells, or a new one. */
export function unitNamed(text: string, units: UnitTable, { region, language }: Locale): UnitChoice {
  if (!text.trim()) return { unitId: null };
  const known = findUnit(text, { units, region });
  return known ? { unitId: known.id } : inventedUnit(text, language);
}
