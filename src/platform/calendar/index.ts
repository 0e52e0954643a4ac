import { EntityTypes, getCalendars, listEvents } from 'expo-calendar';
import { Platform } from 'react-native';

import { DAY, momentAt, wallTime } from '@/lib/time/days';
import { clock } from '@/platform/clock';
import { calendarPermission } from '@/platform/permissions/calendar';

import type { DeviceCalendar } from './types';

export const calendar: DeviceCalendar = {
  permission: calendarPermission,
  async titlesAt(at) {
    const calendars = await getCalendars(EntityTypes.EVENT);
    if (calendars.length === 0) return [];
    // Both systems list whatever overlaps the span. A day on each side covers Android's all-day events in any zone.
    const events = await listEvents(calendars, new Date(at - DAY), new Date(at + DAY));
    return events
      .filter(({ allDay, startDate, endDate }) => {
        // Android keeps all-day events from midnight to midnight in UTC.
        const instant = allDay && Platform.OS === 'android' ? wallTime(momentAt(at, clock)) : at;
        return new Date(startDate).getTime() <= instant && instant < new Date(endDate).getTime();
      })
      .sort((a, b) => Number(a.allDay) - Number(b.allDay))
      .map(({ title }) => title ?? '');
  },
};
