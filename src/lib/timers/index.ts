import { living, type Catalog, type Tracker } from '@/lib/catalog';
import { styleFor } from '@/lib/kinds';
import { STYLES } from '@/lib/kinds/styles';
import type { Stored } from '@/lib/records';

export type Timer = Stored<'timer'>;

export interface RunningTimer {
  timer: Timer;
  tracker: Tracker;
}

/** Whether one tap starts a timer. */
export const isTimed = ({ units }: Catalog, tracker: Tracker): boolean =>
  STYLES[styleFor(tracker, units.get(tracker.unitId))].timed === true;

/** Oldest first, paused ones included. A tracker has two if two devices each started one while apart. */
export function runningTimers({ records, trackerById }: Catalog): RunningTimer[] {
  return living(records, 'timer').flatMap((timer) => {
    const tracker = trackerById.get(timer.trackerId);
    return tracker?.deletedAt === null ? { timer, tracker } : [];
  });
}

export const timerOf = (catalog: Catalog, trackerId: string): Timer | undefined =>
  runningTimers(catalog).find(({ tracker }) => tracker.id === trackerId)?.timer;

/** The milliseconds that it has run, without its pauses. */
export const elapsedOf = ({ at, pausedAt, pausedFor }: Timer, now: number): number =>
  Math.max(0, (pausedAt ?? now) - at - pausedFor);
