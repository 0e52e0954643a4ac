import { expect, test } from 'vitest';

import { loadEntryTotals } from '@/db/repos/entries-totals';
import { loadSeries } from '@/db/repos/series';
import { localeFor } from '@/lib/text/locale';
import { ALL_DAYS } from '@/lib/time/days';
import { guessFrom } from '@/lib/topics/guess';
import { editOf } from '@/lib/trackers/form/draft';
import { metricsOfType } from '@/lib/trackers/form/metric-types';
import { formsFor } from '@/lib/trackers/form/offers';
import { savedTrackerState } from '@/lib/trackers/form/state';

import { act, openStore } from '../../test/support/store';
import { changeKind } from './change-kind';
import { logEntry } from './entries';
import { createTracker } from './trackers';
import { revert } from './undo';

async function trackerWith(line, ...values) {
  const store = await openStore();
  const context = () => ({ catalog: store.catalog, locale: localeFor('en-US') });
  const { id } = await act(store, createTracker, formsFor(line, context())[0].draft);
  const tracker = () => store.catalog.trackerById.get(id);
  const ids = [];
  for (const value of values) ids.push((await act(store, logEntry, { trackerId: id, value })).id);
  return {
    store,
    ids,
    tracker,
    totals: async () => (await store.read((reader) => loadSeries(reader, tracker(), [ALL_DAYS])))[0].totals,
    /** Picks a way of tracking in the editor, and saves. */
    trackAs(type) {
      const { name: text } = tracker();
      const [picked] = metricsOfType(type, guessFrom(text, context()), context());
      const { values } = savedTrackerState(tracker(), { text, picked, byHand: {}, dismissed: [] }, context());
      return store.write((tx) => changeKind(tx, id, editOf(tracker(), values, context(), 'keep')));
    },
  };
}

test('a count becomes a yes/no in which any amount is one yes, and is whole again on changing back', async () => {
  const { store, ids, tracker, totals, trackAs } = await trackerWith('Takeout at most 3 times a week', 1, 3, 0);
  const { changes } = await trackAs('yesno');
  expect(changes.map(({ type }) => type)).not.toContain('entry');
  expect(tracker()).toMatchObject({
    kind: 'yesno',
    captureStyle: 'toggle',
    unitId: null,
    goal: { value: 3, unitId: null },
  });
  const twoOfThree = { count: 3, sum: 2, max: 1, unconverted: 0 };
  expect(await totals()).toMatchObject(twoOfThree);
  expect(await store.read((reader) => loadEntryTotals(reader, tracker(), ids))).toMatchObject(twoOfThree);

  await trackAs('count');
  expect(tracker()).toMatchObject({ kind: 'number', captureStyle: 'tally', defaultValue: { value: 1 } });
  expect(await totals()).toMatchObject({ count: 3, sum: 4, unconverted: 0 });
});

test('a change of kind is undone in one step', async () => {
  const { store, tracker, totals, trackAs } = await trackerWith('Beers', 2, 3);
  const { updatedAt, kindHistory, ...before } = tracker();
  await act(store, revert, (await trackAs('yesno')).changes);
  expect(tracker()).toMatchObject({ ...before, deviceId: store.signer });
  expect(await totals()).toMatchObject({ sum: 5, unconverted: 0 });
});

test('stars become a scale of the same length, and back', async () => {
  const { tracker, totals, trackAs } = await trackerWith('Mood 7 stars', 2, 7);
  await trackAs('scale');
  expect(tracker()).toMatchObject({ kind: 'number', aggregation: 'avg', min: { value: 1 }, max: { value: 7 } });
  await trackAs('rating');
  expect(tracker()).toMatchObject({ kind: 'rating', min: null, max: { value: 7 } });
  expect(await totals()).toMatchObject({ count: 2, sum: 9 });
});

test.each([
  ['Pain 0-10', 0, 'rating', 'editor.readings.change.unreadable'],
  ['Pain 0-10', 6.5, 'rating', 'editor.readings.change.unreadable'],
  ['Effort 0-100', 40, 'rating', 'editor.readings.change.unreadable'],
  ['Beers', 0.5, 'yesno', 'editor.readings.change.unreadable'],
  ['Weight in kg', 72, 'yesno', 'editor.kindFixed'],
  ['Floss', 1, 'note', 'editor.kindFixed'],
])('"%s" with a deleted entry of %d can’t become a %s', async (line, value, type, key) => {
  const { store, ids, trackAs } = await trackerWith(line, value, 1);
  await store.write((tx) => tx.remove('entry', [ids[0]]));
  await expect(trackAs(type)).rejects.toMatchObject({ fields: { kind: { key } } });
});
