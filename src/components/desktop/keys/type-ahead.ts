// What is typed while a dialog is on its way belongs in its first field. Run as commands, "water" would do harm.

import { goBack } from '@/operations/navigation';

import { isTextField } from './early-keys';

const PATIENCE_MS = 1500;

let typed: string | undefined;
let cancelled = false;
let timer: ReturnType<typeof setTimeout> | undefined;

function stopWaiting(): void {
  typed = undefined;
  clearTimeout(timer);
  document.removeEventListener('focusin', handOver);
}

function handOver({ target }: FocusEvent): void {
  const text = typed;
  stopWaiting();
  if (cancelled && (target as Element).closest('[role=dialog]')) return goBack();
  // After the field's own focus handling, which may select its text. Only this call keeps the field's undo.
  if (text && isTextField(target)) queueMicrotask(() => document.execCommand('insertText', false, text));
}

export function awaitDialog(): void {
  stopWaiting();
  typed = '';
  cancelled = false;
  timer = setTimeout(stopWaiting, PATIENCE_MS);
  document.addEventListener('focusin', handOver);
}

/** True where the key was taken for the dialog. Enter is dropped: nothing is saved unseen. */
export function typeAhead({ key, ctrlKey, metaKey }: KeyboardEvent): boolean {
  if (typed === undefined || ctrlKey || metaKey) return false;
  if (key === 'Escape') cancelled = true;
  else if (key === 'Backspace') typed = typed.slice(0, -1);
  else if (key.length === 1) typed += key;
  return true;
}
