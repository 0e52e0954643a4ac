import type { Sql } from '@/db/driver';
import { readLocal, removeLocal, writeLocal } from '@/db/repos/local-state';
import { isMediaNamed } from '@/db/repos/sync-leftovers';
import { discardJob, releaseJob } from '@/transfer/held';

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

/** Hands a complete restore over to sync, and takes back one that was cancelled, failed or was cut off. */
export async function settleRestore({ store, media }: BackupDevice): Promise<void> {
  const journal = await store.read(({ sql }) => readLocal<Journal>(sql, JOURNAL));
  if (!journal) return;
  for (const hash of journal.media)
    await store.read(async ({ sql }) => (await isMediaNamed(sql, hash)) || media.remove(hash));
  await (journal.stage === 'writing' ? discardJob : releaseJob)(store, JOB);
  await store.write(({ sql }) => removeLocal(sql, JOURNAL));
}
