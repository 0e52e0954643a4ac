import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { isTimed, timerOf, type RunningTimer } from '@/lib/timers';
import { perform } from '@/operations/perform';
import {
  discardTimerOperation,
  finishTimer,
  openTimer,
  pauseOrResumeOperation,
  startTimerOperation,
} from '@/operations/timers';

import { onTracker } from './tracker-commands';
import type { Command, CommandContext } from './types';

/** A command on the target tracker's running timer. */
function onTimer(
  place: number,
  command: Omit<Command, 'run'>,
  run: (app: App, running: RunningTimer) => unknown,
): Command {
  return onTracker(place, {
    ...command,
    menus: { onCard: place },
    when: ({ catalog, tracker }) => timerOf(catalog, tracker.id) !== undefined,
    run({ app, tracker }) {
      const timer = timerOf(app.store.catalog, tracker.id);
      return timer && run(app, { timer, tracker });
    },
  });
}

const isPaused = ({ catalog, tracker }: CommandContext): boolean =>
  Boolean(tracker && timerOf(catalog, tracker.id)?.pausedAt);

export const TIMER_COMMANDS: Command[] = [
  onTracker(10, {
    id: 'timer.toggle',
    title: 'timers.commands.toggle',
    titleFor: ({ catalog, tracker }) => translate(`timers.commands.${timerOf(catalog, tracker.id) ? 'stop' : 'start'}`),
    icon: 'stopwatch-outline',
    keys: ['t'],
    menus: { onCard: 10 },
    when: ({ catalog, tracker }) => isTimed(catalog, tracker) || timerOf(catalog, tracker.id) !== undefined,
    run({ app, catalog, tracker }) {
      const timer = timerOf(catalog, tracker.id);
      return timer ? finishTimer(app, { timer, tracker }) : perform(app, startTimerOperation(tracker));
    },
  }),
  onTimer(
    20,
    {
      id: 'timer.pause',
      title: 'timers.commands.pause',
      titleFor: (context) => translate(`timers.commands.${isPaused(context) ? 'resume' : 'pause'}`),
      icon: 'pause-outline',
      keys: ['Shift+t'],
    },
    (app, { timer }) => perform(app, pauseOrResumeOperation(timer)),
  ),
  onTimer(30, { id: 'timer.open', title: 'timers.commands.open', icon: 'time-outline' }, (_, { timer }) =>
    openTimer(timer.id),
  ),
  onTimer(
    40,
    { id: 'timer.discard', title: 'timers.commands.discard', icon: 'close-circle-outline' },
    (app, { timer }) => perform(app, discardTimerOperation(timer)),
  ),
  // The palette offers every timer by its tracker's name instead.
].map((command) => ({ ...command, inPalette: false }));
