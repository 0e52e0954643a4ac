import { syncSubfolderOf } from '@/lib/files/folder-names';
import { Problem } from '@/lib/text/problem';

import { directoryFolder, errorName, throwAsFailure } from './directory-folder';
import type { PickedFolder, SyncFolders } from './types';

const HANDLES = 'handles';
const KEY = 'folder';

/** IndexedDB is the only storage that can keep a directory handle. */
function withHandles<Result>(request: (handles: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('notchbook-sync');
    opening.onupgradeneeded = () => opening.result.createObjectStore(HANDLES);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(HANDLES, 'readwrite', { durability: 'strict' });
      const made = request(transaction.objectStore(HANDLES));
      transaction.oncomplete = () => resolve(made.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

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
