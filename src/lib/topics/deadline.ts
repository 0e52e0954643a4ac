import type { Goal } from '@/lib/records';
import { fold } from '@/lib/text/names';
import { closestTime, readTimes } from '@/lib/time/read-time';
import { isOvernight } from '@/lib/trackers/overnight';

const DEADLINE =
  / (?:by|before|at|no later than|antes de(?: las?)?|(?:para|a) las?) (?!20[2-9]\d)((?:\d|noon|mid|medi).*?)\??$/i;
/** What settles whether a bare "7" is in the morning or the evening. */
const USUAL = { night: 23 * 60, evening: 19 * 60, day: 10 * 60 };
const EVENING = /\b(?:dinner|supper|home|leave work|(?:finish|stop)\w* work\w*|cena\w*|casa|salir del? \w+)\b/;

/** The goal that "In bed by 11" has when it is tracked as a time of day. */
export function deadlineIn(name: string): Omit<Goal, 'unitId'> | undefined {
  const folded = fold(name);
  const isEvening = EVENING.test(folded) && !/\b(?:leave|left|salir de) (?:home|casa)\b/.test(folded);
  const usual = USUAL[isOvernight({ name, overnight: null }) ? 'night' : isEvening ? 'evening' : 'day'];
  const [, words] = DEADLINE.exec(folded) ?? [];
  const value = words ? closestTime(readTimes(words), usual) : undefined;
  return value === undefined ? undefined : { direction: 'byTime', per: 'day', value };
}

/** "In bed", since the goal has the time and may change. "Up" alone would be too little. */
export function withoutDeadline(name: string): string {
  const shorter = name.replace(DEADLINE, '');
  return deadlineIn(name) && shorter.length > 2 ? shorter : name;
}
