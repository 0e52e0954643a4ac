import { createEmitter } from '@/lib/async/emitter';
import type { MediaStore } from '@/platform/media/types';

export function memoryMedia(files = new Map<string, Uint8Array>()): MediaStore {
  const writes = createEmitter<string>();
  return {
    async write(hash, bytes) {
      files.set(hash, bytes);
      writes.emit(hash);
    },
    read: async (hash) => files.get(hash) ?? null,
    uri: async (hash) => (files.has(hash) ? `memory:${hash}` : null),
    list: async () => [...files.keys()],
    remove: async (hash) => void files.delete(hash),
    onWrite: writes.subscribe,
  };
}
