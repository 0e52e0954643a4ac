// The router answers the browser's Back by resetting its screens, which closes a form without asking it.

import { useDrafts } from '@/context/drafts';
import { useQuestions } from '@/context/questions';

import { goBack } from './navigation';

/** Makes the browser's Back act as the app's own while a form is edited. Call it before the router adds its listener. */
export function guardBrowserBack(): void {
  /** The key of the history entry that Back left. It is cleared once the browser returns there. */
  let leftKey: string | undefined;

  window.navigation?.addEventListener('navigate', ({ navigationType, userInitiated, destination }) => {
    const from = window.navigation.currentEntry;
    const isBack = navigationType === 'traverse' && destination.sameDocument && destination.index < (from?.index ?? 0);
    if (useDrafts.getState().guardedForms > 0 && isBack && userInitiated) leftKey ??= from?.key;
  });

  window.addEventListener('popstate', (event) => {
    if (leftKey === undefined) return;
    event.stopImmediatePropagation();
    if (window.navigation.currentEntry?.key !== leftKey) return void window.navigation.traverseTo(leftKey);
    leftKey = undefined;
    const question = useQuestions.getState().open.at(-1);
    if (question) question.answer(null);
    else goBack();
  });
}
