import { expect, test } from 'vitest';

import { amountIn, entryValue } from '@/lib/catalog/values';
import { describeLoggedAs } from '@/lib/entries/facts';
import { localeFor } from '@/lib/text/locale';
import { describeTracker } from '@/lib/trackers/describe';
import { inventedUnit, NEW_UNIT_ID } from '@/lib/units/custom';
import { unitValues } from '@/lib/units/unit-form';
import { managedUnits } from '@/lib/units/usage';

import { act, openStore } from '../../test/support/store';
import { translatorFor } from '../../test/support/translator';
import { logEntry } from './entries';
import { createTracker, editTracker } from './trackers';
import { createUnit, deleteUnit, editUnit } from './units';

const locale = localeFor('en-US');
const grams = (value) => ({ value, unitId: 'g' });
const draft = (name, size = null) => inventedUnit(name, 'en', size).newUnit;
const names = (store) => managedUnits(store.catalog).map((unit) => unit.names.en.plural);

async function protein() {
  const store = await openStore();
  const { id, unitId } = await act(store, createTracker, {
    name: 'Protein',
    kind: 'number',
    ...inventedUnit('scoops', 'en', grams(30)),
    defaultValue: { value: 1, unitId: NEW_UNIT_ID },
  });
  const entry = await act(store, logEntry, { trackerId: id, value: 2 });
  return { store, id, unitId, entry, tracker: () => store.catalog.trackerById.get(id) };
}

test('resizing with history changes what past entries weigh', async () => {
  const { store, unitId, entry, tracker } = await protein();
  await act(store, editUnit, unitId, { size: grams(20) }, 'always');
  expect([entryValue(store.catalog, tracker(), entry), amountIn(store.catalog, entry, 'g')]).toEqual([2, 40]);
});

test('resizing from now on makes a new unit, and past entries keep their weight', async () => {
  const { store, unitId, entry, tracker } = await protein();
  await act(store, editUnit, unitId, { size: grams(20) }, 'fromNow');
  expect(tracker().unitId).not.toBe(unitId);
  expect([entryValue(store.catalog, tracker(), entry), amountIn(store.catalog, entry, 'g')]).toEqual([3, 60]);
  expect(amountIn(store.catalog, tracker().defaultValue, 'g')).toBe(20);
  expect(names(store)).toEqual(['scoops']);
});

test('units of one name are told apart by their size', async () => {
  const { store, unitId, entry, tracker } = await protein();
  await act(store, editUnit, unitId, { size: grams(20) }, 'fromNow');
  const format = { t: translatorFor(locale), locale, catalog: store.catalog };
  expect(describeTracker(format, tracker())).toBe('Scoops of 20 g');
  expect(describeLoggedAs(format, tracker(), entry)).toBe('Logged as 2 scoops of 30 g');
});

test('a new singular brings its plural along, and a new plural changes nothing else', async () => {
  const { catalog } = await openStore();
  const namesAfter = (byHand) => unitValues(draft('scoops'), byHand, { catalog, locale });
  expect(namesAfter({ singular: 'loaf' })).toMatchObject({ singular: 'loaf', plural: 'loaves' });
  expect(namesAfter({ plural: 'scoopen' })).toMatchObject({ singular: 'scoop', plural: 'scoopen' });
});

test('a size cannot go while entries need it to convert', async () => {
  const { store, id, unitId } = await protein();
  await act(store, logEntry, { trackerId: id, ...grams(45) });
  await expect(act(store, editUnit, unitId, { size: null })).rejects.toMatchObject({
    key: 'units.problem.strands',
    params: { tracker: 'Protein' },
  });
  expect(store.catalog.records.unit.get(unitId).size).toEqual(grams(30));
});

test('a unit is refused a twin and a size that makes no sense', async () => {
  const { store, unitId } = await protein();
  const refusal = (promise) => promise.catch(({ key }) => key);
  const tub = await act(store, createUnit, draft('tubs', { value: 20, unitId }));
  expect(await refusal(act(store, editUnit, unitId, { size: { value: 1, unitId: tub } }))).toBe(
    'units.problem.sizedInItself',
  );
  expect(await refusal(act(store, editUnit, unitId, { size: grams(0) }))).toBe('units.problem.sizeNotPositive');
  expect(await refusal(act(store, createUnit, draft('Scoops', grams(30))))).toBe('common.name.taken');
  await act(store, createUnit, draft('scoops', grams(5)));
  expect(names(store)).toEqual(['scoops', 'scoops', 'tubs']);
});

test('a unit cannot be deleted until the last entry in it is erased', async () => {
  const { store, id, unitId } = await protein();
  await act(store, editTracker, id, { unitId: 'g', defaultValue: null }, 'convert');
  await store.write((tx) => tx.remove('tracker', [id]));
  await expect(act(store, deleteUnit, unitId)).rejects.toMatchObject({ params: { names: 'Protein' } });
  await store.write((tx) => tx.erase('tracker', [id]));
  await act(store, deleteUnit, unitId);
  expect(names(store)).toEqual([]);
});

test('twins from two devices are listed, renamed and deleted as one', async () => {
  const store = await openStore();
  const [ours, theirs] = await act(store, (tx) => tx.createMany('unit', [draft('rows'), draft('Rows')]));
  expect(names(store)).toEqual(['rows']);
  await act(store, editUnit, ours.id, { singular: 'round', plural: 'rounds' });
  expect(store.catalog.units.conversion(theirs.id, ours.id)).toEqual({ scale: 1, offset: 0 });
  expect(names(store)).toEqual(['rounds']);
  await act(store, deleteUnit, ours.id);
  expect(names(store)).toEqual([]);
});

test('a unit that another device deleted stays while a tracker uses it', async () => {
  const { store, unitId } = await protein();
  await store.write((tx) => tx.remove('unit', [unitId]));
  expect(names(store)).toEqual(['scoops']);
});
