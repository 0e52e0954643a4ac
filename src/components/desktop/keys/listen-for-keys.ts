import { focusedTarget, moveFocus } from '@/commands/focus';
import { commandForKey } from '@/commands/key-commands';
import { commandContext, execute } from '@/commands/menu-items';
import { firstShown, OVERLAY, returnFocus } from '@/commands/page-items';
import { closeMenu } from '@/commands/run';
import { openFocusedMenu } from '@/components/menus/item-menus';
import type { App } from '@/context/app';
import { closingForms } from '@/context/drafts';
import { translate } from '@/context/language';
import { notify } from '@/context/notices';
import type { Direction } from '@/lib/geometry/neighbours';
import { goBack } from '@/operations/navigation';

import { answerAfterDialog, queueKey } from './after-dialog';
import { isTextField, takeEarlyKeys } from './early-keys';
import { awaitDialog, typeAhead } from './type-ahead';

const ARROWS: Record<string, Direction | undefined> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};
const HAS_OWN_ARROWS = '[role=menubar], [role=radiogroup], [role=tablist]';

/** The keys that move focus, which aren't commands. True where the key was used. */
function steer({ key, shiftKey, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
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

const pageSaveButton = (): HTMLElement | undefined => firstShown('main [data-submit]');

const showsDialog = (): boolean => pageSaveButton() !== undefined || document.querySelector('[role=dialog]') !== null;

const isClosing = (): boolean => closingForms.size > 0 && showsDialog();

/** A form that Enter has just saved has no use for J. Were it lost there, the L after it would log to the same tracker. */
function keepForScreen(app: App, event: KeyboardEvent): boolean {
  if (!isClosing() || (event.key.length > 1 && !ARROWS[event.key])) return false;
  return answerAfterDialog(event, isClosing, (key) => showsDialog() || answer(app, key));
}

function answer(app: App, event: KeyboardEvent): boolean {
  const inField = isTextField(event.target) && event.target.isConnected;
  const covered = document.querySelector(OVERLAY) !== null;
  const held = event.ctrlKey || event.metaKey;
  if (!inField && typeAhead(event)) return true;
  const save = pageSaveButton();
  if (save && !covered && answerForm(save, event)) {
    // Or the field would take Enter as a second save.
    event.stopPropagation();
    return true;
  }
  if (!held && (covered || inField || save)) return keepForScreen(app, event);
  if (steer(event)) return true;

  const inDialog = showsDialog();
  const context = commandContext(app);
  const command = commandForKey(event, inField || inDialog ? 'field' : focusedTarget() ? 'item' : 'page', context);
  if (!command) return false;
  if (inDialog) answerAfterDialog(event, showsDialog, (key) => answer(app, key));
  // Taken although nothing runs, or the browser would open a window or change tabs.
  if (inDialog || (event.repeat && !command.repeats)) return true;
  if (covered) {
    closeMenu();
    returnFocus();
  }
  if (translate(command.title).endsWith('…')) awaitDialog();
  void execute(command, context);
  return true;
}

export function listenForKeys(app: App, signal: AbortSignal): void {
  const hear = (event: KeyboardEvent): void => {
    // Autofill sends key events that have no key.
    if (event.key && !event.isComposing && !event.defaultPrevented && answer(app, event)) event.preventDefault();
  };
  // A view gets each key first. Fields stop all keys from bubbling and buttons stop Enter, so those are heard earlier.
  const neverBubbles = ({ target, key, ctrlKey, metaKey }: KeyboardEvent): boolean =>
    isTextField(target) || (key === 'Enter' && (ctrlKey || metaKey));
  window.addEventListener('keydown', queueKey, { capture: true, signal });
  window.addEventListener('keydown', (event) => neverBubbles(event) && hear(event), { capture: true, signal });
  window.addEventListener('keydown', (event) => neverBubbles(event) || hear(event), { signal });
  for (const event of takeEarlyKeys()) answer(app, event);
}
