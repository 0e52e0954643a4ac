import { loopPace } from '@/lib/async/pacer';

import { isDate, isMonth, isSpeltDate, isWholeMonth } from '../cells/dates';
import { filledIn, type Row, type Sheet } from '../files/sheet';
import { mayBeRowOfDates } from './days-across';
import { namesADate } from './headers';

export interface Lines {
  from: number;
  to: number;
}

/** Some rows of words, and the rows of data under them. */
export interface Block extends Lines {
  /** Titles, headers and units. */
  head: Row[];
  /** The first rows of data, and the last. */
  rows: Row[];
  /** A blank line comes before it. */
  isApart: boolean;
  hasRowOfDates?: boolean;
}

const ROWS_SAMPLED = 200;
const DATE_ROWS_TRIED = 2;
const FIGURES = /^[-\u2212+($\u20ac£\s]*\d[\d\s.,:/'%)-]*(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3})?$/u;

export const hasFigures = ({ cells }: Row): boolean => cells.some((cell) => FIGURES.test(cell) && !isSpeltDate(cell));
export const isTitle = (row: Row): boolean => filledIn(row).length === 1;

function holdsData(row: Row): boolean {
  // Beside "Date", even "2025" is a header.
  if (/^(?:date|fecha)$/i.test(row.cells[0])) return row.cells.some(isSpeltDate);
  if (row.cells.some((cell) => FIGURES.test(cell))) return true;
  return row.cells.some((cell) => isDate(cell) && !(isWholeMonth(cell) && isTitle(row)));
}

export function addSample(samples: Row[], row: Row): void {
  samples[Math.min(samples.length, ROWS_SAMPLED)] = row;
}

/** Whether a row of words ends a block. */
function startsAnother(row: Row, { head, rows, hasRowOfDates }: Block, isApart: boolean): boolean {
  // Under a row of dates, a habit's ticks are words too.
  if (hasRowOfDates && !isApart) return isTitle(row) && filledIn(row)[0].split(' ').some(isMonth);
  const isEmptyTable = head.some((above) => !isTitle(above) && namesADate(above));
  return rows.length > 0 || (isApart && isEmptyTable && (isTitle(row) || namesADate(row)));
}

/** Goes through all of a sheet, and starts a block wherever words follow data. */
export async function blocksOf(sheet: Sheet): Promise<Block[]> {
  const blocks: Block[] = [];
  for (const rows of sheet.rows()) {
    for (const row of rows) {
      let block = blocks.at(-1);
      const [isData, isApart] = [holdsData(row), !block || row.line > block.to + 1];
      if (!block || (!isData && startsAnother(row, block, isApart)))
        blocks.push((block = { head: [], rows: [], from: row.line, to: row.line, isApart }));
      if (isData && block.rows.length < DATE_ROWS_TRIED) block.hasRowOfDates ||= mayBeRowOfDates(row);
      addSample(isData || block.rows.length > 0 ? block.rows : block.head, row);
      block.to = row.line;
    }
    await loopPace();
  }
  return blocks;
}
