import { expect, test } from 'vitest';

import { loadExtraKinds, loadExtras } from '@/db/repos/extras';
import { isMediaNamed } from '@/db/repos/media';
import { photoContent, writtenContent } from '@/lib/attachments/content';
import { NO_CHANGES, NO_EXTRAS } from '@/lib/attachments/extras';
import { accessTo, Locked } from '@/lib/purchases';

import { act, openStore } from '../../test/support/store';
import { logEntry } from './entries';
import { saveExtras } from './extras';
import { createTracker } from './trackers';
import { revert } from './undo';

const HASH = 'a'.repeat(64);
const photo = { id: 'new-1', ...photoContent(HASH) };
const words = (text) => ({ id: 'new-2', ...writtenContent(text) });
const rain = { tempC: 9, symbol: 'rain' };

async function setUp() {
  const store = await openStore();
  const tracker = await act(store, createTracker, { name: 'Pain', kind: 'number' });
  return {
    store,
    log: (changes) =>
      store.write(async (tx) => {
        const entry = await logEntry(tx, { trackerId: tracker.id, value: 3 });
        await saveExtras(tx, entry.id, { ...NO_CHANGES, ...changes });
        return entry;
      }),
    edit: ({ id }, changes) => store.write((tx) => saveExtras(tx, id, { ...NO_CHANGES, ...changes })),
    extrasOf: ({ id }) => store.read((reader) => loadExtras(reader, id)),
  };
}

test('attachments are free, keep their order, and are undone and redone with their entry', async () => {
  const { store, log, extrasOf } = await setUp();
  const { result: entry, changes } = await log({ added: [words('Aura first'), photo, words(' https://example.com ')] });
  expect((await extrasOf(entry)).attachment.map(({ kind }) => kind)).toEqual(['text', 'photo', 'link']);
  expect(accessTo(store.catalog, 'attachments')).toBe('freeTry');

  const undone = await store.write((tx) => revert(tx, changes));
  expect(await extrasOf(entry)).toEqual(NO_EXTRAS);
  await act(store, revert, undone.changes);
  expect((await extrasOf(entry)).attachment).toHaveLength(3);
});

test.each([
  ['attachments.problem.tooMany', Array(21).fill(photo)],
  ['entries.problem.textTooLong', [words('x'.repeat(10_001))]],
])('%s saves no entry either', async (key, added) => {
  const { store, log } = await setUp();
  await expect(log({ added })).rejects.toMatchObject({ key });
  expect(await store.read(({ sql }) => sql.all('SELECT id FROM entries'))).toEqual([]);
});

test('removing a photo lets go of its file, and undo takes it back', async () => {
  const { store, log, edit, extrasOf } = await setUp();
  const { result: entry } = await log({ added: [photo] });
  const [{ id }] = (await extrasOf(entry)).attachment;
  const { changes } = await edit(entry, { removed: [{ type: 'attachment', id }] });
  expect(await store.read(({ sql }) => isMediaNamed(sql, HASH))).toBe(false);
  await act(store, revert, changes);
  expect((await extrasOf(entry)).attachment).toMatchObject([{ mediaHash: HASH }]);
});

test('typed weather spends the free try for good, and can still be corrected', async () => {
  const { store, log, edit, extrasOf } = await setUp();
  const { result: entry, changes } = await log({ weather: rain });
  await edit(entry, { weather: { tempC: -1, symbol: 'snow' } });
  expect((await extrasOf(entry)).weather).toMatchObject([{ tempC: -1, symbol: 'snow' }]);
  await act(store, revert, changes);
  await expect(log({ weather: rain })).rejects.toBeInstanceOf(Locked);
});

test('a row shows its own extras and its check-in’s', async () => {
  const { store, log, edit } = await setUp();
  const { result: entry } = await log({ added: [photo, photo] });
  await edit({ id: 'morning' }, { weather: rain });
  const rows = [entry, { ...entry, sessionId: 'morning' }, { ...entry, id: 'other' }];
  expect(await store.read((reader) => loadExtraKinds(reader, rows))).toEqual([['photo'], ['photo', 'weather'], []]);
});
