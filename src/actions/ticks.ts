import { loadJudgements } from '@/db/repos/day-history';
import { loadDayEntries } from '@/db/repos/day-log';
import type { Transaction } from '@/db/transaction';
import { idsOf } from '@/lib/collections';
import { isTicked } from '@/lib/goals/status';
import { measureOf } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import { calendarNow, todayOf } from '@/lib/time/calendar';
import { dayOf, noonOf, type Day, type DayRange } from '@/lib/time/days';

import { deleteEntries, livingTracker, logEntry, type EntryDraft } from './entries';

/** Whether a draft is a yes for a day that has its yes already. */
export async function isAlreadyTicked(tx: Transaction, draft: EntryDraft): Promise<boolean> {
  const tracker = livingTracker(tx, draft.trackerId);
  if (measureOf(tracker) !== 'yes' || !draft.value) return false;
  const calendar = calendarNow(tx.catalog, tx.clock, tx.locale);
  const day = draft.moment ? dayOf(draft.moment, calendar.dayStart) : calendar.today;
  const [judgement] = await loadJudgements(tx, [tracker], day, calendar);
  return isTicked(tracker, judgement);
}

/** Whether a button's or a link's yes would add nothing. One that brings a note does. */
export const isRepeatedYes = async (tx: Transaction, draft: EntryDraft): Promise<boolean> =>
  !draft.note && isAlreadyTicked(tx, draft);

/** Logs the same value on each of some days. Today's is logged now, and a day that has its yes is passed over. */
export async function logOnDays(tx: Transaction, draft: EntryDraft, { from, to }: DayRange): Promise<Entry[]> {
  const today = todayOf(tx);
  const entries: Entry[] = [];
  for (let day = from; day <= to; day++) {
    const dated = { ...draft, moment: day === today ? undefined : noonOf(day, tx.clock) };
    if (!(await isAlreadyTicked(tx, dated))) entries.push(await logEntry(tx, dated));
  }
  return entries;
}

/** Deletes a day's yeses. */
export async function untick(tx: Transaction, trackerId: string, day: Day): Promise<void> {
  const entries = await loadDayEntries(tx, [livingTracker(tx, trackerId)], day);
  await deleteEntries(tx, idsOf(entries.filter(({ value }) => value)));
}
