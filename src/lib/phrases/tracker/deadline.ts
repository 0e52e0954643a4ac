import { closestTime, readTimes } from '@/lib/time/read-time';
import { isOvernight } from '@/lib/trackers/overnight';

import type { Understood } from './line';

const DEADLINE = / (?:by|before|antes de las?) (\d.*)$/i;
const USUAL = { night: 23 * 60, day: 10 * 60 };

/** The goal that "In bed by 11" has when it is tracked as a time of day. */
export function deadlineIn(name: string): Understood['goal'] {
  const times = readTimes(DEADLINE.exec(name)?.[1] ?? '');
  const value = closestTime(times, USUAL[isOvernight({ name, overnight: null }) ? 'night' : 'day']);
  return value === undefined ? undefined : { direction: 'byTime', per: 'day', value };
}
