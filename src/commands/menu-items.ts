import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { showRefusal } from '@/context/refusals';
import { groupBy } from '@/lib/collections';

import { keyLabel } from './key-labels';
import { activeKeys } from './key-preferences';
import { COMMANDS } from './registry';
import { currentSubject } from './subjects';
import type { BarMenu, Command, CommandChoice, CommandContext, ContextMenuKind, Subject } from './types';

/** A command as it stands for one subject, ready to draw. */
export interface MenuItem extends Pick<Command, 'id' | 'icon' | 'destructive'> {
  label: string;
  /** Its key, as it is printed. */
  shortcut: string | undefined;
  disabled: boolean;
  checked: boolean | undefined;
  choices: CommandChoice[] | undefined;
  run(): void;
}

export function commandContext(app: App, chosen?: Subject): CommandContext {
  const subject = currentSubject(chosen);
  const { catalog } = app.store;
  const tracker = catalog.trackerById.get(subject.trackerId ?? '');
  return { ...subject, app, catalog, tracker: tracker?.deletedAt === null ? tracker : undefined };
}

export const applies = (command: Command, context: CommandContext): boolean => command.when?.(context) ?? true;

export async function execute(command: Command, context: CommandContext): Promise<void> {
  try {
    await command.run?.(context);
  } catch (error) {
    showRefusal(error);
  }
}

export function shortcutOf(command: Command): string | undefined {
  const [key] = activeKeys(command);
  return key && keyLabel(key, translate);
}

function itemFor(command: Command, context: CommandContext): MenuItem {
  const { id, icon, destructive } = command;
  const enabled = applies(command, context);
  const choices = command.choices && (enabled ? command.choices(context) : []);
  return {
    id,
    icon,
    destructive,
    label: (enabled && command.titleFor?.(context)) || translate(command.title),
    shortcut: shortcutOf(command),
    disabled: !enabled || choices?.length === 0,
    checked: command.checked && enabled && command.checked(context),
    choices,
    run: () => void execute(command, context),
  };
}

/** A menu's items, in the groups that lines part. */
export function menuGroups(menu: BarMenu | ContextMenuKind, context: CommandContext): MenuItem[][] {
  const place = (command: Command): number => command.menus?.[menu] ?? -1;
  const listed = COMMANDS.filter((command) => place(command) >= 0).sort((a, b) => place(a) - place(b));
  const groups = groupBy(listed, (command) => Math.floor(place(command) / 100));
  return [...groups.values()].map((group) => group.map((command) => itemFor(command, context)));
}

/** A context menu leaves out what the menu bar would disable. */
export function contextGroups(kind: ContextMenuKind, context: CommandContext): MenuItem[][] {
  return menuGroups(kind, context)
    .map((group) => group.filter((item) => !item.disabled))
    .filter((group) => group.length > 0);
}

export function paletteItems(context: CommandContext): MenuItem[] {
  return COMMANDS.filter((command) => command.inPalette !== false)
    .map((command) => itemFor(command, context))
    .filter((item) => !item.disabled);
}
