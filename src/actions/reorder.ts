import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

import type { Transaction } from '@/db/transaction';

/** Gives each of `ids` a fresh position, in that order. */
export async function placeAll(tx: Transaction, ids: readonly string[]): Promise<void> {
  const keys = generateNKeysBetween(null, null, ids.length);
  for (const [place, id] of ids.entries()) await tx.put('position', id, { key: keys[place] });
}

/** Saves the order in `ids` after `movedId` has moved, usually by writing a single position. */
export async function reorder(tx: Transaction, ids: readonly string[], movedId: string): Promise<void> {
  const keys = ids
    .filter((id) => id !== movedId)
    .map((id) => tx.catalog.records.position.get(id))
    .map((position) => (position?.deletedAt === null ? position.key : ''));
  const index = ids.indexOf(movedId);

  if (keys.every((key, place) => key > (keys[place - 1] ?? ''))) {
    await tx.put('position', movedId, { key: generateKeyBetween(keys[index - 1], keys[index]) });
    return;
  }
  // Some keys are missing, or two devices generated the same one, so rewrite them all.
  await placeAll(tx, ids);
}
