import { beside } from '@/lib/time/time-of-day';
import { joinParts } from '@/lib/units/format';

import { aggregateDays, daysWithin } from '../history';
import type { GoalKind } from './types';

/** "In bed by 23:00". Its value is a time of day in minutes, and the twelve hours before it are in time. */
export const byTime: GoalKind = {
  fields: ['value', 'per'],
  suits: () => true,
  isForTimes: true,
  bounds: ({ value }) => ({ least: -Infinity, most: value }),
  lines: ({ value }) => [value],

  progress({ history, goal, period }) {
    const logged = aggregateDays(history, daysWithin(history, period));
    const value = logged === null ? null : beside(goal.value, logged);
    const met = value !== null && value <= goal.value;
    return { goal, value, share: Number(met), met, over: value !== null && !met };
  },

  describe: ({ t, amount }, { value }) => t('goals.byTime.phrase', { time: amount(value) }),

  standing({ t, parts }, { goal, value, met }) {
    const state = value === null ? 'due' : met ? 'met' : 'late';
    return { headline: parts(value), text: t(`goals.byTime.${state}`, { time: joinParts(parts(goal.value)) }) };
  },
};
