import { eraseUndone } from '@/actions/erase-undone';
import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { notify, notifyFailure } from '@/context/notices';
import { ask, type Question } from '@/context/questions';
import type { Transaction } from '@/db/transaction';

export interface Erasure extends Pick<Question, 'title' | 'message'> {
  write(tx: Transaction): Promise<void>;
}

/** Erasing has no Undo, so it asks first. */
export async function eraseIfSure({ store }: App, { write, ...question }: Erasure): Promise<void> {
  const erase = { value: 'erase', label: translate('trackers.deleted.erase'), destructive: true };
  if (!(await ask({ ...question, answers: [erase] }))) return;
  const erasing = store.write(async (tx) => {
    await eraseUndone(tx);
    await write(tx);
  });
  await erasing.then(() => notify({ text: translate('trackers.notices.erased') }), notifyFailure);
}
