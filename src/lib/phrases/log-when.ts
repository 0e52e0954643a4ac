import type { ParsedComponents } from 'chrono-node';

import {
  DAY,
  dayFromDate,
  dayOf,
  HOUR,
  MINUTE,
  momentAt,
  momentNow,
  momentOfWallTime,
  noonOf,
  wallTime,
  weekdayOf,
  type Day,
  type Moment,
} from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';

import type { readDate } from './log-dates';
import type { ValueContext } from './log-values';

export type DateReader = typeof readDate;

export interface LogContext extends ValueContext {
  clock: Clock;
  dates: DateReader;
}

interface DayPart {
  pattern: RegExp;
  /** The hour at which this part of the day starts. `usual` is its default hour. */
  from: number;
  usual: number;
}

// A part of the day needs a word before it, so that "morning jog" stays a note.
const dayPart = (words: string, from: number, usual: number): DayPart => ({
  pattern: new RegExp(String.raw`(?:\b(?:this|in the|at|esta|(?:por|de|en|a) la|de))? (?:${words})\b`),
  from,
  usual,
});

const DAY_PARTS = [
  dayPart('madrugada', 0, 3),
  dayPart('morning|manana', 1, 8),
  dayPart('afternoon|tarde', 12, 15),
  dayPart('evening', 16, 19),
  dayPart('night|noche', 18, 22),
];

/** Rewrites phrases that chrono misreads or doesn't know into ones that it understands. */
const REWORDINGS: [RegExp, string][] = [
  [/@ ?/, 'at '],
  [/\b(?:around|about) (?=\d)/, 'at '],
  [/\b(?:sobre|hacia) (?=las? )/, 'a '],
  [/\b([ap])\. ?m\b\.?/, '$1m'],
  [/\btonight\b/, 'at night'],
  [/\b(?:anteanoche|antenoche)\b/, 'anteayer de noche'],
  [/\b(?:noon|midday)\b/, '12pm'],
  [/\bmidnight\b/, '12am'],
  [/ del mediodia\b/, 'pm'],
  [/\b(?:al? )?mediodia\b/, 'a las 12pm'],
  [/\b(?:a (?:la )?)?medianoche\b/, 'a las 00:00'],
  [/(\blas? \d\d?) ?h(\d\d)\b/, '$1:$2'],
  [/(\blas? \d\d?) ?h\b/, '$1:00'],
  [/(\d) y media\b/, '$1:30'],
  [/(\d) y cuarto\b/, '$1:15'],
  [/(?<=[a-z]) pasado\b/, ''],
];

// chrono is slow to start, so call it only for text that looks like a date or time.
const DATE_SIGN = /\d ?[ap]m?\b|\d[:/-]\d|\d\.\d+\.\d|\b(?:at|las?) \d|day\b|clock/;
const DATE_WORD = new RegExp(
  `\\b(?:${[
    'last|tomorrow|mon|tue|wed|thu|fri|sat|sun|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|ago',
    'hace|hoy|ayer|ant[ei]|manana|lun|mie|jue|vie|sab|dom|ene|abr|dic',
  ].join('|')})`,
);
const QUARTER_TO = / menos cuarto\b/;
const LAST_NIGHT = /\b(?:last night|anoche)\b/;
const HALF_DAY = 12 * HOUR;
const FURTHEST = 100 * 365 * DAY;

/** The day that the words name, looking back. Undefined where they name none. */
function namedDay(said: ParsedComponents, text: string, today: Day): Day | undefined {
  const [year, month, date, weekday] = (['year', 'month', 'day', 'weekday'] as const).map(
    (part) => said.get(part) ?? 0,
  );
  if (said.isCertain('day')) {
    const day = dayFromDate(year, month, date);
    return day > today + 1 && !said.isCertain('year') ? dayFromDate(year - 1, month, date) : day;
  }
  if (!said.isCertain('weekday')) return undefined;
  const latest = today - ((weekdayOf(today) - weekday + 7) % 7);
  if (/\b(?:next|proximo)\b/.test(text)) return latest + 7;
  return latest === today && /\b(?:last|past|pasado)\b/.test(text) ? latest - 7 : latest;
}

