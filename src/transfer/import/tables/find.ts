import { greatest } from 'd3-array';

import { loopPace } from '@/lib/async/pacer';
import { groupBy } from '@/lib/collections';

import { isBlank } from '../cells/cells';
import { isDate } from '../cells/dates';
import { digest } from '../digest';
import type { Row, Sheet } from '../files/sheet';
import { MAX_TRACKERS } from '../limits';
import { dateReader } from '../readers/table';
import type { Column, Role } from '../types';
import { addSample, hasFigures } from './blocks';
import { datesIn } from './days-across';
import { bareKey, NAMES, namesADate } from './headers';
import { guessRoles } from './roles';
import { captionsOf, sectionsOf, withoutBrackets, type Section } from './sections';

export interface Table extends Section {
  /** Tables with the same headers have the same shape, and share their columns. */
  shape: string;
  columns: Column[];
  /** The dates of its first rows, and of the last. */
  dates: string[];
}

function headersOf({ header, rows, isAcross }: Section): string[] {
  const headers = header?.cells ?? greatest(rows, ({ cells }) => cells.length)?.cells.map(() => '') ?? [];
  return isAcross ? headers : headers.slice(0, 2 * MAX_TRACKERS);
}

function columnsOf(section: Section, rows: readonly Row[], shape: string): Column[] {
  return headersOf(section).map((header, place) => {
    const unit = withoutBrackets(section.units?.cells[place] ?? '');
    const samples = rows.map(({ cells }) => cells[place] ?? '').filter((cell) => !isBlank(cell));
    return { id: `role ${shape} ${place}`, header, unit: isBlank(unit) ? '' : unit, samples, role: 'series' };
  });
}

/** Of the columns before the dates, the one with the most different words names the trackers. */
function tableAcross(section: Section, shape: string): Table {
  const dates = datesIn(section.header!, captionsOf(section)) ?? [];
  const columns = columnsOf(section, section.rows, shape);
  const isUnit = ({ header }: Column): boolean => NAMES.unit.test(bareKey(header));
  const labels = columns.slice(0, dates.findIndex(Boolean)).filter((column) => !isUnit(column));
  const names =
    labels.find(({ header }) => [NAMES.tracker, NAMES.subject].some((name) => name.test(bareKey(header)))) ??
    greatest(labels, ({ samples }) => new Set(samples.filter((cell) => !/^\d+$/.test(cell))).size);
  const roleOf = (column: Column, place: number): Role =>
    dates[place] ? 'date' : column === names ? 'tracker' : isUnit(column) ? 'unit' : 'ignored';
  return {
    ...section,
    shape,
    dates: dates.filter(Boolean),
    columns: columns.map((column, place) => ({ ...column, role: roleOf(column, place) })),
  };
}

/** Sections with the same headers are judged together, since a column can be empty in one of them. */
function tablesOf(alike: readonly Section[], shape: string): Table[] {
  if (alike[0].isAcross) return alike.map((section) => tableAcross(section, shape));
  const rows: Row[] = [];
  for (const section of alike) for (const row of section.rows) addSample(rows, row);
  const columns = guessRoles(columnsOf(alike[0], rows, shape), rows);
  const dateIn = dateReader(columns);
  return alike.map((section) => ({ ...section, shape, columns, dates: section.rows.map(dateIn).filter(isDate) }));
}

const hasDateHeader = ({ header, isAcross }: Table): boolean =>
  isAcross || (header !== undefined && namesADate(header));

/** Finds the tables that have dates. `strays` are the other sections that hold data. */
export async function findTables(sheets: readonly Sheet[]): Promise<{ tables: Table[]; strays: Section[] }> {
  const sections: Section[] = [];
  for (const sheet of sheets) for (const section of await sectionsOf(sheet)) sections.push(section);
  const all: Table[] = [];
  const headOf = (one: Section): string => [one.isAcross, ...headersOf(one), ...(one.units?.cells ?? [])].join('\n');
  for (const [head, alike] of groupBy(sections, (one) => headOf(one).toLowerCase())) {
    await loopPace();
    for (const table of tablesOf(alike, digest(head))) all.push(table);
  }
  all.sort((a, b) => sheets.indexOf(a.sheet) - sheets.indexOf(b.sheet) || a.from - b.from);

  const possible = all.filter(({ columns }) => columns.length > 1 && columns.some(({ role }) => role === 'date'));
  // A preamble such as "Exported, 2025-06-01" has a date too.
  const likely = possible.filter((one) => one.dates.length > 0 && (hasDateHeader(one) || one.rows.some(hasFigures)));
  const tables = new Set(likely.length > 0 ? likely : possible);
  const holdsData = (one: Table): boolean =>
    one.rows.some(hasFigures) || (one.header !== undefined && one.rows.length > 1);
  return { tables: [...tables], strays: all.filter((one) => !tables.has(one) && holdsData(one)) };
}
