import { describe, expect, test } from 'vitest';

import { mergeTrackers } from '@/actions/combine-trackers';
import { deleteTracker, eraseTrackers, restoreTracker } from '@/actions/deleted';
import { createTracker, editTracker } from '@/actions/trackers';
import { loadHeadlines } from '@/db/repos/formulas';
import { living } from '@/lib/catalog';
import { describeEntry } from '@/lib/entries/describe';
import { toRecord } from '@/lib/records/version';
import { HOUR } from '@/lib/time/days';

import { emptyDevice, withBackups } from '../../../test/support/backups';
import { addEveryRecord } from '../../../test/support/every-record';
import { act } from '../../../test/support/store';
import { syncEach, twoDevices } from '../../../test/support/sync-devices';
import { formatContextFor } from '../../../test/support/translator';

const countsOf = ({ tallies }) =>
  Object.fromEntries(Object.entries(tallies).map(([name, { counts }]) => [name, counts]));

/** Each tracker's entries as the user reads them. */
async function shownOn({ store, versions }) {
  const entries = (await versions(['entry'])).entry.filter(({ deletedAt }) => deletedAt === null);
  return Object.fromEntries(
    store.catalog.trackers.map((tracker) => [
      tracker.name,
      entries
        .map((version) => toRecord('entry', version))
        .filter(({ trackerId }) => tracker.memberIds.includes(trackerId))
        .map((entry) => describeEntry(formatContextFor(store), tracker, entry)),
    ]),
  );
}

async function erase({ store }, ...ids) {
  for (const id of ids) await act(store, deleteTracker, id);
  await act(store, eraseTrackers, ids);
}

const bringBack = async (device, backup) => device.apply((await device.preview(backup)).withErased);

/** Two devices with Weight at 70 kg. */
async function weighed() {
  const world = await twoDevices();
  const [phone, laptop] = [withBackups(world.phone), withBackups(world.laptop)];
  const { id: weight } = await act(phone.store, createTracker, { name: 'Weight', kind: 'number', unitId: 'kg' });
  const entry = await phone.log(weight, 70);
  await syncEach(phone, laptop);
  const backUp = () => phone.backUp().finally(() => world.clock.advance(HOUR));
  return { phone, laptop, weight, entry, backUp };
}

