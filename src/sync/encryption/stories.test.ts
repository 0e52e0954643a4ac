import { cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { DAY } from '@/lib/time/days';
import { keepDailyBackups, listDailyBackups } from '@/transfer/backup/daily';
import { openBackup } from '@/transfer/backup/read';

import { memorySecrets } from '../../../test/fakes/secrets';
import { withBackups } from '../../../test/support/backups';
import { hashInMediaName, readEncryptedFile } from '../../../test/support/encrypted-files';
import { nodeEngine } from '../../../test/support/node-folder';
import { nodeCrypto } from '../../../test/support/store';
import { syncEach, twoDevices } from '../../../test/support/sync-devices';
import { makeSyncFile, readSyncFile } from '../../../test/support/sync-files';
import { formatKey, keyIdOf } from './key-text';
import { newKey } from './keyring';

const NONE = { plain: 0, encrypted: 0, withoutKey: 0 };

const needOf = (device) =>
  device.sync().then(
    () => null,
    () => device.engine.state.failure,
  );
const enter = (device, key) =>
  needOf(device)
    .then(() => device.engine.folder.enterKey(key))
    .then(() => device.sync());

async function setKey(device, key = newKey(nodeCrypto)) {
  await device.engine.folder.changeKey(key);
  await device.sync();
  return key;
}

/** A phone and a laptop in step through a plain folder, with one entry and its photo. */
async function inStep() {
  const world = await twoDevices();
  const { phone, laptop, names, path } = world;
  const pain = await phone.track('Pain');
  const photo = await phone.attach(await phone.log(pain, 1, 'after the biopsy'), 'a rash');
  await syncEach(phone, laptop, phone);
  const bytesOf = (name) => readFileSync(join(path, name));
  const isAllUnder = (key) => names().every((name) => readEncryptedFile(bytesOf(name), [formatKey(key)]));
  const entryLine = (value) => [
    'entry',
    `e${value}`,
    5,
    'other',
    null,
    null,
    { trackerId: pain, at: 5, utcOffset: 0, value, writtenAt: 5, origin: 'app' },
  ];
  return { ...world, pain, photo, bytesOf, isAllUnder, entryLine };
}

async function encrypted() {
  const world = await inStep();
  const key = await setKey(world.phone);
  await enter(world.laptop, key);
  await world.phone.sync();
  return { ...world, key };
}

test('turning it on rewrites records, media and daily backups, and leaves other files alone', async () => {
  const { phone, photo, path, names, bytesOf, another } = await inStep();
  await keepDailyBackups(withBackups(phone), phone.engine.folder);
  const others = ['notchbook-backup-2026-10-01.zip', 'shopping.txt'];
  for (const name of [...others, 'crashed.nbsync.crswap']) writeFileSync(join(path, name), 'milk');
  const key = await setKey(phone);

  const ours = names().filter((name) => !others.includes(name));
  expect(names()).toHaveLength(5);
  expect(ours.join()).not.toContain(photo);
  const opened = (ending) => readEncryptedFile(bytesOf(ours.find((name) => name.endsWith(ending))), [formatKey(key)]);
  expect(readSyncFile(opened('.nbsync')).header.deviceName).toBe('Phone');
  expect(JSON.stringify(readSyncFile(opened('.nbsync')).records)).toContain('after the biopsy');
  expect(opened('.nbmedia').toString()).toBe('a rash');
  expect(hashInMediaName(names('.nbmedia')[0], formatKey(key))).toBe(photo);
  expect(opened('.zip').subarray(0, 2).toString()).toBe('PK');
  expect(phone.engine.state).toMatchObject({ encrypted: true, oldFiles: NONE, progress: null });

  const tablet = await another();
  await enter(tablet, key);
  expect([await tablet.values(), await tablet.media.list()]).toEqual([[1], [photo]]);
  const [daily] = await listDailyBackups(tablet.engine.folder);
  expect((await openBackup(withBackups(tablet), await daily.open())).manifest.parts).not.toEqual([]);
});

test('the laptop stops writing and asks for the key, logs meanwhile, and refuses a wrong one', async () => {
  const { phone, laptop, pain, names, isAllUnder } = await inStep();
  const key = await setKey(phone);
  const before = names();
  await laptop.log(pain, 2);
  expect(await needOf(laptop)).toBe('needsKey');
  await expect(keepDailyBackups(withBackups(laptop), laptop.engine.folder)).rejects.toThrow();
  await expect(enter(laptop, newKey(nodeCrypto))).rejects.toThrow('encryption.key.wrong');
  expect([names(), laptop.engine.state.waiting]).toEqual([before, 1]);

  await enter(laptop, key);
  await phone.sync();
  expect([await phone.values(), isAllUnder(key)]).toEqual([[1, 2], true]);
});

test('a device that knows of encryption writes nothing plain, even to an emptied folder after a restart', async () => {
  const { phone, laptop, path, names, clock, isAllUnder } = await inStep();
  const key = await setKey(phone);
  await needOf(laptop);
  for (const name of names()) rmSync(join(path, name));
  await expect(nodeEngine(laptop.store, laptop.folder).round('full')).rejects.toMatchObject({ need: 'needsKey' });
  expect(names()).toEqual([]);
  await phone.engine.switchTo(phone.folder);
  clock.advance(DAY);
  await phone.sync();
  expect([names().length, isAllUnder(key)]).toEqual([2, true]);
});

test('a crash at any call to the folder loses nothing, and the next start finishes the work', async () => {
  for (let steps = 0, crashed = true; crashed; steps++) {
    const { phone, photo, another, names, path } = await inStep();
    await keepDailyBackups(withBackups(phone), phone.engine.folder);
    let left = steps;
    const mortal = (call) => async (name, bytes) => {
      if (left-- > 0) return phone.folder[call](name, bytes);
      if (bytes) await phone.folder.write(name, bytes.subarray(0, bytes.length - 20));
      throw new Error('The power is off');
    };
    const dying = Object.fromEntries(['list', 'read', 'write', 'remove'].map((call) => [call, mortal(call)]));
    const [key, device] = [newKey(nodeCrypto), { media: phone.media, secrets: memorySecrets() }];
    const engine = nodeEngine(phone.store, { ...phone.folder, ...dying }, device);
    await engine.folder.changeKey(key);
    crashed = await engine.round('full').then(
      () => false,
      () => true,
    );

    await nodeEngine(phone.store, phone.folder, device).round('full');
    expect(names().filter((name) => !readFileSync(join(path, name)).includes(keyIdOf(key)))).toEqual([]);
    const tablet = await another();
    await enter(tablet, key);
    expect([await tablet.values(), await tablet.media.list(), names('.zip').length]).toEqual([[1], [photo], 1]);
    await (await listDailyBackups(tablet.engine.folder))[0].open();
  }
});

test('a plain file with news waits unmerged until its writer has the key', async () => {
  const { phone, laptop, pain, isAllUnder } = await inStep();
  await laptop.log(pain, 2);
  await laptop.sync();
  const key = await setKey(phone);
  expect([await phone.values(), phone.engine.state.oldFiles.plain]).toEqual([[1], 1]);
  await enter(laptop, key);
  await phone.sync();
  expect([await phone.values(), phone.engine.state.oldFiles, isAllUnder(key)]).toEqual([[1, 2], NONE, true]);
});

test.each([
  ['merge', [1, 7]],
  ['remove', [1]],
])('a plain file that someone puts there is only reported, until the user says %s', async (choice, values) => {
  const { phone, laptop, path, key, clock, entryLine, isAllUnder } = await encrypted();
  writeFileSync(join(path, 'planted.nbsync'), makeSyncFile([entryLine(7)], { version: 2 }));
  await phone.sync('full');
  clock.advance(30 * DAY);
  await phone.sync('full');
  expect([await phone.values(), phone.engine.state.oldFiles.plain]).toEqual([[1], 1]);
  await phone.engine.round('full', choice);
  await syncEach(phone, laptop);
  expect([await phone.values(), await laptop.values(), isAllUnder(key)]).toEqual([values, values, true]);
});

test('what release 1.0 writes back is reported, and not removed over and over', async () => {
  const { phone, path, names, entryLine } = await inStep();
  writeFileSync(join(path, 'first.nbsync'), makeSyncFile([entryLine(7)]));
  await phone.sync();
  expect(phone.engine.state.outdatedDevices).toEqual(['Tablet']);
  await setKey(phone);
  expect(names()).not.toContain('first.nbsync');
  writeFileSync(join(path, 'again.nbsync'), makeSyncFile([entryLine(7)]));
  await phone.sync('full');
  expect([names().includes('again.nbsync'), phone.engine.state.oldFiles.plain]).toEqual([true, 1]);
});

test('an altered file and a half-arrived one are told apart, and change nothing', async () => {
  const { phone, laptop, pain, path, names, bytesOf } = await encrypted();
  const before = names();
  await phone.log(pain, 2);
  await phone.sync();
  const name = names().find((other) => !before.includes(other));
  const whole = bytesOf(name);

  writeFileSync(join(path, name), whole.subarray(0, 300));
  await laptop.sync();
  expect(laptop.engine.state).toMatchObject({ arrivingFiles: 1, setAside: [] });
  writeFileSync(join(path, name), Buffer.from(whole).fill(whole[200] ^ 1, 200, 201));
  await laptop.sync();
  expect(laptop.engine.state).toMatchObject({ arrivingFiles: 0, setAside: [{ reason: 'altered' }] });
  expect(await laptop.values()).toEqual([1]);
  writeFileSync(join(path, name), whole);
  await laptop.sync('full');
  expect([await laptop.values(), laptop.engine.state.setAside]).toEqual([[1, 2], []]);
});

test('two devices that turn it on while apart end with one key and all their entries', async () => {
  const [home, away] = [await twoDevices(), await twoDevices()];
  const sides = [];
  for (const [index, { phone }] of [home, away].entries()) {
    await phone.log(await phone.track(`Tracker ${index}`), index);
    sides.push({ device: phone, key: await setKey(phone) });
  }
  cpSync(away.path, home.path, { recursive: true });
  await away.phone.engine.switchTo(home.phone.folder);

  const [loser, winner] = sides.sort((a, b) => (keyIdOf(a.key) < keyIdOf(b.key) ? -1 : 1));
  expect([await needOf(winner.device), await needOf(loser.device)]).toEqual([null, 'needsKey']);
  await expect(enter(loser.device, loser.key)).rejects.toThrow('encryption.key.replaced');
  await enter(loser.device, winner.key);
  await winner.device.sync();
  expect([await home.phone.values(), await away.phone.values()]).toEqual([
    [0, 1],
    [0, 1],
  ]);
  expect(home.names().filter((name) => !name.includes(keyIdOf(winner.key)))).toEqual([]);
});

test('with the key lost, a device sets a new one, and what only the old key opens waits for it', async () => {
  const { phone, laptop, pain, another, isAllUnder } = await inStep();
  await phone.log(pain, 2);
  const lost = await setKey(phone);
  await needOf(laptop);
  const key = await setKey(laptop);
  const tablet = await another();
  await enter(tablet, key);
  expect([await tablet.values(), laptop.engine.state.oldFiles.withoutKey]).toEqual([[1], 2]);

  await enter(laptop, lost);
  await laptop.engine.round('full', 'merge');
  await syncEach(laptop, tablet);
  expect([await tablet.values(), isAllUnder(key)]).toEqual([[1, 2], true]);
});

test('turning it off with the key spreads by itself', async () => {
  const { phone, laptop, pain, names, records } = await encrypted();
  await setKey(phone, null);
  await laptop.log(pain, 2);
  await syncEach(laptop, phone);
  expect([await phone.values(), laptop.engine.state.encrypted, laptop.engine.state.newerFiles]).toEqual([
    [1, 2],
    false,
    0,
  ]);
  expect(names().join()).not.toContain('.key');
  expect(JSON.stringify(records())).toContain('after the biopsy');
});

test('a claim that it is off, made without the key, stops sync until the user agrees', async () => {
  const { phone, pain, path, names, records } = await encrypted();
  writeFileSync(join(path, 'encryption-off-2-0.nbsync'), 'trust me');
  const before = names();
  await phone.log(pain, 2);
  expect([await needOf(phone), names()]).toEqual(['turnedOff', before]);
  await setKey(phone, null);
  expect(records().filter(({ type }) => type === 'entry')).toHaveLength(2);
});

test('renaming a file does not bring a replaced key back', async () => {
  const { phone, path, names, key } = await encrypted();
  await setKey(phone);
  const [name] = names('.nbsync');
  renameSync(join(path, name), join(path, `old.key3-${keyIdOf(key)}.nbsync`));
  expect(await needOf(phone)).toBe('needsKey');
});
