import { router } from 'expo-router';

import {
  correctStart,
  discardTimer,
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
  type TimerResult,
} from '@/actions/timers';
import type { App } from '@/context/app';
import { formatContextOf, translate } from '@/context/language';
import { notifyFailure } from '@/context/notices';
import { ask } from '@/context/questions';
import { loadSeries } from '@/db/repos/series';
import type { Tracker } from '@/lib/catalog/types';
import { valueForKind, valueProblem } from '@/lib/entries/rules';
import type { Entry } from '@/lib/records';
import { elapsedOf, type RunningTimer, type Timer } from '@/lib/timers';
import { describeElapsed, ranTooLong, SECOND, timedAmount } from '@/lib/timers/rules';
import { ALL_DAYS, type Moment } from '@/lib/time/days';

import { logOperation } from './logging';
import { perform, type Operation } from './perform';

export const openTimer = (id: string): void => router.push({ pathname: '/timer/[id]', params: { id } });

export const startTimerOperation = ({ id, name }: Tracker): Operation<Timer> => ({
  name: { key: 'timers.commands.start' },
  write: (tx) => startTimer(tx, id),
  notice: () => translate('timers.started', { name }),
});

export const pauseOrResumeOperation = ({ id, pausedAt }: Timer): Operation<Timer> => ({
  name: { key: pausedAt === null ? 'timers.commands.pause' : 'timers.commands.resume' },
  write: (tx) => (pausedAt === null ? pauseTimer : resumeTimer)(tx, id),
});

export const correctStartOperation = ({ id }: Timer, start: Moment): Operation<Timer> => ({
  name: { key: 'timers.commands.moveStart' },
  write: (tx) => correctStart(tx, id, start),
});

export const discardTimerOperation = ({ id }: Timer): Operation<void> => ({
  name: { key: 'timers.commands.discard' },
  write: (tx) => discardTimer(tx, id),
  notice: () => translate('timers.discarded'),
});

export const stopTimerOperation = (
  app: App,
  { id, trackerId }: Timer,
  given?: TimerResult,
  start?: Moment,
): Operation<Entry> => ({
  ...logOperation(app, { trackerId }),
  name: { key: 'timers.commands.stop' },
  async write(tx) {
    if (start) await correctStart(tx, id, start);
    return stopTimer(tx, id, given);
  },
});

/** What to do with a run that is being stopped. One that is far too long asks, and null leaves it running. */
export async function judgeRun(app: App, { timer, tracker }: RunningTimer): Promise<'log' | 'type' | 'discard' | null> {
  const { catalog, clock } = app.store;
  const elapsed = elapsedOf(timer, clock.now());
  if (!ranTooLong(catalog, tracker, elapsed, null)) return 'log';
  const [{ totals }] = await app.store.read((reader) => loadSeries(reader, tracker, [ALL_DAYS]));
  if (!ranTooLong(catalog, tracker, elapsed, totals.max)) return 'log';
  const length = describeElapsed(formatContextOf(catalog), elapsed);
  return ask({
    title: translate('timers.long.title'),
    message: translate('timers.long.message', { name: tracker.name, length }),
    answers: [
      { value: 'type', label: translate('timers.long.type') },
      { value: 'log', label: translate('timers.long.log', { length }) },
      { value: 'discard', label: translate('timers.discard') },
    ],
    cancelLabel: translate('timers.keepRunning'),
  });
}

/** Stops a timer from a button or command. A run that its tracker would refuse is opened, to be put right. */
export async function finishTimer(app: App, running: RunningTimer): Promise<void> {
  const { timer, tracker } = running;
  const { catalog, locale } = formatContextOf(app.store.catalog);
  const now = app.store.clock.now();
  // The second tap of a double tap on Start lands on Stop.
  if (Math.abs(now - timer.at) < SECOND) return;
  const value = valueForKind(tracker, { value: timedAmount(catalog, tracker, elapsedOf(timer, now)) });
  const verdict = valueProblem(catalog, tracker, value, locale)
    ? 'type'
    : await judgeRun(app, running).catch(notifyFailure);
  if (verdict === 'type') openTimer(timer.id);
  else if (verdict === 'log') await perform(app, stopTimerOperation(app, timer));
  else if (verdict === 'discard') await perform(app, discardTimerOperation(timer));
}
