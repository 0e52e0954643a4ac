import { groupBy } from '@/lib/collections';
import { withoutNoise } from '@/lib/numbers/precision';
import type { Fields, Stamp } from '@/lib/records';
import { nameKey, shownName } from '@/lib/text/names';

import { PRESET_UNITS } from './presets';
import type { Conversion, Unit, UnitTable } from './types';

export type CustomUnit = Fields<'unit'> & Pick<Stamp, 'id' | 'deletedAt'>;

export const SAME: Conversion = { scale: 1, offset: 0 };

export const followedBy = (first: Conversion, next: Conversion): Conversion => ({
  scale: first.scale * next.scale,
  offset: first.offset * next.scale + next.offset,
});

function customUnit({ id, symbol, symbolBefore, size, ...names }: CustomUnit, sizedIn: Unit | null): Unit {
  const [singular, plural] = [shownName(names.singular), shownName(names.plural)];
  const scale = size && sizedIn?.offset === 0 ? size.value * sizedIn.scale : 0;
  // A size that sync brought could overflow a conversion.
  const sized = sizedIn && scale > 1e-50 && scale < 1e50;
  return {
    id,
    custom: true,
    category: 'custom',
    names: { en: { singular, plural }, es: { singular, plural } },
    symbol: symbol && shownName(symbol),
    symbolBefore,
    aliases: [],
    variant: null,
    regions: [],
    size,
    // Two devices can each create "rows" before syncing. A dimension based on the name makes them equivalent.
    dimension: sized ? sizedIn.dimension : `custom ${nameKey(plural)}`,
    scale: sized ? scale : 1,
    offset: 0,
  };
}

/** Equal for custom units of one name and size. A scoop of 30 g and a scoop of 5 g are two units. */
export const twinKey = ({ names, dimension, scale }: Unit): string =>
  [nameKey(names.en.plural), dimension, withoutNoise(scale)].join('\n');

export function createUnitTable(customUnits: readonly CustomUnit[]): UnitTable {
  const units = new Map<string | null, Unit>(PRESET_UNITS.map((unit) => [unit.id, unit]));
  const unresolved = new Map<string | null, CustomUnit>(customUnits.map((custom) => [custom.id, custom]));

  // Custom units can be defined in terms of each other. Removing each before recursing breaks a cycle from sync.
  const resolve = (id: string | null): Unit | null => {
    const custom = unresolved.get(id);
    if (custom) {
      unresolved.delete(id);
      units.set(id, customUnit(custom, resolve(custom.size?.unitId ?? null)));
    }
    return units.get(id) ?? null;
  };
  customUnits
    .map(({ id }) => id)
    .sort()
    .forEach(resolve);

  const current = customUnits
    .filter((custom) => custom.deletedAt === null && custom.replacedBy === null)
    .map(({ id }) => id)
    .sort()
    .flatMap((id) => resolve(id) ?? []);
  return {
    offered: [...[...groupBy(current, twinKey).values()].map(([oldest]) => oldest), ...PRESET_UNITS],
    get: resolve,
    conversion(fromId, toId) {
      if (fromId === toId) return SAME;
      const [from, to] = [resolve(fromId), resolve(toId)];
      if (!from || !to || from.dimension !== to.dimension) return null;
      return { scale: from.scale / to.scale, offset: (from.offset - to.offset) / to.scale };
    },
  };
}
