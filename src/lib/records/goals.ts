import * as v from 'valibot';

import { finite, id, maybe } from './fields';

export const GOAL_DIRECTIONS = ['atLeast', 'atMost', 'between', 'target', 'quit', 'byTime'] as const;
export const GOAL_PERIODS = ['day', 'week', 'month', 'year'] as const;
export const MOST_TIMES_A_DAY = 8;
export const LONGEST_INTERVAL = 999;

const wholeNumber = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** Days since 1970, in the years 1 to 9999. */
export const day = wholeNumber(-719_162, 2_932_896);

export const goal = v.looseObject({
  value: finite,
  unitId: v.nullable(id),
  /** The kind of goal. Each kind says which of the other fields it uses. */
  direction: v.picklist(GOAL_DIRECTIONS),
  per: v.picklist(GOAL_PERIODS),
  /** The top of a range, in the unit of `value`. */
  upTo: v.optional(finite),
  /** `value` is a change from the starting reading, as in "lose 10 lb". */
  relative: v.optional(v.boolean()),
  since: v.optional(day),
  by: v.optional(day),
});

export const schedule = v.union([
  v.object({
    /** 0 is Sunday. With none, it is done as needed and is never due. */
    weekdays: v.array(wholeNumber(0, 6)),
    /** How many readings of a measurement each of those days asks for. What adds up has a goal for that. */
    times: v.optional(wholeNumber(2, MOST_TIMES_A_DAY)),
  }),
  /** Counted from the last time. */
  v.object({ every: wholeNumber(1, LONGEST_INTERVAL), unit: v.picklist(GOAL_PERIODS) }),
]);

/** The goal and schedule that held up to and including the day `until`. */
export const pastPlan = v.object({ until: day, goal: v.nullable(goal), schedule: v.nullable(schedule) });

/** Days off, both ends included. */
export const pauseFields = {
  /** Null pauses every tracker. */
  trackerId: maybe(id),
  reason: v.picklist(['paused', 'skipped']),
  from: day,
  /** Null lasts until the user resumes. */
  to: maybe(day),
};
