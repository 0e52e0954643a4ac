import * as v from 'valibot';

import { hexColor, maybe, mediaHash } from './fields';

export const themeFields = {
  name: v.string(),
  tint: hexColor,
  backdrop: hexColor,
  /** A built-in texture. The user's own picture is `mediaHash`. */
  texture: maybe(v.string()),
  mediaHash: maybe(mediaHash),
  mode: v.picklist(['light', 'dark', 'system']),
  iconVariant: v.string(),
};
