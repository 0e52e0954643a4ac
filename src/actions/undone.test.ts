import { expect, test } from 'vitest';

import { countDeletedEntries } from '@/db/repos/deleted';
import { countDeletedCheckins } from '@/db/repos/sessions';

import { devicesApart, SYNC_ORDERS } from '../../test/support/apart';
import { createCheckin } from './checkins';
import { editEntry, logEntry } from './entries';
import { eraseUndone } from './erase-undone';
import { logSession } from './sessions';
import { revert } from './undo';

const waiting = async ({ store }) => (await store.read(countDeletedEntries)) + (await store.read(countDeletedCheckins));

async function loggedOnPhone() {
  const devices = await devicesApart(SYNC_ORDERS[0]);
  const { phone } = devices;
  const trackerId = await phone.create('Water');
  const checkin = await phone.act(createCheckin, { name: 'Evening', icon: 'moon', items: [trackerId] });
  const { result: entry, changes } = await phone.store.write(async (tx) => {
    await logSession(tx, checkin.id, { values: { [trackerId]: { value: 2 } }, note: 'private' });
    return logEntry(tx, { trackerId, value: 1 });
  });
  await devices.together();
  return { ...devices, entry, undo: () => phone.store.write((tx) => revert(tx, changes)) };
}

test('an undone entry or check-in is in Recently Deleted on no device, and can be redone', async () => {
  const { phone, laptop, together, undo } = await loggedOnPhone();
  const { changes } = await undo();
  await together();
  for (const device of [phone, laptop]) expect([await device.history(), await waiting(device)]).toEqual([[], 0]);

  await phone.act(revert, changes);
  await together();
  expect((await laptop.history()).sort()).toEqual(['Water: 1', 'Water: 2']);
});

test('one that another device has changed waits there', async () => {
  const { laptop, together, entry, undo } = await loggedOnPhone();
  await laptop.act(editEntry, entry.id, { note: 'cold' });
  await together();
  await undo();
  await together();
  expect([await laptop.history(), await waiting(laptop)]).toEqual([[], 2]);
});

test('erasing takes what was undone', async () => {
  const { phone, undo } = await loggedOnPhone();
  await undo();
  await phone.act(eraseUndone);
  const bodies = await phone.store.read(({ sql }) =>
    sql.all('SELECT body FROM entries UNION SELECT body FROM sessions'),
  );
  expect(bodies).toEqual([{ body: '{}' }]);
});
