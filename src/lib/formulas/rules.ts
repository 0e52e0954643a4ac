import type { Catalog } from '@/lib/catalog';
import { hasFormula, hasSetting, measureOf } from '@/lib/kinds';
import type { Message } from '@/lib/text/problem';

import { cycleThrough, type Calculated } from './references';
import { countsDays, inputsIn, treeOf, type Input, type Tree } from './tree';

/** Why an input can give nothing, whatever is logged. */
export function inputProblem(
  catalog: Catalog,
  { reference, use }: Pick<Input, 'reference' | 'use'>,
): Message | undefined {
  const tracker = catalog.trackerById.get(reference.trackerId);
  if (!tracker) return { key: reference.connected ? 'formulas.problem.elsewhere' : 'formulas.problem.gone' };
  const params = { name: tracker.name };
  if (tracker.deletedAt !== null) return { key: 'formulas.problem.deleted', params };
  const hasYes = measureOf(tracker) === 'yes' || (hasSetting(tracker, 'unit') && !hasFormula(tracker));
  if (use === 'daysSinceYes' && !hasYes) return { key: 'formulas.problem.notYesNo', params };
  return countsDays(use) && hasFormula(tracker) ? { key: 'formulas.problem.noDays', params } : undefined;
}

/** Why a formula can't be saved or evaluated. Sync or a deletion can break one that was valid. */
export function formulaProblem(catalog: Catalog, tracker: Calculated): Message | undefined {
  if (!tracker.formula) return { key: 'formulas.problem.missing' };
  const tree = treeOf(tracker.formula);
  if (!tree) return { key: 'formulas.problem.unreadable' };
  const inputs = inputsIn(tree);
  if (inputs.length === 0) return { key: 'formulas.problem.noInput' };
  const path = cycleThrough(catalog, tracker);
  if (path !== undefined) return { key: 'formulas.problem.cycle', params: { path } };
  return inputs.map((input) => inputProblem(catalog, input)).find(Boolean);
}

function addsUp(catalog: Catalog, tree: Tree): boolean {
  if (tree.type === 'number') return false;
  if (tree.type === 'input') {
    const tracker = catalog.trackerById.get(tree.reference.trackerId);
    return tree.use === 'value' && tracker !== undefined && measureOf(tracker) !== 'average';
  }
  const isFactor = (side: Tree): boolean => inputsIn(side).every(({ use }) => use === 'latest');
  const [left, right] = [addsUp(catalog, tree.left), addsUp(catalog, tree.right)];
  if (tree.operator === '+' || tree.operator === '-') return left && right;
  return (left && isFactor(tree.right)) || (tree.operator === '*' && right && isFactor(tree.left));
}

/** A sum or multiple of totals is a total, and is charted from zero. Anything else is a level, such as a price. */
export function aggregationFor(catalog: Catalog, formula: string | null): 'sum' | 'avg' {
  const tree = treeOf(formula);
  return tree && addsUp(catalog, tree) ? 'sum' : 'avg';
}
