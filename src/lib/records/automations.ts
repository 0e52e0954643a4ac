import * as v from 'valibot';

import { amount, finite, flag, id, instant, maybe } from './fields';

export const automationFields = {
  trigger: v.picklist(['schedule', 'arrive', 'leave', 'onEntry']),
  cron: maybe(v.string()),
  place: maybe(v.looseObject({ lat: finite, lon: finite, radiusM: finite })),
  sourceTrackerId: maybe(id),
  action: v.picklist(['remind', 'log']),
  targetTrackerId: id,
  amount: maybe(amount),
  enabled: flag,
};

/** When and where a rule last fired. It shares the rule's id. */
export const firingFields = { at: instant, lat: maybe(finite), lon: maybe(finite) };
