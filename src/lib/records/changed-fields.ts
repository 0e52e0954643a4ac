import { dequal } from 'dequal';

/** The fields of `after` that differ from `before`. A form saves only these, since sync may be changing the others. */
export function changedFields<Values extends object>(before: Values, after: Values): Partial<Values> {
  const changed = Object.entries(after).filter(([field, value]) => !dequal(value, before[field as keyof Values]));
  return Object.fromEntries(changed) as Partial<Values>;
}
