import { watch } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { Store } from '@/db/store';
import { FolderFailure, type SyncFolder } from '@/platform/sync-folder/types';
import { SyncEngine } from '@/sync/engine';
import type { SyncDevice } from '@/sync/context';

import { memoryMedia } from '../fakes/media';
import { memorySecrets } from '../fakes/secrets';
import { nodeCrypto } from './store';

const REASONS: Record<string, FolderFailure['reason']> = { ENOENT: 'gone', EACCES: 'permission', ENOSPC: 'full' };

function fail(error: NodeJS.ErrnoException): never {
  throw new FolderFailure(REASONS[error.code ?? ''] ?? 'unreachable', error);
}

/** A real directory, for tests and the benchmark. */
export function nodeFolder(path: string): SyncFolder {
  return {
    name: basename(path),
    async list() {
      const names = await readdir(path).catch(fail);
      const stats = await Promise.all(names.map((name) => stat(join(path, name)).catch(() => null)));
      return names.flatMap((name, index) => (stats[index]?.isFile() ? [{ name, size: stats[index].size }] : []));
    },
    read: (name) => readFile(join(path, name)).catch(() => null),
    write: (name, bytes) => writeFile(join(path, name), bytes, { flag: 'wx' }).catch(fail),
    remove: (name) => rm(join(path, name), { force: true }).catch(fail),
    watch(listener) {
      const watcher = watch(path, listener);
      return () => watcher.close();
    },
  };
}

export function nodeEngine(store: Store, folder: SyncFolder | null, device: Partial<SyncDevice> = {}): SyncEngine {
  const usual = {
    crypto: nodeCrypto,
    media: memoryMedia(),
    platform: 'android',
    name: () => 'Phone',
    onNameTaken() {},
  };
  return new SyncEngine({ store, ...usual, secrets: memorySecrets(), pause: async () => undefined, ...device }, folder);
}

/** Syncs a store with an existing directory once, as a phone would. Call it again to send later changes. */
export const publishStore = (store: Store, path: string): Promise<void> =>
  nodeEngine(store, nodeFolder(path)).round('quick');
