// A fast typist doesn't wait for a dialog to open or close. Keys typed meanwhile are held and passed on afterwards,
// because otherwise a word meant for a field would run as single-key commands.

import { holdKey, reportUnchanged, takeHeldKeys, useDialogs } from '@/context/dialogs';
import { goBack } from '@/operations/navigation';

const LONGEST_WAIT_MS = 2000;
/** The screen behind a dialog gets its focus back a moment after the dialog has gone. */
const FOCUS_RETURN_MS = 16;

/** Returns true if the key was held, and so must do nothing now. */
export function holdIfWaiting(event: KeyboardEvent): boolean {
  const { key, ctrlKey, metaKey } = event;
  const { phase, heldKeys } = useDialogs.getState();
  if (phase !== 'opening' && key === 'Escape') {
    takeHeldKeys();
    return false;
  }
  const mayBeShortcut = key.length === 1 || key.startsWith('Arrow');
  const waits =
    phase === 'opening' ? !ctrlKey && !metaKey : heldKeys.length > 0 || (phase === 'closing' && mayBeShortcut);
  if (waits) holdKey(event);
  return waits;
}

/** Enter is left out, so that nothing is saved before the user has seen it. */
function typeIntoDialog(): void {
  let text = '';
  for (const { key } of takeHeldKeys()) {
    if (key === 'Escape') return goBack();
    if (key === 'Backspace') text = text.slice(0, -1);
    else if (key.length === 1) text += key;
  }
  // This is the only way to insert text that keeps the field's own undo. It does nothing unless a field has focus.
  if (text) document.execCommand('insertText', false, text);
}

/** Passes the held keys to a dialog that has opened, or to `replay` once it has closed. Otherwise they are dropped. */
export function releaseHeldKeys(replay: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return useDialogs.subscribe(({ phase }, before) => {
    if (phase === before.phase) return;
    clearTimeout(timer);
    if (phase === 'opening' || phase === 'closing') timer = setTimeout(reportUnchanged, LONGEST_WAIT_MS);
    // The microtask runs after the dialog has focused its first field and selected the text there.
    else if (before.phase === 'opening' && phase === 'open') queueMicrotask(typeIntoDialog);
    else if (before.phase === 'closing' && phase === 'closed') timer = setTimeout(replay, FOCUS_RETURN_MS);
    else takeHeldKeys();
  });
}
