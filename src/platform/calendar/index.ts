import { EntityTypes, getCalendars, listEvents } from 'expo-calendar';
import { Platform } from 'react-native';

import { DAY, momentAt, wallTime } from '@/lib/time/days';
import { clock } from '@/platform/clock';
import { calendarPermission } from '@/platform/permissions/calendar';

import type { DeviceCalendar } from './types';

/** Android lists only the events that lie wholly inside the span asked for, and a trip can last weeks. */
const REACH = 31 * DAY;

export const calendar: DeviceCalendar = {
  permission: calendarPermission,
  async titlesAt(at) {
    const calendars = await getCalendars(EntityTypes.EVENT);
    if (calendars.length === 0) return [];
    const events = await listEvents(calendars, new Date(at - REACH), new Date(at + REACH));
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
