import { strToU8 } from 'fflate';

import { Problem } from '@/lib/text/problem';
import type { IncomingFile } from '@/platform/file-picker/types';
import { startsAsZip } from '@/transfer/backup/zip-reader';

import { textSheet } from './files/delimited';
import { decodeText } from './files/text';
import { isWorkbookPart, workbookSheets } from './files/workbook';
import { unpack } from './files/zip';
import { MAX_FILE_MEGABYTES, MAX_WORKBOOK_MEGABYTES, MAX_ZIP_MEGABYTES, MEGABYTE } from './limits';
import { isLoopPart, openLoop } from './readers/loop';
import { openSheets } from './tables/contents';
import type { ImportFile } from './types';

/** An .xls file, or an .xlsx with a password. */
const isOldOffice = (head: Uint8Array): boolean => String.fromCharCode(...head) === '\xd0\xcf\x11\xe0';

function refuseLarger(size: number, max: number): void {
  if (size > max * MEGABYTE) throw new Problem('importing.problem.tooLarge', { max });
}

async function readWithinLimit(file: IncomingFile): Promise<Uint8Array> {
  const unreadable = (cause: unknown): never => {
    throw new Problem('importing.problem.unreadable', undefined, { cause });
  };
  const head = await file.read(0, 4).catch(unreadable);
  if (isOldOffice(head)) throw new Problem('importing.problem.otherWorkbook');
  if (/\.xls[xm]$/i.test(file.name)) refuseLarger(file.size, MAX_WORKBOOK_MEGABYTES);
  refuseLarger(file.size, startsAsZip(head) ? MAX_ZIP_MEGABYTES : MAX_FILE_MEGABYTES);
  return file.read().catch(unreadable);
}

async function openZip(bytes: Uint8Array, fileName: string): Promise<ImportFile> {
  const parts = await unpack(bytes, (name) => {
    if (/^(?:content\.xml$|Index\/|xl\/workbook\.bin$)/.test(name))
      throw new Problem('importing.problem.otherWorkbook');
    if (isWorkbookPart(name)) refuseLarger(bytes.length, MAX_WORKBOOK_MEGABYTES);
    return isWorkbookPart(name) || isLoopPart(name);
  });
  if (!Object.keys(parts).some(isWorkbookPart)) return openLoop(parts);
  return openSheets(await workbookSheets(parts, fileName));
}

/** Opens a file, or cells pasted from a spreadsheet. It throws a `Problem` if nothing in it can be imported. */
export async function openImportFile(input: IncomingFile | string): Promise<ImportFile> {
  const [bytes, name] = typeof input === 'string' ? [strToU8(input), ''] : [await readWithinLimit(input), input.name];
  if (startsAsZip(bytes)) return openZip(bytes, name);
  const { sheet, likelyMark } = await textSheet(await decodeText(bytes), name);
  return openSheets([sheet], likelyMark);
}
