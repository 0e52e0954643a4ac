import { max, sum } from 'd3-array';
import readWorkbook from 'read-excel-file/universal';

import { loopPace } from '@/lib/async/pacer';
import { inBatches } from '@/lib/collections';
import { Problem } from '@/lib/text/problem';
import { DAY, HOUR } from '@/lib/time/days';

import { MAX_WORKBOOK_CELLS } from '../limits';
import { storedNumberText } from './number-formats';
import { filledIn, type Row, type Sheet } from './sheet';
import { withoutControls } from './text';
import { visitPieces } from './workbook-pieces';
import type { ZipParts } from './zip';

const ROWS_AT_ONCE = 100;
/** Day 0 in each of Excel's two date systems. A time or a duration arrives as a date soon after it. */
const EPOCHS = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];
const LONGEST_DURATION = 366 * DAY;

export const isWorkbookPart = (name: string): boolean => /^xl\/.*\.xml(?:\.rels)?$/.test(name);

function dateText(date: Date): string {
  const time = Math.round(date.getTime() / 1000) * 1000;
  if (Number.isNaN(time)) return '#VALUE!';
  const epoch = EPOCHS.find((start) => Math.abs(time - start) < LONGEST_DURATION);
  if (epoch === undefined) return new Date(time).toISOString().slice(0, 19).replace('T00:00:00', '').replace('T', ' ');
  const length = Math.abs(time - epoch);
  return `${time < epoch ? '-' : ''}${Math.floor(length / HOUR)}${new Date(length).toISOString().slice(13, 19)}`;
}

/** A cell as text that can be read in only one way. */
function cellText(cell: unknown): string {
  if (cell instanceof Date) return dateText(cell);
  if (typeof cell === 'number') return storedNumberText(cell);
  return withoutControls(String(cell ?? '')).trim();
}

/** The rectangle that holds a sheet's values. One stray cell far away can make it billions of cells. */
interface Span {
  width: number;
  height: number;
}

function widened({ width, height }: Span, rows: string): Span {
  for (const [, letters, row] of rows.matchAll(/\br="([A-Z]+)(\d+)"[^>/]*>(?!<\/)/g)) {
    const column = [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
    [width, height] = [Math.max(width, column), Math.max(height, Number(row))];
  }
  return { width, height };
}

/** The rows that aren't blank, by the name of their sheet. A sheet that is one chart has none. */
async function readSheets(parts: ZipParts): Promise<Map<string, Row[]>> {
  const [sheets, spans] = [new Map<string, Row[]>(), new Map<string, Span>()];
  await visitPieces(parts, loopPace, async ({ part, rows, rowsBefore, workbook }) => {
    spans.set(part, widened(spans.get(part) ?? { width: 0, height: 0 }, rows));
    if (sum(spans.values(), ({ width, height }) => width * height) > MAX_WORKBOOK_CELLS)
      throw new Problem('importing.problem.tooManyCells', { max: MAX_WORKBOOK_CELLS });
    for (const { sheet, data = [] } of await readWorkbook(workbook())) {
      if (!sheets.has(sheet)) sheets.set(sheet, []);
      for (const [index, cells] of data.entries()) {
        const row = { line: rowsBefore + index + 1, cells: cells.map(cellText) };
        if (filledIn(row).length > 0) sheets.get(sheet)!.push(row);
      }
    }
  });
  return sheets;
}

export async function workbookSheets(parts: ZipParts, fileName: string): Promise<Sheet[]> {
  const sheets = await readSheets(parts).catch((cause: unknown) => {
    throw cause instanceof Problem ? cause : new Problem('importing.problem.damagedWorkbook', undefined, { cause });
  });
  return Array.from(sheets, ([name, rows]) => {
    const width = max(rows, ({ cells }) => cells.length) ?? 0;
    const padded = ({ line, cells }: Row): Row => ({ line, cells: cells.concat(Array(width - cells.length).fill('')) });
    return {
      name,
      fileName,
      lineCount: rows.at(-1)?.line ?? 0,
      *rows() {
        for (const some of inBatches(rows, ROWS_AT_ONCE)) yield some.map(padded);
      },
    };
  });
}
