import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';

import { editEntry } from '@/actions/entries';
import { DAY, MINUTE } from '@/lib/time/days';
import { FolderFailure } from '@/platform/sync-folder/types';

import { devicesApart, SYNC_ORDERS } from '../../test/support/apart';
import { act } from '../../test/support/store';
import { syncEach, twoDevices } from '../../test/support/sync-devices';

const FORMER = `SELECT key FROM local_state WHERE key GLOB 'former.*'`;

const erase = (device, type, id) => device.store.write((tx) => tx.erase(type, [id]));

test('erasing takes the content and its photo out of the folder at once, whoever wrote them', async () => {
  const { phone, laptop, names, records } = await twoDevices();
  const [diary, water] = [await phone.track('Secret diary'), await phone.track('Water')];
  const photo = await phone.attach(await phone.log(diary, 1, 'secret note'), 'photo');
  await phone.log(water, 2);
  await syncEach(phone, laptop);
  expect(await laptop.media.list()).toEqual([photo]);

  await erase(laptop, 'tracker', diary);
  await laptop.sync('quick');
  expect(JSON.stringify(records())).not.toMatch(/secret/i);
  await phone.sync();
  expect([names('.nbmedia'), await laptop.media.list(), await phone.media.list()]).toEqual([[], [], []]);
  expect([await phone.values(), phone.engine.state.missingFiles]).toEqual([[2], 0]);
});

test('a later edit of an erased tracker, or of an entry that was erased with it, is stripped too', async () => {
  const { phone, laptop, records, clock } = await twoDevices();
  const diary = await phone.track('Diary');
  const entry = await phone.log(diary, 1);
  await syncEach(phone, laptop);
  await erase(laptop, 'tracker', diary);
  clock.advance(DAY);
  await phone.store.write((tx) => tx.update('tracker', diary, { name: 'Secret' }));
  await act(phone.store, editEntry, entry, { note: 'secret' });
  await syncEach(phone, laptop, phone);
  expect(JSON.stringify(records())).not.toMatch(/secret/i);
  expect([await phone.values(), await laptop.values(), phone.store.catalog.trackers]).toEqual([[], [], []]);
});

test('an entry moved out of a tracker keeps its photo when another device erases that tracker', async () => {
  const { phone, laptop, clock } = await twoDevices();
  const [old, kept] = [await phone.track('Old'), await phone.track('Kept')];
  const entry = await phone.log(old, 1);
  const photo = await phone.attach(entry, 'photo');
  await syncEach(phone, laptop);
  clock.advance(MINUTE);
  await phone.store.write((tx) => tx.update('entry', entry, { trackerId: kept }));
  await erase(laptop, 'tracker', old);
  await syncEach(laptop, phone, laptop);

  for (const { rows, values, media } of [phone, laptop]) {
    expect(await rows('SELECT owner_id FROM attachments')).toEqual([{ owner_id: entry }]);
    expect([await values(), await media.list()]).toEqual([[1], [photo]]);
  }
});

/** The laptop has a photo that the phone lacks. The phone moves its entry, and the laptop erases the old tracker. */
async function movedWithoutPhoto(lacks: string) {
  const world = await twoDevices();
  const { phone, laptop, clock } = world;
  const [old, kept] = [await laptop.track('Old'), await laptop.track('Kept')];
  const entry = await laptop.log(old, 1);
  await laptop.attach(await laptop.log(old, 2), 'erased photo');
  await syncEach(laptop, phone);
  const photo = await laptop.attach(entry, 'photo');
  await laptop.sync();
  if (lacks === 'file') await phone.sync().then(() => phone.media.remove(photo));
  clock.advance(MINUTE);
  await phone.store.write((tx) => tx.update('entry', entry, { trackerId: kept }));

  /** The phone's move reaches the folder before any of the laptop's later files reach the phone. */
  async function publishMove() {
    clock.advance(MINUTE);
    const { list } = phone.folder;
    const known = new Set((await phone.rows('SELECT name FROM sync_files')).map(({ name }) => name));
    phone.folder.list = async () => (await list()).filter(({ name }) => known.has(name) && !name.includes(photo));
    await phone.sync('quick');
    phone.folder.list = list;
  }
  async function expectPhotoKept(...devices) {
    await syncEach(...devices, ...devices, ...devices);
    for (const { rows, values, media } of devices) {
      expect(await rows('SELECT owner_id FROM attachments WHERE erasure IS NULL')).toEqual([{ owner_id: entry }]);
      expect([await values(), await media.list()]).toEqual([[1], [photo]]);
    }
    expect(new Set(world.names('.nbmedia').map((name) => name.slice(0, 64)))).toEqual(new Set([photo]));
  }
  return { ...world, eraseOld: () => erase(laptop, 'tracker', old), publishMove, expectPhotoKept };
}

