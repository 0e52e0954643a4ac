import type { FormatContext } from '@/lib/text/format-context';
import type { Message, Translate } from '@/lib/text/problem';

import { isBlank, shortened } from '../cells/cells';
import type { Row } from '../files/sheet';
import type { Table } from '../tables/find';
import { headerKey } from '../tables/headers';
import { clockUnitIn, type Subject } from '../tables/names';
import type { BadRow, Column, FileRow, Item, Role, Series } from '../types';

/** A table with the roles that the user's answers give its columns. */
export interface ReadableTable extends Table {
  /** What its title or file says that it is about. */
  subject: Subject;
  /** Tells it from the file's other tables. */
  label: string;
  isOnly: boolean;
  /** The keys of the headers that other tables use for something else. */
  takenHeaders: ReadonlySet<string>;
}

export type RowReader = (row: Row) => (FileRow | BadRow)[];
/** One format's way of reading a table. */
export type TableReader = (table: ReadableTable, context: FormatContext) => RowReader;

type CellReader = (row: Row) => string;

const cellAt = (place: number): CellReader => (place < 0 ? () => '' : (row) => row.cells[place] ?? '');

export const cellFor = (columns: readonly Column[], role: Role): CellReader =>
  cellAt(columns.findIndex((column) => column.role === role));

export const cellNamed = (columns: readonly Pick<Column, 'header'>[], key: string): CellReader =>
  cellAt(columns.findIndex(({ header }) => headerKey(header) === key));

export const placesFor = (columns: readonly Column[], ...roles: Role[]): number[] =>
  columns.flatMap(({ role }, place) => (roles.includes(role) ? place : []));

export const columnName = ({ header }: Column, place: number, t: Translate): string =>
  shortened(header.replaceAll('_', ' ')) || t('importing.columns.unnamed', { number: place + 1 });

export const joinNotes = (notes: readonly string[]): string => notes.filter(Boolean).join(' · ');

export const itemOf = (series: Series, value: string, unit = ''): Item => ({
  series,
  value,
  unit: (unit.includes(':') && clockUnitIn(unit)) || unit,
  unitId: '',
});

export const rowOf = (line: number, date: string, items: Item[], note = ''): FileRow => ({
  line,
  date,
  year: '',
  time: '',
  offset: '',
  note,
  items,
});

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** A month in a column of its own joins the date by name, so that it can't be taken for the day. */
export function dateReader(columns: readonly Column[]): CellReader {
  const [date, month] = [cellFor(columns, 'date'), cellFor(columns, 'month')];
  if (placesFor(columns, 'month').length === 0) return date;
  return (row) => `${date(row)} ${MONTHS[Number(month(row)) - 1] ?? month(row)}`.trim();
}

/** Makes rows that take their time and note from the columns with those roles. */
export function rowMaker(columns: readonly Column[]): (row: Row, items: Item[]) => FileRow {
  const date = dateReader(columns);
  const [year, time, offset] = (['year', 'time', 'offset'] as const).map((role) => cellFor(columns, role));
  const notes = placesFor(columns, 'note').map(cellAt);
  return (row, items) => {
    const when = isBlank(time(row)) ? '' : time(row);
    // A time in words, like "after lunch", says more than the hour that stands for it.
    const note = joinNotes([/\d/.test(when) ? '' : when, ...notes.map((cell) => cell(row))]);
    return { line: row.line, date: date(row), year: year(row), time: when, offset: offset(row), note, items };
  };
}

/** The reason for a row that is passed over with no fault in it. */
export const IS_TOTAL: Message = { key: 'importing.row.total' };

const TOTAL =
  /^(?:(?:grand |sub|daily |weekly |monthly )?total(?:e?s| general)?|suma?|average|avg|promedio|media)[\s\d:]*$/i;
const COMMENT = /^(?:# |```)/;

/** Passes over what surrounds the data, and refuses rows whose cells can't be matched to the columns. */
export function onlyData({ columns, header, units, isAcross }: Table, read: RowReader): RowReader {
  const date = cellFor(isAcross ? [] : columns, 'date');
  const dateHeader = (header && date(header)) || undefined;
  const headEnd = (units ?? header)?.line ?? 0;
  const notes = placesFor(columns, 'note');
  return (row) => {
    const { line, cells } = row;
    const when = date(row);
    if (line <= headEnd || when === dateHeader) return [];
    const first = cells.find(Boolean)!;
    if ((!when || when === first) && COMMENT.test(first)) return [];
    if ((!when || when === first) && TOTAL.test(first)) return [{ line, reason: IS_TOTAL }];
    if (row.broken) return [{ line, reason: { key: 'importing.row.openQuote' } }];
    // An unquoted "1,5" pushes its 5 into the next cell.
    const spills =
      !isAcross &&
      cells.length > columns.length &&
      (cells.slice(columns.length).some(Boolean) || notes.some((place) => /^\d+$/.test(cells[place])));
    return spills ? [{ line, reason: { key: 'importing.row.extraCells' } }] : read(row);
  };
}
