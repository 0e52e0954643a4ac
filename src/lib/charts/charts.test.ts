import { describe, expect, test } from 'vitest';

import { PERIODS } from '@/lib/time/periods';

import { charting, SIZE, theme } from '../../../test/support/charts';
import { LABEL_SIZE, NARROWEST_DRAWING, shortened, textWidth } from './labels';
import { readingAfterKey, readingAt } from './seek';
import { CHART_TYPES, viewsFor } from './types';

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const WEIGHT = { name: 'Weight', unitId: 'kg', aggregation: 'avg' };
const goal = (value, per, direction = 'atLeast') => ({ goal: { value, per, direction, unitId: null } });

async function chartOf(type, draft, days, options) {
  const { track, chart } = await charting();
  return chart(type, [await track(draft, days)], options);
}

describe('trend', () => {
  test('an average has a tight axis that says so, and a line that breaks at a gap', async () => {
    const { summary, drawing, axis } = await chartOf('trend', WEIGHT, [73.9, 73, null, null, 72.3, 72.4]);
    expect(summary).toBe(
      'Trend of Weight, October 2026. Minimum 72.3 kg, maximum 73.9 kg, latest 72.4 kg. Daily average in kilograms. ' +
        'Axis starts at 72 kg. No entries Oct 25 – Oct 26.',
    );
    expect(axis).toEqual(['72', '72.5', '73', '73.5', '74']);
    expect(drawing.marks.find(({ strokeWidth }) => strokeWidth > 2).d.replace(/[^A-Z]/gi, '')).toBe('MLML');
  });

  test.each([
    [
      [101, 102],
      ['0', '50', '100', '150'],
    ],
    [
      [-18, -20],
      ['−20', '−15', '−10', '−5', '0'],
    ],
    [
      [-4, 4],
      ['−4', '−2', '0', '2', '4'],
    ],
    [
      [1900, -9],
      ['0', '1,000', '2,000'],
    ],
    [
      [3, 2_000_000],
      ['0', '0.5M', '1M', '1.5M', '2M'],
    ],
  ])('the axis of the totals %j holds zero', async (days, ticks) => {
    expect((await chartOf('trend', {}, days)).axis).toEqual(ticks);
  });

  test('a zero, a blank, a met goal and today each read as what they are', async () => {
    const { rows, keys, reading } = await chartOf('trend', goal(8, 'day'), [0, null, 9, 3]);
    expect(rows.slice(-4)).toEqual([
      'Sun, Oct 25 · 0',
      'Mon, Oct 26 · No entry',
      'Tue, Oct 27 · 9 · goal met',
      'Wed, Oct 28 · 3 · so far',
    ]);
    expect(keys).toEqual(['Goal: 8 a day', 'Goal met', 'So far']);
    expect([24, 25].map((index) => reading(index).range !== undefined)).toEqual([true, false]);
  });

  test('an unfinished period is compared on its finished days, and a finished one whole', async () => {
    const days = [...times(7, () => 5), ...times(7, () => 10), 11, 11, 11];
    const finding = async (shift) => (await chartOf('trend', {}, days, { period: 'week', shift })).finding;
    expect(await finding(0)).toBe('First 2 days: 22, up from 20 the week before.');
    expect(await finding(-1)).toBe('70, up from 35 the week before.');
    expect(await finding(-2)).toBeUndefined();
  });

  test.each([
    ['year', {}, 3, 'Month'],
    ['year', WEIGHT, 3, 'Week'],
    ['year', goal(15, 'week'), 3, 'Week'],
    ['all', {}, 30, 'Day'],
    ['all', {}, 200, 'Week'],
    ['all', {}, 900, 'Month'],
    ['all', {}, 5000, 'Year'],
  ])('%s of %j over %i days goes by %s', async (period, draft, length, span) => {
    const days = times(length, (index) => (index === 0 ? 1 : null));
    expect((await chartOf('trend', draft, days, { period })).columns[0]).toBe(span);
  });
});

