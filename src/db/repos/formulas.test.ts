import { QueryObserver } from '@tanstack/react-query';
import { describe, expect, test, vi } from 'vitest';

import { duplicateTracker, mergeTrackers } from '@/actions/combine-trackers';
import { deleteTracker, eraseTrackers, restoreTracker } from '@/actions/deleted';
import { createTracker, editTracker } from '@/actions/trackers';
import { describeAggregate } from '@/lib/entries/describe';
import { describeInput, rememberedUnitNotes } from '@/lib/formulas/inputs';
import { buildFormula } from '@/lib/formulas/read';
import { referenceTo } from '@/lib/formulas/references';
import { formulaText } from '@/lib/formulas/text';
import { accessTo, Locked } from '@/lib/purchases';
import { ALL_DAYS, dayFromDate } from '@/lib/time/days';
import { checkForm, editOf } from '@/lib/trackers/form/draft';
import { savedValues } from '@/lib/trackers/form/values';
import { queryCache } from '@/queries/cache';
import { everyOverview } from '@/queries/overview';

import { openNotebook } from '../../../test/support/formulas';
import { act, appWith } from '../../../test/support/store';
import { loadHistoryRange } from './history-range';
import { loadPeriodInputs } from './period-inputs';
import { loadSeries } from './series';

const october = (from, to = from) => ({ from: dayFromDate(2026, 10, from), to: dayFromDate(2026, 10, to) });
const days = (...dates) => dates.map((date) => october(date));
const calendar = { today: october(28).from, dayStart: 0, weekStart: 0 };

async function series({ store, named }, name, ranges) {
  return (await store.read((reader) => loadSeries(reader, named(name), ranges))).map(({ value }) => value);
}

async function fuelStops(options = {}) {
  const book = await openNotebook(options);
  await book.add('Cost', { unitId: 'USD' });
  await book.add('Fuel', { unitId: 'gal_us' });
  await book.log('Cost', 20, '20T08:00');
  await book.log('Fuel', 10, '20T08:00');
  await book.log('Fuel', 10, '27T08:00');
  await book.log('Cost', 40);
  await book.calculate('Price', '[Cost] / [Fuel]');
  return book;
}

test('the headline takes latest values, a period takes aggregates, and a missing input is a gap', async () => {
  const book = await fuelStops();
  const { store, named, format } = book;
  await book.add('Other');
  await book.log('Other', 1, '01T08:00');
  const { result, inputs } = await book.headline('Price');
  expect(describeAggregate(format(), named('Price'), result as number)).toBe('4.00');
  expect(inputs.map((input) => describeInput(format(), input, calendar))).toEqual([
    { name: 'Cost', value: { figure: '$40.00', unit: '' }, when: expect.stringMatching(/^8:00/) },
    { name: 'Fuel', value: { figure: '10', unit: 'gal' }, when: 'Yesterday' },
  ]);
  expect(await series(book, 'Price', days(20, 21, 27, 28))).toEqual([2, null, null, null]);
  expect(await series(book, 'Price', [ALL_DAYS])).toEqual([3]);
  const totals = await store.read((reader) => loadPeriodInputs(reader, named('Price'), october(1, 31)));
  expect(totals.map(({ value }) => value)).toEqual([60, 20]);
  expect(await store.read((reader) => loadHistoryRange(reader, [named('Price')], calendar.today))).toEqual(
    october(20, 28),
  );
});

test('latest carries a value forward until today, through other formulas too', async () => {
  const book = await fuelStops();
  await book.calculate('Carried', '[Cost] / latest([Fuel])');
  await book.calculate('Last price', 'latest([Price])');
  expect(await series(book, 'Carried', days(20, 27, 28))).toEqual([2, null, 4]);
  expect(await series(book, 'Last price', days(19, 20, 23, 28, 29))).toEqual([null, 2, 2, 4, null]);
});

test('a meter gives its rise', async () => {
  const book = await fuelStops();
  await book.add('Odometer', { unitId: 'mi', meter: true });
  await book.calculate('Per mile', '[Cost] / [Odometer]');
  await book.log('Odometer', 1000, '20T08:00');
  expect(await book.result('Per mile')).toMatch(/^Odometer is a meter, and needs another reading/);
  await book.log('Odometer', 1200);
  expect(await book.result('Per mile')).toBe(0.2);
  expect(await series(book, 'Per mile', days(20, 28))).toEqual([0.2, null]);
});

