import fc from 'fast-check';
import { expect, test } from 'vitest';

import { editedVersion } from './edits';
import { losersIn } from './history';
import { readHistory } from './history-format';
import { MERGE_RULES } from './merge-rules';
import { mergeVersions } from './merging';
import { fieldsOf, toBody } from './version';

const TRACKER = { name: 'Weight', kind: 'number', captureStyle: 'dial', aggregation: 'avg', icon: 'scale' };
const ENTRY = { trackerId: 'weight', at: 1, utcOffset: 0, value: 70, unitId: 'kg', writtenAt: 1, origin: 'app' };
const FIELDS = {
  tracker: { ...TRACKER, color: '#000000', createdAt: 1, unitId: 'kg' },
  checkin: { name: 'Morning', icon: 'sunny', trackerIds: ['a', 'b'] },
  entry: ENTRY,
};

const whole = (type, fields, updatedAt = 10, deviceId = 'maker') => ({
  id: 'record',
  updatedAt,
  deviceId,
  deletedAt: null,
  erasure: null,
  body: toBody(type, fields),
});

const some = (fields) => fc.record(fields, { requiredKeys: [] });
const amount = fc.option(fc.record({ value: fc.nat(2), unitId: fc.constantFrom('kg', 'lb') }));
const PATCHES = {
  tracker: some({
    name: fc.constantFrom('Mass', 'Weight'),
    kind: fc.constantFrom('number', 'rating'),
    unitId: fc.constantFrom('kg', 'lb', null),
    relabelIds: fc.subarray(['r1', 'r2']),
    max: amount,
  }),
  checkin: some({ name: fc.constantFrom('Dawn', 'Morning'), trackerIds: fc.shuffledSubarray([...'abcd']) }),
  entry: some({ value: fc.nat(2), note: fc.constantFrom('x', null), deletedAt: fc.constantFrom(5, null) }),
};

test.each(Object.keys(PATCHES))('versions of a %s merge to the same text in any order, and an edit holds', (type) => {
  const device = fc.nat(3);
  const step = fc.record({ device, from: fc.option(device), patch: PATCHES[type], now: fc.nat(30) });
  const converges = (steps, shuffle) => {
    const held = Array(4).fill(whole(type, FIELDS[type]));
    const written = [held[0]];
    for (const { device, from, patch, now } of steps) {
      const { deletedAt, ...fields } = patch;
      // Device 0 runs release 1.0, which reads no newer version and writes its own whole.
      if (device === 0)
        held[0] = whole(type, { ...fieldsOf(type, held[0]), ...fields }, held[0].updatedAt + 1 + now, '0');
      else {
        const seen = mergeVersions(type, held[device], held[from ?? device]);
        held[device] = editedVersion(type, seen, patch, { now, signer: String(device) });
        expect(mergeVersions(type, seen, held[device])).toEqual(held[device]);
        expect(fieldsOf(type, held[device])).toMatchObject(fields);
      }
      written.push(held[device]);
    }
    const merge = (all) => all.reduce((a, b) => mergeVersions(type, a, b));
    const merged = merge(written);
    const halves = [0, 1].map((half) => [
      written[0],
      ...written.filter((_, index) => ((shuffle >> index) & 1) === half),
    ]);
    expect(merge([...written].reverse())).toEqual(merged);
    expect(merge(halves.map(merge))).toEqual(merged);
    expect(merge([merged, ...written])).toBe(merged);
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 12, size: 'max' }), fc.nat(), converges), {
    seed: 1,
    numRuns: 80,
  });
});

test('an entry that was never edited carries nothing more, and many edits on one device no more than one', () => {
  const logged = whole('entry', ENTRY);
  const edit = (version, value) => editedVersion('entry', version, { value }, { now: 100 + value, signer: 'phone' });
  const often = [71, 72, 73, 74].reduce(edit, logged);
  expect(often.body.length).toBe(edit(logged, 71).body.length);
  expect(often.body.length - logged.body.length).toBeLessThan(110);
});

test('a history that is garbled, or holds values that are not valid, spoils no record', () => {
  const noted = editedVersion('entry', whole('entry', ENTRY), { note: 'ours' }, { now: 20, signer: 'phone' });
  const edits = [
    { at: 30, by: 'other', values: { value: 'seventy' } },
    { at: 25, by: 'third' },
  ];
  for (const _edits of [null, 7, { at: 10, by: 'maker', parts: { value: { over: [], edits } } }]) {
    const merged = mergeVersions('entry', noted, whole('entry', { ...ENTRY, value: 71, _edits }, 30, 'other'));
    expect(fieldsOf('entry', merged).value).toBe(71);
  }
});

test('an edit that the user could not see leaves a lost unit and its limit for review', () => {
  const made = whole('tracker', { ...FIELDS.tracker, max: { value: 2, unitId: 'kg' } });
  const edit = (version, patch, now, signer) => editedVersion('tracker', version, patch, { now, signer });
  const inPounds = edit(made, { unitId: 'lb', max: { value: 5, unitId: 'lb' } }, 20, 'phone');
  const inStone = edit(made, { unitId: 'st', formerUnitIds: ['kg'], max: { value: 1, unitId: 'st' } }, 30, 'laptop');
  const merged = mergeVersions('tracker', inPounds, inStone);
  const lostIn = (version) => losersIn(readHistory('tracker', MERGE_RULES.tracker, version)).map(({ part }) => part);

  expect(lostIn(merged).sort()).toEqual(['kind', 'max']);
  for (const signer of ['laptop', 'phone'])
    expect(lostIn(edit(merged, { formerUnitIds: [] }, 40, signer)).sort()).toEqual(['kind', 'max']);
  expect(lostIn(edit(merged, { unitId: 'g', max: null }, 40, 'laptop'))).toEqual([]);
});
