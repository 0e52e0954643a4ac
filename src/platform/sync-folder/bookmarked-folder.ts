import { syncSubfolderOf } from '@/lib/files/folder-names';

import { FolderFailure, type SyncFolder } from './types';

/** Our own iOS module, which keeps each picked folder by a bookmark. */
export interface PickedFolders {
  /** Gives nothing where the user cancels. */
  pick(): Promise<{ id: string; name: string } | null | undefined>;
  subfolders(id: string): Promise<string[]>;
  makeSubfolder(id: string, subfolder: string): Promise<void>;
  /** A file that is not downloaded has no size. */
  list(id: string, subfolder: string): Promise<{ name: string; size?: number }[]>;
  /** Null for a file that is not downloaded, whose download it starts. */
  read(id: string, subfolder: string, name: string): Promise<Uint8Array | null>;
  write(id: string, subfolder: string, name: string, bytes: Uint8Array): Promise<void>;
  remove(id: string, subfolder: string, name: string): Promise<void>;
}

export interface Place {
  id: string;
  /** Empty for the picked folder itself. */
  subfolder: string;
  name: string;
}

const REASONS: Partial<Record<string, FolderFailure['reason']>> = {
  ERR_FOLDER_GONE: 'gone',
  ERR_FOLDER_DENIED: 'permission',
  ERR_FOLDER_FULL: 'full',
};

function throwAsFailure(error: { code?: string }): never {
  throw new FolderFailure(REASONS[error.code ?? ''] ?? 'unreachable', error);
}

async function findHome(folders: PickedFolders): Promise<Place | null> {
  const picked = await folders.pick();
  if (!picked) return null;
  const { id } = picked;
  const subfolder = syncSubfolderOf(picked.name, [
    ...(await folders.list(id, '')).map(({ name }) => ({ name, isFolder: false })),
    ...(await folders.subfolders(id)).map((name) => ({ name, isFolder: true })),
  ]);
  if (subfolder) await folders.makeSubfolder(id, subfolder);
  return { id, subfolder: subfolder ?? '', name: subfolder ?? picked.name };
}

export const pickPlace = (folders: PickedFolders): Promise<Place | null> => findHome(folders).catch(throwAsFailure);

/** A folder that the user picked in the Files app. */
export const bookmarkedFolder = (folders: PickedFolders, { id, subfolder, name }: Place): SyncFolder => ({
  name,
  list: async () =>
    (await folders.list(id, subfolder).catch(throwAsFailure)).map((file) => ({ ...file, size: file.size ?? null })),
  read: (file) => folders.read(id, subfolder, file).catch(() => null),
  write: (file, bytes) => folders.write(id, subfolder, file, bytes).catch(throwAsFailure),
  remove: (file) => folders.remove(id, subfolder, file).catch(throwAsFailure),
  // Another app's folder changes while that app is in front, and coming back starts a round anyway.
  watch: () => () => undefined,
});
