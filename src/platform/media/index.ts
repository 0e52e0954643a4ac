import { Directory, File, Paths } from 'expo-file-system';

import { createEmitter } from '@/lib/async/emitter';
import { SOUND_EXTENSIONS } from '@/lib/attachments/extensions';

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

/** iOS tells a sound's format by its extension alone, so it plays from a copy that has one. */
const playableCopy = (hash: string, extension: string): File => new File(Paths.cache, `${hash}${extension}`);

export const media: MediaStore = {
  async write(hash, bytes) {
    if (held(hash)) return;
    // Write to a temporary file and then move it, so that a crash never leaves a partial file under the hash.
    const partial = new File(Paths.cache, hash);
    partial.create({ overwrite: true });
    partial.write(bytes);
    await partial.move(folder());
    writes.emit(hash);
  },
  read: async (hash) => held(hash)?.bytes() ?? null,
  async uri(hash, mimeType) {
    const [file, extension] = [held(hash), SOUND_EXTENSIONS.get(mimeType)];
    if (!file || !extension) return file?.uri ?? null;
    const copy = playableCopy(hash, extension);
    if (!copy.exists || copy.size !== file.size) await file.copy(copy, { overwrite: true });
    return copy.uri;
  },
  list: async () =>
    folder()
      .list()
      .map((file) => file.name),
  async remove(hash) {
    const copies = [...SOUND_EXTENSIONS.values()].map((extension) => playableCopy(hash, extension));
    for (const file of [held(hash), ...copies]) if (file?.exists) file.delete();
  },
  onWrite: writes.subscribe,
};
