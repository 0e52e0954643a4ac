import type { App } from '@/context/app';
import { startCapture } from '@/context/auto-capture';
import { dropReminders, firingOperation, useAutomations } from '@/context/automations';
import { formatContextOf, useLocale } from '@/context/language';
import { asProblem } from '@/context/notices';
import { watchTime } from '@/context/passing-time';
import { commit } from '@/context/perform';
import { syncNow } from '@/context/sync';
import { startSync } from '@/context/sync-control';
import { loadAnswered } from '@/db/repos/reminders';
import { activeRules, allRules } from '@/lib/automations/rules';
import { atMost } from '@/lib/waiting';

import { answerNotification } from './answering';
import { AutomationRunner } from './runner';

/** A slow folder only delays catching up: an entry that both devices log is still one entry. */
const LONGEST_SYNC_MS = 20_000;

export const syncBriefly = (app: App): Promise<unknown> => atMost(LONGEST_SYNC_MS, startSync(app).then(syncNow));

function start(app: App): AutomationRunner {
  const { store, services } = app;
  const { reminders, geofences, lifecycle } = services;
  startCapture(app);
  const runner = new AutomationRunner({
    store,
    reminders,
    geofences,
    formatContext: () => formatContextOf(store.catalog),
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
  lifecycle.onResume(runner.run);
  useLocale.subscribe(runner.run);
  // A phone listens from its entry file instead, since an answer can be what starts the app.
  if (!reminders.whileClosed) reminders.onAnswer((answer) => answerNotification(app, answer));

  // A timer set for the next occurrence would go wrong when the device sleeps or changes zone.
  watchTime(services, () => {
    if (allRules(store.catalog).some((rule) => rule.enabled && rule.trigger === 'schedule')) void runner.run();
  });
  void runner.run();
  return runner;
}

let running: AutomationRunner | undefined;

/** Starts automations, once, for as long as the app runs. It needs no screen. */
export const startAutomations = (app: App): AutomationRunner => (running ??= start(app));
