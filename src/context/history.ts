import { create } from 'zustand';

import { revert } from '@/actions/undo';
import type { Change } from '@/db/transaction';
import type { Message } from '@/lib/problem';

import type { App } from './app';
import { say, translate } from './language';
import { notify } from './notices';
import { showRefusal } from './refusals';

const STEPS_KEPT = 100;

/** Takes back work that is too large to list its changes, and gives what takes that back in turn. */
export type Reversal = () => Promise<Reversal>;

export type Step = {
  /** Follows "Undo" in the Edit menu: "Delete 3 Entries". */
  name: Message;
} & ({ changes: readonly Change[] } | { reverse: Reversal });

/** This run's undo and redo stacks, latest last. */
export const useHistory = create<{ undo: Step[]; redo: Step[] }>(() => ({ undo: [], redo: [] }));

export function remember(step: Step): void {
  useHistory.setState(({ undo }) => ({ undo: [...undo, step].slice(-STEPS_KEPT), redo: [] }));
}

/** Says what a step did, beside a button that undoes it. */
export function offerUndo(app: App, step: Step, text: string): void {
  notify({ text, action: { label: translate('common.undo'), run: () => void travel(app, 'undo', step) } });
}

async function reversed({ store }: App, step: Step): Promise<Step> {
  if ('reverse' in step) return { name: step.name, reverse: await step.reverse() };
  const { changes } = await store.write((tx) => revert(tx, step.changes));
  return { name: step.name, changes };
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
    push(way === 'undo' ? 'redo' : 'undo', await reversed(app, step));
    notify({ text: translate(way === 'undo' ? 'common.undone' : 'common.redone', { step: say(step.name) }) });
  } catch (error) {
    push(way, step);
    showRefusal(error);
  }
}
