import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { adopt } from '@/actions/adopt';
import { editCheckin } from '@/actions/checkins';
import { recordOwnership } from '@/actions/purchases';
import { logSession } from '@/actions/sessions';
import { createTracker, editTracker } from '@/actions/trackers';
import { calculationOf } from '@/lib/formulas/calculation';
import { formulaText } from '@/lib/formulas/text';
import { accessTo } from '@/lib/purchases';
import { localeFor } from '@/lib/text/locale';
import { Problem } from '@/lib/text/problem';

import { act, openStore } from '../../test/support/store';
import { checkinFileOf, readCheckinFile } from './checkin-file';

const VERSION_1 = readFileSync('test/fixtures/checkin-v1.notchbook', 'utf8');

function read(content) {
  const bytes = Buffer.from(content);
  return readCheckinFile({ name: 'shared.notchbook', mimeType: '', size: bytes.length, read: async () => bytes });
}

function withPart(path, value) {
  const file = JSON.parse(VERSION_1);
  const names = path.split('.');
  names.slice(0, -1).reduce((part, name) => part[name], file)[names.at(-1)] = value;
  return JSON.stringify(file);
}

const open = async (store, content: string | Uint8Array = VERSION_1, wishes?) =>
  act(store, adopt, { definition: await read(content), wishes });
const names = ({ catalog }) => catalog.trackers.map(({ name }) => name);
const lastFormula = ({ catalog }) =>
  formulaText({ catalog, locale: localeFor('en-US') }, catalog.trackers.at(-1).formula);

test('a file of format version 1 opens, and its formula spends the free try', async () => {
  const store = await openStore();
  const checkin = await open(store);
  const { trackers, units } = store.catalog;
  expect(checkin).toMatchObject({ name: 'Café run', icon: 'cafe', trackerIds: trackers.map(({ id }) => id) });
  expect(trackers).toMatchObject([
    { name: 'Coffee', unitId: 'EUR', goal: { value: 20, direction: 'atMost', per: 'week' } },
    { name: 'Espresso', captureStyle: 'tally', max: { value: 6, unitId: trackers[1].unitId } },
    { name: 'Milk', options: ['None', 'Whole', 'Oat'].map((label) => ({ label })) },
    { name: 'Price per shot' },
  ]);
  expect(units.conversion(trackers[1].unitId, 'ml')?.scale).toBe(30);
  expect(lastFormula(store)).toBe('[Coffee] ÷ [Espresso]');
  expect(accessTo(store.catalog, 'calculated')).toBe('locked');
});

test('opened again, names are numbered, formulas follow the copies, and the gates hold', async () => {
  const store = await openStore();
  await open(store);
  await expect(open(store)).rejects.toThrow('purchases.locked.calculated');
  await act(store, recordOwnership, 'play', ['calculated']);
  expect((await open(store)).name).toBe('Café run (2)');
  expect(lastFormula(store)).toBe('[Coffee (2)] ÷ [Espresso (2)]');
  expect(store.catalog.records.unit.size).toBe(1);

  await expect(open(store)).rejects.toThrow('purchases.locked.unlimited');
  await open(store, VERSION_1, new Map([['tracker-2', { leftOut: true }]]));
  expect(names(store).slice(8)).toEqual(['Coffee (3)', 'Milk (3)']);
});

test('a file carries inputs and the units that formulas were written in, and nothing private', async () => {
  const [sender, receiver] = [await openStore(), await openStore()];
  const {
    id,
    trackerIds: [coffee, espresso, , price],
  } = await open(sender);
  await act(sender, logSession, id, { values: { [coffee]: { value: 4.75 } }, note: 'Secret' });
  await act(sender, editTracker, espresso, { unitId: 'ml', captureLocation: true, hidden: true, group: 'Secret' });
  const checkin = await act(sender, editCheckin, id, { items: [price, coffee] });

  const { name, bytes } = checkinFileOf(sender.catalog, checkin);
  expect(name).toBe('Café run.notchbook');
  expect(Buffer.from(bytes).toString()).not.toMatch(
    new RegExp(`Secret|4\\.75|captureLocation|${coffee}|${sender.deviceId}`),
  );
  const added = await open(receiver, bytes);
  const { catalog } = receiver;
  expect(names(receiver)).toEqual(['Coffee', 'Espresso', 'Price per shot']);
  expect(added.trackerIds).toEqual([catalog.trackers[2].id, catalog.trackers[0].id]);
  // €6 for 60 ml is still €3 a shot.
  expect(calculationOf(catalog, catalog.trackers[2]).run(({ tracker }) => (tracker.unitId === 'ml' ? 60 : 6))).toBe(3);
});

