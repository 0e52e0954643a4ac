import { router } from 'expo-router';

import type { Arrangement } from '@/actions/organize-trackers';
import { formatContextOf, translate } from '@/context/language';
import { useLayout } from '@/context/layout';
import { readPreference, SHOW_HIDDEN } from '@/context/preferences';
import type { Tracker } from '@/lib/catalog';
import { findCheckin } from '@/lib/checkins/checkins';
import { pairOf } from '@/lib/checkins/pairs';
import { movedTo } from '@/lib/collections/ordering';
import { oneTapValue } from '@/lib/entries/rules';
import { isQuitting } from '@/lib/goals/kinds';
import { isLocalOnly, isLoggable } from '@/lib/kinds';
import { groupsOf, listSections } from '@/lib/trackers/groups';
import { mergeCandidates } from '@/lib/trackers/merging';
import { describeOneTap } from '@/lib/trackers/overview';
import { arrangeTrackersOperation } from '@/operations/arrange-trackers';
import { duplicateSetOperation } from '@/operations/checkins';
import { openTrackerEditor } from '@/operations/navigation';
import { logInOneTap, openLogOn } from '@/operations/one-tap';
import { openTracker } from '@/operations/open-tracker';
import { perform } from '@/operations/perform';
import {
  deleteTrackerOperation,
  duplicateTrackerOperation,
  groupTrackerOperation,
  hideTrackerOperation,
  pinTrackerOperation,
} from '@/operations/trackers';

import type { Command, CommandChoice, CommandContext } from './types';

type OnTracker = CommandContext & { tracker: Tracker };

interface TrackerCommand extends Omit<Command, 'titleFor' | 'when' | 'checked' | 'choices' | 'run'> {
  titleFor?(context: OnTracker): string | undefined;
  when?(context: OnTracker): boolean;
  choices?(context: OnTracker): CommandChoice[];
  run?(context: OnTracker): unknown;
}

const hasTracker = (context: CommandContext): context is OnTracker => context.tracker !== undefined;

/** A command that needs a tracker. It has the same position in the Tracker menu and the context menu. */
export function onTracker(place: number, { titleFor, when, choices, run, ...command }: TrackerCommand): Command {
  return {
    ...command,
    menus: { tracker: place, onTracker: place, ...command.menus },
    titleFor: (context) => (hasTracker(context) && titleFor?.(context)) || translate(command.title),
    when: (context) => hasTracker(context) && (when?.(context) ?? true),
    choices: choices && ((context) => (hasTracker(context) ? choices(context) : [])),
    run: run && ((context) => hasTracker(context) && run(context)),
  };
}

/** The section's order after the tracker moves one row, or null if it can't move further. */
function orderAfterStep({ catalog, tracker, amongPins }: OnTracker, step: -1 | 1): Arrangement | null {
  const view = { showHidden: readPreference(SHOW_HIDDEN), pinsFirst: amongPins || !useLayout.getState().wide };
  const section = listSections(catalog, view).find(({ trackers }) => trackers.includes(tracker));
  const ids = section?.trackers.map(({ id }) => id) ?? [];
  const index = ids.indexOf(tracker.id) + step;
  return section && ids[index]
    ? { kind: section.kind, ids: movedTo(ids, tracker.id, index), movedId: tracker.id }
    : null;
}

const stepping = (step: -1 | 1): Pick<TrackerCommand, 'when' | 'run'> => ({
  when: (context) => !context.cardId && !context.inAgenda && orderAfterStep(context, step) !== null,
  run(context) {
    const arrangement = orderAfterStep(context, step);
    return arrangement && perform(context.app, arrangeTrackersOperation(arrangement));
  },
});

function groupChoices({ app, catalog, tracker }: OnTracker): CommandChoice[] {
  const moveTo = (group: string | null) => () => void perform(app, groupTrackerOperation(tracker, group));
  return [
    ...groupsOf(catalog.trackers).map(({ name, trackers }) => ({
      label: name,
      checked: trackers.includes(tracker),
      run: moveTo(name),
    })),
    { label: translate('trackers.commands.noGroup'), checked: !tracker.group, run: moveTo(null) },
    {
      label: translate('trackers.commands.newGroup'),
      run: () => router.push({ pathname: '/group', params: { tracker: tracker.id } }),
    },
  ];
}

