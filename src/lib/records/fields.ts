import * as v from 'valibot';

export const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(200));
export const finite = v.pipe(v.number(), v.finite());
/** Milliseconds since 1970, within what a `Date` can hold. */
export const instant = v.pipe(v.number(), v.integer(), v.minValue(-8e15), v.maxValue(8e15));
/** Minutes east of UTC. */
export const utcOffset = v.pipe(v.number(), v.integer(), v.minValue(-16 * 60), v.maxValue(16 * 60));
export const hexColor = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));
/** The SHA-256 of a photo, voice note or texture, which is also its name in the media store. */
export const mediaHash = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));

/** A field that reads as null when it is absent. */
export function maybe<Schema extends v.GenericSchema>(
  schema: Schema,
): v.OptionalSchema<v.NullableSchema<Schema, undefined>, null> {
  return v.optional(v.nullable(schema), null);
}

export const flag = v.optional(v.boolean(), false);

/** A number with the unit it was given in. A null unit is a plain number. */
export const amount = v.looseObject({ value: finite, unitId: v.nullable(id) });
export interface Amount {
  value: number;
  unitId: string | null;
}
