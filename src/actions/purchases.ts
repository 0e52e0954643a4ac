import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog/types';
import { kindOf } from '@/lib/kinds';
import { accessTo, Locked } from '@/lib/purchases';
import type { Feature, ProductId } from '@/lib/records/purchases';

/** Lets a save use a gated feature, spending its free try unless it is owned. Undo does not refund the try. */
export async function claimFeature(tx: Transaction, feature: Feature): Promise<void> {
  const access = accessTo(tx.catalog, feature);
  if (access === 'locked') throw new Locked(feature);
  if (access === 'freeTry') await tx.beyondUndo(() => tx.put('freeTry', feature, { feature }));
}

const ownershipId = (store: string, productId: ProductId): string => `${store}:${productId}`;

/** Caches what a store says the user owns. It only adds: another device may be signed in to another store account. */
export async function recordOwnership(tx: Transaction, store: string, owned: readonly ProductId[]): Promise<void> {
  await tx.beyondUndo(async () => {
    for (const productId of owned) await tx.put('ownership', ownershipId(store, productId), { productId, store });
  });
}

/** Takes away what this store sold and has refunded. What was made with it stays. */
export async function recordRefunds(tx: Transaction, store: string, refunded: readonly ProductId[]): Promise<void> {
  const ids = refunded.map((productId) => ownershipId(store, productId));
  if (ids.length > 0) await tx.beyondUndo(() => tx.remove('ownership', ids));
}

/** Claims the feature that making a tracker of this kind takes, if it takes one. */
export async function claimKind(tx: Transaction, tracker: Pick<Tracker, 'kind'>): Promise<void> {
  const { feature } = kindOf(tracker);
  if (feature) await claimFeature(tx, feature);
}
