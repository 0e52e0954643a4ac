import { useState } from 'react';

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

/** People look for these, so the menu bar shows them dimmed where they don't apply. It leaves out any other. */
const STAPLES = ['edit.undo', 'edit.redo', 'go.back', 'tracker.log', 'tracker.edit', 'tracker.delete'];

function groupsFor(kind: MenuName, context: CommandContext): MenuItem[][] {
  const groups = menuGroups(kind, context).map((group) =>
    group.filter(({ id, disabled }) => !disabled || STAPLES.includes(id)),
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
