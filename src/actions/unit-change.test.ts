import { describe, expect, test } from 'vitest';

import { loadJudgements } from '@/db/repos/day-history';
import { loadSeries } from '@/db/repos/series';
import { amountContextOf, readInput, startingDraft } from '@/lib/capture/draft';
import { entryFieldsOf } from '@/lib/capture/entry-fields';
import { stepped, stepSize, tallied, tallyKeys } from '@/lib/capture/steps';
import { asMeant } from '@/lib/catalog/values';
import { describeEntry } from '@/lib/entries/describe';
import { formulaText } from '@/lib/formulas/text';
import { goalOf, progressToward } from '@/lib/goals';
import { progressParts } from '@/lib/goals/words';
import { loggableOf } from '@/lib/surfaces/loggable';
import { offersOf } from '@/lib/surfaces/offers';
import { ALL_DAYS } from '@/lib/time/days';
import { describeOneTap } from '@/lib/trackers/overview';
import { inventedUnit } from '@/lib/units/custom';
import { describeUnit } from '@/lib/units/describe';
import { joinParts } from '@/lib/units/format';
import { stepIn } from '@/lib/units/shown';
import { createUnitTable } from '@/lib/units/table';

import { openNotebook } from '../../test/support/formulas';
import { act } from '../../test/support/store';
import { mergeTrackers } from './combine-trackers';
import { editEntry, logEntry } from './entries';
import { moveEntries } from './move-entries';
import { logFromOutside } from './outside-logs';
import { editTracker } from './trackers';
import { createUnit, editUnit } from './units';

/** A tracker named It, whose settings are given as bare numbers. */
async function openTracker(unit, { goal, ...settings }: any = {}, more = {}) {
  const book = await openNotebook();
  const { store } = book;
  const addUnit = (name, value, unitId) => act(store, createUnit, inventedUnit(name, 'en', { value, unitId }).newUnit);
  const unitId = unit === 'scoops' ? await addUnit('scoops', 30, 'g') : unit;
  const amounts = Object.fromEntries(Object.entries(settings).map(([field, value]) => [field, { value, unitId }]));
  const { id } = await book.add('It', {
    unitId,
    ...amounts,
    goal: goal && { value: goal, unitId, direction: 'atLeast', per: 'week' },
    ...more,
  });
  const tracker = () => store.catalog.trackerById.get(id);
  const context = (tag?) => ({ ...book.format(tag), units: store.catalog.units });
  const progress = async () => {
    const [{ value }] = await store.read((reader) => loadSeries(reader, tracker(), [ALL_DAYS]));
    return progressToward(goalOf(store.catalog, tracker()), value);
  };
  return {
    ...book,
    addUnit,
    tracker,
    context,
    progress,
    amounts: () => amountContextOf(tracker(), context()),
    type: (text) => act(store, logEntry, { trackerId: id, ...readInput(tracker(), text, context()).value }),
    change: (to, change) => act(store, editTracker, id, { unitId: to }, change),
    resize: (value, when) => act(store, editUnit, tracker().unitId, { size: { value, unitId: 'g' } }, when),
    reads: (entry, tag?) => describeEntry(context(tag), tracker(), entry),
    standing: async () => joinParts(progressParts(context(), tracker(), await progress())),
    opensAs: (entry) => entryFieldsOf(store.catalog, tracker(), entry, context().locale).typed,
  };
}

