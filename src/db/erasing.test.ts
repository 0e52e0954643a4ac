import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { sqliteDriver } from '../../test/support/sqlite-driver';
import { publishStore } from '../../test/support/node-folder';
import { openStore } from '../../test/support/store';
import { temporaryDirectory, twoDevices } from '../../test/support/sync-devices';

test.each(['here', 'elsewhere'])('what is erased %s is in neither the database’s file nor its log', async (where) => {
  const [{ phone, path }, home] = [await twoDevices(), temporaryDirectory()];
  const driver = sqliteDriver(join(home, 'notchbook.db'));
  await driver.exec('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  const store = await openStore({ driver });
  const isOnDisk = () => readdirSync(home).some((name) => readFileSync(join(home, name)).includes('a secret'));
  const id = await phone.log(await phone.track('Water'), 1, 'a secret');
  await phone.sync();
  await publishStore(store, path);
  expect(isOnDisk()).toBe(true);

  await (where === 'here' ? store : phone.store).write((tx) => tx.erase('entry', [id]));
  await phone.sync();
  await publishStore(store, path);
  expect(isOnDisk()).toBe(false);
});
