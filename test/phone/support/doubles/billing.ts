// After modules/store-billing, over StoreKit and Play Billing.

import { device, systemState } from '../device';

export const appStore = systemState(() => ({
  /** The signed-in account's history. */
  transactions: [] as { sku: string; state: 'paid' | 'pending' | 'refunded' }[],
  /** What happens on the payment sheet. */
  payment: 'paid' as 'paid' | 'pending' | 'cancelled',
  prices: { 'app.notchbook.pro': '9,99 €', 'app.notchbook.unlimited': '4,99 €' },
}));

const skusThatAre = (wanted) => appStore.transactions.filter(({ state }) => state === wanted).map(({ sku }) => sku);

function reach() {
  if (!device.online) throw new Error(device.platform === 'ios' ? 'networkError' : '2 Service unavailable');
}

globalThis.expo.modules.StoreBilling = {
  // Both stores leave out a product that they don't know.
  async prices(skus) {
    reach();
    return Object.fromEntries(Object.entries(appStore.prices).filter(([sku]) => skus.includes(sku)));
  },
  // Both answer from a cache while offline.
  async owned(signInAgain) {
    if (signInAgain && device.platform === 'ios') reach();
    return skusThatAre('paid');
  },
  ...(device.platform === 'ios' && { refunded: async () => skusThatAre('refunded') }),
  async purchase(sku) {
    reach();
    if (!appStore.prices[sku]) throw new Error(`The store doesn't sell ${sku}`);
    const { payment } = appStore;
    if (payment !== 'cancelled') appStore.transactions.push({ sku, state: payment });
    return payment === 'paid' ? 'purchased' : payment;
  },
};
