import { router } from 'expo-router';
import { create } from 'zustand';

import type { Transaction } from '@/db/transaction';
import type { Occurrence } from '@/lib/automations/reminders';
import type { Catalog } from '@/lib/catalog';
import { accessTo } from '@/lib/purchases';

import { translate } from './language';
import type { Deed } from './perform';
import { openPurchases } from './refusals';

export interface AnsweredReminder {
  reminder: Occurrence;
  choice: 'open' | 'log';
}

interface AutomationsState {
  /** Shown in the window until they are answered or dismissed: one for each rule at most. */
  reminders: Occurrence[];
  /** An answer to a notification that waits for the app's screen. */
  answered: AnsweredReminder | null;
  hasBacklog: boolean;
}

export const useAutomations = create<AutomationsState>(() => ({ reminders: [], answered: null, hasBacklog: false }));

export function dropReminders(isDone: (reminder: Occurrence) => boolean): void {
  const { reminders } = useAutomations.getState();
  if (reminders.some(isDone)) useAutomations.setState({ reminders: reminders.filter((one) => !isDone(one)) });
}

/** Once the free try is used, this opens Purchases in place of the editor. */
export function openNewRule(catalog: Catalog, tracker?: string): void {
  if (accessTo(catalog, 'automations') === 'locked') openPurchases('automations');
  else router.push({ pathname: '/new-automation', params: tracker ? { tracker } : {} });
}

export const openRule = (id: string): void => router.push({ pathname: '/edit-automation/[id]', params: { id } });

export const switchRuleDeed = (id: string, enabled: boolean): Deed<unknown> => ({
  name: { key: enabled ? 'automations.deeds.turnOn' : 'automations.deeds.turnOff' },
  write: (tx) => tx.update('automation', id, { enabled }),
});

export const deleteRuleDeed = (id: string): Deed<void> => ({
  name: { key: 'automations.deeds.delete' },
  write: (tx) => tx.remove('automation', [id]),
  notice: () => translate('automations.notices.deleted'),
});

/** `write` counts the entries that it logs. */
export const firingDeed = (write: (tx: Transaction) => Promise<number>, missed: boolean): Deed<number> => ({
  name: { key: 'automations.deeds.fire' },
  write,
  notice: (count) => translate(missed ? 'automations.notices.caughtUp' : 'automations.notices.logged', { count }),
});
