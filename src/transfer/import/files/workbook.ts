import { strFromU8, zipSync, type Unzipped } from 'fflate';

import { inBatches } from '@/lib/collections';
import { withoutNoise } from '@/lib/numbers/precision';
import { Problem } from '@/lib/text/problem';
import { DAY, HOUR } from '@/lib/time/days';

import { MAX_WORKBOOK_CELLS } from '../limits';
import { withPercentagesAsText } from './percentages';
import { filledIn, type Sheet } from './sheet';
import { withoutControls } from './text';

const ROWS_AT_ONCE = 200;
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
  if (typeof cell === 'number') return String(Number.isInteger(cell) ? cell : withoutNoise(cell));
  return withoutControls(String(cell ?? '')).trim();
}

/** The size of the rectangle that holds a sheet's values. One stray cell far away can make it billions. */
function cellsSpanned(xml: string): number {
  let [width, height] = [0, 0];
  for (const [, letters, row] of xml.matchAll(/\br="([A-Z]+)(\d+)"[^>/]*>(?!<\/)/g)) {
    const column = [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
    [width, height] = [Math.max(width, column), Math.max(height, Number(row))];
  }
  return width * height;
}

export async function workbookSheets(parts: Unzipped, fileName: string): Promise<Sheet[]> {
  let cells = 0;
  for (const [name, xml] of Object.entries(parts))
    if (name.includes('sheets/')) cells += cellsSpanned(strFromU8(xml, true));
  if (cells > MAX_WORKBOOK_CELLS) throw new Problem('importing.problem.tooManyCells', { max: MAX_WORKBOOK_CELLS });

  const { default: readWorkbook } = await import('read-excel-file/universal');
  // The library inflates large parts in a worker, which phones don't have. It copies parts that aren't compressed.
  const sheets = await readWorkbook(zipSync(withPercentagesAsText(parts), { level: 0 })).catch((cause: unknown) => {
    throw new Problem('importing.problem.damagedWorkbook', undefined, { cause });
  });
  // A sheet that is one chart has no data.
  return sheets.map(({ sheet, data = [] }) => ({
    name: sheet,
    fileName,
    lineCount: data.length,
    *rows() {
      let line = 0;
      for (const some of inBatches(data, ROWS_AT_ONCE)) {
        const rows = some.map((row) => ({ line: ++line, cells: row.map(cellText) }));
        const filled = rows.filter((row) => filledIn(row).length > 0);
        if (filled.length > 0) yield filled;
      }
    },
  }));
}