/** The times after midnight that the words may mean: two for a bare "at 7", and none where they give no hour. */
function namedTimes(said: ParsedComponents, text: string, part: DayPart | undefined, hour12: boolean): number[] {
  if (!said.isCertain('hour')) return [];
  const hour = said.get('hour') ?? 0;
  const time = hour * HOUR + (said.get('minute') ?? 0) * MINUTE - (QUARTER_TO.test(text) ? HOUR / 4 : 0);
  const exact = said.isCertain('meridiem') || hour > 12 || /\b0\d?:/.test(text);
  if (!part) return exact || (!hour12 && /\d ?[:h]/.test(text)) ? [time] : [time, (time + HALF_DAY) % DAY];
  // Take the first matching time after the day part starts, so that "2 at night" falls after midnight.
  const cycle = exact ? DAY : HALF_DAY;
  const start = exact ? Math.max(0, part.from * HOUR - HALF_DAY) : part.from * HOUR;
  return [start + ((time - start + DAY) % cycle)];
}

interface Named {
  day: Day | undefined;
  times: number[];
  part: DayPart | undefined;
}

function resolve({ day, times, part }: Named, today: Day, clock: Clock): Moment {
  const now = momentNow(clock);
  const wallNow = wallTime(now);
  const latest = (time: number): number => wallNow - ((((wallNow - time) % DAY) + DAY) % DAY);
  if (times.length > 0) {
    if (day === undefined) return momentOfWallTime(Math.max(...times.map(latest)), clock);
    const walls = times.map((time) => day * DAY + time);
    const passed = day === today ? walls.filter((wall) => wall <= wallNow) : [];
    return momentOfWallTime(passed.length > 0 ? Math.max(...passed) : walls[0], clock);
  }
  if (!part) return day === undefined || day === today ? now : noonOf(day, clock);
  const start = day === undefined ? latest(part.from * HOUR) : day * DAY + part.from * HOUR;
  const usual = start + (part.usual - part.from) * HOUR;
  return start <= wallNow && wallNow < usual ? now : momentOfWallTime(usual, clock);
}

/** Parses folded text that is entirely a date or time. Ambiguous ones resolve to the past. */
export function readWhen(typed: string, { clock, dates, locale, catalog }: LogContext): Moment | null {
  const now = momentNow(clock);
  if (/^(?:(?:just |right )?now|ahora(?: mismo)?)$/.test(typed)) return now;

  const reworded = REWORDINGS.reduce((text, [saying, known]) => text.replace(saying, known), typed);
  const withPart = reworded.replace(LAST_NIGHT, 'at night').replace(QUARTER_TO, '');
  const part = DAY_PARTS.find(({ pattern }) => pattern.test(withPart));
  const text = (
    part
      ? withPart
          .replace(part.pattern, ' ')
          .trim()
          .replace(/(?<=^|ayer )\d\d?$/, '$&:00')
      : withPart
  ).replace(/ +/g, ' ');

  const today = dayOf(now, catalog.dayStart);
  // "Last night" goes by the calendar date, so after midnight it is the evening just gone, whatever the day start.
  const lastNight = LAST_NIGHT.test(reworded) ? dayOf(now, 0) - 1 : undefined;
  if (!text) return part ? resolve({ day: lastNight, times: [], part }, today, clock) : null;

  if (!DATE_SIGN.test(text) && !DATE_WORD.test(text)) return null;
  const reference = today * DAY + HALF_DAY;
  const said = dates(text, reference, locale.dateOrder === 'dmy')?.start;
  if (!said) return null;
  const sinceReference = said.date().getTime() - reference;
  if (!(Math.abs(sinceReference) < FURTHEST)) return null;
  // Reject future offsets, since "in 25 min" in "run 5 km in 25 min" is a duration.
  if (said.tags().has('result/relativeDate') && sinceReference > 0) return null;
  if (said.tags().has('result/relativeDateAndTime')) return momentAt(now.at + sinceReference, clock);

  const day = lastNight ?? namedDay(said, typed, today);
  // "Yesterday 2am" belongs to the user's yesterday, which may run past midnight.
  const dayStart = day === undefined ? 0 : catalog.dayStart * MINUTE;
  const times = namedTimes(said, typed, part, locale.hour12).map((time) => (time < dayStart ? time + DAY : time));
  return day === undefined && times.length === 0 ? null : resolve({ day, times, part }, today, clock);
}
