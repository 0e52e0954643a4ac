import { syncSubfolderOf } from '@/lib/files/folder-names';

import { FolderFailure, type SyncFolder } from './types';

interface Child {
  uri: string;
  name: string;
  isFolder: boolean;
  size: number | null;
}

/** modules/document-folder, over Android's Storage Access Framework. Folders and files go by their addresses. */
export interface Documents {
  /** Null where the folder is gone or no longer granted. */
  list(folder: string): Promise<Child[] | null>;
  create(folder: string, name: string, mimeType: string): Promise<string>;
  read(file: string): Promise<Uint8Array>;
  write(file: string, bytes: Uint8Array): Promise<void>;
  remove(file: string): Promise<unknown>;
}

/** With any other type, a provider adds that type's extension to the name. */
const FILE_TYPE = 'application/octet-stream';
const FOLDER_TYPE = 'vnd.android.document/directory';

/** An address ends in a document id, such as "primary:Sync/Notchbook". */
const folderName = (uri: string): string => decodeURIComponent(uri).split(/[/:]/).filter(Boolean).at(-1) ?? '';

async function childrenOf(documents: Documents, folder: string): Promise<Child[]> {
  const children = await documents.list(folder);
  if (!children) throw new FolderFailure('gone');
  return children;
}

/** The folder to sync through, given the one that was picked. */
export async function homeOf(documents: Documents, picked: string): Promise<string> {
  const children = await childrenOf(documents, picked);
  const inner = syncSubfolderOf(folderName(picked), children);
  if (inner === null) return picked;
  const existing = children.find(({ name, isFolder }) => isFolder && name === inner);
  return existing?.uri ?? documents.create(picked, inner, FOLDER_TYPE);
}

// Java's exceptions reach us only as text.
function throwAsFailure(error: unknown): never {
  if (error instanceof FolderFailure) throw error;
  if (String(error).includes('ENOSPC')) throw new FolderFailure('full', error);
  throw new FolderFailure(/SecurityException|permission/i.test(String(error)) ? 'permission' : 'unreachable', error);
}

export function documentFolder(documents: Documents, folder: string): SyncFolder {
  let files = new Map<string, Child>();

  async function refresh(): Promise<Map<string, Child>> {
    const children = await childrenOf(documents, folder);
    return (files = new Map(children.flatMap((child) => (child.isFolder ? [] : [[child.name, child]]))));
  }

  const find = async (name: string): Promise<Child | undefined> => files.get(name) ?? (await refresh()).get(name);

  async function read(name: string): Promise<Uint8Array | null> {
    const file = await find(name);
    return file ? documents.read(file.uri).catch(() => null) : null;
  }

  async function write(name: string, bytes: Uint8Array): Promise<void> {
    let uri: string | undefined;
    try {
      uri = await documents.create(folder, name, FILE_TYPE);
      await documents.write(uri, bytes);
      files.set(name, { uri, name, isFolder: false, size: bytes.length });
    } catch (error) {
      if (uri) await documents.remove(uri).catch(() => undefined);
      // This throws the better reason if the folder has gone.
      await refresh();
      throw error;
    }
  }

  async function remove(name: string): Promise<void> {
    const file = await find(name);
    try {
      if (file) await documents.remove(file.uri);
      files.delete(name);
    } catch (error) {
      if ((await refresh()).has(name)) throw error;
    }
  }

  return {
    name: folderName(folder),
    list: () =>
      refresh().then((listed) => Array.from(listed.values(), ({ name, size }) => ({ name, size })), throwAsFailure),
    read: (name) => read(name).catch(throwAsFailure),
    write: (name, bytes) => write(name, bytes).catch(throwAsFailure),
    remove: (name) => remove(name).catch(throwAsFailure),
    // Document providers don't report changes, so sync relies on polling.
    watch: () => () => undefined,
  };
}
