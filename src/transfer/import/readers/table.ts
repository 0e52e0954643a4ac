import type { Translate } from '@/lib/text/problem';

import { headerKey } from '../columns';
import type { Layout } from '../layout';
import type { Row } from '../rows';
import type { BadRow, Column, Item, Role, Series } from '../types';

export type RowReader = (row: Row) => (Item | BadRow)[];
/** One format's way of turning the rows under these columns into items. */
export type TableReader = (columns: readonly Column[], t: Translate) => RowReader;

type CellReader = (row: Row) => string;

const cellAt = (place: number): CellReader => (place < 0 ? () => '' : (row) => row.cells[place] ?? '');

export const cellFor = (columns: readonly Column[], role: Role): CellReader =>
  cellAt(columns.findIndex((column) => column.role === role));

export const cellNamed = (columns: readonly Column[], key: string): CellReader =>
  cellAt(columns.findIndex(({ header }) => headerKey(header) === key));

export const placesFor = (columns: readonly Column[], role: Role): number[] =>
  columns.flatMap((column, place) => (column.role === role ? place : []));

export const joinNotes = (notes: readonly string[]): string => notes.filter(Boolean).join(' · ');

/** Makes items that take their time, unit and note from the columns with those roles. */
export function itemMaker(columns: readonly Column[]): (row: Row, series: Series, value: string) => Item {
  const [date, time, offset, unit] = (['date', 'time', 'offset', 'unit'] as const).map((role) =>
    cellFor(columns, role),
  );
  const notes = placesFor(columns, 'note').map(cellAt);
  const note: CellReader = notes.length === 1 ? notes[0] : (row) => joinNotes(notes.map((cell) => cell(row)));
  return (row, series, value) => ({
    line: row.line,
    series,
    date: date(row),
    time: time(row),
    offset: offset(row),
    value,
    unit: unit(row),
    unitId: '',
    note: note(row),
  });
}

/** A comment, a code fence or the label of a row of totals. */
const NOT_DATA = /^(?:# |```|(?:(?:grand |sub)?total(?:e?s| general)?|suma?|average|promedio|media)[\s\d:]*$)/i;

/** Passes over what surrounds the data, and refuses rows whose cells can't be matched to the columns. */
export function onlyData({ headEnd }: Layout, columns: readonly Column[], read: RowReader): RowReader {
  const date = cellFor(columns, 'date');
  const dateHeader = columns.find(({ role }) => role === 'date')?.header || undefined;
  const notes = placesFor(columns, 'note');
  return (row) => {
    const { line, cells } = row;
    const when = date(row);
    if (line <= headEnd || when === dateHeader) return [];
    const first = cells.find(Boolean)!;
    if ((!when || when === first) && NOT_DATA.test(first)) return [];
    if (row.broken) return [{ line, reason: { key: 'importing.row.openQuote' } }];
    // An unquoted "1,5" pushes its 5 into the next cell.
    const spills =
      cells.length > columns.length &&
      (cells.slice(columns.length).some(Boolean) || notes.some((place) => /^\d+$/.test(cells[place])));
    return spills ? [{ line, reason: { key: 'importing.row.extraCells' } }] : read(row);
  };
}
