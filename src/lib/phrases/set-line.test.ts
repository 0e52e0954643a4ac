import { beforeAll, expect, test } from 'vitest';

import { createCheckin } from '@/actions/checkins';
import { logFromOutside } from '@/actions/outside-logs';
import { planSetLink } from '@/lib/incoming/set-link';

import { openSets } from '../../../test/support/sets';
import { act } from '../../../test/support/store';

let book;
beforeAll(async () => {
  book = await openSets();
  for (const line of ['Blood pressure', 'Bench press kg x reps', 'Gym lb x reps']) await book.make(line);
  for (const id of ['spending', 'fuel', 'run', 'mood', 'migraine', 'workout']) await book.use(id);
  await book.add('Curl', { unitId: 'kg' });
  await book.add('Score');
  await book.add('Home office');
  await book.add('Water', { unitId: 'ml' });
});

test.each([
  ['bp 128/82 64', 'Blood pressure: 128/82 mmHg · 64 bpm'],
  ['blood pressure 120/80', 'Blood pressure: 120/80 mmHg'],
  ['log bp 120 / 80 mmHg', 'Blood pressure: 120/80 mmHg'],
  ['bp 128/82/64', 'Blood pressure: 128/82 mmHg · 64 bpm'],
  ['bp 128 82', 'Blood pressure: 128/82 mmHg'],
  ['blood pressure 128 over 82, pulse sixty four', 'Blood pressure: 128/82 mmHg · 64 bpm'],
  ['bp 128/82 64 yesterday 7am after coffee', 'Blood pressure: 128/82 mmHg · 64 bpm | after coffee'],
  ['bp 128/82 at the clinic', 'Blood pressure: 128/82 mmHg | at the clinic'],
  ['systolic 128/82', 'Blood pressure: 128/82 mmHg'],
  ['pulse 64', 'Pulse: 64 bpm'],
  ['bench 60kg x 8', 'Bench press: 60 kg × 8'],
  ['bench 62.5x8', 'Bench press: 62.5 kg × 8'],
  ['bench 8 x 60kg', 'Bench press: 60 kg × 8'],
  ['bench 8 reps at 60 kg', 'Bench press: 60 kg × 8'],
  ['bench 3x8 @ 60kg', 'Bench press: 3 sets of 60 kg × 8'],
  ['bench 60kg 3x8', 'Bench press: 3 sets of 60 kg × 8'],
  ['bench 60x8x3', 'Bench press: 3 sets of 60 kg × 8'],
  ['bench press 3 sets of 8 at 60 kg', 'Bench press: 3 sets of 60 kg × 8'],
  ['squat 5x5 225', 'Gym: 5 sets of Squat · 225 lb × 5'],
  ['spending 12.50 groceries', 'Spending: $12.50 · Groceries'],
  ['spent $8 on eating out', 'Spending: $8.00 · Eating out'],
  ['spending 12.50 fun birthday present', 'Spending: $12.50 · Fun | birthday present'],
  ['spent 12.50 groceries corner shop', 'Spending: $12.50 · Groceries | corner shop'],
  ['spend 12.50 groceries corner shop', 'Spending: $12.50 · Groceries | corner shop'],
  ['groceries 12.50 costco yesterday', 'Spending: $12.50 · Groceries | costco'],
  ['groceries 12.50', 'Spending: $12.50 · Groceries'],
  ['$8 eating out pizza', 'Spending: $8.00 · Eating out | pizza'],
  ['home 3', 'Home office: 3'],
  ['spending 4.50*2', 'Spending: $9.00'],
  ['fuel 10 gal $40 50300', 'Fuel stop: $40.00 · 10 gal · 50,300 mi'],
  ['fuel 50300 10 gal $40', 'Fuel stop: $40.00 · 10 gal · 50,300 mi'],
  ['fuel 10', 'Fuel: 10 gal'],
  ['run 3 mi in 28:30', 'Run: 3 mi · 28 min 30 s'],
  ['run 5 mi 2 hours ago', 'Running: 5 mi'],
  ['workout cardio 30 min 7', 'Workout: Cardio · 30 min · Effort 7'],
  ['migraine 7 2h stress no aura', 'Migraine diary: Head pain 7 · 2 h · Stress · Aura No'],
  ['mood 4 work was hard', 'Mood: 4 of 5 | work was hard'],
  ['mood 4/5', 'Mood: 4 of 5'],
  ['score 1/2', 'Score: 0.5'],
  ['score 4/5', 'Score: 0.8'],
  ['score 4.50*2', 'Score: 9'],
  ['score =120/80', 'Score: 1.5'],
  ['curl 20kg*2', 'Curl: 40 kg'],
  ['water 2 x 250ml', 'Water: 500 ml'],
])('%s → %s', (line, shown) => expect(book.preview(line)).toBe(shown));

