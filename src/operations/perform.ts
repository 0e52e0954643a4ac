import type { App } from '@/context/app';
import { remember } from '@/context/history';
import { notify, useNotice } from '@/context/notices';
import type { Transaction } from '@/db/transaction';
import type { Message } from '@/lib/text/problem';
import { queryCache } from '@/queries/cache';

import { showRefusal } from './refusals';
import { offerUndo } from './undo';

/** Something that the user does to their data. */
export interface Operation<Result> {
  /** Follows "Undo" in the Edit menu. */
  name: Message;
  write(tx: Transaction): Promise<Result>;
  /** Shown in the notice bar, beside Undo. */
  notice?(result: Result): string;
}

/** Commits an operation as one undoable step. Throws what the write path refuses. */
export async function commit<Result>(app: App, operation: Operation<Result>): Promise<Result> {
  const { notice: earlier } = useNotice.getState();
  const { result, changes } = await app.store.write(operation.write);
  if (changes.length === 0) return result;
  const item = { name: operation.name, changes };
  remember(item);
  await queryCache(app).commitShown();
  if (operation.notice) offerUndo(app, item, operation.notice(result));
  // Clear an earlier attempt's error, or it would look as if this one had failed.
  else if (earlier?.failure && useNotice.getState().notice === earlier) notify(null);
  return result;
}

/** `commit` for a button or command with no form to show a refusal in. */
export function perform<Result>(app: App, operation: Operation<Result>): Promise<Result | undefined> {
  return commit(app, operation).catch((error: unknown) => void showRefusal(error));
}
