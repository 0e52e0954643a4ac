import { useEffect } from 'react';
import { create } from 'zustand';

import { translate } from './language';
import { ask } from './questions';

/** How many open forms hold something unsaved. A reload or an update waits for none. */
export const useDrafts = create<{ count: number }>(() => ({ count: 0 }));

/** The forms that close as soon as their save is on disk. */
export const closingForms = new Set<object>();

export function holdDraft(): () => void {
  useDrafts.setState(({ count }) => ({ count: count + 1 }));
  return () => useDrafts.setState(({ count }) => ({ count: count - 1 }));
}

export function useHeldDraft(edited: boolean): void {
  useEffect(() => (edited ? holdDraft() : undefined), [edited]);
}

export async function confirmDiscard(): Promise<boolean> {
  const answer = await ask({
    title: translate('common.discard.title'),
    message: translate('common.discard.message'),
    answers: [{ value: 'discard', label: translate('common.discard.confirm'), destructive: true }],
    cancelLabel: translate('common.discard.cancel'),
  });
  return answer === 'discard';
}
