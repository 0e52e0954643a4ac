import { bookmarkedFolder } from '@/platform/sync-folder/bookmarked-folder';
import { directoryFolder } from '@/platform/sync-folder/directory-folder';
import { documentFolder } from '@/platform/sync-folder/document-folder';
import { iCloudFolder } from '@/platform/sync-folder/icloud-folder';

// Each real `SyncFolder` on a stand-in for what lies beneath it, with the quirks that its source or standard shows.

export class Disk {
  files = new Map<string, Uint8Array>();
  subfolders = ['Photos'];
  away = false;
  full = false;
}

const refuse = (error: Error) => {
  throw error;
};

function onDirectoryHandle(disk: Disk) {
  const notFound = () => refuse(new DOMException('', 'NotFoundError'));
  const fileHandle = (name) => ({
    kind: 'file',
    name,
    getFile: async () => new Blob([disk.files.get(name) ?? notFound()]),
    async createWritable() {
      let swap;
      return {
        write: async (bytes) => (swap = disk.full ? refuse(new DOMException('', 'QuotaExceededError')) : bytes),
        close: async () => disk.files.set(name, swap),
        abort: async () => undefined,
      };
    },
  });
  return directoryFolder({
    name: 'Notchbook',
    async *values() {
      if (disk.away) notFound();
      yield* disk.subfolders.map((name) => ({ kind: 'directory', name }));
      yield* [...disk.files.keys()].map(fileHandle);
    },
    async getFileHandle(name, { create } = {}) {
      if (create && !disk.away) disk.files.set(name, new Uint8Array());
      return disk.files.has(name) && !disk.away ? fileHandle(name) : notFound();
    },
    removeEntry: async (name) => void (disk.files.delete(name) || notFound()),
  });
}

/** modules/document-folder over an opaque provider, whose addresses say nothing of names. */
export function documentProvider(disk: Disk) {
  const address = (name) => `content://provider/tree/7/document/${Buffer.from(name).toString('hex')}`;
  const nameAt = (uri) => Buffer.from(uri.split('/').at(-1), 'hex').toString();
  const notFound = () => refuse(new Error('java.io.FileNotFoundException'));
  const child = (name, size) => ({ uri: address(name), name, isFolder: size === null, size });
  return {
    list: async () =>
      disk.away
        ? null
        : [
            ...disk.subfolders.map((name) => child(name, null)),
            ...Array.from(disk.files, ([name, { length }]) => child(name, length)),
          ],
    async create(_folder, name, mimeType) {
      if (disk.away) notFound();
      if (mimeType === 'vnd.android.document/directory') return (disk.subfolders.push(name), address(name));
      const given = mimeType === 'application/octet-stream' ? name : `${name}.txt`;
      disk.files.set(given, new Uint8Array());
      return address(given);
    },
    read: async (uri) => disk.files.get(nameAt(uri)) ?? notFound(),
    write: async (uri, bytes) =>
      void (disk.full ? refuse(new Error('write failed: ENOSPC')) : disk.files.set(nameAt(uri), bytes)),
    remove: async (uri) => disk.files.delete(nameAt(uri)) || notFound(),
  };
}

const onDocumentProvider = (disk: Disk) =>
  documentFolder(documentProvider(disk), 'content://provider/tree/primary%3ANotchbook/');

function onICloud(disk: Disk) {
  const local = new Map<string, Uint8Array>();
  return iCloudFolder({
    drive: {
      isCloudAvailable: async () => !disk.away,
      uploadFile: async (name, path) =>
        void (disk.full ? refuse(new Error('ERR_WRITE_ERROR')) : disk.files.set(name, local.get(path))),
    },
    query: {
      list: async () => Array.from(disk.files, ([name, { length }]) => ({ name, size: length })),
      read: async (name) => disk.files.get(name) ?? null,
      remove: async (name) => void disk.files.delete(name),
      addListener: () => ({ remove: () => undefined }),
    },
    withLocalCopy(bytes, send) {
      local.set('/cache/copy', bytes);
      return send('/cache/copy');
    },
    freeBytes: () => (disk.full ? 0 : Infinity),
  });
}

/** Our iOS module for folders picked in Files. Expo makes each error's code from the name of its Swift class. */
export function pickedFolders(disk: Disk) {
  const fail = (code) => refuse(Object.assign(new Error(code), { code }));
  const files = () => (disk.away ? fail('ERR_FOLDER_GONE') : disk.files);
  return {
    pick: async () => ({ id: 'bookmark', name: 'Sync' }),
    subfolders: async () => disk.subfolders,
    makeSubfolder: async (_id, name) => void (disk.subfolders = [...new Set([...disk.subfolders, name])]),
    list: async () => Array.from(files(), ([name, { length }]) => ({ name, size: length })),
    read: async (_id, _subfolder, name) => files().get(name) ?? null,
    write: async (_id, _subfolder, name, bytes) =>
      void (disk.full ? fail('ERR_FOLDER_FULL') : files().set(name, bytes)),
    remove: async (_id, _subfolder, name) => void files().delete(name),
  };
}

const inFiles = (disk: Disk) => bookmarkedFolder(pickedFolders(disk), { id: 'bookmark', subfolder: '', name: 'Sync' });

export const FOLDER_BACKENDS = {
  Files: inFiles,
  desktop: onDirectoryHandle,
  Android: onDocumentProvider,
  iCloud: onICloud,
};