test('a number’s last yes is its last value above zero, and travel changes no past day', async () => {
  const book = await openNotebook();
  await book.add('Pain');
  await book.calculate('Clear', 'daysSinceYes([Pain])');
  await book.log('Pain', 0, '27T09:00');
  expect(await book.result('Clear')).toBe('Pain has no value above zero yet.');
  await book.log('Pain', 7, '24T01:30');
  for (const zone of ['America/Los_Angeles', 'Asia/Tokyo']) {
    book.clock.zone = zone;
    expect(await series(book, 'Clear', days(24, 25, 27, 28))).toEqual([0, 1, 3, 4]);
  }
});

test('days are completed spans of 24 hours, and go up with nothing logged', async () => {
  const book = await openNotebook();
  await book.add('Smoked', { kind: 'yesno' });
  await book.calculate('Asked', 'daysSince([Smoked])');
  await book.calculate('Clean', 'daysSinceYes([Smoked])');
  expect(await book.result('Asked')).toBe('Smoked has no value to use yet.');
  await book.log('Smoked', 0, '27T23:00');
  expect([await book.result('Asked'), await book.result('Clean')]).toEqual([0, 'Smoked has no yes yet.']);
  await book.log('Smoked', 1, '24T12:30');
  expect(await series(book, 'Clean', days(23, 24, 25, 27, 28, 29))).toEqual([null, 0, 1, 3, 3, null]);

  const app = appWith(book.store);
  const cache = queryCache(app);
  const overview = new QueryObserver(cache.client, cache.optionsFor(everyOverview(app).query(calendar)));
  overview.subscribe(() => undefined);
  const shown = async () => {
    await vi.waitUntil(() => cache.client.isFetching() === 0, 30_000);
    return overview.getCurrentQuery().state.data.data.get(book.named('Clean').id).headline.result;
  };
  expect(await shown()).toBe(3);
  book.clock.set('2026-10-28T12:30:00-04:00');
  await app.resume();
  expect(await shown()).toBe(4);
  book.clock.set('2026-10-28T13:00:00-04:00');
  await book.log('Smoked', 1, '28T13:00');
  expect(await shown()).toBe(0);
});

describe('an input that changes', () => {
  test('is shown by its new name, and read in the old unit after Convert, even once the formula is edited', async () => {
    const { store, named, format, result } = await fuelStops();
    await act(store, editTracker, named('Fuel').id, { name: 'Gas', unitId: 'l' }, 'convert');
    const price = named('Price');
    expect([formulaText(format(), price.formula), await result('Price')]).toEqual([
      '[Cost] ÷ [Gas]',
      expect.closeTo(4),
    ]);
    expect(rememberedUnitNotes(format(), price.formula)).toEqual([expect.stringMatching(/^Gas is read in gal/)]);

    const values = { ...savedValues(price, { unitId: null }, format()), formula: '2 * [Cost] / [Gas]' };
    await act(store, editTracker, price.id, editOf(price, values, format()));
    expect(await result('Price')).toBeCloseTo(8);
    await act(store, editTracker, price.id, editOf(price, { ...values, earlierFormula: null }, format()));
    expect(await result('Price')).toBeCloseTo(2.113);
  });

  test('is followed through Keep the numbers, by older formulas only', async () => {
    const { store, named, result, calculate } = await fuelStops();
    await act(store, editTracker, named('Fuel').id, { unitId: 'l' }, 'keep');
    await act(store, editTracker, named('Fuel').id, { unitId: 'gal_us' }, 'convert');
    await calculate('Gallons', '[Fuel]');
    expect([await result('Price'), await result('Gallons')]).toEqual([expect.closeTo(4), expect.closeTo(2.642)]);
  });

  test('is followed through a merge', async () => {
    const { store, named, result, add, log } = await fuelStops();
    await add('Diesel', { unitId: 'quart_us' });
    await log('Diesel', 20);
    await act(store, mergeTrackers, named('Diesel').id, named('Fuel').id);
    expect(await result('Price')).toBe(8);
  });

  test('gives a reason while it is deleted or erased', async () => {
    const book = await fuelStops();
    const { id } = book.named('Fuel');
    await act(book.store, deleteTracker, id);
    expect(await book.result('Price')).toMatch(/^Fuel is in Recently Deleted/);
    expect(await series(book, 'Price', [ALL_DAYS])).toEqual([null]);
    await act(book.store, restoreTracker, id);
    expect(await book.result('Price')).toBe(4);
    await act(book.store, deleteTracker, id);
    await act(book.store, eraseTrackers, [id]);
    expect(await book.result('Price')).toMatch(/was erased, or hasn’t synced/);
  });
});

