import { checkedEntry } from '@/actions/entries';
import type { DueReminders } from '@/db/repos/reminders';
import { changeRuleState } from '@/db/repos/rule-state';
import type { Transaction } from '@/db/transaction';
import type { Occurrence } from '@/lib/automations/reminders';
import { oneTapValue } from '@/lib/entries/rules';
import type { Entry } from '@/lib/records';
import { HOUR, MINUTE, momentAt, wallTime, type Moment } from '@/lib/time/days';

import { noteFiring, occurrenceId } from './fire';

/** Keeps these reminders from coming up again on this device. */
export async function noteReminded(tx: Transaction, { due, wanted }: DueReminders): Promise<void> {
  const fresh = due.filter(({ snoozedUntil }) => !snoozedUntil);
  const marks = Object.fromEntries(fresh.map(({ rule, moment }) => [rule.id, wallTime(moment)]));
  await changeRuleState(tx.sql, ({ reminded, snoozed }) => {
    // A snooze ends when it rings, or when a later reminder of its rule does.
    const ended = due.filter(
      ({ rule, moment, snoozedUntil }) => snoozedUntil ?? moment.at > (snoozed[rule.id]?.moment.at ?? Infinity),
    );
    return {
      reminded: { ...reminded, ...marks },
      snoozed: { ...snoozed, ...Object.fromEntries(ended.map(({ rule }) => [rule.id, undefined])) },
    };
  });
  for (const { rule, moment } of wanted) await noteFiring(tx, rule.id, { at: moment.at });
}

/** Logs the tracker's default for a reminder: once, however often and on however many devices it is answered. */
export async function logDefault(tx: Transaction, reminder: Occurrence, moment?: Moment): Promise<Entry[]> {
  const { rule, target } = reminder;
  const id = occurrenceId(rule.id, `answer ${wallTime(reminder.moment)}`);
  const fields = checkedEntry(tx, { trackerId: target.id, ...oneTapValue(target), moment, origin: 'automation' });
  const entries = await tx.createOnce('entry', [{ id, fields }], 0);
  tx.logged.push(...entries);
  return entries;
}

/** Has a reminder ring again in an hour, on this device. */
export function snoozeReminder(tx: Transaction, { rule, moment: { at, utcOffset } }: Occurrence): Promise<void> {
  const snooze = {
    moment: { at, utcOffset },
    snoozedUntil: momentAt(Math.floor(tx.now / MINUTE) * MINUTE + HOUR, tx.clock),
  };
  return changeRuleState(tx.sql, ({ snoozed }) => ({ snoozed: { ...snoozed, [rule.id]: snooze } }));
}
