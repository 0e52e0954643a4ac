import * as v from 'valibot';

import { id, instant, maybe, utcOffset } from './fields';

export const pairFields = { notation: v.picklist(['over', 'times']), trackerIds: v.array(id) };

export const checkinFields = {
  name: v.string(),
  icon: v.string(),
  trackerIds: v.array(id),
  /** Two of its trackers that read as one, "128/82" or "60 kg × 8". An empty list says that none do. Read it with `pairIn`. */
  pair: maybe(v.looseObject(pairFields)),
  fromTemplate: maybe(v.string()),
};

export const sessionFields = { checkinId: id, at: instant, utcOffset, note: maybe(v.string()) };
