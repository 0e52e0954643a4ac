import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { readCaptureJobs } from '@/db/repos/capture-queue';
import { loadExtras } from '@/db/repos/extras';
import { NO_CHANGES, NO_EXTRAS } from '@/lib/attachments/extras';
import { obstaclesOf } from '@/lib/auto-capture/obstacles';
import { accessTo } from '@/lib/purchases';
import { HOUR, MINUTE, momentAt } from '@/lib/time/days';

import { FakeClock } from '../../test/fakes/clock';
import { fakeWeather, FIXED_WEATHER } from '../../test/fakes/weather';
import { sqliteDriver } from '../../test/support/sqlite-driver';
import { act, openStore } from '../../test/support/store';
import { CaptureQueue } from './capture-queue';
import { editEntry, logEntry } from './entries';
import { saveExtras } from './extras';
import { recordOwnership } from './purchases';
import { createTracker } from './trackers';

const PARK = { lat: 37.76943, lon: -122.47621 };
const EVERYTHING = { captureLocation: true, captureWeather: true, captureCalendar: true };
const WEATHER = { captureWeather: true };

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

async function setUp(toggles, { owned = true, ...conditions } = {}) {
  const world = { weather: 'answer', permission: 'granted', locate: async () => PARK, ...conditions };
  const permission = { status: async () => world.permission };
  const senses = {
    weather: fakeWeather(() => world.weather),
    location: { permission, current: vi.fn(() => world.locate()) },
    calendar: { permission, titlesAt: async () => ['Dentist', ' ', 'Dentist'] },
  };
  const [clock, driver] = [new FakeClock(), sqliteDriver()];
  const phone = {
    world,
    clock,
    senses,
    async start() {
      phone.store = await openStore({ clock, driver });
      phone.queue = new CaptureQueue(phone.store, senses, { onWaiting() {}, onFault: expect.unreachable });
      await phone.reconnect();
    },
    reconnect() {
      phone.queue.retry();
      return phone.queue.settled();
    },
    async log(minutesAgo = 0) {
      const moment = momentAt(clock.now() - minutesAgo * MINUTE, clock);
      const entry = await act(phone.store, logEntry, { trackerId: phone.tracker.id, value: 1, moment });
      await phone.queue.settled();
      return entry;
    },
    extrasOf: ({ id }) => phone.store.read((reader) => loadExtras(reader, id)),
    waiting: () => phone.store.read(({ sql }) => readCaptureJobs(sql)),
  };
  await phone.start();
  if (owned) await act(phone.store, recordOwnership, 'test', ['attachments']);
  phone.tracker = await act(phone.store, createTracker, { name: 'Pain', kind: 'number', ...toggles });
  return phone;
}

test('an entry gets its exact place, the weather near it and the events under way', async () => {
  const phone = await setUp(EVERYTHING);
  expect(await phone.extrasOf(await phone.log())).toMatchObject({
    place: [PARK],
    weather: [{ ...FIXED_WEATHER, lat: 37.77, lon: -122.48 }],
    calendarNote: [{ titles: ['Dentist'] }],
  });
  expect(await phone.waiting()).toEqual([]);
});

test('a tracker gets only what it asks for', async () => {
  const plain = await setUp({});
  expect(await plain.extrasOf(await plain.log())).toEqual(NO_EXTRAS);
  expect(plain.senses.location.current).not.toHaveBeenCalled();

  const weathered = await setUp(WEATHER);
  expect(await weathered.extrasOf(await weathered.log())).toMatchObject({ ...NO_EXTRAS, weather: [FIXED_WEATHER] });
});

test('after a refusal the entry is saved bare, and the tracker says what to allow', async () => {
  const phone = await setUp(EVERYTHING, { permission: 'blocked' });
  expect(await phone.extrasOf(await phone.log())).toEqual(NO_EXTRAS);
  expect(await phone.waiting()).toEqual([]);
  const obstacles = (ready) =>
    obstaclesOf(phone.tracker, phone.store.catalog, {
      location: 'granted',
      calendar: null,
      weatherNeeds: 'place',
      ...ready,
    });
  expect(obstacles({ location: 'blocked', calendar: 'askable' })).toEqual(['location', 'calendar']);
  expect(obstacles({ weatherNeeds: 'address' })).toEqual(['address']);
  expect(obstacles({})).toEqual([]);
});

