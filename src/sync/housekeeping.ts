import { readLocal } from '@/db/repos/local-state';
import { deviceIdInFileName } from '@/lib/files/folder-names';
import { DAY } from '@/lib/time/days';

import { compactFiles } from './compact';
import type { SyncContext } from './context';
import type { IntactFile, KnownFile } from './file-index';
import { BEING_WRITTEN, removeFiles } from './folder-files';
import { hasPassed, REPLACED_TIME } from './limits';

/** Files are compacted with others of a similar size, so that each record is rewritten only a few times. */
const TIERS = [
  { from: 0, below: 0.05, compactAt: 16 },
  { from: 0.05, below: 0.5, compactAt: 10 },
];
const RETIRED_TIME = 90 * DAY;

/** Compacts the small files of this device, and of devices that have not written for a long time. */
export async function compactSmallFiles(sync: SyncContext): Promise<void> {
  const { fileIndex, store } = sync;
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
    if (standing.length >= compactAt) await compactFiles(sync, standing);
  }
}

/**
 * Removes the file that the app was writing when it closed. Other incomplete files with this device's id are kept for a
 * day, because they may still be arriving from a clone of this device.
 */
export async function removeUnfinished(sync: SyncContext): Promise<void> {
  const unreadable = sync.fileIndex.all().filter(({ state, size }) => state === 'incomplete' && size !== null);
  if (unreadable.length === 0) return;
  const begun = await sync.store.read(({ sql }) => readLocal(sql, BEING_WRITTEN));
  await removeFiles(
    sync,
    unreadable.filter(({ name }) => name === begun),
  );
}

/** Removes what was replaced a day ago, and what this device left half written. */
export function removeOldFiles(sync: SyncContext): Promise<void> {
  const { fileIndex, store } = sync;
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
  return removeFiles(sync, [...merged.filter(longReplaced), ...fileIndex.all().filter(abandoned)]);
}
