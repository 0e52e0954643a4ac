import { describe, expect, onTestFinished, test } from 'vitest';

import { deleteTracker, eraseTrackers, restoreTracker } from '@/actions/deleted';
import { flagTracker } from '@/actions/organize-trackers';
import { connectSource, editSource } from '@/actions/sources';
import { createTracker, editTracker } from '@/actions/trackers';
import { loadSeries } from '@/db/repos/series';
import { loadSourceStates } from '@/db/repos/sources';
import { accessTo, Locked } from '@/lib/purchases';
import { countByDay } from '@/lib/sources/daily';
import { ALL_DAYS, DAY, HOUR, MINUTE } from '@/lib/time/days';
import { web } from '@/platform/web/index.web';

import { FakeClock } from '../../test/fakes/clock';
import { act, openStore } from '../../test/support/store';
import { startWebServer } from '../../test/support/web-server';
import { readSource } from './read-source';

const PHOTOS: any = {
  name: 'Snaps',
  aggregation: 'sum',
  unitId: null,
  config: { measure: 'photos', skippedListIds: [] },
};

async function connect(draft, deviceSources = {}) {
  const clock = new FakeClock('2026-10-28T12:00-04:00');
  const store = await openStore({ clock });
  const { id } = await act(store, connectSource, draft);
  const rows = async (query) => (await store.read(({ sql }) => sql.all<object>(query))).map(Object.values);
  async function read(options = {}) {
    await readSource({ store, services: { web, deviceSources } }, id, options);
    return (await store.read(loadSourceStates))[id]?.failure?.key;
  }
  return { clock, store, id, rows, read };
}

async function connectPhotos(...times: string[]) {
  const library = {
    times,
    access: 'granted',
    hidesRefusal: false,
    beforeRead: async (): Promise<unknown> => undefined,
    permission: { status: async () => library.access },
    async read(_, clock) {
      await library.beforeRead();
      return countByDay(library.times.map(Date.parse), clock);
    },
  };
  const app = await connect(PHOTOS, { photos: library });
  const days = async () =>
    Object.fromEntries(await app.rows(`SELECT date(day * 86400, 'unixepoch'), sum FROM day_totals`));
  return { ...app, library, days };
}

async function connectStation() {
  const station = { status: 200, body: '{"now":{"temp":20}}', requests: 0 };
  const server = await startWebServer((_, response) => {
    station.requests++;
    response.writeHead(station.status).end(station.body);
  });
  onTestFinished(server.stop);
  const address = `${server.url}/?key=secret`;
  const draftIn = (unitId): any => ({
    ...{ name: 'Garden', aggregation: 'avg', unitId },
    config: { measure: 'web', address, path: ['now', 'temp'], every: 'hour', unitId },
  });
  const app = await connect(draftIn('celsius'));
  const readings = async () =>
    (await app.rows(`SELECT value || ' ' || unit_id FROM connected_entries ORDER BY at`)).flat();
  return { ...app, station, draftIn, readings };
}

describe('a device source', () => {
  test('fills ten years in batches, newest first, and reading again writes nothing', async () => {
    const times = Array.from({ length: 3653 }, (_, back) =>
      new Date(Date.UTC(2026, 9, 28, 15) - back * DAY).toISOString(),
    );
    const { store, read, rows } = await connectPhotos(...times);
    const [commits, shares]: unknown[][] = [[], []];
    store.subscribe(({ logged }) => commits.push(logged));
    await read({ onProgress: (share) => shares.push(share) });
    await read({ whole: true });
    expect(await rows('SELECT count(*), sum(value) FROM connected_entries')).toEqual([[3653, 3653]]);
    expect(shares).toEqual(Array.from({ length: 11 }, (_, index) => index / 11));
    expect(commits).toEqual(Array(11).fill([]));
  });

  test('follows recent changes at once, and old ones within a week', async () => {
    const { clock, library, read, days } = await connectPhotos(
      '2020-05-01T15:00Z',
      '2026-10-20T15:00Z',
      '2026-10-27T15:00Z',
    );
    await read();
    library.times = ['2026-10-27T15:00Z', '2026-10-27T16:00Z'];
    await read();
    expect(await days()).toEqual({ '2020-05-01': 1, '2026-10-27': 2 });
    clock.advance(7 * DAY);
    await read();
    expect(await days()).toEqual({ '2026-10-27': 2 });
  });

  test('counts nothing twice after a change of zone, even at the edge of the recent days', async () => {
    const { clock, read, days } = await connectPhotos('2026-09-29T22:00-04:00');
    await read();
    clock.zone = 'Asia/Tokyo';
    await read();
    expect(await days()).toEqual({ '2026-09-30': 1 });
  });

  test('feeds a formula', async () => {
    const { store, id, read } = await connectPhotos('2020-05-01T15:00Z', '2026-10-27T15:00Z');
    await read();
    const cost = await act(store, createTracker, {
      name: 'Prints',
      kind: 'calculated',
      formula: `[${id}||0|connected] * 3`,
    });
    expect(await store.read((reader) => loadSeries(reader, cost, [ALL_DAYS]))).toMatchObject([{ value: 6 }]);
  });

  test('finishes a history that failed part way', async () => {
    const { library, read, days } = await connectPhotos('2020-05-01T15:00Z', '2026-10-27T15:00Z');
    let reads = 0;
    library.beforeRead = async () => ++reads === 3 && Promise.reject(new Error('Locked'));
    expect(await read()).toBe('sources.problem.failed');
    expect(await days()).toEqual({ '2026-10-27': 1 });
    expect(await read()).toBeUndefined();
    expect(await days()).toEqual({ '2020-05-01': 1, '2026-10-27': 1 });
  });

  test('keeps its history when access is taken away, openly or not', async () => {
    const { library, read, days } = await connectPhotos('2020-05-01T15:00Z', '2026-10-27T15:00Z');
    await read();
    Object.assign(library, { access: 'blocked', times: [] });
    expect(await read()).toBe('sources.problem.refused');
    Object.assign(library, { access: 'granted', hidesRefusal: true });
    expect(await read()).toBe('sources.problem.nothingShared');
    expect(await days()).toEqual({ '2020-05-01': 1, '2026-10-27': 1 });
    library.times = ['2020-05-01T15:00Z'];
    expect(await read()).toBeUndefined();
    expect(await days()).toEqual({ '2020-05-01': 1 });
  });

  test('writes nothing once its tracker is erased in the middle of a read', async () => {
    const { store, id, library, read, days } = await connectPhotos('2026-10-27T15:00Z');
    library.beforeRead = () => act(store, deleteTracker, id).then(() => act(store, eraseTrackers, [id]));
    await read();
    expect([await days(), await store.read(loadSourceStates)]).toEqual([{}, {}]);
  });
});

