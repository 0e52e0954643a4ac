import type { IncomingFile } from '@/platform/file-picker/types';

import { CHECKIN_EXTENSION } from './checkin-file';

export type FileKind = 'photo' | 'checkin' | 'import';

const HEAD_BYTES = 256;
const PHOTO_NAME = /\.(?:jpe?g|png|gif|webp|avif|hei[cf])$/i;

/** Goes by content where it can, since Android often gives no name. The importer explains what nothing can read. */
export async function recogniseFile(file: IncomingFile): Promise<FileKind> {
  if (file.mimeType.startsWith('image/') || PHOTO_NAME.test(file.name)) return 'photo';
  const head = String.fromCharCode(...(await file.read(0, HEAD_BYTES)));
  const named = file.name.toLowerCase().endsWith(`.${CHECKIN_EXTENSION}`);
  return named || /"format"\s*:\s*"notchbook-checkin"/.test(head) ? 'checkin' : 'import';
}

/** Whether text was copied from a spreadsheet: its first two rows both have a tab after a cell. */
export const isCells = (text: string): boolean =>
  text
    .trimStart()
    .split('\n', 2)
    .filter((row) => /[^\t]\t/.test(row)).length === 2;
