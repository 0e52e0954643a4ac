import { EVERY_DAY } from '@/lib/goals/schedule';
import { withoutNoise } from '@/lib/numbers/precision';
import { MOST_TIMES_A_DAY } from '@/lib/records/goals';
import { isYesNo, TIMES } from '@/lib/topics/metrics';

import { closing, type Line, type Span } from './line';
import { countIn, findQuantity } from './quantity';
import { takeUnitOf } from './units';
import { DAY_PART, PERIODS, SPELT_NUMBER, TIMES_WORDS } from './words';

const PART = `(?:(?:every|each|in the|at|cada|(?:por|en) las?|al) )?(?:${DAY_PART}|am|pm)`;
const PARTS = closing(`(?<![\\d:] ?)${PART}(?:(?:,? (?:and|y|&) |, | ?/ ?)${PART})+`);
const COUNTED = closing(
  String.raw`(?:(\d+|${SPELT_NUMBER}) ?(?:times|veces|x)|(${[...TIMES_WORDS.keys()].join('|')})) ?(?:${PERIODS.day})`,
);

const EVERY_FEW_HOURS = closing(`(?:every|cada) (\\d+|${SPELT_NUMBER}) ?(?:hours|hrs|horas|h)`);

/** A measurement's readings don't add up, so how many of them a day has belongs to its schedule. */
function takeReadings(line: Line, times: number, found: Span): boolean {
  const { schedule = { weekdays: EVERY_DAY } } = line.understood;
  const isMeasured = line.guess(found.start).metrics[0].aggregation === 'avg';
  if (!isMeasured || 'every' in schedule || !(times >= 1 && times <= MOST_TIMES_A_DAY)) return false;
  line.take('schedule', { ...schedule, ...(times > 1 && { times }) }, found);
  return true;
}

function takeDoses(line: Line, times: number, found: Span): void {
  const dose = findQuantity(line, found.start, line.context.locale.language);
  const goal = { direction: 'atLeast', per: 'day' } as const;
  if (dose?.unit) {
    line.take('usual', dose.value, dose.number);
    line.take('goal', { ...goal, value: withoutNoise(dose.value * times) }, found);
    takeUnitOf(line, dose);
  } else {
    line.take('goal', { ...goal, value: times }, found);
    line.take('unit', TIMES);
  }
}

/** "Amoxicillin every 8 hours" is three doses a day. For a painkiller, those hours are only the shortest gap. */
function readDoseInterval(line: Line): void {
  const found = line.find(EVERY_FEW_HOURS);
  if (!found?.start || line.understood.schedule) return;
  const { traits, metrics } = line.guess(found.start);
  const times = 24 / countIn(line, found.groups[0]!);
  if (traits.has('dose') && isYesNo(metrics[0]) && Number.isInteger(times) && times > 1) takeDoses(line, times, found);
}

/** "Glucose 4 times a day", "Metoprolol 25 mg morning and night". */
export function readTimesADay(line: Line): void {
  readDoseInterval(line);
  const counted = line.find(COUNTED);
  if (counted?.start) {
    const [number = '', word = ''] = counted.groups;
    takeReadings(line, TIMES_WORDS.get(word) ?? countIn(line, number), counted);
  }
  const parts = line.find(PARTS);
  if (!parts?.start) return;
  const times = line.rest.slice(parts.start, parts.end).match(new RegExp(`${PART}\\b`, 'g'))!.length;
  // "Shift: morning, night" lists options.
  const isList =
    /[:([] *$/.test(line.rest.slice(0, parts.start)) || !/ (?:and|y|&) /.test(line.rest.slice(parts.start));
  if (!isList && !takeReadings(line, times, parts)) takeDoses(line, times, parts);
}
