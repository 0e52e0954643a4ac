import { describe, expect, test } from 'vitest';

import { elapsedOf, isTimed, runningTimers } from '@/lib/timers';
import { formatElapsed, ranTooLong, SECOND } from '@/lib/timers/rules';
import { HOUR, MINUTE, momentAt } from '@/lib/time/days';

import { FakeClock } from '../../test/fakes/clock';
import { entryLines } from '../../test/support/importing';
import { sqliteDriver } from '../../test/support/sqlite-driver';
import { act, openStore } from '../../test/support/store';
import { syncEach, twoDevices } from '../../test/support/sync-devices';
import { deleteTracker, eraseAllDeleted, restoreTracker } from './deleted';
import { editEntry } from './entries';
import { correctStart, pauseTimer, resumeTimer, startTimer, stopTimer } from './timers';
import { createTracker } from './trackers';
import { revert } from './undo';

const GUITAR = { name: 'Guitar', kind: 'number', unitId: 'min', captureStyle: 'timer' };

async function started(draft = {}, time = undefined) {
  const [clock, driver] = [new FakeClock(time), sqliteDriver()];
  const store = await openStore({ clock, driver });
  const tracker = await act(store, createTracker, { ...GUITAR, ...draft });
  const { id } = await act(store, startTimer, tracker.id);
  return { clock, store, tracker, id, restart: () => openStore({ clock, driver }) };
}

test('a run leaves out its pauses, outlasts a restart, and leaves nothing to load once it is logged', async () => {
  const { clock, store, tracker, id, restart } = await started();
  clock.advance(10 * MINUTE);
  await act(store, pauseTimer, id);
  clock.advance(HOUR);
  await act(store, resumeTimer, id);
  expect((await act(store, startTimer, tracker.id)).id).toBe(id);
  clock.advance(150 * SECOND);

  const reopened = await restart();
  expect(runningTimers(reopened.catalog).map(({ timer }) => formatElapsed(elapsedOf(timer, clock.now())))).toEqual([
    '12:30',
  ]);
  await act(reopened, stopTimer, id);
  expect(await entryLines(reopened)).toEqual(['Guitar | 2026-10-28 12:00 | 12.5 min']);
  await expect(act(reopened, stopTimer, id)).rejects.toThrow('timers.problem.gone');
  expect((await restart()).catalog.records.timer.size).toBe(0);
});

test.each([
  [{ name: 'Night shift' }, undefined, 'Night shift | 2026-10-31 23:00 | 8.5 h'],
  [{ name: 'Sleep' }, undefined, 'Sleep | 2026-11-01 06:30 | 8.5 h'],
  [{ name: 'Sueño' }, { value: 7 }, 'Sueño | 2026-11-01 05:00 | 7 h'],
  [{ name: 'Fast', overnight: true }, { note: 'Easy' }, 'Fast | 2026-11-01 06:30 | 8.5 h | Easy'],
])('%o counts for its own day, on the night that the clocks go back', async (draft, given, line) => {
  const { clock, store, id } = await started({ ...draft, unitId: 'h' }, '2026-10-31T23:00:00-04:00');
  clock.advance(8.5 * HOUR + 12 * SECOND);
  await act(store, stopTimer, id, given);
  expect(await entryLines(store)).toEqual([line]);
});

test('the start can be corrected, but not to a time that is yet to come', async () => {
  const { clock, store, id } = await started();
  const from = (minutes) => act(store, correctStart, id, momentAt(clock.now() + minutes * MINUTE, clock));
  await expect(from(1)).rejects.toThrow('timers.problem.startAhead');
  await from(-20);
  await act(store, stopTimer, id);
  expect(await entryLines(store)).toEqual(['Guitar | 2026-10-28 11:40 | 20 min']);
});

test.each([false, true])(
  'a stop that is undone runs on and is logged once (entry erased meanwhile: %s)',
  async (erased) => {
    const { clock, store, id } = await started();
    clock.advance(5 * MINUTE);
    const { changes } = await store.write((tx) => stopTimer(tx, id));
    await act(store, revert, changes);
    expect([await entryLines(store), runningTimers(store.catalog).length]).toEqual([[], 1]);
    if (erased) await act(store, eraseAllDeleted);
    clock.advance(5 * MINUTE);
    await act(store, stopTimer, id);
    expect(await entryLines(store)).toEqual(['Guitar | 2026-10-28 12:00 | 10 min']);
  },
);

