import { describe, expect, test } from 'vitest';

import { editEntry, logEntry } from '@/actions/entries';
import { changeSetting } from '@/actions/settings';
import { createTracker } from '@/actions/trackers';
import { revert } from '@/actions/undo';
import { DAY_START } from '@/lib/catalog/settings';
import { withoutNoise } from '@/lib/numbers/precision';
import { dayFromDate, momentOfWallTime } from '@/lib/time/days';
import { splitRange } from '@/lib/time/periods';

import { FakeClock } from '../../../test/fakes/clock';
import { act, openStore } from '../../../test/support/store';
import { loadLatest } from './latest';
import { loadSeries } from './series';

async function tracking(draft = {}) {
  const clock = new FakeClock();
  const store = await openStore({ clock });
  const { id } = await act(store, createTracker, { name: 'It', kind: 'number', ...draft });
  const at = (wall) => momentOfWallTime(Date.parse(`${wall}Z`), clock);
  const log = (wall, value, more) => act(store, logEntry, { trackerId: id, value, moment: at(wall), ...more });
  const day = (iso) => dayFromDate(...iso.split('-').map(Number));
  const values = async (from, to = from, span = 'day') => {
    const ranges = splitRange({ from: day(from), to: day(to) }, span, 1);
    const series = await store.read((reader) => loadSeries(reader, reader.catalog.trackerById.get(id), ranges));
    return series.map(({ value }) => (value === null ? null : withoutNoise(value)));
  };
  return { store, clock, id, at, log, values };
}

test('totals follow logging, moving, deleting and undoing, and a blank day stays blank', async () => {
  const { store, at, log, values } = await tracking();
  const first = await log('2026-10-26T09:00', 12);
  await log('2026-10-26T20:00', 30);
  expect(await values('2026-10-26', '2026-10-27')).toEqual([42, null]);
  await act(store, editEntry, first.id, { moment: at('2026-10-27T09:00') });
  expect(await values('2026-10-26', '2026-10-27')).toEqual([30, 12]);
  const { changes } = await store.write((tx) => tx.remove('entry', [first.id]));
  expect(await values('2026-10-26', '2026-10-27')).toEqual([30, null]);
  await act(store, revert, changes);
  expect(await values('2026-10-26', '2026-10-27')).toEqual([30, 12]);
});

test('amounts that cancel add up to exactly zero', async () => {
  const { log, values } = await tracking();
  for (const value of [0.1, 0.2, -0.3]) await log('2026-10-26T09:00', value);
  expect(await values('2026-10-26')).toEqual([0]);
});

describe('time', () => {
  test('a 01:30 entry moves to the day before when the day starts at 04:00', async () => {
    const { store, log, values } = await tracking();
    await log('2026-10-27T01:30', 1);
    expect(await values('2026-10-26', '2026-10-27')).toEqual([null, 1]);
    await act(store, changeSetting, DAY_START, 240);
    await log('2026-10-27T04:00', 5);
    expect(await values('2026-10-26', '2026-10-27')).toEqual([1, 5]);
  });

  test.each([
    ['2026-03-08', '2026-03-09'],
    ['2026-11-01', '2026-11-02'],
    ['1969-12-30', '1969-12-31'],
  ])('every hour of %s belongs to it', async (date, next) => {
    const { log, values } = await tracking();
    for (const time of ['00:00', '01:30', '02:30', '23:59']) await log(`${date}T${time}`, 1);
    await log(`${next}T00:00`, 10);
    expect(await values(date, next)).toEqual([4, 10]);
  });

  test('travel moves no entry, and the latest goes by the instant', async () => {
    const { store, clock, id, log, values } = await tracking();
    clock.zone = 'Pacific/Auckland';
    await log('2026-10-27T08:00', 1);
    clock.zone = 'Pacific/Honolulu';
    await log('2026-10-26T21:15', 2);
    expect(await values('2026-10-26', '2026-10-27')).toEqual([2, 1]);
    const latest = await store.read((reader) => loadLatest(reader, reader.catalog.trackers));
    expect(latest.get(id)).toMatchObject({ value: 2, utcOffset: -600 });
  });
});

describe('units', () => {
  test('an average over mixed temperatures converts each entry', async () => {
    const { log, values } = await tracking({
      unitId: 'celsius',
      aggregation: 'avg',
      max: { value: 40, unitId: 'celsius' },
    });
    await log('2026-10-26T08:00', 37);
    await log('2026-10-26T09:00', 104, { unitId: 'fahrenheit' });
    await log('2026-10-26T10:00', 98.6, { unitId: 'fahrenheit' });
    expect(await values('2026-10-26')).toEqual([38]);
    await expect(log('2026-10-26T11:00', 40.1)).rejects.toMatchObject({
      key: 'entries.problem.atMost',
      params: { max: '40 °C' },
    });
  });

  test('a relabel covers what was written before it, even once its note is edited, and nothing after', async () => {
    const { store, clock, id, log, values } = await tracking({ unitId: 'kg' });
    const old = await log('2026-10-26T08:00', 500);
    clock.advance(1000);
    await store.write(async (tx) => {
      await tx.create('relabel', { trackerIds: [id], fromUnitId: 'kg', toUnitId: 'g', before: tx.now });
      await tx.update('tracker', id, { unitId: 'g' });
    });
    clock.advance(1000);
    await act(store, editEntry, old.id, { note: 'flour' });
    await log('2026-10-26T07:00', 2, { unitId: 'kg' });
    expect(await values('2026-10-26')).toEqual([2500]);
  });

  test('an entry whose unit does not convert stays out of totals', async () => {
    const { store, log, values } = await tracking({ unitId: 'km' });
    await log('2026-10-26T08:00', 5);
    const odd = await log('2026-10-26T09:00', 30);
    await store.write((tx) => tx.update('entry', odd.id, { unitId: 'min' }));
    expect(await values('2026-10-26')).toEqual([5]);
  });
});

test('a meter shares each rise among its days: the first and any lower reading are baselines', async () => {
  const { log, values } = await tracking({ unitId: 'km', meter: true });
  await log('2025-01-03T12:00', 120_450.1);
  await log('2025-01-17T12:00', 121_102.3);
  await log('2025-02-20T12:00', 121_782_300, { unitId: 'm' });
  await log('2025-03-01T12:00', 10);
  await log('2025-04-05T12:00', 45);
  expect(await values('2025-01-01', '2025-04-30', 'month')).toEqual([952.2, 380, 31, 4]);
  expect(await values('2025-02-01', '2025-02-28', 'month')).toEqual([380]);
});

test('twins from sync are told apart, and a merge joins their entries', async () => {
  const { store, id, at, log, values } = await tracking();
  const { result: twin } = await store.write(async (tx) => {
    const made = await createTracker(tx, { name: 'Other', kind: 'number' });
    return tx.update('tracker', made.id, { name: 'IT' });
  });
  await log('2026-10-26T08:00', 1);
  await act(store, logEntry, { trackerId: twin.id, value: 2, moment: at('2026-10-26T09:00') });
  expect(store.catalog.trackers).toMatchObject([{ name: 'It' }, { name: 'IT (2)', twinOfId: id }]);
  await store.write((tx) => tx.create('merge', { fromId: twin.id, intoId: id }));
  expect(store.catalog.trackers).toMatchObject([{ id, name: 'It' }]);
  expect(await values('2026-10-26')).toEqual([3]);
});