describe('comparison', () => {
  async function compare([first, firstDays], [second, secondDays], options) {
    const { track, chart } = await charting();
    return chart(
      'comparison',
      [await track({ name: 'A', ...first }, firstDays), await track({ name: 'B', ...second }, secondDays)],
      options,
    );
  }

  test('units that convert share one axis, and each value is read in its own', async () => {
    const { axis, drawing, rows } = await compare([{ unitId: 'km' }, [2, null]], [{ unitId: 'm' }, [2000, null]]);
    expect(axis).toEqual(['0', '0.5', '1', '1.5', '2']);
    const [first, second] = drawing.spots[26].dots;
    expect(first.y).toBe(second.y);
    expect(first.color).not.toBe(second.color);
    expect(rows[26]).toBe('Tue, Oct 27 · 2 km · 2,000 m');
  });

  test.each([
    [{ unitId: 'km' }, { unitId: 'kg' }],
    [{ unitId: 'USD' }, { unitId: 'EUR' }],
    [{}, { kind: 'rating' }],
  ])('%j and %j get a panel each', async (first, second) => {
    const { axis } = await compare([first, [2]], [second, [2]]);
    expect(axis.filter((tick) => tick === '0')).toHaveLength(2);
  });

  const wavy = times(60, (index) => ((index * index * 37 + index * 11) % 61) + 1);
  test.each([
    [
      'sameDay',
      [...wavy, 1],
      [...wavy, 99],
      'On days when A is higher, B tends to be higher. A clear link over 60 paired days (correlation 1.00).',
    ],
    [
      'nextDay',
      [...wavy, null, null],
      [...wavy.map((value) => -value), null],
      'The day after A is higher, B tends to be lower. A clear link over 60 paired days (correlation −1.00).',
    ],
    [
      'sameDay',
      [1, 2, null, 4, null],
      [1, 2, 3, 4, null],
      'Too early to tell, with 3 paired days. Needs 18 more days with both.',
    ],
    [
      'sameDay',
      [...wavy, null],
      times(61, () => 5),
      'Too early to tell, with 60 paired days. Needs 5 more days when B isn’t as usual.',
    ],
  ])('the %s view puts the link in words (%#)', async (view, first, second, finding) => {
    const measured = { blankDays: 'unknown' };
    expect((await compare([measured, first], [measured, second], { view, period: 'all' })).finding).toBe(finding);
  });

  test('one wild day makes no link', async () => {
    const second = times(60, (index) => (index * index * 17 + index * 5) % 53);
    const [a, b] = [wavy, second].map((values) => [{}, [...values, 1e6, null]]);
    expect((await compare(a, b, { view: 'sameDay', period: 'all' })).finding).toBe(
      'No clear link over 61 paired days.',
    );
  });
});

describe('distribution', () => {
  const options = [{ label: 'Bus' }, { label: 'Walk' }];
  test.each([
    [{ unitId: 'km' }, [1, [2, 2], { value: 2000, unitId: 'm' }], ['1 km · 1 entry · 25%', '2 km · 3 entries · 75%']],
    [{ meter: true }, [100, 110, 120], ['10 · 2 days · 100%']],
    [{ kind: 'yesno' }, [1, null, 0, 1, 1], ['Yes · 3 entries · 75%', 'No · 1 entry · 25%']],
    [{ kind: 'color' }, [{ color: '#dc2626' }], ['Red · 1 entry · 100%']],
    [
      { kind: 'choice', options },
      (made) => [0, 1, 1].map((index) => ({ optionId: made.options[index].id })),
      ['Walk · 2 entries · 67%', 'Bus · 1 entry · 33%'],
    ],
    [
      { kind: 'rating', max: { value: 3, unitId: null } },
      [3, 1],
      ['3 stars · 1 entry · 50%', '2 stars · 0 entries · 0%', '1 star · 1 entry · 50%'],
    ],
  ])('of %j', async (draft, days, rows) => {
    expect((await chartOf('distribution', draft, days)).rows).toEqual(rows);
  });

  test('a value on an edge starts its bin, and an outlier gets a last bar that says so', async () => {
    const { rows, notes } = await chartOf('distribution', {}, [...times(12, (index) => (index + 1) / 10), 0.35, 9000]);
    expect(rows.slice(1, 4)).toEqual([
      '0.2 · 1 entry · 7%',
      '0.3 to under 0.4 · 2 entries · 14%',
      '0.4 · 1 entry · 7%',
    ]);
    expect(rows).toHaveLength(13);
    expect(notes).toContain('the last bar reaches up to 9,000');
  });

  test('weekdays go by the finished, logged day', async () => {
    const { rows } = await chartOf('distribution', {}, [[2, 2], 6, ...times(5, () => null), 8, 1], { view: 'weekday' });
    expect(rows.slice(0, 3)).toEqual(['Monday · No entry', 'Tuesday · 6 · 2 days', 'Wednesday · 6 · 1 day']);
  });
});

describe('heatmap', () => {
  test('a blank and a zero look different, and an outlier leaves the other days their shades', async () => {
    const { legend, keys } = await chartOf('heatmap', {}, [0, null, 1, 2, 3, 4, 5, 6, 7, 1e6]);
    expect(keys).toEqual(['No entry', '0', '1–2', '3–4', '5–6', '7–1,000,000', 'Today']);
    expect(new Set(legend.map(({ paint }) => paint.fill)).size).toBe(keys.length);
  });

  test('a colour tracker paints its own colours', async () => {
    const { drawing } = await chartOf('heatmap', { kind: 'color' }, [{ color: '#123456' }, null]);
    expect(drawing.marks.map(({ fill }) => fill)).toEqual(expect.arrayContaining([theme.inset, '#123456']));
  });

  test('the cursor follows a pointer and the arrow keys, and stops at today', async () => {
    const { drawing } = await chartOf('heatmap', {}, [1]);
    expect(readingAt(drawing, drawing.spots[9].boxes[0])).toBe(9);
    const keys = ['ArrowLeft', 'ArrowUp', 'ArrowDown', 'Home', 'End', 'a'];
    expect(keys.map((key) => readingAfterKey(drawing, 24, key))).toEqual([23, 17, 27, 0, 27, null]);
  });
});

