import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { incomingFromUri } from '@/platform/file-picker/from-uri';

import { afterDismissal } from './after-dismissal';
import type { Files, KeptFiles, Produce } from './types';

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

function keptFiles(folderName: string): KeptFiles {
  function folder(): Directory {
    const directory = new Directory(Paths.document, folderName);
    directory.create({ idempotent: true });
    return directory;
  }
  return {
    // Write to a temporary file and then move it, so that a crash never leaves a partial file in the list.
    write: async (name, produce) => (await writeOutgoing(name, produce)).move(folder(), { overwrite: true }),
    list: async () =>
      folder()
        .list()
        .map(({ uri }) => incomingFromUri(uri)),
    async remove(name) {
      const file = new File(folder(), name);
      if (file.exists) file.delete();
    },
  };
}

export const files: Files = {
  handOver: async (file) => (await files.prepare(file, (write) => write(file.bytes)))(),
  async prepare({ name, mimeType }, produce) {
    const { uri } = await writeOutgoing(name, produce);
    return () => afterDismissal().then(() => shareAsync(uri, { mimeType, dialogTitle: name }));
  },
  safetyBackups: keptFiles('safety-backups'),
};
