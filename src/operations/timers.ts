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

export const startTimerOperation = ({ id }: Tracker): Operation<Timer> => ({
  name: { key: 'timers.commands.start' },
  write: (tx) => startTimer(tx, id),
  notice: () => translate('timers.started'),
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

/** Why a run shouldn't be logged as it stands: its tracker refuses the amount, or it was most likely forgotten. */
export async function doubtAbout(
  { store }: App,
  { timer, tracker }: RunningTimer,
): Promise<'refused' | 'tooLong' | null> {
  const { catalog, locale } = formatContextOf(store.catalog);
  const elapsed = elapsedOf(timer, store.clock.now());
  const value = valueForKind(tracker, { value: timedAmount(catalog, tracker, elapsed) });
  if (valueProblem(catalog, tracker, value, locale)) return 'refused';
  if (!ranTooLong(catalog, tracker, elapsed, null)) return null;
  const [{ totals }] = await store.read((reader) => loadSeries(reader, tracker, [ALL_DAYS]));
  return ranTooLong(catalog, tracker, elapsed, totals.max) ? 'tooLong' : null;
}

/** What to do with a run that is being stopped. One that is far too long asks, and null leaves it running. */
export async function judgeRun(
  app: App,
  { timer, tracker }: RunningTimer,
): Promise<'log' | 'refused' | 'type' | 'discard' | null> {
  const doubt = await doubtAbout(app, { timer, tracker });
  if (doubt !== 'tooLong') return doubt ?? 'log';
  const { catalog, clock } = app.store;
  const length = describeElapsed(formatContextOf(catalog), elapsedOf(timer, clock.now()));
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
  const { timer } = running;
  // The second tap of a double tap on Start lands on Stop.
  if (Math.abs(app.store.clock.now() - timer.at) < SECOND) return;
  const verdict = await judgeRun(app, running).catch(notifyFailure);
  if (verdict === 'type' || verdict === 'refused') openTimer(timer.id);
  else if (verdict === 'log') await perform(app, stopTimerOperation(app, timer));
  else if (verdict === 'discard') await perform(app, discardTimerOperation(timer));
}
