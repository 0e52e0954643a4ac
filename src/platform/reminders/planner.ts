import { dequal } from 'dequal';

import type { Reminder, WhileClosed } from './types';

interface Scheduler {
  now(): number;
  pending(): Promise<Pick<Reminder, 'id' | 'at'>[]>;
  /** Replaces a pending one of the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
}

const LATEST_ALARM_MS = 60 * 60_000;

/** Schedules only changed reminders. The first call schedules them all, since a force stop clears Android's alarms. */
export function planner(system: Scheduler): WhileClosed['plan'] {
  let handed = new Map<string, Reminder>();
  return async (reminders) => {
    const wanted = new Map(reminders.map((reminder) => [reminder.id, reminder]));
    const before = handed;
    handed = new Map();
    for (const { id, at } of await system.pending()) {
      // An inexact alarm may still be about to ring.
      const isRinging = at <= system.now() && at > system.now() - LATEST_ALARM_MS;
      if (!wanted.has(id) && !isRinging) await system.cancel(id);
    }
    for (const reminder of reminders) if (!dequal(reminder, before.get(reminder.id))) await system.schedule(reminder);
    handed = wanted;
  };
}
