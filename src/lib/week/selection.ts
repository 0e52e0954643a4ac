import { cross, range } from 'd3-array';

import { clamp } from '@/lib/numbers/clamp';

import { takesEntries, type CellRef, type Sheet, type SheetRow } from './rows';

export interface Place {
  row: number;
  column: number;
}

/** A rectangle of cells. Typing goes to the cursor, and extending moves the opposite corner. */
export interface CellSelection {
  cursor: Place;
  corner: Place;
}

/** All four edges are included. */
export interface CellRange {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

export const only = (place: Place): CellSelection => ({ cursor: place, corner: place });

export const rangeOfSelection = ({ cursor, corner }: CellSelection): CellRange => ({
  top: Math.min(cursor.row, corner.row),
  left: Math.min(cursor.column, corner.column),
  bottom: Math.max(cursor.row, corner.row),
  right: Math.max(cursor.column, corner.column),
});

export const cellCount = ({ top, left, bottom, right }: CellRange): number => (bottom - top + 1) * (right - left + 1);

/** Row by row. */
export const placesIn = ({ top, left, bottom, right }: CellRange): Place[] =>
  cross(range(top, bottom + 1), range(left, right + 1), (row, column) => ({ row, column }));

export const cellAt = ({ rows, days }: Sheet, { row, column }: Place): CellRef => ({
  row: rows[row],
  day: days[column],
});

export const cellsIn = (sheet: Sheet, cells: CellRange): CellRef[] =>
  placesIn(cells).map((place) => cellAt(sheet, place));

const within = ({ rows, days }: Sheet, { row, column }: Place): Place => ({
  row: clamp(row, 0, Math.max(0, rows.length - 1)),
  column: clamp(column, 0, days.length - 1),
});

/** From one place to another, either of which may lie beyond the sheet's edge. */
export const spanning = (sheet: Sheet, cursor: Place, corner: Place): CellSelection => ({
  cursor: within(sheet, cursor),
  corner: within(sheet, corner),
});

/** What an arrow key does. It stops at the edge, so an infinite step goes all the way. */
export function moved(sheet: Sheet, { cursor, corner }: CellSelection, step: Place, extending: boolean): CellSelection {
  const from = extending ? corner : cursor;
  const to = { row: from.row + step.row, column: from.column + step.column };
  return spanning(sheet, extending ? cursor : to, to);
}

export type Way = 'across' | 'down';

/** Where Tab or Enter goes: the next cell that can be logged to, going on to the next row or day. Null past the last. */
export function nextToLog(sheet: Sheet, from: Place, way: Way, step: 1 | -1): Place | null {
  const [height, width] = [sheet.rows.length, sheet.days.length];
  const placeAt = (index: number): Place =>
    way === 'across'
      ? { row: Math.floor(index / width), column: index % width }
      : { row: index % height, column: Math.floor(index / height) };
  const start = way === 'across' ? from.row * width + from.column : from.column * height + from.row;
  for (let index = start + step; index >= 0 && index < height * width; index += step)
    if (takesEntries(cellAt(sheet, placeAt(index)), sheet.today)) return placeAt(index);
  return null;
}

/** Keeps a selection on its trackers when rows come, go or move. One that is gone gives way to the row in its place. */
export function followRows(
  before: readonly SheetRow[],
  sheet: Sheet,
  { cursor, corner }: CellSelection,
): CellSelection {
  const follow = ({ row, column }: Place): Place => {
    const found = sheet.rows.findIndex(({ tracker }) => tracker.memberIds.includes(before[row]?.tracker.id));
    return { row: found < 0 ? row : found, column };
  };
  return spanning(sheet, follow(cursor), follow(corner));
}
