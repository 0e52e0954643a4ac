import { duplicateTracker } from '@/actions/combine-trackers';
import { deleteTracker, restoreWithPartner } from '@/actions/deleted';
import { flagTracker, moveToGroup } from '@/actions/organize-trackers';
import { translate } from '@/context/language';
import { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { pairOf, withPartner } from '@/lib/checkins/pairs';

import type { Operation } from './perform';

/** A pair is one row, so what is done to that row is done to both trackers. Gives the row's name. */
async function withBoth(tx: Transaction, tracker: Tracker, act: (id: string) => Promise<void>): Promise<string> {
  const { name } = pairOf(tx.catalog, tracker) ?? tracker;
  for (const { id } of withPartner(tx.catalog, tracker)) await act(id);
  return name;
}

export const pinTrackerOperation = ({ id, name }: Tracker, pinned: boolean): Operation<void> => ({
  name: { key: pinned ? 'trackers.operations.pin' : 'trackers.operations.unpin', params: { name } },
  write: (tx) => flagTracker(tx, id, { pinned }),
  notice: () => translate(pinned ? 'trackers.notices.pinned' : 'trackers.notices.unpinned', { name }),
});

export const hideTrackerOperation = (tracker: Tracker, hidden: boolean): Operation<string> => ({
  name: { key: hidden ? 'trackers.operations.hide' : 'trackers.operations.unhide', params: { name: tracker.name } },
  write: (tx) => withBoth(tx, tracker, (id) => flagTracker(tx, id, { hidden })),
  // A `name` would be swapped for its alias, and the user should see which tracker they have just hidden.
  notice: (name) =>
    hidden
      ? translate('trackers.notices.hidden', { justHidden: name })
      : translate('trackers.notices.unhidden', { name }),
});

export const groupTrackerOperation = (tracker: Tracker, group: string | null): Operation<string> => ({
  name: { key: 'trackers.operations.move' },
  write: (tx) => withBoth(tx, tracker, (id) => moveToGroup(tx, id, group)),
  notice: (name) =>
    group === null
      ? translate('trackers.notices.ungrouped', { name })
      : translate('trackers.notices.grouped', { name, group: group.trim() }),
});

export const duplicateTrackerOperation = ({ id, name }: Tracker): Operation<Tracker> => ({
  name: { key: 'trackers.operations.duplicate', params: { name } },
  write: (tx) => duplicateTracker(tx, id),
  notice: (copy) => translate('trackers.notices.duplicated', { name: copy.name }),
});

export const deleteTrackerOperation = (tracker: Tracker): Operation<string> => ({
  name: { key: 'trackers.operations.delete', params: { name: tracker.name } },
  write: (tx) => withBoth(tx, tracker, (id) => deleteTracker(tx, id)),
  notice: (name) => translate('trackers.notices.deleted', { name }),
});

export const restoreTrackerOperation = ({ id, name }: Tracker): Operation<Tracker> => ({
  name: { key: 'trackers.operations.restore', params: { name } },
  write: (tx) => restoreWithPartner(tx, id),
  notice: (tracker) => translate('trackers.notices.restored', { name: tracker.name }),
});
