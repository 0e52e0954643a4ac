import { appModule, startInBackground } from './support/background';
import { device } from './support/device';
import { appStore } from './support/doubles/billing';

async function shop() {
  const { app, services, store, write } = await startInBackground();
  const operations = appModule('operations/purchases');
  return {
    write,
    buy: (productId) => operations.purchase(app, services.billing, productId),
    restore: () => operations.restore(app, services.billing),
    prices: () => operations.fetchProducts(app, services.billing),
    async ownsPro() {
      await operations.fetchProducts(app, services.billing).catch(() => {});
      return appModule('lib/purchases').owns(store.catalog, 'pro');
    },
  };
}

test('prices are the store’s own, and what it doesn’t sell has none and can’t be bought', async () => {
  const { prices, buy } = await shop();
  expect(await prices()).toEqual({ pro: '9,99 €', unlimited: '4,99 €' });
  await expect(buy('calculated')).rejects.toThrow("doesn't sell");
});

test('a cancelled or pending purchase unlocks nothing until it is paid', async () => {
  const { buy, ownsPro } = await shop();
  for (const payment of ['cancelled', 'pending'] as const) {
    appStore.payment = payment;
    expect([await buy('pro'), await ownsPro()]).toEqual([payment, false]);
  }
  appStore.transactions[0].state = 'paid';
  expect(await ownsPro()).toBe(true);
});

test('a purchase stays while the store is unreachable, or signed in to another account', async () => {
  const { buy, restore, ownsPro } = await shop();
  await buy('pro');
  appStore.transactions = [];
  expect([await restore(), await ownsPro()]).toEqual(['nothingToRestore', true]);
  device.online = false;
  expect(await ownsPro()).toBe(true);
});

test('a refund takes a purchase away where the store tells of it, and buying again brings it back', async () => {
  const { buy, ownsPro } = await shop();
  await buy('pro');
  appStore.transactions[0].state = 'refunded';
  expect(await ownsPro()).toBe(device.platform === 'android');
  await buy('pro');
  expect(await ownsPro()).toBe(true);
});

test('a refund leaves what another store sold', async () => {
  const { write, ownsPro } = await shop();
  await write((tx) => appModule('actions/purchases').recordOwnership(tx, 'other', ['pro']));
  appStore.transactions = [{ sku: 'app.notchbook.pro', state: 'refunded' }];
  expect(await ownsPro()).toBe(true);
});
