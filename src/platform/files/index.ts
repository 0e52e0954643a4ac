import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { incomingFromUri } from '@/platform/file-picker/from-uri';

import { afterDismissal } from './after-dismissal';
import type { Files, Produce } from './types';

let outgoing: Directory | undefined;

/** The receiving app may read a file after the sheet has closed, so only an earlier run's files are cleared. */
function outgoingFolder(): Directory {
  if (!outgoing) {
    outgoing = new Directory(Paths.cache, 'outgoing');
    if (outgoing.exists) outgoing.delete();
  }
  outgoing.create({ idempotent: true });
  return outgoing;
}

function safetyFolder(): Directory {
  const folder = new Directory(Paths.document, 'safety-backups');
  folder.create({ idempotent: true });
  return folder;
}

async function writeOutgoing(name: string, produce: Produce): Promise<File> {
  const file = new File(outgoingFolder(), name);
  file.create({ overwrite: true });
  const handle = file.open();
  try {
    await produce(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  } catch (error) {
    file.delete();
    throw error;
  }
  return file;
}

export const files: Files = {
  handOver: async (file) => (await files.prepare(file, (write) => write(file.bytes)))(),
  async prepare({ name, mimeType }, produce) {
    const { uri } = await writeOutgoing(name, produce);
    return () => afterDismissal().then(() => shareAsync(uri, { mimeType, dialogTitle: name }));
  },
  safetyBackups: {
    // Written aside and then moved, so that a crash never leaves half a backup in the list.
    write: async (name, produce) => (await writeOutgoing(name, produce)).move(safetyFolder(), { overwrite: true }),
    list: async () =>
      safetyFolder()
        .list()
        .map(({ uri }) => incomingFromUri(uri)),
    async remove(name) {
      const file = new File(safetyFolder(), name);
      if (file.exists) file.delete();
    },
  },
};
