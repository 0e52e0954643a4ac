import { focusedTarget, moveFocus } from '@/commands/focus';
import { commandForKey } from '@/commands/key-commands';
import { commandContext, execute } from '@/commands/menu-items';
import { firstShown, focusedItem, OVERLAY, returnFocus } from '@/commands/page-items';
import { closeMenu } from '@/commands/run';
import { openFocusedMenu } from '@/components/menus/item-menus';
import type { App } from '@/context/app';
import { reportOpening, takeHeldKeys, useDialogs } from '@/context/dialogs';
import { notify } from '@/context/notices';
import type { Direction } from '@/lib/geometry/neighbours';
import { goBack } from '@/operations/navigation';

import { hearKeys, isTextField, stopKeepingEarlyKeys } from './early-keys';
import { holdIfWaiting, releaseHeldKeys } from './type-ahead';

const ARROWS: Record<string, Direction | undefined> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};
const HAS_OWN_ARROWS = '[role=menubar], [role=radiogroup], [role=tablist]';

/** Answers the keys that move focus, which aren't commands. Returns true if the key was used. */
function answerFocusKey({ key, shiftKey, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
  const focus = document.activeElement;
  if (key === 'ContextMenu' || (key === 'F10' && shiftKey)) return openFocusedMenu();
  if (shiftKey || ctrlKey || metaKey || altKey) return false;
  if (key === 'F10') {
    document.querySelector<HTMLElement>('[role=menubar] [role=menuitem]')?.focus();
    return true;
  }
  if (key === 'Escape') {
    if (focus?.closest('[role=menubar]')) returnFocus();
    else notify(null);
  }
  const direction = ARROWS[key];
  return direction !== undefined && !focus?.closest(HAS_OWN_ARROWS) && moveFocus(direction);
}

/** In a narrow or zoomed window a form is a page, which still answers a dialog's keys. */
function answerForm(save: HTMLElement, { key, ctrlKey, metaKey }: KeyboardEvent): boolean {
  if (key === 'Escape') goBack();
  else if (key === 'Enter' && (ctrlKey || metaKey)) save.click();
  else return false;
  return true;
}

/** The browser copies selected text itself, and its paste event needs no permission to read the clipboard. */
const isLeftToBrowser = ({ key, ctrlKey, metaKey }: KeyboardEvent): boolean =>
  (ctrlKey || metaKey) && (key === 'v' || (key === 'c' && !focusedTarget() && getSelection()?.isCollapsed === false));

function answer(app: App, event: KeyboardEvent): boolean {
  const inField = isTextField(event.target) && event.target.isConnected;
  const inDialog = useDialogs.getState().count > 0;
  const covered = document.querySelector(OVERLAY) !== null;
  const save = firstShown('main [data-submit]');
  if (save && !covered && answerForm(save, event)) {
    // Otherwise the field would take the same Enter as a second save.
    event.stopPropagation();
    return true;
  }
  if (!event.ctrlKey && !event.metaKey && (covered || inField || inDialog)) return false;
  if (answerFocusKey(event)) return true;

  if (isLeftToBrowser(event)) return false;

  const context = commandContext(app);
  const scope = inField || inDialog ? 'field' : focusedTarget() ? 'item' : 'page';
  const command = commandForKey(event, scope, context, scope === 'item' ? focusedItem()?.kind : undefined);
  // With the page's text selected, Delete would seem to mean that text and not the focused item.
  if (!command) return scope === 'item' && event.key === 'a' && (event.ctrlKey || event.metaKey);
  // The key counts as used although nothing runs, so that the browser doesn't open a window or change tabs.
  if (inDialog || (event.repeat && !command.repeats)) return true;
  if (covered) {
    closeMenu();
    returnFocus();
  }
  if (command.opensDialog) reportOpening();
  void execute(command, context);
  return true;
}

export function listenForKeys(app: App, signal: AbortSignal): void {
  hearKeys(signal, (event) => answer(app, event) && event.preventDefault(), holdIfWaiting);

  // A replayed key may open a dialog, and the keys after it are then held again.
  const replay = (): void => takeHeldKeys().forEach((event) => holdIfWaiting(event) || answer(app, event));
  signal.addEventListener('abort', releaseHeldKeys(replay));
  stopKeepingEarlyKeys();
  replay();
}
