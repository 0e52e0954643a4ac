import { groupsOf } from '@/lib/trackers/groups';
import { moveGroupOperation, ungroupOperation } from '@/operations/groups';
import { openGroupEditor } from '@/operations/navigation';
import { perform } from '@/operations/perform';

import type { Command, CommandContext } from './types';

const hasGroup = ({ groupName }: CommandContext): boolean => groupName !== undefined;

const stepping = (step: -1 | 1): Pick<Command, 'when' | 'run'> => ({
  when: (context) =>
    hasGroup(context) && groupsOf(context.catalog.trackers).at(step < 0 ? 0 : -1)?.name !== context.groupName,
  run: ({ app, groupName }) => perform(app, moveGroupOperation(groupName!, step)),
});

export const GROUP_COMMANDS: Command[] = [
  {
    id: 'group.edit',
    title: 'trackers.commands.renameGroup',
    icon: 'create-outline',
    menus: { onGroup: 100 },
    when: hasGroup,
    run: ({ groupName }) => openGroupEditor(groupName!),
  },
  { id: 'group.moveUp', title: 'trackers.commands.moveUp', icon: 'arrow-up', menus: { onGroup: 200 }, ...stepping(-1) },
  {
    id: 'group.moveDown',
    title: 'trackers.commands.moveDown',
    icon: 'arrow-down',
    menus: { onGroup: 210 },
    ...stepping(1),
  },
  {
    id: 'group.ungroup',
    title: 'trackers.group.ungroup',
    icon: 'folder-outline',
    menus: { onGroup: 300 },
    when: hasGroup,
    run: ({ app, groupName }) => perform(app, ungroupOperation(groupName!)),
  },
];
