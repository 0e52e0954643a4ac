import { MINUTE } from '@/lib/time/days';
import { ignoreMissing } from '@/platform/browser-errors';
import { incomingFromBrowserFile } from '@/platform/file-picker/from-browser-file';

import { findFolder, makeFolder } from './private-folders';
import type { Files, KeptFiles } from './types';

const removeFrom = async (folder: string, name: string): Promise<void> =>
  (await findFolder(folder))?.removeEntry(name).catch(ignoreMissing);

const keptFiles = (folder: string): KeptFiles => ({
  async write(name, produce) {
    const stream = await (await (await makeFolder(folder)).getFileHandle(name, { create: true })).createWritable();
    try {
      await produce((bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>));
      await stream.close();
    } catch (error) {
      await stream.abort().catch(() => undefined);
      await removeFrom(folder, name);
      throw error;
    }
  },
  async list() {
    const found: File[] = [];
    for await (const handle of (await findFolder(folder))?.values() ?? []) {
      const file = handle.kind === 'file' ? await handle.getFile().catch(ignoreMissing) : undefined;
      if (file) found.push(file);
    }
    return found.map(incomingFromBrowserFile);
  },
  remove: (name) => removeFrom(folder, name),
});

export const files: Files = {
  handOver: async (file) => (await files.prepare(file, (write) => write(file.bytes)))(),
  async prepare({ name, mimeType }, produce) {
    // Blobs live outside the page's memory, and the browser moves large ones to disk.
    const pieces: Blob[] = [];
    await produce(async (bytes) => void pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
    return async () => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
    };
  },
  safetyBackups: keptFiles('safety-backups'),
  removeObsolete: async () =>
    (await navigator.storage.getDirectory()).removeEntry('scratch', { recursive: true }).catch(ignoreMissing),
};
