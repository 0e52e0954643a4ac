import type { DeviceCalendar } from './types';

export const calendar: DeviceCalendar = { permission: null, titlesAt: async () => [] };
