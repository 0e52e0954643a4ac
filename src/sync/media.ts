import { isMediaNamed, noteMediaRemoved, readMediaToSync, readUnwantedMedia } from '@/db/repos/sync-leftovers';
import { groupBy } from '@/lib/collections';
import { mediaFileName, mediaHashIn } from '@/lib/files/folder-names';
import { Problem } from '@/lib/text/problem';
import type { FolderFile } from '@/platform/sync-folder/types';

import { removeFiles } from './housekeeping';
import { hasPassed } from './limits';
import { newFileId, readBytes, type Link, type SyncDevice } from './link';

/** After this long a round breaks off copying, so that records don't wait behind a library of photos. */
const COPYING_TIME = 3000;
const COPIES_WORTH_SHOWING = 5;

export interface MediaOutcome {
  /** Named by a record, and not on this device yet. */
  arriving: number;
  work: 'none' | 'finished' | 'unfinished';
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
export async function dropFolderMedia(link: Link, listed: readonly FolderFile[]): Promise<void> {
  const unwanted = new Set(await link.store.read((reader) => readUnwantedMedia(reader, 'folder')));
  const unread = [...link.fileIndex.arriving(), ...link.fileIndex.all().filter(({ state }) => state === 'newer')];
  if (unwanted.size === 0 || unread.length > 0) return;
  await removeFiles(
    link,
    listed.filter(({ name }) => unwanted.has(mediaHashIn(name)!)),
  );
  await link.store.write(({ sql }) => noteMediaRemoved(sql, [...unwanted], 'folder'));
}

const noteWhole = ({ fileIndex, store }: Link, name: string, bytes: Uint8Array): Promise<void> =>
  fileIndex.save({ put: [{ name, size: bytes.length, state: 'media', since: store.clock.now() }] });

async function sendMedia(link: Link, hash: string, copies: readonly FolderFile[]): Promise<void> {
  const bytes = await link.media.read(hash);
  if (!bytes) return;
  const whole = copies.find(({ size }) => size === null || size === bytes.length);
  const name = whole?.name ?? mediaFileName(link.store.deviceId, hash, newFileId(link));
  if (!whole) await link.folder.write(name, bytes);
  await noteWhole(link, name, bytes);
}

/** Returns whether any copy had the right hash. */
async function fetchMedia(link: Link, hash: string, copies: readonly FolderFile[]): Promise<boolean> {
  for (const copy of copies) {
    const bytes = await readBytes(link, copy);
    if (typeof bytes !== 'string' && (await link.crypto.sha256(bytes)) === hash) {
      await link.media.write(hash, bytes).catch((cause: unknown) => {
        throw new Problem('storage.full', undefined, { cause });
      });
      await noteWhole(link, copy.name, bytes);
      return true;
    }
    await link.fileIndex.refuse(copy, typeof bytes === 'string' ? bytes : 'incomplete');
  }
  return false;
}

/** Copies the media that records name to whichever side lacks it. */
export async function copyMedia(link: Link, listed: readonly FolderFile[]): Promise<MediaOutcome> {
  const { store, fileIndex } = link;
  const named = await store.read(({ sql }) => readMediaToSync(sql));
  const held = new Set(named.length > 0 ? await link.media.list() : []);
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
    link.report(toCopy.length < COPIES_WORTH_SHOWING ? null : { task: 'media', share: 1 - left / named.length });
    if (held.has(hash)) await sendMedia(link, hash, copies.get(hash) ?? []);
    else if (await fetchMedia(link, hash, worthReading(hash))) held.add(hash);
    left--;
  }
  return {
    arriving: named.filter((hash) => !held.has(hash)).length,
    work: toCopy.length === 0 ? 'none' : left > 0 ? 'unfinished' : 'finished',
  };
}
