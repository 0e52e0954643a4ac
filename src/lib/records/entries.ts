import * as v from 'valibot';

import { finite, hexColor, id, instant, maybe, utcOffset } from './fields';

export const ORIGINS = ['app', 'widget', 'watch', 'car', 'voice', 'automation', 'import', 'share', 'source'] as const;
export type Origin = (typeof ORIGINS)[number];

export const entryFields = {
  trackerId: id,
  at: instant,
  utcOffset,
  /** A number, a rating's stars, or 1 for yes and 0 for no. */
  value: maybe(finite),
  unitId: maybe(id),
  /** When the value and unit were last set. Relabels use this, so they still apply after a note is edited. */
  writtenAt: instant,
  /** The kind of tracker that it was logged for. Null is the first kind that its tracker had. */
  kind: maybe(v.string()),
  optionId: maybe(id),
  color: maybe(hexColor),
  text: maybe(v.string()),
  note: maybe(v.string()),
  sessionId: maybe(id),
  origin: v.picklist(ORIGINS),
  /** Identifies the file row that an imported entry came from. */
  importKey: maybe(v.string()),
};
