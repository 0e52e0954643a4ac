import { loadEntry } from '@/db/repos/entry';
import type { Transaction } from '@/db/transaction';
import { numberIn, valueForKind } from '@/lib/entries/rules';
import type { Entry } from '@/lib/records';
import { Problem, refuseInvalid } from '@/lib/text/problem';
import { elapsedOf, timerOf, type Timer } from '@/lib/timers';
import { entryMomentOf, SECOND, timedAmount, withStart } from '@/lib/timers/rules';
import { momentAt, type Moment } from '@/lib/time/days';

import { checkedEntry, editEntry, livingTracker, type EntryDraft } from './entries';

/** Another device may have stopped it since it was drawn. */
function livingTimer(tx: Transaction, id: string): Timer {
  const timer = tx.catalog.records.timer.get(id);
  if (timer?.deletedAt !== null) throw new Problem('timers.problem.gone');
  return timer;
}

/** A tracker whose timer is already running keeps that one. */
export async function startTimer(tx: Transaction, trackerId: string): Promise<Timer> {
  const { id } = livingTracker(tx, trackerId);
  return timerOf(tx.catalog, id) ?? tx.create('timer', { trackerId: id, ...momentAt(tx.now, tx.clock) });
}

export function pauseTimer(tx: Transaction, id: string): Promise<Timer> {
  return tx.update('timer', id, { pausedAt: livingTimer(tx, id).pausedAt ?? tx.now });
}

export function resumeTimer(tx: Transaction, id: string): Promise<Timer> {
  const { pausedAt, pausedFor } = livingTimer(tx, id);
  return tx.update('timer', id, { pausedAt: null, pausedFor: pausedFor + Math.max(0, tx.now - (pausedAt ?? tx.now)) });
}

export function correctStart(tx: Transaction, id: string, start: Moment): Promise<Timer> {
  const moved = withStart(livingTimer(tx, id), start, tx.now);
  refuseInvalid({ start: moved ? undefined : { key: 'timers.problem.startAhead' } });
  return tx.update('timer', id, { at: start.at, utcOffset: start.utcOffset, pausedFor: moved?.pausedFor });
}

export const discardTimer = (tx: Transaction, id: string): Promise<void> => tx.remove('timer', [id]);

/** What the user gave when stopping. An amount replaces the time that was measured. */
export type TimerResult = Omit<EntryDraft, 'trackerId' | 'moment' | 'sessionId'>;

/** Logs the run under the timer's own id, so that it makes one entry however many devices stop it. */
export async function stopTimer(tx: Transaction, id: string, given: TimerResult = {}): Promise<Entry> {
  const timer = livingTimer(tx, id);
  const tracker = livingTracker(tx, timer.trackerId);
  await discardTimer(tx, id);
  const earlier = await loadEntry(tx, id);
  if (earlier?.deletedAt === null) return editEntry(tx, id, given);

  const elapsed = elapsedOf(timer, tx.now);
  const typed = numberIn(tx.catalog, valueForKind(tracker, given), 's');
  const fields = checkedEntry(tx, {
    trackerId: tracker.id,
    value: timedAmount(tx.catalog, tracker, elapsed),
    ...given,
    moment: entryMomentOf(timer, tracker, typed === null ? elapsed : typed * SECOND, tx.clock),
  });
  // A bare stop's stamp falls as it gets later, so the first of two wins, and anything that was typed beats both.
  const isBare = Object.values(given).every((part) => part === undefined);
  const stamp = isBare ? Math.max(0, timer.at - Math.abs(tx.now - timer.at)) : tx.now;
  const [created] = await tx.createOnce('entry', [{ id, fields }], stamp);
  // An earlier stop was undone, and its entry deleted or even erased.
  const entry = created ?? (await (earlier ? tx.put('entry', id, fields) : tx.create('entry', fields)));
  tx.logged.push(entry);
  return entry;
}
