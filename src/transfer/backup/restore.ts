import { sum } from 'd3-array';

import { readLocal, removeLocal, writeLocal } from '@/db/repos/local-state';
import { enqueue } from '@/db/repos/outbox';
import { isMediaNamed, readMediaToSync } from '@/db/repos/sync-leftovers';
import type { Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { Problem } from '@/lib/problem';
import { idsOf, type Version } from '@/lib/records/version';
import { inTurns } from '@/sync/batches';
import { mergeForeign } from '@/sync/foreign';
import { between, Cancelled, type Progress } from '@/transfer/progress';

import { refusal, type BackupDevice } from './format';
import type { Difference, Preview } from './preview';
import type { Backup } from './read';
import { pruneSafetyBackups, takeSafetyBackup } from './safety';
import { compareStretch } from './steps';

export type RestoreMode = 'keep' | 'replace';

/** The data changed after the preview was made, so that it no longer tells what would happen. */
export class StalePreview extends Error {}

/** Media that a restore may have stored before its records were committed. */
const UNCLAIMED_MEDIA = 'restore.media';

function explainStorage(error: unknown): never {
  throw error instanceof Problem || error instanceof Cancelled ? error : refusal('noRoom');
}

async function writeRecords(tx: Transaction, preview: Preview, mode: RestoreMode, progress: Progress): Promise<void> {
  const stepsIn = ({ changes, newer }: Difference): number => changes + (mode === 'replace' ? newer : 0);
  const differences = preview.differences.filter((difference) => stepsIn(difference) > 0);
  const within: Pick<Store, 'read' | 'deviceId'> = { read: (work) => work(tx), deviceId: tx.deviceId };
  const total = sum(differences, stepsIn);
  let done = 0;

  const unpack = async (difference: Difference | undefined): Promise<Version[]> =>
    difference?.part ? (await preview.backup.readPart(difference.part)).map(({ version }) => version) : [];

  async function settle(difference: Difference, theirs: Version[]): Promise<void> {
    const expected = done + stepsIn(difference);
    await compareStretch(within, { ...difference, theirs }, async (steps) => {
      const taken = steps.filter(({ outcome }) => mode === 'replace' || outcome !== 'newer');
      const versions = taken.flatMap(({ write }) => write ?? []);
      await tx.merge(difference.type, versions, { publish: true });
      progress((done += taken.length) / total);
    });
    if (done !== expected) throw new StalePreview();
  }

  let next = unpack(differences[0]);
  for (const [index, difference] of differences.entries()) {
    const theirs = await next;
    // The next part is unpacked while the database works on this one. Its failure is met when its turn comes.
    next = unpack(differences[index + 1]);
    next.catch(() => undefined);
    await settle(difference, theirs);
  }
}

/** What the backup's own device could not read is passed on by the rule of sync. */
async function passOnForeign(tx: Transaction, backup: Backup): Promise<void> {
  for (const part of backup.manifest.parts.filter(({ type }) => type === 'foreign')) {
    for (const [shelf, versions] of inTurns(await backup.readPart(part)).flat()) {
      if (shelf === 'foreign') await enqueue(tx.sql, shelf, idsOf((await mergeForeign(tx, versions)).won), null);
      else await tx.merge(shelf, versions, { publish: true });
    }
  }
}

/** Removes the media of a restore that was cancelled, failed or was cut off by a crash. */
export async function dropUnclaimedMedia({ store, media }: BackupDevice): Promise<void> {
  const hashes = await store.read(({ sql }) => readLocal<string[]>(sql, UNCLAIMED_MEDIA));
  if (!hashes) return;
  for (const hash of hashes) await store.read(async ({ sql }) => (await isMediaNamed(sql, hash)) || media.remove(hash));
  await store.write(({ sql }) => removeLocal(sql, UNCLAIMED_MEDIA));
}

async function commit(device: BackupDevice, preview: Preview, mode: RestoreMode, progress: Progress): Promise<void> {
  const { store, media } = device;
  const { backup } = preview;
  const held = new Set(await media.list());
  const lacking = [...backup.mediaHashes].filter((hash) => !held.has(hash));
  const recordsShare = lacking.length > 0 ? 0.7 : 1;
  await store.write(({ sql }) => writeLocal(sql, UNCLAIMED_MEDIA, lacking));
  await store.write(
    async (tx) => {
      await writeRecords(tx, preview, mode, between(progress, 0, recordsShare));
      await passOnForeign(tx, backup);
      await tx.stripOrphans();

      const named = new Set(await readMediaToSync(tx.sql));
      for (const [index, hash] of lacking.entries()) {
        between(progress, recordsShare, 1)(index / lacking.length);
        if (named.has(hash)) await media.write(hash, await backup.readMedia(hash)).catch(explainStorage);
      }
      await removeLocal(tx.sql, UNCLAIMED_MEDIA);
      await tx.recount();
      progress(1);
    },
    { beyondLimit: true },
  );
}

/** Takes a safety backup, then does what the preview says in one transaction: all of it, or none. */
export async function restore(
  device: BackupDevice,
  preview: Preview,
  mode: RestoreMode,
  progress: { safety: Progress; writing: Progress },
): Promise<void> {
  const safetyName = await takeSafetyBackup(device, progress.safety).catch(explainStorage);
  try {
    await commit(device, preview, mode, progress.writing);
  } catch (error) {
    await Promise.allSettled([device.safetyBackups.remove(safetyName), dropUnclaimedMedia(device)]);
    throw error;
  }
  // The restore has happened, so a failure to tidy must not be reported as its own.
  await pruneSafetyBackups(device).catch(() => undefined);
}
