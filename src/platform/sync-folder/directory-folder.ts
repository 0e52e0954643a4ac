import { inBatches } from '@/lib/collections';
import { errorName } from '@/platform/browser-errors';

import { FolderFailure, type FolderFile, type SyncFolder } from './types';

const FILES_AT_ONCE = 64;
const UNWATCHED_POLL_MS = 250;

const REASONS: Record<string, FolderFailure['reason']> = {
  NotAllowedError: 'permission',
  SecurityError: 'permission',
  NotFoundError: 'gone',
  QuotaExceededError: 'full',
};

export function throwAsFailure(error: unknown): never {
  throw new FolderFailure(REASONS[errorName(error)] ?? 'unreachable', error);
}

/** A folder that the user granted to the page. */
export function directoryFolder(directory: FileSystemDirectoryHandle): SyncFolder {
  async function list(trusted?: ReadonlyMap<string, number>): Promise<FolderFile[]> {
    const handles: FileSystemFileHandle[] = [];
    for await (const handle of directory.values()) if (handle.kind === 'file') handles.push(handle);
    const measure = async (handle: FileSystemFileHandle): Promise<FolderFile[]> => {
      const { name } = handle;
      try {
        return [{ name, size: trusted?.get(name) ?? (await handle.getFile()).size }];
      } catch (error) {
        return errorName(error) === 'NotFoundError' ? [] : [{ name, size: null }];
      }
    };
    const files: FolderFile[] = [];
    for (const batch of inBatches(handles, FILES_AT_ONCE))
      files.push(...(await Promise.all(batch.map(measure))).flat());
    return files;
  }

  async function read(name: string): Promise<Uint8Array | null> {
    try {
      const file = await (await directory.getFileHandle(name)).getFile();
      return new Uint8Array(await file.arrayBuffer());
    } catch (error) {
      return REASONS[errorName(error)] === 'permission' ? throwAsFailure(error) : null;
    }
  }

  async function write(name: string, bytes: Uint8Array): Promise<void> {
    let stream: FileSystemWritableFileStream | undefined;
    try {
      stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
      await stream.write(bytes as Uint8Array<ArrayBuffer>);
      await stream.close();
    } catch (error) {
      // Each retry would otherwise leave one more empty file.
      await stream?.abort().catch(() => undefined);
      await directory.removeEntry(name).catch(() => undefined);
      throwAsFailure(error);
    }
  }

  return {
    name: directory.name,
    list: (trusted) => list(trusted).catch(throwAsFailure),
    read,
    write,
    remove: (name) =>
      directory.removeEntry(name).catch((error: unknown) => {
        if (errorName(error) !== 'NotFoundError') throwAsFailure(error);
      }),
    watch(listener) {
      if (typeof FileSystemObserver === 'undefined') return () => undefined;
      const observer = new FileSystemObserver(listener);
      // The observer can take seconds to start, so poll until it has, and then notify once more.
      const meanwhile = setInterval(listener, UNWATCHED_POLL_MS);
      const observing = observer
        .observe(directory)
        // A folder that cannot be watched still gets the slow poll, and the round says what is wrong with it.
        .then(listener, () => undefined)
        .finally(() => clearInterval(meanwhile));
      return () => {
        clearInterval(meanwhile);
        void observing.then(() => observer.disconnect());
      };
    },
    requestAccess: async () => void (await directory.requestPermission({ mode: 'readwrite' }).catch(throwAsFailure)),
  };
}
