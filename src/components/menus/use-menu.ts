import { useState } from 'react';

import { commandContext, menuGroups, type MenuItem } from '@/commands/menu-items';
import type { OpenMenu } from '@/commands/run';
import { isBarMenu, type CommandContext, type MenuName } from '@/commands/types';
import { useApp } from '@/context/app';
import { translate } from '@/context/language';
import type { Tracker } from '@/lib/catalog';

interface Menu {
  title: string;
  tracker: Tracker | undefined;
  groups: MenuItem[][];
}

function titleOf(kind: MenuName, { tracker }: CommandContext): string {
  if (isBarMenu(kind)) return translate(`desktop.menus.${kind}`);
  return tracker && kind !== 'onEntry' ? tracker.name : translate(`desktop.contextMenus.${kind}`);
}

/** A menu as it stood when it opened: rows must not move under the pointer. */
export function useMenu({ kind, subject }: OpenMenu): Menu {
  const app = useApp();
  const [menu] = useState(() => {
    const context = commandContext(app, subject);
    return { title: titleOf(kind, context), tracker: context.tracker, groups: menuGroups(kind, context) };
  });
  return menu;
}
