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

/** An opaque provider: addresses say nothing of names, and a folder that is away lists as empty. */
function onDocumentProvider(disk: Disk) {
  const address = (name) => `content://provider/tree/7/document/${Buffer.from(name).toString('hex')}`;
  const file = (name) => ({
    uri: address(name),
    get exists() {
      return disk.files.has(name);
    },
    get size() {
      return disk.files.get(name)?.length ?? 0;
    },
    bytes: async () => disk.files.get(name) ?? refuse(new Error('java.io.FileNotFoundException')),
    write: (bytes) => (disk.full ? refuse(new Error('write failed: ENOSPC')) : disk.files.set(name, bytes)),
    delete: () => void (disk.files.delete(name) || refuse(new Error('does not exist'))),
  });
  const directory = {
    uri: 'content://provider/tree/primary%3ANotchbook/',
    get exists() {
      return !disk.away;
    },
    list: () =>
      disk.away
        ? []
        : [...disk.subfolders.map((name) => ({ uri: `${address(name)}/` })), ...[...disk.files.keys()].map(file)],
    info: () => ({ files: [...disk.subfolders, ...disk.files.keys()] }),
    createFile(name, mimeType) {
      const given = mimeType === 'application/octet-stream' ? name : `${name}.txt`;
      disk.files.set(given, new Uint8Array());
      return file(given);
    },
  };
  return documentFolder(directory, async () => undefined);
}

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

export const FOLDER_BACKENDS = { desktop: onDirectoryHandle, Android: onDocumentProvider, iCloud: onICloud };
