import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';

import { DAY, HOUR, MINUTE } from '@/lib/time/days';
import { FolderFailure } from '@/platform/sync-folder/types';

import { emptyDevice, withBackups } from '../../../test/support/backups';
import { syncEach, twoDevices } from '../../../test/support/sync-devices';
import { keepDailyBackups, listDailyBackups } from './daily';
import { listSafetyBackups, scrubSafetyBackups } from './safety';
import { scheduleBackups } from './schedule';

const textIn = (zip) => String(Buffer.concat(Object.values(unzipSync(zip))));
const bytesOf = async (kept) => (await kept.open()).read();
const keep = (device) => keepDailyBackups(device, device.folder);

async function sharing() {
  const world = await twoDevices();
  const [phone, laptop] = [withBackups(world.phone), withBackups(world.laptop)];
  const water = await phone.track('Water');
  const secret = await phone.log(water, 1, 'a secret');
  await phone.attach(await phone.log(water, 2), 'pixels');
  await syncEach(phone, laptop);
  const texts = () => world.names('.zip').map((name) => textIn(readFileSync(join(world.path, name))));
  return { ...world, phone, laptop, water, texts, erase: () => phone.store.write((tx) => tx.erase('entry', [secret])) };
}

test('the devices make one backup a day between them, keep 14, and leave the user’s own alone', async () => {
  const { phone, laptop, clock, names, path } = await sharing();
  writeFileSync(join(path, 'notchbook-backup-2020-01-01.zip'), await phone.backUp());
  for (let day = 0; day < 17; day++) {
    clock.advance(DAY);
    for (const device of day % 2 ? [phone, laptop] : [laptop, phone]) await keep(device);
  }
  const daily = await listDailyBackups(phone.folder);
  expect(daily.map(({ createdAt }) => (clock.now() - createdAt) / DAY)).toEqual([...Array(14).keys()]);
  expect(names('.zip')).toHaveLength(15);
  await phone.sync();
  expect(phone.engine.state.setAside).toEqual([]);

  const latest = await bytesOf(daily[0]);
  expect(textIn(latest)).not.toContain('pixels');
  const { tallies, unavailableMedia } = await (await emptyDevice()).preview(latest);
  expect([tallies.added.counts.entry, unavailableMedia.length]).toEqual([2, 1]);
});

test('14 days are kept when two devices each write one a day', async () => {
  const { phone, laptop, clock } = await sharing();
  for (let day = 0; day < 16; day++) {
    clock.advance(DAY);
    await keep(phone);
    await keepDailyBackups(laptop, { ...laptop.folder, list: async () => [] });
  }
  const ages = (await listDailyBackups(phone.folder)).map(({ createdAt }) => (clock.now() - createdAt) / DAY);
  expect(ages).toEqual([...Array(14).keys()].flatMap((age) => [age, age]));
});

test('erasing takes only its content out of each, and a device that had not heard follows', async () => {
  const { phone, laptop, clock, texts, erase, water } = await sharing();
  for (let day = 0; day < 3; day++) {
    clock.advance(DAY);
    await keep(phone);
    await phone.log(water, 5);
  }
  const timesIn = (backups) => backups.map(({ createdAt }) => createdAt);
  const before = await listDailyBackups(phone.folder);
  await erase();
  expect(await keep(phone)).toBe(true);
  expect(texts().map((text) => text.includes('a secret'))).toEqual([false, false, false]);
  const after = await listDailyBackups(phone.folder);
  expect(timesIn(after)).toEqual(timesIn(before));
  const previews = await Promise.all(after.map(async (one) => (await emptyDevice()).preview(await bytesOf(one))));
  expect(previews.map(({ tallies }) => tallies.added.counts.entry)).toEqual([3, 2, 1]);

  clock.advance(DAY);
  await keep(laptop);
  expect(texts().join()).toContain('a secret');
  await syncEach(phone, laptop);
  expect(await keep(laptop)).toBe(false);
  clock.advance(MINUTE);
  expect(await keep(laptop)).toBe(true);
  expect(texts().map((text) => text.includes('a secret'))).toEqual([false, false, false, false]);
});

test('one that can’t be read or rewritten yet stays, and is scrubbed later', async () => {
  const { phone, texts, erase } = await sharing();
  await keep(phone);
  await phone.restore(await phone.backUp());
  await erase();
  vi.spyOn(phone.folder, 'read').mockResolvedValueOnce(null);
  expect(await keep(phone)).toBe(false);
  vi.spyOn(phone.folder, 'write').mockRejectedValueOnce(new FolderFailure('full'));
  await expect(keep(phone)).rejects.toBeInstanceOf(FolderFailure);
  vi.spyOn(phone.safetyBackups, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
  await scrubSafetyBackups(phone);

  await keep(phone);
  await scrubSafetyBackups(phone);
  const safety = await Promise.all((await listSafetyBackups(phone)).map(bytesOf));
  expect([...texts(), ...safety.map(textIn)].map((text) => text.includes('a secret'))).toEqual([false, false]);
});

test('a device that erased something before it joined removes none', async () => {
  const { phone, another, names } = await sharing();
  await keep(phone);
  const before = names('.zip');
  const tablet = withBackups(await another());
  const trial = await tablet.track('Trial');
  await tablet.store.write((tx) => tx.erase('tracker', [trial]));
  await tablet.sync();
  await keep(tablet);
  expect(names('.zip')).toEqual(before);
});

test('five safety backups are kept, and erasing takes only its own content out of them', async () => {
  const { phone, clock, erase } = await sharing();
  const backup = await phone.backUp();
  for (let count = 0; count < 7; count++) await phone.restore(backup).then(() => clock.advance(HOUR));
  const times = (await listSafetyBackups(phone)).map(({ createdAt }) => createdAt);
  expect(times.map((time) => (clock.now() - time) / HOUR)).toEqual([1, 2, 3, 4, 5]);

  await erase();
  await scrubSafetyBackups(phone);
  const scrubbed = await listSafetyBackups(phone);
  expect(scrubbed.map(({ createdAt }) => createdAt)).toEqual(times);
  for (const bytes of await Promise.all(scrubbed.map(bytesOf))) {
    expect(textIn(bytes)).not.toContain('a secret');
    expect((await (await emptyDevice()).preview(bytes)).tallies.added.counts).toMatchObject({ tracker: 1, entry: 1 });
  }
});

test('the schedule waits for sync, tries again after a failure, and follows an erasure', async () => {
  const { another, clock, texts } = await sharing();
  const tablet = withBackups(await another());
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(vi.useRealTimers);
  let kept;
  const onFault = vi.fn();
  scheduleBackups(tablet, tablet.engine, { onKept: (failed) => kept(failed), onFault });
  const failsAfter = async (work) => {
    await work;
    return new Promise((resolve) => {
      kept = resolve;
      vi.runOnlyPendingTimers();
    });
  };
  await vi.runOnlyPendingTimersAsync();
  await tablet.sync();
  expect(texts()).toEqual([]);

  vi.spyOn(tablet.folder, 'write').mockRejectedValueOnce(new FolderFailure('full'));
  expect(await failsAfter()).toBe(true);
  clock.advance(10 * MINUTE);
  expect(await failsAfter(tablet.sync())).toBe(false);
  expect(texts().join()).toContain('a secret');

  const [{ id }] = await tablet.rows('SELECT id FROM entries WHERE note IS NOT NULL');
  await failsAfter(tablet.store.write((tx) => tx.erase('entry', [id])));
  await vi.waitFor(() => expect(texts().map((text) => text.includes('a secret'))).toEqual([false]), 30_000);
  expect(onFault).not.toHaveBeenCalled();
});
