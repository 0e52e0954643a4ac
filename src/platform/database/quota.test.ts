import { openDatabaseAsync } from 'expo-sqlite';
import { expect, onTestFinished, test, vi } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';

import { expoSqlite } from '../../../test/support/expo-sqlite';
import { act, openStore } from '../../../test/support/store';
import { temporaryDirectory } from '../../../test/support/sync-devices';
import { openDriver } from './expo-driver';
import { isOverQuota, withQuotaRecovery } from './quota';

vi.mock('expo-sqlite', () => ({ openDatabaseAsync: vi.fn() }));

// expo-sqlite wraps what its worker throws in a new Error.
const OVER_QUOTA = new Error(new DOMException('No space available for this operation', 'QuotaExceededError'));
const FULL = { key: 'storage.full' };

async function openInBrowser() {
  const folder = temporaryDirectory();
  const { connections, ...sqlite } = expoSqlite(() => folder);
  vi.mocked(openDatabaseAsync).mockImplementation(sqlite.openDatabaseAsync);
  const store = await openStore({ driver: withQuotaRecovery(await openDriver('EXCLUSIVE', isOverQuota)) });
  onTestFinished(() => store.close());
  const { id } = await act(store, createTracker, { name: 'Water', kind: 'number' });
  return {
    store,
    connections,
    log: (value) => act(store, logEntry, { trackerId: id, value }),
    values: async () =>
      (await store.read(({ sql }) => sql.all('SELECT value FROM entries ORDER BY value'))).map(({ value }) => value),
    /** Makes this connection's commits throw, either before SQLite has saved them or after. */
    failCommits(when, error = OVER_QUOTA) {
      const { execAsync } = connections.at(-1);
      connections.at(-1).execAsync = async (script) => {
        if (!script.endsWith('COMMIT')) return execAsync(script);
        await execAsync(when === 'after' ? script : script.replace('COMMIT', ''));
        throw error;
      };
    },
  };
}

test('a commit past the quota is reported and leaves nothing, and a new connection takes the next', async () => {
  const { log, values, failCommits, connections } = await openInBrowser();
  await log(1);
  failCommits('before');
  await expect(log(2)).rejects.toMatchObject(FULL);
  await log(3);
  expect([await values(), connections.length]).toEqual([[1, 3], 2]);
});

test('a commit that was saved before the quota stopped it counts as saved', async () => {
  const { log, values, failCommits, connections } = await openInBrowser();
  failCommits('after');
  await log(1);
  expect([await values(), connections.length]).toEqual([[1], 2]);
});

test('a statement past the quota loses its whole transaction, and nothing else', async () => {
  const { store, log, values, connections } = await openInBrowser();
  await log(1);
  const writing = store.write(async ({ sql }) => {
    await sql.run('UPDATE entries SET value = 2');
    vi.spyOn(connections[0].statements.at(-1), 'executeAsync').mockRejectedValueOnce(OVER_QUOTA);
    await sql.run('UPDATE entries SET value = 2').finally(() => sql.run('DELETE FROM entries'));
  });
  await expect(writing).rejects.toMatchObject(FULL);
  expect([await values(), connections.length]).toEqual([[1], 2]);
});

test('any other failure keeps the connection', async () => {
  const { log, values, failCommits, connections } = await openInBrowser();
  failCommits('before', new Error('disk I/O error'));
  await expect(log(1)).rejects.toMatchObject({ key: 'storage.failed' });
  expect([await values(), connections.length]).toEqual([[], 1]);
});

test('after 60 new connections, a write starts only when the browser has plenty of room', async () => {
  const { log, values, failCommits, connections } = await openInBrowser();
  const trial = { truncate: vi.fn().mockRejectedValueOnce(OVER_QUOTA), abort: vi.fn() };
  const root = { getFileHandle: async () => ({ createWritable: async () => trial }) };
  vi.stubGlobal('navigator', { storage: { getDirectory: async () => root } });
  onTestFinished(() => void vi.unstubAllGlobals());
  for (let attempt = 0; attempt < 60; attempt++) {
    failCommits('before');
    await expect(log(1)).rejects.toMatchObject(FULL);
  }
  expect(trial.truncate).not.toHaveBeenCalled();

  await expect(log(2)).rejects.toMatchObject(FULL);
  await log(3);
  expect([await values(), connections.length, trial.abort.mock.calls.length]).toEqual([[3], 61, 1]);
});
