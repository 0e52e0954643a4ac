import { Directory, File, Paths } from 'expo-file-system';

import { createEmitter } from '@/lib/emitter';

import type { MediaStore } from './types';

const writes = createEmitter<string>();

function folder(): Directory {
  const directory = new Directory(Paths.document, 'media');
  directory.create({ idempotent: true });
  return directory;
}

function held(hash: string): File | null {
  const file = new File(folder(), hash);
  return file.exists ? file : null;
}

export const media: MediaStore = {
  async write(hash, bytes) {
    if (held(hash)) return;
    // Written aside and then moved, so that a crash never leaves half a file under a good name.
    const partial = new File(Paths.cache, hash);
    partial.create({ overwrite: true });
    partial.write(bytes);
    await partial.move(folder());
    writes.emit(hash);
  },
  read: async (hash) => held(hash)?.bytes() ?? null,
  uri: async (hash) => held(hash)?.uri ?? null,
  list: async () =>
    folder()
      .list()
      .map((file) => file.name),
  remove: async (hash) => held(hash)?.delete(),
  onWrite: writes.subscribe,
};