describe('a web source', () => {
  test('reads a comma that could be either mark by the region', async () => {
    const { station, read, readings } = await connectStation();
    station.body = '{"now":{"temp":"1,459"}}';
    await read({ decimalMark: ',' });
    expect(await readings()).toEqual(['1.459 celsius']);
  });

  test('keeps one reading an interval, zero included', async () => {
    const { clock, station, read, readings } = await connectStation();
    await read();
    station.body = '<now><temp>21.5</temp></now>';
    clock.advance(10 * MINUTE);
    await read();
    station.body = '{"now":{"temp":0}}';
    clock.advance(HOUR);
    await read();
    expect(await readings()).toEqual(['21.5 celsius', '0.0 celsius']);
  });

  test.each([
    [{ status: 500 }, 'status'],
    [{ body: 'oops' }, 'unreadable'],
    [{ body: '{"now":{}}' }, 'fieldGone'],
    [{ body: '{"now":{"temp":null}}' }, 'notNumber'],
  ])('keeps its last value after %j, and recovers', async (fault, reason) => {
    const { clock, station, read, readings } = await connectStation();
    const healthy = { ...station };
    await read();
    clock.advance(HOUR);
    Object.assign(station, fault);
    expect(await read()).toBe(`sources.problem.${reason}`);
    expect(await readings()).toEqual(['20.0 celsius']);
    Object.assign(station, healthy);
    expect(await read()).toBeUndefined();
  });

  test.each([
    ['fahrenheit', 'convert', '20.0 celsius'],
    ['fahrenheit', 'keep', '20.0 fahrenheit'],
    ['percent', 'convert', '20.0 percent'],
  ] as const)('given in %s with “%s”, its earlier reading is %s', async (unitId, earlier, reading) => {
    const { store, id, draftIn, read, readings } = await connectStation();
    await read();
    await act(store, editSource, id, draftIn(unitId), earlier);
    expect(await readings()).toEqual([reading]);
  });
});

test('nothing of a connected tracker reaches the outbox', async () => {
  const { store, id, draftIn, read, rows } = await connectStation();
  await read();
  await act(store, editSource, id, draftIn('fahrenheit'), 'keep');
  await act(store, editTracker, id, { name: 'Shed' });
  await act(store, flagTracker, id, { pinned: true });
  expect(store.catalog.trackers).toMatchObject([{ name: 'Shed', pinned: true, unitId: 'fahrenheit', source: 'web' }]);
  await act(store, deleteTracker, id);
  expect(await rows('SELECT type, id FROM outbox')).toEqual([['freeTry', 'connected']]);
  await act(store, eraseTrackers, [id]);
  expect(await rows('SELECT type, id FROM outbox')).toEqual([['freeTry', 'connected']]);
});

test('deleting stops its reads, and erasing leaves no entry or address in any table', async () => {
  const { store, id, station, read, rows, readings } = await connectStation();
  await read();
  await act(store, deleteTracker, id);
  await read();
  expect([station.requests, store.catalog.trackers]).toEqual([1, []]);
  await act(store, restoreTracker, id);
  expect(await readings()).toEqual(['20.0 celsius']);

  await act(store, deleteTracker, id);
  await act(store, eraseTrackers, [id]);
  const tables = await rows(`SELECT name FROM sqlite_master WHERE type = 'table'`);
  const everything = JSON.stringify(await Promise.all(tables.map(([table]) => rows(`SELECT * FROM ${table}`))));
  expect(everything).not.toMatch(new RegExp(`secret|Garden|${id}`));
});

test('one source is free, even at the tracker limit, and only a save that works spends the try', async () => {
  const store = await openStore();
  for (let count = 0; count < 10; count++) await act(store, createTracker, { name: `T${count}`, kind: 'number' });
  await expect(act(store, connectSource, { ...PHOTOS, name: 't1' })).rejects.toThrow('common.name.taken');
  expect(accessTo(store.catalog, 'connected')).toBe('freeTry');
  const { id } = await act(store, connectSource, PHOTOS);
  expect(store.catalog.trackers).toHaveLength(11);
  await act(store, deleteTracker, id);
  await expect(act(store, connectSource, PHOTOS)).rejects.toBeInstanceOf(Locked);
});
