import { readImportKeys } from '@/db/repos/imports';
import { readRecords } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { optionOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import type { Entry } from '@/lib/records';

import { parseImportKey, type FileEntry } from './entries';
import { MAX_CORRECTIONS } from './limits';
import type { Outcome, Plan } from './outcome';
import type { Target } from './targets';

/** A row that was edited in the file after this entry was imported from it. */
export interface Correction {
  row: FileEntry;
  entry: Entry;
  of: 'value' | 'time';
}

/** An imported entry that matches no row of the file. */
interface Unmatched extends Pick<FileEntry, 'target' | 'keyTime' | 'fingerprint'> {
  id: string;
  pair?: Pick<Correction, 'row' | 'of'>;
}

interface Search {
  store: Store;
  plan: Plan;
  matchedIds: ReadonlySet<string>;
}

/** If more than this share of a tracker's imported entries have no row, they probably came from another file. */
const MAX_UNEXPLAINED = 0.05;

async function findUnmatched({ store, plan, matchedIds }: Search, target: Target): Promise<Unmatched[]> {
  const imported = await store.read((reader) => readImportKeys(reader, target.tracker));
  // An export that covers only recent days drops its oldest rows, so older entries are not expected to match.
  const oldest = plan.outcomes.get(target)!.oldestRow!;
  return imported
    .filter(({ id }) => !matchedIds.has(id))
    .map(({ id, key }) => ({ id, target, ...parseImportKey(key) }))
    .filter(({ keyTime }) => keyTime >= oldest.keyTime);
}

/** Pairs each entry with the only new row at its time, or with the nearest new row of its value. */
function pairUp(additions: readonly FileEntry[], unmatched: readonly Unmatched[], of: Correction['of']): void {
  const unchanged = ({ target, keyTime, fingerprint }: Unmatched | FileEntry): string =>
    `${of === 'value' ? keyTime : fingerprint} ${target.profile.series.id}`;
  const unpaired = groupBy(
    unmatched.filter(({ pair }) => !pair),
    unchanged,
  );
  if (unpaired.size === 0) return;

  const taken = new Set(unmatched.map(({ pair }) => pair?.row));
  for (const row of additions) {
    const [entry, rival] = unpaired.get(unchanged(row)) ?? [];
    if (!entry || rival || taken.has(row)) continue;
    const distanceOf = ({ keyTime }: FileEntry): number => Math.abs(keyTime - entry.keyTime);
    if (entry.pair && of === 'value') {
      entry.pair = undefined;
      unpaired.delete(unchanged(row));
    } else if (!entry.pair || distanceOf(row) < distanceOf(entry.pair.row)) entry.pair = { row, of };
  }
}

function isAlreadyMade({ row, entry, of }: Correction): boolean {
  const value = optionOf(row.target.tracker, entry.optionId)?.label ?? entry.value ?? entry.color ?? entry.text;
  return of === 'time' ? entry.at === row.at : value === row.value;
}

/** Returns no corrections where too much of the file differs for it to be the one that was imported before. */
async function confirmPairs(store: Store, { known }: Outcome, unmatched: readonly Unmatched[]): Promise<Correction[]> {
  const pairs = new Map(unmatched.flatMap(({ id, pair }) => (pair ? [[id, pair]] : [])));
  if (pairs.size > known || unmatched.length - pairs.size > known * MAX_UNEXPLAINED) return [];
  const entries = await store.read(({ sql }) => readRecords(sql, 'entry', [...pairs.keys()]));
  return entries.map((entry) => ({ entry, ...pairs.get(entry.id)! }));
}

/** Moves the rows that correct earlier ones from a plan's additions to its corrections. */
export async function findCorrections(search: Search): Promise<void> {
  const { store, plan } = search;
  const unmatched: Unmatched[] = [];
  for (const [target, { known, added }] of plan.outcomes) {
    const found = known > 0 && added > 0 ? await findUnmatched(search, target) : [];
    if (unmatched.length + found.length <= MAX_CORRECTIONS) unmatched.push(...found);
  }
  pairUp(plan.additions, unmatched, 'value');
  pairUp(plan.additions, unmatched, 'time');

  const correcting = new Set<FileEntry>();
  for (const [outcome, ofTarget] of groupBy(unmatched, ({ target }) => plan.outcomes.get(target)!)) {
    for (const correction of await confirmPairs(store, outcome, ofTarget)) {
      correcting.add(correction.row);
      outcome.added--;
      if (isAlreadyMade(correction)) outcome.known++;
      else plan.corrections.push(correction);
    }
  }
  plan.additions = plan.additions.filter((row) => !correcting.has(row));
  plan.corrections.sort((a, b) => a.row.line - b.row.line);
}