describe.each(['file', 'record'])('an entry is moved by a device that lacks its photo’s %s', (lacks) => {
  test('the erasing device keeps the photo if the move is waiting in the folder', async () => {
    const { phone, laptop, eraseOld, publishMove, expectPhotoKept } = await movedWithoutPhoto(lacks);
    await publishMove();
    await eraseOld();
    await expectPhotoKept(laptop, phone);
  });

  test('the folder’s copy is kept if the erasing device could not reach the folder until the move had', async () => {
    const { phone, laptop, eraseOld, publishMove, expectPhotoKept } = await movedWithoutPhoto(lacks);
    await eraseOld();
    vi.spyOn(laptop.folder, 'list').mockRejectedValueOnce(new FolderFailure('gone'));
    await expect(laptop.sync()).rejects.toThrow();
    expect(await laptop.media.list()).toEqual([]);
    await publishMove();
    await expectPhotoKept(laptop, phone);
  });

  test('a third device that hears of both keeps its copy for the others', async () => {
    const { phone, laptop, another, eraseOld, publishMove, expectPhotoKept } = await movedWithoutPhoto(lacks);
    const tablet = await another();
    await tablet.sync();
    await eraseOld();
    await laptop.sync();
    await publishMove();
    await expectPhotoKept(tablet, laptop, phone);
  });

  test('an erasure does not wait for a move that nobody has heard of', async () => {
    const { laptop, names, eraseOld } = await movedWithoutPhoto(lacks);
    await eraseOld();
    await laptop.sync('quick');
    expect([names('.nbmedia'), await laptop.media.list(), await laptop.rows(FORMER)]).toEqual([[], [], []]);
  });
});

test.each(SYNC_ORDERS)('an entry that the erasing device never saw keeps its photo when %s', async (order) => {
  const { phone, laptop, apart } = await devicesApart(order);
  const diary = await phone.create('Diary');
  // The erasure lets go of the same photo.
  const photo = await phone.attach(await phone.log(diary, 1), 'photo');
  const logWithPhoto = async () => phone.attach(await phone.log(diary, 2), 'photo');

  for (const { rows, values, media } of await apart(logWithPhoto, () => laptop.erase(diary))) {
    expect(await rows('SELECT erasure FROM attachments ORDER BY id')).toEqual([
      { erasure: 'parent' },
      { erasure: null },
    ]);
    expect([await values(), await media.list()]).toEqual([[2], [photo]]);
  }
});

test('media stays while a draft, a deleted entry or another entry needs it', async () => {
  const { phone, names } = await twoDevices();
  const water = await phone.track('Water');
  const [erased, deleted] = [await phone.log(water, 1), await phone.log(water, 2)];
  const draft = await phone.attach(null, 'in a draft');
  const shared = await phone.attach(erased, 'on two entries');
  await phone.attach(deleted, 'on two entries');
  const reused = await phone.attach(erased, 'also in a draft');
  await phone.sync();

  const letGo = phone.engine.keepMedia(reused);
  await phone.store.write((tx) => tx.remove('entry', [deleted]));
  await erase(phone, 'entry', erased);
  await phone.sync();
  expect(await phone.media.list()).toEqual([draft, shared, reused]);
  letGo();
  await phone.sync();
  expect(await phone.media.list()).toEqual([draft, shared]);
  expect(names('.nbmedia')).toEqual([expect.stringContaining(shared)]);
});

test('erasing with no folder drops the photo here, and from the folder on rejoining', async () => {
  const { phone, names, records } = await twoDevices();
  const entry = await phone.log(await phone.track('Water'), 1, 'secret');
  await phone.attach(entry, 'photo');
  await phone.sync();
  await phone.engine.switchTo(null);
  await erase(phone, 'entry', entry);
  await phone.sync();
  expect([await phone.media.list(), await phone.rows(FORMER)]).toEqual([[], []]);
  await phone.engine.switchTo(phone.folder);
  await phone.sync();
  expect([names('.nbmedia'), JSON.stringify(records()).includes('secret')]).toEqual([[], false]);
});

test('a photo may come before its record, and is still arriving until its hash checks out', async () => {
  const { phone, laptop, names, path } = await twoDevices();
  const photo = await phone.attach(await phone.log(await phone.track('Water'), 1), 'a whole photo');
  await phone.sync();
  const [recordsFile, mediaFile] = ['.nbsync', '.nbmedia'].map((ending) => join(path, names(ending)[0]));
  const whole = readFileSync(mediaFile);

  renameSync(recordsFile, `${recordsFile}.part`);
  writeFileSync(mediaFile, whole.subarray(0, 5));
  await laptop.sync();
  renameSync(`${recordsFile}.part`, recordsFile);
  await laptop.sync();
  expect([laptop.engine.state.arrivingMedia, await laptop.media.list()]).toEqual([1, []]);
  writeFileSync(mediaFile, whole);
  await laptop.sync();
  expect([laptop.engine.state.arrivingMedia, await laptop.media.list()]).toEqual([0, [photo]]);
});

test('a photo that is lost before any listing saw it is written again', async () => {
  const { phone, names, path } = await twoDevices();
  await phone.attach(await phone.log(await phone.track('Water'), 1), 'photo');
  await phone.sync();
  rmSync(join(path, names('.nbmedia')[0]));
  await phone.sync();
  expect(names('.nbmedia')).toHaveLength(1);
});
