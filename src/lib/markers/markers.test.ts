import { expect, test } from 'vitest';

import { removeMarker, saveMarker } from '@/actions/markers';
import { loadSides } from '@/db/repos/markers';
import { DAILY } from '@/lib/goals/schedule';
import { joinParts } from '@/lib/units/format';

import { charting } from '../../../test/support/charts';
import { act } from '../../../test/support/store';
import { formatContextFor } from '../../../test/support/translator';
import { markersOf, sidesOf } from './index';
import { sideParts } from './sides';

async function marking() {
  const book = await charting();
  const { store, calendar } = book;
  const mark = (tracker, daysAgo, label = 'Dose raised') =>
    act(store, saveMarker, { trackerId: tracker?.id ?? null, day: calendar.today - daysAgo, label });
  async function sides(tracker, marker) {
    const both = await store.read((reader) =>
      loadSides(reader, tracker, sidesOf(store.catalog, tracker, marker, calendar.today), calendar),
    );
    return both.map(
      (side) => `${joinParts(sideParts(formatContextFor(store, 'en-US'), tracker, side))} over ${side.days}`,
    );
  }
  return { ...book, mark, sides };
}

test.each([
  [
    'a measurement',
    { unitId: 'kg', aggregation: 'avg' },
    [80, null, [81, 82], 78, null, 77],
    ['81 kg over 2', '77.5 kg over 2'],
  ],
  [
    'a total, without today',
    { unitId: 'km' },
    [3, null, 6, 10, null, 1],
    ['3.0 km a day over 3', '5.0 km a day over 2'],
  ],
  [
    'a total whose blanks are unknown',
    { unitId: 'km', blankDays: 'unknown' },
    [3, null, 6, 10, null, 1],
    ['4.5 km a day over 2', '10.0 km a day over 1'],
  ],
  [
    'a daily medicine with a missed day',
    { unitId: 'mg', schedule: DAILY },
    [10, null, 10, 20, 20, 20],
    ['10 mg a day over 2', '20 mg a day over 2'],
  ],
  ['a yes/no', { kind: 'yesno' }, [1, null, 0, [1, 1], 1, null], ['33% of days over 3', '100% of days over 2']],
  ['a tracker that began with it', { aggregation: 'avg' }, [5, 6, 7], ['— over 0', '6 over 3']],
])('before and after, for %s', async (_, draft, days, expected) => {
  const { track, mark, sides } = await marking();
  const tracker = await track(draft, days);
  expect(await sides(tracker, await mark(tracker, 2))).toEqual(expected);
});

test('the sides end at the tracker’s other markers, and at 90 days', async () => {
  const { track, mark, sides } = await marking();
  const tracker = await track({ aggregation: 'avg' }, [
    ...Array(200).fill(1),
    ...Array(100).fill(2),
    ...Array(5).fill(3),
    4,
    4,
  ]);
  const [first, second] = [
    await mark(tracker, 106),
    await mark(tracker, 6),
    await mark(tracker, 1),
    await mark(null, 3),
  ];
  expect(await sides(tracker, first)).toEqual(['1 over 90', '2 over 90']);
  expect(await sides(tracker, second)).toEqual(['2 over 30', '3 over 5']);
});

test('a marker is drawn, spoken and read on its own tracker’s charts, and one for all on every chart', async () => {
  const { store, track, chart, mark } = await marking();
  const [own, other] = [await track({ name: 'Own' }, [1, 2, 3]), await track({ name: 'Other' }, [1, 2, 3])];
  const marker = await mark(own, 1);
  await mark(null, 20, 'Moved');

  const { summary, rows, drawing } = await chart('trend', [own]);
  expect(summary).toContain('Markers: Moved on Oct 8, Dose raised on Oct 27.');
  expect(rows[26]).toBe('Tue, Oct 27 · 2 · Dose raised');
  expect(drawing.labels.filter(({ strong }) => strong).map(({ text }) => text)).toEqual(['Moved', 'Dose raised']);
  for (const type of ['heatmap', 'streak']) expect((await chart(type, [own])).keys).toContain('Dose raised on Oct 27');
  expect((await chart('trend', [other])).summary).toContain('Marker: Moved on Oct 8.');

  await act(store, removeMarker, marker.id);
  expect(markersOf(store.catalog, [own]).map(({ label }) => label)).toEqual(['Moved']);
  await expect(mark(own, 0, '  ')).rejects.toMatchObject({ fields: { label: { key: 'common.name.missing' } } });
});
