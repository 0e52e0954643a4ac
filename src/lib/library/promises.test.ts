import { expect, test } from 'vitest';

import { logSession } from '@/actions/sessions';
import { trackersOf } from '@/lib/checkins/checkins';
import { holdsText, isLoggable } from '@/lib/kinds';
import { readValues } from '@/lib/phrases/log-values';
import { dayFromDate, noonOf } from '@/lib/time/days';

import { openSets } from '../../../test/support/sets';
import { act } from '../../../test/support/store';
import { TEMPLATES } from './index';

const alternately =
  (...rows) =>
  (day) =>
    rows[(day - 1) % rows.length];
const weekly = (rowOf) => (day) => day % 7 === 1 && rowOf((day - 1) / 7);

/**
 * For each template: what is filled in on each of 1 to 28 October, in the form's order, and what must come of it. A name
 * is that tracker's figure for the month, "A by B" the top row of a split, and "A now" a formula's latest result.
 */
const MONTHS = {
  migraine: [
    weekly((week) => (week % 2 ? '4|2|Weather|no|no' : '8|6|Stress|yes|yes')),
    {
      'Head pain by Likely trigger': 'Stress · 8 · 2 entries',
      'Attack length': '16 h',
      'Days since a migraine now': '6 days',
    },
  ],
  'blood-pressure': [
    alternately('140|90|70', '120|80|60'),
    { Systolic: '130/85 mmHg', Pulse: '65 bpm', 'Pulse pressure': '45 mmHg' },
  ],
  sleep: [
    alternately('8|5|0|no', '6|2|3|yes'),
    { Sleep: '7 h', 'Sleep quality by Late caffeine': 'No · 5 of 5 · 14 entries' },
  ],
  'blood-sugar': [
    alternately('90|Fasting', '150|After a meal|60|4'),
    { 'Glucose by Reading taken': 'After a meal · 150 mg/dL · 14 entries', Insulin: '56 IU' },
  ],
  cycle: [
    (day) => (day <= 4 ? `${day === 1 ? 'yes' : 'no'}|Heavy|6|2` : 'no|None|0|4'),
    { 'Cramps by Flow': 'Heavy · 6 · 4 entries', 'Days since period began now': '27 days' },
  ],
  asthma: [
    (day) => (day > 21 ? '350|4|7|yes' : '450|0|1|no'),
    { 'Peak flow': '425 L/min', 'Rescue inhaler by Woken by coughing': 'Yes · 28 puffs · 100%' },
  ],
  mood: [
    alternately('2|2|8|Work', '5|4|2|Friends'),
    { 'Stress by On my mind': 'Work · 8 · 14 entries', 'Mood by On my mind': 'Friends · 5 of 5 · 14 entries' },
  ],
  journal: [alternately('A walk|Sun|blue'), { 'Best moment': '28 entries', 'Color of the day': '28 entries' }],
  meditation: [
    alternately('10|Breath|3', '20|Body scan|5'),
    { 'Time meditating': '7 h', 'Calm afterward by Practice': 'Body scan · 5 of 5 · 14 entries' },
  ],
  workout: [
    alternately('Strength|45|8', 'Yoga|15|3'),
    { 'Workout time by Workout type': 'Strength · 10 h 30 min · 75%', Effort: '5.5' },
  ],
  run: [alternately('3|28:30|5', '10||8'), { Pace: '9:30 min/mi', Running: '182 mi' }],
  'weigh-in': [weekly((week) => `${180 - week * 2}|34|22`), { Weight: '177 lb', Waist: '34 in', 'Body fat': '22%' }],
  eating: [
    alternately('8|5|70|0', '6|3|50|1'),
    { 'Fruit and vegetables': '112 servings', Protein: '1,680 g', Alcohol: '14 drinks' },
  ],
  fuel: [
    weekly((week) => `40|10|${50_000 + week * 400}`),
    { 'Price per unit': '4.00 $/gal', 'Fuel economy': '40.0 mi/gal', 'Cost per distance': '0.10 $/mi' },
  ],
  charging: [
    weekly((week) => (week % 2 ? '30|50|Fast' : '10|50|Home')),
    {
      'Charging cost by Charger': 'Fast · $60.00 · 75%',
      'Price per kWh': '0.40 $/kWh',
      'Price per kWh now': '0.60 $/kWh',
    },
  ],
  spending: [
    alternately('85|Groceries', '5|Eating out', '5|Eating out', '5|Eating out'),
    { Spent: '$700.00', 'Spent by Expense category': 'Groceries · $595.00 · 85%' },
  ],
  'month-end': [(day) => day === 28 && '4000|3000', { 'Left over': '$1,000.00', 'Savings rate': '25%' }],
  baby: [
    alternately('15', '|4', '||Wet', '|||60'),
    { Nursing: '1 h 45 min', Bottle: '28 fl oz', Diaper: '7 entries', Nap: '7 h' },
  ],
  growth: [
    weekly((week) => `${30 + week}|22|${week === 3 ? 'First steps' : ''}`),
    { 'Child’s height': '31.5 in', Milestone: '1 entry' },
  ],
  pet: [
    alternately('30|Ate it all|yes', '15|Left some|no'),
    { 'Walk and play': '10 h 30 min', 'Pet’s medicine': '14 times' },
  ],
  garden: [
    weekly((week) => `${week < 3 ? 'yes' : 'no'}|0.5|2|4`),
    { Rainfall: '2 in', Harvest: '8 lb', 'Days since watering now': '13 days' },
  ],
  meters: [weekly((week) => `${9000 + week * 70}|${400 + week}|${100 + week}`), { 'Electricity meter': '210 kWh' }],
  reading: [
    alternately('20|30|A good line', '10|15'),
    { 'Pages read': '420 pages', 'Worth remembering': '14 entries' },
  ],
  study: [
    alternately('60|Reading|2', '30|Flashcards|5'),
    { 'Study time': '21 h', 'Focus by Study method': 'Flashcards · 5 of 5 · 14 entries' },
  ],
  language: [
    alternately('30|5|Listening', '10|0|Speaking'),
    { 'New words': '70 words', 'Language time by Skill practiced': 'Listening · 7 h · 75%' },
  ],
  writing: [alternately('500|45|4'), { 'Words written': '14,000 words' }],
  shift: [alternately('8|200', '4'), { 'Hourly earnings': '25.00 $/h', 'Hours worked': '168 h' }],
  music: [(day) => `30|${80 + day}|Minuet`, { 'Practice time': '14 h', Tempo: '95 bpm' }],
};

