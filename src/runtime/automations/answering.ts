import { AppState } from 'react-native';

import { logDefault, snoozeReminder } from '@/actions/automations/reminders';
import type { App } from '@/context/app';
import { dropReminders, useAutomations, type AnsweredReminder } from '@/context/automations';
import { translate, useLocale } from '@/context/language';
import { ask } from '@/context/questions';
import { readAnswer, type Occurrence } from '@/lib/automations/reminders';
import { openTrackerOf } from '@/lib/automations/rules';
import { oneTapValue } from '@/lib/entries/rules';
import { todayOf } from '@/lib/time/calendar';
import { dayOf, type Moment } from '@/lib/time/days';
import { describeDay } from '@/lib/time/describe';
import { logOperation } from '@/operations/logging';
import { openPrefilledLog } from '@/operations/open-log';
import { perform } from '@/operations/perform';
import type { ReminderAnswer } from '@/platform/reminders/types';

function daysOf({ store }: App, { moment }: Occurrence): { day: number; today: number } {
  return { day: dayOf(moment, store.catalog.dayStart), today: todayOf(store) };
}

async function logFor(app: App, reminder: Occurrence, moment: Moment | undefined): Promise<void> {
  const operation = logOperation(app, { trackerId: reminder.target.id });
  await perform(app, { ...operation, write: async (tx) => (await logDefault(tx, reminder, moment))[0] });
}

export async function snooze(app: App, reminder: Occurrence): Promise<void> {
  await app.store.write((tx) => snoozeReminder(tx, reminder));
  dropReminders(({ rule }) => rule.id === reminder.rule.id);
}

/** Logs the default or opens Quick Log. Once the reminder's day is over, it first asks which day is meant. */
export async function answerReminder(app: App, { reminder, choice }: AnsweredReminder): Promise<void> {
  const { day, today } = daysOf(app, reminder);
  const meant =
    day >= today
      ? 'today'
      : await ask({
          title: translate('automations.reminder.whichDay', { tracker: reminder.target.name }),
          answers: [
            { value: 'then', label: describeDay({ t: translate, locale: useLocale.getState() }, day, today) },
            { value: 'today', label: translate('common.today') },
          ],
        });
  if (!meant) return;
  dropReminders(({ rule }) => rule.id === reminder.rule.id);
  const moment = meant === 'then' ? reminder.moment : undefined;
  if (choice === 'log') await logFor(app, reminder, moment);
  else openPrefilledLog({ trackerId: reminder.target.id, moment });
}

export async function answerNotification(app: App, answer: ReminderAnswer): Promise<void> {
  const { ruleId, moment } = readAnswer(answer, app.store.clock);
  const rule = app.store.catalog.records.automation.get(ruleId);
  const target = openTrackerOf(app.store.catalog, rule?.targetTrackerId);
  if (!rule || !target) return;
  const reminder = { rule, target, moment };
  if (answer.choice === 'snooze') return snooze(app, reminder);
  // The default may have been removed since the notification was made.
  const choice = oneTapValue(target) ? answer.choice : 'open';
  if (choice === 'open' || AppState.currentState === 'active') {
    return useAutomations.setState({ answered: { reminder, choice } });
  }
  // With no screen to ask on, a late answer goes to the reminder's own day.
  const { day, today } = daysOf(app, reminder);
  await logFor(app, reminder, day < today ? moment : undefined);
}
