import type { IncomingFile } from '@/platform/file-picker/types';
import type { KeptFiles, Produce } from '@/platform/files/types';

export const incoming = (bytes: Uint8Array, name = 'backup.zip'): IncomingFile => ({
  name,
  mimeType: '',
  size: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});

export async function collect(produce: Produce): Promise<Buffer> {
  const pieces: Uint8Array[] = [];
  await produce(async (bytes) => void pieces.push(bytes));
  return Buffer.concat(pieces);
}

export function memoryFiles(): KeptFiles {
  const files = new Map<string, Buffer>();
  return {
    write: async (name, produce) => void files.set(name, await collect(produce)),
    list: async () => Array.from(files, ([name, bytes]) => incoming(bytes, name)),
    remove: async (name) => void files.delete(name),
  };
}
