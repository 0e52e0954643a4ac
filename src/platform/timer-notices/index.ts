import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { BUTTONS_OPEN_APP, categoryFor, onPress, TIMER_PREFIX } from '@/platform/notifications';

import type { TimerNotice, TimerNotices } from './types';

const CHANNEL = 'timers';
const PRESS_TASK = 'timer-pressed';

const isTimer = (id: string): boolean => id.startsWith(TIMER_PREFIX);

async function post({ timerId, title, body, stopLabel, group }: TimerNotice): Promise<void> {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.LOW;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: group, importance, showBadge: false });
  }
  const buttons = stopLabel === null ? {} : { categoryIdentifier: await categoryFor({ stop: stopLabel }) };
  await Notifications.scheduleNotificationAsync({
    identifier: TIMER_PREFIX + timerId,
    content: { title, body, sound: false, sticky: true, autoDismiss: false, interruptionLevel: 'passive', ...buttons },
    trigger: { channelId: CHANNEL },
  });
}

export const timerNotices: TimerNotices | null = {
  async show(notices) {
    const missing = new Map(notices.map((notice) => [TIMER_PREFIX + notice.timerId, notice]));
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      const { identifier, content } = request;
      const wanted = missing.get(identifier);
      if (!wanted && isTimer(identifier)) await Notifications.dismissNotificationAsync(identifier);
      if (wanted?.title === content.title && wanted.body === content.body) missing.delete(identifier);
    }
    for (const notice of missing.values()) await post(notice);
  },
  onPress: (listener) =>
    onPress(PRESS_TASK, isTimer, ({ id, button }) =>
      listener({
        timerId: id.slice(TIMER_PREFIX.length),
        choice: button === 'stop' ? 'stop' : 'open',
        opensApp: button === null || BUTTONS_OPEN_APP,
      }),
    ),
};
