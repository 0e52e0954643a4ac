import { HOME_FOLDER } from '@/lib/files/folder-names';

import { FolderFailure, type FolderFile, type SyncFolder } from './types';

const SPARE_BYTES = 1024 * 1024;

/** The app's Documents folder in iCloud Drive. */
interface ICloudDrive {
  isCloudAvailable(): Promise<boolean>;
  uploadFile(path: string, localPath: string, options: { mimeType: string }): Promise<void>;
}

/** Our own module, which sees what other devices wrote through a metadata query. */
export interface ICloudQuery {
  /** A file that is not downloaded has no size. */
  list(): Promise<{ name: string; size?: number }[]>;
  /** Null for a file that is not downloaded, whose download it starts. */
  read(name: string): Promise<Uint8Array | null>;
  remove(name: string): Promise<void>;
  addListener(event: 'onChange', listener: () => void): { remove(): void };
}

interface ICloud {
  drive: ICloudDrive;
  query: ICloudQuery;
  /** Runs `send` with the path of a temporary file that holds the bytes. */
  withLocalCopy(bytes: Uint8Array, send: (path: string) => Promise<void>): Promise<void>;
  freeBytes(): number;
}

export function iCloudFolder({ drive, query, withLocalCopy, freeBytes }: ICloud): SyncFolder {
  async function signedIn<Result>(work: () => Promise<Result>, bytesNeeded = 0): Promise<Result> {
    if (!(await drive.isCloudAvailable())) throw new FolderFailure('signedOut');
    try {
      return await work();
    } catch (error) {
      // The library gives the same error for every failed write, so check the free space to find the cause.
      throw new FolderFailure(freeBytes() < bytesNeeded ? 'full' : 'unreachable', error);
    }
  }

  const upload = (name: string, bytes: Uint8Array): Promise<void> =>
    withLocalCopy(bytes, (path) => drive.uploadFile(name, path, { mimeType: 'application/octet-stream' }));

  return {
    name: HOME_FOLDER,
    list: async (): Promise<FolderFile[]> =>
      (await signedIn(() => query.list())).map(({ name, size }) => ({ name, size: size ?? null })),
    read: (name) => query.read(name).catch(() => null),
    write: (name, bytes) => signedIn(() => upload(name, bytes), 2 * bytes.length + SPARE_BYTES),
    remove: (name) => signedIn(() => query.remove(name)),
    watch(listener) {
      const subscription = query.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
