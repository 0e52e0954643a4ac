import { readPreference, setPreference, type Preference } from '@/context/preferences';
import type { ProductId } from '@/lib/records/purchases';
import type { Billing } from '@/platform/billing/types';

import { behaviourSwitch } from './behaviours';

const behaviour = behaviourSwitch('Store', ['succeed', 'cancel', 'pending', 'fail', 'unreachable']);
const SOLD: Preference<ProductId[]> = { name: 'dev.sold', initial: [] };

const prices: Record<ProductId, string> = {
  unlimited: '$4.99',
  attachments: '$1.99',
  calculated: '$2.99',
  connected: '$2.99',
  automations: '$2.99',
  pro: '$9.99',
};

function askStore(): ProductId[] {
  if (behaviour() === 'unreachable') throw new Error('The store is unreachable');
  return readPreference(SOLD);
}

export const billing: Billing = {
  store: 'dev',
  getProducts: async () => ({ prices, owned: askStore(), refunded: [] }),
  restore: async () => askStore(),
  async purchase(productId) {
    const owned = askStore();
    if (behaviour() === 'fail') throw new Error('The payment was declined');
    if (behaviour() !== 'succeed') return { outcome: behaviour() === 'cancel' ? 'cancelled' : 'pending', owned };
    setPreference(SOLD, [...owned, productId]);
    return { outcome: 'purchased', owned: askStore() };
  },
};
