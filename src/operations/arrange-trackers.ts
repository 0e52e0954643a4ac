import { arrangeTrackers, type Arrangement } from '@/actions/organize-trackers';

import type { Operation } from './perform';

export const arrangeTrackersOperation = (arrangement: Arrangement): Operation<void> => ({
  name: { key: 'trackers.operations.move' },
  write: (tx) => arrangeTrackers(tx, arrangement),
});
