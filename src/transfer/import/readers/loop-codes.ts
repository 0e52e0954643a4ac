import { THIS_FILE_ONLY } from '../questions';
import type { Table } from '../tables/find';
import type { AskingContext, Item, Series } from '../types';
import { memoized } from './series';
import { itemOf, placesFor, type TableReader } from './table';
import { readWide } from './wide';

// Before version 2.3.1 these words were written as numbers.
const CODES: Record<string, string | undefined> = { UNKNOWN: '-1', NO: '0', YES_AUTO: '1', YES_MANUAL: '2', SKIP: '3' };

const codeOf = (cell: string): string => (Object.hasOwn(CODES, cell) ? CODES[cell]! : cell.replace('\u2212', '-'));

/** What a cell of Loop's stands for. Unknown and automatic days are nothing, and measures are multiplied by 1000. */
export function loopItem(series: Series, cell: string, isMeasured: boolean, unit = ''): Item | undefined {
  const code = codeOf(cell);
  if (code === CODES.UNKNOWN || code === CODES.YES_AUTO) return undefined;
  if (code === CODES.SKIP) return { ...itemOf(series, ''), isSkip: true };
  if (isMeasured) return itemOf(series, /^\d+$/.test(code) ? String(Number(code) / 1000) : code, unit);
  return itemOf(series, code === CODES.YES_MANUAL ? 'yes' : code);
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
    id: `${THIS_FILE_ONLY}loop`,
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
  // The units are in the zip's list of habits, so none is guessed.
  const withoutUnit = memoized((series: Series): Series => ({
    ...series,
    describes: false,
    isHabit: true,
    aggregation: 'sum',
    unit: { unit: '', unitId: '' },
  }));
  return (row) =>
    read(row).flatMap((one): (typeof one)[] => {
      if ('reason' in one) return [one];
      const items = one.items.flatMap(
        ({ series, value }) => loopItem(withoutUnit(series), value, Number(value) > Number(CODES.SKIP)) ?? [],
      );
      return items.length > 0 ? [{ ...one, items }] : [];
    });
};
