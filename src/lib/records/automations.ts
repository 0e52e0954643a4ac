import * as v from 'valibot';

import { amount, finite, flag, hexColor, id, instant, maybe } from './fields';

export const TRIGGERS = ['schedule', 'arrive', 'leave', 'onEntry'] as const;
export type Trigger = (typeof TRIGGERS)[number];

export const RULE_ACTIONS = ['remind', 'log'] as const;

/** Its value is held as an entry's is, so that it follows the source through changes of unit. */
const condition = v.looseObject({
  test: v.picklist(['any', 'is', 'orMore', 'orLess']),
  value: maybe(finite),
  unitId: maybe(id),
  optionId: maybe(id),
  writtenAt: instant,
});

export const automationFields = {
  trigger: v.picklist(TRIGGERS),
  /** One pattern a line, for each time of day. They are read in local time. */
  cron: maybe(v.string()),
  place: maybe(v.looseObject({ name: v.string(), lat: finite, lon: finite, radiusM: finite })),
  sourceTrackerId: maybe(id),
  /** Which of the source's entries set it off. Null is a yes for a yes/no, and any entry for the rest. */
  condition: maybe(condition),
  action: v.picklist(RULE_ACTIONS),
  targetTrackerId: id,
  /** This field and the next three hold the value to log. As in an entry, each kind of tracker uses one. */
  amount: maybe(amount),
  optionId: maybe(id),
  color: maybe(hexColor),
  text: maybe(v.string()),
  onlyIfUnlogged: flag,
  enabled: flag,
};

/** When and where a rule last fired. It shares the rule's id. */
export const firingFields = {
  at: maybe(instant),
  lat: maybe(finite),
  lon: maybe(finite),
  /** The wall time up to which its schedule has been logged or skipped. */
  through: maybe(instant),
  /** When the rule got this `timing`. `resumedAt` stands in for an `at` that a fast clock put in the future. */
  start: maybe(v.looseObject({ timing: v.string(), at: instant, resumedAt: v.optional(instant) })),
};