test('any unit of time can be timed, the user’s own too, and no other', async () => {
  const { clock, store, tracker } = await started();
  const size = { value: 25, unitId: 'min' };
  const { result: unit } = await store.write((tx) => tx.create('unit', { singular: 'block', plural: 'blocks', size }));
  const focus = await act(store, createTracker, { ...GUITAR, name: 'Focus', unitId: unit.id });
  expect([focus, { ...tracker, unitId: 'kg' }].map((one) => isTimed(store.catalog, one))).toEqual([true, false]);
  const { id } = await act(store, startTimer, focus.id);
  clock.advance(50 * MINUTE);
  expect((await act(store, stopTimer, id)).value).toBe(2);
});

test('a run that its tracker refuses keeps running, and one of a deleted tracker waits with it', async () => {
  const { clock, store, tracker, id } = await started({ max: { value: 60, unitId: 'min' } });
  clock.advance(2 * HOUR);
  await expect(act(store, stopTimer, id)).rejects.toThrow('entries.problem.atMost');
  await act(store, deleteTracker, tracker.id);
  expect(runningTimers(store.catalog)).toEqual([]);
  await act(store, restoreTracker, tracker.id);
  expect(runningTimers(store.catalog)).toHaveLength(1);
});

test.each([
  [{}, 2, null, false],
  [{}, 4, 45, true],
  [{ name: 'Work' }, 9, 480, false],
  [{ name: 'Sleep' }, 10, null, false],
  [{ unitId: 'h' }, 20, 9, true],
  [{ unitId: 'day' }, 72, null, false],
])('%o after %i hours, with a longest entry of %s, is in doubt: %s', async (draft, hours, longest, expected) => {
  const { store, tracker } = await started(draft);
  expect(ranTooLong(store.catalog, tracker, hours * HOUR, longest)).toBe(expected);
});

describe('a timer that was started on the phone', () => {
  async function shared() {
    const { phone, laptop, clock } = await twoDevices();
    const { id } = await act(phone.store, startTimer, (await act(phone.store, createTracker, GUITAR)).id);
    await syncEach(phone, laptop);
    clock.advance(20 * MINUTE);
    const expectEverywhere = async (line) => {
      await syncEach(phone, laptop, phone, laptop);
      for (const { store } of [phone, laptop])
        expect([await entryLines(store), runningTimers(store.catalog)]).toEqual([[line], []]);
    };
    return { phone, laptop, clock, id, expectEverywhere };
  }

  test('is stopped on the laptop', async () => {
    const { laptop, id, expectEverywhere } = await shared();
    await act(laptop.store, stopTimer, id);
    await expectEverywhere('Guitar | 2026-10-28 12:00 | 20 min');
  });

  test.each([
    ['phone', 'laptop'],
    ['laptop', 'phone'],
  ])('makes one entry, the first, when the %s and then the %s stop it while apart', async (first, second) => {
    const { clock, id, expectEverywhere, ...devices } = await shared();
    await act(devices[first].store, stopTimer, id);
    clock.advance(30 * MINUTE);
    await act(devices[second].store, stopTimer, id);
    await expectEverywhere('Guitar | 2026-10-28 12:00 | 20 min');
  });

  test('keeps a correction of its entry over a later stop elsewhere', async () => {
    const { phone, laptop, clock, id, expectEverywhere } = await shared();
    await act(phone.store, stopTimer, id);
    await act(phone.store, editEntry, id, { value: 15, note: 'Scales' });
    clock.advance(30 * MINUTE);
    await act(laptop.store, stopTimer, id);
    await expectEverywhere('Guitar | 2026-10-28 12:00 | 15 min | Scales');
  });

  test('keeps what was typed into the later of two stops', async () => {
    const { phone, laptop, clock, id, expectEverywhere } = await shared();
    await act(phone.store, stopTimer, id);
    clock.advance(30 * MINUTE);
    await act(laptop.store, stopTimer, id, { value: 18, note: 'Scales' });
    await expectEverywhere('Guitar | 2026-10-28 12:00 | 18 min | Scales');
  });

  test('stays stopped although a device that hadn’t heard paused it afterwards', async () => {
    const { phone, laptop, clock, id, expectEverywhere } = await shared();
    await act(phone.store, stopTimer, id);
    clock.advance(30 * MINUTE);
    await act(laptop.store, pauseTimer, id);
    await expectEverywhere('Guitar | 2026-10-28 12:00 | 20 min');
  });
});
