import { DAY, dayFromDate, type Day } from '@/lib/time/days';

import { plain, readClock, readPartOfDay, timeOfFraction, type ClockTime } from './times';

export const DAY_ORDERS = ['dmy', 'mdy'] as const;
export type DayOrder = (typeof DAY_ORDERS)[number];

/** The day that a cell names in each order, or null where there is no such day. */
interface WrittenDate extends ClockTime, Record<DayOrder, Day | null> {
  /** Set for Unix time, which is an instant with no local time. */
  at?: number;
  /** The cell has no year, so its days are in the year that was asked for. */
  yearless?: boolean;
}

const YEARS = { first: 1900, last: 2199 };
/** Every day and month exists in it. */
export const LEAP_YEAR = 2000;
const SERIAL_OF_1970 = 25_569;

const MONTHS = [
  'january enero',
  'february febrero',
  'march marzo',
  'april abril',
  'may mayo',
  'june junio',
  'july julio',
  'august agosto',
  'september septiembre setiembre',
  'october octubre',
  'november noviembre',
  'december diciembre',
].map((names) => ` ${names}`);

const THEN = String.raw`(?:(?:t|,? (?:at |a las? |- )?|(?=z))(.+))?$`;
const YEAR = String.raw`(\d{4}|\d\d)`;
const GAP = '(?: del? | of |[-/., ]{1,3})';
const DATE = String.raw`(\d\d?)(?:st|nd|rd|th|o)?`;
const YEAR_FIRST = new RegExp(String.raw`^(\d{4})[-/.](\d\d?)[-/.](\d\d?)${THEN}`, 'i');
const PACKED = new RegExp(String.raw`^(\d{4})(\d\d)(\d\d)${THEN}`);
const YEAR_LAST = new RegExp(String.raw`^(\d\d?)([-/.]) ?(\d\d?)\2 ?${YEAR}${THEN}`);
const DAY_THEN_NAME = new RegExp(`^${DATE}${GAP}?([a-z]{3,})${GAP}?${YEAR}${THEN}`);
const NAME_THEN_DAY = new RegExp(`^([a-z]{3,})${GAP}${DATE}${GAP}${YEAR}${THEN}`);
const WHOLE_MONTH = new RegExp(String.raw`^([a-z]{3,})${GAP}(\d{4})$`);
const WITHOUT_YEAR = new RegExp(String.raw`^(\d\d?)[-/.] ?(\d\d?)\.?${THEN}`);
const NAMED_WITHOUT_YEAR = new RegExp(String.raw`^(?:${DATE}${GAP}?([a-z]{3,})\b\.?|([a-z]{3,})${GAP}${DATE})${THEN}`);
// "Mar" is March unless another date follows it.
const WEEKDAY =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mart|mie|jue|vie|sab|dom)[a-z]*|mar(?=[., ]+\d+(?:[-/]| [a-z])))[., ]+/;

function dayFrom(year: string, month: string | number, date: string): Day | null {
  const fullYear = year.length === 4 ? +year : +year + (+year < 70 ? 2000 : 1900);
  if (fullYear < YEARS.first || fullYear > YEARS.last || +month < 1 || +month > 12 || +date < 1) return null;
  const day = dayFromDate(fullYear, +month, +date);
  return +date <= 28 || day < dayFromDate(fullYear, +month + 1, 1) ? day : null;
}

const monthNamed = (name: string): number => MONTHS.findIndex((names) => names.includes(` ${name}`)) + 1;

/** Whether a word by itself names a month. "Set" does only beside a year, since workouts have sets. */
export const isMonth = (word: string): boolean =>
  /^(?!set$)[a-z]{3,}$/.test(plain(word)) && monthNamed(plain(word)) > 0;

export const isWholeMonth = (cell: string): boolean => WHOLE_MONTH.test(plain(cell));

