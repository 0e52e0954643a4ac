import { inspect } from 'node:util';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { uncountableTotals } from '@/db/migrations/004-uncountable-totals';
import { loadEntryTotals } from '@/db/repos/entries-totals';
import { loadHeadlines } from '@/db/repos/formulas';
import { loadLastSessions } from '@/db/repos/last-sessions';
import { loadLatest } from '@/db/repos/latest';
import { loadSeries } from '@/db/repos/series';
import { CHART_TYPES } from '@/lib/charts/types';
import { idsOf } from '@/lib/collections';
import { describeEntry } from '@/lib/entries/describe';
import { excerptOf } from '@/lib/text/search';
import { ALL_DAYS, HOUR, MINUTE, momentAt } from '@/lib/time/days';
import { watchFutureEntries } from '@/runtime/future-entries';

import { charting } from './support/charts';
import { act, appWith, openStore } from './support/store';
import { formatContextFor } from './support/translator';

const WHOLE = { depth: null, maxArrayLength: null, maxStringLength: null };

async function tracking(more = {}) {
  const store = await openStore();
  const tracker = await act(store, createTracker, { name: 'Load', kind: 'number', aggregation: 'sum', ...more });
  const { id: trackerId, unitId } = tracker;
  const logIn = (delay, value) =>
    act(store, logEntry, { trackerId, value, moment: momentAt(store.clock.now() + delay, store.clock) });
  /** Stores a value as sync does, past the checks that typing goes through. */
  const receive = (value) =>
    act(store, (tx) =>
      tx.create('entry', { trackerId, unitId, value, at: tx.now, utcOffset: -240, writtenAt: tx.now, origin: 'app' }),
    );
  const total = async () => (await store.read((reader) => loadSeries(reader, tracker, [ALL_DAYS])))[0];
  return { store, tracker, logIn, receive, total };
}

describe('a number too large to add up', () => {
  test.each([
    ['kg', '1e+308 kg'],
    ['USD', '$1e+308'],
  ])('is shown in %s, and left out of the totals', async (unitId, shown) => {
    const { store, tracker, receive, total } = await tracking({ unitId });
    const entries = [];
    for (const value of [1e308, 1e308, 3, -1e308, 4]) entries.push(await receive(value));
    const totals = { entries: 5, count: 2, sum: 7, min: 3, max: 4 };
    expect(await total()).toMatchObject({ value: 7, totals });
    expect(await store.read((reader) => loadEntryTotals(reader, tracker, idsOf(entries)))).toMatchObject(totals);
    expect(describeEntry(formatContextFor(store), tracker, entries[0])).toBe(shown);
  });

  test.each([{}, { meter: true }, { unitId: 'h' }])('spoils no chart, even as a goal: %j', async (more) => {
    const { store, track, chart } = await charting();
    const { id: trackerId, unitId } = await track({ aggregation: 'sum', ...more }, [1, 2, 3]);
    const other = await track({ name: 'Other' }, [4, 5, 6]);
    await store.write(async (tx) => {
      const entry = { trackerId, unitId, utcOffset: -240, writtenAt: tx.now, origin: 'app' };
      for (const [hours, value] of [1e308, 1e308, -1e308, 1e100, -1e100].entries())
        await tx.create('entry', { ...entry, value, at: tx.now - hours * 10 * HOUR });
      await tx.update('tracker', trackerId, { goal: { value: 1e308, unitId, direction: 'atLeast', per: 'day' } });
    });
    for (const type of CHART_TYPES.filter((one) => one !== 'map')) {
      const trackers = [store.catalog.trackerById.get(trackerId), other];
      const { drawing, summary, rows } = await chart(type, trackers, { period: 'year' });
      expect(inspect({ type, drawing, summary, rows }, WHOLE)).not.toMatch(/NaN|Infinity/);
    }
  });

  test('is taken out of the totals that 1.0 stored', async () => {
    const { store, receive, logIn, total } = await tracking();
    for (const value of [1e308, 1e308, 3]) await receive(value);
    await logIn(-24 * HOUR, 10);
    await store.write(async ({ sql }) => {
      await sql.run('UPDATE day_totals SET count = 3, sum = 1e999, max = 1e308 WHERE entries = 3');
      for (const statement of uncountableTotals.split(';')) await sql.run(statement);
    });
    expect(await total()).toMatchObject({ value: 13, totals: { entries: 4, count: 2, max: 10 } });
  });
});

describe('a megabyte of text', () => {
  const long = 'word '.repeat(200_000);

  test('as a name is cut for showing and kept whole', async () => {
    const { store, tracker } = await tracking();
    await act(store, (tx) => tx.update('tracker', tracker.id, { name: long }));
    expect(store.catalog.trackers[0].name).toBe(`${long.slice(0, 240)}…`);
    expect(store.catalog.records.tracker.get(tracker.id).name).toBe(long);
  });

  test('is searched to its end', () => {
    expect(excerptOf(`${long}the Café`, 'cafe')).toMatchObject({ match: 'Café', after: '' });
  });
});

describe('an entry in the future', () => {
  test('is the latest for lists, formulas and check-ins only once its time has come', async () => {
    const { store, tracker, logIn } = await tracking();
    const formula = `2 * [${tracker.id}||0]`;
    const double = await act(store, createTracker, { name: 'Double', kind: 'calculated', formula });
    const checkin = await act(store, (tx) => tx.create('checkin', { name: 'Gym', icon: 'sunny', trackerIds: [] }));
    await logIn(-HOUR, 70);
    const { id, at, utcOffset } = await logIn(HOUR, 99);
    const session = await act(store, (tx) => tx.create('session', { checkinId: checkin.id, at, utcOffset }));
    await act(store, (tx) => tx.update('entry', id, { sessionId: session.id }));
    const latest = () =>
      store.read(async (reader) => [
        (await loadLatest(reader, [tracker])).get(tracker.id).value,
        (await loadHeadlines(reader, [double]))[0].result,
        (await loadLastSessions(reader)).size,
      ]);
    expect(await latest()).toEqual([70, 140, 0]);
    store.clock.advance(HOUR);
    expect(await latest()).toEqual([99, 198, 1]);
  });

  test('is not what a chart calls the latest', async () => {
    const { store, clock, track, chart } = await charting();
    const tracker = await track({ aggregation: 'avg' }, [70, 72]);
    await act(store, logEntry, { trackerId: tracker.id, value: 99, moment: momentAt(clock.now() + 48 * HOUR, clock) });
    expect((await chart('trend', [tracker])).gist).toBe('Minimum 70, maximum 99, latest 72');
  });

  test('has screens read again at that time, and not before', async () => {
    const { store, tracker, logIn } = await tracking();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(vi.useRealTimers);
    watchFutureEntries(appWith(store));
    await logIn(0, 70);
    await logIn(5 * MINUTE, 99);
    const minutesHeard = [];
    let minute = 0;
    store.subscribe(({ trackerIds }) => trackerIds.has(tracker.id) && minutesHeard.push(minute));
    while (++minute < 10) {
      store.clock.advance(MINUTE);
      await vi.advanceTimersByTimeAsync(MINUTE);
      await store.read(async () => undefined);
    }
    expect(minutesHeard).toEqual([5]);
  });
});
