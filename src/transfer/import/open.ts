import type { DecimalMark } from '@/lib/numbers/read';
import { Problem, type Translate } from '@/lib/problem';
import type { IncomingFile } from '@/platform/file-picker/types';

import { headerKey } from './columns';
import { findLayout } from './layout';
import { MAX_ENTRIES, MAX_FILE_MEGABYTES, MAX_ZIP_MEGABYTES, MEGABYTE } from './limits';
import { readDaylio } from './readers/daylio';
import { readLong, readOwnExport, readTrackAndGraph } from './readers/long';
import { openLoop } from './readers/loop';
import { onlyData, type TableReader } from './readers/table';
import { readWide } from './readers/wide';
import { countOf, readRows, tidyText, type Parser } from './rows';
import type { Column, Format, Role, Source } from './types';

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

function openTable(parser: Parser, text: string, t: Translate): Source {
  if (!/\S/.test(text)) throw new Problem('importing.problem.empty');
  // Leaves room for blank lines and notes of several. Entries are counted exactly as they are read.
  if (countOf('\n', text) > 2 * MAX_ENTRIES) throw new Problem('importing.problem.tooManyRows', { max: MAX_ENTRIES });
  const layout = findLayout(parser, text);
  if (has(layout.columns, 'tracker') && !has(layout.columns, 'value')) throw new Problem('importing.problem.noValues');
  const keys = layout.columns.map(({ header }) => headerKey(header));
  const app = APPS.find(({ headers }) => headers.every((header) => keys.includes(header)));
  return {
    format: app?.format ?? (has(layout.columns, 'tracker') ? 'long' : 'wide'),
    columns: app ? [] : layout.columns,
    likelyMark: LIKELY_MARKS[layout.delimiter],
    *read(chosen) {
      const columns = app ? layout.columns : chosen;
      const readRow = onlyData(layout, columns, (app?.reader ?? readSheet)(columns, t));
      for (const { rows, share } of readRows(parser, text, layout.delimiter))
        yield { items: rows.flatMap(readRow), share };
    },
  };
}

/** Opens a file, or cells pasted from a spreadsheet. What can't be imported at all is thrown as a `Problem`. */
export async function openSource(input: IncomingFile | string, t: Translate): Promise<Source> {
  const { Papa, isUtf8, legacyHookDecode } = await import('./libraries');
  const decode = (bytes: Uint8Array): string =>
    tidyText(legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252'));
  const refusePast = (max: number, size: number): void => {
    if (size > max * MEGABYTE) throw new Problem('importing.problem.tooLarge', { max });
  };

  if (typeof input === 'string') {
    refusePast(MAX_FILE_MEGABYTES, input.length);
    return openTable(Papa, tidyText(input), t);
  }
  const read = (end?: number): Promise<Uint8Array> =>
    input.read(0, end).catch((cause: unknown) => {
      throw new Problem('importing.problem.unreadable', undefined, { cause });
    });
  const isZip = String.fromCharCode(...(await read(4))) === 'PK\x03\x04';
  refusePast(isZip ? MAX_ZIP_MEGABYTES : MAX_FILE_MEGABYTES, input.size);
  return isZip ? openLoop(await read(), Papa, decode) : openTable(Papa, decode(await read()), t);
}
