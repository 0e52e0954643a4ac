import { sum } from 'd3-array';

import { dueMomentsOf, overdueSchedules, settleBacklog } from '@/actions/automations/schedules';
import type { App } from '@/context/app';
import { translate, useLocale } from '@/context/language';
import { ask } from '@/context/questions';
import { dateAt, dayOf } from '@/lib/time/days';
import { formatDayNear } from '@/lib/time/format';

import { firingOperation } from './automations';
import { perform } from './perform';

/** Asks whether to log what schedules missed over more than a week. */
export async function askAboutBacklog(app: App): Promise<void> {
  const locale = useLocale.getState();
  const { clock } = app.store;
  const today = dateAt(clock.now(), clock);
  const waiting = overdueSchedules(app.store, locale)
    .filter(({ mustAsk }) => mustAsk)
    .map(({ rule, target, since }) => ({
      tracker: target.name,
      count: [...dueMomentsOf(app.store, rule)].length,
      day: formatDayNear(dayOf(since, 0), today, 'short', locale),
    }));
  const count = sum(waiting, (one) => one.count);
  if (count === 0) return;
  const lines = waiting.map((one) => translate('automations.backlog.line', one));
  const choice = await ask({
    title: translate('automations.backlog.title'),
    message: [translate('automations.backlog.text'), '', ...lines].join('\n'),
    answers: [
      { value: 'log', label: translate('automations.backlog.log', { count }) },
      { value: 'skip', label: translate('automations.backlog.skip') },
    ],
    cancelLabel: translate('automations.backlog.later'),
  });
  if (!choice) return;
  await perform(
    app,
    firingOperation((tx) => settleBacklog(tx, choice), true),
  );
}

/** Whether a rule may be edited. A new timing would drop its backlog, so the user settles that first. */
export async function settlesBacklogOf(app: App, ruleId: string): Promise<boolean> {
  const isWaiting = (): boolean =>
    overdueSchedules(app.store, useLocale.getState()).some(({ rule, mustAsk }) => mustAsk && rule.id === ruleId);
  if (isWaiting()) await askAboutBacklog(app);
  return !isWaiting();
}
