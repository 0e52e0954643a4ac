import type { IncomingFile } from '@/platform/file-picker/types';
import { keyIdIn } from '@/sync/encryption/sealed-file';

import { listMembers, startsAsZip } from './backup/zip-reader';
import { CHECKIN_EXTENSION } from './checkin-file';

type FileKind = 'photo' | 'checkin' | 'backup' | 'import';

const HEAD_BYTES = 256;
const PHOTO_NAME = /\.(?:jpe?g|png|gif|webp|avif|hei[cf])$/i;
/** Matches files inside a Loop export or a spreadsheet workbook. The importer has a clearer error for workbooks. */
const IMPORT_MEMBER = /(?:^|\/)Habits\.csv$|^xl\/|^content\.xml$/;

/** Goes by content where it can, since Android often gives no name. The importer explains what nothing can read. */
export async function recogniseFile(file: IncomingFile): Promise<FileKind> {
  if (file.mimeType.startsWith('image/') || PHOTO_NAME.test(file.name)) return 'photo';
  const head = await file.read(0, HEAD_BYTES);
  if (startsAsZip(head)) {
    const members = await listMembers(file).catch(() => []);
    return members.some(({ name }) => IMPORT_MEMBER.test(name)) ? 'import' : 'backup';
  }
  if (await keyIdIn(file)) return 'backup';
  const named = file.name.toLowerCase().endsWith(`.${CHECKIN_EXTENSION}`);
  return named || /"format"\s*:\s*"notchbook-checkin"/.test(String.fromCharCode(...head)) ? 'checkin' : 'import';
}

/** Whether text was copied from a spreadsheet: its first two rows both have a tab after a cell. */
export const isCells = (text: string): boolean =>
  text
    .trimStart()
    .split('\n', 2)
    .filter((row) => /[^\t]\t/.test(row)).length === 2;
