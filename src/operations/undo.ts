import { revert } from '@/actions/undo';
import type { App } from '@/context/app';
import { useHistory, type UndoItem } from '@/context/history';
import { say, translate } from '@/context/language';
import { notify } from '@/context/notices';

import { showRefusal } from './refusals';

/** Says what a step did, beside a button that undoes it. */
export function offerUndo(app: App, item: UndoItem, text: string): void {
  notify({ text, action: { label: translate('common.undo'), run: () => void undoOrRedo(app, 'undo', item) } });
}

/** Null if all that the step wrote has been changed or erased since. */
async function reversed({ store }: App, item: UndoItem): Promise<UndoItem | null> {
  if ('reverse' in item) return { name: item.name, reverse: await item.reverse() };
  const { changes } = await store.write((tx) => revert(tx, item.changes));
  return changes.length > 0 ? { name: item.name, changes } : null;
}

/** Undoes or redoes a step, by default the latest. */
export async function undoOrRedo(app: App, way: 'undo' | 'redo', chosen?: UndoItem): Promise<void> {
  const stack = useHistory.getState()[way];
  const item = chosen ?? stack.at(-1);
  if (!item || !stack.includes(item)) return;
  const push = (onto: 'undo' | 'redo', pushed: UndoItem): void =>
    useHistory.setState((stacks) => ({ [onto]: [...stacks[onto], pushed] }));

  // Remove the item before awaiting, so that a second press moves on to the next one.
  useHistory.setState({ [way]: stack.filter((other) => other !== item) });
  try {
    const [opposite, step] = [await reversed(app, item), say(item.name)];
    if (!opposite) return notify({ text: translate(`conflicts.overtaken.${way}`, { step }), failure: true });
    push(way === 'undo' ? 'redo' : 'undo', opposite);
    notify({ text: translate(way === 'undo' ? 'common.undone' : 'common.redone', { step }) });
  } catch (error) {
    push(way, item);
    showRefusal(error);
  }
}
