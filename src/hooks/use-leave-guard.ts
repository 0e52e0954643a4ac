import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { guardForm, holdDraft } from '@/context/drafts';
import { confirmDiscard } from '@/operations/confirm-discard';

/**
 * Asks before an edited form's screen is left, by any route. Returns what to call once the form is saved, before
 * leaving it.
 */
export function useLeaveGuard(edited: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  useHeldDraft(edited);
  useEffect(() => (edited ? guardForm() : undefined), [edited]);

  usePreventRemove(edited, ({ data }) => {
    if (saved.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  return () => {
    saved.current = true;
  };
}

export function useHeldDraft(edited: boolean): void {
  useEffect(() => (edited ? holdDraft() : undefined), [edited]);
}
