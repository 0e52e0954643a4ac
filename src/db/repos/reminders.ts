import { extent } from 'd3-array';

import type { Reader } from '@/db/reader';
import { keepsQuiet } from '@/lib/automations/quiet';
import type { UpcomingReminders } from '@/lib/automations/reminder-plan';
import { isMissed, ringsAt, type Occurrence } from '@/lib/automations/reminders';
import { activeRules, type ActiveRule } from '@/lib/automations/rules';
import {
  cycleOf,
  dueOccurrences,
  isLongOverdue,
  nextOccurrences,
  patternsIn,
  trusted,
} from '@/lib/automations/schedule';
import { startedAt } from '@/lib/automations/start';
import { judgeDay } from '@/lib/goals/judge';
import { setsOwnTime } from '@/lib/kinds';
import { dayStartOf } from '@/lib/kinds/time';
import type { Region } from '@/lib/text/locale';
import { calendarNow } from '@/lib/time/calendar';
import { dayOf, wallTime, type Day, type Moment } from '@/lib/time/days';

import { loadHistories } from './day-history';
import { loadLatest } from './latest';
import { readRuleState, type RuleState } from './rule-state';

/** Drops the reminders that should keep quiet. Each is judged as its day will stand if nothing more is logged. */
async function stillWanted(reader: Reader, occurrences: Occurrence[], region: Region): Promise<Occurrence[]> {
  const reminders = occurrences.filter(({ rule }) => rule.action === 'remind');
  if (reminders.length === 0) return occurrences;
  const { dayStart, weekStart } = calendarNow(reader.catalog, reader.clock, region);
  const dayFor = ({ moment, target }: Occurrence): Day =>
    dayOf(moment, setsOwnTime(target) ? dayStartOf(target, dayStart) : dayStart);
  const targets = [...new Set(reminders.map(({ target }) => target))];
  const [from = 0, to = 0] = extent(reminders, dayFor);
  const histories = await loadHistories(reader, targets, { from, to }, weekStart);
  return occurrences.filter((one) => {
    if (one.rule.action !== 'remind') return true;
    const today = dayFor(one);
    return !keepsQuiet(one.rule, judgeDay(histories[targets.indexOf(one.target)], today, { today, weekStart }));
  });
}

/** The reminders that were put off. One that rings again after midnight is still for its own day. */
function snoozedOf(rules: readonly ActiveRule[], snoozed: RuleState['snoozed']): Occurrence[] {
  return rules.flatMap((active) => {
    const snooze = snoozed[active.rule.id];
    return snooze && active.rule.action === 'remind' ? { ...active, ...snooze } : [];
  });
}

async function unanswered(reader: Reader, reminders: Occurrence[]): Promise<Occurrence[]> {
  const answered = await loadAnswered(reader, reminders);
  return reminders.filter((one) => !answered.includes(one));
}

/** What these rules will do next, soonest first, looking `count` occurrences ahead for each. */
export async function loadUpcoming(
  reader: Reader,
  rules: readonly ActiveRule[],
  count: number,
  region: Region,
): Promise<Occurrence[]> {
  const { catalog, clock, sql } = reader;
  const { reminded } = await readRuleState(sql);
  const upcoming = rules.flatMap(({ rule, target }) => {
    const through = rule.action === 'log' ? catalog.records.firing.get(rule.id)?.through : reminded[rule.id];
    const [overdue] = rule.action === 'log' ? dueOccurrences(reader, rule, through) : [];
    if (overdue && isLongOverdue(overdue, clock)) return [];
    return nextOccurrences(rule.cron, count, clock, through).map((moment) => ({ rule, target, moment }));
  });
  upcoming.sort((a, b) => a.moment.at - b.moment.at);
  return stillWanted(reader, upcoming, region);
}

/** How many occurrences of each time of day are searched for exceptions. */
const LOOK_AHEAD = 60;

/** When these reminders come round, and which of those times should ring. */
export async function loadUpcomingReminders(
  reader: Reader,
  rules: readonly ActiveRule[],
  region: Region,
): Promise<UpcomingReminders> {
  const { clock, sql } = reader;
  const { reminded, snoozed } = await readRuleState(sql);
  const series = rules.flatMap(({ rule, target }) =>
    patternsIn(rule.cron).map((pattern) => ({
      cycle: cycleOf(pattern),
      occurrences: nextOccurrences(pattern, LOOK_AHEAD, clock).map((moment) => ({ rule, target, moment })),
    })),
  );
  // After a flight west, a time that has already rung comes round again.
  const fresh = series
    .flatMap(({ occurrences }) => occurrences)
    .filter(({ rule, moment }) => wallTime(moment) > trusted(reminded[rule.id], clock));
  const putOff = await unanswered(
    reader,
    snoozedOf(rules, snoozed).filter((one) => ringsAt(one).at > clock.now()),
  );
  return {
    series: [...series, { cycle: null, occurrences: putOff }],
    wanted: new Set(await stillWanted(reader, [...fresh, ...putOff], region)),
  };
}

export interface DueReminders {
  /** The latest occurrence of each rule that this device has not dealt with. */
  due: Occurrence[];
  /** The due reminders that an entry hasn't made unnecessary. */
  wanted: Occurrence[];
}

export async function loadDueReminders(reader: Reader, region: Region): Promise<DueReminders> {
  const { catalog, clock, sql } = reader;
  const { reminded, prompted, snoozed } = await readRuleState(sql);
  const latestOf = ({ rule }: ActiveRule): Moment | undefined => {
    if (rule.trigger === 'schedule') return [...dueOccurrences(reader, rule, reminded[rule.id])].pop();
    const event = prompted[rule.id];
    const start = startedAt(catalog, rule, clock.now()) ?? Infinity;
    return event && event.at >= start && wallTime(event) !== reminded[rule.id] ? event : undefined;
  };
  const fresh = activeRules(catalog).flatMap((active) => {
    const moment = active.rule.action === 'remind' && latestOf(active);
    return moment ? { ...active, moment } : [];
  });
  const again = snoozedOf(activeRules(catalog), snoozed).filter(
    (one) => ringsAt(one).at <= clock.now() && !fresh.some(({ rule }) => rule === one.rule),
  );
  const due = [...fresh, ...again];

  const missed = due.filter(({ moment }) => isMissed(moment, clock.now()));
  const answered = await loadAnswered(reader, missed);
  const open = due.filter((one) => !answered.includes(one));
  return { due, wanted: await stillWanted(reader, open, region) };
}

/** The reminders whose tracker has an entry from their time or later. */
export async function loadAnswered(reader: Reader, reminders: readonly Occurrence[]): Promise<Occurrence[]> {
  const targets = reminders.map(({ target }) => target);
  const latest = await loadLatest(reader, targets);
  // A time of day is dated before it is logged.
  return reminders.filter(
    ({ target, moment }) =>
      (latest.get(target.id)?.[setsOwnTime(target) ? 'writtenAt' : 'at'] ?? -Infinity) >= moment.at,
  );
}
