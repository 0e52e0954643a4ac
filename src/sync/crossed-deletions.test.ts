import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

import { mergeTrackers } from '@/actions/combine-trackers';
import { deleteTracker, eraseAllDeleted } from '@/actions/deleted';
import { checkedEntry, deleteEntries, editEntry } from '@/actions/entries';
import { moveEntries } from '@/actions/move-entries';
import { dismissAlert, restoreAlerted } from '@/actions/review';
import { editTracker } from '@/actions/trackers';
import { DAY, MINUTE } from '@/lib/time/days';

import { devicesApart, SYNC_ORDERS } from '../../test/support/apart';
import { act } from '../../test/support/store';
import { makeSyncFile } from '../../test/support/sync-files';

const restoreFirst = async (device) => device.act(restoreAlerted, (await device.items())[0].alert);

describe.each(SYNC_ORDERS)('when %s', (order) => {
  test('a deletion that takes entries just logged is told of, and Restore brings them back', async () => {
    const { phone, laptop, apart, together } = await devicesApart(order);
    const water = await phone.create('Water');
    await apart(
      () => phone.act(deleteTracker, water),
      () => laptop.log(water, 2),
    );
    expect(await laptop.review()).toEqual([
      '“Water” was deleted on another device, with entries that you just logged here',
    ]);
    await restoreFirst(laptop);
    await together();
    for (const { history, review } of [phone, laptop])
      expect([await history(), await review()]).toEqual([['Water: 2'], []]);
  });

  test('an entry that is deleted under an edit keeps the edit, and a device tells of it', async () => {
    const { phone, laptop, apart, together } = await devicesApart(order);
    const entry = await phone.log(await phone.create('Water'), 1);
    await apart(
      () => phone.act(deleteEntries, [entry]),
      () => laptop.act(editEntry, entry, { note: 'cold' }),
    );
    const told = (await laptop.items()).length > 0 ? laptop : phone;
    expect([await told.history(), await told.review()]).toEqual([
      [],
      [expect.stringContaining('while it was being changed')],
    ]);
    await restoreFirst(told);
    await together();
    expect(await phone.history()).toEqual(['Water: 1, cold']);
  });

  test('90 days of entries outlive the erasing of a tracker that looked empty', async () => {
    const { phone, laptop, apart, together, clock } = await devicesApart(order);
    const weight = await phone.create('Weight', { unitId: 'kg' });
    const devices = await apart(
      () => phone.erase(weight),
      async () => {
        await laptop.act((tx) =>
          tx.createMany('entry', Array(90).fill(checkedEntry(tx, { trackerId: weight, value: 150 }))),
        );
        await laptop.act(editTracker, weight, { unitId: 'lb' }, 'keep');
        clock.advance(90 * DAY);
      },
    );
    for (const { store } of devices) expect(store.catalog.deletedTrackers).toMatchObject([{ name: 'Weight' }]);
    expect(await laptop.review()).toEqual([
      '“Weight” was erased. 90 entries that hadn’t synced yet are waiting in Recently Deleted',
    ]);
    expect(await phone.review()).toEqual(await laptop.review());
    await restoreFirst(phone);
    await together();
    expect([await laptop.history(), await laptop.review()]).toEqual([Array(90).fill('Weight: 150 lb'), []]);
  });

  test('erasing takes what it had, spares a choice with its label, and can then erase that too', async () => {
    const { phone, laptop, apart, together, records, clock } = await devicesApart(order);
    const id = await phone.create('Secret', { kind: 'choice', options: [{ label: 'Wine' }, { label: 'Stress' }] });
    const [wine, stress] = phone.tracker(id).options;
    const seen = await phone.enter(id, { optionId: wine.id });
    await apart(
      () => phone.erase(id),
      () => laptop.act(editEntry, seen, { note: 'later' }).then(() => laptop.enter(id, { optionId: stress.id })),
    );
    await restoreFirst(phone);
    expect(await phone.history()).toEqual(['Secret: Stress']);

    await phone.act(deleteTracker, id);
    await phone.act(eraseAllDeleted);
    await together();
    clock.advance(MINUTE);
    await together();
    const left = [
      records(),
      await laptop.rows('SELECT value FROM local_state'),
      await laptop.rows('SELECT body FROM options'),
    ];
    expect(JSON.stringify(left)).not.toMatch(/Secret|Stress|Wine/);
    expect([laptop.store.catalog.trackerById.size, await laptop.values()]).toEqual([0, []]);
  });

  test.each([
    ['deleting', (device, id) => device.act(deleteTracker, id)],
    ['erasing', (device, id) => device.erase(id)],
  ])('%s either twin never deletes the tracker that they were merged into', async (_, remove) => {
    for (const emptyOne of [0, 1]) {
      const { phone, laptop, apart, clock } = await devicesApart(order);
      const twins = [await phone.create('Water'), (clock.advance(MINUTE), await laptop.create('Water'))];
      const [empty, used] = [twins[emptyOne], twins[1 - emptyOne]];
      await [laptop, phone][emptyOne].log(used, 1);
      const devices = await apart(
        () => remove(phone, empty),
        () => laptop.act(mergeTrackers, used, empty).then(({ id }) => laptop.log(id, 2)),
      );
      for (const { history, store } of devices)
        expect([await history(), store.catalog.deletedTrackers]).toEqual([['Water: 1', 'Water: 2'], []]);
    }
  });
});

