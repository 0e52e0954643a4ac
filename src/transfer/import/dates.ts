import { fold } from '@/lib/text/names';
import { DAY, dayFromDate, HOUR, MINUTE, type Day } from '@/lib/time/days';

export type DayOrder = 'dmy' | 'mdy';

export interface ClockTime {
  /** Milliseconds after midnight. */
  time?: number;
  utcOffset?: number;
}

/** The day that a cell names in each order, or null where there is no such day. */
export interface WrittenDate extends ClockTime, Record<DayOrder, Day | null> {
  /** Set for Unix time, which is an instant with no local time. */
  at?: number;
}

const YEARS = { first: 1900, last: 2199 };
const SERIAL_OF_1970 = 25_569;
const WIDEST_OFFSET = 16 * 60;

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
// "Mar" is March unless another date follows it.
const WEEKDAY =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mart|mie|jue|vie|sab|dom)[a-z]*|mar(?=[., ]+\d+(?:[-/]| [a-z])))[., ]+/;
const TIME = /^(\d\d?)(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)?)? ?(?:([ap])\.? ?m\.?|h(?:rs?|s)?\.?)? ?(.*)$/i;
const OFFSET = /^(?:z|utc|gmt)?(?: ?([-+−])(\d\d?):?(\d\d)?)?(?: ?[([].*)?$/i;
const ZONE_NAME = /^[a-z]{1,3}[sde]t$/i;

function dayFrom(year: string, month: string | number, date: string): Day | null {
  const fullYear = year.length === 4 ? +year : +year + (+year < 70 ? 2000 : 1900);
  if (fullYear < YEARS.first || fullYear > YEARS.last || +month < 1 || +month > 12 || +date < 1) return null;
  const day = dayFromDate(fullYear, +month, +date);
  return +date <= 28 || day < dayFromDate(fullYear, +month + 1, 1) ? day : null;
}

const monthNamed = (name: string): number => MONTHS.findIndex((names) => names.includes(` ${name}`)) + 1;
const plain = (text: string): string => fold(text.normalize('NFKC')).replace(/\s+/g, ' ');
const timeOfFraction = (digits: string): number => Math.round((Number(`.${digits}`) * DAY) / 1000) * 1000;

/** "Z", "+0100" or "UTC-04:00", in minutes. */
export function readOffset(text: string): number | null {
  const [written, sign, hours = 0, minutes = 0] = OFFSET.exec(text) ?? [];
  const size = +hours * 60 + +minutes;
  if (!written || /^[ ([]/.test(written) || size > WIDEST_OFFSET || +minutes > 59) return null;
  return sign === '+' ? size : 0 - size;
}

function readClock(text: string): ClockTime | null {
  const [, hours, minutes, seconds = 0, fraction = '0', half, zone] = TIME.exec(text) ?? [];
  if (!(minutes || half) || +hours > (half ? 12 : 23) || +minutes > 59 || +seconds > 59) return null;
  const hour = half ? (+hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : +hours;
  const time = hour * HOUR + +(minutes ?? 0) * MINUTE + +seconds * 1000 + +fraction.padEnd(3, '0').slice(0, 3);
  // A name like "CST" stands for several zones, so only the time on the clock is kept.
  if (!zone || ZONE_NAME.test(zone)) return { time };
  const utcOffset = readOffset(zone);
  return utcOffset === null ? null : { time, utcOffset };
}

/** A time of day on either clock, or as the fraction of a day that spreadsheets store. */
export function readTime(text: string): ClockTime | null {
  const fraction = /^0[.,](\d{3,}|5|[27]5)$/.exec(text)?.[1];
  return fraction ? { time: timeOfFraction(fraction) } : (readClock(text) ?? readClock(plain(text)));
}

function written(rest: string | undefined, dmy: Day | null, mdy: Day | null = dmy): WrittenDate | null {
  const clock = rest === undefined ? {} : readClock(rest);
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

const LONGEST_DATE = 100;

/** Null where the text isn't written like a date at all. */
export function readDate(cell: string): WrittenDate | null {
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
  return readCount(text);
}

export function isDate(cell: string): boolean {
  const date = readDate(cell);
  return date !== null && (date.dmy ?? date.mdy) !== null;
}
