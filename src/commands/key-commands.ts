import { matchKeyBindingPress, parseKeybinding } from 'tinykeys';

import { activeKeys } from './key-preferences';
import { applies } from './menu-items';
import { COMMANDS } from './registry';
import type { Command, CommandContext, CommandTarget, ContextMenuKind } from './types';

/** Where focus is: in a text field, on a row or card, or anywhere else. */
type KeyScope = 'field' | 'item' | 'page';

const FIELD_KEYS = /^([acvxyz]|Backspace|Delete|Enter|Home|End|Arrow\w+)$/i;

/** The ways a binding arrives: "/" is Shift+7 in Spain, "1" is shifted in France, and a Mac's Delete is Backspace. */
export function spellings(binding: string): string[] {
  if (binding === 'Delete') return [binding, 'Backspace'];
  if (/\+\d$/.test(binding)) return [binding, binding.replace(/\d$/, 'Digit$&')];
  return /\W$/.test(binding) ? [binding, `Shift+${binding}`] : [binding];
}

const presses = (event: KeyboardEvent, command: Command): boolean =>
  activeKeys(command)
    .flatMap(spellings)
    .some((binding) => matchKeyBindingPress(event, parseKeybinding(binding)[0]));

function menuOf({ entryIds, cardId, checkinId, automationId, handlers }: CommandTarget): ContextMenuKind {
  if (handlers?.['cell.selectAll']) return 'onCell';
  if (entryIds) return 'onEntry';
  if (cardId) return 'onCard';
  if (automationId) return 'onAutomation';
  return checkinId ? 'onCheckin' : 'onTracker';
}

/** Space and Enter belong to whatever button has focus. Delete also works on selected entries, wherever focus is. */
const needsFocusedItem = (key: string, { entryIds }: CommandTarget): boolean =>
  key === ' ' || key === 'Enter' || (!entryIds && (key === 'Delete' || key === 'Backspace'));

/** The one command that a key press means, if any. `menu` is that of the focused item. */
export function commandForKey(
  event: KeyboardEvent,
  scope: KeyScope,
  context: CommandContext,
  menu = menuOf(context),
): Command | undefined {
  if (scope === 'field' && (!(event.ctrlKey || event.metaKey) || FIELD_KEYS.test(event.key))) return undefined;
  if (scope === 'page' && needsFocusedItem(event.key, context)) return undefined;
  const bound = COMMANDS.filter((command) => presses(event, command));
  const listedIn = (menu: ContextMenuKind): Command | undefined => bound.find(({ menus = {} }) => menu in menus);
  // If the target's menu doesn't use the key, fall back to another command unless it is destructive.
  const beyond = listedIn('onTracker') ?? bound.find((command) => applies(command, context));
  const meant = listedIn(menu) ?? (beyond?.destructive ? undefined : beyond);
  return meant && applies(meant, context) ? meant : undefined;
}
