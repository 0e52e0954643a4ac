import type { Directory, File } from 'expo-file-system';

import { syncSubfolderOf } from '@/lib/files/folder-names';

import { FolderFailure, type FolderFile, type SyncFolder } from './types';

/** With any other type, a provider adds that type's extension to the name. */
const MIME_TYPE = 'application/octet-stream';
const LISTING_ATTEMPTS = 3;
/** Kept small because each call to a document provider blocks the thread. */
const FILES_PER_SLICE = 8;

type Child = Directory | File;

const isFile = (child: Child): child is File => !child.uri.endsWith('/');

/**
 * URIs can be opaque and names are listed separately, so the two are paired by position, which is safe if the URIs are
 * the same before and after. Listing names is slow, so `known` ones are reused.
 */
function childrenByName(directory: Directory, known: ReadonlyMap<string, Child> = new Map()): Map<string, Child> {
  const nameOf = new Map(Array.from(known, ([name, { uri }]) => [uri, name]));
  let children = directory.list();
  if (children.every(({ uri }) => nameOf.has(uri)))
    return new Map(children.map((child) => [nameOf.get(child.uri)!, child]));
  for (let attempt = 0; attempt < LISTING_ATTEMPTS; attempt++) {
    const before = children;
    const names = directory.info().files ?? [];
    children = directory.list();
    const steady = before.length === children.length && before.every(({ uri }, index) => uri === children[index].uri);
    if (steady && names.length === children.length)
      return new Map(children.map((child, index) => [names[index], child]));
  }
  throw new FolderFailure('unreachable');
}

/** An address ends in a document id, such as "primary:Sync/Notchbook". */
const folderName = ({ uri }: Directory): string => decodeURIComponent(uri).split(/[/:]/).filter(Boolean).at(-1) ?? '';

/** The folder to sync through, given the one that was picked. */
export function homeOf(picked: Directory): Directory {
  const children = childrenByName(picked);
  const inner = syncSubfolderOf(
    folderName(picked),
    Array.from(children, ([name, child]) => ({ name, isFolder: !isFile(child) })),
  );
  if (inner === null) return picked;
  const existing = children.get(inner);
  return existing && !isFile(existing) ? existing : picked.createDirectory(inner);
}

// Java's exceptions reach us only as text.
function asFailure(error: unknown): FolderFailure {
  if (error instanceof FolderFailure) return error;
  if (String(error).includes('ENOSPC')) return new FolderFailure('full', error);
  return new FolderFailure(/SecurityException|permission/i.test(String(error)) ? 'permission' : 'unreachable', error);
}

/** A folder of Android's Storage Access Framework. */
export function documentFolder(directory: Directory, pause: () => Promise<void>): SyncFolder {
  let children = new Map<string, Child>();

  async function inFolder<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    try {
      // A folder that is gone, or no longer granted, would list as empty.
      if (!directory.exists) throw new FolderFailure('gone');
      return await work();
    } catch (error) {
      throw asFailure(error);
    }
  }

  function find(name: string): File | undefined {
    if (!children.has(name)) children = childrenByName(directory, children);
    const child = children.get(name);
    return child && isFile(child) && child.exists ? child : undefined;
  }

  async function list(trusted?: ReadonlyMap<string, number>): Promise<FolderFile[]> {
    children = childrenByName(directory, children);
    const files: FolderFile[] = [];
    let measured = 0;
    for (const [name, child] of [...children]) {
      if (!isFile(child)) continue;
      files.push({ name, size: trusted?.get(name) ?? child.size });
      if (!trusted?.has(name) && ++measured % FILES_PER_SLICE === 0) await pause();
    }
    return files;
  }

  function write(name: string, bytes: Uint8Array): void {
    const file = directory.createFile(name, MIME_TYPE);
    try {
      file.write(bytes);
    } catch (error) {
      file.delete();
      throw error;
    }
    children.set(name, file);
  }

  return {
    name: folderName(directory),
    list: (trusted) => inFolder(() => list(trusted)),
    read: (name) =>
      inFolder(
        () =>
          find(name)
            ?.bytes()
            .catch(() => null) ?? null,
      ),
    write: (name, bytes) => inFolder(() => write(name, bytes)),
    remove: (name) => inFolder(() => find(name)?.delete()),
    // Document providers don't report changes, so sync relies on polling.
    watch: () => () => undefined,
  };
}
