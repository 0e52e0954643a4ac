import { fold } from '@/lib/text/names';
import { DAY, HOUR, MINUTE } from '@/lib/time/days';
import { readTimes } from '@/lib/time/read-time';

export interface ClockTime {
  /** Milliseconds after midnight. */
  time?: number;
  utcOffset?: number;
}

const WIDEST_OFFSET = 16 * 60;

const TIME = /^(\d\d?)(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)?)? ?(?:([ap])\.? ?m\.?|h(?:rs?|s)?\.?)? ?(.*)$/i;
const OFFSET = /^(?:z|utc|gmt)?(?: ?([-+−])(\d\d?):?(\d\d)?)?(?: ?[([].*)?$/i;
const ZONE_NAME = /^[a-z]{1,3}[sde]t$/i;

/** The hour that stands for each part of the day. */
const PARTS_OF_DAY: [words: RegExp, hour: number][] = [
  [/\b(?:morning|a\.? ?m|waking|wake|breakfast|fasting|manana|desayun\w+|ayunas|despertar)\b/, 8],
  [/\b(?:noon|midday|lunch|mediodia|almuerzo|comida|comer)\b/, 12],
  [/\b(?:afternoon|tarde|merienda)\b/, 16],
  [/\b(?:evening|p\.? ?m|dinner|supper|cenar?)\b/, 19],
  [/\b(?:night|bed|bedtime|noche|acostar\w*)\b/, 22],
];

export const plain = (text: string): string => fold(text.normalize('NFKC')).replace(/\s+/g, ' ');
export const timeOfFraction = (digits: string): number => Math.round((Number(`.${digits}`) * DAY) / 1000) * 1000;

/** "Z", "+0100" or "UTC-04:00", in minutes. */
export function readOffset(text: string): number | null {
  const [written, sign, hours = 0, minutes = 0] = OFFSET.exec(text) ?? [];
  const size = +hours * 60 + +minutes;
  if (!written || /^[ ([]/.test(written) || size > WIDEST_OFFSET || +minutes > 59) return null;
  return sign === '+' ? size : 0 - size;
}

export function readClock(text: string): ClockTime | null {
  const [, hours, minutes, seconds = 0, fraction = '0', half, zone] = TIME.exec(text) ?? [];
  if (!(minutes || half) || +hours > (half ? 12 : 23) || +minutes > 59 || +seconds > 59) return null;
  const hour = half ? (+hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : +hours;
  const time = hour * HOUR + +(minutes ?? 0) * MINUTE + +seconds * 1000 + +fraction.padEnd(3, '0').slice(0, 3);
  // A name like "CST" stands for several zones, so only the time on the clock is kept.
  if (!zone || ZONE_NAME.test(zone)) return { time };
  const utcOffset = readOffset(zone);
  return utcOffset === null ? null : { time, utcOffset };
}

/** "Morning", "after lunch" or "por la noche". */
export function readPartOfDay(text: string): ClockTime | null {
  const hour = /\d/.test(text) ? undefined : PARTS_OF_DAY.find(([words]) => words.test(plain(text)))?.[1];
  return hour === undefined ? null : { time: hour * HOUR };
}

/** A time of day on either clock, without its colon ("930"), in words, or as the fraction that spreadsheets store. */
export function readTime(text: string): ClockTime | null {
  const fraction = /^0[.,](\d{3,}|5|[27]5)$/.exec(text)?.[1];
  if (fraction) return { time: timeOfFraction(fraction) };
  const written = readClock(text) ?? readClock(plain(text)) ?? readPartOfDay(text);
  const minutes = written ? undefined : readTimes(text).at(0);
  return minutes === undefined ? written : { time: minutes * MINUTE };
}
