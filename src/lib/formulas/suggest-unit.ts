import { dequal } from 'dequal';

import type { Catalog } from '@/lib/catalog';
import { kindOf } from '@/lib/kinds';
import { NEW_UNIT_ID, savedTwinOf, unitProblems, type UnitChoice } from '@/lib/units/custom';
import { findUnit } from '@/lib/units/spellings';

import { unitReadBy } from './references';
import type { FormulaContext } from './text';
import { countsDays, inputsIn, treeOf, type Tree } from './tree';

/** How often each unit is multiplied in, or divided by. */
type Powers = Map<string, number>;

const NO_UNIT: UnitChoice = { unitId: null };
const RAISED: Record<number, string | undefined> = { 1: '', 2: '²', 3: '³' };

/** Null where unlike units are added. */
function powersOf(catalog: Catalog, tree: Tree): Powers | null {
  if (tree.type === 'number') return new Map();
  if (tree.type === 'input') {
    const tracker = catalog.trackerById.get(tree.reference.trackerId);
    const ownUnitId = tracker && (kindOf(tracker).circular ? 'h' : unitReadBy(catalog, tree.reference, tracker));
    const unitId = countsDays(tree.use) ? 'day' : ownUnitId;
    return new Map(unitId ? [[unitId, 1]] : []);
  }
  const [left, right] = [powersOf(catalog, tree.left), powersOf(catalog, tree.right)];
  if (!left || !right) return null;
  if (tree.operator === '+' || tree.operator === '-')
    return right.size === 0 || dequal(left, right) ? left : left.size === 0 ? right : null;
  for (const [id, power] of right) left.set(id, (left.get(id) ?? 0) + (tree.operator === '*' ? power : -power));
  return new Map([...left].filter(([, power]) => power !== 0));
}

/** Whether the formula multiplies or divides by a constant. As in minutes ÷ 60, that makes its unit unknown. */
function isScaled(tree: Tree): boolean {
  if (tree.type !== 'operation') return false;
  const sides = [tree.left, tree.right];
  const multiplies = tree.operator === '*' || tree.operator === '/';
  return sides.some((side) => (multiplies && inputsIn(side).length === 0) || isScaled(side));
}

/** Infers the result's unit, such as "$/gal", from the formula's inputs if possible. */
export function suggestFormulaUnit({ catalog, locale }: FormulaContext, formula: string | null): UnitChoice {
  const tree = treeOf(formula);
  const powers = tree && powersOf(catalog, tree);
  if (!powers) return NO_UNIT;
  if (powers.size === 0) {
    const isShare = inputsIn(tree).length > 1 && /^100 \* .* \/ | \/ .* \* 100$| \* 100 \/ /.test(formula ?? '');
    return isShare ? { unitId: 'percent' } : NO_UNIT;
  }
  if (isScaled(tree)) return NO_UNIT;
  const [[firstId, firstPower]] = powers;
  if (powers.size === 1 && firstPower === 1) return { unitId: firstId };

  const side = (sign: number, form: 'singular' | 'plural'): string[] =>
    [...powers].flatMap(([id, power]) => {
      const unit = catalog.units.get(id);
      if (!unit || power * sign < 0) return [];
      return (unit.symbol ?? unit.names[locale.language][form]) + (RAISED[power * sign] ?? `^${power * sign}`);
    });
  const name = [side(1, 'plural').join('·'), ...side(-1, 'singular')].join('/');
  const newUnit = { singular: name, plural: name, symbol: null, symbolBefore: false, size: null };
  if (unitProblems(catalog, newUnit).plural) return NO_UNIT;
  const known = savedTwinOf(catalog, newUnit) ?? findUnit(name, { units: catalog.units, region: locale.region });
  return known ? { unitId: known.id } : { unitId: NEW_UNIT_ID, newUnit };
}
