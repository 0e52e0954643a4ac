import { router } from 'expo-router';
import { create } from 'zustand';

import type { Transaction } from '@/db/transaction';
import type { Occurrence } from '@/lib/automations/reminders';
import type { Catalog } from '@/lib/catalog';
import { accessTo } from '@/lib/purchases';

import { translate } from './language';
import type { Operation } from './perform';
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

export const switchRuleOperation = (id: string, enabled: boolean): Operation<unknown> => ({
  name: { key: enabled ? 'automations.operations.turnOn' : 'automations.operations.turnOff' },
  write: (tx) => tx.update('automation', id, { enabled }),
});

export const deleteRuleOperation = (id: string): Operation<void> => ({
  name: { key: 'automations.operations.delete' },
  write: (tx) => tx.remove('automation', [id]),
  notice: () => translate('automations.notices.deleted'),
});

/** `write` counts the entries that it logs. */
export const firingOperation = (write: (tx: Transaction) => Promise<number>, missed: boolean): Operation<number> => ({
  name: { key: 'automations.operations.fire' },
  write,
  notice: (count) => translate(missed ? 'automations.notices.caughtUp' : 'automations.notices.logged', { count }),
});
