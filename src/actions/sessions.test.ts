import { expect, test } from 'vitest';

import { loadLastSessions } from '@/db/repos/last-sessions';
import { loadPastCheckin, loadSessionPage, searchSessions } from '@/db/repos/sessions';
import { readRecords } from '@/db/repos/versions';
import { checkinsOf, trackersOf } from '@/lib/checkins/checkins';
import { DAY } from '@/lib/time/days';

import { FakeClock } from '../../test/fakes/clock';
import { act, openStore } from '../../test/support/store';
import { createCheckin, editCheckin, restoreCheckin } from './checkins';
import { mergeTrackers } from './combine-trackers';
import { deleteTracker, eraseAllDeleted, restoreTracker } from './deleted';
import { correctSession, deleteSession, eraseSessions, logSession, restoreSession } from './sessions';
import { revert } from './undo';

async function setUp() {
  const clock = new FakeClock();
  const store = await openStore({ clock });
  const checkin = await act(store, createCheckin, {
    name: 'Evening',
    icon: 'moon',
    items: [
      { name: 'Water', kind: 'number', max: { value: 20, unitId: null } },
      { name: 'Mood', kind: 'rating' },
      { name: 'Tea', kind: 'number' },
    ],
  });
  const [water, mood, tea] = checkin.trackerIds;
  const log = (more = {}) =>
    act(store, logSession, checkin.id, {
      values: { [water]: { value: 6 }, [mood]: { value: 4 }, [tea]: null },
      note: ' Día largo ',
      ...more,
    });
  const pastCheckin = (id) => store.read((reader) => loadPastCheckin(reader, id));
  const page = (size = 10, after?) => store.read((reader) => loadSessionPage(reader, checkin.id, size, after));
  const names = () => trackersOf(store.catalog, checkinsOf(store.catalog)[0]).map(({ name }) => name);
  return { clock, store, checkin, water, mood, tea, log, pastCheckin, page, names };
}

const valuesOf = (pastCheckin) => pastCheckin.entries.map(({ value }) => value);

test('filled trackers share one session, which alone holds the note', async () => {
  const { store, log } = await setUp();
  let logged;
  store.subscribe((commit) => (logged = commit.logged));
  const { session, entries } = await log();
  expect(session.note).toBe('Día largo');
  expect(entries).toMatchObject([6, 4].map((value) => ({ value, sessionId: session.id, at: session.at, note: null })));
  expect(logged).toEqual(entries);
});

test('a bad value saves nothing, and every fault is named', async () => {
  const { log, page, water, mood, tea } = await setUp();
  await expect(
    log({ values: { [water]: { value: 21 }, [mood]: { value: 9 }, [tea]: { value: 1 } } }),
  ).rejects.toMatchObject({
    fields: { [water]: { key: 'entries.problem.atMost' }, [mood]: { key: 'entries.problem.ratingMissing' } },
  });
  await expect(log({ values: { [water]: null } })).rejects.toThrow('checkins.problem.nothingFilled');
  expect((await page()).total).toBe(0);
});

test('a correction changes, clears and adds entries, moves them together, and undoes in one step', async () => {
  const { store, log, pastCheckin, water, mood, tea } = await setUp();
  const { session } = await log();
  const moment = { at: session.at - DAY, utcOffset: 60 };
  const values = { [water]: { value: 7 }, [mood]: null, [tea]: { value: 0 } };
  const { result, changes } = await store.write((tx) => correctSession(tx, session.id, { values, moment }));
  expect(result).toMatchObject({
    session: { ...moment, note: 'Día largo' },
    entries: [7, 0].map((value) => ({ value, ...moment })),
  });

  await act(store, revert, changes);
  expect(valuesOf(await pastCheckin(session.id))).toEqual([6, 4]);
  await expect(act(store, correctSession, session.id, { values: { [water]: null, [mood]: null } })).rejects.toThrow(
    'nothingFilled',
  );
});

