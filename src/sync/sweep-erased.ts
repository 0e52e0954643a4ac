import type { Reader } from '@/db/reader';
import { readErasures } from '@/db/repos/erasures';
import { isAnyErased } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { idsOf } from '@/lib/collections';
import { DAY } from '@/lib/time/days';

import { readInBatches, type VersionBatch } from './batches';
import { compactFiles, reread } from './compact';
import type { SyncContext } from './context';
import type { IntactFile } from './file-index';
import { removeFiles } from './folder-files';
import { reviewForeign, tombstonesOver } from './foreign';
import { hasPassed, WAIT_FOR_OWNER } from './limits';
import { VERSION } from './records-file';

/**
 * The erasure count, and the count up to which this device should clean the folder now. The device that erased goes
 * first, so that the others need not all rewrite the same files.
 */
export async function erasuresDue(store: Store): Promise<{ count: number; due: number }> {
  const { count, ownCount, lastAt } = await store.read(({ sql }) => readErasures(sql));
  return { count, due: hasPassed(WAIT_FOR_OWNER, lastAt, store.clock.now()) ? count : ownCount };
}

async function isAnyErasedIn({ sql }: Reader, batch: VersionBatch): Promise<boolean> {
  for (const [storedType, versions] of batch) {
    if (await isAnyErased(sql, storedType, idsOf(versions))) return true;
    if (storedType === 'foreign' && (await tombstonesOver(sql, versions)).size > 0) return true;
  }
  return false;
}

/** Null where the file could not be read. */
async function holdsErased(sync: SyncContext, file: IntactFile): Promise<boolean | null> {
  const records = await reread(sync, file);
  if (!records) return null;
  const withContent = records.filter(({ version }) => !version.erasure);
  return readInBatches(sync.store, withContent, isAnyErasedIn);
}

/** Replaces and removes every file that holds erased content, whoever wrote it. */
export async function sweepErased(sync: SyncContext): Promise<void> {
  const { fileIndex, store } = sync;
  const { count, due } = await erasuresDue(store);
  // A device still on 1.0 cannot read the erasure, and writes back whatever is removed. Its files are swept once a day.
  const isWrittenBack = ({ header, cleanAt, since }: IntactFile): boolean =>
    cleanAt < 0 && header.version !== VERSION && !hasPassed(DAY, since, store.clock.now());
  const suspects = fileIndex.intact('merged').filter((file) => file.cleanAt < due && !isWrittenBack(file));
  if (suspects.length === 0) return;

  await reviewForeign(store);
  const clean: IntactFile[] = [];
  const tainted: IntactFile[] = [];
  for (const file of suspects) {
    const found = await holdsErased(sync, file);
    if (found !== null) (found ? tainted : clean).push(file);
  }
  await fileIndex.save({ put: clean.map((file) => ({ ...file, cleanAt: count })) });

  const replacedBefore = fileIndex.replacedIds();
  await compactFiles(
    sync,
    tainted.filter(({ header }) => !replacedBefore.has(header.id)),
  );
  const replaced = fileIndex.replacedIds();
  await removeFiles(
    sync,
    tainted.filter(({ header }) => replaced.has(header.id)),
  );
}
