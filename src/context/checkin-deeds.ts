import { createCheckin, restoreCheckin } from '@/actions/checkins';
import { reorder } from '@/actions/reorder';
import { deleteSession, restoreSession } from '@/actions/sessions';
import type { Transaction } from '@/db/transaction';
import { freeCheckinName, type Checkin } from '@/lib/checkins/checkins';

import { translate } from './language';
import type { Deed } from './perform';

export const addCheckinDeed = (write: (tx: Transaction) => Promise<Checkin>): Deed<Checkin> => ({
  name: { key: 'checkins.deeds.add' },
  write,
  notice: ({ name }) => translate('checkins.notices.added', { name }),
});

export const duplicateCheckinDeed = ({ name, icon, trackerIds }: Checkin): Deed<Checkin> =>
  addCheckinDeed((tx) => createCheckin(tx, { name: freeCheckinName(tx.catalog, name), icon, steps: trackerIds }));

export const moveCheckinDeed = (ids: readonly string[], movedId: string): Deed<void> => ({
  name: { key: 'checkins.deeds.move' },
  write: (tx) => reorder(tx, ids, movedId),
});

export const deleteCheckinDeed = ({ id, name }: Checkin): Deed<void> => ({
  name: { key: 'trackers.deeds.delete', params: { name } },
  write: (tx) => tx.remove('checkin', [id]),
  notice: () => translate('checkins.notices.deleted', { name }),
});

export const restoreCheckinDeed = ({ id, name }: Checkin): Deed<void> => ({
  name: { key: 'trackers.deeds.restore', params: { name } },
  write: (tx) => restoreCheckin(tx, id),
  notice: () => translate('checkins.notices.restored'),
});

export const deleteSessionDeed = (id: string): Deed<void> => ({
  name: { key: 'checkins.deeds.deletePast' },
  write: (tx) => deleteSession(tx, id),
  notice: () => translate('checkins.notices.pastDeleted'),
});

export const restoreSessionDeed = (id: string): Deed<void> => ({
  name: { key: 'checkins.deeds.restorePast' },
  write: (tx) => restoreSession(tx, id),
  notice: () => translate('checkins.notices.restored'),
});
