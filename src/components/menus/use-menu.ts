import { useState } from 'react';

import { menuOf } from '@/commands/key-commands';
import { commandContext, menuGroups, type MenuItem } from '@/commands/menu-items';
import type { OpenMenu } from '@/commands/run';
import { isBarMenu, type CommandContext, type MenuName } from '@/commands/types';
import { useApp } from '@/context/app';
import { translate } from '@/context/language';
import { findCheckin } from '@/lib/checkins/checkins';

interface Menu {
  title: string;
  owner: { name: string; icon: string; color?: string } | undefined;
  groups: MenuItem[][];
}

function titleOf(kind: MenuName, owner: Menu['owner']): string {
  if (isBarMenu(kind)) return translate(`desktop.menus.${kind}`);
  return owner && kind !== 'onEntry' ? owner.name : translate(`desktop.contextMenus.${kind}`);
}

/** The week sheet's commands stand in for the entry table's while it is open, and are in no menu otherwise. */
function groupsFor(kind: MenuName, context: CommandContext): MenuItem[][] {
  const absent = menuOf(context) === 'onCell' ? /^entry\./ : /^(?:cell\.|view\.\w+Week$)/;
  const groups = menuGroups(kind, context).map((group) =>
    group.filter(({ id, disabled }) => !disabled || !absent.test(id)),
  );
  return groups.filter((group) => group.length > 0);
}

/** A menu as it stood when it opened: rows must not move under the pointer. */
export function useMenu({ kind, target }: OpenMenu): Menu {
  const app = useApp();
  const [menu] = useState(() => {
    const context = commandContext(app, target);
    const owner = context.tracker ?? findCheckin(context.catalog, context.checkinId);
    return { title: context.groupName ?? titleOf(kind, owner), owner, groups: groupsFor(kind, context) };
  });
  return menu;
}
