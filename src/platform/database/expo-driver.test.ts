import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { expect, test, vi } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';

import { expoSqlite } from '../../../test/support/expo-sqlite';
import { sqliteDriver } from '../../../test/support/sqlite-driver';
import { act, openStore } from '../../../test/support/store';
import { temporaryDirectory } from '../../../test/support/sync-devices';
import { database } from './index';

vi.mock('expo', () => ({ requireNativeModule: () => ({ excludedFolderPath: async () => '/excluded' }) }));
vi.mock('expo-sqlite', () => ({ openDatabaseAsync: vi.fn() }));
vi.mock('react-native', () => ({ Platform: {} }));

async function openOnPhone(OS = 'android') {
  Object.assign(Platform, { OS });
  const folder = temporaryDirectory();
  const sqlite = expoSqlite(() => folder);
  vi.mocked(openDatabaseAsync).mockImplementation(sqlite.openDatabaseAsync);
  return { driver: await database.open(), statements: sqlite.connections[0].statements };
}

test.each([
  ['app’s', async () => (await openOnPhone()).driver],
  ['tests’', async () => sqliteDriver()],
])('the %s connection has a flushed write-ahead log, and overwrites what is deleted', async (_, open) => {
  const driver = await open();
  const expected = { journal_mode: 'wal', synchronous: 2, wal_autocheckpoint: 0, secure_delete: 1, page_size: 16_384 };
  for (const [name, value] of Object.entries(expected))
    expect(await driver.all(`PRAGMA ${name}`)).toEqual([{ [name]: value }]);
});

test('what a store wrote is there when the database is opened again', async () => {
  const store = await openStore(await openOnPhone());
  const { id } = await act(store, createTracker, { name: 'Water', kind: 'number' });
  await act(store, logEntry, { trackerId: id, value: 2.5, note: 'café ☕' });
  await store.close();
  const reopened = await database.open();
  expect(await reopened.all('SELECT value, note FROM entries')).toEqual([{ value: 2.5, note: 'café ☕' }]);
});

test('only an iPhone has a second file, in the folder that its backup leaves out', async () => {
  expect((await openOnPhone('ios')).driver.excludedFile).toBe('/excluded/excluded.db');
  expect((await openOnPhone('android')).driver.excludedFile).toBeUndefined();
});

test('a statement is prepared once, and again only for a read that overlaps another', async () => {
  const { driver, statements } = await openOnPhone();
  const read = async (list) => (await driver.all('SELECT value FROM json_each(?)', [list])).map(({ value }) => value);
  expect([await read('[1,2]'), await read('[3]'), statements.length]).toEqual([[1, 2], [3], 1]);
  expect([...(await Promise.all([read('[4,5]'), read('[6,7]')])), statements.length]).toEqual([[4, 5], [6, 7], 2]);
});

test('past 64 statements, the least recently used is finalized', async () => {
  const { driver, statements } = await openOnPhone();
  for (const number of [...Array(64).keys(), 0, 64]) await driver.all(`SELECT ${number}`);
  expect(statements.flatMap((statement, index) => (statement.isFinalized() ? index : []))).toEqual([1]);
  expect(await driver.all('SELECT 1')).toEqual([{ 1: 1 }]);
});

test('a failed statement throws its own error and is not used again', async () => {
  const { driver, statements } = await openOnPhone();
  await driver.exec('CREATE TABLE names (name TEXT NOT NULL)');
  await expect(driver.run('INSERT INTO names VALUES (?)', [null])).rejects.toThrow('NOT NULL constraint failed');
  await driver.run('INSERT INTO names VALUES (?)', ['Water']);
  expect(statements.map((statement) => statement.isFinalized())).toEqual([true, false]);
});

test('a full disk is told apart from other failures', async () => {
  const { driver } = await openOnPhone();
  await driver.exec('PRAGMA max_page_count = 1');
  expect(await driver.exec('CREATE TABLE names (name)').catch(driver.isFull)).toBe(true);
  expect(await driver.exec('NONSENSE').catch(driver.isFull)).toBe(false);
});
