import { create } from 'zustand';

import type { Change } from '@/db/transaction';
import type { Message } from '@/lib/text/problem';

const ITEMS_KEPT = 100;

/** Undoes work that is too large to record change by change, and returns a function that reverses the undo. */
export type Reversal = () => Promise<Reversal>;

export type UndoItem = {
  /** Follows "Undo" in the Edit menu: "Delete 3 Entries". */
  name: Message;
} & ({ changes: readonly Change[] } | { reverse: Reversal });

/** This run's undo and redo stacks, latest last. */
export const useHistory = create<{ undo: UndoItem[]; redo: UndoItem[] }>(() => ({ undo: [], redo: [] }));

export function remember(item: UndoItem): void {
  useHistory.setState(({ undo }) => ({ undo: [...undo, item].slice(-ITEMS_KEPT), redo: [] }));
}
