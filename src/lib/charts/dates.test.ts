import { describe, expect, test } from 'vitest';

import { chartOf } from '@/lib/dashboard/card-chart';
import { showCard } from '@/lib/dashboard/cards';
import { isPeriod } from '@/lib/time/periods';
import { asShifted, withoutShift } from '@/lib/time/shift';

import { charting } from '../../../test/support/charts';
import { act } from '../../../test/support/store';
import { chooseChart, openingParams } from './choice';

const WEIGHT = { name: 'Weight', unitId: 'kg', aggregation: 'avg' };

async function chartFor(type, draft, days, options) {
  const { track, chart } = await charting();
  return chart(type, [await track(draft, days)], options);
}

describe('any dates', () => {
  test.each([
    ['last7', 0, 'Last 7 days', 7, 'Thu, Oct 22 · 1'],
    ['last30', -1, 'Aug 30 – Sep 28', 30, 'Sun, Aug 30 · 1'],
    ['last90', 0, 'Last 90 days', 90, 'Fri, Jul 31 · 1'],
    ['last365', 0, 'Last 365 days', 53, 'Oct 29 – Nov 2, 2025 · 5 · part of a week'],
    ['2025-12-20_2026-01-10', 0, 'Dec 20, 2025 – Jan 10', 22, 'Sat, Dec 20, 2025 · 1'],
    ['2025-07-20_2026-09-10', 0, 'Jul 20, 2025 – Sep 10', 15, 'July 2025 · 12 · part of a month'],
  ])('%s moved by %i is %s, and counts no day outside', async (period, shift, name, bars, first) => {
    const { summary, rows } = await chartFor('trend', {}, Array(500).fill(1), { period, shift });
    expect([summary.split('. ')[0], rows.length, rows[0]]).toEqual([`Trend of It, ${name}`, bars, first]);
  });

  test.each(['2026-02-30_2026-03-01', '2026-03-02_2026-03-01', '0001-01-01_9999-01-01', 'last8', '_', 'toString'])(
    '%s is no period',
    (text) => {
      expect(isPeriod(text)).toBe(false);
    },
  );

  test('a dashboard that has stepped back shows last year, except on a card that has dates of its own', async () => {
    const { store, track, calendar } = await charting();
    const draft = { kind: 'chart', trackerIds: [(await track({})).id] };
    const page = withoutShift({ period: 'year', shift: -1 }, calendar);
    const shownFor = async (period) => {
      const card = await act(store, (tx) => tx.create('card', { ...draft, period }));
      return chartOf(showCard(store.catalog, card.id, card, false), page, calendar);
    };
    expect(await shownFor(null)).toMatchObject({ period: 'year', shift: -1 });
    expect(await shownFor('last30')).toMatchObject({ period: 'last30', shift: 0 });
    expect(await shownFor('2026-03-05_2026-03-09')).toMatchObject({ range: { from: 20_517, to: 20_521 } });
    expect(asShifted('2026-03-01_2026-03-31', calendar)).toEqual({ period: 'month', shift: -7 });
  });

  test('this morning is not compared with a whole day', async () => {
    const days = [...Array(13).fill(9), 5];
    expect((await chartFor('trend', {}, days, { period: 'last7' })).finding).toBe(
      'Until yesterday: 54, the same as the period before.',
    );
    expect((await chartFor('trend', {}, days, { period: '2026-10-28_2026-10-30' })).finding).toBeUndefined();
  });

  test('Charts opens on a tracker and a period that have entries', async () => {
    const { store, track, calendar } = await charting();
    await track({ name: 'Empty' });
    const old = await track({ name: 'Old' });
    const choice = chooseChart(store.catalog, {}, { showHidden: false, usualPeriod: 'week' });
    const lastDayOf = ({ id }) => (id === old.id ? calendar.today - 14 : undefined);
    expect(openingParams(choice, lastDayOf, calendar, true)).toEqual({ tracker: old.id, shift: '-2' });
  });
});

test('a moving average is labelled, reaches back before the period, and is drawn only where there are entries', async () => {
  const { rows, keys, drawing } = await chartFor('trend', WEIGHT, [70, [72, 74], null, 76], {
    period: 'week',
    smoothed: true,
  });
  expect(rows).toEqual([
    'Mon, Oct 26 · 73 kg · average 72 kg',
    'Tue, Oct 27 · No entry',
    'Wed, Oct 28 · 76 kg · average 73 kg · so far',
  ]);
  expect(keys).toContain('7-day moving average');
  expect(drawing.spots.map(({ dots }) => dots.length)).toEqual([2, 0, 2]);
  expect(drawing.marks.filter(({ d }) => d.includes('L'))).toEqual([]);
});

describe('a chart says what the screen shows', () => {
  const options = [{ label: 'Bus' }, { label: 'Bike' }];
  test.each([
    [WEIGHT, [73, [74.2, 72.2]], 'Minimum 72.2 kg, maximum 74.2 kg, latest 72.2 kg'],
    [{ unitId: 'km' }, [3, [4, 1]], 'Total 8 km. Minimum 3 km a day, maximum 5 km a day, latest entry 1 km'],
    [
      { kind: 'choice', options },
      (made) => [0, 0, 1].map((index) => ({ optionId: made.options[index].id })),
      'Most often: Bus, latest Bike',
    ],
    [{ kind: 'yesno' }, [1, 1, 0], '2 yes, 1 no, latest No'],
  ])('for %j', async (draft, days, gist) => {
    expect((await chartFor('trend', draft, days)).gist).toBe(gist);
  });

  test.each([
    ['atLeast', 'Oct 26 – Nov 1 · 16 · goal met · so far'],
    ['atMost', 'Oct 26 – Nov 1 · 16 · so far'],
  ])('of a weekly goal of %s 16', async (direction, row) => {
    const goal = { value: 16, per: 'week', direction, unitId: null };
    expect((await chartFor('trend', { goal }, [8, 8], { period: 'year' })).rows.at(-1)).toBe(row);
  });
});

test('the panels of a comparison on a phone’s card are at least 70 points tall', async () => {
  const { track, chart } = await charting();
  const trackers = [await track({ name: 'A', unitId: 'km' }, [0, 2]), await track({ name: 'B', unitId: 'g' }, [0, 2])];
  const [low, high] = (await chart('comparison', trackers, { compact: true }))
    .draw({ width: 324, height: 150 })
    .spots.slice(-2);
  for (const side of [0, 1]) expect(low.dots[side].y - high.dots[side].y).toBeGreaterThanOrEqual(70);
});
