import type { Permission } from '@/platform/permissions/types';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** The button that logs the tracker's default, where it has one. */
  logLabel: string | null;
  snoozeLabel: string;
  /** What the system's settings call these notifications. */
  group: string;
}

/** A time on the wall clock, wherever the phone is. `minute` counts from midnight, and weekday 0 is Sunday. */
export type Timing = { repeat: 'never'; wall: number } | Repeating;

export type Repeating =
  | { repeat: 'daily'; minute: number }
  | { repeat: 'weekly'; weekday: number; minute: number }
  | { repeat: 'monthly'; date: number; minute: number };

export interface PlannedReminder extends Reminder {
  timing: Timing;
}

export interface ReminderAnswer {
  reminderId: string;
  shownAt: number;
  choice: 'open' | 'log' | 'snooze';
}

/** What a phone does for the app while it is closed. */
export interface WhileClosed {
  /** How many reminders can be planned. One that repeats counts once. */
  limit: number;
  /** Replaces the reminders that the system will show at their times. */
  plan(reminders: readonly PlannedReminder[]): Promise<void>;
  /** Asks to be woken now and then. The system decides when. */
  keepWaking(wanted: boolean): Promise<void>;
  /** Call it as the entry file loads. */
  onWake(work: () => Promise<void>): void;
}

export interface Reminders {
  permission: Permission;
  show(reminder: Reminder): Promise<void>;
  /** Call it once: on a phone, as the entry file loads. */
  onAnswer(listener: (answer: ReminderAnswer) => Promise<void>): void;
  whileClosed: WhileClosed | null;
}