export const TRACKER_COMMANDS: Command[] = [
  onTracker(100, {
    id: 'tracker.log',
    title: 'trackers.commands.log',
    titleFor: ({ tracker }) => (isQuitting(tracker) ? translate('goals.quit.logSlipCommand') : undefined),
    icon: 'add-circle-outline',
    keys: ['l'],
    opensDialog: true,
    menus: { onCard: 100 },
    when: ({ tracker }) => isLoggable(tracker),
    run: ({ app, tracker, day }) => openLogOn(app, tracker, day),
  }),
  onTracker(110, {
    id: 'tracker.logDefault',
    title: 'trackers.commands.logDefault',
    titleFor({ catalog, tracker }) {
      const amount = describeOneTap(formatContextOf(catalog), tracker);
      return amount && translate('trackers.commands.logAmount', { amount });
    },
    icon: 'flash-outline',
    keys: ['Shift+l'],
    when: ({ tracker }) => oneTapValue(tracker) !== null,
    run: ({ app, tracker, day }) => logInOneTap(app, tracker, day),
  }),
  onTracker(120, {
    id: 'tracker.open',
    title: 'trackers.commands.open',
    icon: 'open-outline',
    keys: ['Enter'],
    menus: { onCard: 110 },
    // The detail screen is already open, so it disables this command by setting an empty handler.
    when: ({ handlers = {} }) => !('tracker.open' in handlers),
    run: ({ tracker }) => openTracker(tracker.id),
  }),
  onTracker(130, {
    id: 'tracker.edit',
    title: 'trackers.commands.edit',
    icon: 'create-outline',
    keys: ['e'],
    opensDialog: true,
    menus: { onCard: 120 },
    run: ({ tracker }) => openTrackerEditor(tracker),
  }),
  onTracker(200, {
    id: 'tracker.pin',
    title: 'trackers.commands.pin',
    titleFor: ({ tracker }) => (tracker.pinned ? translate('trackers.commands.unpin') : undefined),
    icon: 'pin-outline',
    organizes: true,
    keys: ['p'],
    run: ({ app, tracker }) => perform(app, pinTrackerOperation(tracker, !tracker.pinned)),
  }),
  onTracker(210, {
    id: 'tracker.hide',
    title: 'trackers.commands.hide',
    titleFor: ({ tracker }) => (tracker.hidden ? translate('trackers.commands.unhide') : undefined),
    icon: 'eye-off-outline',
    organizes: true,
    run: ({ app, tracker }) => perform(app, hideTrackerOperation(tracker, !tracker.hidden)),
  }),
  onTracker(220, {
    id: 'tracker.group',
    title: 'trackers.commands.group',
    icon: 'folder-outline',
    organizes: true,
    choices: groupChoices,
  }),
  onTracker(230, {
    id: 'tracker.moveUp',
    title: 'trackers.commands.moveUp',
    icon: 'arrow-up',
    organizes: true,
    keys: ['Alt+ArrowUp'],
    ...stepping(-1),
  }),
  onTracker(240, {
    id: 'tracker.moveDown',
    title: 'trackers.commands.moveDown',
    icon: 'arrow-down',
    organizes: true,
    keys: ['Alt+ArrowDown'],
    ...stepping(1),
  }),
  onTracker(300, {
    id: 'tracker.duplicate',
    title: 'trackers.commands.duplicate',
    icon: 'duplicate-outline',
    organizes: true,
    when: ({ tracker }) => !isLocalOnly(tracker),
    run({ app, catalog, tracker }) {
      // A copy of half a pair would be of no use.
      const checkin = findCheckin(catalog, pairOf(catalog, tracker)?.checkinId);
      return checkin ? perform(app, duplicateSetOperation(checkin)) : perform(app, duplicateTrackerOperation(tracker));
    },
  }),
  onTracker(310, {
    id: 'tracker.merge',
    title: 'trackers.commands.merge',
    icon: 'git-merge-outline',
    organizes: true,
    when: ({ catalog, tracker }) => mergeCandidates(catalog, tracker).length > 0,
    run: ({ tracker }) => router.push({ pathname: '/merge', params: { a: tracker.id } }),
  }),
  onTracker(900, {
    id: 'tracker.delete',
    title: 'trackers.commands.delete',
    icon: 'trash-outline',
    keys: ['Delete'],
    destructive: true,
    run: ({ app, tracker }) => perform(app, deleteTrackerOperation(tracker)),
  }),
];
