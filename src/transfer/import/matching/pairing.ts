import { greatest } from 'd3-array';

import { eachPaced } from '@/lib/async/pacer';
import { groupBy } from '@/lib/collections';
import { DAY, HOUR } from '@/lib/time/days';

import type { FileEntry } from '../cells/entries';
import { stemOf } from '../ids';
import type { Target } from '../trackers/targets';
import { valueEditor } from './differences';
import type { Earlier } from './earlier';

/** An earlier entry, with the tracker of this file that it belongs to. */
export type OldEntry = Earlier & { target: Target };

/**
 * A row of the file and the entries that it made before. In a check-in these are all the cells of a row, which are
 * matched as one so that two purchases of one day don't trade categories. Otherwise each is a single cell.
 */
export interface Pair {
  row: FileEntry[];
  old: OldEntry[];
}

export interface Unpaired {
  rows: FileEntry[][];
  olds: OldEntry[][];
}

type Cells = readonly (FileEntry | OldEntry)[];

/** Bounds the search among very many rows of one moment. */
const MOST_COMPARED = 50;

const timeOf = (cells: Cells): number => cells[0].keyTime;
const valuesOf = (cells: Cells): string =>
  cells
    .map(({ target, token }) => target.source + token)
    .sort()
    .join('\n');

/** Each cell of a pair's row, with the earlier entry of the same tracker if there is one. */
export function cellsOf({ row, old }: Pair): [FileEntry, OldEntry | undefined][] {
  const left = [...old];
  return row.map((cell) => {
    const alike = left.filter(({ target }) => target === cell.target);
    const match = alike.find(({ token }) => token === cell.token) ?? alike.at(0);
    return [cell, match && left.splice(left.indexOf(match), 1)[0]];
  });
}

function compare(pair: Pair): { same: number; edited: number } {
  const edits = cellsOf(pair).flatMap(([cell, old]) => (old ? valueEditor(cell, old) === 'file' : []));
  const edited = edits.filter(Boolean).length;
  return { same: edits.length - edited, edited };
}

/** Takes the rows and earlier entries that share a key out of `unpaired`. `choose` picks among several, or none. */
async function pairBy(
  unpaired: Unpaired,
  keyOf: (cells: Cells) => string | number,
  choose: (candidates: Pair[]) => Pair | undefined = ([first]) => first,
): Promise<Pair[]> {
  if (unpaired.rows.length === 0 || unpaired.olds.length === 0) return [];
  const waiting = new Map<string | number, OldEntry[][]>();
  await eachPaced(unpaired.olds, (old) => {
    const key = keyOf(old);
    if (!waiting.get(key)?.push(old)) waiting.set(key, [old]);
  });
  const [pairs, rows] = [[] as Pair[], [] as FileEntry[][]];
  await eachPaced(unpaired.rows, (row) => {
    const olds = waiting.get(keyOf(row)) ?? [];
    const pair = olds.length > 0 && choose(olds.slice(0, MOST_COMPARED).map((old) => ({ row, old })));
    if (!pair) return void rows.push(row);
    pairs.push(pair);
    olds.splice(olds.indexOf(pair.old), 1);
  });
  Object.assign(unpaired, { rows, olds: [...waiting.values()].flat() });
  return pairs;
}

/** Pairs the rows whose times and values are as they were. They may have gained or lost cells. */
export async function pairUnchanged(unpaired: Unpaired): Promise<Pair[]> {
  const fits = (pair: Pair): boolean => compare(pair).edited === 0 && compare(pair).same > 0;
  return [
    await pairBy(unpaired, (cells) => `${timeOf(cells)} ${valuesOf(cells)}\n${cells[0].note}`),
    await pairBy(unpaired, (cells) => `${timeOf(cells)} ${valuesOf(cells)}`),
    await pairBy(unpaired, timeOf, (candidates) => candidates.find(fits)),
  ].flat();
}

