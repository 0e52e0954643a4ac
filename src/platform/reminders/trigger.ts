import { SchedulableTriggerInputTypes as Types, type SchedulableNotificationTriggerInput } from 'expo-notifications';
import { Platform } from 'react-native';

import { momentOfWallTime } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';

import type { Timing } from './types';

/** A trigger that names no time zone follows the phone's. */
export function triggerFor(timing: Timing, clock: Clock): SchedulableNotificationTriggerInput {
  if (timing.repeat === 'never') return onceAt(timing.wall, clock);
  const time = { hour: Math.floor(timing.minute / 60), minute: timing.minute % 60 };
  if (timing.repeat === 'weekly') return { type: Types.WEEKLY, weekday: timing.weekday + 1, ...time };
  if (timing.repeat === 'monthly') return { type: Types.MONTHLY, day: timing.date, ...time };
  return { type: Types.DAILY, ...time };
}

function onceAt(wall: number, clock: Clock): SchedulableNotificationTriggerInput {
  // Android takes only an instant. ZoneChangeReceiver.kt moves it when the zone changes.
  if (Platform.OS === 'android') return { type: Types.DATE, date: momentOfWallTime(wall, clock).at };
  const date = new Date(wall);
  return {
    type: Types.CALENDAR,
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
}