test.each([
  [2, 1],
  [3, 0],
  [-3, 0],
])('an entry dated %i minutes ago gets %i place and local weather', async (minutesAgo, count) => {
  const phone = await setUp(EVERYTHING);
  const { place, weather, calendarNote } = await phone.extrasOf(await phone.log(minutesAgo));
  expect([place.length, weather.length, calendarNote.length]).toEqual([count, count, 1]);
});

test('a fix that comes too late delays no save and is thrown away', async () => {
  let giveFix;
  const fix = new Promise((resolve) => (giveFix = resolve));
  const phone = await setUp({ captureLocation: true }, { locate: () => fix });
  const entry = await act(phone.store, logEntry, { trackerId: phone.tracker.id, value: 1 });
  await vi.waitFor(() => expect(phone.senses.location.current).toHaveBeenCalled(), 30_000);
  await act(phone.store, editEntry, entry.id, { note: 'Saved meanwhile' });

  phone.clock.advance(3 * MINUTE);
  giveFix(PARK);
  await phone.queue.settled();
  expect(await phone.extrasOf(entry)).toEqual(NO_EXTRAS);
});

test.each([
  [HOUR, [{ ...FIXED_WEATHER, lat: 37.77 }]],
  [HOUR + 1, []],
])('a restart %i ms after logging offline, somewhere else, gives %j', async (wait, expected) => {
  const phone = await setUp(WEATHER, { weather: 'refuse' });
  const entry = await phone.log();
  expect(await phone.waiting()).toMatchObject([{ wanted: ['weather'], near: { lat: 37.77, lon: -122.48 } }]);

  phone.clock.advance(wait);
  Object.assign(phone.world, { weather: 'answer', locate: async () => ({ lat: 0, lon: 0 }) });
  await phone.start();
  expect((await phone.extrasOf(entry)).weather).toMatchObject(expected);
  expect(await phone.waiting()).toEqual([]);
});

test('weather that timed out is asked for again by itself', async () => {
  const phone = await setUp(WEATHER, { weather: 'time out' });
  const [entry] = await Promise.all([phone.log(), vi.advanceTimersByTimeAsync(1000)]);
  phone.world.weather = 'answer';
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect((await phone.extrasOf(entry)).weather).toMatchObject([FIXED_WEATHER]);
  expect(vi.getTimerCount()).toBe(0);
});

test('late weather leaves alone what was typed, moved or undone meanwhile', async () => {
  const phone = await setUp(WEATHER, { weather: 'refuse' });
  const [typed, moved, undone] = [await phone.log(), await phone.log(), await phone.log()];
  await act(phone.store, saveExtras, typed.id, { ...NO_CHANGES, weather: { tempC: 3, symbol: null } });
  await act(phone.store, editEntry, moved.id, { moment: momentAt(moved.at - 5 * HOUR, phone.clock) });
  await phone.store.write((tx) => tx.remove('entry', [undone.id]));

  phone.world.weather = 'answer';
  await phone.reconnect();
  const held = await Promise.all([typed, moved, undone].map(phone.extrasOf));
  expect(held.map(({ weather }) => weather)).toMatchObject([[{ tempC: 3 }], [], []]);
});

test('the free try is spent only once weather arrives, on the first entry', async () => {
  const phone = await setUp(WEATHER, { owned: false, weather: 'refuse' });
  const entries = [await phone.log(), await phone.log()];
  expect(accessTo(phone.store.catalog, 'attachments')).toBe('freeTry');

  phone.world.weather = 'answer';
  await phone.reconnect();
  expect((await Promise.all(entries.map(phone.extrasOf))).map(({ weather }) => weather.length)).toEqual([1, 0]);
  expect(accessTo(phone.store.catalog, 'attachments')).toBe('locked');
  expect(await phone.waiting()).toEqual([]);
});

test('one try covers a whole check-in, and after it only the place is captured', async () => {
  const phone = await setUp(EVERYTHING, { owned: false });
  const [session, ...entries] = await act(phone.store, async (tx) => {
    const made = await tx.create('session', { checkinId: 'morning', ...momentAt(tx.now, tx.clock) });
    const draft = { trackerId: phone.tracker.id, value: 1, sessionId: made.id };
    return [made, await logEntry(tx, draft), await logEntry(tx, draft)];
  });
  await phone.queue.settled();
  expect(await phone.extrasOf(session)).toMatchObject({ place: [PARK], weather: [FIXED_WEATHER], calendarNote: [{}] });
  for (const entry of entries) expect(await phone.extrasOf(entry)).toEqual(NO_EXTRAS);

  expect(await phone.extrasOf(await phone.log())).toMatchObject({ ...NO_EXTRAS, place: [PARK] });
});