test('a formula over another device’s connected tracker holds no name, says so, and survives an edit', async () => {
  const { store, named, format, add, result } = await fuelStops();
  const elsewhere = { ...named('Fuel'), id: 'remote', name: 'Heart rate', kind: 'connected' } as const;
  const formula = buildFormula('[a] * 2', () => referenceTo(store.catalog, elsewhere));
  expect(formula).not.toContain('Heart');
  await expect(add('Here', { kind: 'calculated', formula })).rejects.toMatchObject({
    key: 'formulas.problem.elsewhere',
  });
  await store.write((tx) => tx.update('tracker', named('Price').id, { formula }));
  expect(await result('Price')).toMatch(/connected tracker that isn’t on this device/);

  const price = named('Price');
  const values = { ...savedValues(price, { unitId: null }, format()), name: 'Twice' };
  expect([values.formula, checkForm(values, format(), price.id).problems]).toEqual(['[?] × 2', {}]);
  expect(await act(store, editTracker, price.id, editOf(price, values, format()))).toMatchObject({
    name: 'Twice',
    formula,
  });
});

test('a cycle is refused with its path on a save or a merge, and explained when sync brings one', async () => {
  const { store, named, stored, calculate, result } = await fuelStops();
  await calculate('B', '[Price] + 1');
  await calculate('C', 'latest([B])');
  await calculate('Outside', '[C]');
  const formula = stored('[Cost] + [C]');
  await expect(act(store, editTracker, named('Price').id, { formula })).rejects.toMatchObject({
    fields: { formula: { params: { path: 'Price → C → B → Price' } } },
  });
  await expect(act(store, mergeTrackers, named('C').id, named('Price').id)).rejects.toMatchObject({
    params: { path: 'C → B → C' },
  });
  await store.write((tx) => tx.update('tracker', named('Price').id, { formula }));
  expect(await result('Outside')).toBe('A formula can’t depend on itself: C → B → Price → C.');
});

test('a formula that is named many times over is worked out once', async () => {
  const { calculate, result } = await fuelStops();
  await calculate('F0', '[Price]');
  for (let level = 1; level <= 40; level++) await calculate(`F${level}`, `[F${level - 1}] + [F${level - 1}]`);
  expect(await result('F40')).toBe(4 * 2 ** 40);
});

test('the free try covers one formula however it is made, but not edits or the Library’s', async () => {
  const { store, named, stored, add, calculate } = await openNotebook({ owned: false });
  await add('Cost');
  await add('Spare');
  const draft = { kind: 'calculated', formula: stored('[Cost] * 2') } as const;
  await store.write((tx) => createTracker(tx, { ...draft, name: 'Template' }, { free: true }));
  await expect(calculate('Constant', '1 + 1')).rejects.toMatchObject({ key: 'formulas.problem.noInput' });
  expect(accessTo(store.catalog, 'calculated')).toBe('freeTry');

  const { id } = await calculate('First', '[Cost] * 3');
  await expect(calculate('Second', '[Cost]')).rejects.toBeInstanceOf(Locked);
  await expect(act(store, duplicateTracker, id)).rejects.toBeInstanceOf(Locked);
  await expect(act(store, editTracker, named('Spare').id, draft)).rejects.toBeInstanceOf(Locked);
  expect(await act(store, editTracker, id, draft)).toMatchObject(draft);
});
