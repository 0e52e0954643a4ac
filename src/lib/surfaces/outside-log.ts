import * as v from 'valibot';

import { entryFields } from '@/lib/records/entries';
import { id } from '@/lib/records/fields';

const { trackerId, at, utcOffset, value, optionId, color, text, note, origin } = entryFields;

const schema = v.object({
  /** Made where the user acted. It becomes the entry's id, which is what makes a replay harmless. */
  id,
  at,
  utcOffset: v.optional(utcOffset),
  origin,
  trackerId,
  value,
  /** Absent means the tracker's present unit, and null a plain number. */
  unitId: v.optional(v.nullable(id)),
  optionId,
  color,
  text,
  note,
});

/** Something logged outside the app's screens: on a widget, the watch, in the car, by voice or by a link. */
export type OutsideLog = v.InferInput<typeof schema>;

/** What a surface's button logs, before the press gives it an id and a time. */
export type LogOffer = Pick<OutsideLog, 'trackerId' | 'value' | 'unitId' | 'optionId' | 'color' | 'text'>;

/** Null where the text isn't a log. */
export function readOutsideLog(json: string): OutsideLog | null {
  const read = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return read.success ? read.output : null;
}
