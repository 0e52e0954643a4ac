import type { Patch, Transaction } from '@/db/transaction';
import { living } from '@/lib/catalog';
import { movedTo } from '@/lib/collections/ordering';
import type { CardDraft } from '@/lib/dashboard/cards';
import { TODAY_CARD } from '@/lib/dashboard/offers';
import type { Stored } from '@/lib/records';

import { reorder } from './reorder';

/** `shownIds` is the new order of the visible cards. The other cards keep their positions. */
export function moveCard(tx: Transaction, shownIds: readonly string[], movedId: string): Promise<void> {
  const others = living(tx.catalog.records, 'card').flatMap(({ id }) => (id === movedId ? [] : id));
  const follows = shownIds[shownIds.indexOf(movedId) - 1];
  return reorder(tx, movedTo(others, movedId, others.indexOf(follows) + 1), movedId);
}

export const addCards = (tx: Transaction, drafts: readonly CardDraft[]): Promise<Stored<'card'>[]> =>
  tx.createMany('card', drafts);

export const changeCard = (tx: Transaction, id: string, patch: Patch<'card'>): Promise<Stored<'card'>> =>
  tx.update('card', id, patch);

export const removeCard = (tx: Transaction, id: string): Promise<void> => tx.remove('card', [id]);

/** Call it before making a tracker. A new user's first one brings the Today card. */
export async function addFirstCard(tx: Transaction): Promise<void> {
  const { trackers, records } = tx.catalog;
  if (trackers.length === 0 && living(records, 'card').length === 0) await addCards(tx, [TODAY_CARD]);
}
