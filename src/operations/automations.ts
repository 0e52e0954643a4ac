import { router } from 'expo-router';

import { deleteRule, switchRule } from '@/actions/automations/save';
import { translate } from '@/context/language';
import type { Transaction } from '@/db/transaction';
import type { Catalog } from '@/lib/catalog';
import { accessTo } from '@/lib/purchases';

import type { Operation } from './perform';
import { openPurchases } from './refusals';

/** Once the free try is used, this opens Purchases in place of the editor. */
export function openNewRule(catalog: Catalog, tracker?: string): void {
  if (accessTo(catalog, 'automations') === 'locked') openPurchases('automations');
  else router.push({ pathname: '/new-automation', params: tracker ? { tracker } : {} });
}

export const openRule = (id: string): void => router.push({ pathname: '/edit-automation/[id]', params: { id } });

export const switchRuleOperation = (id: string, enabled: boolean): Operation<unknown> => ({
  name: { key: enabled ? 'automations.operations.turnOn' : 'automations.operations.turnOff' },
  write: (tx) => switchRule(tx, id, enabled),
});

export const deleteRuleOperation = (id: string): Operation<void> => ({
  name: { key: 'automations.operations.delete' },
  write: (tx) => deleteRule(tx, id),
  notice: () => translate('automations.notices.deleted'),
});

/** `write` counts the entries that it logs. */
export const firingOperation = (write: (tx: Transaction) => Promise<number>, missed: boolean): Operation<number> => ({
  name: { key: 'automations.operations.fire' },
  write,
  notice: (count) => translate(missed ? 'automations.notices.caughtUp' : 'automations.notices.logged', { count }),
});
