import type { PaletteProvider } from '@/components/palette/types';
import type { Tracker } from '@/lib/catalog';
import { hasOwnRow, listedName } from '@/lib/checkins/pairs';
import { describeOverview } from '@/lib/trackers/overview';
import { openTracker } from '@/operations/open-tracker';

import { matching } from './matching';

const MOST_RECENT = 4;
const MOST_FOUND = 8;

export const findTrackers: PaletteProvider = ({ app, query, trackers, overviews, format, calendar }) => {
  const loggedAt = ({ id, createdAt }: Tracker): number => overviews?.get(id)?.latest?.at ?? createdAt;
  const nameOf = (tracker: Tracker): string => listedName(format.catalog, tracker);
  const found = query
    ? matching(trackers, query, nameOf).slice(0, MOST_FOUND)
    : trackers
        .filter((tracker) => hasOwnRow(format.catalog, tracker))
        .sort((a, b) => loggedAt(b) - loggedAt(a))
        .slice(0, MOST_RECENT);
  return {
    title: format.t(query ? 'common.pages.trackers' : 'palette.groups.recent'),
    items: found.map((tracker) => {
      const { id, icon, color } = tracker;
      const overview = overviews?.get(id);
      const now = overview && describeOverview(format, tracker, overview, calendar, app.store.clock.now());
      return {
        id: `tracker-${id}`,
        icon,
        color,
        title: nameOf(tracker),
        detail: now?.when,
        value: now?.value,
        run: () => openTracker(id),
      };
    }),
  };
};
