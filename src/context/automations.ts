import { create } from 'zustand';

import type { Occurrence } from '@/lib/automations/reminders';
import type { PermissionStatus } from '@/platform/permissions/types';

export interface AnsweredReminder {
  reminder: Occurrence;
  choice: 'open' | 'log';
}

interface AutomationsState {
  /** Shown in the window until they are answered or dismissed: one for each rule at most. */
  reminders: Occurrence[];
  /** A notification response that is waiting for the app's UI to handle it. */
  answered: AnsweredReminder | null;
  hasBacklog: boolean;
}

export const useAutomations = create<AutomationsState>(() => ({ reminders: [], answered: null, hasBacklog: false }));

export function dropReminders(isDone: (reminder: Occurrence) => boolean): void {
  const { reminders } = useAutomations.getState();
  if (reminders.some(isDone)) useAutomations.setState({ reminders: reminders.filter((one) => !isDone(one)) });
}

export const NEEDS = ['reminders', 'geofences'] as const;
export type Need = (typeof NEEDS)[number];

/** Undefined until it is known, and where the device has no such permission. */
export const useAccess = create<Partial<Record<Need, PermissionStatus>>>(() => ({}));
