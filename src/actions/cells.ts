import type { Transaction } from '@/db/transaction';
import { placeEntry } from '@/lib/entries/place';
import { setsOwnTime } from '@/lib/kinds';
import { dayOf, momentAt, noonOf } from '@/lib/time/days';
import type { CellChange } from '@/lib/week/plans';

import { deleteEntries, editEntry, logEntry } from './entries';
import { skipDays, unskipDay } from './pauses';
import { logSession } from './sessions';

async function changeCell(
  tx: Transaction,
  { row, day, removeIds, edits = [], adds = [], skips }: CellChange,
): Promise<void> {
  const { tracker, pair } = row;
  if (skips !== undefined) await (skips ? skipDays(tx, tracker.id, [day]) : unskipDay(tx, tracker.id, day));
  if (removeIds?.length) await deleteEntries(tx, removeIds);

  const now = momentAt(tx.now, tx.clock);
  const moment = day === dayOf(now, tx.catalog.dayStart) ? now : noonOf(day, tx.clock);
  for (const { id, value } of edits) {
    const placed = setsOwnTime(tracker) ? placeEntry(tx, tracker, value.value, moment, true) : undefined;
    await editEntry(tx, id, { ...value, ...placed });
  }
  for (const [first, second] of adds) {
    if (pair)
      await logSession(tx, pair.checkinId, { values: { [pair.first.id]: first, [pair.second.id]: second }, moment });
    else await logEntry(tx, { ...first, trackerId: tracker.id, moment });
  }
}

/** Writes to cells of the week sheet. Today's entries are logged now, and an earlier day's at its noon. */
export async function changeCells(tx: Transaction, changes: readonly CellChange[]): Promise<void> {
  for (const change of changes) await changeCell(tx, change);
}
