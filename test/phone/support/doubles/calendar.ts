// After expo-calendar's CalendarNextModule.swift, and its query of Android's Instances table.

import { device, systemState } from '../device';
import { permission } from './system';
import { offsetAt } from './time-zone';

export const calendars = systemState(() => ({
  ids: ['work', 'home'],
  /** An all-day event has bare dates, and ends on the day after its last. */
  events: [] as { title?: string; start: string; end: string; calendarId?: string; status?: string }[],
  remindersDoneAt: [] as string[],
  /** How many events have been handed to the app. */
  listed: 0,
}));

function instantOf(time: string, isEnd: boolean) {
  const at = Date.parse(time);
  // Android keeps an all-day event in UTC. iOS keeps it in local time, and ends it at 23:59:59.
  return time.includes('T') || device.platform === 'android' ? at : at - offsetAt(at) - (isEnd ? 1000 : 0);
}

function needAccess() {
  if (!device.grantsPermissions) throw new Error('Calendar permission is required to do this operation.');
}

const listReminders = async (from, to) =>
  calendars.remindersDoneAt
    .filter((at) => Date.parse(at) >= from && Date.parse(at) < to)
    .map((completionDate) => ({ completionDate }));

jest.doMock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
  EventStatus: { CANCELED: 'canceled' },
  ReminderStatus: { COMPLETED: 'completed' },
  getCalendarPermissions: permission,
  requestCalendarPermissions: permission,
  getRemindersPermissions: permission,
  requestRemindersPermissions: permission,
  async getCalendars(type) {
    needAccess();
    return (type === 'event' ? calendars.ids : ['tasks']).map((id) => ({ id, title: id, listReminders }));
  },
  // It lists whatever overlaps the span, and takes no calendars to mean all of them.
  async listEvents(chosen, from, to) {
    needAccess();
    const events = calendars.events.flatMap(({ start, end, calendarId = 'work', ...event }) => {
      const [startDate, endDate] = [new Date(instantOf(start, false)), new Date(instantOf(end, true))];
      const isChosen = chosen.length === 0 || chosen.some(({ id }) => id === calendarId);
      if (!isChosen || endDate < from || startDate > to) return [];
      return {
        ...event,
        allDay: !start.includes('T'),
        startDate: startDate.toISOString(),
        endDate: endDate.toISOString(),
      };
    });
    calendars.listed += events.length;
    return events;
  },
}));
