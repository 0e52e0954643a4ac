import type { Reader } from '@/db/reader';
import type { Outlook } from '@/lib/automations/reminder-plan';
import { isMissed, type Occurrence } from '@/lib/automations/reminders';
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
import { setsOwnTime } from '@/lib/kinds';
import { dayStartOf } from '@/lib/kinds/time';
import { dayOf, wallTime, type Moment } from '@/lib/time/days';

import { loadTotals } from './day-totals';
import { loadLatest } from './latest';
import { readRuleState } from './rule-state';

/** Drops `onlyIfUnlogged` reminders whose day already has an entry. */
async function stillWanted(reader: Reader, occurrences: Occurrence[]): Promise<Occurrence[]> {
  const conditional = occurrences.filter(({ rule }) => rule.onlyIfUnlogged);
  if (conditional.length === 0) return occurrences;
  const { dayStart } = reader.catalog;
  const dayFor = ({ moment, target }: Occurrence): number =>
    dayOf(moment, setsOwnTime(target) ? dayStartOf(target, dayStart) : dayStart);
  const targets = [...new Set(conditional.map(({ target }) => target))];
  const days = [...new Set(conditional.map(dayFor))].sort((a, b) => a - b).map((day) => ({ from: day, to: day }));
  const logged = await loadTotals(reader, targets, days);
  const isLogged = (one: Occurrence): boolean => logged.get(one.target.id)!.some(({ day }) => day === dayFor(one));
  return occurrences.filter((one) => !one.rule.onlyIfUnlogged || !isLogged(one));
}

/** What these rules will do next, soonest first, looking `count` occurrences ahead for each. */
export async function loadUpcoming(reader: Reader, rules: readonly ActiveRule[], count: number): Promise<Occurrence[]> {
  const { catalog, clock, sql } = reader;
  const { reminded } = await readRuleState(sql);
  const upcoming = rules.flatMap(({ rule, target }) => {
    const through = rule.action === 'log' ? catalog.records.firing.get(rule.id)?.through : reminded[rule.id];
    const [overdue] = rule.action === 'log' ? dueOccurrences(reader, rule, through) : [];
    if (overdue && isLongOverdue(overdue, clock)) return [];
    return nextOccurrences(rule.cron, count, clock, through).map((moment) => ({ rule, target, moment }));
  });
  upcoming.sort((a, b) => a.moment.at - b.moment.at);
  return stillWanted(reader, upcoming);
}

/** How many occurrences of each time of day are searched for exceptions. */
const LOOK_AHEAD = 60;

/** When these scheduled reminders come round, and which of those times should ring. */
export async function loadOutlook(reader: Reader, rules: readonly ActiveRule[]): Promise<Outlook> {
  const { clock, sql } = reader;
  const { reminded } = await readRuleState(sql);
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
  return { series, wanted: new Set(await stillWanted(reader, fresh)) };
}

export interface DueReminders {
  /** The latest occurrence of each rule that this device has not dealt with. */
  due: Occurrence[];
  /** The due reminders that an entry hasn't made unnecessary. */
  wanted: Occurrence[];
}

export async function loadDueReminders(reader: Reader): Promise<DueReminders> {
  const { catalog, clock, sql } = reader;
  const { reminded, prompted } = await readRuleState(sql);
  const latestOf = ({ rule }: ActiveRule): Moment | undefined => {
    if (rule.trigger === 'schedule') return [...dueOccurrences(reader, rule, reminded[rule.id])].pop();
    const event = prompted[rule.id];
    const start = startedAt(catalog, rule, clock.now()) ?? Infinity;
    return event && event.at >= start && wallTime(event) !== reminded[rule.id] ? event : undefined;
  };
  const due = activeRules(catalog).flatMap((active) => {
    const moment = active.rule.action === 'remind' && latestOf(active);
    return moment ? { ...active, moment } : [];
  });

  const missed = due.filter(({ moment }) => isMissed(moment, clock.now()));
  const answered = await loadAnswered(reader, missed);
  const open = due.filter((one) => !answered.includes(one));
  return { due, wanted: await stillWanted(reader, open) };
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
