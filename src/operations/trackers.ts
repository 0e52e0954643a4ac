import { duplicateTracker } from '@/actions/combine-trackers';
import { deleteTracker, restoreTracker } from '@/actions/deleted';
import { flagTracker, moveToGroup } from '@/actions/organize-trackers';
import { translate } from '@/context/language';
import type { Tracker } from '@/lib/catalog';

import type { Operation } from './perform';

export const pinTrackerOperation = ({ id, name }: Tracker, pinned: boolean): Operation<void> => ({
  name: { key: pinned ? 'trackers.operations.pin' : 'trackers.operations.unpin', params: { name } },
  write: (tx) => flagTracker(tx, id, { pinned }),
  notice: () => translate(pinned ? 'trackers.notices.pinned' : 'trackers.notices.unpinned', { name }),
});

export const hideTrackerOperation = ({ id, name }: Tracker, hidden: boolean): Operation<void> => ({
  name: { key: hidden ? 'trackers.operations.hide' : 'trackers.operations.unhide', params: { name } },
  write: (tx) => flagTracker(tx, id, { hidden }),
  notice: () => translate(hidden ? 'trackers.notices.hidden' : 'trackers.notices.unhidden', { name }),
});

export const groupTrackerOperation = ({ id, name }: Tracker, group: string | null): Operation<void> => ({
  name: { key: 'trackers.operations.move' },
  write: (tx) => moveToGroup(tx, id, group),
  notice: () =>
    group === null
      ? translate('trackers.notices.ungrouped', { name })
      : translate('trackers.notices.grouped', { name, group: group.trim() }),
});

export const duplicateTrackerOperation = ({ id, name }: Tracker): Operation<Tracker> => ({
  name: { key: 'trackers.operations.duplicate', params: { name } },
  write: (tx) => duplicateTracker(tx, id),
  notice: (copy) => translate('trackers.notices.duplicated', { name: copy.name }),
});

export const deleteTrackerOperation = ({ id, name }: Tracker): Operation<void> => ({
  name: { key: 'trackers.operations.delete', params: { name } },
  write: (tx) => deleteTracker(tx, id),
  notice: () => translate('trackers.notices.deleted', { name }),
});

export const restoreTrackerOperation = ({ id, name }: Tracker): Operation<Tracker> => ({
  name: { key: 'trackers.operations.restore', params: { name } },
  write: (tx) => restoreTracker(tx, id),
  notice: (tracker) => translate('trackers.notices.restored', { name: tracker.name }),
});
