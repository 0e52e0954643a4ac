import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { momentNow, wallTime } from '@/lib/time/days';
import { clock } from '@/platform/clock';
import { categoryFor, onPress, TIMER_PREFIX } from '@/platform/notifications';
import { expoPermission } from '@/platform/permissions/expo-permission';

import { planner } from './planner';
import { triggerFor } from './trigger';
import type { PlannedReminder, Reminder, Reminders } from './types';

const CHANNEL = 'reminders';
const ANSWER_TASK = 'reminder-answered';
const WAKE_TASK = 'automations-wake';
const WAKE_MINUTES = 30;
// iOS keeps 64 pending notifications, and one shown at once needs room among them. Android allows 500 alarms.
const MOST_PLANNED = Platform.OS === 'ios' ? 60 : 200;

async function contentOf({
  title,
  body,
  logLabel,
  snoozeLabel,
  group,
}: Reminder): Promise<Notifications.NotificationContentInput> {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: group, importance });
  }
  const categoryIdentifier = await categoryFor({ ...(logLabel !== null && { log: logLabel }), snooze: snoozeLabel });
  return { title, body, sound: true, categoryIdentifier };
}

async function schedule(reminder: PlannedReminder, fingerprint: string): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: reminder.id,
    // ZoneChangeReceiver.kt reads the timing's `wall`.
    content: { ...(await contentOf(reminder)), data: { ...reminder.timing, fingerprint } },
    trigger: { ...triggerFor(reminder.timing, clock), channelId: CHANNEL },
  });
}

export const reminders: Reminders = {
  permission: expoPermission(Notifications.getPermissionsAsync, () => Notifications.requestPermissionsAsync()),
  async show(reminder) {
    const content = await contentOf(reminder);
    await Notifications.scheduleNotificationAsync({
      identifier: reminder.id,
      content,
      trigger: { channelId: CHANNEL },
    });
  },
  onAnswer: (listener) =>
    onPress(
      ANSWER_TASK,
      (id) => !id.startsWith(TIMER_PREFIX),
      ({ id, button, shownAt }) =>
        listener({ reminderId: id, shownAt, choice: button === 'log' || button === 'snooze' ? button : 'open' }),
    ),
  whileClosed: {
    limit: MOST_PLANNED,
    plan: planner({
      wallNow: () => wallTime(momentNow(clock)),
      async pending() {
        const requests = await Notifications.getAllScheduledNotificationsAsync();
        return requests.map(({ identifier, content: { data } }) => ({
          id: identifier,
          fingerprint: data?.fingerprint,
          wall: Number(data?.wall),
        }));
      },
      schedule,
      cancel: Notifications.cancelScheduledNotificationAsync,
    }),
    keepWaking: (wanted) =>
      wanted
        ? BackgroundTask.registerTaskAsync(WAKE_TASK, { minimumInterval: WAKE_MINUTES })
        : BackgroundTask.unregisterTaskAsync(WAKE_TASK),
    onWake: (work) => defineTask(WAKE_TASK, () => work().then(() => BackgroundTask.BackgroundTaskResult.Success)),
  },
};
