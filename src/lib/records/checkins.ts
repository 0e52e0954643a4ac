import * as v from 'valibot';

import { id, instant, maybe, utcOffset } from './fields';

export const checkinFields = {
  name: v.string(),
  icon: v.string(),
  trackerIds: v.array(id),
  fromTemplate: maybe(v.string()),
};

export const sessionFields = { checkinId: id, at: instant, utcOffset, note: maybe(v.string()) };
