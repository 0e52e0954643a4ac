import { sum } from 'd3-array';

import { redirectReferences } from '@/actions/jobs';
import { enqueue } from '@/db/repos/outbox';
import type { Transaction } from '@/db/transaction';
import { idsOf } from '@/lib/collections';
import { isResident } from '@/lib/records';
import { parentsFirst, versionBatch } from '@/sync/batches';
import { mergeForeign } from '@/sync/foreign';
import { Job } from '@/transfer/job';
import { counting, type Progress } from '@/transfer/progress';

import { applyAtOnce, applyInSteps, countChanges, type RestoreContext, type RestoreMode } from './apply-differences';
import { explainStorage, type BackupDevice } from './format';
import { followedFields } from './new-ids';
import type { Preview } from './preview';
import type { Backup } from './read';
import { pruneSafetyBackups, takeSafetyBackup } from './safety';
import { RECORDS_PER_PHOTO } from './write';

// Media and entries take nearly all of a restore's time, so they go first, in batches that can be rolled back. One last
// transaction writes the catalog (trackers, settings and the like) and completes the job.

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
  const context: RestoreContext = { ...device, backup, trackerIds, inUseIds, mode, advance };

  await store.write((tx) => job.begin(tx, media));
  await addMedia(context, media);
  const options = { beyondLimit: true, heldBy: job.name };
  await applyInSteps(context, history, { ...options, records: total });
  await store.write(async (tx) => {
    await applyAtOnce(context, catalog, tx);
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
