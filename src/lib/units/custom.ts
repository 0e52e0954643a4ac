import type { Catalog } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { idsOf } from '@/lib/collections';
import { compareValues } from '@/lib/numbers/precision';
import type { Fields, Stored } from '@/lib/records';
import type { Language } from '@/lib/text/locale';
import { cleanName } from '@/lib/text/names';
import type { FieldMessages, Message } from '@/lib/text/problem';

import { inflect } from './inflect';
import { createUnitTable, twinKey } from './table';
import type { Unit, UnitTable } from './types';

export type UnitDraft = Omit<Fields<'unit'>, 'replacedBy'>;

/** Stands for a unit that is made when its tracker is saved. */
export const NEW_UNIT_ID = 'new-unit';

/** A tracker's unit: none, one that exists, or `NEW_UNIT_ID` with the unit to make. */
export interface UnitChoice {
  unitId: string | null;
  newUnit?: UnitDraft;
}

export const MAX_UNIT_NAME_LENGTH = 30;
const MAX_SYMBOL_LENGTH = 8;

export function inventedUnit(name: string, language: Language, size: UnitDraft['size'] = null): Required<UnitChoice> {
  const spanish = /[áíóúñ]|[cs]iones$/i.test(name);
  const names = inflect(cleanName(name), spanish ? 'es' : language);
  return { unitId: NEW_UNIT_ID, newUnit: { ...names, symbol: null, symbolBefore: false, size } };
}

/** The units as they would be with `draft` saved under `id`. */
export function unitsWith(catalog: Catalog, draft: UnitDraft | undefined, id: string = NEW_UNIT_ID): UnitTable {
  if (!draft) return catalog.units;
  const others = [...catalog.records.unit.values()].filter((unit) => unit.id !== id);
  return createUnitTable([...others, { ...draft, id, replacedBy: null, deletedAt: null }]);
}

/** The saved unit that has the draft's name and size. */
export function savedTwinOf(catalog: Catalog, draft: UnitDraft): Unit | undefined {
  const key = twinKey(unitsWith(catalog, draft).get(NEW_UNIT_ID)!);
  return catalog.units.offered.find((unit) => unit.custom && twinKey(unit) === key);
}

/** A unit of the user's own, which is the saved one where they already have it. */
export function ownUnitNamed(catalog: Catalog, ...invention: Parameters<typeof inventedUnit>): UnitChoice {
  const invented = inventedUnit(...invention);
  const saved = savedTwinOf(catalog, invented.newUnit);
  return saved ? { unitId: saved.id } : invented;
}

/** The ids of this unit and of any duplicates that sync has brought, which are managed as one unit. */
export function twinIdsOf({ records, units }: Catalog, id: string): string[] {
  const key = twinKey(units.get(id)!);
  const replacedBy = records.unit.get(id)?.replacedBy;
  const isTwin = (other: Stored<'unit'>): boolean =>
    other.replacedBy === replacedBy && twinKey(units.get(other.id)!) === key;
  return idsOf([...records.unit.values()].filter(isTwin));
}

/** Every id of what the user knows as one unit: its duplicates, and each size that it has had. */
export function allSizesOf(catalog: Catalog, unitId: string): string[] {
  const saved = catalog.records.unit;
  const ids = new Set([unitId]);
  // Iterating a Set also visits ids added during the loop.
  for (const id of ids) {
    const adjacent = [...saved.values()].filter(
      (unit) => unit.replacedBy === id || unit.id === saved.get(id)?.replacedBy,
    );
    for (const other of [...twinIdsOf(catalog, id), ...idsOf(adjacent)]) ids.add(other);
  }
  return [...ids];
}

/** Whether a size is more or less than it was, rather than the same amount in another unit or of another measure. */
export function isResized(catalog: Catalog, was: UnitDraft['size'], size: UnitDraft['size']): boolean {
  if (!size || size.value <= 0) return false;
  const before = amountIn(catalog, was, size.unitId);
  return before !== null && compareValues(before, size.value) !== 0;
}

export const cleanUnit = ({ singular, plural, symbol, symbolBefore, size }: UnitDraft): UnitDraft => ({
  singular: cleanName(singular),
  plural: cleanName(plural),
  symbol: cleanName(symbol ?? '') || null,
  symbolBefore,
  size,
});

function spellingProblem(text: string, max: number): Message | undefined {
  if (!text) return { key: 'common.name.missing' };
  if ([...text].length > max) return { key: 'common.name.tooLong', params: { max } };
  // A name that starts with a digit or operator would be parsed as part of the amount before it.
  return /^[\d.,+\-*/(]/.test(text) ? { key: 'units.problem.startsLikeNumber' } : undefined;
}

function sizeProblem(catalog: Catalog, size: UnitDraft['size'], ownIds: readonly string[]): Message | undefined {
  if (!size) return undefined;
  if (!(size.value > 0)) return { key: 'units.problem.sizeNotPositive' };
  const measure = catalog.units.get(size.unitId);
  if (!measure) return { key: 'units.problem.sizeUnitMissing' };
  if (measure.category === 'temperature') return { key: 'units.problem.sizeInTemperature' };
  const chain = new Set<string>();
  for (let id = size.unitId; id && !chain.has(id); id = catalog.records.unit.get(id)?.size?.unitId ?? null)
    chain.add(id);
  return ownIds.some((id) => chain.has(id)) ? { key: 'units.problem.sizedInItself' } : undefined;
}

/** The rules of a custom unit. `ownIds` are its ids where it is already saved. */
export function unitProblems(
  catalog: Catalog,
  draft: UnitDraft,
  ownIds: readonly string[] = [],
): FieldMessages<keyof UnitDraft> {
  const { singular, plural, symbol, size } = cleanUnit(draft);
  return {
    plural: spellingProblem(plural, MAX_UNIT_NAME_LENGTH),
    singular: spellingProblem(singular, MAX_UNIT_NAME_LENGTH),
    symbol: symbol === null ? undefined : spellingProblem(symbol, MAX_SYMBOL_LENGTH),
    size: sizeProblem(catalog, size, ownIds),
  };
}