test('entries whose device never syncs again wait under a tracker that is made up for them', async () => {
  const { phone, laptop, together } = await devicesApart();
  const run = await phone.create('Run', { unitId: 'km' });
  await together();
  await laptop.log(run, 5);
  await laptop.sync();
  await phone.erase(run);
  await phone.sync();
  await restoreFirst(phone);
  expect(await phone.history()).toEqual(['Recovered entries: 5 km']);
});

test('entries whose own tombstones are only late are erased after all, and so is their stand-in', async () => {
  const { phone, path, records, clock } = await devicesApart();
  const diary = await phone.create('Secret');
  const entry = await phone.log(diary, 1);
  const tombstone = (type, id, erasure) => makeSyncFile([[type, id, clock.now() + 1, 'other', 1, erasure, {}]]);
  writeFileSync(join(path, 'tracker.nbsync'), tombstone('tracker', diary, 'self'));
  writeFileSync(join(path, 'entry.part'), tombstone('entry', entry, 'parent'));
  await phone.sync();
  expect(phone.store.catalog.deletedTrackers).toHaveLength(1);

  renameSync(join(path, 'entry.part'), join(path, 'entry.nbsync'));
  await phone.sync();
  expect([phone.store.catalog.deletedTrackers, await phone.values(), await phone.review()]).toEqual([[], [], []]);
  expect(JSON.stringify(records())).not.toContain('Secret');
});

test('an entry that was moved out of an erased tracker lives, although a later edit in there is read first', async () => {
  const { phone, laptop, another, together, clock } = await devicesApart();
  const [water, tea] = [await phone.create('Water'), await phone.create('Tea')];
  const entry = await phone.log(water, 1);
  await together();
  const tablet = await another();
  await tablet.sync();
  await phone.erase(water);
  await laptop.act(moveEntries, [entry], tea);
  clock.advance(MINUTE);
  await act(tablet.store, editEntry, entry, { note: 'hot' });
  await tablet.sync();
  clock.advance(MINUTE);
  await laptop.sync();
  await together();
  for (const { history } of [phone, laptop]) expect(await history()).toEqual(['Tea: 1, hot']);
});

test('an old tracker that is deleted elsewhere goes quietly, and an alert can be dismissed', async () => {
  const { phone, laptop, together, clock } = await devicesApart();
  const [old, fresh] = [await phone.create('Old'), await phone.create('Fresh')];
  await phone.log(old, 1);
  clock.advance(2 * DAY);
  await phone.log(fresh, 1);
  await together();
  for (const id of [old, fresh]) await laptop.act(deleteTracker, id);
  await together();
  expect(await phone.review()).toEqual([expect.stringContaining('Fresh')]);
  await phone.act(dismissAlert, (await phone.items())[0].alert);
  expect(await phone.review()).toEqual([]);
});

test('a merged tracker that release 1.0 deleted, by its survivor alone, stays deleted', async () => {
  const { phone } = await devicesApart();
  const [intoId, fromId] = [await phone.create('Water'), await phone.create('Agua')];
  await phone.act((tx) => tx.create('merge', { fromId, intoId }).then(() => tx.remove('tracker', [intoId])));
  expect([phone.names(), phone.store.catalog.deletedTrackers.length]).toEqual([[], 1]);
});
