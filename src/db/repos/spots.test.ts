import { expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { ALL_DAYS, dayFromDate, noonOf } from '@/lib/time/days';

import { act, openStore } from '../../../test/support/store';
import { loadSpots } from './spots';

const DAY = dayFromDate(2026, 10, 5);
const PARK = { lat: 40.4153, lon: -3.6845 };
const RIVER = { lat: 40.3985, lon: -3.7108 };

async function setUp() {
  const store = await openStore();
  const running = await act(store, createTracker, { name: 'Running', kind: 'number' });
  const coffee = await act(store, createTracker, { name: 'Coffee', kind: 'number' });
  const log = (tracker, day, place, sessionId) =>
    act(store, async (tx) => {
      const entry = await logEntry(tx, { trackerId: tracker.id, value: 1, moment: noonOf(day, tx.clock), sessionId });
      return { entry, place: place && (await tx.create('place', { ownerId: entry.id, ...place })) };
    });
  const spots = (trackers, range = ALL_DAYS) => store.read((reader) => loadSpots(reader, trackers, range));
  return { store, running, coffee, log, spots };
}

test('entries a few steps apart are one spot, within the chosen trackers and days', async () => {
  const { running, coffee, log, spots } = await setUp();
  await log(running, DAY, PARK);
  await log(running, DAY + 1, { lat: PARK.lat + 0.00002, lon: PARK.lon });
  await log(running, DAY + 2);
  await log(coffee, DAY + 3, RIVER);

  expect(await spots([running])).toEqual([{ ...PARK, entries: 2, lastDay: DAY + 1 }]);
  expect(await spots([running], { from: DAY, to: DAY })).toEqual([{ ...PARK, entries: 1, lastDay: DAY }]);
  expect(await spots([running, coffee])).toHaveLength(2);
  expect(await spots([])).toEqual([]);
});

test('an entry takes its check-in’s place unless it has its own', async () => {
  const { store, running, coffee, log, spots } = await setUp();
  await act(store, (tx) => tx.create('place', { ownerId: 'evening', ...RIVER }));
  await log(running, DAY, PARK, 'evening');
  await log(coffee, DAY, undefined, 'evening');

  for (const range of [ALL_DAYS, { from: DAY, to: DAY }]) {
    expect(await spots([running], range)).toMatchObject([PARK]);
    expect(await spots([coffee], range)).toMatchObject([RIVER]);
  }
});

test('deleted entries, removed places, impossible coordinates and weather stay off the map', async () => {
  const { store, running, log, spots } = await setUp();
  const [first, second] = [await log(running, DAY, PARK), await log(running, DAY, RIVER)];
  await log(running, DAY, { lat: 91, lon: 0 });
  await act(store, async (tx) => {
    await tx.remove('entry', [first.entry.id]);
    await tx.remove('place', [second.place.id]);
    await tx.create('weather', { ownerId: second.entry.id, tempC: 20, fetchedAt: tx.now, ...RIVER });
  });

  expect(await spots([running])).toEqual([]);
});