describe('Keep the numbers', () => {
  async function run() {
    const it = await openTracker('mi', { goal: 20, defaultValue: 3, max: 30, step: 0.5 });
    const entry = await it.type('5');
    await it.calculate('Calories', '[It] * 100 + daysSince([It])');
    await it.change('km', 'convert');
    expect(await it.standing()).toBe('8.05 of 32.19 km');
    await it.change('mi', 'keep');
    return { it, entry };
  }

  test('keeps every number that a converted tracker shows', async () => {
    const { it, entry } = await run();
    expect(await it.standing()).toBe('8.05 of 32.19 mi');
    expect(it.tracker()).toMatchObject({ defaultValue: { value: 4.83 }, max: { value: 48.28 }, step: { value: 1 } });
    expect(it.opensAs(entry).input).toBe('8.05');
    expect(await it.result('Calories')).toBeCloseTo(500);
    expect(formulaText(it.context(), it.named('Calories').formula)).toBe('([It] ÷ 1.609344) × 100 + daysSince([It])');
  });

  test('holds for an entry that is then given a note, exported or moved', async () => {
    const { it, entry } = await run();
    const noted = await act(it.store, editEntry, entry.id, { note: 'Hilly' });
    expect(asMeant(it.store.catalog, noted)).toMatchObject({ value: expect.closeTo(8.04672), unitId: 'mi' });
    const walk = await it.add('Walk', { unitId: 'mi' });
    expect(await act(it.store, moveEntries, [entry.id], walk.id)).toMatchObject([{ value: expect.closeTo(8.04672) }]);
  });

  test('leaves alone a value that was typed with its own unit, for as long as that converts', async () => {
    const it = await openTracker('kg');
    const entries = [await it.type('158'), await it.type('160 lb')];
    await it.change('lb', 'keep');
    expect(entries.map((entry) => it.reads(entry))).toEqual(['158 lb', '160 lb']);
  });

  test('reaches a tap that was still waiting on the watch', async () => {
    const it = await openTracker('kg');
    await it.type('158');
    const tap = {
      id: 'tap',
      trackerId: it.tracker().id,
      at: it.clock.now(),
      value: 159,
      unitId: 'kg',
      origin: 'watch',
    } as const;
    await it.change('lb', 'keep');
    it.clock.advance(60_000);
    expect(await act(it.store, logFromOutside, tap)).toMatchObject({ entry: { value: 159, unitId: 'lb' } });
  });

  test('from version 1.0 reads as it always did', async () => {
    const it = await openTracker('mi');
    const entries = [await it.type('5'), await it.type('10 km')];
    const relabel = { trackerIds: [it.tracker().id], fromUnitId: 'km', toUnitId: 'mi', before: it.clock.now() + 1 };
    await act(it.store, (tx) => tx.create('relabel', relabel));
    expect(entries.map((entry) => it.reads(entry))).toEqual(['5 mi', '10 mi']);
  });
});

describe('after Convert', () => {
  const WEIGHT = { min: 40, max: 150, defaultValue: 72, step: 0.1 };

  test('the limits that are shown are accepted, and so are the exact ones', async () => {
    const it = await openTracker('kg', WEIGHT);
    await it.change('lb', 'convert');
    for (const typed of ['88.18', '330.7', '40 kg', '150 kg']) await it.type(typed);
    await act(it.store, editTracker, it.tracker().id, { defaultValue: { value: 330.7, unitId: 'lb' } });
    for (const typed of ['88.17', '330.71'])
      await expect(it.type(typed)).rejects.toMatchObject({ params: { min: '88.18 lb', max: '330.7 lb' } });
  });

  test.each([['this version'], ['version 1.0']])('in %s, the dial and the watch work in pounds', async (version) => {
    const it = await openTracker('kg', WEIGHT);
    await it.change('lb', 'convert');
    if (version === 'version 1.0')
      await act(it.store, (tx) => tx.update('tracker', it.tracker().id, { formerUnitIds: null }));
    const { input } = startingDraft(it.tracker(), it.context());
    const turned = [1, -1000, 1000].map((steps) => stepped(it.tracker(), input, steps, it.amounts()));
    expect([input, ...turned]).toEqual(['158.7', '158.9', '88.18', '330.7']);
    expect(startingDraft(it.tracker(), it.context('es-ES')).input).toBe('158,7');
    const watch: any = { ...it.context(), theme: { accent: () => ({}) }, glyph: String };
    const [today] = await it.store.read((reader) =>
      loadJudgements(reader, [it.tracker()], 0, { today: 0, weekStart: 0 }),
    );
    expect(loggableOf(watch, it.tracker(), undefined, today).dial).toMatchObject({
      start: 158.7,
      step: 0.2,
      min: 88.18,
      max: 330.7,
      unit: 'lb',
    });
  });

  test('a tally pad and a widget count in milliliters, and the goal that is shown meets it', async () => {
    const it = await openTracker('cup_us', { goal: 8, step: 1, defaultValue: 1 }, { captureStyle: 'tally' });
    await it.change('ml', 'convert');
    const [key] = tallyKeys(it.tracker(), it.amounts());
    expect([key, tallied(it.tracker(), '', key, it.amounts())]).toEqual([{ value: 250, unitId: 'ml' }, '250']);
    expect(describeOneTap(it.context(), it.tracker())).toBe('236.6 ml');
    expect(
      offersOf(it.context(), it.tracker())
        .map(({ title }) => title)
        .slice(0, 3),
    ).toEqual(['+236.6 ml', '+250 ml', '+500 ml']);
    await it.type('1892.7');
    expect([await it.standing(), await it.progress()]).toMatchObject([
      '1,892.7 of 1,892.7 ml',
      { met: true, share: 1 },
    ]);

    await it.change('cup_us', 'convert');
    expect([await it.standing(), await it.progress()]).toMatchObject(['8 of 8 cups', { met: true, share: 1 }]);
    expect(stepSize(it.tracker(), it.amounts())).toBe(1);
  });

  test('an old entry is edited in the new unit', async () => {
    const it = await openTracker('kg', WEIGHT);
    const entry = await it.type('72');
    await it.change('lb', 'convert');
    expect(it.opensAs(entry)).toEqual({ input: '158.7', unitId: 'lb' });
  });

  test.each([
    [0.5, 'mi', 1, 'km'],
    [0.1, 'lb', 0.05, 'kg'],
    [0.1, 'celsius', 0.2, 'fahrenheit'],
    [1, 'cup_us', 8, 'floz_us'],
    [330, 'ml', 0.33, 'l'],
    [0.25, 'h', 15, 'min'],
  ])('a step of %d %s is %d %s', (value, unitId, expected, toUnitId) => {
    expect(stepIn(createUnitTable([]), { value, unitId }, toUnitId)).toBeCloseTo(expected, 10);
  });
});

