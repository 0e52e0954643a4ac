import { renameSync, rmSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';

import { checkedEntry, editEntry } from '@/actions/entries';
import { recordOwnership } from '@/actions/purchases';
import { changeSetting } from '@/actions/settings';
import { DAY_START } from '@/lib/catalog/settings';
import { Problem } from '@/lib/text/problem';
import { DAY, MINUTE } from '@/lib/time/days';
import { FolderFailure } from '@/platform/sync-folder/types';

import { nodeEngine } from '../../test/support/node-folder';
import { act } from '../../test/support/store';
import { syncEach, twoDevices } from '../../test/support/sync-devices';

const logMany = (device, trackerId, count, options) =>
  device.store.write(
    (tx) => tx.createMany('entry', Array(count).fill(checkedEntry(tx, { trackerId, value: 1 }))),
    options,
  );

test('joining merges both sides, settings and purchases too, and each device lists the other', async () => {
  const { phone, laptop, clock } = await twoDevices();
  await phone.log(await phone.track('Water'), 1);
  await act(phone.store, recordOwnership, 'apple', ['pro']);
  clock.advance(MINUTE);
  await laptop.log(await laptop.track('water'), 2);
  await act(laptop.store, changeSetting, DAY_START, 240);
  await syncEach(phone, laptop, phone);

  for (const { store, values } of [phone, laptop]) {
    expect(await values()).toEqual([1, 2]);
    expect(store.catalog.trackers.map(({ name }) => name).sort()).toEqual(['Water', 'water (2)']);
    expect([store.catalog.dayStart, store.catalog.records.ownership.size]).toEqual([240, 1]);
  }
  expect(phone.engine.state).toMatchObject({ waiting: 0, devices: [{ name: 'Laptop', changedAt: clock.now() }] });
});

test('rejoining a folder publishes only what it lacks', async () => {
  const { phone, laptop, records } = await twoDevices();
  const water = await phone.track('Water');
  await phone.log(water, 1);
  await syncEach(phone, laptop);
  const before = records().length;

  await laptop.engine.switchTo(null);
  await laptop.log(water, 2);
  await laptop.sync();
  expect([records().length, await laptop.values()]).toEqual([before, [1, 2]]);
  await laptop.engine.switchTo(laptop.folder);
  await laptop.sync();
  expect(records()).toHaveLength(before + 1);
});

test('a long history goes in files of 20,000, comes in with progress, and lets a save through', async () => {
  const { phone, laptop, names, path } = await twoDevices();
  const [water, own] = [await phone.track('Water'), await laptop.track('Tea')];
  await logMany(phone, water, 21_000);
  await phone.sync();
  expect(names()).toHaveLength(2);

  const shares = [];
  let countAtSave;
  laptop.engine.subscribe(async ({ progress }) => {
    if (!progress || shares.push(progress.share) !== 2) return;
    await laptop.log(own, 5);
    countAtSave = (await laptop.values()).length;
  });
  await laptop.sync();
  expect(countAtSave).toBeLessThan(10_000);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(await laptop.values()).toHaveLength(21_001);

  const before = names();
  await phone.log(water, 3);
  await phone.sync('quick');
  const written = names().filter((name) => !before.includes(name));
  expect(written).toHaveLength(1);
  expect(statSync(join(path, written[0])).size).toBeLessThan(2000);
});

test('an edit made while its record is being written stays queued', async () => {
  const { phone, laptop } = await twoDevices();
  const entry = await phone.log(await phone.track('Water'), 1);
  const { write } = phone.folder;
  vi.spyOn(phone.folder, 'write').mockImplementationOnce(async (...file) => {
    await act(phone.store, editEntry, entry, { value: 2 });
    await write(...file);
  });
  await phone.sync();
  expect(phone.engine.state.waiting).toBe(1);
  await syncEach(phone, laptop);
  expect(await laptop.values()).toEqual([2]);
});

test('a failure is named, and what it held up goes out after a restart', async () => {
  const { phone, laptop } = await twoDevices();
  const water = await phone.track('Water');
  await phone.sync();
  await phone.log(water, 1);
  vi.spyOn(phone.folder, 'write').mockRejectedValueOnce(new FolderFailure('full'));
  await expect(phone.sync()).rejects.toThrow();
  expect(phone.engine.state).toMatchObject({ failure: 'full', waiting: 1 });

  await nodeEngine(phone.store, phone.folder).round('full');
  await laptop.sync();
  expect(await laptop.values()).toEqual([1]);
});

test.each([
  ['lost', (file) => rmSync(file)],
  ['cut short', (file) => truncateSync(file, 100)],
])('a file that is %s is made good by another device, with its writer gone', async (_, damage) => {
  const { phone, laptop, another, names, path, clock } = await twoDevices();
  await phone.log(await phone.track('Water'), 1);
  await phone.sync();
  const [file] = names();
  await laptop.sync();
  damage(join(path, file));
  await laptop.sync();
  expect([laptop.engine.state.missingFiles, await laptop.values()]).toEqual([1, [1]]);

  clock.advance(MINUTE);
  const tablet = await another();
  await syncEach(laptop, tablet);
  expect([laptop.engine.state.missingFiles, await tablet.values()]).toEqual([0, [1]]);
});

test('a file under any other name is the same file', async () => {
  const { phone, laptop, names, path, clock } = await twoDevices();
  await phone.log(await phone.track('Water'), 1);
  await phone.sync();
  renameSync(join(path, names()[0]), join(path, 'conflicted copy'));
  await phone.sync();
  clock.advance(DAY);
  await phone.sync();
  expect(names()).toEqual(['conflicted copy']);
  await laptop.sync();
  expect(await laptop.values()).toEqual([1]);
});

test('months of logging leave few files, and a device that was away needs no repair', async () => {
  const { phone, laptop, names, clock } = await twoDevices();
  const water = await phone.track('Water');
  await syncEach(phone, laptop);
  for (let value = 0; value < 240; value++) {
    await phone.log(water, value);
    await phone.sync();
    clock.advance(DAY / 3);
    expect(names().length).toBeLessThan(25);
  }
  await laptop.sync();
  expect([laptop.engine.state.missingFiles, (await laptop.values()).length]).toEqual([0, 240]);
});

test('folding drops superseded versions, and removes the old files only a day later', async () => {
  const { phone, names, records, clock } = await twoDevices();
  const entry = await phone.log(await phone.track('Water'), 0);
  for (let value = 1; value <= 16; value++)
    await act(phone.store, editEntry, entry, { value }).then(() => phone.sync());
  clock.advance(DAY - 1);
  await phone.sync();
  expect(names()).toHaveLength(17);
  clock.advance(1);
  await phone.sync();
  expect(names()).toHaveLength(1);
  expect(records().filter(({ id }) => id === entry)).toMatchObject([{ fields: { value: 16 } }]);
});

test('what an unfinished import holds leaves by neither publishing, repair nor folding', async () => {
  const { phone, laptop, names, path, clock } = await twoDevices();
  const water = await phone.track('Water');
  const [old, doomed] = [await phone.log(water, 7), await phone.log(water, 8)];
  await phone.sync();
  const { result } = await logMany(phone, water, 2, { heldBy: 'import' });
  await phone.store.write((tx) => tx.update('entry', old, { value: 70 }), { heldBy: 'import' });
  await act(phone.store, editEntry, result[0].id, { value: 2 });
  await phone.store.write((tx) => tx.erase('entry', [doomed]));
  await syncEach(phone, laptop);
  expect(await laptop.values()).toEqual([7]);

  for (const name of names()) rmSync(join(path, name));
  await phone.sync();
  clock.advance(MINUTE);
  await syncEach(phone, laptop);
  expect(await laptop.values()).toEqual([7]);

  await phone.store.write(({ sql }) => sql.run('UPDATE outbox SET held_by = NULL'));
  await syncEach(phone, laptop);
  expect(await laptop.values()).toEqual([1, 2, 70]);
});

test('the file that the app was closed over goes at the next start, and its changes are written again', async () => {
  const { phone, laptop, names } = await twoDevices();
  await phone.log(await phone.track('Water'), 1);
  await new Promise((closed) => {
    const write = (name) => new Promise(() => phone.folder.write(name, new Uint8Array()).then(closed));
    void nodeEngine(phone.store, { ...phone.folder, write }).round('full');
  });
  await syncEach(phone, laptop);
  expect(phone.engine.state).toMatchObject({ arrivingFiles: 0, setAside: [], waiting: 0 });
  expect([names().length, await laptop.values()]).toEqual([2, [1]]);
});

test('many small files that were waiting come in with one commit', async () => {
  const { phone, laptop } = await twoDevices();
  const water = await phone.track('Water');
  await syncEach(phone, laptop);
  for (let value = 0; value < 12; value++) await phone.log(water, value).then(() => phone.sync('quick'));
  const counts = [];
  laptop.store.subscribe(({ count }) => counts.push(count));
  await laptop.sync();
  expect(counts).toEqual([12]);
});

test('a folder that is picked on a full device is joined once there is room', async () => {
  const [{ phone }, { laptop }] = [await twoDevices(), await twoDevices()];
  await phone.log(await phone.track('Water'), 1);
  await phone.sync();
  const full = vi.spyOn(phone.store, 'write').mockRejectedValue(new Problem('storage.full'));
  await phone.engine.switchTo(laptop.folder);
  await expect(phone.engine.round('full')).rejects.toThrow('storage.full');
  expect(phone.engine.state.failure).toBe('deviceFull');

  full.mockRestore();
  await syncEach(phone, laptop);
  expect(await laptop.values()).toEqual([1]);
});