test('a past check-in comes back with the entries that were deleted with it, and no others', async () => {
  const { clock, store, log, pastCheckin, page } = await setUp();
  const { session, entries } = await log();
  await store.write((tx) => tx.remove('entry', [entries[0].id]));
  clock.advance(1000);
  await act(store, deleteSession, session.id);
  expect((await page()).total).toBe(0);
  await act(store, restoreSession, session.id);
  await act(store, eraseSessions, [session.id]);
  expect(await pastCheckin(session.id)).toMatchObject({
    session: { note: 'Día largo', deletedAt: null },
    entries: [{ value: 4 }],
  });
});

test.each([
  ['a past check-in', (tx, { id }) => deleteSession(tx, id), 0],
  ['the check-in itself', (tx, { checkinId }) => tx.remove('checkin', [checkinId]), 2],
])('erasing %s takes its note and photo', async (_, remove, entriesLeft) => {
  const { store, log, pastCheckin } = await setUp();
  const { session, entries } = await log();
  const photo = await act(store, (tx) =>
    tx.create('attachment', { ownerId: session.id, kind: 'photo', mediaHash: 'a'.repeat(64) }),
  );
  await act(store, remove, session);
  await act(store, eraseAllDeleted);
  expect(await pastCheckin(session.id)).toBeNull();
  expect(await store.read(({ sql }) => readRecords(sql, 'attachment', [photo.id]))).toEqual([]);
  expect(
    await store.read(({ sql }) =>
      readRecords(
        sql,
        'entry',
        entries.map(({ id }) => id),
      ),
    ),
  ).toHaveLength(entriesLeft);
});

test('pages miss nothing among check-ins of the same instant, and the latest goes by time', async () => {
  const { store, checkin, log, page } = await setUp();
  const ids: string[] = [];
  for (const at of [5000, 1000, 1000, 1000, 1000]) ids.push((await log({ moment: { at, utcOffset: 0 } })).session.id);
  const first = await page(3);
  const second = await page(3, first.next);
  expect([...first.pastCheckins, ...second.pastCheckins].map(({ session }) => session.id)).toEqual([
    ids[0],
    ...ids.slice(1).reverse(),
  ]);
  expect(second).toMatchObject({ total: 5, next: null });
  expect((await store.read(loadLastSessions)).get(checkin.id)?.id).toBe(ids[0]);
});

test('notes are found without case or accents, until they are deleted', async () => {
  const { store, log } = await setUp();
  const { session } = await log();
  const search = (query) => store.read((reader) => searchSessions(reader, query, 10));
  expect(await search('LARGO dia')).toEqual([session]);
  expect(await search('%')).toEqual([]);
  await act(store, deleteSession, session.id);
  expect(await search('largo')).toEqual([]);
});

test('a check-in follows merges, and keeps a deleted tracker through an edit', async () => {
  const { store, checkin, water, mood, tea, names } = await setUp();
  await act(store, deleteTracker, mood);
  await act(store, editCheckin, checkin.id, { items: [tea, water] });
  await act(store, restoreTracker, mood);
  expect(names()).toEqual(['Tea', 'Water', 'Mood']);
  await act(store, mergeTrackers, water, tea);
  expect(names()).toEqual(['Water', 'Mood']);
});

test('a refused check-in leaves none of its new trackers behind', async () => {
  const { store } = await setUp();
  const create = (name, count) =>
    act(store, createCheckin, {
      name,
      icon: 'moon',
      items: Array.from({ length: count }, (_, index) => ({ name: `New ${index}`, kind: 'yesno' as const })),
    });
  await expect(create(' EVENING', 1)).rejects.toThrow('common.name.taken');
  await expect(create('Morning', 0)).rejects.toThrow('checkins.problem.noTrackers');
  await expect(create('Morning', 8)).rejects.toThrow('purchases.locked.unlimited');
  expect(store.catalog.trackers).toHaveLength(3);
});

test('a restored check-in is numbered where its name was taken meanwhile', async () => {
  const { store, checkin, water } = await setUp();
  await store.write((tx) => tx.remove('checkin', [checkin.id]));
  await act(store, createCheckin, { name: 'Evening', icon: 'moon', items: [water] });
  await act(store, restoreCheckin, checkin.id);
  expect(checkinsOf(store.catalog).map(({ name }) => name)).toEqual(['Evening (2)', 'Evening']);
});
