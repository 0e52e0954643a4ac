import { DAY, HOUR, MINUTE } from '@/lib/time/days';

import type { PlannedReminder, Timing, WhileClosed } from './types';

interface Pending {
  id: string;
  fingerprint: unknown;
  /** The wall time of one that doesn't repeat, and otherwise NaN. */
  wall: number;
}

interface Scheduler {
  wallNow(): number;
  pending(): Promise<Pending[]>;
  /** Replaces a pending one of the same id. */
  schedule(reminder: PlannedReminder, fingerprint: string): Promise<void>;
  cancel(id: string): Promise<void>;
}

/** An inexact alarm can be an hour late, and would never ring if it were cancelled or set again meanwhile. */
function mayStillRing(timing: Timing, wallNow: number): boolean {
  const since = timing.repeat === 'never' ? wallNow - timing.wall : (wallNow - timing.minute * MINUTE) % DAY;
  return since >= 0 && since < HOUR;
}

/** Schedules what changed. It also sets each one again after a start, since a force stop clears Android's alarms. */
export function planner(system: Scheduler): WhileClosed['plan'] {
  const setSinceStart = new Set<string>();
  return async (reminders) => {
    const wanted = new Set(reminders.map(({ id }) => id));
    const held = new Map<string, unknown>();
    for (const { id, fingerprint, wall } of await system.pending()) {
      if (wanted.has(id)) held.set(id, fingerprint);
      else if (!mayStillRing({ repeat: 'never', wall }, system.wallNow())) await system.cancel(id);
    }
    for (const reminder of reminders) {
      const fingerprint = JSON.stringify(reminder);
      const isSet = setSinceStart.has(reminder.id) || mayStillRing(reminder.timing, system.wallNow());
      if (isSet && held.get(reminder.id) === fingerprint) continue;
      await system.schedule(reminder, fingerprint);
      setSinceStart.add(reminder.id);
    }
  };
}
