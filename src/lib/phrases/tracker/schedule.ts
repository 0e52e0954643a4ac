import { range } from 'd3-array';

import { EVERY_DAY } from '@/lib/goals/schedule';
import type { TrackerSchedule } from '@/lib/records';
import { LONGEST_INTERVAL } from '@/lib/records/goals';
import { isYesNo } from '@/lib/topics/metrics';

import { closing, OPENING, type Line } from './line';
import { countIn } from './quantity';
import { ANY_SPAN, DAY_PART, periodMatched, SPELT_NUMBER } from './words';

/** From Sunday on. */
const WEEKDAYS = [
  'sun(?:days?)?|dom(?:ingos?)?',
  'mon(?:days?)?|lun(?:es)?',
  'tue(?:s(?:days?)?)?|mar(?:tes)?',
  'wed(?:s|nesdays?)?|mie(?:r(?:coles)?)?',
  'thu(?:rs?|rsdays?)?|jue(?:ves)?',
  'fri(?:days?)?|vie(?:r(?:nes)?)?',
  'sat(?:urdays?)?|sab(?:ados?)?',
];
const WEEKDAY = String.raw`(?:${WEEKDAYS.join('|')})\b\.?`;
const THROUGH = ' ?[-–] ?| (?:to|through|thru|till?|al?|hasta) ';
const AND = ' ?[,/&+] ?(?:and |y )?| (?:and |y (?:los )?)?';
const LEAD = '(?:only )?(?:on|every|each|cada|(?:todos )?los|de|from) ';
const LISTED = new RegExp(`${OPENING}(${LEAD})?(${WEEKDAY}(?:(?:${THROUGH}|${AND})${WEEKDAY})*)`, 'u');
const LIST_PARTS = new RegExp(String.raw`\b(?:${WEEKDAYS.map((day) => `(${day})`).join('|')})\b`, 'g');
const RUN = new RegExp(`^${WEEKDAY}(?:${THROUGH})${WEEKDAY}$`);

const named = (words: string): RegExp => new RegExp(String.raw`(?<=\S[\s,(]+)(?:${words})\b`, 'u');
const NAMED_DAYS: [RegExp, number[]][] = [
  [
    named(
      '(?:on )?(?:week|work) ?days|(?:every|each) (?:week|work) ?day|entre semana|(?:en |los )?dias laborables|m-f|l-v',
    ),
    [1, 2, 3, 4, 5],
  ],
  [
    named(
      '(?:(?:on|at) (?:the )?)?weekends|(?:every|each|on the|at the) weekend|(?:los )?(?:fines de semana|findes)|cada fin de semana',
    ),
    [0, 6],
  ],
  [named('m[/ -]?w[/ -]?f|l[/ -]?x[/ -]?v'), [1, 3, 5]],
  [named('(?:as|when|if) needed|prn|si hace falta|a demanda'), []],
];

// "3 times every 2 weeks" is no interval.
const EVERY_SO_MANY = new RegExp(
  String.raw`${OPENING}(?<!(?:times|twice|veces) )(?:(?:once|una vez) )?(?:every|cada) (other |\d+ ?|(?:${SPELT_NUMBER}) )(?:${ANY_SPAN})\b`,
  'u',
);
const NAMED_INTERVALS: [RegExp, TrackerSchedule][] = [
  [
    named('(?:on )?alternate days|(?:un )?dia si,? (?:y )?(?:un )?(?:dia|otro) no|(?:en )?dias alternos'),
    { every: 2, unit: 'day' },
  ],
  [named('fortnightly|every fortnight'), { every: 2, unit: 'week' }],
];
const EVERY_ONE = closing(`(?:every ?|each |cada |tod[oa]s l[oa]s )(?:${ANY_SPAN})`);
const EVERY_PART = closing(`(?<=\\S +)(?:every|each|cada|todas las|por las) (${DAY_PART})`);
const ADVERB = closing(
  '(daily|a diario|diariamente)|(weekly|semanalmente)|(monthly|mensualmente)|(yearly|annually|anualmente)',
);

function readWeekdays(line: Line): void {
  const found = line.find(LISTED);
  if (!found) return;
  const [lead, list = ''] = found.groups;
  const days = [...list.matchAll(LIST_PARTS)].map(([, ...groups]) => groups.findIndex(Boolean));
  // "Meatless Monday", "Sunday roast" and "Agua de mar" are names.
  const isOneNamed =
    /days$|[oa]s$/.test(list) || (lead !== undefined && !/^(?:de|from) /.test(lead) && list.length > 4);
  if (days.length === 1 && (!isOneNamed || found.start === 0)) return;
  const weekdays = RUN.test(list) ? range(((days[1] - days[0] + 7) % 7) + 1).map((step) => (days[0] + step) % 7) : days;
  line.take('schedule', { weekdays: EVERY_DAY.filter((day) => weekdays.includes(day)) }, found);
}

function readInterval(line: Line): void {
  const found = line.find(EVERY_SO_MANY);
  if (!found) return;
  const [count = '', ...spans] = found.groups;
  const every = count === 'other ' ? 2 : countIn(line, count);
  if (Number.isInteger(every) && every >= 1 && every <= LONGEST_INTERVAL)
    line.take('schedule', { every, unit: periodMatched(spans) }, found);
}

function readNamed(line: Line): void {
  const all = [...NAMED_DAYS.map(([pattern, weekdays]) => [pattern, { weekdays }] as const), ...NAMED_INTERVALS];
  for (const [pattern, schedule] of all) {
    const found = line.find(pattern);
    if (found) return line.take('schedule', schedule, found);
  }
}

/** "Mon Wed Fri", "on weekdays", "every 3 months", "cada 3 días". */
export function readSchedule(line: Line): void {
  for (const rule of [readInterval, readNamed, readWeekdays]) if (!line.understood.schedule) rule(line);
}

/** "Water the plants every week". After an amount, those words were a goal's period. */
export function readEveryPeriod(line: Line): void {
  const { isAction, traits, metrics } = line.guess();
  // "Rent monthly" says what the amount is for, and not when to log it.
  const isRoutine = isAction || traits.has('dose') || isYesNo(metrics[0]) || metrics[0].aggregation === 'avg';
  const found = line.find(EVERY_ONE) ?? line.find(EVERY_PART) ?? (isRoutine ? line.find(ADVERB) : null);
  if (!found || line.understood.schedule) return;
  const unit = periodMatched(found.groups);
  line.take('schedule', unit === 'day' ? { weekdays: EVERY_DAY } : { every: 1, unit }, found);
}
