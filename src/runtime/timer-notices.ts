import { AppState } from 'react-native';

import { perApp, type App } from '@/context/app';
import { formatContextOf, translate, useLocale } from '@/context/language';
import { HIDE_VALUES_OUTSIDE } from '@/context/lock';
import { asProblem } from '@/context/notices';
import { readPreference, setPreference, watchPreference, type Preference } from '@/context/preferences';
import { useTimerPress } from '@/context/timer-press';
import { oneAtATime } from '@/lib/async/one-at-a-time';
import { elapsedOf, runningTimers, type RunningTimer } from '@/lib/timers';
import { describeElapsed } from '@/lib/timers/rules';
import { formatDateAndTime } from '@/lib/time/format';
import { perform } from '@/operations/perform';
import { obtainPermission } from '@/operations/permissions';
import { doubtAbout, finishTimer, openTimer, pauseOrResumeOperation, stopTimerOperation } from '@/operations/timers';
import type { TimerNotice, TimerPress } from '@/platform/timer-notices/types';

const HAS_ASKED: Preference<boolean> = { name: 'askedForTimerNotices', initial: false };

/** Notifications reach lock screens and watches, so they name no hidden tracker. */
async function noticeFor(app: App, running: RunningTimer): Promise<TimerNotice> {
  const { timer, tracker } = running;
  const format = formatContextOf(app.store.catalog);
  const { t, locale } = format;
  const notice = {
    timerId: timer.id,
    title: tracker.hidden || readPreference(HIDE_VALUES_OUTSIDE) ? t('timers.name') : tracker.name,
    stopLabel: t('timers.stopAndLog'),
    group: t('timers.notification.group'),
  };
  if (timer.pausedAt === null) {
    // It may stay past midnight with the app closed, so it always gives the date.
    const when = formatDateAndTime(timer, locale, 'short');
    return { ...notice, body: t('timers.notification.running', { when }) };
  }
  const length = describeElapsed(format, elapsedOf(timer, timer.pausedAt));
  return (await doubtAbout(app, running))
    ? { ...notice, body: t('timers.notification.doubtful', { length }), stopLabel: null }
    : { ...notice, body: t('timers.notification.paused', { length }) };
}

/** Asks only once, the first time that a timer runs with the app open. */
async function isAllowed({ services }: App): Promise<boolean> {
  const { permission } = services.reminders;
  const status = await permission.status();
  if (status !== 'askable' || readPreference(HAS_ASKED) || AppState.currentState !== 'active')
    return status === 'granted';
  setPreference(HAS_ASKED, true);
  return obtainPermission(permission, {
    title: translate('timers.notification.allow'),
    reason: translate('timers.notification.reason'),
  });
}

/** Keeps a notification on show for each timer. Gives a function that brings them up to date, and never rejects. */
export const startTimerNotices = perApp((app): (() => Promise<void>) => {
  const { store, services } = app;
  const { timerNotices, lifecycle } = services;
  if (!timerNotices) return async () => undefined;
  const show = async (): Promise<void> => {
    const timers =
      runningTimers(store.catalog).length > 0 && (await isAllowed(app)) ? runningTimers(store.catalog) : [];
    await timerNotices.show(await Promise.all(timers.map((running) => noticeFor(app, running))));
  };
  const refresh = oneAtATime(() => show().catch((error) => void asProblem(error)));
  store.subscribe(({ types }) => {
    if (types.has('timer') || types.has('tracker')) void refresh();
  });
  lifecycle.onResume(refresh);
  useLocale.subscribe(refresh);
  watchPreference(HIDE_VALUES_OUTSIDE, refresh);
  void refresh();
  return refresh;
});

const pressedTimer = ({ store }: App, { timerId }: TimerPress): RunningTimer | undefined =>
  runningTimers(store.catalog).find(({ timer }) => timer.id === timerId);

/** Does what needs no screen, and leaves the rest for `followTimerPress`. */
export async function answerTimerPress(app: App, press: TimerPress): Promise<void> {
  const running = pressedTimer(app, press);
  if (!running) return;
  const { timer } = running;
  if (press.choice === 'stop' && !(await doubtAbout(app, running))) await perform(app, stopTimerOperation(app, timer));
  else if (press.opensApp || AppState.currentState === 'active') useTimerPress.setState({ press });
  // With no screen to ask on, pausing keeps the moment of the press.
  else if (timer.pausedAt === null) await perform(app, pauseOrResumeOperation(timer));
}

export async function followTimerPress(app: App, press: TimerPress): Promise<void> {
  useTimerPress.setState({ press: null });
  const running = pressedTimer(app, press);
  if (running && press.choice === 'stop') await finishTimer(app, running);
  else if (running) openTimer(press.timerId);
}
