import { moveEntries } from '@/actions/move-entries';
import type { App } from '@/context/app';
import { say, translate } from '@/context/language';
import { confirmed } from '@/context/questions';
import type { Tracker } from '@/lib/catalog';
import type { Entry } from '@/lib/records';
import { Problem } from '@/lib/text/problem';

import { commit, perform, type Operation } from './perform';
import { showRefusal } from './refusals';

const moveOperation = (ids: readonly string[], target: Tracker, keepNumbers: boolean): Operation<Entry[]> => ({
  name: { key: 'table.move.operation', params: { count: ids.length } },
  write: (tx) => moveEntries(tx, ids, target.id, { keepNumbers }),
  notice: (moved) => translate('table.move.done', { count: moved.length, tracker: target.name }),
});

/** Moves entries as one undoable step, asking first where their unit doesn't convert to the target's. */
export async function moveEntriesTo(app: App, ids: readonly string[], target: Tracker): Promise<void> {
  try {
    await commit(app, moveOperation(ids, target, false));
  } catch (error) {
    if (!(error instanceof Problem && error.key === 'table.move.otherUnit')) return showRefusal(error);
    const keepsNumbers = await confirmed({
      title: translate('table.move.keepTitle'),
      message: say(error),
      label: translate('table.move.keep'),
    });
    if (keepsNumbers) await perform(app, moveOperation(ids, target, true));
  }
}
