import { expect, test, vi } from 'vitest';

import { storeBilling } from './store-billing';

const client = (outcome) => ({
  prices: async () => ({ 'app.notchbook.pro': '9,99 €', 'app.notchbook.calculated': null }),
  owned: vi.fn(async () => ['app.notchbook.unlimited', 'app.notchbook.from-a-later-release']),
  purchase: async () => outcome,
});

test('prices are the store’s own words, and only Restore may ask the user to sign in', async () => {
  const store = client();
  const billing = storeBilling('apple', store);
  expect(await billing.getProducts()).toEqual({ prices: { pro: '9,99 €' }, owned: ['unlimited'], refunded: [] });
  expect(await billing.restore()).toEqual(['unlimited']);
  expect(store.owned.mock.calls).toEqual([[false], [true]]);
});

test.each([
  ['purchased', ['pro']],
  ['pending', []],
  ['cancelled', []],
])('a purchase that ends %s owns %j', async (outcome, owned) => {
  expect(await storeBilling('google', client(outcome)).purchase('pro')).toEqual({ outcome, owned });
});
