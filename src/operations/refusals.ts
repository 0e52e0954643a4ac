import { router } from 'expo-router';

import { notifyFailure } from '@/context/notices';
import { Locked } from '@/lib/purchases';

export function openPurchases(productId: Locked['productId']): void {
  router.push({ pathname: '/purchases', params: { for: productId } });
}

/** A missing purchase opens Purchases; anything else is said in the notice bar. */
export function showRefusal(error: unknown): void {
  if (error instanceof Locked) openPurchases(error.productId);
  else notifyFailure(error);
}
