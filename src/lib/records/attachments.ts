import * as v from 'valibot';

import { finite, id, instant, maybe, mediaHash } from './fields';

// `ownerId` names an entry or a check-in session.

export const attachmentFields = {
  ownerId: id,
  kind: v.picklist(['photo', 'voice', 'text', 'link']),
  mediaHash: maybe(mediaHash),
  mimeType: maybe(v.string()),
  text: maybe(v.string()),
  durationSec: maybe(finite),
};

export const placeFields = { ownerId: id, lat: finite, lon: finite };

export const weatherFields = {
  ownerId: id,
  tempC: finite,
  symbol: maybe(v.string()),
  fetchedAt: instant,
  lat: maybe(finite),
  lon: maybe(finite),
};

export const calendarNoteFields = { ownerId: id, titles: v.array(v.string()) };
