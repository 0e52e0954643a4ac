import { greatest, max, sum } from 'd3-array';

import type { DecimalMark } from '@/lib/numbers/read';
import { Problem } from '@/lib/text/problem';

import { MAX_ENTRIES } from '../limits';
import { findTables } from '../tables/find';
import { countOf, readRows } from './rows';
import type { Sheet } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const LIKELY_MARKS: Record<string, DecimalMark | undefined> = { ',': '.', ';': ',' };
const FIRST_LINES = /^(?:\s*[^\n]{1,20000}){1,150}/;

/** Takes the separator that gives the best tables. Counting separators would be misled by titles and decimal commas. */
export async function textSheet(text: string, fileName: string): Promise<{ sheet: Sheet; likelyMark?: DecimalMark }> {
  const start = FIRST_LINES.exec(text)?.[0];
  if (!start?.trim()) throw new Problem('importing.problem.empty');
  const lineCount = countOf('\n', text) + 1;
  // Doubling allows for blank lines and notes of several lines. Entries are counted exactly as they are read.
  if (lineCount > 2 * MAX_ENTRIES) throw new Problem('importing.problem.tooManyRows', { max: MAX_ENTRIES });

  const { Papa } = await import('./libraries');
  const sheetOf = (part: string, delimiter: string): Sheet => ({
    name: '',
    fileName,
    lineCount,
    rows: () => readRows(Papa, part, delimiter),
  });
  const tries: { delimiter: string; fit: number }[] = [];
  for (const delimiter of DELIMITERS.filter((mark) => start.includes(mark))) {
    const { tables } = await findTables([sheetOf(start, delimiter)]);
    const fit = (max(tables, ({ columns }) => columns.length) ?? 0) + sum(tables, ({ dates }) => dates.length);
    tries.push({ delimiter, fit });
  }
  const best = greatest(tries, ({ fit }) => fit);
  if (!best?.fit) throw new Problem('importing.problem.noTable');
  return { sheet: sheetOf(text, best.delimiter), likelyMark: LIKELY_MARKS[best.delimiter] };
}
