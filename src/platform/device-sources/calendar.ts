import {
  EntityTypes,
  EventStatus,
  getCalendars,
  getRemindersPermissions,
  listEvents,
  ReminderStatus,
  requestRemindersPermissions,
  type ExpoCalendar,
} from 'expo-calendar';

import { busyHoursByDay, countByDay, stretchBetween, stretchOfDays } from '@/lib/sources/daily';
import { calendarPermission } from '@/platform/permissions/calendar';
import { expoPermission } from '@/platform/permissions/expo-permission';

import type { DeviceSource, DeviceSources, SourceList } from './types';

const listsOf = async (type: EntityTypes): Promise<SourceList[]> =>
  (await getCalendars(type)).map(({ id, title }) => ({ id, title }));

const counted = async (type: EntityTypes, skippedIds: readonly string[]): Promise<ExpoCalendar[]> =>
  (await getCalendars(type)).filter(({ id }) => !skippedIds.includes(id));

const fromTimedEvents = (byDay: typeof busyHoursByDay): DeviceSource => ({
  permission: calendarPermission,
  lists: () => listsOf(EntityTypes.EVENT),
  async read(days, clock, skippedIds) {
    const calendars = await counted(EntityTypes.EVENT, skippedIds);
    // The system takes an empty list to mean every calendar.
    if (calendars.length === 0) return new Map();
    const { start, end } = stretchOfDays(days, clock);
    const events = await listEvents(calendars, new Date(start), new Date(end));
    const timed = events.flatMap(({ allDay, status, startDate, endDate }) =>
      allDay || status === EventStatus.CANCELED ? [] : stretchBetween(startDate, endDate),
    );
    return byDay(timed, days, clock);
  },
});

export const calendarSources: DeviceSources = {
  events: fromTimedEvents((events, _, clock) =>
    countByDay(
      events.map(({ start }) => start),
      clock,
    ),
  ),
  eventHours: fromTimedEvents(busyHoursByDay),
};

/** Only iOS has these. */
export const reminders: DeviceSource = {
  permission: expoPermission(getRemindersPermissions, requestRemindersPermissions),
  lists: () => listsOf(EntityTypes.REMINDER),
  async read(days, clock, skippedIds) {
    const { start, end } = stretchOfDays(days, clock);
    const lists = await counted(EntityTypes.REMINDER, skippedIds);
    const done = await Promise.all(
      lists.map((list) => list.listReminders(new Date(start), new Date(end), ReminderStatus.COMPLETED)),
    );
    const doneAt = done
      .flat()
      .flatMap(({ completionDate }) => (completionDate ? new Date(completionDate).getTime() : []));
    return countByDay(doneAt, clock);
  },
};
