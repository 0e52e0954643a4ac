import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { expoPermission } from '@/platform/permissions/expo-permission';

import { planner } from './planner';
import type { Reminder, ReminderAnswer, Reminders } from './types';

const CHANNEL = 'reminders';
const LOG_ACTION = 'log';
const ANSWER_TASK = 'reminder-answered';
const WAKE_TASK = 'automations-wake';
const WAKE_MINUTES = 30;
// iOS keeps 64 pending notifications, and one shown at once needs room among them.
const MOST_PLANNED = 60;

/** A button's title belongs to a category, so each title gets its own. */
async function categoryFor(buttonTitle: string): Promise<string> {
  const identifier = `log${bytesToHex(utf8ToBytes(buttonTitle))}`;
  // On iOS, a closed app gets a button press only if the button opens the app. Android runs a background task.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  await Notifications.setNotificationCategoryAsync(identifier, [{ identifier: LOG_ACTION, buttonTitle, options }]);
  return identifier;
}

async function post({ id, at, title, body, logLabel, group }: Reminder, when: 'now' | 'onTime'): Promise<void> {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: group, importance });
  }
  const button = logLabel === null ? {} : { categoryIdentifier: await categoryFor(logLabel) };
  const timed = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL } as const;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { at }, ...button },
    trigger: when === 'now' ? { channelId: CHANNEL } : timed,
  });
}

const answerOf = ({ actionIdentifier, notification }: Notifications.NotificationResponse): ReminderAnswer => ({
  reminderId: notification.request.identifier,
  choice: actionIdentifier === LOG_ACTION ? 'log' : 'open',
});

export const reminders: Reminders = {
  permission: expoPermission(Notifications.getPermissionsAsync, () => Notifications.requestPermissionsAsync()),
  show: (reminder) => post(reminder, 'now'),
  onAnswer(listener) {
    // One press can arrive by the task, by the listener and as the response that launched the app.
    const heard = new Map<string, Promise<void>>();
    const hear = async (response: Notifications.NotificationResponse): Promise<void> => {
      const answer = answerOf(response);
      if (!heard.has(answer.reminderId)) heard.set(answer.reminderId, listener(answer));
      await heard.get(answer.reminderId);
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissNotificationAsync(answer.reminderId);
    };
    const shown = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };
    Notifications.setNotificationHandler({ handleNotification: async () => shown });
    Notifications.addNotificationResponseReceivedListener(hear);
    const launching = Notifications.getLastNotificationResponse();
    if (launching) void hear(launching);
    if (Platform.OS !== 'android') return;
    defineTask<Notifications.NotificationTaskPayload>(ANSWER_TASK, async ({ data }) => {
      if ('actionIdentifier' in data) await hear(data);
    });
    void Notifications.registerTaskAsync(ANSWER_TASK);
  },
  whileClosed: {
    limit: MOST_PLANNED,
    plan: planner({
      now: Date.now,
      async pending() {
        const requests = await Notifications.getAllScheduledNotificationsAsync();
        return requests.map(({ identifier, content }) => ({ id: identifier, at: Number(content.data?.at) }));
      },
      schedule: (reminder) => post(reminder, 'onTime'),
      cancel: Notifications.cancelScheduledNotificationAsync,
    }),
    keepWaking: (wanted) =>
      wanted
        ? BackgroundTask.registerTaskAsync(WAKE_TASK, { minimumInterval: WAKE_MINUTES })
        : BackgroundTask.unregisterTaskAsync(WAKE_TASK),
    onWake: (work) => defineTask(WAKE_TASK, () => work().then(() => BackgroundTask.BackgroundTaskResult.Success)),
  },
};
