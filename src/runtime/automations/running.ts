import { perApp } from '@/context/app';
import { dropReminders, useAccess, useAutomations } from '@/context/automations';
import { formatContextOf, useLocale } from '@/context/language';
import { HIDE_VALUES_OUTSIDE } from '@/context/lock';
import { asProblem } from '@/context/notices';
import { readPreference, watchPreference } from '@/context/preferences';
import { loadAnswered } from '@/db/repos/reminders';
import { activeRules, allRules } from '@/lib/automations/rules';
import { watchTime } from '@/lib/time/watch';
import { firingOperation } from '@/operations/automations';
import { commit } from '@/operations/perform';
import { startCapture } from '@/runtime/auto-capture';
import { syncBriefly } from '@/runtime/sync';

import { answerNotification } from './answering';
import { AutomationRunner } from './runner';

/** Starts automations, which then run for as long as the app does. It needs no screen. */
export const startAutomations = perApp((app): AutomationRunner => {
  const { store, services } = app;
  const { reminders, geofences, lifecycle } = services;
  startCapture(app);
  const runner = new AutomationRunner({
    store,
    reminders,
    geofences,
    formatContext: () => ({ ...formatContextOf(store.catalog), hidesValues: readPreference(HIDE_VALUES_OUTSIDE) }),
    mergeFolder: () => syncBriefly(app),
    log: (write, missed) => commit(app, firingOperation(write, missed)),
    present(due) {
      dropReminders(({ rule }) => due.some((newer) => newer.rule.id === rule.id));
      useAutomations.setState((state) => ({ reminders: [...due, ...state.reminders] }));
    },
    onBacklog: (hasBacklog) => useAutomations.setState({ hasBacklog }),
    onFault: asProblem,
  });

  store.subscribe(({ types, trackerIds, logged }) => {
    const active = activeRules(store.catalog);
    dropReminders(({ rule }) => !active.some((one) => one.rule.id === rule.id));
    dropReminders(({ target }) => logged.some(({ trackerId }) => trackerId === target.id));
    // Another device may have answered it.
    const touched = useAutomations.getState().reminders.filter(({ target }) => trackerIds.has(target.id));
    if (touched.length > 0) {
      const answers = store.read((reader) => loadAnswered(reader, touched));
      answers.then((answered) => dropReminders((one) => answered.includes(one)), asProblem);
    }
    if (active.length > 0 || types.has('automation') || types.has('tracker')) void runner.run();
  });
  lifecycle.onResume(runner.resume);
  useLocale.subscribe(runner.run);
  useAccess.subscribe(runner.run);
  watchPreference(HIDE_VALUES_OUTSIDE, runner.run);
  // A phone listens from its entry file instead, since an answer can be what starts the app.
  if (!reminders.whileClosed) reminders.onAnswer((answer) => answerNotification(app, answer));

  // A timer set for the next occurrence would go wrong when the device sleeps or changes zone.
  // Place rules are checked too, since nothing says when Location comes back on.
  watchTime(services, () => {
    if (allRules(store.catalog).some((rule) => rule.enabled && rule.trigger !== 'onEntry')) void runner.run();
  });
  void runner.run();
  return runner;
});
