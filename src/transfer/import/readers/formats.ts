import { entryHeadings } from '@/lib/entries/cells';
import { CSV_COLUMNS } from '@/transfer/export/csv-format';

import type { Table } from '../tables/find';
import { headerKey } from '../tables/headers';
import type { AskingContext, Column, Format, Role } from '../types';
import { readAcross } from './across';
import { DAYLIO_HEADERS, isHeaderlessDaylio, readDaylio } from './daylio';
import { readLong, readTrackAndGraph } from './long';
import { isCheckmarks, readCheckmarks } from './loop-codes';
import { readOwnExport } from './own';
import { readStrong } from './strong';
import { placesFor, type TableReader } from './table';
import { readWide } from './wide';

export interface TableFormat {
  format: Format;
  reader: TableReader;
  /** The keys of the headers that it reads. Without them, it reads by the columns' roles. */
  reads?: string[];
}

const has = ({ columns }: Table, role: Role): boolean => placesFor(columns, role).length > 0;

const hasHeaders = ({ columns }: Table, keys: string): boolean =>
  keys.split(' ').every((key) => columns.some(({ header }) => headerKey(header) === key));

/** A sheet whose rows name their tracker can have columns that are trackers too. */
const readMixed: TableReader = (table, context) => {
  const long = readLong(table, context);
  if (!has(table, 'series')) return long;
  const ofTheRow: Role[] = ['value', 'unit', 'note'];
  const columns = table.columns.map((one): Column => (ofTheRow.includes(one.role) ? { ...one, role: 'ignored' } : one));
  const wide = readWide({ ...table, columns }, context);
  return (row) => [...long(row), ...wide(row)];
};

/** The first that fits a table reads it. Most apps are known by headers that only they write. */
const FORMATS: (TableFormat & { fits(table: Table, context: AskingContext): boolean })[] = [
  { format: 'across', reader: readAcross, fits: ({ isAcross }) => isAcross },
  {
    format: 'notchbook',
    reader: readOwnExport,
    reads: CSV_COLUMNS.map(headerKey),
    fits: (table) => hasHeaders(table, 'tracker value kind unitid'),
  },
  {
    format: 'trackAndGraph',
    reader: readTrackAndGraph,
    reads: ['featurename', 'timestamp', 'value', 'label', 'note'],
    fits: (table) => hasHeaders(table, 'featurename timestamp value'),
  },
  {
    format: 'daylio',
    reader: readDaylio,
    reads: DAYLIO_HEADERS.flat(),
    fits: (table) =>
      hasHeaders(table, 'fulldate mood activities') ||
      hasHeaders(table, 'year date weekday mood activities') ||
      isHeaderlessDaylio(table),
  },
  { format: 'strong', reader: readStrong, fits: (table) => hasHeaders(table, 'workoutname exercisename setorder') },
  {
    format: 'copied',
    reader: readMixed,
    fits: (table, { t }) =>
      has(table, 'tracker') && table.columns.map(({ header }) => header).join() === entryHeadings(t).join(),
  },
  { format: 'long', reader: readMixed, fits: (table) => has(table, 'tracker') },
  { format: 'loop', reader: readCheckmarks, fits: isCheckmarks },
];

export const formatOf = (table: Table, context: AskingContext): TableFormat =>
  FORMATS.find(({ fits }) => fits(table, context)) ?? { format: 'wide', reader: readWide };
