import { openDatabaseAsync } from 'expo-sqlite';
import { expect, onTestFinished, test, vi } from 'vitest';

import { expoSqlite } from '../../../test/support/expo-sqlite';
import { temporaryDirectory } from '../../../test/support/sync-devices';
import { database } from './index.web';

vi.mock('expo-sqlite', () => ({ openDatabaseAsync: vi.fn() }));
vi.mock('./window-lock', () => ({ holdLock: async () => true, handOver: vi.fn() }));

const OVER_QUOTA = new DOMException('It would exceed the storage quota.', 'QuotaExceededError');

test('on a full disk the database opens at once, and if it cannot, the reason is given', async () => {
  const file = { kind: 'file', createWritable: vi.fn().mockRejectedValue(OVER_QUOTA) };
  const root = { getDirectoryHandle: async () => ({ values: () => [file, file, file] }) };
  vi.stubGlobal('navigator', { storage: { getDirectory: async () => root } });
  onTestFinished(() => void vi.unstubAllGlobals());
  const folder = temporaryDirectory();
  vi.mocked(openDatabaseAsync)
    .mockRejectedValueOnce(new Error(String(OVER_QUOTA)))
    .mockImplementation(expoSqlite(() => folder).openDatabaseAsync);

  await expect(database.open()).rejects.toMatchObject({ key: 'storage.full' });
  const driver = await database.open();
  expect([await driver.all('SELECT 1 AS one'), file.createWritable.mock.calls.length]).toEqual([[{ one: 1 }], 3]);
  await driver.close();
});
