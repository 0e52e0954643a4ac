import { useLayout } from '@/context/layout';
import { openWeek } from '@/operations/open-week';

import type { Command } from './types';
import { viewCommand } from './view-command';

export type CellCommand =
  | 'edit'
  | 'tick'
  | 'entries'
  | 'skip'
  | 'copy'
  | 'paste'
  | 'fillRight'
  | 'fillDown'
  | 'selectRange'
  | 'selectAll'
  | 'clear';

/** A command on the week sheet's selection. It has the same position in the Edit menu and the cells' own. */
const onCells = (name: CellCommand, place: number, command: Omit<Command, 'id' | 'title' | 'run'>): Command =>
  viewCommand({
    id: `cell.${name}`,
    title: `week.commands.${name}`,
    menus: { edit: place, onCell: place },
    ...command,
  });

const weekStep = (
  name: 'previous' | 'next' | 'present',
  place: number,
  command: Pick<Command, 'icon' | 'keys'>,
): Command =>
  viewCommand({
    ...command,
    id: `view.${name}Week`,
    title: `week.commands.${name}`,
    repeats: true,
    menus: { go: place },
  });

export const WEEK_COMMANDS: Command[] = [
  {
    id: 'go./week',
    title: 'week.commands.open',
    icon: 'apps',
    keys: ['Shift+d'],
    menus: { go: 201 },
    run: () => openWeek(),
  },
  weekStep('previous', 110, { icon: 'chevron-back', keys: ['PageUp'] }),
  weekStep('next', 120, { icon: 'chevron-forward', keys: ['PageDown'] }),
  weekStep('present', 130, { icon: 'today-outline' }),

  onCells('tick', 500, { icon: 'checkmark-circle-outline', keys: ['Space'] }),
  onCells('edit', 510, { icon: 'create-outline', keys: ['F2'] }),
  onCells('entries', 520, { icon: 'list-outline', keys: ['$mod+Enter'] }),
  onCells('skip', 530, { icon: 'play-skip-forward-outline', keys: ['-'] }),
  onCells('copy', 600, { icon: 'copy-outline', keys: ['$mod+c'] }),
  onCells('paste', 610, { icon: 'clipboard-outline', keys: ['$mod+v'] }),
  onCells('fillRight', 620, { icon: 'arrow-forward', keys: ['$mod+r'] }),
  onCells('fillDown', 630, { icon: 'arrow-down', keys: ['$mod+d'] }),
  onCells('selectRange', 640, {
    icon: 'scan-outline',
    menus: { onCell: 640 },
    when: () => !useLayout.getState().dense,
  }),
  onCells('selectAll', 650, { icon: 'checkmark-done-outline', keys: ['$mod+a'] }),
  onCells('clear', 700, { icon: 'trash-outline', keys: ['Delete'], destructive: true }),
];