/** Pairs each earlier entry with the first row of its values within a day of it, or else with the nearest. */
function pairMoved({ rows, olds }: Unpaired): Pair[] {
  const pairs: Pair[] = [];
  const rowsByValues = groupBy(olds.length > 0 ? rows : [], valuesOf);
  for (const [values, alike] of groupBy(olds, valuesOf)) {
    const candidates = rowsByValues.get(values) ?? [];
    let next = 0;
    for (const old of alike.sort((a, b) => timeOf(a) - timeOf(b))) {
      const lead = (place: number): number => timeOf(old) - timeOf(candidates[place]);
      while (next + 1 < candidates.length && lead(next) >= DAY && Math.abs(lead(next + 1)) <= lead(next)) next++;
      if (next < candidates.length) pairs.push({ row: candidates[next++], old });
    }
  }
  return pairs;
}

/** If more than this share of a tracker's imported entries have no row, they probably came from another file. */
const MAX_UNEXPLAINED = 0.05;
/** So many different values don't line up by chance. */
const FEWEST_VALUES = 3;

const isNoon = (cells: Cells): boolean => Math.abs(timeOf(cells) % DAY) === 12 * HOUR;
const isNear = ({ row, old }: Pair): boolean => Math.abs(timeOf(row) - timeOf(old)) < DAY;

/** Whether the rows are the same as before with other times of day, as when a column of times was added. */
function areRetimed(near: readonly Pair[], expected: number): boolean {
  const isVaried = new Set(near.map(({ row }) => valuesOf(row))).size >= FEWEST_VALUES;
  const isExplained = near.length >= expected * (1 - MAX_UNEXPLAINED);
  return isExplained && (isVaried || near.every(({ row, old }) => isNoon(row) || isNoon(old)));
}

const importOf = ({ old }: Pair): string => stemOf(old[0].id);

/**
 * Pairs the rows that were edited since their import. An edit is `sure` where enough of the file is `unchanged` for it
 * to be the one that was imported before. A `doubtful` one may as well be another file's entry of the same time.
 */
export async function pairEdited(
  unpaired: Unpaired,
  unchanged: readonly Pair[],
): Promise<{ sure: Pair[]; doubtful: Pair[] }> {
  if (unpaired.rows.length === 0) return { sure: [], doubtful: [] };
  let [from, to] = [Infinity, -Infinity];
  for (const row of [...unchanged.map((pair) => pair.row), ...unpaired.rows])
    [from, to] = [Math.min(from, timeOf(row)), Math.max(to, timeOf(row))];
  unpaired.olds = unpaired.olds.filter((old) => old.some(({ deleted }) => !deleted));

  const near = pairMoved(unpaired).filter(isNear);
  const expected = unpaired.olds.filter((old) => timeOf(old) >= from && timeOf(old) <= to).length;
  if (near.length > unchanged.length && areRetimed(near, expected)) return { sure: near, doubtful: [] };

  unpaired.olds = unpaired.olds.filter((old) => timeOf(old) >= from);
  const closest = (candidates: Pair[]): Pair | undefined => greatest(candidates, (pair) => compare(pair).same);
  const revalued = [
    await pairBy(unpaired, timeOf, (all) =>
      closest(all.filter((pair) => compare(pair).same >= Math.max(1, compare(pair).edited))),
    ),
    await pairBy(unpaired, timeOf, (all) => closest(all.filter((pair) => compare(pair).edited > 0))),
  ].flat();
  const moved = pairMoved(unpaired);
  const unexplained = unpaired.olds.length - moved.length;
  if (revalued.length + moved.length <= unchanged.length && unexplained <= unchanged.length * MAX_UNEXPLAINED)
    return { sure: [...revalued, ...moved], doubtful: [] };

  // Many rows were removed, or several files feed the tracker, so each earlier import is judged by itself.
  const kept = groupBy(unchanged, importOf);
  const byImport = [...groupBy(revalued, importOf)];
  const isSure = ([id, pairs]: [string, Pair[]]): boolean => pairs.length <= (kept.get(id)?.length ?? 0);
  return {
    sure: byImport.filter(isSure).flatMap(([, pairs]) => pairs),
    doubtful: byImport.filter((one) => !isSure(one)).flatMap(([, pairs]) => pairs),
  };
}
