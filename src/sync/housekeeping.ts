import type { Reader } from '@/db/reader';
import { readLocal } from '@/db/repos/local-state';
import { readErasures } from '@/db/repos/sync-leftovers';
import { isAnyErased } from '@/db/repos/versions';
import { deviceIdInFileName } from '@/lib/files/folder-names';
import { idsOf } from '@/lib/records/version';
import { DAY } from '@/lib/time/days';

import { readInBatches, type VersionBatch } from './batches';
import { compactFiles, reread } from './compact';
import type { IntactFile, KnownFile } from './file-index';
import { reviewForeign, tombstonesOver } from './foreign';
import { hasPassed, OTHERS_FIRST_TIME, REPLACED_TIME } from './limits';
import { BEING_WRITTEN, type Link } from './link';
import { VERSION } from './records-file';

/** Files are compacted with others of a similar size, so that each record is rewritten only a few times. */
const TIERS = [
  { from: 0, below: 0.05, compactAt: 16 },
  { from: 0.05, below: 0.5, compactAt: 10 },
];
const RETIRED_TIME = 90 * DAY;

export async function removeFiles(
  { folder, fileIndex }: Link,
  files: readonly Pick<KnownFile, 'name'>[],
): Promise<void> {
  for (const { name } of files) await folder.remove(name);
  await fileIndex.save({ drop: files });
}

/** Compacts the small files of this device, and of devices that have not written for a long time. */
export async function compactSmallFiles(link: Link): Promise<void> {
  const { fileIndex, store } = link;
  const now = store.clock.now();
  for (const { from, below, compactAt } of TIERS) {
    const merged = fileIndex.intact('merged');
    const active = new Set(
      merged.filter(({ header }) => now - header.writtenAt < RETIRED_TIME).map(({ header }) => header.device),
    );
    active.delete(store.deviceId);
    const small = merged.filter(
      ({ header, fullness }) => !active.has(header.device) && fullness >= from && fullness < below,
    );
    if (small.length < compactAt) continue;
    const replaced = fileIndex.replacedIds();
    const standing = small.filter(({ header }) => !replaced.has(header.id));
    if (standing.length >= compactAt) await compactFiles(link, standing);
  }
}

/**
 * Removes the file that the app was writing when it closed. Other incomplete files with this device's id are kept for a
 * day, because they may still be arriving from a clone of this device.
 */
export async function removeUnfinished(link: Link): Promise<void> {
  const unreadable = link.fileIndex.all().filter(({ state, size }) => state === 'incomplete' && size !== null);
  if (unreadable.length === 0) return;
  const begun = await link.store.read(({ sql }) => readLocal(sql, BEING_WRITTEN));
  await removeFiles(
    link,
    unreadable.filter(({ name }) => name === begun),
  );
}

/** Removes what was replaced a day ago, and what this device left half written. */
export function removeOldFiles(link: Link): Promise<void> {
  const { fileIndex, store } = link;
  const isOld = ({ since }: KnownFile): boolean => hasPassed(REPLACED_TIME, since, store.clock.now());
  const merged = fileIndex.intact('merged');
  const replaced = fileIndex.replacedIds();
  const longClaimed = new Set(merged.filter(isOld).flatMap(({ header }) => header.replaces));
  const longReplaced = ({ header: { id } }: IntactFile): boolean => replaced.has(id) && longClaimed.has(id);
  const abandoned = (file: KnownFile): boolean =>
    file.state === 'incomplete' &&
    file.size !== null &&
    deviceIdInFileName(file.name) === store.deviceId &&
    isOld(file);
  return removeFiles(link, [...merged.filter(longReplaced), ...fileIndex.all().filter(abandoned)]);
}

async function isAnyErasedIn({ sql }: Reader, batch: VersionBatch): Promise<boolean> {
  for (const [storedType, versions] of batch) {
    if (await isAnyErased(sql, storedType, idsOf(versions))) return true;
    if (storedType === 'foreign' && (await tombstonesOver(sql, versions)).size > 0) return true;
  }
  return false;
}

/** Null where the file could not be read. */
async function holdsErased(link: Link, file: IntactFile): Promise<boolean | null> {
  const records = await reread(link, file);
  if (!records) return null;
  const withContent = records.filter(({ version }) => !version.erasure);
  return readInBatches(link.store, withContent, isAnyErasedIn);
}

/**
 * Replaces and removes every file that holds erased content, whoever wrote it. The device that erased does so at once.
 * The others look a little later, for files that it never saw.
 */
export async function sweepErased(link: Link): Promise<void> {
  const { fileIndex, store } = link;
  const { count, ownCount, lastAt } = await store.read(({ sql }) => readErasures(sql));
  const due = hasPassed(OTHERS_FIRST_TIME, lastAt, store.clock.now()) ? count : ownCount;
  // A device still on 1.0 cannot read the erasure, and writes back whatever is removed. Its files are swept once a day.
  const isWrittenBack = ({ header, cleanAt, since }: IntactFile): boolean =>
    cleanAt < 0 && header.version !== VERSION && !hasPassed(DAY, since, store.clock.now());
  const suspects = fileIndex.intact('merged').filter((file) => file.cleanAt < due && !isWrittenBack(file));
  if (suspects.length === 0) return;

  await reviewForeign(store);
  const clean: IntactFile[] = [];
  const tainted: IntactFile[] = [];
  for (const file of suspects) {
    const found = await holdsErased(link, file);
    if (found !== null) (found ? tainted : clean).push(file);
  }
  await fileIndex.save({ put: clean.map((file) => ({ ...file, cleanAt: count })) });

  const replacedBefore = fileIndex.replacedIds();
  await compactFiles(
    link,
    tainted.filter(({ header }) => !replacedBefore.has(header.id)),
  );
  const replaced = fileIndex.replacedIds();
  await removeFiles(
    link,
    tainted.filter(({ header }) => replaced.has(header.id)),
  );
}