describe('what was erased since', () => {
  test('comes back whole when asked for, once, and again after another erasure', async () => {
    const device = await emptyDevice();
    const { store } = device;
    const { photo } = await addEveryRecord(store, device.media);
    const [before, backup] = [await shownOn(device), await device.backUp()];
    const ownIds = () => store.catalog.trackers.filter(({ name }) => name !== 'Solar').map(({ id }) => id);

    for (let round = 0; round < 2; round++) {
      await erase(device, ...ownIds());
      await device.media.remove(photo);
      await device.restore(backup);
      expect(await shownOn(device)).toEqual({ Solar: [] });

      await bringBack(device, backup);
      expect(Object.entries(await shownOn(device))).toEqual(Object.entries(before));
      expect(await device.media.list()).toContain(photo);
      const [weight, , commute] = ownIds();
      const { records } = store.catalog;
      expect(living(records, 'card')).toMatchObject([{ trackerIds: [weight] }]);
      expect(living(records, 'automation')).toMatchObject([{ targetTrackerId: weight }]);
      expect(living(records, 'checkin')[0].trackerIds.slice(0, 2)).toEqual([weight, commute]);
      const joined = 'SELECT value FROM entries JOIN attachments a ON a.owner_id = entries.id JOIN places USING (id)';
      expect(await store.read(({ sql }) => sql.all(joined))).toEqual([{ value: 72.4 }]);
      for (const again of [backup, await device.backUp()]) expect(countsOf(await device.preview(again))).toEqual({});
    }
  });

  test('is there once when two devices bring it back, and newer formulas follow it', async () => {
    const { phone, laptop, weight, backUp } = await weighed();
    const backup = await backUp();
    const formula = `2 * [${weight}|kg|0]`;
    const { id } = await act(phone.store, createTracker, { name: 'Double', kind: 'calculated', formula });
    await erase(phone, weight);
    await syncEach(phone, laptop);
    for (const device of [phone, laptop]) await bringBack(device, backup);
    await syncEach(phone, laptop, phone);
    for (const device of [phone, laptop]) {
      expect(await shownOn(device)).toEqual({ Weight: ['70 kg'], Double: [] });
      const headlines = device.store.read((reader) => loadHeadlines(reader, [reader.catalog.trackerById.get(id)]));
      expect(await headlines).toMatchObject([{ result: 140 }]);
    }
  });

  test('includes what was logged offline to a tracker that another device erased', async () => {
    const { phone, laptop, weight } = await weighed();
    for (const value of [71, 72]) await laptop.log(weight, value);
    const backup = await laptop.backUp();
    await erase(phone, weight);
    await syncEach(phone, laptop, phone);
    await bringBack(laptop, backup);
    await syncEach(laptop, phone, laptop);
    for (const device of [phone, laptop])
      expect((await shownOn(device)).Weight.sort()).toEqual(['70 kg', '71 kg', '72 kg']);
  });

  test('can be a single entry', async () => {
    const { phone, entry, backUp } = await weighed();
    const backup = await backUp();
    await phone.store.write((tx) => tx.erase('entry', [entry]));
    const preview = await phone.preview(backup);
    expect([preview, preview.withErased].map(countsOf)).toEqual([{ erased: { entry: 1 } }, { added: { entry: 1 } }]);
    await phone.apply(preview.withErased);
    await phone.restore(backup, 'replace');
    expect(await shownOn(phone)).toEqual({ Weight: ['70 kg'] });
  });
});

describe('keeping what is newer', () => {
  test.each([
    ['this release', (tx, id) => editTracker(tx, id, { unitId: 'lb' }, 'keep')],
    [
      '1.0',
      async (tx, id) => {
        await tx.create('relabel', { trackerIds: [id], fromUnitId: 'kg', toUnitId: 'lb', before: tx.now });
        await tx.update('tracker', id, { unitId: 'lb' });
      },
    ],
  ])('takes back a "Keep the numbers" of %s along with the unit', async (_, keepNumbers) => {
    const { phone, laptop, weight, backUp } = await weighed();
    const backup = await backUp();
    await act(phone.store, keepNumbers, weight);
    await phone.log(weight, 160);
    expect(await shownOn(phone)).toEqual({ Weight: ['70 lb', '160 lb'] });
    await phone.restore(backup);
    await syncEach(phone, laptop);
    for (const device of [phone, laptop]) expect(await shownOn(device)).toEqual({ Weight: ['70 kg', '72.57 kg'] });
  });

  test('parts trackers that were merged since', async () => {
    const { phone, weight, backUp } = await weighed();
    const { id } = await act(phone.store, createTracker, { name: 'Mass', kind: 'number', unitId: 'lb' });
    await phone.log(id, 150);
    const backup = await backUp();
    await act(phone.store, mergeTrackers, id, weight);
    await phone.restore(backup);
    expect(await shownOn(phone)).toEqual({ Weight: ['70 kg'], Mass: ['150 lb'] });
  });

  test('keeps a tracker that the backup has deleted, if it has newer entries', async () => {
    const { phone, weight, backUp } = await weighed();
    await act(phone.store, deleteTracker, weight);
    const backup = await backUp();
    await act(phone.store, restoreTracker, weight);
    expect(countsOf(await phone.preview(backup))).toEqual({ deleted: { tracker: 1 } });

    await phone.log(weight, 71);
    expect(countsOf(await phone.preview(backup))).toEqual({ newer: { tracker: 1, entry: 1 } });
    await phone.restore(backup);
    expect(await shownOn(phone)).toEqual({ Weight: ['70 kg', '71 kg'] });
    await phone.restore(backup, 'replace');
    expect(await shownOn(phone)).toEqual({});
  });
});
