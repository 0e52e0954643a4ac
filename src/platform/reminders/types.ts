import type { Permission } from '@/platform/permissions/types';

export interface Reminder {
  id: string;
  at: number;
  title: string;
  body: string;
  /** The button that logs the tracker's default, where it has one. */
  logLabel: string | null;
  /** What the system's settings call these notifications. */
  group: string;
}

export interface ReminderAnswer {
  reminderId: string;
  choice: 'open' | 'log';
}

/** What a phone does for the app while it is closed. */
export interface WhileClosed {
  /** How many reminders can be planned. */
  limit: number;
  /** Replaces the reminders that the system will show at their times. */
  plan(reminders: readonly Reminder[]): Promise<void>;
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
