import { strToU8 } from 'fflate';

import type { DecimalMark } from '@/lib/numbers/read';
import { Problem, type Translate } from '@/lib/text/problem';
import type { IncomingFile } from '@/platform/file-picker/types';
import { unwatched } from '@/transfer/progress';

import { headerKey } from './columns';
import { CHARACTERS_SAMPLED, findLayout } from './layout';
import { MAX_ENTRIES, MAX_FILE_MEGABYTES, MAX_ZIP_MEGABYTES, MEGABYTE } from './limits';
import { pacer } from './pace';
import { readDaylio } from './readers/daylio';
import { readLong, readOwnExport, readTrackAndGraph } from './readers/long';
import { openLoop } from './readers/loop';
import { onlyData, type TableReader } from './readers/table';
import { readWide } from './readers/wide';
import { countOf, rowReader, type Parser } from './rows';
import { inMemory, openText, type Bytes, type Text } from './text';
import type { Column, Format, ImportFile, Role } from './types';

/** Each app is known by headers that only it writes. */
const APPS: { format: Format; headers: string[]; reader: TableReader }[] = [
  { format: 'notchbook', headers: ['tracker', 'value', 'kind', 'unitid'], reader: readOwnExport },
  { format: 'trackAndGraph', headers: ['featurename', 'timestamp', 'value'], reader: readTrackAndGraph },
  { format: 'daylio', headers: ['fulldate', 'mood', 'activities'], reader: readDaylio },
];

/** A sheet of a usual size is read once, so that its preview outlasts its being saved again or moved. */
const MOST_BYTES_HELD = 8 * MEGABYTE;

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

/** The start of a text, once it is known to have no more lines than an import takes. */
async function startOf(text: Text): Promise<string> {
  const pace = pacer(unwatched);
  let [start, lines] = ['', 0];
  for await (const piece of text()) {
    if (start.length < CHARACTERS_SAMPLED) start += piece.text;
    lines += countOf('\n', piece.text);
    // Leaves room for blank lines and notes of several. Entries are counted exactly as they are read.
    if (lines > 2 * MAX_ENTRIES) throw new Problem('importing.problem.tooManyRows', { max: MAX_ENTRIES });
    await pace(piece.share);
  }
  return start;
}

async function openTable(parser: Parser, text: Text, t: Translate): Promise<ImportFile> {
  const start = await startOf(text);
  if (!/\S/.test(start)) throw new Problem('importing.problem.empty');
  const layout = findLayout(parser, start);
  if (has(layout.columns, 'tracker') && !has(layout.columns, 'value')) throw new Problem('importing.problem.noValues');
  if (!layout.columns.some(({ example }) => example)) throw new Problem('importing.problem.noRows');
  const keys = layout.columns.map(({ header }) => headerKey(header));
  const app = APPS.find(({ headers }) => headers.every((header) => keys.includes(header)));
  return {
    format: app?.format ?? (has(layout.columns, 'tracker') ? 'long' : 'wide'),
    columns: app ? [] : layout.columns,
    likelyMark: LIKELY_MARKS[layout.delimiter],
    async *read(chosen) {
      const columns = app ? layout.columns : chosen;
      const readRow = onlyData(layout, columns, (app?.reader ?? readSheet)(columns, t));
      const rowsIn = rowReader(parser, layout.delimiter);
      for await (const { text: more, share } of text())
        for (const rows of rowsIn(more, share === 1)) yield { items: rows.flatMap(readRow), share };
    },
  };
}

const explained = ({ size, read }: IncomingFile): Bytes => ({
  size,
  read: (start, end) =>
    read(start, end).catch((cause: unknown) => {
      throw new Problem('importing.problem.unreadable', undefined, { cause });
    }),
});

/** Opens a file, or cells pasted from a spreadsheet. What can't be imported at all is thrown as a `Problem`. */
export async function openImportFile(input: IncomingFile | string, t: Translate): Promise<ImportFile> {
  const { Papa } = await import('./libraries');
  const file = typeof input === 'string' ? inMemory(strToU8(input)) : explained(input);
  const isZip = String.fromCharCode(...(await file.read(0, 4))) === 'PK\x03\x04';
  const max = isZip ? MAX_ZIP_MEGABYTES : MAX_FILE_MEGABYTES;
  if (file.size > max * MEGABYTE) throw new Problem('importing.problem.tooLarge', { max });
  if (isZip) return openLoop(await file.read(), Papa);
  return openTable(Papa, await openText(file.size > MOST_BYTES_HELD ? file : inMemory(await file.read())), t);
}
