import { ONCE } from '../questions';
import type { Table } from '../tables/find';
import type { AskingContext, Series } from '../types';
import { placesFor, type TableReader } from './table';
import { readWide } from './wide';

// Before version 2.3.1 these words were written as numbers.
const CODES: Record<string, string | undefined> = { UNKNOWN: '-1', NO: '0', YES_AUTO: '1', YES_MANUAL: '2', SKIP: '3' };
const NOT_LOGGED = ['-1', '1', '3'];

const codeOf = (cell: string): string => (Object.hasOwn(CODES, cell) ? CODES[cell]! : cell.replace('\u2212', '-'));

/** A habit that measures something has its numbers multiplied by 1000. */
export const holdsMeasures = (cells: readonly string[]): boolean => cells.some((cell) => Number(cell) > 3);

/** The value that a cell of Loop's stands for. Unknown, automatic and skipped days have none. */
export function loggedValue(cell: string, isMeasured: boolean): string | undefined {
  const code = codeOf(cell);
  if (NOT_LOGGED.includes(code)) return undefined;
  if (isMeasured) return /^\d+$/.test(code) ? String(Number(code) / 1000) : code;
  return code === '2' ? 'yes' : code;
}

/** Whether a table is a Checkmarks.csv that was taken out of its zip. Without that name, only the user can tell. */
export function isCheckmarks({ columns, sheet }: Table, { t, questions }: AskingContext): boolean {
  const cells = placesFor(columns, 'series').flatMap((place) => columns[place].samples);
  const codes = new Set(cells.map(codeOf));
  if (codes.size === 0 || ![...codes].every((code) => /^(?:-1|[0-3]|\d{2,})$/.test(code))) return false;
  if (/checkmarks/i.test(sheet.fileName) || cells.some((cell) => /^(?:YES_|UNKNOWN)/.test(cell))) return true;
  if (!codes.has('-1') || !codes.has('2') || [...codes].some((code) => Number(code) > 3 && !code.endsWith('00')))
    return false;
  const answer = questions.ask({
    id: `${ONCE}loop`,
    text: t('importing.ask.loop.text'),
    answers: [
      { value: 'codes', label: t('importing.ask.loop.codes'), detail: t('importing.ask.loop.codesDetail') },
      { value: 'numbers', label: t('importing.ask.loop.numbers') },
    ],
    assumed: 'codes',
  });
  return answer === 'codes';
}

export const readCheckmarks: TableReader = (table, context) => {
  const read = readWide(
    { ...table, subject: { name: table.subject.name || context.t('importing.habit'), isKnown: false } },
    context,
  );
  const described = new Map<Series, Series>();
  // The units are in the zip's list of habits, so none is guessed.
  const withoutUnit = (series: Series): Series =>
    described.get(series) ??
    described
      .set(series, { ...series, describes: false, isHabit: true, aggregation: 'sum', unit: { unit: '', unitId: '' } })
      .get(series)!;
  return (row) =>
    read(row).flatMap((one): (typeof one)[] => {
      if ('reason' in one) return [one];
      const items = one.items.flatMap(({ series, value: cell, unit, unitId }) => {
        const value = loggedValue(cell, holdsMeasures([cell]));
        return value === undefined ? [] : { series: withoutUnit(series), value, unit, unitId };
      });
      return items.length > 0 ? [{ ...one, items }] : [];
    });
};
