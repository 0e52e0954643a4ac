import { writeRepeatedly } from '@/db/batches';
import { readLocal, removeLocal, writeLocal } from '@/db/repos/local-state';
import { enqueuePage } from '@/db/repos/outbox';
import { SYNCED_STORED_TYPES } from '@/db/repos/versions';

import type { SyncContext } from './context';
import { isIntact, type FileIndex, type IntactFile } from './file-index';
import { hasPassed, WAIT_FOR_OWNER } from './limits';

// Every version on this device is either in the outbox or matched by the same or a newer one in an indexed file.
// Joining a folder or losing a file breaks that rule, so everything is queued and the whole folder is merged again.
// Merging dequeues what the folder already has, and only the rest is published.

const JOINED = 'sync.joined';
/** A listing is not atomic and can miss both a file and its replacement, so a missing file gets a second look. */
const SECOND_LOOK_TIME = 2000;

/** Forgets the folder, so that the next one is joined afresh. */
export function leaveFolder(fileIndex: FileIndex): Promise<void> {
  return fileIndex.saveWith(async ({ sql }) => {
    await removeLocal(sql, JOINED);
    return { drop: fileIndex.all() };
  });
}

/** Under another key the folder shows none of its files, so it is joined again. */
const joinMark = ({ setting }: SyncContext['folder']): string | true => setting.keyId ?? true;

export async function hasJoined({ store, folder }: SyncContext): Promise<boolean> {
  return (await store.read(({ sql }) => readLocal(sql, JOINED))) === joinMark(folder);
}

export async function queueEverything({ store, fileIndex, folder }: SyncContext): Promise<void> {
  const storedTypes = [...SYNCED_STORED_TYPES];
  let afterId: string | null = null;
  // A step ends only at a full page. Otherwise the many small tables would make the steps grow too fast.
  await writeRepeatedly(store, async ({ sql }, size) => {
    do {
      afterId = await enqueuePage(sql, storedTypes[0], afterId ?? '', size);
      if (afterId === null) storedTypes.shift();
    } while (afterId === null && storedTypes.length > 0);
    return storedTypes.length > 0;
  });
  await fileIndex.saveWith(async ({ sql }) => {
    await writeLocal(sql, JOINED, joinMark(folder));
    return { drop: fileIndex.all().filter(isIntact) };
  });
}

/** Forgets the missing files that were only renamed or replaced. Returns whether any other now counts as lost. */
export async function hasLostFiles({ fileIndex, store }: SyncContext): Promise<boolean> {
  const missing = fileIndex.intact('missing');
  if (missing.length === 0) return false;
  const covered = fileIndex.replacedIds();
  for (const { header } of fileIndex.intact('merged')) covered.add(header.id);
  await fileIndex.save({ drop: missing.filter(({ header }) => covered.has(header.id)) });

  const isOverdue = ({ header, since }: IntactFile): boolean =>
    hasPassed(header.device === store.deviceId ? SECOND_LOOK_TIME : WAIT_FOR_OWNER, since, store.clock.now());
  // A file that is still arriving may be the replacement.
  return fileIndex.arriving().length === 0 && fileIndex.intact('missing').some(isOverdue);
}