describe('streak', () => {
  const yesNo = { kind: 'yesno' };
  test.each([
    ['a today not yet logged breaks nothing', yesNo, [1, 1, 1, 0, 1, 1, null], '2 days, best 3 days'],
    ['a no today ends it', yesNo, [1, 1, 0], '0 days, best 2 days'],
    ['a blank yesterday ends it', yesNo, [1, 1, null, null], '0 days, best 2 days'],
    ['any yes makes the day', yesNo, [1, [0, 1]], '2 days, best 2 days'],
    ['a goal can still be met today', goal(8, 'day'), [7, 8, [4, 5], 2], '2 days, best 2 days'],
    ['a limit passed today is lost', goal(2, 'day', 'atMost'), [1, null, 0, 2, 3], '0 days, best 4 days'],
    ['a weekly goal counts weeks', goal(7, 'week'), times(17, () => 1), '2 weeks, best 2 weeks'],
    ['a zero is an entry', {}, [0, 0], '2 days, best 2 days'],
    ['so is a meter’s baseline', { meter: true }, [100, 110], '2 days, best 2 days'],
  ])('%s', async (_, draft, days, words) => {
    expect((await chartOf('streak', draft, days)).gist).toBe(`Current streak ${words}`);
  });

  test('logging anything keeps the streak of all trackers', async () => {
    const { track, chart } = await charting();
    await track({ name: 'A' }, [1, null, 1, null, 1]);
    await track({ name: 'B', kind: 'note' }, [{ text: 'Rain' }, null]);
    expect((await chart('streak', [])).rows).toEqual(['Oct 24 · 1 day', 'Oct 26 – Oct 28 · 3 days · so far']);
  });
});

test.each(['🇪🇸', '👍🏽', '👨‍👩‍👧', '1️⃣'])('a name is never cut inside %s', (emoji) => {
  expect(shortened(`Tea${emoji} with milk`, 40)).toBe(`Tea${emoji}…`);
});

function collisions(labels) {
  const boxes = labels.map(({ text, x, y, anchor, strong }) => {
    const size = LABEL_SIZE[strong ? 'strong' : 'axis'];
    const half = textWidth(text, size) / 2;
    return { text, half, size, y, x: x + half * { start: 1, middle: 0, end: -1 }[anchor] };
  });
  const touch = (a, b) => Math.abs(a.x - b.x) < a.half + b.half && Math.abs(a.y - b.y) < (a.size + b.size) / 2;
  return boxes.flatMap((a, index) =>
    boxes.slice(0, index).flatMap((b) => (touch(a, b) ? `${a.text} on ${b.text}` : [])),
  );
}

test.each([
  ['no entries', {}, []],
  ['one entry', WEIGHT, [72.4]],
  ['two entries', {}, [1, ...times(800, () => null), 2]],
  ['equal values', WEIGHT, times(40, () => 5)],
  ['zeros', {}, times(12, () => 0)],
  ['negatives', {}, times(40, (index) => index - 30)],
  ['tiny values', {}, times(12, (index) => index * 1e-7)],
  ['a huge outlier', {}, [...times(20, (index) => index), 9e11, 1]],
  ['notes', { kind: 'note' }, [{ text: 'Hola' }, { text: 'Adiós' }]],
])(
  'every chart of %s stays inside its frame, and keeps its labels apart at the largest text',
  async (_, draft, days) => {
    const { store, track, chart } = await charting('es-ES');
    const trackers = [
      await track({ ...draft, name: 'Medio de transporte para ir a la oficina por las mañanas' }, days),
      await track({ ...draft, name: 'Otro' }, days),
    ];
    const charts = [];
    for (const type of CHART_TYPES.filter((drawn) => drawn !== 'map')) {
      for (const view of new Set([
        ...viewsFor(store.catalog, type, trackers[0]),
        viewsFor(store.catalog, type, trackers[0])[0],
      ])) {
        for (const period of PERIODS)
          charts.push(await chart(type, trackers.slice(0, type === 'comparison' ? 2 : 1), { view, period }));
      }
    }
    expect(charts.some(Boolean)).toBe(days.length > 0);
    for (const { drawing, draw, rows, summary } of charts.filter(Boolean)) {
      expect(JSON.stringify([drawing, rows, summary])).not.toMatch(/NaN|Infinity|null|undefined|charts\.|{{/);
      const isInside = ({ x, y }) => x >= 0 && x <= SIZE.width && y >= 0 && y <= drawing.height;
      expect([...drawing.spots, ...drawing.labels].filter((place) => !isInside(place))).toEqual([]);
      for (const height of [150, 210, 260])
        expect(collisions(draw({ width: NARROWEST_DRAWING, height }).labels), summary).toEqual([]);
    }
  },
);
