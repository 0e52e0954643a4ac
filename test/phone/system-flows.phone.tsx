// Where a screen meets the system: links, shares, permissions, the store and the car.

import { add, device, fill, launch, names, open, restart, setOnline, shown, stored, tap, wait } from './support';
import { appStore } from './support/doubles/billing';
import { pressNotification, shownNotifications } from './support/doubles/notifications';

test('text shared to a Note tracker is the entry, and on any other it is attached', async () => {
  await launch();
  await add('tracker', { name: 'Diary', kind: 'note' }, { name: 'Water', defaultValue: { value: 1, unitId: null } });
  for (const name of ['Diary', 'Water']) {
    device.sharedIn = [{ shareType: 'text', mimeType: 'text/plain', value: 'Slept well' }];
    await open('notchbook://expo-sharing');
    await tap(name);
    await tap('Save');
  }
  const [diary, water] = await stored('entry');
  expect([diary.text, water.value]).toEqual(['Slept well', 1]);
  expect(await stored('attachment')).toMatchObject([{ ownerId: water.id }]);
});

test('a link with the secret that starts the app logs once', async () => {
  device.asyncStorage['notchbook.preferences'] = JSON.stringify({ linkSecret: 'abc' });
  await launch();
  await add('tracker', { name: 'Water' });
  await restart('notchbook://log?tracker=Water&value=2&secret=abc');
  expect(await stored('entry')).toMatchObject([{ value: 2 }]);
});

test('a tracker picked for the car becomes a button once it is given a default', async () => {
  await launch('/settings/data');
  await add('tracker', { name: 'Tolls' });
  for (const typed of ['', '3']) {
    await tap('Add a car button');
    await tap(/^Tolls/);
    await fill('Default value', typed);
    await tap('Save');
    expect(names().includes('Remove Tolls from the car')).toBe(typed !== '');
  }
});

test('a good Restore clears the word that the store can’t be reached', async () => {
  appStore.transactions = [{ sku: 'app.notchbook.pro', state: 'paid' }];
  device.online = false;
  await launch('/purchases', { billing: jest.requireActual('@/platform/billing').billing });
  expect(shown().join()).toContain('The store can’t be reached');
  await setOnline(true);
  await tap('Restore purchases');
  expect(shown().join()).not.toContain('The store can’t be reached');
});

test('iOS goes straight on to its own permission prompt, and Android explains first', async () => {
  const permission = { status: async () => 'askable', request: jest.fn(async () => 'blocked') };
  await launch(undefined, { voice: { permission } });
  const [water] = await add('tracker', { name: 'Water' });
  await open(`/log/${water.id}`);
  await tap(/voice/i);
  const isIos = device.platform === 'ios';
  expect([permission.request.mock.calls.length, names().includes('Not now')]).toEqual(isIos ? [1, false] : [0, true]);
});

test('a timer’s notification opens that timer, and stays', async () => {
  await launch();
  const [reading] = await add('tracker', { name: 'Reading', unitId: 'min' });
  await add('timer', { trackerId: reading.id, at: Date.now(), utcOffset: -240 });
  await Promise.all([pressNotification('Reading'), wait()]);
  expect(names()).toContain('Discard timer');
  expect(shownNotifications()).toMatchObject([{ title: 'Reading', sound: false }]);
});
