import { sum } from 'd3-array';
import { expect, test } from 'vitest';

import { editTracker } from '@/actions/trackers';
import { amountIn } from '@/lib/catalog/values';

import { importAfresh } from '../../../../test/support/importing';
import { act } from '../../../../test/support/store';

async function column(header, cells, options) {
  const rows = cells.split(' ').map((cell, place) => `2025-12-${10 + place};${cell}`);
  const result = await importAfresh([`Date;${header}`, ...rows].join('\n'), options);
  const [tracker] = result.trackers;
  const total = sum(
    result.plan.additions,
    ({ value, unit }) => amountIn(result.store.catalog, { value, ...unit }, tracker.unitId) ?? value,
  );
  return { ...result, tracker, total };
}

test.each([
  ['Duration (mm:ss)', '25:30 52:10 17:20', 'Duration', 95, 'min', []],
  ['Duration [min:sec]', '22:30 48:00:00', 'Duration', 70.5, 'min', []],
  ['Duration (min)', '1:30', 'Duration', 1.5, 'min', []],
  ['Sleep (h:mm)', '7:30', 'Sleep', 7.5, 'h', []],
  ['Sueño hh:mm', '07:30 08:00', 'Sueño', 15.5, 'h', []],
  ['Ride (h:mm:ss)', '1:02:30 0:30:00', 'Ride', 92.5, 'min', []],
  ['Duration', '25:30 52:10 17:20', 'Duration', 95, 'min', ['clock min']],
  ['Duration', '1:30 0:45', 'Duration', 2.25, 'h', ['clock h']],
  ['Duration', '59:30 1:00:30', 'Duration', 120, 'min', ['clock min']],
  ['Duration', '45m 50m 1h5m', 'Duration', 160, 'min', []],
  ['Time', '22:30 23:10 48:20', 'Time', 94, 'min', ['clock min']],
])('"%s" over %s is %s, %d %s in all', async (header, cells, name, total, unitId, asked) => {
  expect(await column(header, cells)).toMatchObject({
    tracker: { name, unitId },
    total: expect.closeTo(total),
    asked,
    errors: [],
  });
});

test('the answer about a duration goes for every row', async () => {
  const [{ id }] = (await column('Duration', '25:30 52:10 17:20')).plan.questions;
  expect(await column('Duration', '25:30 52:10 17:20', { answers: { [id]: 'h' } })).toMatchObject({
    tracker: { unitId: 'h' },
    total: expect.closeTo(95),
  });
});

test.each([
  ['Steps', '3000 3500 4000 4500 5000 5500 6000 6500', false, ['meter amounts']],
  ['Electricity (kWh)', '12000 12250 12510', true, ['meter readings']],
  ['Odometer (km)', '120450 121102', true, []],
  ['Odometer (km)', '450 310 520 280 300', false, ['meter amounts']],
  ['Run (km)', '5 6 7 8', false, []],
])('"%s" over %s is a meter: %s', async (header, cells, meter, asked) => {
  expect(await column(header, cells)).toMatchObject({ tracker: { meter }, asked });
});

test.each([
  ['Mood', '3 5', { kind: 'rating', max: { value: 5 } }],
  ['Mood', '3 9', { kind: 'rating', max: { value: 10 } }],
  ['Mood', '35 80', { kind: 'number', aggregation: 'avg', max: null }],
  ['Mood', 'calm sad', { kind: 'choice' }],
  ['Pain', '0 7', { kind: 'number', aggregation: 'avg', max: { value: 10 } }],
  ['Floss', '1 1', { kind: 'yesno' }],
  ['Floss', '1 2', { kind: 'number' }],
  ['Bedtime', '23:10 00:30', { kind: 'time' }],
  ['Hora de acostarse (hh:mm)', '23:10', { kind: 'time' }],
  ['Pulse', '66', { unitId: 'bpm', aggregation: 'avg' }],
  ['Sleep', '7.5', { unitId: 'h' }],
  ['Sleep', '450', { unitId: 'min' }],
  ['Temperature', '36.6', { unitId: 'celsius' }],
  ['Glucose', '5.4', { unitId: 'mmoll' }],
  ['Zorp', '2.5', { unitId: null, aggregation: 'sum' }],
])('"%s" over %s makes %j', async (header, cells, tracker) => {
  expect(await column(header, cells)).toMatchObject({ tracker, errors: [] });
});

test('a unit that only the region suggests is asked about', async () => {
  const { asked, plan } = await column('Weight', '172.4');
  expect(asked).toEqual(['unit lb']);
  expect((await column('Weight', '72.4', { answers: { [plan.questions[0].id]: 'kg' } })).entries).toEqual([
    'Weight | 2025-12-10 12:00 | 72.4 kg',
  ]);
});

test('a choice with one option in the file gets a second, so that it can be saved', async () => {
  const { store, tracker } = await column('Category', 'food Food');
  const options = tracker.options.map(({ id, label }) => ({ saved: { id, label }, label }));
  expect((await act(store, editTracker, tracker.id, { options })).options).toMatchObject([
    { label: 'Food' },
    { label: 'Other' },
  ]);
});