const WEEKDAYS =
  ' monday tuesday wednesday weds thursday friday saturday sunday lunes martes miercoles jueves viernes sabado domingo';

export const isWeekday = (cell: string): boolean =>
  cell.length > 1 && WEEKDAYS.includes(` ${plain(cell).replace(/\.$/, '')}`);

function written(rest: string | undefined, dmy: Day | null, mdy: Day | null = dmy): WrittenDate | null {
  const clock = rest === undefined ? {} : (readClock(rest) ?? readPartOfDay(rest));
  return clock && { dmy, mdy, time: clock.time, utcOffset: clock.utcOffset };
}

/** Spreadsheet serial numbers and Unix time, in seconds or milliseconds. */
function readCount(text: string): WrittenDate | null {
  const [, whole, fraction] = /^(\d{5}|\d{10}|\d{13})(?:[.,](\d+))?$/.exec(text) ?? [];
  if (!whole) return null;
  if (whole.length === 5) {
    const day = +whole - SERIAL_OF_1970;
    return { dmy: day, mdy: day, time: Number(fraction) ? timeOfFraction(fraction) : undefined };
  }
  const at = whole.length === 10 ? +whole * 1000 : +whole;
  return { dmy: Math.floor(at / DAY), mdy: Math.floor(at / DAY), at };
}

function readWithoutYear(text: string, year: string): WrittenDate | null {
  const [, first, second, time] = WITHOUT_YEAR.exec(text) ?? [];
  if (first) return written(time, dayFrom(year, second, first), dayFrom(year, first, second));
  const [, before, nameAfter, name = nameAfter, date = before, rest] = NAMED_WITHOUT_YEAR.exec(text) ?? [];
  return name && isMonth(name) ? written(rest, dayFrom(year, monthNamed(name), date)) : null;
}

const LONGEST_DATE = 100;

/** Null where the text isn't written like a date at all. `assumedYear` is for a date that has none. */
export function readDate(cell: string, assumedYear: number = LEAP_YEAR): WrittenDate | null {
  if (cell.length > LONGEST_DATE) return null;
  const usual = YEAR_FIRST.exec(cell);
  const read = usual && written(usual[4], dayFrom(usual[1], usual[2], usual[3]));
  if (read) return read;

  const text = plain(cell).replace(WEEKDAY, '');
  let parts = YEAR_FIRST.exec(text) ?? PACKED.exec(text.replace(/t(\d\d)(\d\d)(\d\d)/, 't$1:$2:$3'));
  if (parts) return written(parts[4], dayFrom(parts[1], parts[2], parts[3]));
  if ((parts = YEAR_LAST.exec(text))) {
    const [, first, , second, year, rest] = parts;
    return written(rest, dayFrom(year, second, first), dayFrom(year, first, second));
  }
  if ((parts = DAY_THEN_NAME.exec(text))) return written(parts[4], dayFrom(parts[3], monthNamed(parts[2]), parts[1]));
  if ((parts = NAME_THEN_DAY.exec(text))) return written(parts[4], dayFrom(parts[3], monthNamed(parts[1]), parts[2]));
  if ((parts = WHOLE_MONTH.exec(text))) return written(undefined, dayFrom(parts[2], monthNamed(parts[1]), '1'));
  const yearless = readWithoutYear(text, String(assumedYear));
  return yearless ? { ...yearless, yearless: true } : readCount(text);
}

export function isDate(cell: string): boolean {
  const date = readDate(cell);
  return date !== null && (date.dmy ?? date.mdy) !== null;
}

/** A date that isn't a bare number, since 45790 may as well be steps. */
export const isWrittenDate = (cell: string): boolean => !/^\d+(?:[.,]\d+)?$/.test(cell) && isDate(cell);

/** A date whatever its header says. Without its year, 4/5 may as well be a rating. */
export const isSpeltDate = (cell: string): boolean => isWrittenDate(cell) && !readDate(cell)?.yearless;
