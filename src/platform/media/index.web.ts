import { createEmitter } from '@/lib/async/emitter';
import { ignoreMissing } from '@/platform/browser-errors';
import { findFolder, makeFolder } from '@/platform/files/private-folders';

import type { MediaStore } from './types';

const writes = createEmitter<string>();
const addresses = new Map<string, string>();

const FOLDER = 'media';

async function held(hash: string): Promise<File | null> {
  const handle = await (await findFolder(FOLDER))?.getFileHandle(hash).catch(ignoreMissing);
  const file = await handle?.getFile().catch(ignoreMissing);
  // A write that never finished leaves an empty file.
  return file?.size ? file : null;
}

export const media: MediaStore = {
  async write(hash, bytes) {
    if (await held(hash)) return;
    const stream = await (await (await makeFolder(FOLDER)).getFileHandle(hash, { create: true })).createWritable();
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
    await stream.close();
    writes.emit(hash);
  },
  async read(hash) {
    const file = await held(hash);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  async uri(hash, mimeType) {
    const file = addresses.has(hash) ? null : await held(hash);
    if (file) addresses.set(hash, URL.createObjectURL(file.slice(0, file.size, mimeType)));
    return addresses.get(hash) ?? null;
  },
  async list() {
    const hashes: string[] = [];
    for await (const hash of (await findFolder(FOLDER))?.keys() ?? [])
      if (!hash.includes('.') && (await held(hash))) hashes.push(hash);
    return hashes;
  },
  async remove(hash) {
    URL.revokeObjectURL(addresses.get(hash) ?? '');
    addresses.delete(hash);
    if (await held(hash)) await (await findFolder(FOLDER))?.removeEntry(hash);
  },
  onWrite: writes.subscribe,
};
