import { arrangeTrackers, type Arrangement } from '@/actions/organize-trackers';

import type { Deed } from './perform';

/** Apart from a tracker's other deeds, which the sidebar would otherwise bring into the first bundle. */
export const arrangeTrackersDeed = (arrangement: Arrangement): Deed<void> => ({
  name: { key: 'trackers.deeds.move' },
  write: (tx) => arrangeTrackers(tx, arrangement),
});
