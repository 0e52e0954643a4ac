import type { Transaction } from '@/db/transaction';
import { daysOfPause, pausesOf, type Pause } from '@/lib/goals/plans';
import { refuseInvalid } from '@/lib/text/problem';
import { inRange, type Day, type DayRange } from '@/lib/time/days';

import { livingTracker } from './entries';

export type PauseDraft = Pick<Pause, 'trackerId' | 'from' | 'to'>;

/** Pauses one tracker, or with a null id all of them. The days may be past, or still to come. */
export function addPause(tx: Transaction, { trackerId, from, to }: PauseDraft): Promise<Pause> {
  refuseInvalid({ to: to !== null && to < from ? { key: 'goals.endsTooEarly' } : undefined });
  return tx.create('pause', { trackerId: trackerId && livingTracker(tx, trackerId).id, reason: 'paused', from, to });
}

/** Makes `day` the first that is no longer off. The days before it stay as they were. */
export async function endPause(tx: Transaction, { id, from }: Pause, day: Day): Promise<void> {
  if (from < day) await tx.update('pause', id, { to: day - 1 });
  else await removePause(tx, id);
}

export const removePause = (tx: Transaction, id: string): Promise<void> => tx.remove('pause', [id]);

const skipsOf = (tx: Transaction, trackerId: string): Pause[] =>
  pausesOf(tx.catalog, livingTracker(tx, trackerId)).filter(({ reason }) => reason === 'skipped');

/** Skips days, with one record for each unbroken run. Those that are skipped already are passed over. */
export function skipDays(tx: Transaction, trackerId: string, days: readonly Day[]): Promise<Pause[]> {
  const skipped = skipsOf(tx, trackerId).map(daysOfPause);
  const runs: DayRange[] = [];
  for (const day of [...new Set(days)].sort((a, b) => a - b)) {
    if (skipped.some((range) => inRange(day, range))) continue;
    const run = runs.at(-1);
    if (run?.to === day - 1) run.to = day;
    else runs.push({ from: day, to: day });
  }
  const { id } = livingTracker(tx, trackerId);
  return tx.createMany(
    'pause',
    runs.map((run) => ({ ...run, trackerId: id, reason: 'skipped' as const })),
  );
}

export async function unskipDay(tx: Transaction, trackerId: string, day: Day): Promise<void> {
  for (const skip of skipsOf(tx, trackerId).filter((one) => inRange(day, daysOfPause(one)))) {
    await endPause(tx, skip, day);
    if (skip.to !== day) await tx.create('pause', { trackerId, reason: 'skipped', from: day + 1, to: skip.to });
  }
}
