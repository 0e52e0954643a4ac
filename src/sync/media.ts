import { rescueAttachments } from '@/actions/rescue/attachments';
import { hasFormer } from '@/db/repos/former-records';
import { isMediaNamed, noteMediaRemoved, readMediaToSync, readUnwantedMedia } from '@/db/repos/media';
import { groupBy } from '@/lib/collections';
import { mediaFileName, mediaHashIn } from '@/lib/files/folder-names';
import { Problem } from '@/lib/text/problem';
import type { FolderFile } from '@/platform/sync-folder/types';

import type { SyncContext, SyncDevice } from './context';
import { newFileId, readBytes, removeFiles } from './folder-files';
import { hasPassed } from './limits';

/** After this long a round breaks off copying, so that records don't wait behind a library of photos. */
const COPYING_TIME = 3000;
const COPIES_WORTH_SHOWING = 5;

interface MediaOutcome {
  /** Named by a record, and not on this device yet. */
  arriving: number;
  work: 'none' | 'finished' | 'unfinished';
}

/** Whether a file is on its way, or from a later release, and so might name media that no record here does. */
export const hasUnreadFiles = ({ fileIndex }: SyncContext): boolean =>
  fileIndex.arriving().length > 0 || fileIndex.all().some(({ state }) => state === 'newer');

/** Runs between merging and dropping media, so that a device never drops what it knows a surviving entry to need. */
export async function rescueMedia({ store, media }: SyncDevice, listed: readonly FolderFile[]): Promise<void> {
  if (!(await store.read(({ sql }) => hasFormer(sql, 'attachment')))) return;
  const atHand = new Set([...(await media.list()), ...listed.flatMap(({ name }) => mediaHashIn(name) ?? [])]);
  await store.write((tx) => rescueAttachments(tx, atHand), { beyondLimit: true });
}

/** Removes from the device the media that no record uses any more, unless a draft does. */
export async function dropLocalMedia({ store, media }: SyncDevice, isKept: (hash: string) => boolean): Promise<void> {
  const removed: string[] = [];
  for (const hash of await store.read((reader) => readUnwantedMedia(reader, 'device'))) {
    // The check and the removal share one read, so that no save can start using the file in between.
    await store.read(async ({ sql }) => {
      if ((await isMediaNamed(sql, hash)) || isKept(hash)) return;
      await media.remove(hash);
      removed.push(hash);
    });
  }
  if (removed.length > 0) await store.write(({ sql }) => noteMediaRemoved(sql, removed, 'device'));
}

/** Removes the same media from the folder, once no file is on its way that might name it again. */
export async function dropFolderMedia(sync: SyncContext, listed: readonly FolderFile[]): Promise<void> {
  const unwanted = new Set(await sync.store.read((reader) => readUnwantedMedia(reader, 'folder')));
  if (unwanted.size === 0 || hasUnreadFiles(sync)) return;
  await removeFiles(
    sync,
    listed.filter(({ name }) => unwanted.has(mediaHashIn(name)!)),
  );
  await sync.store.write(({ sql }) => noteMediaRemoved(sql, [...unwanted], 'folder'));
}

const noteWhole = ({ fileIndex, store }: SyncContext, name: string, bytes: Uint8Array): Promise<void> =>
  fileIndex.save({ put: [{ name, size: bytes.length, state: 'media', since: store.clock.now() }] });

async function sendMedia(sync: SyncContext, hash: string, copies: readonly FolderFile[]): Promise<void> {
  const bytes = await sync.media.read(hash);
  if (!bytes) return;
  const whole = copies.find(({ size }) => size === null || size === bytes.length);
  const name = whole?.name ?? mediaFileName(sync.store.deviceId, hash, newFileId(sync));
  if (!whole) await sync.folder.write(name, bytes);
  await noteWhole(sync, name, bytes);
}

/** Returns whether any copy had the right hash. */
async function fetchMedia(sync: SyncContext, hash: string, copies: readonly FolderFile[]): Promise<boolean> {
  for (const copy of copies) {
    const bytes = await readBytes(sync, copy);
    if (typeof bytes !== 'string' && (await sync.crypto.sha256(bytes)) === hash) {
      await sync.media.write(hash, bytes).catch((cause: unknown) => {
        throw new Problem('storage.full', undefined, { cause });
      });
      await noteWhole(sync, copy.name, bytes);
      return true;
    }
    await sync.fileIndex.refuse(copy, typeof bytes === 'string' ? bytes : 'incomplete');
  }
  return false;
}

/** Copies the media that records name to whichever side lacks it. */
export async function copyMedia(sync: SyncContext, listed: readonly FolderFile[]): Promise<MediaOutcome> {
  const { store, fileIndex } = sync;
  const named = await store.read(({ sql }) => readMediaToSync(sql));
  const held = new Set(named.length > 0 ? await sync.media.list() : []);
  const copies = groupBy(listed, ({ name }) => mediaHashIn(name));
  const isInFolder = (hash: string): boolean =>
    !!copies.get(hash)?.some(({ name }) => fileIndex.get(name)?.state === 'media');
  const worthReading = (hash: string): FolderFile[] =>
    copies.get(hash)?.filter((file) => fileIndex.get(file.name)?.state === 'media' || fileIndex.isDue(file)) ?? [];
  const toCopy = named.filter((hash) => (held.has(hash) ? !isInFolder(hash) : worthReading(hash).length > 0));

  const start = store.clock.now();
  let left = toCopy.length;
  for (const hash of toCopy) {
    if (hasPassed(COPYING_TIME, start, store.clock.now())) break;
    sync.report(toCopy.length < COPIES_WORTH_SHOWING ? null : { task: 'media', share: 1 - left / named.length });
    if (held.has(hash)) await sendMedia(sync, hash, copies.get(hash) ?? []);
    else if (await fetchMedia(sync, hash, worthReading(hash))) held.add(hash);
    left--;
  }
  return {
    arriving: named.filter((hash) => !held.has(hash)).length,
    work: toCopy.length === 0 ? 'none' : left > 0 ? 'unfinished' : 'finished',
  };
}
