import type { Reader } from '@/db/reader';
import type { Transaction } from '@/db/transaction';
import { allRules, ruleTrouble, type ActiveRule, type Rule } from '@/lib/automations/rules';
import { dueOccurrences, isLongOverdue } from '@/lib/automations/schedule';
import type { Locale } from '@/lib/text/locale';
import { wallTime, type Moment } from '@/lib/time/days';

import { fire, noteFiring } from './fire';

type Known = Pick<Reader, 'catalog' | 'clock'>;

export const dueMomentsOf = (known: Known, rule: Rule): Generator<Moment> =>
  dueOccurrences(known, rule, known.catalog.records.firing.get(rule.id)?.through);

interface OverdueSchedule extends ActiveRule {
  /** The oldest occurrence that is not logged yet. */
  since: Moment;
  /** The schedule is so overdue that the user must choose whether to log or skip it. */
  mustAsk: boolean;
}

/** The overdue logging schedules. Those that can't fire are included so that they advance and never backfill. */
export function overdueSchedules(known: Known, locale: Locale): OverdueSchedule[] {
  return allRules(known.catalog).flatMap((rule) => {
    const target = known.catalog.trackerById.get(rule.targetTrackerId);
    const [since] = rule.enabled && rule.action === 'log' ? dueMomentsOf(known, rule) : [];
    if (!since || !target) return [];
    const mustAsk = isLongOverdue(since, known.clock) && !ruleTrouble(known.catalog, rule, locale);
    return { rule, target, since, mustAsk };
  });
}

async function settle(tx: Transaction, behind: readonly OverdueSchedule[], choice: 'log' | 'skip'): Promise<number> {
  let count = 0;
  for (const active of behind) {
    const causes = [...dueMomentsOf(tx, active.rule)].map((moment) => ({ key: `at ${wallTime(moment)}`, moment }));
    if (choice === 'log') count += (await fire(tx, active, causes)).length;
    await noteFiring(tx, active.rule.id, { through: wallTime(causes[causes.length - 1].moment) });
  }
  return count;
}

/** Logs what has come due, each entry at its own time, and counts the entries. Rules that must ask are left waiting. */
export function logDue(tx: Transaction): Promise<number> {
  const recent = overdueSchedules(tx, tx.locale).filter(({ mustAsk }) => !mustAsk);
  return settle(tx, recent, 'log');
}

/** Logs or skips the backlog that the user was asked about. The choice syncs to every device. */
export function settleBacklog(tx: Transaction, choice: 'log' | 'skip'): Promise<number> {
  const waiting = overdueSchedules(tx, tx.locale).filter(({ mustAsk }) => mustAsk);
  return settle(tx, waiting, choice);
}
