import type { Reader } from '@/db/reader';
import type { SavedInputs } from '@/lib/checkins/answers';
import { entryFor } from '@/lib/checkins/checkins';
import type { LoggedAmount } from '@/lib/checkins/occasions';
import { operandKey, type Operand } from '@/lib/formulas/calculation';
import { daysSince, valueAt } from '@/lib/formulas/headline';
import { measureOf } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import { ALL_DAYS } from '@/lib/time/days';

import { loadLastEntries } from './formulas';
import { loadReadingBefore } from './meters';
import { loadOccasions } from './occasions';

/** What a formula on a check-in's form needs from the database. `own` are the entries that the form is correcting. */
export async function loadBackground(
  reader: Reader,
  operands: readonly Operand[],
  at: number | undefined,
  own: readonly Entry[],
): Promise<SavedInputs> {
  const now = reader.clock.now();
  // The form's own time will be the latest, so the one before it is simply the last that was saved.
  const latest = ({ tracker, use }: Operand): Operand => ({ tracker, use });
  const sightings = await loadLastEntries(reader, operands.map(latest));
  const readingsBefore = new Map<string, number | null>();
  for (const { tracker } of operands) {
    if (tracker.meter)
      readingsBefore.set(tracker.id, await loadReadingBefore(reader, tracker, at, entryFor(own, tracker)?.id));
  }
  const pending = new Map<string, number>();
  const isEarlier = (logged: LoggedAmount): boolean =>
    logged.at <= (at ?? now) && !own.some(({ sessionId }) => sessionId === logged.sessionId);
  for (const group of new Set(operands.map(({ together }) => together))) {
    if (!group?.some(({ meter }) => meter)) continue;
    const occasions = await loadOccasions(reader, group, ALL_DAYS, isEarlier);
    for (const [place, tracker] of group.entries())
      if (measureOf(tracker) === 'sum') pending.set(tracker.id, occasions.pending[place].sum);
  }
  return {
    pending,
    saved: (operand) => valueAt(now, operand.use, sightings.get(operandKey(latest(operand))) ?? null),
    readingsBefore,
    daysAgo: daysSince(at ?? now, now),
  };
}
