import type { DeviceCalendar } from './types';

export const calendar: DeviceCalendar = {};
