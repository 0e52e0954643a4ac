import type { Transaction } from '@/db/transaction';
import { accessTo, Locked } from '@/lib/purchases';
import type { Feature, ProductId } from '@/lib/records/purchases';

/** Lets a save use a gated feature, spending its free try unless it is owned. Undo does not refund the try. */
export async function claimFeature(tx: Transaction, feature: Feature): Promise<void> {
  const access = accessTo(tx.catalog, feature);
  if (access === 'locked') throw new Locked(feature);
  if (access === 'freeTry') await tx.beyondUndo(() => tx.put('freeTry', feature, { feature }));
}

/** Caches what a store says the user owns. It only adds: another device may be signed in to another store account. */
export async function recordOwnership(tx: Transaction, store: string, owned: readonly ProductId[]): Promise<void> {
  await tx.beyondUndo(async () => {
    for (const productId of owned) await tx.put('ownership', `${store}:${productId}`, { productId, store });
  });
}
