import { max, range } from 'd3-array';

import { groupBy } from '@/lib/collections';
import { kindOf, takesAmounts } from '@/lib/kinds';
import type { FormatContext } from '@/lib/text/format-context';
import { fold } from '@/lib/text/names';
import { Problem } from '@/lib/text/problem';
import { readTabSeparated } from '@/lib/text/spreadsheet';
import { dayFromIso, type Day } from '@/lib/time/days';
import { formatDay } from '@/lib/time/format';

import type { CellText } from './copy';
import { unitOfRow, type Sheet, type SheetRow } from './rows';
import { cellsIn, type CellRange } from './selection';

const MOST_CELLS = 2000;
const LONGEST_PASTE = 200_000;

type Table = readonly (readonly string[])[];

export interface PlacedPaste {
  texts: CellText[];
  /** How many cells lie beyond the sheet's edge, or under a heading that it doesn't have. */
  outside: number;
}

/** The row that a heading names, with the unit that the heading gives if it is not the row's own. */
function rowNamed(
  format: FormatContext,
  { rows }: Sheet,
  heading: string,
): { row: SheetRow; unit?: string } | undefined {
  const named = (name: string): SheetRow | undefined => rows.find((row) => fold(row.name) === fold(name));
  const [, name = heading, unit] = named(heading) ? [] : (/^([^(]+?) ?\((.+)\)$/.exec(heading) ?? []);
  const row = named(name);
  return row && { row, unit: takesAmounts(row.tracker) && unit !== unitOfRow(format, row) ? unit : undefined };
}

/** A date as spreadsheets write it, or one of the weekdays on show. */
function dayNamed({ locale }: FormatContext, { days }: Sheet, heading: string): Day | undefined {
  const [, first, second, year] = /^(\d\d?)[/.-](\d\d?)[/.-](\d{4}|\d\d)$/.exec(heading) ?? [];
  if (year) {
    const monthAndDate = (locale.dateOrder === 'dmy' ? [second, first] : [first, second]).map((part) =>
      part.padStart(2, '0'),
    );
    return dayFromIso([year.padStart(4, '20'), ...monthAndDate].join('-'));
  }
  const word = fold(heading).replace(/\.$/, '');
  const isWeekday = (day: Day): boolean => word.length >= 3 && fold(formatDay(day, 'weekday', locale)).startsWith(word);
  return dayFromIso(heading.replaceAll('/', '-')) ?? days.find(isWeekday);
}

/** Blank cells are passed over, so that a paste never deletes anything. */
function place(
  table: Table,
  lines: readonly ReturnType<typeof rowNamed>[],
  days: readonly (Day | undefined)[],
): PlacedPaste {
  const all = table.flatMap((cells, index) =>
    cells.flatMap((text, column) => (text ? { ...lines[index], day: days[column], text } : [])),
  );
  const texts = all.flatMap(({ row, unit, day, text }) =>
    row && day !== undefined ? { row, day, text: unit && /\d$/.test(text) ? `${text} ${unit}` : text } : [],
  );
  // A heading that comes twice has one cell in the sheet.
  const once = [...groupBy(texts, ({ row, day }) => `${row.tracker.id} ${day}`).values()].map(([first]) => first);
  return { texts: once, outside: all.length - once.length };
}

const widthOf = (table: Table): number => max(table, ({ length }) => length) ?? 0;

const turned = (table: Table): Table =>
  range(widthOf(table)).map((column) => table.map((cells) => cells[column] ?? ''));

/** As many columns as the sheet has fill it, wherever the cursor is. */
const daysFrom = ({ days }: Sheet, { left }: CellRange, table: Table): readonly Day[] =>
  widthOf(table) === days.length ? days : days.slice(left);

/** Places a table whose first column names trackers, by those names and by any days along its top. */
function placeByHeadings(format: FormatContext, sheet: Sheet, cells: CellRange, table: Table): PlacedPaste | undefined {
  const lines = table.map(([heading]) => rowNamed(format, sheet, heading));
  const [top, ...rest] = table.map((line) => line.slice(1));
  if (!lines.some(Boolean) || widthOf(table) < 2) return undefined;
  const days = top.map((heading) => dayNamed(format, sheet, heading));
  if (!lines[0] && days.some((day) => day !== undefined)) return place(rest, lines.slice(1), days);
  // An option or a note may well be a tracker's name.
  const mayBeValues = kindOf(sheet.rows[cells.top].tracker).field !== 'value';
  return lines[0] && !mayBeValues ? place([top, ...rest], lines, daysFrom(sheet, cells, [top, ...rest])) : undefined;
}

/** Where pasted cells go: by their headings if they have any, else from the selection's corner. One cell fills it. */
export function placePaste(format: FormatContext, sheet: Sheet, cells: CellRange, pasted: string): PlacedPaste {
  const table = readTabSeparated(pasted.slice(0, LONGEST_PASTE));
  const filled = table.flat().filter(Boolean);
  if (pasted.length > LONGEST_PASTE || table.length * widthOf(table) > MOST_CELLS)
    throw new Problem('week.problem.tooMany', { most: MOST_CELLS });
  if (filled.length === 0) throw new Problem('week.problem.nothingToPaste');
  if (table.flat().length === 1)
    return { texts: cellsIn(sheet, cells).map((cell) => ({ ...cell, text: filled[0] })), outside: 0 };

  const lines = sheet.rows.slice(cells.top).map((row) => ({ row }));
  return (
    placeByHeadings(format, sheet, cells, table) ??
    placeByHeadings(format, sheet, cells, turned(table)) ??
    place(table, lines, daysFrom(sheet, cells, table))
  );
}
