import type { Reminders } from './types';

export const reminders: Reminders = {};