test('a step that was typed in another unit keeps its keys, and one of them is singular', async () => {
  const it = await openTracker('ml', {}, { step: { value: 1, unitId: 'cup_us' } });
  const [key] = tallyKeys(it.tracker(), it.amounts());
  expect(tallied(it.tracker(), '', key, it.amounts())).toBe('1 cup');
});

describe('after a scoop of 30 g becomes 20 g from now on', () => {
  async function protein() {
    const it = await openTracker('scoops', { goal: 4 });
    const oldId = it.tracker().unitId;
    await it.addUnit('tubs', 10, oldId);
    const [entry, tub] = [await it.type('2'), await it.type('1 tub')];
    await it.resize(20, 'fromNow');
    return { it, entry, tub, oldId };
  }

  test('a tub is still 10 scoops, and an old one keeps its weight', async () => {
    const { it, tub } = await protein();
    expect([it.reads(await it.type('1 tub')), it.reads(tub)]).toEqual(['10 scoops', '15 scoops']);
  });

  test('a unit that arrives measured in the old scoop says so', async () => {
    const { it, oldId } = await protein();
    const unitId = await it.addUnit('bags', 5, oldId);
    expect(describeUnit(it.context(), { unitId }).detail).toBe('5 scoops of 30 g');
  });

  test('Keep the numbers keeps the earlier entries in the total', async () => {
    const { it } = await protein();
    await it.change('time', 'keep');
    expect(await it.standing()).toBe('18 of 4 times');
  });

  test('a rename and a resize with history reach the earlier entries', async () => {
    const { it, entry, tub, oldId } = await protein();
    await act(it.store, editUnit, it.tracker().unitId, { singular: 'spoon', plural: 'spoons' });
    expect(describeUnit(it.context(), { unitId: oldId }).short).toBe('spoons of 30 g');
    await it.resize(25, 'always');
    expect([it.reads(entry), it.reads(tub)]).toEqual(['2 spoons', '10 spoons']);
  });

  test('the same size in another unit, which asks nothing, changes no history', async () => {
    const { it, entry } = await protein();
    const resize = (size) => act(it.store, editUnit, it.tracker().unitId, { size });
    await resize({ value: 0.02, unitId: 'kg' });
    await expect(resize({ value: 20, unitId: 'ml' })).rejects.toMatchObject({ key: 'units.problem.strands' });
    expect(it.reads(entry)).toBe('3 scoops');
  });

  test('an old entry is edited in today’s scoops', async () => {
    const { it, entry } = await protein();
    expect(it.opensAs(entry)).toEqual({ input: '3', unitId: it.tracker().unitId });
  });

  test('a new scoop of 30 g is another unit, whose history is its own', async () => {
    const { it, entry } = await protein();
    await act(it.store, editUnit, await it.addUnit('scoops', 30, 'g'), { size: { value: 5, unitId: 'g' } }, 'always');
    expect(it.reads(entry)).toBe('3 scoops');
  });
});

describe('fewer stars', () => {
  const stars = (value) => ({ kind: 'rating', max: { value, unitId: null } }) as const;

  test('are refused while a rating is above them', async () => {
    const it = await openTracker(null, {}, stars(5));
    await it.type('4');
    await expect(act(it.store, editTracker, it.tracker().id, stars(3))).rejects.toMatchObject({
      fields: { max: { key: 'units.problem.fewerStars', params: { highest: 4, stars: 3 } } },
    });
    expect(await act(it.store, editTracker, it.tracker().id, stars(4))).toMatchObject(stars(4));
  });

  test('that come with a merge show a higher rating without its scale', async () => {
    const it = await openTracker(null, {}, stars(5));
    const entry = await it.type('4');
    await act(it.store, mergeTrackers, (await it.add('Short', stars(3))).id, it.tracker().id);
    expect([it.reads(entry), it.reads(entry, 'es-ES')]).toEqual(['4 stars', '4 estrellas']);
  });
});
