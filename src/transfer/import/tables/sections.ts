import { greatest } from 'd3-array';

import { EMPTY_CATALOG } from '@/lib/catalog';
import { readAnswer } from '@/lib/kinds/yesno';
import { findUnit } from '@/lib/units/spellings';

import { isBlank } from '../cells/cells';
import { isDate, isSpeltDate } from '../cells/dates';
import { filledIn, type Row, type Sheet } from '../files/sheet';
import { addSample, blocksOf, isTitle, type Block, type Lines } from './blocks';
import { findRowOfDates } from './days-across';
import { countKnownHeaders, namesADate } from './headers';
import { clockUnitIn } from './names';

/** The part of a sheet that one header governs. Its lines include the title and header. */
export interface Section extends Lines {
  sheet: Sheet;
  title: string;
  header?: Row;
  units?: Row;
  /** The first rows of data, and the last. */
  rows: Row[];
  /** Its header is a row of dates. */
  isAcross: boolean;
}

/** With fewer rows, what comes before a header is taken for a preamble, such as the date of the export. */
const FEWEST_HEADERLESS_ROWS = 3;

export const withoutBrackets = (cell: string): string => cell.replace(/^[([](.*)[)\]]$/, '$1');

export const captionsOf = ({ title, sheet }: Pick<Section, 'title' | 'sheet'>): string[] => [
  title,
  sheet.name,
  sheet.fileName,
];

function isUnitsRow(row: Row): boolean {
  const cells = filledIn(row).map(withoutBrackets);
  const isUnit = (cell: string): unknown =>
    isBlank(cell) || clockUnitIn(cell) || findUnit(cell, { units: EMPTY_CATALOG.units, region: '' });
  return cells.filter(isUnit).length * 2 > cells.length;
}

/** The fullest row of words is the header. Under a table, it takes more to tell a header from a row without a date. */
function headerOf({ head, rows, isApart }: Block, above: Section | undefined): Row | undefined {
  const candidates = head.filter(({ cells }) => cells.length > 1).reverse();
  const header = greatest(
    candidates,
    (row) => filledIn(row).length * (1 + countKnownHeaders(row.cells)) - Number(isUnitsRow(row)) / 2,
  );
  if (!header || !above) return header;
  const isUnderTable =
    (above.header && namesADate(above.header)) || above.isAcross || above.rows.length >= FEWEST_HEADERLESS_ROWS;
  if (isTitle(header) || header.cells.some((cell) => cell.length > 1 && readAnswer(cell) !== null)) return undefined;
  const isDated = rows.length === 0 ? !above.isAcross : rows.some(({ cells }) => cells.some(isDate));
  if (namesADate(header) && (isDated || !isUnderTable)) return header;
  const coversData = rows.length > 0 && rows[0].cells.every((cell, place) => !cell || header.cells[place]);
  return coversData && (!isUnderTable || (!above.isAcross && (isApart || isTitle(head[0])))) ? header : undefined;
}

function sectionOf(block: Block, sheet: Sheet, above: Section | undefined): Section {
  const { head, from, to } = block;
  const titles = head.filter(isTitle);
  const all = [...head, ...block.rows];
  const dates = findRowOfDates(all, [...titles.flatMap(filledIn), sheet.name, sheet.fileName]);
  const header = dates ?? headerOf(block, above);
  const below = all.filter(({ line }) => line > (header?.line ?? 0));
  const units = !dates && header && head.includes(below[0]) && isUnitsRow(below[0]) ? below.shift() : undefined;
  const title = titles
    .filter(({ line }) => line < (header?.line ?? Infinity))
    .flatMap(filledIn)
    .join(' ');
  const rows = below.filter((row) => !titles.includes(row));
  return { sheet, from, to, title, header, units, rows, isAcross: dates !== undefined };
}

function continues(block: Block, section: Section, above: Section): boolean {
  if (section.header) return !section.title && section.header.cells.join() === above.header?.cells.join();
  const hasDates = ({ rows }: Section): boolean => rows.some(({ cells }) => cells.some(isSpeltDate));
  return !block.isApart || block.rows.length === 0 || above.isAcross || hasDates(section) || !hasDates(above);
}

/** Cuts a sheet wherever another table starts. */
export async function sectionsOf(sheet: Sheet): Promise<Section[]> {
  const sections: Section[] = [];
  let table: Section | undefined;
  for (const block of await blocksOf(sheet)) {
    const section = sectionOf(block, sheet, table);
    const last = sections.at(-1);
    const above = block.isApart || section.header ? table : last;
    if (!above || !continues(block, section, above)) {
      sections.push(section);
      if (section.header || !table) table = section;
    } else if (above === last) {
      above.to = section.to;
      for (const row of section.rows) addSample(above.rows, row);
    } else sections.push((table = { ...above, from: section.from, to: section.to, rows: section.rows }));
  }
  return sections;
}
