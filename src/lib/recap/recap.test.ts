import { expect, test } from 'vitest';

import { logEntry } from '@/actions/entries';
import { addPause } from '@/actions/pauses';
import { loadRecap } from '@/db/repos/recap';
import { localeFor } from '@/lib/text/locale';

import { charting } from '../../../test/support/charts';
import { act } from '../../../test/support/store';
import { translatorFor } from '../../../test/support/translator';
import { describeKept, goalsAmong } from './goals';
import { usualRecap } from './index';

const ENGLISH = localeFor('en-US');

const goal = (value, per, direction = 'atLeast') => ({ goal: { value, per, direction, unitId: null } });

async function reviewing() {
  const book = await charting();
  async function review(period, shift, showHidden = false) {
    const recap = await book.store.read((reader) => loadRecap(reader, { period, shift }, book.calendar, showHidden));
    return {
      ...recap,
      comparisons: recap.comparisons.map(({ tracker, present, before }) => [
        tracker.name,
        present.value,
        before?.value,
      ]),
      habits: recap.habits.map(({ tracker, kept, of, longest }) => [tracker.name, kept, of, longest?.length]),
      goals: goalsAmong(recap.habits, ENGLISH).map(
        (habit) => `${habit.tracker.name} ${describeKept(translatorFor(ENGLISH), habit)}`,
      ),
      bests: recap.bests.map(({ tracker, kind, value, previous, day }) => [
        tracker.name,
        kind,
        value,
        previous,
        book.calendar.today - day,
      ]),
    };
  }
  return { ...book, review };
}

test('last week stands beside the week before, with its goals, streaks and records', async () => {
  const { track, review } = await reviewing();
  await track({ name: 'Water', ...goal(8, 'day') }, [...Array(7).fill(8), 8, 8, 3, 8, 12, 8, null, 9, 9, 2]);
  await track({ name: 'Weight', aggregation: 'avg' }, [
    ...Array(7).fill(80),
    79,
    78,
    80,
    79,
    null,
    null,
    null,
    70,
    null,
    null,
  ]);
  await track({ name: 'Sweets', ...goal(1, 'day', 'atMost') }, [5, ...Array(9).fill(null)]);

  expect(await review('week', -1)).toMatchObject({
    entries: 11,
    daysLogged: 6,
    longestLogged: 6,
    comparedDays: undefined,
    comparisons: [
      ['Water', 47, 56],
      ['Weight', 79, 80],
      ['Sweets', 5, undefined],
    ],
    habits: [
      ['Water', 5, 7, 3],
      ['Sweets', 6, 7, 6],
    ],
    bests: [
      ['Water', 'most', 12, 8, 5],
      ['Weight', 'lowest', 78, 80, 8],
    ],
  });
});

test('this week is compared on its finished days, and an open goal is not yet missed', async () => {
  const { track, review } = await reviewing();
  await track({ name: 'Water', ...goal(8, 'day') }, [...Array(7).fill(8), 9, 9, 2]);
  await track({ name: 'Running', ...goal(20, 'week') }, [5, null]);
  expect(await review('week', 0)).toMatchObject({
    comparedDays: 2,
    comparisons: [
      ['Water', 18, 16],
      ['Running', 5, undefined],
    ],
    habits: [['Water', 2, 2, 2]],
  });
});

test('a plain yes/no is a goal to keep, unless a yes is bad news or it is never due', async () => {
  const { track, review } = await reviewing();
  const days = [1, null, 1, 1, null];
  for (const name of ['Floss', 'Migraine', 'No sugar']) await track({ name, kind: 'yesno' }, days);
  await track({ name: 'Haircut', kind: 'yesno', schedule: { weekdays: [] } }, days);
  await track({ name: 'Plants', kind: 'yesno', schedule: { every: 1, unit: 'week' } }, [1, ...Array(11).fill(null)]);
  expect((await review('month', 0)).goals).toEqual([
    'Floss 3 of 4 days',
    'No sugar 3 of 4 days',
    'Plants 1 of 2 times',
  ]);
  expect((await review('week', -1)).goals.at(-1)).toBe('Plants 0 of 1 time');
});

test('a first month has a record only where one day stands out', async () => {
  const { track, review } = await reviewing();
  await track({ name: 'Guitar' }, [10, ...Array(10).fill(25)]);
  await track({ name: 'Piano' }, [40, ...Array(10).fill(25)]);
  expect((await review('month', 0)).bests).toEqual([['Piano', 'most', 40, null, 10]]);
});

test('a comparison with a week of illness says how much of it was paused', async () => {
  const { store, calendar, track, review } = await reviewing();
  await track({ name: 'Guitar' }, [20, ...Array(6).fill(null), ...Array(10).fill(20)]);
  await act(store, addPause, { trackerId: null, from: calendar.today - 15, to: calendar.today - 10 });
  expect(await review('week', -1)).toMatchObject({ comparisons: [['Guitar', 140, 20]], daysPausedBefore: 6 });
});

test('a hidden tracker gives a review no figure, count or photo', async () => {
  const { store, track, review } = await reviewing();
  for (const hidden of [false, true]) {
    const { id } = await track({ name: hidden ? 'Secret' : 'Walk', hidden });
    await act(store, async (tx) => {
      const entry = await logEntry(tx, { trackerId: id, value: 1 });
      await tx.create('attachment', { ownerId: entry.id, kind: 'photo', mediaHash: (hidden ? 'b' : 'a').repeat(64) });
    });
  }
  expect(await review('year', 0)).toMatchObject({
    entries: 1,
    comparisons: [['Walk', 1, undefined]],
    photos: [{ mediaHash: 'a'.repeat(64) }],
  });
  expect((await review('year', 0, true)).photos).toHaveLength(2);
  expect(await review('year', -1, true)).toMatchObject({ entries: 0, comparisons: [], photos: [] });
});

test('a meter that was last read days ago is compared by the day, here and under its chart', async () => {
  const { track, review, chart } = await reviewing();
  // Ten a day from 29 August to 1 October, and then twelve a day until 11 October.
  const meter = await track({ name: 'Power', meter: true }, [
    0,
    ...Array(32).fill(null),
    330,
    ...Array(9).fill(null),
    450,
    ...Array(17).fill(null),
  ]);
  expect((await review('month', 0)).comparisons).toEqual([['Power', 12, 10]]);
  expect((await chart('trend', [meter]))?.finding).toBe('12 a day, up from 10 the month before.');
});

test('days before the start, paused days and today are not held against a review', async () => {
  const { store, calendar, track, review } = await reviewing();
  await track({ name: 'Reading' }, [5, null, null, null, 5, null, 5, null]);
  await act(store, addPause, { trackerId: null, from: calendar.today - 6, to: calendar.today - 4 });
  expect(await review('month', 0)).toMatchObject({
    daysLogged: 3,
    daysOpen: 4,
    daysPaused: 3,
    longestLogged: 2,
    comparedDays: undefined,
  });
});

test('in a month’s first week the review opens on the month before', async () => {
  const { store, calendar, track } = await reviewing();
  await track({ name: 'Reading' });
  const shiftAfter = (days) => usualRecap(store.catalog, { ...calendar, today: calendar.today + days }).shift;
  // Today is 28 October.
  expect([-25, 0, 4, 10, 11].map(shiftAfter)).toEqual([0, 0, -1, -1, 0]);
});
