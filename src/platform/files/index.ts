import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './types';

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

export const files: Files = {
  async handOver({ name, mimeType, bytes }) {
    const file = new File(outgoingFolder(), name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
