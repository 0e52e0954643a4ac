import type { Sql } from '@/db/driver';
import { readLocal, removeLocal, writeLocal } from '@/db/repos/local-state';
import { countHeld } from '@/db/repos/outbox';
import { takeReplaced, type ReplacedPage } from '@/db/repos/replaced';
import { isMediaNamed } from '@/db/repos/sync-leftovers';
import type { Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { stripLateChildren } from '@/sync/merge';
import { discardJob, releaseJob } from '@/transfer/held';
import { counting, unwatched, type Progress } from '@/transfer/progress';

import type { BackupDevice } from './format';

/** Saved while a restore runs, so that the next start can end one that a crash cut short. */
interface Journal {
  stage: 'writing' | 'releasing';
  /** What it may have stored without any record coming to name it. */
  media: string[];
}

export const JOB = 'restore';
const JOURNAL = 'restore.journal';

export const noteRestore = (sql: Sql, journal: Journal): Promise<void> => writeLocal(sql, JOURNAL, journal);

const readJournal = (store: Store): Promise<Journal | undefined> =>
  store.read(({ sql }) => readLocal<Journal>(sql, JOURNAL));

export const awaitsTakingBack = async (store: Store): Promise<boolean> =>
  (await readJournal(store))?.stage === 'writing';

async function removeUnnamed({ store, media }: BackupDevice, hashes: readonly string[]): Promise<void> {
  for (const hash of hashes) await store.read(async ({ sql }) => (await isMediaNamed(sql, hash)) || media.remove(hash));
}

/** Removes the versions that the restore wrote over, a page in each turn. */
async function clearReplaced(
  store: Store,
  withPage?: (tx: Transaction, page: ReplacedPage) => Promise<void>,
): Promise<void> {
  const clearPage = async (tx: Transaction): Promise<boolean> => {
    const page = await takeReplaced(tx.sql);
    if (page) await withPage?.(tx, page);
    return page !== undefined;
  };
  while ((await store.write(clearPage)).result);
}

async function takeBack(store: Store, progress: Progress): Promise<void> {
  const advance = counting(progress, await store.read(({ sql }) => countHeld(sql, JOB)));
  advance(0);
  await clearReplaced(store, async (tx, { type, replaced }) => {
    await tx.putBack(type, replaced);
    advance(replaced.length);
  });
  await discardJob(store, JOB, advance);
}

/** Hands a complete restore over to sync, or takes back one that was cancelled, failed or was cut off, and says so. */
export async function settleRestore(device: BackupDevice, takingBack: Progress = unwatched): Promise<boolean> {
  const { store } = device;
  const journal = await readJournal(store);
  if (!journal) return false;
  if (journal.stage === 'writing') {
    // On a full disk this makes room for the rest.
    await removeUnnamed(device, journal.media);
    await takeBack(store, takingBack);
  } else {
    await stripLateChildren(device);
    await releaseJob(store, JOB);
    await clearReplaced(store);
  }
  await removeUnnamed(device, journal.media);
  await store.write(({ sql }) => removeLocal(sql, JOURNAL));
  return journal.stage === 'writing';
}
