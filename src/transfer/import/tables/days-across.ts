import { pairs } from 'd3-array';

import { mostly } from '../cells/cells';
import { DAY_ORDERS, isDate, isMonth, isSpeltDate, isWholeMonth, isWrittenDate, readDate } from '../cells/dates';
import { filledIn, type Row } from '../files/sheet';
import { bareKey, NAMES } from './headers';

/** A row with fewer day numbers could be a tracker's values, unless its first cell looks like a header. */
const FEWEST_DAY_NUMBERS = 14;
/** Titles and a row of weekdays may come before the dates. */
const ROWS_TRIED = 6;

/** "December 2026", from the first captions that name a month and a year. */
function monthIn(captions: readonly string[]): string | undefined {
  const words = captions.join(' ').match(/[a-z]+|\d+/gi) ?? [];
  const month = words.find(isMonth);
  return month && [month, words.find((word) => /^20\d\d$/.test(word))].join(' ').trim();
}

function runInOrder(dates: readonly string[]): boolean {
  return DAY_ORDERS.some((order) => {
    const steps = pairs(
      dates.map((date) => readDate(date)![order] ?? NaN),
      (from, to) => to - from,
    );
    return !steps.includes(0) && mostly(steps, (step) => Math.abs(step) <= 366);
  });
}

/** The date above each column, where a row is made of dates or of the days of a month that a caption names. */
export function datesIn(row: Row, captions: readonly string[]): string[] | undefined {
  const numbers = row.cells.filter((cell) => /^\d\d?$/.test(cell));
  const [corner] = row.cells;
  const isHeader =
    !corner || [NAMES.subject, NAMES.date].some((name) => name.test(bareKey(corner))) || monthIn([corner]);
  const countsDays =
    numbers.length >= (isHeader ? 2 : FEWEST_DAY_NUMBERS) && numbers.every((cell, place) => Number(cell) === place + 1);
  const month = countsDays && monthIn([corner, ...captions]);
  const dates = row.cells.map((cell, place) => {
    if (month) return numbers.includes(cell) ? `${cell} ${month}` : '';
    return place > 0 && isWrittenDate(cell) ? cell : '';
  });
  const found = dates.filter(Boolean);
  const isMost = found.length >= 2 && found.length * 2 >= filledIn(row).length;
  return isMost && (month || ((!isDate(corner) || isWholeMonth(corner)) && runInOrder(found))) ? dates : undefined;
}

/** Whether a row would be a row of dates if a caption named its month. */
export const mayBeRowOfDates = (row: Row): boolean => datesIn(row, ['January']) !== undefined;

/** The row of dates in a table whose trackers run down the side. */
export function findRowOfDates(rows: readonly Row[], captions: readonly string[]): Row | undefined {
  return rows.slice(0, ROWS_TRIED).find((row, index) => {
    const dates = datesIn(row, captions);
    if (!dates) return false;
    const first = dates.findIndex(Boolean);
    const isAnother = isSpeltDate(row.cells[first]) || row.cells[first] !== dates[first] ? isSpeltDate : isWrittenDate;
    const isNamed = ({ cells }: Row): boolean => cells.slice(0, first).some((cell) => /[^\d\s.,:/-]/.test(cell));
    const below = rows.slice(index + 1);
    const repeatsAbove = rows
      .slice(0, index)
      .some(({ cells }) => isAnother(cells[first] ?? '') && isAnother(cells[first + 1] ?? ''));
    return !repeatsAbove && mostly(below, (other) => isNamed(other) && !isAnother(other.cells[first] ?? ''));
  });
}
