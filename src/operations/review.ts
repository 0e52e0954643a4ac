import { dismissAlert, dismissConflict, restoreAlerted, takeLostValue } from '@/actions/review';
import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { notifyFailure } from '@/context/notices';
import { confirmed } from '@/context/questions';
import type { Transaction } from '@/db/transaction';
import type { AlertItem, ConflictItem, ReviewItem } from '@/lib/review/items';
import { clipped } from '@/lib/text/letters';
import { MAX_NAME_LENGTH } from '@/lib/text/names';

import type { Operation } from './perform';

export const takeLostValueOperation = ({ conflict, words }: ConflictItem): Operation<void> => ({
  name: { key: 'conflicts.takeStep' },
  write: (tx) => takeLostValue(tx, conflict),
  notice: () => translate('conflicts.taken', { value: clipped(words.lost, MAX_NAME_LENGTH) }),
});

export const restoreAlertedOperation = ({ alert, subject: { name } }: AlertItem): Operation<void> => ({
  name: { key: 'conflicts.restoreStep', params: { name } },
  write: (tx) => restoreAlerted(tx, alert),
  notice: () => translate('trackers.notices.restored', { name }),
});

/** Dismissing has no Undo, so it asks first if there are several. */
export async function dismissItems({ store }: App, items: readonly ReviewItem[]): Promise<void> {
  const question = {
    title: translate('conflicts.askDismissAll'),
    message: translate('conflicts.askDismissAllText'),
    label: translate('conflicts.dismissAll'),
    destructive: true,
  };
  if (items.length > 1 && !(await confirmed(question))) return;
  const dismiss = async (tx: Transaction): Promise<void> => {
    for (const item of items)
      await ('alert' in item ? dismissAlert(tx, item.alert) : dismissConflict(tx, item.conflict));
  };
  await store.write(dismiss).catch(notifyFailure);
}
