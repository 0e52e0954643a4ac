import * as v from 'valibot';

import { id, maybe } from './fields';
import { day } from './goals';

/** A dated label, such as "Dose raised". Its day is the first of those after it. */
export const markerFields = {
  /** Null marks every tracker. */
  trackerId: maybe(id),
  day,
  label: v.string(),
};
