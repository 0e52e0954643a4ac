import { expect, test, vi } from 'vitest';

import { checkedEntry, editEntry } from '@/actions/entries';
import { countOutbox } from '@/db/repos/outbox';
import { idsOf } from '@/lib/collections';
import { HOUR } from '@/lib/time/days';
import { Cancelled } from '@/transfer/progress';

import { withBackups } from '../../../test/support/backups';
import { act } from '../../../test/support/store';
import { syncEach, twoDevices } from '../../../test/support/sync-devices';

const totalOn = async (device) => (await device.rows('SELECT total(sum) AS sum FROM day_totals'))[0].sum;
const waitingOn = ({ store }) => store.read(({ sql }) => countOutbox(sql));
const leftoversOn = (device) => device.rows("SELECT key FROM local_state WHERE key LIKE 'restore%'");

async function logMany({ store }, trackerId, value) {
  const { result } = await store.write((tx) =>
    tx.createMany('entry', Array(2500).fill(checkedEntry(tx, { trackerId, value }))),
  );
  return idsOf(result).sort();
}

/** Two devices with 2,500 entries of 2, and a backup in which they were all 1. */
async function changedSinceBackup() {
  const world = await twoDevices();
  const phone = withBackups(world.phone);
  const water = await phone.track('Water');
  const ids = await logMany(phone, water, 1);
  const backup = await phone.backUp();
  world.clock.advance(HOUR);
  await phone.store.write((tx) => tx.updateMany('entry', ids, () => ({ value: 2 })));
  await syncEach(phone, world.laptop);
  world.clock.advance(HOUR);
  return { ...world, phone, water, ids, backup };
}

/** Does something once all of the history is written, and then cancels. */
function cancelAfter({ store }, meanwhile) {
  const { writeBatches } = store;
  vi.spyOn(store, 'writeBatches').mockImplementationOnce(async (...job) => {
    await writeBatches.apply(store, job);
    await meanwhile();
    throw new Cancelled();
  });
}

test('a save goes in while entries are changed back, and is all that sync gets until the end', async () => {
  const { phone, laptop, water, backup } = await changedSinceBackup();
  let meanwhile;
  await phone.apply(await phone.preview(backup), 'keep', () => {
    meanwhile ??= Promise.all([phone.log(water, 9), totalOn(phone), waitingOn(phone)]);
  });
  expect((await meanwhile).slice(1)).toEqual([4984, 1]);
  await syncEach(phone, laptop);
  expect([await totalOn(phone), await totalOn(laptop), await leftoversOn(phone)]).toEqual([2509, 2509, []]);
});

test('newer entries are deleted in turns too', async () => {
  const { phone: device, clock } = await twoDevices();
  const phone = withBackups(device);
  const water = await phone.track('Water');
  const backup = await phone.backUp();
  clock.advance(HOUR);
  await logMany(phone, water, 1);
  const totals = [];
  await phone.apply(await phone.preview(backup), 'replace', () => totals.push(totalOn(phone)));
  expect([...new Set(await Promise.all(totals))]).toEqual([2475, 2450, 2350, 2250, 1850, 1450, 0]);
});

test('a cancel puts every entry back as it was, and no backup is made of the state between', async () => {
  const { phone, laptop, backup } = await changedSinceBackup();
  const before = await phone.versions();
  cancelAfter(phone, async () => {
    await syncEach(phone, laptop);
    expect([await totalOn(phone), await totalOn(laptop)]).toEqual([2500, 5000]);
    await expect(phone.backUp()).rejects.toThrow('backup.problem.restoring');
  });
  await expect(phone.restore(backup)).rejects.toBeInstanceOf(Cancelled);
  expect(JSON.stringify(await phone.versions())).toBe(JSON.stringify(before));
  expect([await totalOn(phone), await leftoversOn(phone)]).toEqual([5000, []]);
});

test('a cancel keeps what was edited or erased meanwhile, here or elsewhere', async () => {
  const { phone, laptop, ids, backup, clock } = await changedSinceBackup();
  // Older than the restore's edit, so at first it loses.
  await act(laptop.store, editEntry, ids[0], { value: 12 });
  clock.advance(HOUR);
  cancelAfter(phone, async () => {
    clock.advance(HOUR);
    await act(laptop.store, editEntry, ids[1], { value: 102 });
    await act(phone.store, editEntry, ids[2], { value: 1002 });
    await phone.store.write((tx) => tx.erase('entry', [ids[3]]));
    await syncEach(laptop, phone);
  });
  await expect(phone.restore(backup)).rejects.toBeInstanceOf(Cancelled);
  await syncEach(phone, laptop);
  expect([await totalOn(phone), await totalOn(laptop)]).toEqual([6108, 6108]);
});

test('a cancel keeps an edit of an entry that the restore was about to change', async () => {
  const { phone, ids, backup } = await changedSinceBackup();
  let editing;
  const edit = () => {
    // The first step has written 25 entries, and planned the next 25.
    editing ??= act(phone.store, editEntry, ids[30], { value: 77 });
  };
  cancelAfter(phone, () => editing);
  await expect(phone.apply(await phone.preview(backup), 'keep', edit)).rejects.toBeInstanceOf(Cancelled);
  expect(await totalOn(phone)).toBe(5075);
});

test('the start after a crash puts back changes that had not been synced, and syncs them', async () => {
  const { phone, laptop, ids, backup } = await changedSinceBackup();
  await act(phone.store, editEntry, ids[0], { value: 7 });
  let dead;
  cancelAfter(phone, () => (dead = vi.spyOn(phone.store, 'write').mockRejectedValue(new Error('killed'))));
  await expect(phone.restore(backup)).rejects.toBeInstanceOf(Cancelled);
  expect(await totalOn(phone)).toBe(2500);

  dead.mockRestore();
  await phone.job.settle();
  await syncEach(phone, laptop);
  expect([await totalOn(phone), await totalOn(laptop)]).toEqual([5005, 5005]);
});
