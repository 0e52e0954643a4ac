import type { MessageKey } from '@/lib/text/problem';

import { activeKeys } from './key-preferences';
import { COMMANDS } from './registry';
import type { Command, MenuName } from './types';

export interface ShortcutTopic {
  title: MessageKey;
  shortcuts: { title: MessageKey; keys: string[] }[];
}

/** A command is listed under the first topic that has one of its menus. */
const BY_MENU: [title: MessageKey, ...menus: MenuName[]][] = [
  ['common.pages.trackers', 'onTracker', 'tracker'],
  ['desktop.shortcuts.entries', 'onEntry'],
  ['week.title', 'onCell'],
  ['desktop.shortcuts.cards', 'onCard'],
  ['common.pages.checkins', 'onCheckin'],
  ['common.pages.automations', 'onAutomation'],
  ['desktop.shortcuts.general', 'file', 'edit', 'help'],
  ['desktop.menus.view', 'view'],
];
const MOVING = 'desktop.shortcuts.moving';
const DIALOGS = 'desktop.shortcuts.dialogs';
const TOPICS = new Set<MessageKey>([
  'desktop.shortcuts.general',
  DIALOGS,
  'desktop.menus.view',
  MOVING,
  ...BY_MENU.map(([title]) => title),
]);

/** Keys that belong to focus and dialogs, not to a command. */
const BUILT_IN: Partial<Record<MessageKey, ShortcutTopic['shortcuts']>> = {
  [MOVING]: [
    { title: 'desktop.shortcuts.arrows', keys: ['↑ ↓ ← →'] },
    { title: 'desktop.shortcuts.itemMenu', keys: ['Shift+F10'] },
    { title: 'desktop.shortcuts.menuBar', keys: ['F10'] },
  ],
  [DIALOGS]: [
    { title: 'common.save', keys: ['$mod+Enter'] },
    { title: 'common.close', keys: ['Escape'] },
  ],
};

const topicOf = ({ menus = {} }: Command): MessageKey =>
  BY_MENU.find(([, ...names]) => names.some((name) => name in menus))?.[0] ?? MOVING;

/** Every key that works at present, by topic. */
export function shortcutTopics(singleKeys: boolean): ShortcutTopic[] {
  return [...TOPICS].flatMap((title) => {
    const shortcuts = COMMANDS.filter((command) => topicOf(command) === title)
      .map((command) => ({ title: command.title, keys: activeKeys(command, singleKeys) }))
      .filter(({ keys }) => keys.length > 0)
      .concat(BUILT_IN[title] ?? []);
    return shortcuts.length > 0 ? [{ title, shortcuts }] : [];
  });
}
