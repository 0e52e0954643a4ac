import { duplicateTracker } from '@/actions/combine-trackers';
import { deleteTracker, restoreTracker } from '@/actions/deleted';
import { flagTracker, moveToGroup } from '@/actions/organize-trackers';
import type { Tracker } from '@/lib/catalog';

import { translate } from './language';
import type { Deed } from './perform';

export const pinTrackerDeed = ({ id, name }: Tracker, pinned: boolean): Deed<void> => ({
  name: { key: pinned ? 'trackers.deeds.pin' : 'trackers.deeds.unpin', params: { name } },
  write: (tx) => flagTracker(tx, id, { pinned }),
  notice: () => translate(pinned ? 'trackers.notices.pinned' : 'trackers.notices.unpinned', { name }),
});

export const hideTrackerDeed = ({ id, name }: Tracker, hidden: boolean): Deed<void> => ({
  name: { key: hidden ? 'trackers.deeds.hide' : 'trackers.deeds.unhide', params: { name } },
  write: (tx) => flagTracker(tx, id, { hidden }),
  notice: () => translate(hidden ? 'trackers.notices.hidden' : 'trackers.notices.unhidden', { name }),
});

export const groupTrackerDeed = ({ id, name }: Tracker, group: string | null): Deed<void> => ({
  name: { key: 'trackers.deeds.move' },
  write: (tx) => moveToGroup(tx, id, group),
  notice: () =>
    group === null
      ? translate('trackers.notices.ungrouped', { name })
      : translate('trackers.notices.grouped', { name, group: group.trim() }),
});

export const duplicateTrackerDeed = ({ id, name }: Tracker): Deed<Tracker> => ({
  name: { key: 'trackers.deeds.duplicate', params: { name } },
  write: (tx) => duplicateTracker(tx, id),
  notice: (copy) => translate('trackers.notices.duplicated', { name: copy.name }),
});

export const deleteTrackerDeed = ({ id, name }: Tracker): Deed<void> => ({
  name: { key: 'trackers.deeds.delete', params: { name } },
  write: (tx) => deleteTracker(tx, id),
  notice: () => translate('trackers.notices.deleted', { name }),
});

export const restoreTrackerDeed = ({ id, name }: Tracker): Deed<Tracker> => ({
  name: { key: 'trackers.deeds.restore', params: { name } },
  write: (tx) => restoreTracker(tx, id),
  notice: (tracker) => translate('trackers.notices.restored', { name: tracker.name }),
});
