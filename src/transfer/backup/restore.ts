import { sum } from 'd3-array';

import { holdsAnyWithin } from '@/db/repos/backup';
import { enqueueLastWritten } from '@/db/repos/outbox';
import { MEDIA_SHELVES, readMediaToSync } from '@/db/repos/sync-leftovers';
import type { Batch, Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { packAdditions } from '@/db/version-writer';
import { Problem } from '@/lib/problem';
import { isResident, type RecordType } from '@/lib/records';
import type { Version } from '@/lib/records/version';
import { inTurns } from '@/sync/batches';
import { mergeForeign } from '@/sync/foreign';
import { oneAhead } from '@/sync/one-ahead';
import { Cancelled, type Progress } from '@/transfer/progress';

import { refusal, type BackupDevice } from './format';
import { JOB, noteRestore, settleRestore } from './journal';
import type { Difference, Preview } from './preview';
import type { Backup } from './read';
import { pruneSafetyBackups, takeSafetyBackup } from './safety';
import { compareStretch, type Step } from './steps';
import { RECORDS_A_PHOTO } from './write';

// Nearly all of a long restore is history and media that the device lacks. Those go in first, in short turns, and can
// be taken out again without a trace. One last transaction does all the rest, and with it the restore has happened.

/** More than in other jobs: behind the progress sheet, no save that waits for a commit is being watched. */
const BATCHES_A_COMMIT = 50;

export type RestoreMode = 'keep' | 'replace';

/** The data changed after the preview was made, so that it no longer tells what would happen. */
export class StalePreview extends Error {}

interface Restoring extends BackupDevice {
  backup: Backup;
  mode: RestoreMode;
  /** Reports this many records' worth of progress. */
  advance(records: number): void;
}

function explainStorage(error: unknown): never {
  throw error instanceof Problem || error instanceof Cancelled ? error : refusal('noRoom');
}

const stepsIn = (mode: RestoreMode, { changes, newer }: Difference): number =>
  changes + (mode === 'replace' ? newer : 0);

const addsHistory = ({ type, lacked }: Difference): boolean =>
  lacked > 0 && !isResident(type) && !MEDIA_SHELVES.includes(type);

const doesMore = (mode: RestoreMode, difference: Difference): boolean =>
  stepsIn(mode, difference) > (addsHistory(difference) ? difference.lacked : 0);

const versionsIn = async (backup: Backup, { part }: Difference): Promise<Version[]> =>
  part ? (await backup.readPart(part)).map(({ version }) => version) : [];

/** Works out the steps of a difference again, and refuses any other number of them than the preview had. */
async function takeSteps(
  tx: Transaction,
  mode: RestoreMode,
  stretch: Difference & { theirs: Version[] },
  take: (steps: Step[]) => Promise<void>,
): Promise<void> {
  const within: Pick<Store, 'read' | 'deviceId'> = { read: (work) => work(tx), deviceId: tx.deviceId };
  let count = 0;
  await compareStretch(within, stretch, (steps) => {
    const taken = steps.filter(({ outcome }) => mode === 'replace' || outcome !== 'newer');
    count += taken.length;
    return take(taken);
  });
  if (count !== stepsIn(mode, stretch)) throw new StalePreview();
}

async function writeSteps(tx: Transaction, type: RecordType, steps: readonly Step[]): Promise<void> {
  const versions = steps.flatMap(({ write }) => write ?? []);
  await tx.merge(type, versions, { publish: true });
}

function addHistory({ store, backup, mode, advance }: Restoring, differences: readonly Difference[]): Promise<void> {
  const readNext = oneAhead(differences, async (difference) => {
    const theirs = await versionsIn(backup, difference);
    return { theirs, packed: packAdditions(difference.type, theirs) };
  });
  const batches = differences.map((difference): Batch => async (tx) => {
    const { type, lacked } = difference;
    const isAllNew = !(await holdsAnyWithin(tx.sql, type, difference));
    const { theirs, packed } = await readNext();
    const writeLacked = (steps: Step[]): Promise<void> =>
      writeSteps(
        tx,
        type,
        steps.filter((step) => step.lacked),
      );
    await (isAllNew ? tx.add(packed) : takeSteps(tx, mode, { ...difference, theirs }, writeLacked));
    advance(lacked);
  });
  return store.writeBatches(batches, { heldBy: JOB }, BATCHES_A_COMMIT);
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
    for (const [shelf, versions] of inTurns(await backup.readPart(part)).flat()) {
      if (shelf === 'foreign')
        await enqueueLastWritten(tx.sql, shelf, (await mergeForeign(tx, versions)).won.length, null);
      else await tx.merge(shelf, versions, { publish: true });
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
  const readNext = oneAhead(differences, (difference) => versionsIn(backup, difference));
  for (const difference of differences) {
    await takeSteps(tx, mode, { ...difference, theirs: await readNext() }, async (steps) => {
      await writeSteps(tx, difference.type, steps);
      advance(steps.length);
    });
  }
  await passOnForeign(tx, backup);
  await tx.stripOrphans();

  const named = new Set(await readMediaToSync(tx.sql));
  // Sync may have cleared some away again while no record named them.
  const cleared = (await lackedMedia(restoring, backup)).filter((hash) => named.has(hash));
  await addMedia(restoring, cleared);
  await noteRestore(tx.sql, { stage: 'releasing', media: addedMedia.filter((hash) => !named.has(hash)) });
  await tx.recount();
  // The last chance to cancel.
  advance(0);
}

async function apply(device: BackupDevice, preview: Preview, mode: RestoreMode, progress: Progress): Promise<void> {
  const { store } = device;
  const { backup, differences } = preview;
  const history = differences.filter(addsHistory);
  const media = await lackedMedia(device, backup);
  const rest = differences.filter((difference) => doesMore(mode, difference));
  const total =
    sum(history, ({ lacked }) => lacked) +
    media.length * RECORDS_A_PHOTO +
    sum(rest, (difference) => stepsIn(mode, difference));
  let done = 0;
  const advance = (records: number): void => progress((done += records) / Math.max(1, done, total));
  const restoring: Restoring = { ...device, backup, mode, advance };

  await store.write(({ sql }) => noteRestore(sql, { stage: 'writing', media }));
  await addMedia(restoring, media);
  await addHistory(restoring, history);
  await store.write((tx) => complete(tx, restoring, rest, media), { beyondLimit: true });
}

/** Takes a safety backup, then does what the preview says: all of it, or none. */
export async function restore(
  device: BackupDevice,
  preview: Preview,
  mode: RestoreMode,
  progress: { safety: Progress; writing: Progress },
): Promise<void> {
  await settleRestore(device);
  const safetyName = await takeSafetyBackup(device, progress.safety).catch(explainStorage);
  try {
    await apply(device, preview, mode, progress.writing);
  } catch (error) {
    await Promise.allSettled([device.safetyBackups.remove(safetyName), settleRestore(device)]);
    throw error;
  }
  // The restore has happened, so a failure to tidy must not be reported as its own. The next start tries again.
  await Promise.allSettled([settleRestore(device), pruneSafetyBackups(device)]);
}
