import type { Reader } from '@/db/reader';
import type { IdRange } from '@/db/repos/backup';
import { readRecords } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { BATCH_SIZES, batchSizer } from '@/lib/async/batch-sizer';
import { nameUnlessHidden } from '@/lib/catalog/concealment';
import { isResident, type RecordType } from '@/lib/records';
import { fieldsOf } from '@/lib/records/version';

import { compareRange } from './compare-range';
import { BACKED_UP_TYPES, refusal, type Part } from './format';
import { idKey, type Renamed } from './new-ids';
import { versionsIn, type Backup } from './read';
import type { Outcome, RecordPlan } from './record-plans';

export interface Tally {
  counts: Partial<Record<RecordType, number>>;
  trackerNames: (string | null)[];
}

/** A range of ids, within one part of the backup, in which it and this device differ. */
export interface Difference extends IdRange {
  type: RecordType;
  part: Part | undefined;
  changes: number;
  newer: number;
}

/** How a whole backup differs from this device. */
export interface Comparison {
  backup: Backup;
  tallies: Partial<Record<Outcome, Tally>>;
  differences: Difference[];
  /** The backup's trackers that are not deleted. */
  trackerIds: string[];
  /** Records that the backup has deleted, but that hold newer ones. */
  inUseIds: ReadonlySet<string>;
  /** The backup's records that this device has erased. */
  erased: Renamed;
}

export function addToTally({ tallies }: Comparison, outcome: Outcome, type: RecordType): Tally {
  const tally = (tallies[outcome] ??= { counts: {}, trackerNames: [] });
  tally.counts[type] = (tally.counts[type] ?? 0) + 1;
  return tally;
}

/** Joins a range to the one that it follows, since each ends with a short step. The catalog's ranges stay apart. */
function joined(differences: Difference[], next: Difference): Difference {
  const last = differences.at(-1);
  const follows = last?.type === next.type && last.part === next.part && last.lastId === next.afterId;
  if (follows && !isResident(next.type)) return Object.assign(last, { lastId: next.lastId });
  differences.push(next);
  return next;
}

function addDifference(comparison: Comparison, found: Difference, plans: readonly RecordPlan[]): void {
  const difference = joined(comparison.differences, found);
  const { type } = difference;
  for (const { outcome, shownAs, unlisted, ours } of plans) {
    difference[outcome === 'newer' ? 'newer' : 'changes']++;
    const tally = outcome && !unlisted ? addToTally(comparison, outcome, type) : undefined;
    if (type === 'tracker') tally?.trackerNames.push(nameUnlessHidden(fieldsOf(type, shownAs)));
    if (ours?.erasure) comparison.erased.add(idKey(type, ours.id));
  }
}

/** These parents' ids, with those of the trackers that they belong to or were merged with. */
async function withTrackers({ sql, catalog }: Reader, parentIds: readonly string[]): Promise<string[]> {
  const entries = await readRecords(sql, 'entry', parentIds);
  const ids = [...parentIds, ...entries.map(({ trackerId }) => trackerId)];
  return ids.flatMap((id) => catalog.trackerById.get(id)?.memberIds ?? id);
}

/** Reads every part of a backup and compares it with this device. `advance` hears how many records were read. */
export async function compareBackup(
  store: Store,
  backup: Backup,
  advance: (records: number) => void,
  inUseIds: ReadonlySet<string> = new Set(),
): Promise<Comparison> {
  const trackerIds: string[] = [];
  const comparison: Comparison = { backup, tallies: {}, differences: [], trackerIds, inUseIds, erased: new Set() };
  const deletedIds = new Set<string>();
  const parentsOfNewer = new Set<string>();
  const sized = batchSizer(store.clock);

  for (const type of BACKED_UP_TYPES) {
    const parts = backup.manifest.parts.filter((part) => part.type === type);
    let afterId = '';
    for (const part of parts.length > 0 ? parts : [undefined]) {
      const theirs = await versionsIn(backup, part);
      advance(part?.records ?? 0);
      if (type === 'foreign') continue;
      const ids: IdRange = { afterId, lastId: null };
      for (const { id, deletedAt } of theirs) {
        if (id <= afterId) throw refusal('corrupt');
        afterId = id;
        if (type === 'tracker' && deletedAt === null) trackerIds.push(id);
      }
      if (part !== parts.at(-1)) ids.lastId = afterId;
      const scope = { type, signer: store.signer, trackerIds, inUseIds };
      for (let left: IdRange | null = ids; left;) {
        const whole: IdRange = left;
        const { range, plans, rest } = await store.read((reader) =>
          // Trackers' plans depend on each other, so the catalog's ranges must not depend on this device's speed.
          sized(
            (size) => compareRange(reader, scope, whole, theirs, isResident(type) ? BATCH_SIZES.most : size),
            (compared) => compared.rest !== null,
          ),
        );
        left = rest;
        if (plans.length > 0) addDifference(comparison, { ...range, type, part, changes: 0, newer: 0 }, plans);
        for (const { outcome, ours, parentId, unlisted } of plans) {
          if (outcome === 'deleted' && ours) deletedIds.add(ours.id);
          if (outcome === 'newer' && parentId && !unlisted) parentsOfNewer.add(parentId);
        }
        advance(0);
      }
    }
  }

  if (deletedIds.size === 0) return comparison;
  // Deleting a tracker would take its newer entries along. That is rare, and only shows once they have been compared.
  const needed = await store.read((reader) => withTrackers(reader, [...parentsOfNewer]));
  const spared = needed.filter((id) => deletedIds.has(id));
  return spared.length === 0 ? comparison : compareBackup(store, backup, advance, new Set([...inUseIds, ...spared]));
}
