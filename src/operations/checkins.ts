import { adopt } from '@/actions/adopt';
import { createCheckin, deleteCheckin, restoreCheckin } from '@/actions/checkins';
import { reorder } from '@/actions/reorder';
import { deleteSession, restoreSession } from '@/actions/sessions';
import { translate } from '@/context/language';
import type { Transaction } from '@/db/transaction';
import { definitionOf } from '@/lib/checkins/definition';
import type { Checkin } from '@/lib/checkins/checkins';
import { freeCheckinName } from '@/lib/checkins/rules';

import type { Operation } from './perform';

export const addCheckinOperation = (write: (tx: Transaction) => Promise<Checkin>): Operation<Checkin> => ({
  name: { key: 'checkins.operations.add' },
  write,
  notice: ({ name }) => translate('checkins.notices.added', { name }),
});

export const duplicateCheckinOperation = ({ name, icon, trackerIds, pair }: Checkin): Operation<Checkin> =>
  addCheckinOperation((tx) =>
    createCheckin(tx, { name: freeCheckinName(tx.catalog, name), icon, pair, items: trackerIds }),
  );

/** Copies the trackers too, as for a second person's blood pressure. */
export const duplicateSetOperation = (checkin: Checkin): Operation<Checkin> =>
  addCheckinOperation((tx) => adopt(tx, { definition: definitionOf(tx.catalog, checkin) }));

export const moveCheckinOperation = (ids: readonly string[], movedId: string): Operation<void> => ({
  name: { key: 'checkins.operations.move' },
  write: (tx) => reorder(tx, ids, movedId),
});

export const deleteCheckinOperation = ({ id, name }: Checkin): Operation<void> => ({
  name: { key: 'trackers.operations.delete', params: { name } },
  write: (tx) => deleteCheckin(tx, id),
  notice: () => translate('checkins.notices.deleted', { name }),
});

export const restoreCheckinOperation = ({ id, name }: Checkin): Operation<void> => ({
  name: { key: 'trackers.operations.restore', params: { name } },
  write: (tx) => restoreCheckin(tx, id),
  notice: () => translate('checkins.notices.restored'),
});

export const deleteSessionOperation = (id: string): Operation<void> => ({
  name: { key: 'checkins.operations.deletePast' },
  write: (tx) => deleteSession(tx, id),
  notice: () => translate('checkins.notices.pastDeleted'),
});

export const restoreSessionOperation = (id: string): Operation<void> => ({
  name: { key: 'checkins.operations.restorePast' },
  write: (tx) => restoreSession(tx, id),
  notice: () => translate('checkins.notices.restored'),
});
