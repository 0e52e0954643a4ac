import * as v from 'valibot';

import { trackerFields } from './trackers';

export const connectedTrackerFields = {
  ...trackerFields,
  source: v.picklist(['health', 'photos', 'calendar', 'reminders', 'web']),
};
