import { expect, test } from 'vitest';

import { loadReadingBefore } from '@/db/repos/meters';
import { entryFieldsOf } from '@/lib/capture/entry-fields';
import { localeFor } from '@/lib/text/locale';

import { act, openStore } from '../../test/support/store';
import { editEntry, logEntry } from './entries';
import { createTracker, editTracker } from './trackers';

const inTokyo = (time) => ({ at: Date.parse(`${time}+09:00`), utcOffset: 540 });

async function setUp(more = {}) {
  const store = await openStore();
  const tracker = await act(store, createTracker, { name: 'Weight', kind: 'number', unitId: 'kg', ...more });
  const log = (draft) => act(store, logEntry, { trackerId: tracker.id, ...draft });
  return { store, tracker, log };
}

test('a value outside the range is refused, and one between steps is kept as typed', async () => {
  const kg = (value) => ({ value, unitId: 'kg' });
  const { log } = await setUp({ min: kg(30), max: kg(100), step: kg(0.5) });
  await expect(log({ value: 230, unitId: 'lb' })).rejects.toMatchObject({ params: { min: '30 kg', max: '100 kg' } });
  expect(await log({ value: 72.43 })).toMatchObject({ value: 72.43, unitId: 'kg' });
});

test('an edit changes only the fields that it names, even under a newer maximum', async () => {
  const { store, tracker, log } = await setUp();
  const entry = await log({ value: 160, unitId: 'lb', moment: inTokyo('2026-10-01T07:10:42') });
  await act(store, editTracker, tracker.id, { max: { value: 50, unitId: 'kg' } });
  const edited = await act(store, editEntry, entry.id, { note: ' Hotel scale ' });
  expect(edited).toEqual({ ...entry, note: 'Hotel scale', deviceId: store.signer, updatedAt: expect.any(Number) });
});

test('the editor shows the logged unit, and saving a note keeps a value changed meanwhile', async () => {
  const { store, tracker, log } = await setUp();
  const fieldsOf = (entry) => entryFieldsOf(store.catalog, tracker, entry, localeFor('es-ES'));
  const entry = await log({ value: 160.5, unitId: 'lb' });
  const synced = await act(store, editEntry, entry.id, { value: 161.5, unitId: 'lb', note: 'Theirs' });

  expect(fieldsOf(synced).typed).toEqual({ input: '161,5 lb', unitId: 'kg' });
  expect(await act(store, editEntry, entry.id, { note: 'Mine' })).toMatchObject({ value: 161.5, note: 'Mine' });
});

test('a meter reading is compared with the one before it in time, in the tracker’s unit', async () => {
  const { store, tracker, log } = await setUp({ unitId: 'km', meter: true });
  const before = (time, exceptId?) =>
    store.read((reader) => loadReadingBefore(reader, tracker, inTokyo(time).at, exceptId));
  const later = await log({ value: 900, moment: inTokyo('2026-10-20T10:00') });
  await log({ value: 500_000, unitId: 'm', moment: inTokyo('2026-10-10T10:00') });

  expect(await before('2026-10-05T10:00')).toBeNull();
  expect(await before('2026-10-15T10:00')).toBe(500);
  expect(await before('2026-10-25T10:00')).toBe(900);
  expect(await before('2026-10-25T10:00', later.id)).toBe(500);
});
