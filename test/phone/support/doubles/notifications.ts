// After expo-notifications' TriggerRecords.swift, NotificationTriggers.kt and its scheduling and handling delegates.

import { device, systemState } from '../device';
import { permission } from './system';
import { runTasks, tasks } from './tasks';
import { offsetAt, timeZone } from './time-zone';

const DAY = 86_400_000;
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const isIos = device.platform === 'ios';

export const notifications = systemState(() => ({
  /** By identifier, each with the instant at which it is `due`. */
  pending: new Map(),
  /** What is in the notification list, by identifier. */
  shown: new Map(),
  categories: new Map(),
  channels: new Map(),
  lastResponse: null,
  listeners: [],
}));

function nextTime(trigger) {
  if (trigger.type === 'date') return trigger.date >= Date.now() ? trigger.date : null;
  const today = Math.floor((Date.now() + offsetAt(Date.now())) / DAY);
  for (let day = today; day < today + 2000; day++) {
    const date = new Date(day * DAY);
    const parts = {
      year: date.getUTCFullYear(),
      month: date.getUTCMonth() + 1,
      day: date.getUTCDate(),
      weekday: date.getUTCDay() + 1,
    };
    if (Object.entries(parts).some(([name, value]) => (trigger[name] ?? value) !== value)) continue;
    const wall = date.setUTCHours(trigger.hour, trigger.minute, trigger.second ?? 0);
    const at = wall - offsetAt(wall - offsetAt(wall));
    if (at > Date.now()) return at;
  }
  return null;
}

function arm(request) {
  const due = nextTime(request.trigger);
  if (due === null) notifications.pending.delete(request.identifier);
  else notifications.pending.set(request.identifier, { ...request, due });
}

const show = (request) =>
  notifications.shown.set(request.identifier, { request, date: Date.now() / (isIos ? 1000 : 1) });

/** Moves the clock on with the app closed, and gives the local time of each notification that rang. */
export function sleepUntil(time: string) {
  const rang = [];
  for (;;) {
    const [next] = [...notifications.pending.values()].sort((a, b) => a.due - b.due);
    if (!next || next.due > Date.parse(time)) break;
    jest.setSystemTime(next.due + 1);
    rang.push(new Date(next.due + offsetAt(next.due)).toISOString().slice(0, 16));
    show(next);
    arm(next);
  }
  jest.setSystemTime(Date.parse(time));
  return rang;
}

/** iOS moves calendar triggers by itself. On Android this is what ZoneChangeReceiver.kt does. */
export function flyTo(zone: string) {
  timeZone.name = zone;
  for (const request of [...notifications.pending.values()]) {
    const { wall } = request.content.data ?? {};
    const moved = !isIos && wall && { date: wall - offsetAt(wall - offsetAt(wall)) };
    arm({ ...request, trigger: { ...request.trigger, ...moved } });
  }
}

const buttonsOf = ({ content }) => notifications.categories.get(content.categoryIdentifier) ?? [];

export const shownNotifications = () =>
  [...notifications.shown.values()].map(({ request }) => ({
    ...request.content,
    buttons: buttonsOf(request).map(({ buttonTitle }) => buttonTitle),
  }));

/** Presses the notification of this title, or one of its buttons. */
export async function pressNotification(title: string, label?: string | RegExp) {
  const notification = [...notifications.shown.values()].findLast(({ request }) => request.content.title === title);
  const button = label && buttonsOf(notification.request).find(({ buttonTitle }) => buttonTitle.match(label));
  const response = { notification, actionIdentifier: label ? button.identifier : DEFAULT_ACTION_IDENTIFIER };
  notifications.lastResponse = response;
  // A closed app finds it there when the test starts it.
  if (notifications.listeners.length === 0) return;
  const byTask = label && !isIos && runTasks('notification', response);
  await Promise.all([byTask, ...notifications.listeners.map((listener) => listener(response))]);
}

async function scheduleNotificationAsync(request) {
  const { type, channelId } = request.trigger ?? {};
  if (!isIos && type === 'calendar') throw new Error('Trigger of type: calendar is not supported on Android.');
  if (!isIos && !notifications.channels.has(channelId)) throw new Error(`Channel '${channelId}' doesn't exist.`);
  if (!isIos && notifications.pending.size >= 500) throw new Error('Maximum limit of concurrent alarms 500 reached');
  if (!type) return void (device.grantsPermissions && show(request));
  arm(request);
  // iOS says nothing when it drops one.
  if (isIos && notifications.pending.size > 64) notifications.pending.delete([...notifications.pending.keys()][0]);
}

jest.doMock('expo-notifications', () => {
  notifications.listeners = [];
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    DEFAULT_ACTION_IDENTIFIER,
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    setNotificationHandler() {},
    addNotificationResponseReceivedListener: (listener) => void notifications.listeners.push(listener),
    getLastNotificationResponse: () => notifications.lastResponse,
    clearLastNotificationResponse: () => void (notifications.lastResponse = null),
    registerTaskAsync: async (name) => void tasks.registered.set(name, { type: 'notification' }),
    setNotificationChannelAsync: async (id, channel) => void notifications.channels.set(id, channel),
    setNotificationCategoryAsync: async (id, buttons) => void notifications.categories.set(id, buttons),
    getAllScheduledNotificationsAsync: async () => [...notifications.pending.values()],
    getPresentedNotificationsAsync: async () => [...notifications.shown.values()],
    scheduleNotificationAsync,
    cancelScheduledNotificationAsync: async (id) => void notifications.pending.delete(id),
    dismissNotificationAsync: async (id) => void notifications.shown.delete(id),
  };
});
