import type { App } from '@/context/app';
import { remember } from '@/context/history';
import { formatContextOf, translate } from '@/context/language';
import { notify, useNotice } from '@/context/notices';
import type { Transaction } from '@/db/transaction';
import { describeEntry } from '@/lib/entries/describe';
import type { Entry } from '@/lib/records';
import { firstFew } from '@/lib/text/letters';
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
  notice?(result: Result): string | undefined;
}

/** Adds to a notice what automations logged in its wake, so that nothing is logged unseen. */
function withRuleEntries({ store: { catalog } }: App, notice: string, entries: readonly Entry[]): string {
  const told = entries.map((entry) => {
    const tracker = catalog.trackerById.get(entry.trackerId)!;
    if (tracker.hidden) return translate('sets.rules.hiddenEntry');
    return translate('sets.rules.entry', {
      value: describeEntry(formatContextOf(catalog), tracker, entry),
      tracker: tracker.name,
    });
  });
  return told.length > 0 ? translate('sets.rules.logged', { notice, entries: firstFew(told, 3) }) : notice;
}

/** Commits an operation as one undoable step. Throws what the write path refuses. */
export async function commit<Result>(app: App, operation: Operation<Result>): Promise<Result> {
  const { notice: earlier } = useNotice.getState();
  const {
    result: { result, logged, ownCount },
    changes,
  } = await app.store.write(async (tx) => ({
    result: await operation.write(tx),
    logged: tx.logged,
    ownCount: tx.logged.length,
  }));
  if (changes.length === 0) return result;
  const item = { name: operation.name, changes };
  remember(item);
  await queryCache(app).commitShown();
  const notice = operation.notice?.(result);
  if (notice !== undefined) offerUndo(app, item, withRuleEntries(app, notice, logged.slice(ownCount)));
  // Clear an earlier attempt's error, or it would look as if this one had failed.
  else if (earlier?.failure && useNotice.getState().notice === earlier) notify(null);
  return result;
}

/** `commit` for a button or command with no form to show a refusal in. */
export function perform<Result>(app: App, operation: Operation<Result>): Promise<Result | undefined> {
  return commit(app, operation).catch((error: unknown) => void showRefusal(error));
}
