import { beforeAll, expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { excerptOf } from '@/lib/text/search';

import { act, openStore } from '../../../test/support/store';
import { searchEntries } from './search';

const NOTES = ['Café con ÑOQUIS', 'cafe later', '100% sure', 'a_b', 'sí* [año]?', 'it\'s "ok"', 'ПРИВЕТ 🎉'];
let find;

beforeAll(async () => {
  const store = await openStore();
  const make = (name, kind) => act(store, createTracker, { name, kind });
  const [food, diary, other] = [await make('Food', 'number'), await make('Diary', 'note'), await make('Other', 'note')];
  let at = 0;
  const log = ({ id }, draft) => act(store, logEntry, { trackerId: id, moment: { at: at++, utcOffset: 0 }, ...draft });
  for (const note of NOTES) await log(food, { value: 1, note });
  await log(diary, { text: 'Walked to the lake', note: 'windy' });
  await log(other, { text: 'cafe elsewhere' });
  const deleted = await log(food, { value: 1, note: 'cafe deleted' });
  await store.write((tx) => tx.remove('entry', [deleted.id]));
  find = async (query) =>
    (await store.read((reader) => searchEntries(reader, query, [food.id, diary.id], 10))).map(({ note }) => note);
});

test.each([
  ['cafe', ['cafe later', 'Café con ÑOQUIS']],
  ['CAFÉ', ['cafe later', 'Café con ÑOQUIS']],
  ['noquis café', ['Café con ÑOQUIS']],
  ['привет 🎉', ['ПРИВЕТ 🎉']],
  ['lake windy', ['windy']],
  ['%', ['100% sure']],
  ['_', ['a_b']],
  ['*', ['sí* [año]?']],
  ['[ano]?', ['sí* [año]?']],
  ['caf?', []],
  ['[a-z]', []],
  ['\'s "', ['it\'s "ok"']],
  ['  ', []],
  ['\0', []],
])('%j finds %j', async (query, notes) => {
  expect(await find(query)).toEqual(notes);
});

test('a pasted page is searched without failing', async () => {
  expect(await find('á'.repeat(100_000))).toEqual([]);
});

test('an excerpt starts near the match and keeps its accents', () => {
  expect(excerptOf('Un día muy largo en la oficina,\ny después un CAFÉ solo', 'cafe')).toEqual({
    before: '…oficina, y después un ',
    match: 'CAFÉ',
    after: ' solo',
  });
});

test('a text attachment finds its entry once, unless it was removed or its tracker is not searched', async () => {
  const store = await openStore();
  const { id: trackerId } = await act(store, createTracker, { name: 'Run', kind: 'number' });
  const attach = async (note, text) => {
    const { id: ownerId } = await act(store, logEntry, { trackerId, value: 1, note });
    store.clock.advance(1000);
    return (await store.write((tx) => tx.create('attachment', { ownerId, kind: 'text', text }))).result;
  };
  await attach(null, 'Saw a Héron');
  await attach('heron again', 'The heron was back');
  const { id } = await attach(null, 'No heron');
  await store.write((tx) => tx.remove('attachment', [id]));

  const search = (ids) => store.read((reader) => searchEntries(reader, 'heron', ids, 10));
  expect((await search([trackerId])).map(({ attached }) => attached)).toEqual(['The heron was back', 'Saw a Héron']);
  expect(await search([])).toEqual([]);
});
