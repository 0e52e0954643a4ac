import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';

import { publishStore } from '../../test/support/node-folder';
import { sqliteDriver } from '../../test/support/sqlite-driver';
import { openStore } from '../../test/support/store';
import { temporaryDirectory, twoDevices } from '../../test/support/sync-devices';

async function storeWithLog(home) {
  const store = await openStore({ driver: sqliteDriver(join(home, 'notchbook.db')) });
  onTestFinished(() => store.close());
  return store;
}

test.each(['here', 'elsewhere'])('what is erased %s is in neither the database’s file nor its log', async (where) => {
  const [{ phone, path }, home] = [await twoDevices(), temporaryDirectory()];
  const store = await storeWithLog(home);
  const isOnDisk = () =>
    readdirSync(home)
      .filter((name) => !name.endsWith('.lock'))
      .some((name) => readFileSync(join(home, name)).includes('a secret'));
  const id = await phone.log(await phone.track('Water'), 1, 'a secret');
  await phone.sync();
  await publishStore(store, path);
  expect(isOnDisk()).toBe(true);

  await (where === 'here' ? store : phone.store).write((tx) => tx.erase('entry', [id]));
  await phone.sync();
  await publishStore(store, path);
  expect(isOnDisk()).toBe(false);
});

test('the log is set aside for a long job, and is copied into the database a moment after a save', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const home = temporaryDirectory();
  const store = await storeWithLog(home);
  const modes = [];
  const save = (value) => async (tx) => {
    modes.push((await tx.sql.all('PRAGMA journal_mode'))[0].journal_mode);
    await tx.create('setting', { value });
  };
  await store.writeBatches([save('a short job')], { records: 100 });
  await store.writeBatches([save('a long job')], { records: 20_000 });
  await store.write(save('a save'));
  expect(modes).toEqual(['wal', 'truncate', 'wal']);

  const isCopied = () => readFileSync(join(home, 'notchbook.db')).includes('a save');
  expect(isCopied()).toBe(false);
  await vi.advanceTimersByTimeAsync(1000);
  expect(isCopied()).toBe(true);
});

test('a long job does not start while the disk has no room to take the log in', async () => {
  const sqlite = sqliteDriver();
  let isFull = true;
  const exec = (script) =>
    isFull && script.includes('TRUNCATE') ? Promise.reject(new Error('database or disk is full')) : sqlite.exec(script);
  const store = await openStore({ driver: { ...sqlite, exec } });
  const modes = [];
  const job = () =>
    store.writeBatches([async ({ sql }) => void modes.push(...(await sql.all('PRAGMA journal_mode')))], {
      records: 20_000,
    });
  await expect(job()).rejects.toThrow('storage.full');
  isFull = false;
  await job();
  expect(modes).toEqual([{ journal_mode: 'truncate' }]);
});
