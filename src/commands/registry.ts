import { APP_COMMANDS } from './app-commands';
import { AUTOMATION_COMMANDS } from './automation-commands';
import { CARD_COMMANDS } from './card-commands';
import { CHART_COMMANDS } from './chart-commands';
import { CHECKIN_COMMANDS } from './checkin-commands';
import { DAY_COMMANDS } from './day-commands';
import { ENTRY_COMMANDS } from './entry-commands';
import { EXPORT_COMMANDS } from './export-commands';
import { GROUP_COMMANDS } from './group-commands';
import { IMPORT_COMMANDS } from './import-commands';
import { INSTALL_COMMANDS } from './install-commands';
import { LOCK_COMMANDS } from './lock-commands';
import { SOURCE_COMMANDS } from './source-commands';
import { SYNC_COMMANDS } from './sync-commands';
import { THEME_COMMANDS } from './theme-commands';
import { TIMER_COMMANDS } from './timer-commands';
import { TRACKER_COMMANDS } from './tracker-commands';
import type { Command } from './types';
import { WEEK_COMMANDS } from './week-commands';

/** The menu bar, palette, right-click and long-press menus, tooltips and shortcut sheet all read this list. */
export const COMMANDS: readonly Command[] = [
  ...APP_COMMANDS,
  ...DAY_COMMANDS,
  ...TRACKER_COMMANDS,
  ...TIMER_COMMANDS,
  ...GROUP_COMMANDS,
  ...ENTRY_COMMANDS,
  ...WEEK_COMMANDS,
  ...CARD_COMMANDS,
  ...CHART_COMMANDS,
  ...SYNC_COMMANDS,
  ...LOCK_COMMANDS,
  ...INSTALL_COMMANDS,
  ...CHECKIN_COMMANDS,
  ...AUTOMATION_COMMANDS,
  ...SOURCE_COMMANDS,
  ...IMPORT_COMMANDS,
  ...EXPORT_COMMANDS,
  ...THEME_COMMANDS,
];
