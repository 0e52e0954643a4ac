import { File, FileMode } from 'expo-file-system';

import type { IncomingFile } from './types';

export function incomingFromUri(uri: string, name?: string, mimeType?: string): IncomingFile {
  const file = new File(uri);
  const { size } = file;
  return {
    name: name ?? file.name,
    mimeType: mimeType ?? file.type,
    size,
    async read(start = 0, end = size) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(Math.max(0, Math.min(end, size) - start));
      } finally {
        handle.close();
      }
    },
  };
}
