import type { Reader } from '@/db/reader';
import type { SavedInputs } from '@/lib/checkins/answers';
import { entryFor } from '@/lib/checkins/checkins';
import { operandKey, type Operand } from '@/lib/formulas/calculation';
import { daysSince, valueAt } from '@/lib/formulas/headline';
import type { Entry } from '@/lib/records';

import { loadLastEntries } from './formulas';
import { loadReadingBefore } from './logging';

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
  return {
    saved: (operand) => valueAt(now, operand.use, sightings.get(operandKey(latest(operand))) ?? null),
    readingsBefore,
    daysAgo: daysSince(at ?? now, now),
  };
}
