import type { TrackerSchedule } from '@/lib/records';
import type { Measure } from '@/lib/stats/totals';

import type { Plan } from './history';
import { goalKindOf } from './kinds';

/** 0 is Sunday. */
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const DAILY: TrackerSchedule = { weekdays: EVERY_DAY };
export const AS_NEEDED: TrackerSchedule = { weekdays: [] };

export const weekFrom = (weekStart: number): number[] => EVERY_DAY.map((step) => (weekStart + step) % 7);

export const isAsNeeded = (schedule: TrackerSchedule): boolean =>
  'weekdays' in schedule && schedule.weekdays.length === 0;
export const isDaily = (schedule: TrackerSchedule): boolean =>
  'weekdays' in schedule && EVERY_DAY.every((weekday) => schedule.weekdays.includes(weekday));

/** A chore falls due every so often, counted from the last time, and not on set days. */
export const isChore = (schedule: TrackerSchedule | null): boolean => schedule !== null && 'every' in schedule;

/** Unless the user has chosen days, a yes/no or a recurring goal is for every day, and anything else is never due. */
export function scheduleOf({ goal, schedule }: Plan, measure: Measure): TrackerSchedule {
  const isHabit = goal ? goalKindOf(goal).bounds !== undefined : measure === 'yes';
  return schedule ?? (isHabit ? DAILY : AS_NEEDED);
}

/** How many readings a due day asks for. */
export const timesADay = (schedule: TrackerSchedule): number => ('weekdays' in schedule && schedule.times) || 1;

/** Whether a schedule can ask for several readings a day. A total or a yes/no uses a goal for that. */
export const takesTimes = (measure: Measure): boolean => measure === 'average' || measure === 'count';
