import * as v from 'valibot';

import { id, maybe } from './fields';

export const cardFields = {
  kind: v.picklist(['summary', 'chart', 'streak', 'checkin']),
  trackerIds: v.array(id),
  checkinId: maybe(id),
  chartType: maybe(v.picklist(['trend', 'streak', 'comparison', 'distribution', 'heatmap', 'map'])),
};