test('a formula over a connected tracker stays out of the file', async () => {
  const store = await openStore();
  await act(store, recordOwnership, 'play', ['calculated']);
  const { id, trackerIds } = await open(store);
  const items = await act(store, (tx) =>
    tx.create('tracker', { ...store.catalog.trackers[0], name: 'Steps', kind: 'connected' }),
  );
  const double = await act(store, createTracker, {
    name: 'Double',
    kind: 'calculated',
    formula: `[${items.id}||0|connected] * 2`,
  });
  const checkin = await act(store, editCheckin, id, { items: [trackerIds[0], double.id] });
  expect((await read(checkinFileOf(store.catalog, checkin).bytes)).trackers).toMatchObject([{ name: 'Coffee' }]);
});

test('names arrive on one line, without control characters', async () => {
  expect((await read(withPart('trackers.0.name', 'Iced\r\ncoffee\0'))).trackers[0].name).toBe('Iced coffee');
});

test('capture toggles arrive off, whatever the file says', async () => {
  const store = await openStore();
  await open(store, withPart('trackers.0.captureLocation', true));
  expect(store.catalog.trackers[0].captureLocation).toBe(false);
});

test.each([
  ['empty', ' \n'],
  ['foreign', 'tracker,timestamp,value'],
  ['foreign', '{"name": "package"}'],
  ['foreign', 'null'],
  ['cutShort', VERSION_1.slice(0, 400)],
  ['newer', '{"format": "notchbook-checkin", "version": 2}'],
  ['tooLarge', VERSION_1 + ' '.repeat(1e6)],
])('a file that is %s says so', async (fault, content) => {
  await expect(read(content)).rejects.toThrow(`checkins.file.${fault}`);
});

test.each<[string, unknown]>([
  ['version', '1'],
  ['checkin.name', ' '],
  ['checkin.trackerIds', ['tracker-1', 'missing']],
  ['checkin.trackerIds', ['tracker-5']],
  ['trackers.0.name', 'milk'],
  ['trackers.0.kind', 'connected'],
  ['trackers.0.color', 'red'],
  ['trackers.0.unitId', 'parsec'],
  ['trackers.0.step', { value: 0, unitId: 'EUR' }],
  ['trackers.1.id', 'tracker-1'],
  ['trackers.2.options', ['Only']],
  ['trackers.3.formula', '[tracker-5||0] + 1'],
  ['trackers.3.formula', 'alert(1)'],
  ['units.0.id', 'kg'],
  ['units.0.size', { value: 2, unitId: 'unit-3' }],
])('damage at %s is named (%j)', async (part, value) => {
  await expect(read(withPart(part, value))).rejects.toMatchObject({ key: 'checkins.file.damaged', params: { part } });
});

test('a mangled file is either refused with a reason, or can be added and shared on', async () => {
  const pathsIn = (part, path) => [
    path,
    ...(typeof part === 'object' ? Object.keys(part).flatMap((name) => pathsIn(part[name], `${path}.${name}`)) : []),
  ];
  const paths = Object.entries(JSON.parse(VERSION_1)).flatMap(([name, part]) => pathsIn(part, name));
  const nearMisses = fc.constantFrom(
    undefined,
    null,
    0,
    -1,
    1e300,
    '',
    'ml',
    'unit-3',
    'tracker-5',
    'rating',
    'choice',
    'calculated',
    '__proto__',
    'new-unit',
    'a\0b',
  );
  const replaced = fc
    .tuple(fc.constantFrom(...paths), fc.oneof(nearMisses, fc.jsonValue()))
    .map(([path, value]) => withPart(path, value));
  const spliced = fc
    .tuple(fc.nat(VERSION_1.length), fc.nat(8), fc.string({ unit: 'binary', maxLength: 3 }))
    .map(([at, cut, text]) => VERSION_1.slice(0, at) + text + VERSION_1.slice(at + cut));
  await fc.assert(
    fc.asyncProperty(fc.oneof(replaced, spliced), async (content) => {
      const definition = await read(content).catch((error) => void expect(error).toBeInstanceOf(Problem));
      if (!definition) return;
      const store = await openStore();
      const checkin = await act(store, adopt, { definition });
      expect((await read(checkinFileOf(store.catalog, checkin).bytes)).checkin.trackerIds).toHaveLength(
        definition.checkin.trackerIds.length,
      );
    }),
    { seed: 7, numRuns: 600 },
  );
});
