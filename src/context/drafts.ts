import { create } from 'zustand';

/** How many open forms hold something unsaved. A reload or an update waits for none. */
export const useDrafts = create<{ count: number }>(() => ({ count: 0 }));

/** The forms that close as soon as their save is on disk. */
export const closingForms = new Set<object>();

export function holdDraft(): () => void {
  useDrafts.setState(({ count }) => ({ count: count + 1 }));
  return () => useDrafts.setState(({ count }) => ({ count: count - 1 }));
}
