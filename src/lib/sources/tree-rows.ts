import { fold } from '@/lib/text/names';

import { isBranch, type FieldPath } from './fields';

export interface TreeRow {
  path: FieldPath;
  value: unknown;
}

export const pathKey = (path: FieldPath): string => JSON.stringify(path);

const DEEPEST = 32;
const LIST_ENDS_SHOWN = 10;
const ROWS_OPEN_AT_FIRST = 24;

/** The last item of a list is named from the end, so that it stays the last as the list grows. */
function childrenOf({ path, value }: TreeRow): TreeRow[] {
  if (!isBranch(value) || path.length >= DEEPEST) return [];
  const steps: [string | number, unknown][] = Array.isArray(value)
    ? value.map((item, index) => [index > 0 && index === value.length - 1 ? -1 : index, item])
    : Object.entries(value);
  return steps.map(([step, child]) => ({ path: [...path, step], value: child }));
}

/** A long list shows its start and its last item. Searching finds the others. */
function shownChildren(row: TreeRow): TreeRow[] {
  const children = childrenOf(row);
  const cut = Array.isArray(row.value) && children.length > LIST_ENDS_SHOWN;
  return cut ? [...children.slice(0, LIST_ENDS_SHOWN - 1), ...children.slice(-1)] : children;
}

const topRows = (tree: unknown): TreeRow[] =>
  isBranch(tree) ? shownChildren({ path: [], value: tree }) : [{ path: [], value: tree }];

/** The branches to show open at first: the upper ones while they fit, and those that lead to `chosen`. */
export function branchesOpenAtFirst(tree: unknown, chosen: FieldPath | null): Set<string> {
  const open = new Set(chosen?.map((_, depth) => pathKey(chosen.slice(0, depth))));
  const rows = topRows(tree);
  for (let index = 0; index < rows.length && rows.length < ROWS_OPEN_AT_FIRST; index++) {
    const children = shownChildren(rows[index]);
    if (rows.length > index + 1 && rows.length + children.length > ROWS_OPEN_AT_FIRST) continue;
    open.add(pathKey(rows[index].path));
    rows.push(...children.slice(0, ROWS_OPEN_AT_FIRST));
  }
  return open;
}

function walk(
  top: TreeRow[],
  most: number,
  isShown: (row: TreeRow) => boolean,
  below: (row: TreeRow) => TreeRow[],
): TreeRow[] {
  const rows: TreeRow[] = [];
  const visit = (row: TreeRow): void => {
    if (rows.length === most) return;
    if (isShown(row)) rows.push(row);
    below(row).forEach(visit);
  };
  top.forEach(visit);
  return rows;
}

export function openRows(tree: unknown, open: ReadonlySet<string>, most: number): TreeRow[] {
  const below = (row: TreeRow): TreeRow[] => (open.has(pathKey(row.path)) ? shownChildren(row) : []);
  return walk(topRows(tree), most, () => true, below);
}

/** The values whose path or text holds every word of `search`. */
export function matchingRows(tree: unknown, search: string, most: number): TreeRow[] {
  const words = fold(search).split(/\s+/);
  const matches = ({ path, value }: TreeRow): boolean => {
    if (isBranch(value)) return false;
    const text = fold(`${path.filter((step) => typeof step === 'string').join(' ')} ${value}`);
    return words.every((word) => text.includes(word));
  };
  return walk([{ path: [], value: tree }], most, matches, childrenOf);
}
