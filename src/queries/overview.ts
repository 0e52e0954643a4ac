import { loadOverviews } from '@/db/repos/overview';
import type { Tracker } from '@/lib/catalog';
import type { Calendar } from '@/lib/time/periods';
import type { Overview } from '@/lib/trackers/overview';

import { oneOfMany } from './batch';
import type { Query } from './define';

const loadOverview = oneOfMany(loadOverviews);

export const overviewQuery = (tracker: Tracker, calendar: Calendar): Query<Overview, Tracker> => ({
  key: ['overview', tracker, calendar],
  args: tracker,
  reads: { trackers: [tracker] },
  load: (reader) => loadOverview(reader, tracker, calendar),
  expiresAt: ({ headline }) => headline?.expiresAt ?? Infinity,
});
