import { strToU8 } from 'fflate';

import type { DecimalMark } from '@/lib/numbers/read';
import { Problem, type Translate } from '@/lib/text/problem';
import type { IncomingFile } from '@/platform/file-picker/types';

import { headerKey } from './columns';
import { findLayout } from './layout';
import { MAX_ENTRIES, MAX_FILE_MEGABYTES, MAX_ZIP_MEGABYTES, MEGABYTE } from './limits';
import { readDaylio } from './readers/daylio';
import { readLong, readOwnExport, readTrackAndGraph } from './readers/long';
import { openLoop } from './readers/loop';
import { onlyData, type TableReader } from './readers/table';
import { readWide } from './readers/wide';
import { countOf, readRows, type Parser } from './rows';
import { decodeText } from './text';
import type { Column, Format, ImportFile, Role } from './types';

/** Each app is known by headers that only it writes. */
const APPS: { format: Format; headers: string[]; reader: TableReader }[] = [
  { format: 'notchbook', headers: ['tracker', 'value', 'kind', 'unitid'], reader: readOwnExport },
  { format: 'trackAndGraph', headers: ['featurename', 'timestamp', 'value'], reader: readTrackAndGraph },
  { format: 'daylio', headers: ['fulldate', 'mood', 'activities'], reader: readDaylio },
];

const LIKELY_MARKS: Record<string, DecimalMark | undefined> = { ',': '.', ';': ',' };

const has = (columns: readonly Column[], role: Role): boolean => columns.some((column) => column.role === role);

/** A sheet whose rows name their tracker can have columns that are trackers too. */
const readSheet: TableReader = (columns, t) => {
  if (!has(columns, 'tracker')) return readWide(columns, t);
  const long = readLong(columns, t);
  if (!has(columns, 'series')) return long;
  const ofTheRow: Role[] = ['value', 'unit', 'note'];
  const wide = readWide(
    columns.map((column) => (ofTheRow.includes(column.role) ? { ...column, role: 'ignored' } : column)),
    t,
  );
  return (row) => [...long(row), ...wide(row)];
};

function openTable(parser: Parser, text: string, t: Translate): ImportFile {
  if (!/\S/.test(text)) throw new Problem('importing.problem.empty');
  const lines = countOf('\n', text) + 1;
  // Doubling allows for blank lines and notes of several lines. Entries are counted exactly as they are read.
  if (lines > 2 * MAX_ENTRIES) throw new Problem('importing.problem.tooManyRows', { max: MAX_ENTRIES });
  const layout = findLayout(parser, text);
  if (has(layout.columns, 'tracker') && !has(layout.columns, 'value')) throw new Problem('importing.problem.noValues');
  if (!layout.columns.some(({ example }) => example)) throw new Problem('importing.problem.noRows');
  const keys = layout.columns.map(({ header }) => headerKey(header));
  const app = APPS.find(({ headers }) => headers.every((header) => keys.includes(header)));
  return {
    format: app?.format ?? (has(layout.columns, 'tracker') ? 'long' : 'wide'),
    columns: app ? [] : layout.columns,
    likelyMark: LIKELY_MARKS[layout.delimiter],
    *read(chosen) {
      const columns = app ? layout.columns : chosen;
      const readRow = onlyData(layout, columns, (app?.reader ?? readSheet)(columns, t));
      for (const rows of readRows(parser, text, layout.delimiter))
        yield { items: rows.flatMap(readRow), share: rows[0].line / lines };
    },
  };
}

const isZip = (bytes: Uint8Array): boolean => String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';

async function readWithinLimit(file: IncomingFile): Promise<Uint8Array> {
  const unreadable = (cause: unknown): never => {
    throw new Problem('importing.problem.unreadable', undefined, { cause });
  };
  const max = isZip(await file.read(0, 4).catch(unreadable)) ? MAX_ZIP_MEGABYTES : MAX_FILE_MEGABYTES;
  if (file.size > max * MEGABYTE) throw new Problem('importing.problem.tooLarge', { max });
  return file.read().catch(unreadable);
}

/** Opens a file, or cells pasted from a spreadsheet. It throws a `Problem` if nothing in it can be imported. */
export async function openImportFile(input: IncomingFile | string, t: Translate): Promise<ImportFile> {
  const { Papa } = await import('./libraries');
  const bytes = typeof input === 'string' ? strToU8(input) : await readWithinLimit(input);
  return isZip(bytes) ? openLoop(bytes, Papa) : openTable(Papa, await decodeText(bytes), t);
}
