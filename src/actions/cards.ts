import type { Transaction } from '@/db/transaction';
import { living } from '@/lib/catalog';
import { movedTo } from '@/lib/ordering';

import { reorder } from './reorder';

/** `shownIds` is the new order of the cards on show. Those that are waiting out of sight keep their places. */
export function moveCard(tx: Transaction, shownIds: readonly string[], movedId: string): Promise<void> {
  const others = living(tx.catalog.records, 'card').flatMap(({ id }) => (id === movedId ? [] : id));
  const follows = shownIds[shownIds.indexOf(movedId) - 1];
  return reorder(tx, movedTo(others, movedId, others.indexOf(follows) + 1), movedId);
}
