import type { IconName } from '@/constants/icons';
import type { App } from '@/context/app';
import type { Catalog, Tracker } from '@/lib/catalog';
import type { MessageKey } from '@/lib/text/problem';
import type { Day } from '@/lib/time/days';
import type { Services } from '@/platform/types';

/** What a command acts on: whatever was right-clicked, else what has focus, else what the screen shows. */
export interface CommandTarget {
  trackerId?: string;
  /** The tracker is among the sidebar's pins, which have an order of their own. */
  amongPins?: boolean;
  /** The earlier day that the tracker is shown on. */
  day?: Day;
  /** The tracker is in a day's list, whose order is not the user's. */
  inAgenda?: boolean;
  groupName?: string;
  entryIds?: readonly string[];
  cardId?: string;
  checkinId?: string;
  automationId?: string;
  /** What only the view itself can do, by command id: start editing a cell, say. */
  handlers?: Record<string, (() => void) | undefined>;
}

export interface CommandContext extends CommandTarget {
  app: App;
  catalog: Catalog;
  /** The target's tracker, unless it is deleted. */
  tracker: Tracker | undefined;
}

export const BAR_MENUS = ['file', 'edit', 'view', 'tracker', 'go', 'help'] as const;
export type BarMenu = (typeof BAR_MENUS)[number];
export type ContextMenuKind = 'onTracker' | 'onGroup' | 'onEntry' | 'onCell' | 'onCard' | 'onCheckin' | 'onAutomation';
export type MenuName = BarMenu | ContextMenuKind;

export const isBarMenu = (name: string): name is BarMenu => BAR_MENUS.some((menu) => menu === name);

export interface CommandChoice {
  label: string;
  checked?: boolean;
  run(): void;
}

export interface Command {
  id: string;
  title: MessageKey;
  /** A title that depends on the target, such as "Delete 3 Entries". */
  titleFor?(context: CommandContext): string;
  icon: IconName;
  /**
   * In tinykeys syntax, such as "$mod+k"; menus show the first. Commands in different context menus may share a key,
   * and the target's menu decides which one runs.
   */
  keys?: string[];
  /** The position in each menu that lists the command. A separator is drawn between each block of 100. */
  menus?: Partial<Record<MenuName, number>>;
  /** False on a device that can never do it. Not even the menu bar lists it there. */
  supported?(services: Services): boolean;
  /** If this returns false, the menu bar disables the command and everything else hides it. */
  when?(context: CommandContext): boolean;
  checked?(context: CommandContext): boolean;
  /** A sheet, whose rows are tall, keeps it under Organize. */
  organizes?: boolean;
  /** Drawn in red. */
  destructive?: boolean;
  /** False for what makes no sense there, such as moving focus. */
  inPalette?: boolean;
  /** What is typed after its key is held until the dialog has opened, and then goes into the first field. */
  opensDialog?: boolean;
  /** Runs again while its key is held. */
  repeats?: boolean;
  /** Makes it a submenu, in place of `run`. */
  choices?(context: CommandContext): CommandChoice[];
  run?(context: CommandContext): unknown;
}