test.each([
  ['score 120/80', /two readings/],
  ['score 120 over 80', /two readings/],
  ['curl 60kg x 8', /weight and reps/],
  ['curl 3x8 @ 60kg', /weight and reps/],
  ['bp 1280/82', /^Systolic: .*300/],
  ['bp 128/82 64 70', /“70” doesn’t fit/],
])('%s is refused', (line, reason) => expect(book.preview(line)).toMatch(reason));

test.each(['fuel stop', 'fuel eco', 'groceries'])('%s is a search', (line) =>
  expect(book.preview(line)).toBeUndefined(),
);

test.each([
  ['Expenses', 'Household spending'],
  ['Household spending', 'Amount'],
  ['Household', 'Amount'],
  ['Household budget', 'Household'],
])('an option is taken though the check-in %s or its tracker %s starts like it', async (name, amount) => {
  const home = await openSets();
  const options = ['Groceries', 'Household'].map((label) => ({ label }));
  const trackers = [await home.add(amount, { unitId: 'USD' }), await home.add('Category', { kind: 'choice', options })];
  await act(home.store, createCheckin, { name, icon: 'wallet', items: trackers.map(({ id }) => id) });
  const lines = ['household 23.99', '23.99 household', 'household 23.99 light bulbs', 'household 23.99 groceries'];
  expect(lines.map(home.preview)).toEqual([
    `${name}: $23.99 · Household`,
    `${name}: $23.99 · Household`,
    `${name}: $23.99 · Household | light bulbs`,
    `${name}: $23.99 · Groceries`,
  ]);
});

test('Spanish lines make and log a set', async () => {
  const libro = await openSets({ tag: 'es-ES' });
  await libro.make('Tensión arterial');
  await libro.use('spending');
  expect(libro.preview('tensión 128 sobre 82 pulso 64')).toMatch(/^Tensión arterial: 128\/82 mmHg · 64/);
  expect(libro.preview('gastos 12,50 supermercado')).toBe('Gastos: 12,50 € · Supermercado');
});

test('a link logs a set only with the secret and when all of it is understood', () => {
  const plan = (query, namesTracker = false) => planSetLink(query, 'key', book.format(), namesTracker);
  const numbers = ({ set }) => Object.values(set.values).map(({ value }) => value);
  expect(numbers(plan('said=bp 128/82 64&secret=key'))).toEqual([128, 82, 64]);
  expect(numbers(plan('tracker=Blood pressure&value=128/82&secret=key'))).toEqual([128, 82]);
  expect(Object.values(plan('said=bp 128/82').inputs)).toEqual(['128', '82']);
  for (const query of ['said=bp 128/82', 'said=bp 128/82&secret=guess', 'said=bp 128/82 hm&secret=key'])
    expect(plan(query).set).toBeUndefined();
  expect(plan('tracker=Fuel&value=10&secret=key', true)).toBeUndefined();
});

test('a dictated line is logged once, and one that makes no sense is kept for review', async () => {
  const [{ id }] = book.store.catalog.checkins;
  const log = { id: 'spoken', at: book.clock.now(), origin: 'voice', trackerId: id, text: '128 over 82' };
  const statusOf = async (more) => (await act(book.store, logFromOutside, { ...log, ...more })).status;
  expect([await statusOf({}), await statusOf({}), await statusOf({ id: 'other', text: 'high' })]).toEqual([
    'logged',
    'known',
    'refused',
  ]);
  expect(await book.figure('Systolic')).toBe('128/82 mmHg');
});
