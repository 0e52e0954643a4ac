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
  const save = (note, count) => async (tx) => {
    modes.push((await tx.sql.all('PRAGMA journal_mode'))[0].journal_mode);
    await tx.createMany(
      'entry',
      Array(count).fill({ trackerId: 't', at: 0, utcOffset: 0, writtenAt: 0, origin: 'app', note }),
    );
    store.clock.advance(1000);
  };
  await store.writeBatches([save('a batch', 2000), save('a batch', 1)]);
  await store.write(save('a save', 10));
  expect(modes).toEqual(['wal', 'truncate', 'wal']);

  const isCopied = () => readFileSync(join(home, 'notchbook.db')).includes('a save');
  expect(isCopied()).toBe(false);
  await vi.advanceTimersByTimeAsync(1000);
  expect(isCopied()).toBe(true);
});
