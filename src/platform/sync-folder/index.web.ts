import { syncSubfolderOf } from '@/lib/files/folder-names';
import { Problem } from '@/lib/text/problem';
import { errorName } from '@/platform/browser-errors';
import { objectStore } from '@/platform/indexed-db';

import { directoryFolder, throwAsFailure } from './directory-folder';
import type { PickedFolder, SyncFolders } from './types';

const KEY = 'folder';

/** IndexedDB is the only storage that can keep a directory handle. */
const withHandles = objectStore('notchbook-sync', 'handles');

async function chooseHome(): Promise<FileSystemDirectoryHandle> {
  const picked = await showDirectoryPicker({ id: 'sync', mode: 'readwrite' });
  const children = [];
  for await (const { name, kind } of picked.values()) children.push({ name, isFolder: kind === 'directory' });
  const inner = syncSubfolderOf(picked.name, children);
  return inner === null ? picked : picked.getDirectoryHandle(inner, { create: true });
}

async function remember(home: FileSystemDirectoryHandle): Promise<void> {
  await withHandles((handles) => handles.put(home, KEY)).catch((cause: unknown) => {
    throw new Problem('storage.full', undefined, { cause });
  });
}

async function pick(): Promise<PickedFolder | null> {
  const home = await chooseHome().catch((error: unknown) =>
    errorName(error) === 'AbortError' ? null : throwAsFailure(error),
  );
  return home && { folder: directoryFolder(home), remember: () => remember(home) };
}

export const syncFolders: SyncFolders = {
  supported: 'showDirectoryPicker' in globalThis,
  pick,
  async remembered() {
    const home = await withHandles<FileSystemDirectoryHandle | undefined>((handles) => handles.get(KEY));
    return home ? directoryFolder(home) : null;
  },
  forget: () => withHandles((handles) => handles.delete(KEY)),
};
