import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { isAppLocked } from '@/context/lock';
import { readPreference, SHOW_HIDDEN } from '@/context/preferences';
import { concealHidden } from '@/lib/catalog/concealment';
import { groupBy } from '@/lib/collections';
import { showRefusal } from '@/operations/refusals';

import { keyLabel } from './key-labels';
import { activeKeys } from './key-preferences';
import { COMMANDS } from './registry';
import { currentTarget } from './targets';
import {
  isBarMenu,
  type Command,
  type CommandChoice,
  type CommandContext,
  type CommandTarget,
  type MenuName,
} from './types';

export interface MenuItem extends Pick<Command, 'id' | 'icon' | 'destructive' | 'organizes'> {
  label: string;
  /** Its key, as it is printed. */
  shortcut: string | undefined;
  disabled: boolean;
  checked: boolean | undefined;
  choices: CommandChoice[] | undefined;
  run(): void;
}

export function commandContext(app: App, chosen?: CommandTarget): CommandContext {
  const target = currentTarget(app, chosen);
  const stored = app.store.catalog;
  const concealed = !readPreference(SHOW_HIDDEN) && concealHidden(stored, translate);
  const catalog = concealed ? { ...stored, ...concealed } : stored;
  const tracker = catalog.trackerById.get(target.trackerId ?? '');
  return { ...target, app, catalog, tracker: tracker?.deletedAt === null ? tracker : undefined };
}

export const findCommand = (id: string): Command | undefined => COMMANDS.find((command) => command.id === id);

const isSupported = (command: Command, { app }: CommandContext): boolean => command.supported?.(app.services) ?? true;

export const applies = (command: Command, context: CommandContext): boolean =>
  isSupported(command, context) && (command.when?.(context) ?? true);

export async function execute(command: Command, context: CommandContext): Promise<void> {
  try {
    if (!isAppLocked() && applies(command, context)) await command.run?.(context);
  } catch (error) {
    showRefusal(error);
  }
}

export function shortcutOf(command: Command): string | undefined {
  const [key] = activeKeys(command);
  return key && keyLabel(key, translate);
}

function itemFor(command: Command, context: CommandContext): MenuItem {
  const { id, icon, destructive, organizes } = command;
  const enabled = applies(command, context);
  const choices = command.choices && (enabled ? command.choices(context) : []);
  return {
    id,
    icon,
    destructive,
    organizes,
    label: (enabled && command.titleFor?.(context)) || translate(command.title),
    shortcut: shortcutOf(command),
    disabled: !enabled || choices?.length === 0,
    checked: command.checked && enabled && command.checked(context),
    choices,
    run: () => void execute(command, context),
  };
}

/** A menu's items, grouped between separators. Context menus omit the items that the menu bar disables. */
export function menuGroups(menu: MenuName, context: CommandContext): MenuItem[][] {
  const listed = COMMANDS.flatMap((command) => {
    const place = command.menus?.[menu];
    return place === undefined || !isSupported(command, context) ? [] : [{ place, item: itemFor(command, context) }];
  });
  const shown = listed.filter(({ item }) => isBarMenu(menu) || !item.disabled).sort((a, b) => a.place - b.place);
  const groups = groupBy(shown, ({ place }) => Math.floor(place / 100));
  return [...groups.values()].map((group) => group.map(({ item }) => item));
}

export const paletteCommands = (context: CommandContext): Command[] =>
  COMMANDS.filter((command) => command.inPalette !== false && applies(command, context));

export function paletteItems(context: CommandContext): MenuItem[] {
  return paletteCommands(context)
    .map((command) => itemFor(command, context))
    .filter((item) => !item.disabled);
}
