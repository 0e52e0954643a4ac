import { sum } from 'd3-array';

import { holdsAnyWithin } from '@/db/repos/backup';
import { enqueueLastWritten } from '@/db/repos/outbox';
import { keepReplaced } from '@/db/repos/replaced';
import type { Batch, Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { packAdditions } from '@/db/version-writer';
import { isResident } from '@/lib/records';
import type { Version } from '@/lib/records/version';
import { Problem } from '@/lib/text/problem';
import { versionBatches } from '@/sync/batches';
import { mergeForeign } from '@/sync/foreign';
import { oneAhead } from '@/sync/one-ahead';
import { Cancelled, counting, type Progress } from '@/transfer/progress';

import { compareStretch, versionsWithin, type RecordPlan } from './compare';
import { refusal, type BackupDevice, type Part } from './format';
import { JOB, noteRestore, settleRestore } from './journal';
import type { Difference, Preview } from './preview';
import type { Backup } from './read';
import { pruneSafetyBackups, takeSafetyBackup } from './safety';
import { RECORDS_A_PHOTO } from './write';

// Nearly all of a long restore is media and history. Those go first, in short turns that are held from sync and can be
// taken back. One last transaction writes the trackers, settings and the like, and with it the restore has happened.

/** More than in other jobs: behind the progress sheet, no save that waits for a commit is being watched. */
const BATCHES_PER_COMMIT = 50;

export type RestoreMode = 'keep' | 'replace';

/** The data changed after the preview was made, so that it no longer tells what would happen. */
export class StalePreview extends Error {}

interface Restoring extends BackupDevice, Pick<Preview, 'backup' | 'trackerIds'> {
  mode: RestoreMode;
  /** Reports this many records' worth of progress. */
  advance(records: number): void;
}

function explainStorage(error: unknown): never {
  throw error instanceof Problem || error instanceof Cancelled ? error : refusal('noRoom');
}

const stepsIn = (mode: RestoreMode, { changes, newer }: Difference): number =>
  changes + (mode === 'replace' ? newer : 0);

/** Gives the backup's versions in each difference. Those that follow each other may lie in the same part. */
function versionReader(backup: Backup): (difference: Difference) => Promise<Version[]> {
  let last: { part?: Part; versions: Version[] } = { versions: [] };
  return async (difference) => {
    const { part } = difference;
    if (part !== last.part)
      last = { part, versions: part ? (await backup.readPart(part)).map(({ version }) => version) : [] };
    return versionsWithin(last.versions, difference);
  };
}

/** Works out the steps of a difference again and writes them. It refuses any other number than the preview had. */
async function applyPlans(
  tx: Transaction,
  { mode, trackerIds }: Restoring,
  difference: Difference,
  theirs: readonly Version[],
): Promise<RecordPlan[]> {
  const within: Pick<Store, 'read' | 'deviceId'> = { read: (work) => work(tx), deviceId: tx.deviceId };
  const taken: RecordPlan[] = [];
  for await (const { plans } of compareStretch(within, { ...difference, theirs, trackerIds }))
    taken.push(...plans.filter(({ outcome }) => mode === 'replace' || outcome !== 'newer'));
  if (taken.length !== stepsIn(mode, difference)) throw new StalePreview();
  const versions = taken.flatMap(({ write }) => write ?? []);
  await tx.merge(difference.type, versions, { publish: true });
  return taken;
}

function writeHistory(restoring: Restoring, differences: readonly Difference[]): Promise<void> {
  const versionsIn = versionReader(restoring.backup);
  const readNext = oneAhead(differences, async (difference) => {
    const theirs = await versionsIn(difference);
    const lacksAll = difference.lacked > 0 && difference.lacked === theirs.length;
    return { theirs, packed: lacksAll && packAdditions(difference.type, theirs) };
  });
  const batches = differences.map((difference): Batch => async (tx) => {
    const { type } = difference;
    const isAllNew = !(await holdsAnyWithin(tx.sql, type, difference));
    const { theirs, packed } = await readNext();
    if (isAllNew && packed) await tx.add(packed);
    else {
      const plans = await applyPlans(tx, restoring, difference, theirs);
      const replaced = plans.flatMap(({ ours, write }) =>
        ours && write ? { before: ours, replacedAt: write.updatedAt } : [],
      );
      if (replaced.length > 0) await keepReplaced(tx.sql, { type, replaced });
    }
    restoring.advance(stepsIn(restoring.mode, difference));
  });
  return restoring.store.writeBatches(batches, { heldBy: JOB }, BATCHES_PER_COMMIT);
}

async function addMedia({ media, backup, advance }: Restoring, hashes: readonly string[]): Promise<void> {
  for (const hash of hashes) {
    await media.write(hash, await backup.readMedia(hash)).catch(explainStorage);
    advance(RECORDS_A_PHOTO);
  }
}

async function lackedMedia({ media }: BackupDevice, { mediaHashes }: Backup): Promise<string[]> {
  const held = new Set(await media.list());
  return [...mediaHashes].filter((hash) => !held.has(hash));
}

/** What the backup's own device could not read is passed on by the rule of sync. */
async function passOnForeign(tx: Transaction, backup: Backup): Promise<void> {
  for (const part of backup.manifest.parts.filter(({ type }) => type === 'foreign')) {
    for (const [storedType, versions] of versionBatches(await backup.readPart(part)).flat()) {
      if (storedType === 'foreign')
        await enqueueLastWritten(tx.sql, storedType, (await mergeForeign(tx, versions)).won.length, null);
      else await tx.merge(storedType, versions, { publish: true });
    }
  }
}

async function complete(
  tx: Transaction,
  restoring: Restoring,
  differences: readonly Difference[],
  addedMedia: readonly string[],
): Promise<void> {
  const { backup, mode, advance } = restoring;
  const versionsIn = versionReader(backup);
  for (const difference of differences) {
    await applyPlans(tx, restoring, difference, await versionsIn(difference));
    advance(stepsIn(mode, difference));
  }
  await passOnForeign(tx, backup);

  // Sync may have cleared some away again while no record named them.
  const cleared = await lackedMedia(restoring, backup);
  await addMedia(restoring, cleared);
  await noteRestore(tx.sql, { stage: 'releasing', media: [...addedMedia, ...cleared] });
  await tx.recount();
  // The last chance to cancel.
  advance(0);
}

async function apply(device: BackupDevice, preview: Preview, mode: RestoreMode, progress: Progress): Promise<void> {
  const { store } = device;
  const { backup, trackerIds } = preview;
  const differences = preview.differences.filter((difference) => stepsIn(mode, difference) > 0);
  const media = await lackedMedia(device, backup);
  const total = media.length * RECORDS_A_PHOTO + sum(differences, (difference) => stepsIn(mode, difference));
  const advance = counting(progress, total);
  const restoring: Restoring = { ...device, backup, trackerIds, mode, advance };
  const [history, rest] = [false, true].map((resident) =>
    differences.filter(({ type }) => isResident(type) === resident),
  );

  await store.write(({ sql }) => noteRestore(sql, { stage: 'writing', media }));
  await addMedia(restoring, media);
  await writeHistory(restoring, history);
  await store.write((tx) => complete(tx, restoring, rest, media), { beyondLimit: true, heldBy: JOB });
}

/** Takes a safety backup, then does what the preview says: all of it, or none. */
export async function restore(
  device: BackupDevice,
  preview: Preview,
  mode: RestoreMode,
  progress: { safety: Progress; writing: Progress; takingBack: Progress },
): Promise<void> {
  await settleRestore(device);
  const safetyName = await takeSafetyBackup(device, progress.safety).catch(explainStorage);
  try {
    await apply(device, preview, mode, progress.writing);
  } catch (error) {
    await Promise.allSettled([device.safetyBackups.remove(safetyName), settleRestore(device, progress.takingBack)]);
    throw error;
  }
  // The restore has happened, so a failure to tidy must not be reported as its own. The next start tries again.
  await Promise.allSettled([settleRestore(device), pruneSafetyBackups(device)]);
}
