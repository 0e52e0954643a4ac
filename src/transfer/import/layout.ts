import { greatest } from 'd3-array';

import { EMPTY_CATALOG } from '@/lib/catalog';
import { Problem } from '@/lib/text/problem';
import { findUnit } from '@/lib/units/spellings';

import { isBlank } from './cells';
import { countKnownHeaders, guessRoles, isSpeltDate } from './columns';
import { isDate } from './dates';
import { MAX_TRACKERS } from './limits';
import { readRows, type Parser, type Row } from './rows';
import type { Column } from './types';

/** Where the table is in a text, and how it is written. */
export interface Layout {
  delimiter: string;
  columns: Column[];
  /** The last line of titles, headers and units. */
  headEnd: number;
}

const DELIMITERS = ['\t', ';', ',', '|'];
const ROWS_SAMPLED = 100;
const CHARACTERS_SAMPLED = 200_000;

const filled = ({ cells }: Row): number => cells.filter(Boolean).length;
const hasNumbers = ({ cells }: Row): boolean => cells.some((cell) => /^-?[\d.,]+$/.test(cell));
const withoutBrackets = (cell: string): string => cell.replace(/^[([](.*)[)\]]$/, '$1');

/** The header is the fullest row without a date. A row that names a known column is preferred. */
function findHeader(rows: readonly Row[]): Row | undefined {
  const isData = rows.map((row) => filled(row) > 1 && row.cells.some(isSpeltDate));
  const candidates = rows.filter(
    (row, place) =>
      row.cells.length > 1 &&
      !isData[place] &&
      (place < isData.indexOf(true) || (countKnownHeaders(row.cells) > 0 && !hasNumbers(row))),
  );
  return greatest(candidates, (row) => filled(row) * (1 + countKnownHeaders(row.cells)));
}

function isUnitsRow(row: Row): boolean {
  const cells = row.cells.filter(Boolean).map(withoutBrackets);
  const units = cells.filter((cell) => isBlank(cell) || findUnit(cell, { units: EMPTY_CATALOG.units, region: '' }));
  return units.length * 2 > cells.length && !cells.some((cell) => /^\d/.test(cell));
}

function layoutWith(parser: Parser, text: string, delimiter: string): Layout & { fit: number } {
  const rows: Row[] = [];
  for (const some of readRows(parser, text, delimiter)) {
    rows.push(...some.slice(0, ROWS_SAMPLED - rows.length));
    if (rows.length === ROWS_SAMPLED) break;
  }
  for (const row of rows) row.cells.splice(2 * MAX_TRACKERS);

  const header = findHeader(rows);
  const body = rows.filter(({ line }) => line > (header?.line ?? 0));
  const units = header && body.length > 0 && isUnitsRow(body[0]) ? body.shift() : undefined;
  const headers = header?.cells ?? greatest(body, ({ cells }) => cells.length)?.cells.map(() => '') ?? [];
  const samples = headers.map((_, place) => body.map(({ cells }) => cells[place]).filter(Boolean));
  const roles = guessRoles(headers, samples);
  const columns = roles.map((role, place): Column => {
    const unit = withoutBrackets(units?.cells[place] ?? '');
    return { header: headers[place], unit: isBlank(unit) ? '' : unit, example: samples[place][0] ?? '', role };
  });
  const dates = columns.length > 1 ? samples[roles.indexOf('date')] : undefined;
  const fit = dates ? columns.length + dates.filter(isDate).length : 0;
  return { delimiter, columns, headEnd: (units ?? header)?.line ?? 0, fit };
}

/** Takes the separator that gives the best table. Counting separators would be misled by titles and decimal commas. */
export function findLayout(parser: Parser, text: string): Layout {
  const start = text.slice(0, CHARACTERS_SAMPLED);
  const layouts = DELIMITERS.filter((mark) => start.includes(mark)).map((mark) => layoutWith(parser, start, mark));
  const best = greatest(layouts, ({ fit }) => fit);
  if (!best?.fit) throw new Problem('importing.problem.noTable');
  return best;
}
