import { create } from 'zustand';

interface Drafts {
  /** How many open forms and running jobs hold something unsaved. A reload or an update waits until there are none. */
  count: number;
  /** How many edited forms ask before they are left. */
  guardedForms: number;
}

export const useDrafts = create<Drafts>(() => ({ count: 0, guardedForms: 0 }));

function countIn(counter: keyof Drafts): () => void {
  const add = (change: number): void => useDrafts.setState((drafts) => ({ [counter]: drafts[counter] + change }));
  add(1);
  return () => add(-1);
}

export const holdDraft = (): (() => void) => countIn('count');
export const guardForm = (): (() => void) => countIn('guardedForms');
