import { Problem } from '@/lib/text/problem';

import { MAX_LINE_LENGTH } from '../limits';
import type { Papa } from './libraries';
import type { Row } from './sheet';

export type Parser = typeof Papa;

/** How many characters are parsed at once. A phone reads this many between two frames. */
const USUAL_WINDOW = 1 << 13;
/** A window grows to hold a quoted cell. The longest note fits in this several times over. */
const WIDEST_WINDOW = 1 << 16;

export function countOf(character: string, text: string): number {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0; at = text.indexOf(character, at + 1)) count++;
  return count;
}

/** Yields the rows that aren't blank, a window of the text at a time. A stray quote spoils only its own line. */
export function* readRows(parser: Parser, text: string, delimiter: string): Generator<Row[]> {
  const spaceBeforeQuote = new RegExp(`[${delimiter}] +(?="[^"])`, 'g');
  let [start, line, window] = [0, 1, USUAL_WINDOW];
  const lineEnd = (from: number): number => (text.indexOf('\n', from) + 1 || text.length + 1) - 1;

  while (start < text.length) {
    const end = lineEnd(start + window);
    const lastLineStart = text.lastIndexOf('\n', end - 1) + 1;
    if (end - lastLineStart > MAX_LINE_LENGTH)
      throw new Problem('importing.problem.longLine', { max: MAX_LINE_LENGTH });
    const piece = text.slice(start, end);
    const quoted = piece.includes('"');
    const { data, errors } = parser.parse<string[]>(quoted ? piece.replace(spaceBeforeQuote, delimiter) : piece, {
      delimiter,
      newline: '\n',
    });
    const [error] = errors;
    const firstLine = line;
    const rows: Row[] = [];
    const take = (written: string[], broken?: boolean): void => {
      const cells = written.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells, broken });
      line += 1 + (quoted ? countOf('\n', written.join('')) : 0);
    };
    for (const cells of error ? data.slice(0, error.row) : data) take(cells);

    if (error) for (let passed = firstLine; passed < line; passed++) start = lineEnd(start) + 1;
    else start = end + 1;
    const cutByWindow = error?.code === 'MissingQuotes' && end < text.length && end - start < WIDEST_WINDOW;
    if (error && !cutByWindow) {
      const literal = text.slice(start, lineEnd(start));
      take(literal.split(delimiter), countOf('"', literal) % 2 === 1);
      start += literal.length + 1;
      // Starting small again keeps a file full of stray quotes from being parsed once for each of them.
      window = 1;
    } else window = Math.min(rows.length > 0 ? USUAL_WINDOW : WIDEST_WINDOW, 4 * Math.max(window, piece.length));
    if (rows.length > 0) yield rows;
  }
}
