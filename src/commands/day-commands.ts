import { translate } from '@/context/language';
import { isQuitting } from '@/lib/goals';
import { dayOffOn, type DayOff } from '@/lib/goals/history';
import { daysOfPause, pausesOf } from '@/lib/goals/plans';
import { todayOf } from '@/lib/time/calendar';
import type { Day } from '@/lib/time/days';
import { openDay } from '@/operations/open-day';
import { openPauses, skipOperation } from '@/operations/pauses';
import { perform } from '@/operations/perform';

import { onTracker } from './tracker-commands';
import type { Command, CommandContext } from './types';

const dayMeant = ({ day, app }: CommandContext): Day => day ?? todayOf(app.store);

const dayOffIn = (context: CommandContext): DayOff | null =>
  dayOffOn({ pauses: pausesOf(context.catalog, context.tracker ?? null).map(daysOfPause) }, dayMeant(context));

export const DAY_COMMANDS: Command[] = [
  { id: 'go./today', title: 'common.today', icon: 'today', keys: ['d'], menus: { go: 200 }, run: () => openDay() },
  onTracker(150, {
    id: 'tracker.skip',
    title: 'goals.skip.command',
    titleFor(context) {
      if (dayOffIn(context)) return translate('goals.skip.undo');
      return context.day === undefined ? undefined : translate('goals.skip.thatDay');
    },
    icon: 'play-skip-forward-outline',
    keys: ['s'],
    when: (context) => !isQuitting(context.tracker) && dayOffIn(context) !== 'paused',
    run: (context) => perform(context.app, skipOperation(context.tracker, dayMeant(context), !dayOffIn(context))),
  }),
  onTracker(160, {
    id: 'tracker.pause',
    title: 'goals.pause.command',
    icon: 'pause-circle-outline',
    when: ({ tracker }) => !isQuitting(tracker),
    run: ({ tracker, day }) => openPauses(tracker.id, day),
  }),
  {
    id: 'tracker.pauseAll',
    title: 'goals.pause.allCommand',
    icon: 'airplane-outline',
    menus: { tracker: 170 },
    when: ({ catalog }) => catalog.trackers.length > 0,
    run: () => openPauses(),
  },
];
