import { arrangeTrackers, type Arrangement } from '@/actions/organize-trackers';

import type { Operation } from './perform';

/** Apart from a tracker's other operations, which the sidebar would otherwise bring into the first bundle. */
export const arrangeTrackersOperation = (arrangement: Arrangement): Operation<void> => ({
  name: { key: 'trackers.operations.move' },
  write: (tx) => arrangeTrackers(tx, arrangement),
});
