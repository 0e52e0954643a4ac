import { arrangeTrackers, type Arrangement } from '@/actions/organize-trackers';

import type { Operation } from './perform';

/** This has its own file so that the sidebar doesn't pull the other tracker operations into the first bundle. */
export const arrangeTrackersOperation = (arrangement: Arrangement): Operation<void> => ({
  name: { key: 'trackers.operations.move' },
  write: (tx) => arrangeTrackers(tx, arrangement),
});
