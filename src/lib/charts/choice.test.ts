import { expect, test } from 'vitest';

import { charting } from '../../../test/support/charts';
import { chooseChart } from './choice';

test('an address that is mistyped or stale gives the nearest chart, and never a hidden tracker', async () => {
  const { store, track } = await charting();
  const [hidden, first, second] = [
    await track({ name: 'Secret', hidden: true }),
    await track({ name: 'A' }),
    await track({ name: 'B' }),
  ];
  const choose = (params, showHidden = false) =>
    chooseChart(store.catalog, params, { showHidden, usualPeriod: 'week' });

  expect(choose({ type: 'pie', view: 'hour', tracker: 'gone', period: 'eon', shift: 'x' })).toMatchObject({
    type: 'trend',
    view: undefined,
    tracker: first,
    period: 'week',
    shift: 0,
  });
  expect(choose({ type: 'comparison', tracker: second.id, versus: second.id })).toMatchObject({
    tracker: second,
    versus: first,
  });
  expect(['streak', 'trend'].map((type) => choose({ type, tracker: 'all' }).tracker?.name)).toEqual([undefined, 'A']);
  expect([false, true].map((shown) => choose({ tracker: hidden.id }, shown).tracker.name)).toEqual(['A', 'Secret']);
  expect(['3', '-2.5', '-1e99'].map((shift) => choose({ shift }).shift)).toEqual([0, -2, -1000]);
});

test('a comparison passes over an empty tracker unless it is asked for', async () => {
  const { store, track } = await charting();
  const [first, empty] = [await track({ name: 'A' }), await track({ name: 'Empty' }), await track({ name: 'B' })];
  const given = { showHidden: false, usualPeriod: 'week', hasEntries: ({ id }) => id !== empty.id };
  const versusOf = (versus) =>
    chooseChart(store.catalog, { type: 'comparison', tracker: first.id, versus }, given).versus.name;
  expect([undefined, empty.id].map(versusOf)).toEqual(['B', 'Empty']);
});