// What these two promise is a goal and a dose interval, which are tested with those.
const TESTED_WITH_GOALS = ['quitting', 'sick-day'];

test('every template has its month', () => {
  expect([...Object.keys(MONTHS), ...TESTED_WITH_GOALS].sort()).toEqual(TEMPLATES.map(({ id }) => id).sort());
});

test.each(Object.entries(MONTHS))('a month of %s does what its description promises', async (id, [rowOn, promised]) => {
  const book = await openSets();
  const checkin = await book.use(id);
  const trackers = trackersOf(book.store.catalog, checkin).filter(isLoggable);
  for (let day = 1; day <= 28; day++) {
    if (!rowOn(day)) continue;
    const answers = rowOn(day)
      .split('|')
      .flatMap((text, place) => {
        const tracker = trackers[place];
        return text
          ? [[tracker.id, holdsText(tracker) ? { text } : readValues(tracker, [text], book.format())[0]]]
          : [];
      });
    await act(book.store, logSession, checkin.id, {
      values: Object.fromEntries(answers),
      moment: noonOf(dayFromDate(2026, 10, day), book.clock),
    });
  }

  for (const asked of Object.keys(promised)) {
    const [, amount, by] = /^(.+?) by (.+)$/.exec(asked) ?? [];
    const shown = by
      ? (await book.split(amount, by))[0]
      : await (asked.endsWith(' now') ? book.latest(asked.slice(0, -4)) : book.figure(asked));
    expect.soft(shown, asked).toBe(promised[asked]);
  }
});
