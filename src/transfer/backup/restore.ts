import { sum } from 'd3-array';

import { redirectReferences, restoreVersions } from '@/actions/jobs';
import { repeating, type Step } from '@/db/batches';
import type { IdRange } from '@/db/repos/backup';
import { enqueue } from '@/db/repos/outbox';
import type { Batch } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { allAtOnce, batchSizer, type SizedBatch } from '@/lib/async/batch-sizer';
import { idsOf } from '@/lib/collections';
import { isResident } from '@/lib/records';
import type { Version } from '@/lib/records/version';
import { parentsFirst, versionBatch } from '@/sync/batches';
import { mergeForeign } from '@/sync/foreign';
import { Job } from '@/transfer/job';
import { counting, type Progress } from '@/transfer/progress';

import { compareRange } from './compare-range';
import type { Difference } from './comparison';
import { explainStorage, type BackupDevice, type Part } from './format';
import { followedFields } from './new-ids';
import type { Preview } from './preview';
import { versionsIn, type Backup } from './read';
import { pruneSafetyBackups, takeSafetyBackup } from './safety';
import { RECORDS_PER_PHOTO } from './write';

// Media and entries take nearly all of a restore's time, so they go first, in batches that can be rolled back. One last
// transaction writes the catalog (trackers, settings and the like) and completes the job.

export type RestoreMode = 'keep' | 'replace';

/** The data changed after the preview was made, so that it no longer tells what would happen. */
export class StalePreview extends Error {}

type VersionReader = (difference: Difference) => Promise<Version[]>;

interface RestoreContext extends BackupDevice, Pick<Preview, 'backup' | 'trackerIds' | 'inUseIds'> {
  mode: RestoreMode;
  sized: SizedBatch;
  versionsOf: VersionReader;
  /** Reports this many records' worth of progress. */
  advance(records: number): void;
}

const countChanges = (mode: RestoreMode, { changes, newer }: Difference): number =>
  changes + (mode === 'replace' ? newer : 0);

/** Remembers the part that it read last, since consecutive differences often lie in the same one. */
function versionReader(backup: Backup): VersionReader {
  let last: { part?: Part; versions: Promise<Version[]> } = { versions: Promise.resolve([]) };
  return ({ part }) => {
    if (part !== last.part) last = { part, versions: versionsIn(backup, part) };
    return last.versions;
  };
}

/** Compares a range again and writes the result, unless the number of changes differs from the preview's. */
function applying(context: RestoreContext, difference: Difference, next?: Difference): Batch {
  const { store, mode, trackerIds, inUseIds, versionsOf, advance, sized } = context;
  const scope = { type: difference.type, signer: store.signer, trackerIds, inUseIds };
  let left: IdRange = difference;
  let expected = countChanges(mode, difference);
  let theirs: Version[] | undefined;
  const step: Step = async (tx, size) => {
    const { plans: all, rest } = await compareRange(tx, scope, left, theirs!, size);
    const plans = all.filter(({ outcome }) => mode === 'replace' || outcome !== 'newer');
    expected -= plans.length;
    if (rest ? expected < 0 : expected !== 0) throw new StalePreview();
    const replacements = plans.flatMap(({ ours, write }) => (write ? { before: ours, after: write() } : []));
    // The next part is unpacked while SQLite writes. If that fails, its own batch will say so.
    if (next) versionsOf(next).catch(() => undefined);
    await restoreVersions(tx, difference.type, replacements);
    advance(plans.length);
    // A finished batch lets go of its part, or the whole backup would end up in memory.
    if (rest) left = rest;
    else theirs = undefined;
    return rest !== null;
  };
  const batch = repeating(sized, step);
  return async (tx) => {
    theirs ??= await versionsOf(difference);
    return batch(tx);
  };
}

async function addMedia({ media, backup, advance }: RestoreContext, hashes: readonly string[]): Promise<void> {
  for (const hash of hashes) {
    await media.write(hash, await backup.readMedia(hash)).catch(explainStorage);
    advance(RECORDS_PER_PHOTO);
  }
}

async function missingMedia({ media }: BackupDevice, { mediaHashes }: Backup): Promise<string[]> {
  const held = new Set(await media.list());
  return [...mediaHashes].filter((hash) => !held.has(hash));
}

/** Merges the records that the backup's device could not read, in the same way as sync would. */
async function mergeForeignParts(tx: Transaction, backup: Backup): Promise<void> {
  for (const part of backup.manifest.parts.filter(({ type }) => type === 'foreign')) {
    for (const [storedType, versions] of versionBatch(parentsFirst(await backup.readPart(part)))) {
      if (storedType === 'foreign')
        await enqueue(tx.sql, storedType, idsOf((await mergeForeign(tx, versions)).won), null);
      else await tx.merge(storedType, versions, { publish: true });
    }
  }
}

async function apply(
  job: Job,
  device: BackupDevice,
  preview: Preview,
  mode: RestoreMode,
  progress: Progress,
): Promise<void> {
  const { store } = device;
  const { backup, trackerIds, inUseIds, returning } = preview;
  const differences = preview.differences.filter((difference) => countChanges(mode, difference) > 0);
  const media = await missingMedia(device, backup);
  const total = media.length * RECORDS_PER_PHOTO + sum(differences, (difference) => countChanges(mode, difference));
  const advance = counting(progress, total);
  const history = differences.filter(({ type }) => !isResident(type));
  const catalog = differences.filter(({ type }) => isResident(type));
  const versionsOf = versionReader(backup);
  const sized = batchSizer(store.clock);
  const context: RestoreContext = { ...device, backup, trackerIds, inUseIds, mode, sized, advance, versionsOf };

  await store.write((tx) => job.begin(tx, media));
  await addMedia(context, media);
  const options = { beyondLimit: true, heldBy: job.name };
  const batches = history.map((difference, index) => applying(context, difference, history[index + 1]));
  await store.writeBatches(batches, { ...options, records: total });
  await store.write(async (tx) => {
    for (const difference of catalog) await applying({ ...context, sized: allAtOnce }, difference)(tx);
    if (returning) await redirectReferences(tx, (record) => followedFields(returning, record));
    await mergeForeignParts(tx, backup);
    // Sync may have removed some of the media again while no record named it.
    const removed = await missingMedia(device, backup);
    await addMedia(context, removed);
    await job.complete(tx, [...media, ...removed]);
    await tx.recount();
    // Reporting progress gives the user a last chance to cancel.
    advance(0);
  }, options);
}

/**
 * Takes a safety backup, then does either all of what the preview says or none of it. Returns the safety backup's time.
 */
export function restore(
  job: Job,
  device: BackupDevice,
  preview: Preview,
  mode: RestoreMode,
  progress: { safety: Progress; writing: Progress; rollingBack: Progress },
): Promise<number> {
  return job.run(async () => {
    const safety = await takeSafetyBackup(device, progress.safety);
    try {
      await apply(job, device, preview, mode, progress.writing);
    } catch (error) {
      await device.safetyBackups.remove(safety.name).catch(() => undefined);
      throw error;
    }
    // The restore has happened by now, so it must not be reported as failed.
    await pruneSafetyBackups(device).catch(() => undefined);
    return safety.createdAt;
  }, progress.rollingBack);
}
