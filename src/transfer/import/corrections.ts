import { pageImported, type Imported } from '@/db/repos/imports';
import { readRecords } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { optionOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import type { Entry } from '@/lib/records';

import { timeInKey, valueInKey, type ListedEntry } from './entry-list';
import { isUnclaimed } from './known';
import { MAX_CORRECTIONS } from './limits';
import type { Marks } from './marks';
import { additionsOf, type Outcome, type Plan } from './outcome';
import type { Target } from './targets';

/** A row that was edited in the file since it brought this entry. */
export interface Correction {
  row: ListedEntry;
  entry: Entry;
  of: 'value' | 'time';
}

/** An imported entry that no row of the file has claimed. */
interface Rowless extends Imported {
  target: Target;
  pair?: Pick<Correction, 'row' | 'of'>;
}

interface Search {
  store: Store;
  plan: Plan;
  claimed: Marks;
  rest(): Promise<void>;
}

/** Past this share of entries that the file can't account for, some other file feeds the tracker too. */
const MOST_UNEXPLAINED = 0.05;

/** None, if there are more than `most`. */
async function findRowless({ store, plan, claimed, rest }: Search, target: Target, most: number): Promise<Rowless[]> {
  // An export of the last so many days drops its oldest rows.
  const oldest = timeInKey(plan.outcomes.get(target)!.firstKey!);
  const rowless: Rowless[] = [];
  for (const trackerId of target.tracker.memberIds) {
    let page: Imported[] = [];
    do {
      page = await store.read((reader) => pageImported(reader, trackerId, page.at(-1)));
      for (const entry of page)
        if (isUnclaimed(claimed, entry) && timeInKey(entry.key) >= oldest) rowless.push({ ...entry, target });
      if (rowless.length > most) return [];
      await rest();
    } while (page.length > 0);
  }
  return rowless;
}

/** Gives an entry the only new row of its time, or the nearest new row of its value. */
async function pairUp({ plan, rest }: Search, rowless: readonly Rowless[], of: Correction['of']): Promise<void> {
  const unchanged = ({ target, key }: Rowless | ListedEntry): string =>
    `${of === 'value' ? timeInKey(key) : valueInKey(key)} ${target.profile.series.id}`;
  const unpaired = groupBy(
    rowless.filter(({ pair }) => !pair),
    unchanged,
  );
  if (unpaired.size === 0) return;

  const taken = new Set(rowless.map(({ pair }) => pair?.row.place));
  for await (const rows of additionsOf(plan)) {
    for (const row of rows.filter(({ place }) => !taken.has(place))) {
      const [entry, rival] = unpaired.get(unchanged(row)) ?? [];
      if (!entry || rival) continue;
      const distanceOf = ({ key }: ListedEntry): number => Math.abs(timeInKey(key) - timeInKey(entry.key));
      if (entry.pair && of === 'value') {
        entry.pair = undefined;
        unpaired.delete(unchanged(row));
      } else if (!entry.pair || distanceOf(row) < distanceOf(entry.pair.row)) entry.pair = { row, of };
    }
    await rest();
  }
}

function isMade({ row, entry, of }: Correction): boolean {
  const value = optionOf(row.target.tracker, entry.optionId)?.label ?? entry.value ?? entry.color ?? entry.text;
  return of === 'time' ? entry.at === row.at : value === row.value;
}

async function takePairs({ store, plan }: Search, outcome: Outcome, rowless: readonly Rowless[]): Promise<void> {
  const pairs = new Map(rowless.flatMap(({ id, pair }) => (pair ? [[id, pair]] : [])));
  if (pairs.size > outcome.known || rowless.length - pairs.size > outcome.known * MOST_UNEXPLAINED) return;
  for (const entry of await store.read(({ sql }) => readRecords(sql, 'entry', [...pairs.keys()]))) {
    const correction = { entry, ...pairs.get(entry.id)! };
    plan.leftOut.add(correction.row.place);
    outcome.added--;
    if (isMade(correction)) outcome.known++;
    else plan.corrections.push(correction);
  }
}

/** Takes rows that correct earlier ones out of what a plan adds, where they would count twice. */
export async function findCorrections(search: Search): Promise<void> {
  const { outcomes, corrections } = search.plan;
  const rowless: Rowless[] = [];
  for (const [target, { known, added }] of outcomes)
    if (known > 0 && added > 0) rowless.push(...(await findRowless(search, target, MAX_CORRECTIONS - rowless.length)));
  await pairUp(search, rowless, 'value');
  await pairUp(search, rowless, 'time');
  for (const [target, ofTarget] of groupBy(rowless, (entry) => entry.target))
    await takePairs(search, outcomes.get(target)!, ofTarget);
  corrections.sort((a, b) => a.row.line - b.row.line);
}
