import { expect, test } from 'vitest';

import { editEntry } from '@/actions/entries';
import { editTracker } from '@/actions/trackers';

import { entryLines, importAfresh, importInto } from '../../../test/support/importing';
import { act } from '../../../test/support/store';
import { redoImport, undoImport } from './undo';

const sheet = (...rows) => ['Date,Fuel', ...rows.map((row) => `2025-01-${row}`)].join('\n');
const FIRST = sheet('01,41', '08,42', '15,43', '22,44', '29,45');
const NOTHING = { added: 0, plan: { corrections: [] } };
const days = async (store) => (await entryLines(store)).map((line) => line.replace(/.*-01-(\d\d).*\| /, '$1,'));

test('a value or date edited in the file corrects its entry, and Undo takes that back', async () => {
  const { store } = await importAfresh(FIRST);
  const [before, edited] = [await days(store), ['01,40', '08,42', '16,43', '22,44', '29,45', '31,43']];
  const { receipt, plan } = await importInto(store, sheet(...edited));
  expect([receipt.count, plan.corrections.map(({ row, of }) => `${row.line} ${of}`)]).toEqual([
    1,
    ['2 value', '4 time'],
  ]);
  expect(await days(store)).toEqual(edited);
  expect(await importInto(store, sheet(...edited))).toMatchObject(NOTHING);

  const undone = await undoImport(store, receipt);
  expect(await days(store)).toEqual(before);
  await redoImport(store, receipt, undone);
  expect(await days(store)).toEqual(edited);
});

test('a correction made both here and in the file is made once', async () => {
  const { store } = await importAfresh(FIRST);
  const [{ id }] = await store.read(({ sql }) => sql.all('SELECT id FROM entries WHERE value = 43'));
  await act(store, editEntry, id, { value: 34 });
  expect(await importInto(store, FIRST.replace('43', '34'))).toMatchObject(NOTHING);
});

test.each([
  ['another file’s entry of the same day', sheet('09,7', '30,8'), `${FIRST}\n2025-01-30,46`, 8],
  ['a row that has dropped off the start', FIRST, sheet('08,42', '15,43', '22,44', '29,45', '30,41'), 6],
  ['a file that mostly differs', FIRST, sheet('01,41', '08,2', '15,3', '22,4', '29,5'), 9],
])('%s corrects nothing', async (_, second, third, entries) => {
  const { store } = await importAfresh(FIRST);
  await importInto(store, second);
  expect((await importInto(store, third)).plan.corrections).toEqual([]);
  expect(await days(store)).toHaveLength(entries);
});

test('a column keeps the unit it was first read in, after its tracker is converted', async () => {
  const { store } = await importAfresh(FIRST.replace('Fuel', 'Fuel (l)'));
  const bare = sheet('02,1', '03,2');
  await importInto(store, bare);
  await act(store, editTracker, store.catalog.trackers[0].id, { unitId: 'gal_us' }, 'convert');
  await importInto(store, `${bare}\n2025-01-31,3`);
  expect((await days(store)).at(-1)).toBe('31,3 l');
});
