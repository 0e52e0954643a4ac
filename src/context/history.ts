import { create } from 'zustand';

import { revert } from '@/actions/undo';
import type { Change } from '@/db/transaction';
import type { Message } from '@/lib/problem';

import type { App } from './app';
import { say, translate } from './language';
import { notify } from './notices';
import { showRefusal } from './refusals';

const STEPS_KEPT = 100;

export interface Step {
  /** Follows "Undo" in the Edit menu: "Delete 3 Entries". */
  name: Message;
  changes: readonly Change[];
}

/** This run's undo and redo stacks, latest last. */
export const useHistory = create<{ undo: Step[]; redo: Step[] }>(() => ({ undo: [], redo: [] }));

export function remember(step: Step): void {
  useHistory.setState(({ undo }) => ({ undo: [...undo, step].slice(-STEPS_KEPT), redo: [] }));
}

/** Undoes or redoes a step, by default the latest. */
export async function travel(app: App, way: 'undo' | 'redo', chosen?: Step): Promise<void> {
  const stack = useHistory.getState()[way];
  const step = chosen ?? stack.at(-1);
  if (!step || !stack.includes(step)) return;
  const push = (onto: 'undo' | 'redo', pushed: Step): void =>
    useHistory.setState((stacks) => ({ [onto]: [...stacks[onto], pushed] }));

  // Taken off first, so that a second press goes one step further.
  useHistory.setState({ [way]: stack.filter((other) => other !== step) });
  try {
    const { changes } = await app.store.write((tx) => revert(tx, step.changes));
    push(way === 'undo' ? 'redo' : 'undo', { name: step.name, changes });
    notify({ text: translate(way === 'undo' ? 'common.undone' : 'common.redone', { step: say(step.name) }) });
  } catch (error) {
    push(way, step);
    showRefusal(error);
  }
}
