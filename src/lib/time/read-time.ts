import { least } from 'd3-array';

import { fold } from '@/lib/text/names';

import { beside, NOON, onDial } from './time-of-day';

const REWORDINGS: [RegExp, string][] = [
  [/^(?:@ ?|(?:at|around|about) |(?:a|sobre|hacia) las? |al? |las? )/, ''],
  [/([ap])\.? ?m\.?$/, '$1m'],
  [/^(?:12 )?(?:noon|midday|mediodia)$/, '12pm'],
  [/^(?:12 )?(?:midnight|medianoche)$/, '12am'],
  [/ ?(?:o['\u2019]? ?clock|en punto)/, ''],
  [/^half past (\d+)|^(\d+) y media/, '$1$2:30'],
  [/^(?:a )?quarter past (\d+)|^(\d+) y cuarto/, '$1$2:15'],
  [/^(?:a )?quarter to (\d+)/, '$1 menos cuarto'],
];

/** Words for a part of the day, with the first of the twelve hours that they can mean. */
const HALVES: [RegExp, number][] = [
  [/^(?:am?|in the morning|de la (?:manana|madrugada))$/, 0],
  [/^(?:pm?|in the (?:afternoon|evening)|de la tarde|del mediodia)$/, 12],
  [/^(?:at night|de la noche)$/, 18],
];
const DIGITS = /^(\d\d??)(?:[:.,h ]?([0-5]\d)(?::[0-5]\d)?)?(?!\d)( menos cuarto)? ?(.*)$/;
const HOURS_WORD = /^(?:h|hs|hrs?|horas?)\.?$/;

/**
 * The times of day that a text may mean, such as "11:30 pm", "2330" or "7 y media". An hour that says nothing of its
 * half of the day gives two, of which the first is how a 24-hour clock reads it.
 */
export function readTimes(typed: string): number[] {
  const plain = fold(typed.normalize('NFKC')).trim().replace(/\s+/g, ' ');
  const text = REWORDINGS.reduce((sofar, [saying, known]) => sofar.replace(saying, known), plain);
  const [, hours, minutes = 0, quarterTo, words] = DIGITS.exec(text) ?? [];
  const hour = Number(hours);
  const at = (whole: number): number => onDial(whole * 60 + Number(minutes) - (quarterTo ? 15 : 0));
  if (!(hour * 60 + Number(minutes) <= 24 * 60)) return [];

  const first = HALVES.find(([pattern]) => pattern.test(words))?.[1];
  if (first !== undefined) {
    const meant = (first + ((hour + 24 - first) % 12)) % 24;
    return hour > 12 && meant !== hour ? [] : [at(meant)];
  }
  if (words && !HOURS_WORD.test(words)) return [];
  return hour > 12 || hours.startsWith('0') || words ? [at(hour)] : [at(hour), at(hour + 12)];
}

/** Of the times that a text may mean, the one closest to the usual time. */
export const closestTime = (times: readonly number[], usual: number = NOON): number | undefined =>
  least(times, (time) => Math.abs(beside(usual, time) - usual));
