import { copyFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';

import { deleteTracker, eraseTrackers } from '@/actions/deleted';
import { checkedEntry, editEntry } from '@/actions/entries';
import { countOutbox } from '@/db/repos/outbox';
import { writeVersions } from '@/db/repos/write-versions';
import { living } from '@/lib/catalog';
import { RECORD_TYPES } from '@/lib/records';
import { HOUR } from '@/lib/time/days';
import { Cancelled } from '@/transfer/progress';

import { emptyDevice, withBackups } from '../../../test/support/backups';
import { addEveryRecord } from '../../../test/support/every-record';
import { sqliteDriver } from '../../../test/support/sqlite-driver';
import { act, openStore } from '../../../test/support/store';
import { syncEach, temporaryDirectory, twoDevices } from '../../../test/support/sync-devices';
import { BACKED_UP_TYPES } from './format';
import { StalePreview } from './apply-differences';
import { listSafetyBackups } from './safety';

const countsOf = ({ tallies }) =>
  Object.fromEntries(Object.entries(tallies).map(([name, { counts }]) => [name, counts]));
const namesOn = ({ store }) => store.catalog.trackers.map(({ name }) => name);

/** A phone with Water at 1, 2 and 3, and its backup of an hour ago. */
async function backedUp() {
  const world = await twoDevices();
  const phone = withBackups(world.phone);
  const water = await phone.track('Water');
  const entries = [await phone.log(water, 1), await phone.log(water, 2), await phone.log(water, 3)];
  const backup = await phone.backUp();
  world.clock.advance(HOUR);
  return { ...world, phone, water, entries, backup };
}

async function fullBackup() {
  const old = await emptyDevice();
  const ids = await addEveryRecord(old.store, old.media);
  return { old, ids, backup: await old.backUp() };
}

test('a new device gets every record with its stamp, and all media, but no purchase or connected tracker', async () => {
  const { old, ids } = await fullBackup();
  const unknown = { id: 'habit/1', updatedAt: 5, deviceId: 'later', deletedAt: null, erasure: null, body: '{"a":1}' };
  await old.store.write(({ sql }) => writeVersions(sql, 'foreign', [unknown]));
  const everything = await old.versions();
  expect(RECORD_TYPES.filter((type) => everything[type].length === 0)).toEqual([]);

  const fresh = await emptyDevice();
  await fresh.restore(await old.backUp());
  const leftOut = { ownership: [], freeTry: [], connectedTracker: [], connectedEntry: [] };
  expect(await fresh.versions()).toEqual({ ...everything, ...leftOut });
  expect(String(Buffer.from(await fresh.media.read(ids.texture)))).toBe('a texture');
  expect(await fresh.media.list()).toHaveLength(2);
  expect(countsOf(await fresh.preview(await old.backUp()))).toEqual({});
});

test('only what the preview lists is written, newer entries stay, and other devices follow', async () => {
  const { phone, laptop, water, entries, backup, clock } = await backedUp();
  await act(phone.store, editEntry, entries[0], { value: 10 });
  await phone.store.write((tx) => tx.remove('entry', [entries[1]]));
  await phone.log(water, 4);
  await syncEach(phone, laptop);
  const before = (await phone.versions()).entry;

  clock.advance(HOUR);
  const preview = await phone.preview(backup);
  expect(countsOf(preview)).toEqual({ changed: { entry: 1 }, added: { entry: 1 }, newer: { entry: 1 } });
  await phone.apply(preview);
  const after = (await phone.versions()).entry;
  expect(after.slice(0, 2).map(({ updatedAt }) => updatedAt)).toEqual([clock.now(), clock.now()]);
  expect(after.slice(2)).toEqual(before.slice(2));
  await syncEach(phone, laptop);
  expect(await laptop.values()).toEqual([1, 2, 3, 4]);
  expect(await phone.rows('SELECT sum FROM day_totals')).toEqual([{ sum: 10 }]);
});

test('replacing everything deletes what is newer, whole, and the safety backup brings it back', async () => {
  const { phone, water, backup, clock } = await backedUp();
  await phone.log(water, 4);
  await phone.attach(await phone.log(await phone.track('Tea'), 5), 'teapot');
  await phone.restore(backup, 'replace');
  expect(namesOn(phone)).toEqual(['Water']);
  // Tea's entry and photo wait with it in Recently Deleted.
  expect(await phone.values()).toEqual([1, 2, 3, 5]);
  expect(await phone.rows('SELECT deleted_at FROM attachments')).toEqual([{ deleted_at: null }]);
  expect(countsOf(await phone.preview(backup))).toEqual({});

  clock.advance(HOUR);
  const [safety] = await listSafetyBackups(phone);
  await phone.restore(await (await safety.open()).read(), 'replace');
  expect([namesOn(phone), await phone.values()]).toEqual([
    ['Water', 'Tea'],
    [1, 2, 3, 4, 5],
  ]);
});

test('replacing everything leaves purchases, connected trackers and their units', async () => {
  const { old, ids } = await fullBackup();
  await old.store.write((tx) => tx.update('connectedTracker', ids.solar, { unitId: ids.rows }));
  const spared = ['ownership', 'freeTry', 'connectedTracker', 'connectedEntry', 'unit', 'relabel'];
  const before = await old.versions(spared);
  await old.restore(await (await emptyDevice()).backUp(), 'replace');
  expect(await old.versions(spared)).toEqual(before);
  expect(namesOn(old)).toEqual(['Solar']);
  expect(['card', 'checkin', 'automation', 'theme'].flatMap((type) => living(old.store.catalog.records, type))).toEqual(
    [],
  );
});

test('records on both sides of many parts are matched, past the free limit of trackers', async () => {
  const { phone, laptop: other, clock } = await twoDevices();
  const [source, laptop] = [withBackups(phone), withBackups(other)];
  const steps = await source.track('Steps');
  await syncEach(source, laptop);
  for (let count = 0; count < 9; count++) await Promise.all([source.track(`A${count}`), laptop.track(`B${count}`)]);
  for (const [value, { store }] of [laptop, source, laptop, source, laptop].entries()) {
    clock.advance(1);
    await store.write((tx) => tx.createMany('entry', Array(2100).fill(checkedEntry(tx, { trackerId: steps, value }))));
  }
  const backup = await source.backUp();
  expect(countsOf(await laptop.preview(backup))).toMatchObject({ added: { entry: 4200 }, newer: { entry: 6300 } });
  await laptop.restore(backup);
  expect(namesOn(laptop)).toHaveLength(19);
  await laptop.restore(backup, 'replace');
  expect(await laptop.values()).toEqual(await source.values());
});

test('a save goes in between the turns of a restore, which sync gets only once it is whole', async () => {
  const { phone, laptop, water } = await backedUp();
  await syncEach(phone, laptop);
  await phone.store.write((tx) =>
    tx.createMany('entry', Array(5000).fill(checkedEntry(tx, { trackerId: water, value: 1 }))),
  );
  const restored = withBackups(laptop);
  const waiting = () => laptop.store.read(({ sql }) => countOutbox(sql));
  let meanwhile;
  await restored.apply(await restored.preview(await phone.backUp()), 'keep', () => {
    meanwhile ??= Promise.all([laptop.log(water, 9), laptop.values(), waiting()]);
  });
  const [, values, waitingMeanwhile] = await meanwhile;
  expect([values.length, waitingMeanwhile, await waiting()]).toEqual([26, 1, 5001]);
  expect(await laptop.rows('SELECT total(sum) AS sum FROM day_totals')).toEqual([{ sum: 5015 }]);
});

describe('erasing', () => {
  test('what was erased stays erased, and an entry that this device never had waits in Recently Deleted', async () => {
    const { phone, laptop, water } = await backedUp();
    await syncEach(phone, laptop);
    await laptop.attach(await laptop.log(water, 9), 'glass');
    await act(phone.store, deleteTracker, water);
    await act(phone.store, eraseTrackers, [water]);

    const preview = await phone.preview(await withBackups(laptop).backUp());
    expect(preview.tallies.erased).toEqual({ counts: { tracker: 1, entry: 4 }, trackerNames: ['Water'] });
    await phone.apply(preview);
    expect([namesOn(phone), await phone.values()]).toEqual([[], [9]]);
    expect(phone.store.catalog.deletedTrackers).toMatchObject([{ name: 'Recovered entries' }]);
    expect(await phone.media.list()).toHaveLength(1);
  });

  test('an entry is not moved back onto a tracker that was erased', async () => {
    const { phone, water, entries, backup } = await backedUp();
    const trackerId = await phone.track('Tea');
    await phone.store.write((tx) => tx.update('entry', entries[2], { trackerId }));
    await phone.store.write((tx) => tx.erase('tracker', [water]));
    await phone.restore(backup);
    expect(await phone.values()).toEqual([3]);
  });

  test('what only the backup has erased goes to Recently Deleted', async () => {
    const { phone, laptop, entries } = await backedUp();
    await syncEach(phone, laptop);
    await laptop.store.write((tx) => tx.erase('entry', [entries[0]]));
    await phone.restore(await withBackups(laptop).backUp());
    expect(await phone.rows('SELECT value FROM entries WHERE deleted_at IS NOT NULL')).toEqual([{ value: 1 }]);
  });
});

test('a photo that the device lost comes back, and one that it never had does not spoil the backup', async () => {
  const { old, ids, backup } = await fullBackup();
  await old.media.remove(ids.photo);
  expect((await (await emptyDevice()).preview(await old.backUp())).unavailableMedia).toEqual([ids.photo]);
  const preview = await old.preview(backup);
  expect(countsOf(preview)).toEqual({ added: { attachment: 1 } });
  await old.apply(preview);
  expect(await old.media.list()).toContain(ids.photo);
});

describe('nothing is left half done', () => {
  test('by cancelling, at any point', async () => {
    const { old, backup } = await fullBackup();
    const fresh = await emptyDevice();
    const [empty, preview] = [await fresh.versions(), await fresh.preview(backup)];
    let cancellations = 0;
    for (; ; cancellations++) {
      let reports = 0;
      const cancelling = () => {
        if (reports++ === cancellations) throw new Cancelled();
      };
      const failure = await fresh.apply(preview, 'keep', cancelling).catch((error) => error);
      if (!failure) break;
      expect(failure).toBeInstanceOf(Cancelled);
      expect([await fresh.versions(), await fresh.media.list(), await listSafetyBackups(fresh)]).toEqual([
        empty,
        [],
        [],
      ]);
    }
    expect(cancellations).toBeGreaterThan(15);
    expect(await fresh.versions(BACKED_UP_TYPES)).toEqual(await old.versions(BACKED_UP_TYPES));
  });

  test('by cancelling after sync brought an older version of a restored entry', async () => {
    const { phone, laptop, entries } = await backedUp();
    await phone.sync();
    await act(phone.store, editEntry, entries[0], { value: 10 });
    const restored = withBackups(laptop);
    const { writeBatches } = laptop.store;
    vi.spyOn(laptop.store, 'writeBatches').mockImplementationOnce(async (...job) => {
      await writeBatches.apply(laptop.store, job);
      await laptop.sync();
      expect(await laptop.values()).toEqual([2, 3, 10]);
      throw new Cancelled();
    });
    await expect(restored.restore(await phone.backUp())).rejects.toBeInstanceOf(Cancelled);
    await laptop.sync();
    expect(await laptop.values()).toEqual([1, 2, 3]);
  });

  test('by a crash just before the commit', async () => {
    const [path, crashed] = [join(temporaryDirectory(), 'live.db'), join(temporaryDirectory(), 'crashed.db')];
    const fresh = await emptyDevice({ driver: sqliteDriver(path) });
    await fresh.apply(await fresh.preview((await fullBackup()).backup), 'keep', () => {
      for (const end of ['', '-journal', '-wal']) if (existsSync(path + end)) copyFileSync(path + end, crashed + end);
    });

    const restarted = withBackups({ store: await openStore({ driver: sqliteDriver(crashed) }), media: fresh.media });
    expect(await restarted.media.list()).toHaveLength(2);
    await restarted.job.settle();
    expect([Object.values(await restarted.versions()).flat(), await restarted.media.list()]).toEqual([[], []]);
  });

  test.each(['media', 'safetyBackups'])('by a disk too full for %s', async (storage) => {
    const fresh = await emptyDevice();
    fresh[storage].write = () => Promise.reject(new Error('ENOSPC'));
    await expect(fresh.restore((await fullBackup()).backup)).rejects.toMatchObject({ key: 'backup.problem.noRoom' });
    expect(Object.values(await fresh.versions()).flat()).toEqual([]);
  });

  test('by an edit that arrives while the preview is open', async () => {
    const { phone, entries, backup } = await backedUp();
    await act(phone.store, editEntry, entries[0], { value: 10 });
    const preview = await phone.preview(backup);
    await act(phone.store, editEntry, entries[1], { value: 20 });
    await expect(phone.apply(preview)).rejects.toBeInstanceOf(StalePreview);
    expect(await phone.values()).toEqual([3, 10, 20]);
  });
});
