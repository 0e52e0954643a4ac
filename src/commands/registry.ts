import { APP_COMMANDS } from './app-commands';
import { CARD_COMMANDS } from './card-commands';
import { ENTRY_COMMANDS } from './entry-commands';
import { INSTALL_COMMANDS } from './install-commands';
import { SYNC_COMMANDS } from './sync-commands';
import { TRACKER_COMMANDS } from './tracker-commands';
import type { Command } from './types';

/** The menu bar, palette, right-click and long-press menus, tooltips and shortcut sheet all read this list. */
export const COMMANDS: readonly Command[] = [
  ...APP_COMMANDS,
  ...TRACKER_COMMANDS,
  ...ENTRY_COMMANDS,
  ...CARD_COMMANDS,
  ...SYNC_COMMANDS,
  ...INSTALL_COMMANDS,
];
