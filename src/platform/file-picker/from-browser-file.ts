import type { IncomingFile } from './types';

export const incomingFromBrowserFile = (file: File): IncomingFile => ({
  name: file.name,
  mimeType: file.type,
  size: file.size,
  read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
});
