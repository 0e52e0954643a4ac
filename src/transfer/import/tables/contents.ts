import { extent, pairs } from 'd3-array';

import { groupBy } from '@/lib/collections';
import { Problem } from '@/lib/text/problem';

import { shortened } from '../cells/cells';
import { DAY_ORDERS, readDate } from '../cells/dates';
import type { Sheet } from '../files/sheet';
import { THIS_FILE_ONLY } from '../questions';
import { formatOf, type TableFormat } from '../readers/formats';
import { columnName, onlyData, type ReadableTable } from '../readers/table';
import { isSheet, ROLES, type AskingContext, type Chunk, type Column, type Contents, type ImportFile } from '../types';
import { findTables, type Table } from './find';
import { headerKey } from './headers';
import { subjectOf } from './names';
import { captionsOf, type Section } from './sections';

export const SHEET_QUESTION = `${THIS_FILE_ONLY}sheet`;
/** Each table is compared with this many before and after it. */
const TABLES_COMPARED = 12;

/** A sheet for each month, say: the same columns, and no day twice. */
const continueEachOther = (tables: readonly Table[]): boolean =>
  pairs(tables, (a, b) => a.shape === b.shape && !coverSameDays(a, b)).every(Boolean);

/**
 * A workbook's other sheets are often sums of the first, so unless they continue it they are read only if the user
 * asks.
 */
function askSheets(tables: readonly Table[], { t, questions }: AskingContext): Sheet[] {
  const sheets = [...new Set(tables.map(({ sheet }) => sheet))];
  if (sheets.length === 1) return sheets;
  const answer = questions.ask({
    id: SHEET_QUESTION,
    text: t('importing.ask.sheet'),
    answers: [
      ...sheets.map(({ name }, place) => ({ value: String(place), label: name })),
      { value: 'all', label: t('importing.ask.allSheets') },
    ],
    assumed: continueEachOther(tables) ? 'all' : '0',
  });
  return answer === 'all' ? sheets : [sheets[Number(answer)]];
}

/** The role that the user gave a column, or else the one that was guessed. */
function askRole(column: Column, { t, questions }: AskingContext): Column {
  const { id, header, samples, role, rival } = column;
  const given = ROLES.find((known) => known === questions.answers[id]);
  if (!rival || (given && given !== role && given !== rival)) return { ...column, role: given ?? role };
  const about = [role, rival].includes('time') ? 'time' : 'tracker';
  const answer = questions.ask({
    id,
    text: t(`importing.ask.roles.${about}.text`, { name: shortened(header), text: shortened(samples[0]) }),
    answers: [
      { value: about, label: t(`importing.ask.roles.${about}.itself`) },
      { value: 'series', label: t(`importing.ask.roles.${about}.series`) },
    ],
    assumed: role,
  });
  return { ...column, role: answer };
}

/** Tables that cover the same days are about different things, even where their columns have the same names. */
function coverSameDays(a: Table, b: Table): boolean {
  return DAY_ORDERS.every((order) => {
    const days = [a, b].map(({ dates }) =>
      [dates[0], dates.at(-1)].map((date) => readDate(date ?? '')?.[order] ?? NaN),
    );
    const [[aFrom, aTo], [bFrom, bTo]] = days.map((ends) => extent(ends) as [number, number]);
    return days.flat().includes(NaN) || (aFrom < bTo && bFrom < aTo) || (aFrom === bFrom && aTo === bTo);
  });
}

const labelOf = ({ title, sheet }: Table): string => title || sheet.name;

function readableTables(tables: readonly Table[], context: AskingContext): (ReadableTable & TableFormat)[] {
  const labels = tables.map((table) => subjectOf([labelOf(table)], context).name);
  return tables.map((found, place) => {
    const isRival = (other: Table, index: number): boolean =>
      Math.abs(index - place) <= TABLES_COMPARED &&
      (labels[index] !== labels[place] || other.shape !== found.shape) &&
      coverSameDays(found, other);
    const table: ReadableTable = {
      ...found,
      columns: isSheet(formatOf(found, context).format)
        ? found.columns.map((column) => askRole(column, context))
        : found.columns,
      subject: subjectOf(captionsOf(found), context),
      label: labels[place] || context.t('importing.columns.table', { number: place + 1 }),
      isOnly: tables.length === 1,
      takenHeaders: new Set(
        tables.filter(isRival).flatMap(({ columns }) => columns.map(({ header }) => headerKey(header) || header)),
      ),
    };
    return { ...table, ...formatOf(table, context) };
  });
}

function findLeftOut(
  tables: readonly (Table & TableFormat)[],
  others: readonly Section[],
  { t }: AskingContext,
): Contents['leftOut'] {
  const isRead = ({ sheet }: Section): boolean => tables.some((table) => table.sheet === sheet);
  const isUnread = ({ header, role }: Column, { reads }: TableFormat): boolean =>
    reads ? header !== '' && !reads.includes(headerKey(header)) : role === 'ignored';
  return {
    sheets: others.flatMap((other) => (isRead(other) ? [] : other.sheet.name)),
    tables: others.filter(isRead).map(({ from, to }) => (from === to ? `${from}` : `${from}–${to}`)),
    columns: tables.flatMap((table) =>
      table.columns.flatMap((column, place) =>
        column.samples.length > 0 && isUnread(column, table) ? columnName(column, place, t) : [],
      ),
    ),
  };
}

function* readTables(tables: readonly (ReadableTable & TableFormat)[], context: AskingContext): Generator<Chunk> {
  const sheets = [...groupBy(tables, ({ sheet }) => sheet)];
  for (const [place, [sheet, inSheet]] of sheets.entries()) {
    const readers = inSheet.map((table) => onlyData(table, table.reader(table, context)));
    let next = 0;
    for (const some of sheet.rows()) {
      const rows = some.flatMap((row) => {
        while (next < inSheet.length && row.line > inSheet[next].to) next++;
        return row.line >= inSheet[next]?.from ? readers[next](row) : [];
      });
      yield {
        rows,
        sheet: sheets.length > 1 ? sheet.name : undefined,
        share: (place + some[0].line / sheet.lineCount) / sheets.length,
      };
    }
  }
}

/** Finds the tables in a text file or a workbook. It throws a `Problem` if none has anything to import. */
export async function openSheets(sheets: readonly Sheet[], likelyMark?: Contents['likelyMark']): Promise<ImportFile> {
  const { tables: all, strays } = await findTables(sheets);
  const has = ({ columns }: Table, role: Column['role']): boolean => columns.some((column) => column.role === role);
  if (all.length === 0) throw new Problem('importing.problem.noTable');
  if (all.every((one) => !one.isAcross && has(one, 'tracker') && !has(one, 'value')))
    throw new Problem('importing.problem.noValues');
  if (all.every(({ rows }) => rows.length === 0)) throw new Problem('importing.problem.noRows');

  return {
    shape: all[0].shape,
    contents(context) {
      const chosen = askSheets(all, context);
      const tables = readableTables(
        all.filter(({ sheet }) => chosen.includes(sheet)),
        context,
      );
      const adjustable = tables.filter(({ format, isAcross }) => isSheet(format) && !isAcross);
      return {
        format: tables[0].format,
        tables: [...groupBy(adjustable, ({ shape }) => shape).values()].map(([{ label, columns }]) => ({
          title: label,
          columns,
        })),
        leftOut: findLeftOut(tables, [...all.filter(({ sheet }) => !chosen.includes(sheet)), ...strays], context),
        captions: captionsOf(tables[0]),
        likelyMark,
        read: () => readTables(tables, context),
      };
    },
  };
}
