import { router } from 'expo-router';

import { living } from '@/lib/catalog';
import { checkinsOf, findCheckin, type Checkin } from '@/lib/checkins/checkins';
import { idsOf } from '@/lib/collections';
import { movedTo } from '@/lib/collections/ordering';
import { checkinCard } from '@/lib/dashboard/offers';
import { addCardsOperation } from '@/operations/cards';
import { pickCheckinFile, shareCheckin } from '@/operations/checkin-files';
import { deleteCheckinOperation, duplicateCheckinOperation, moveCheckinOperation } from '@/operations/checkins';
import { openCheckin, openCheckinEditor, startCheckin } from '@/operations/open-checkin';
import { perform } from '@/operations/perform';

import type { Command, CommandContext } from './types';
import { viewCommand } from './view-command';

type Behaviour = Pick<Command, 'when' | 'run'>;

/** Applies only when the target is a check-in. */
function withCheckin(
  run: (checkin: Checkin, context: CommandContext) => unknown,
  when: (context: CommandContext) => boolean = () => true,
): Behaviour {
  return {
    when: (context) => findCheckin(context.catalog, context.checkinId) !== undefined && when(context),
    run: (context) => run(findCheckin(context.catalog, context.checkinId)!, context),
  };
}

function moving(step: -1 | 1): Behaviour {
  const placeOf = ({ catalog, checkinId }: CommandContext): number =>
    checkinsOf(catalog).findIndex(({ id }) => id === checkinId) + step;
  return withCheckin(
    ({ id }, context) =>
      perform(context.app, moveCheckinOperation(movedTo(idsOf(checkinsOf(context.catalog)), id, placeOf(context)), id)),
    (context) => placeOf(context) in checkinsOf(context.catalog),
  );
}

export const CHECKIN_COMMANDS: Command[] = [
  {
    id: 'checkin.new',
    title: 'checkins.commands.new',
    icon: 'checkbox-outline',
    keys: ['c'],
    opensDialog: true,
    menus: { file: 110 },
    run: () => router.push('/new-checkin'),
  },
  {
    id: 'checkin.startAny',
    title: 'checkins.commands.startAny',
    icon: 'play-outline',
    menus: { file: 160 },
    inPalette: false,
    choices: ({ catalog }) => checkinsOf(catalog).map(({ id, name }) => ({ label: name, run: () => startCheckin(id) })),
  },
  {
    id: 'checkin.openFile',
    title: 'checkins.commands.openFile',
    icon: 'folder-open-outline',
    menus: { file: 200 },
    run: ({ app }) => pickCheckinFile(app),
  },
  {
    id: 'checkin.start',
    title: 'checkins.commands.start',
    icon: 'play-outline',
    keys: ['s'],
    opensDialog: true,
    menus: { onCheckin: 100, onCard: 101 },
    ...withCheckin(({ id }) => startCheckin(id)),
  },
  {
    id: 'checkin.open',
    title: 'checkins.commands.open',
    icon: 'open-outline',
    menus: { onCard: 111 },
    ...withCheckin(
      ({ id }) => openCheckin(id),
      ({ cardId }) => cardId !== undefined,
    ),
  },
  {
    id: 'checkin.edit',
    title: 'checkins.commands.edit',
    icon: 'create-outline',
    keys: ['e'],
    opensDialog: true,
    menus: { onCheckin: 110 },
    ...withCheckin(({ id }) => openCheckinEditor(id)),
  },
  {
    id: 'checkin.share',
    title: 'checkins.commands.share',
    icon: 'share-outline',
    menus: { onCheckin: 200, file: 201 },
    ...withCheckin((checkin, { app }) => shareCheckin(app, checkin)),
  },
  {
    id: 'checkin.addCard',
    title: 'checkins.commands.addCard',
    icon: 'grid-outline',
    menus: { onCheckin: 210 },
    ...withCheckin(
      (checkin, { app }) => perform(app, addCardsOperation([checkinCard(checkin)])),
      ({ catalog, checkinId }) => !living(catalog.records, 'card').some((card) => card.checkinId === checkinId),
    ),
  },
  {
    id: 'checkin.duplicate',
    title: 'checkins.commands.duplicate',
    icon: 'duplicate-outline',
    menus: { onCheckin: 220 },
    ...withCheckin((checkin, { app }) => perform(app, duplicateCheckinOperation(checkin))),
  },
  {
    id: 'checkin.moveUp',
    title: 'trackers.commands.moveUp',
    icon: 'arrow-up',
    keys: ['Alt+ArrowUp'],
    menus: { onCheckin: 300 },
    ...moving(-1),
  },
  {
    id: 'checkin.moveDown',
    title: 'trackers.commands.moveDown',
    icon: 'arrow-down',
    keys: ['Alt+ArrowDown'],
    menus: { onCheckin: 310 },
    ...moving(1),
  },
  {
    id: 'checkin.delete',
    title: 'checkins.commands.delete',
    icon: 'trash-outline',
    keys: ['Delete'],
    menus: { onCheckin: 900 },
    destructive: true,
    ...withCheckin((checkin, { app }) => perform(app, deleteCheckinOperation(checkin))),
  },
  viewCommand({
    id: 'session.open',
    title: 'checkins.commands.openPast',
    icon: 'create-outline',
    menus: { onCheckin: 120 },
  }),
  viewCommand({
    id: 'session.delete',
    title: 'checkins.commands.deletePast',
    icon: 'trash-outline',
    menus: { onCheckin: 910 },
    destructive: true,
  }),
];
