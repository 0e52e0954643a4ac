import { calendarSources, reminders } from './calendar';
import { healthKitSources } from './health-kit';
import { photos } from './photos';
import type { DeviceSources } from './types';

export const deviceSources: DeviceSources = { ...healthKitSources(), photos, ...calendarSources, reminders };
