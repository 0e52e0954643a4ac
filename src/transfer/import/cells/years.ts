import { max, pairs, range, sum } from 'd3-array';

import { DAY, dayFromDate, type Day } from '@/lib/time/days';

import { THIS_FILE_ONLY } from '../questions';
import type { AskingContext, FileRow } from '../types';
import { LEAP_YEAR, readDate, type DayOrder } from './dates';

export const YEAR_QUESTION = `${THIS_FILE_ONLY}year`;

const YEARS_OFFERED = 25;
const DAYS_A_YEAR = 366;
/** A row this many days out of order is a late addition, and not the start of another year. */
const SLACK = 45;

/**
 * How the rows of a file without years run: the year of the first, and 1 if the later ones are newer or -1 if older.
 */
export interface Timeline {
  firstYear: number;
  direction: number;
}

/**
 * 1 where most steps from one day to the next go forward. A step of nearly a year back is a short one over New Year.
 */
export function directionOf(days: readonly Day[], yearless: boolean): number {
  const step = (from: Day, to: Day): number => to - from - (yearless ? Math.trunc((to - from) / 270) * DAYS_A_YEAR : 0);
  return sum(pairs(days, step), Math.sign) < 0 ? -1 : 1;
}

/**
 * Returns a function that gives the year of each row in turn, from its day in `LEAP_YEAR`. The year changes where the
 * dates start over. Each tracker is followed by itself, because a file may list one's days and then the next one's.
 */
export function yearCounter({ firstYear, direction }: Timeline): (row: FileRow, day: Day) => number {
  const latest = new Map<string, { day: Day; year: number }>();
  let first: { day: Day; year: number } | undefined;
  return ({ items: [{ series, set }] }, day) => {
    const key = set?.id ?? series.id;
    const before = latest.get(key) ?? (first ??= { day, year: firstYear });
    const year = before.year + ((day - before.day) * direction < -SLACK ? direction : 0);
    latest.set(key, { day, year });
    return year;
  };
}

/**
 * Asks for the year of dates that have none. It assumes the year in a caption, or the latest that has no row in the
 * future.
 */
export function askYear(
  rows: readonly FileRow[],
  { order, today, captions }: { order: DayOrder; today: Day; captions: readonly string[] },
  { t, questions }: AskingContext,
): Timeline {
  const dated = rows.flatMap((row) => {
    const day = readDate(row.date)?.[order] ?? null;
    return day === null ? [] : { row, day };
  });
  const now = new Date(today * DAY);
  const thisYear = now.getUTCFullYear();
  const direction = directionOf(
    dated.map(({ day }) => day),
    true,
  );
  if (dated.length === 0) return { firstYear: thisYear, direction };

  const yearsOn = yearCounter({ firstYear: 0, direction });
  const todayInLeapYear = dayFromDate(LEAP_YEAR, now.getUTCMonth() + 1, now.getUTCDate());
  const latest = thisYear - max(dated, ({ row, day }) => yearsOn(row, day) + (day > todayInLeapYear ? 1 : 0))!;
  const captioned = Number(/(?:^|\D)(20\d\d)(?!\d)/.exec(captions.join(' '))?.[1]);
  // A date in a file's name may be that of its export, so it doesn't put rows in the future.
  const isWholeDate = /\d{4}[-_.]\d\d[-_.]\d\d|\d\d[-_.]\d\d[-_.]\d{4}/.test(captions.join(' '));
  const assumed = captioned <= (isWholeDate ? latest : thisYear) ? captioned : latest;
  const years = new Set([...range(thisYear, thisYear - YEARS_OFFERED, -1), assumed].map(String));
  const answer = questions.ask({
    id: YEAR_QUESTION,
    text: t('importing.ask.year', { text: dated[0].row.date }),
    hint: t('importing.ask.yearHint'),
    answers: [...years].map((year) => ({ value: year, label: year })),
    assumed: String(assumed),
  });
  return { firstYear: Number(answer), direction };
}
