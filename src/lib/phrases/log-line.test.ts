import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { checkedEntry } from '@/actions/entries';
import { recordOwnership } from '@/actions/purchases';
import { createTracker, type TrackerDraft } from '@/actions/trackers';
import { localeFor } from '@/lib/text/locale';
import { dayOf, momentNow, wallTime } from '@/lib/time/days';

import { FakeClock } from '../../../test/fakes/clock';
import { act, openStore } from '../../../test/support/store';
import { translatorFor } from '../../../test/support/translator';
import { describeLogReading, loadDateReader, readLogLine } from './log-line';

const number = (name, unitId, more = {}): TrackerDraft => ({ name, kind: 'number', unitId, ...more });
const plain = (value) => ({ value, unitId: null });
const options = (...labels) => labels.map((label) => ({ label }));

const TRACKERS: Record<string, TrackerDraft[]> = {
  en: [
    number('Water', 'cup_us', { defaultValue: { value: 1, unitId: 'cup_us' } }),
    number('Weight', 'kg'),
    number('Running', 'km'),
    number('Sleep', 'h'),
    number('Coffee', 'USD'),
    number('Coffee beans', 'g'),
    number('Height', 'cm'),
    number('Push-ups', null),
    number('Room 12', null),
    number('Blood sugar', null),
    number('Pain', null, { min: plain(0), max: plain(10) }),
    number('Whisky', 'ml', { hidden: true }),
    { name: 'Took meds?', kind: 'yesno' },
    { name: 'Mood', kind: 'rating' },
    { name: 'Trigger', kind: 'choice', options: options('Stress', 'Red wine', 'Screens') },
    { name: 'Outfit', kind: 'color' },
    { name: 'Journal', kind: 'note' },
  ],
  es: [
    number('Gasolina', 'l'),
    number('Sueño', 'h'),
    number('Agua', 'ml'),
    { name: '¿Pastilla?', kind: 'yesno' },
    { name: 'Ánimo', kind: 'rating' },
    { name: 'Ropa', kind: 'color' },
  ],
};

// A Wednesday.
const EVENING = '2026-10-28T20:00:00-04:00';
const SMALL_HOURS = '2026-10-28T01:30:00-04:00';

async function setUp(tag) {
  const locale = localeFor(tag);
  const store = await openStore({ locale: tag });
  await act(store, recordOwnership, 'apple', ['unlimited']);
  for (const draft of TRACKERS[locale.language]) await act(store, createTracker, draft);
  const shared = { t: translatorFor(locale), locale, dates: await loadDateReader() };
  const contextAt = (now = EVENING, dayStart = 0) => ({
    ...shared,
    catalog: { ...store.catalog, dayStart },
    clock: new FakeClock(now),
  });

  /** Each reading as "tracker | value | time | note", or "tracker ! reason". */
  const read = (line, now = EVENING, dayStart = 0) => {
    const context = contextAt(now, dayStart);
    const calendar = { today: dayOf(momentNow(context.clock), dayStart), dayStart, weekStart: 0 };
    return readLogLine(line, context)
      .map((reading) => {
        const { tracker, entry, problem } = reading;
        if (problem) return `${tracker.name} ! ${context.t(problem.key, problem.params)}`;
        const time = entry.moment && new Date(wallTime(entry.moment)).toISOString().slice(0, 16).replace('2026-', '');
        const { value } = describeLogReading(context, reading, calendar);
        return [tracker.name, value, time?.replace('T', ' '), entry.note].filter(Boolean).join(' | ');
      })
      .join(' OR ');
  };
  return { store, contextAt, read };
}

const english = await setUp('en-US');
const spanish = await setUp('es-ES');

describe('a line in English', () => {
  test.each([
    ['water 2', 'Water | 2 cups'],
    ['  WATER   1 1/2 ', 'Water | 1.5 cups'],
    ['water: 500 ml after the gym', 'Water | 2.11 cups | after the gym'],
    ['water +2', 'Water | 2 cups'],
    ['water 2 - With Lemon', 'Water | 2 cups | With Lemon'],
    ['2 cups of water', 'Water | 2 cups'],
    ['yesterday water 3', 'Water | 3 cups | 10-27 12:00'],
    ['water yesterday', 'Water | 1 cup | 10-27 12:00'],
    ['water 2 hours ago', 'Water | 1 cup | 10-28 18:00'],
    ['w 2', 'Water | 2 cups OR Weight | 2 kg'],
    ['w 72 kg', 'Weight | 72 kg OR Water ! Can’t convert kilograms to cups.'],
    ['t yes', 'Took meds? | Yes'],
    ['p 11', 'Push-ups | 11 OR Pain ! Enter a value from 0 to 10.'],
    ['whisky 40', 'Whisky | 40 ml'],
    ['run 5 km yesterday 7am', 'Running | 5 km | 10-27 07:00'],
    ['run yesterday 5k at 7am', 'Running | 5 km | 10-27 07:00'],
    ['run 5 in the park after work', 'Running | 5 km | in the park after work'],
    ['run 5 km in 25 min', 'Running | 5 km | in 25 min'],
    ['run 5 km 25 min', 'Running | 5 km | 25 min'],
    ['pain 4 for 3 days', 'Pain | 4 | for 3 days'],
    ['log water 2 and a half', 'Water | 2.5 cups'],
    ['water two', 'Water | 2 cups'],
    ['Two cups of water', 'Water | 2 cups'],
    ['water two and a half', 'Water | 2.5 cups'],
    ['sleep three quarters of an hour', 'Sleep | 45 min'],
    ['pushups 2 hundred', 'Push-ups | 200'],
    ['water half a cup', 'Water | 0.5 cups'],
    ['water a cup and a half', 'Water | 1.5 cups'],
    ['water two hours ago', 'Water | 1 cup | 10-28 18:00'],
    ['water three an hour ago', 'Water | 3 cups | 10-28 19:00'],
    ['weight seventy-two point zero five', 'Weight | 72.05 kg'],
    ['pushups a hundred and twenty five', 'Push-ups | 125'],
    ['pushups two thousand three hundred', 'Push-ups | 2,300'],
    ['sleep seven hours twenty minutes', 'Sleep | 7 h 20 min'],
    ['pain zero', 'Pain | 0'],
    ['pain seven out of ten', 'Pain | 7'],
    ['pain seven two pills', 'Pain | 7 | two pills'],
    ['pain 7 one pill', 'Pain | 7 | one pill'],
    ['mood four stars', 'Mood | 4 of 5'],
    ['run 5 morning jog', 'Running | 5 km | morning jog'],
    ['height 5 ft 11 in barefoot', 'Height | 180.34 cm | barefoot'],
    ['sleep 7:15', 'Sleep | 7 h 15 min'],
    ['sleep 7h 2 hours ago', 'Sleep | 7 h | 10-28 18:00'],
    ['coffee $4.50*2', 'Coffee | $9.00'],
    ['coffee beans 18', 'Coffee beans | 18 g'],
    ['pushups 20', 'Push-ups | 20'],
    ['push ups 20', 'Push-ups | 20'],
    ['room 12 3', 'Room 12 | 3'],
    ['room 1', 'Room 12 | 1'],
    ['bs 95', 'Blood sugar | 95'],
    ['pain 7/10', 'Pain | 7'],
    ['pain 7, 2 pills', 'Pain | 7 | 2 pills'],
    ['run 5 km with Ana yesterday', 'Running | 5 km | 10-27 12:00 | with Ana'],
    ['run 5 km con Ana, ayer a las 19:30', 'Running | 5 km | 10-27 19:30 | con Ana'],
    ['pain 7 still there since last night', 'Pain | 7 | still there since last night'],
    ['pain 7 worse than yesterday', 'Pain | 7 | worse than yesterday'],
    ['meds no', 'Took meds? | No'],
    ['took meds y with food', 'Took meds? | Yes | with food'],
    ['meds at 8am', 'Took meds? | Yes | 10-28 08:00'],
    ['mood 4 stars', 'Mood | 4 of 5'],
    ['mood 4/5 sun was out', 'Mood | 4 of 5 | sun was out'],
    ['mood *** may be tired', 'Mood | 3 of 5 | may be tired'],
    ['trigger red wine two glasses', 'Trigger | Red wine | two glasses'],
    ['trigger wine', 'Trigger | Red wine'],
    ['trigger s', 'Trigger | Stress OR Trigger | Screens'],
    ['outfit sky blue', 'Outfit | Sky blue'],
    ['outfit #F80 scarf', 'Outfit | #FF8800 | scarf'],
    ['journal Today was 10/10', 'Journal | Today was 10/10'],
    ['journal yesterday: Long walk', 'Journal | Long walk | 10-27 12:00'],
  ])('%s', (line, expected) => expect(english.read(line)).toBe(expected));

  test.each([
    ['pain 11', 'Pain ! Enter a value from 0 to 10.'],
    ['pain eleven', 'Pain ! Enter a value from 0 to 10.'],
    ['pain a bit worse', 'Pain ! “a” isn’t a number.'],
    ['weight five miles', 'Weight ! Can’t convert miles to kilograms.'],
    ['pain -1', 'Pain ! Enter a value from 0 to 10.'],
    ['weight 5 miles', 'Weight ! Can’t convert miles to kilograms.'],
    ['weight abc', 'Weight ! “abc” isn’t a number.'],
    ['weight 1e999', 'Weight ! That number is too large.'],
    ['weight 72 +', 'Weight ! That sum is missing a number or a sign.'],
    ['weight 72 5', 'Weight ! That sum is missing a number or a sign.'],
    ['weight yesterday', 'Weight ! Enter a value.'],
    ['mood 6', 'Mood ! Choose a rating from 1 to 5.'],
    ['trigger cheese', 'Trigger ! Choose an option.'],
  ])('%s is refused', (line, expected) => expect(english.read(line)).toBe(expected));

  test.each([
    ['water 2 tomorrow', 'Water | 2 cups | 10-29 12:00'],
    ['water 2 today 11pm', 'Water | 2 cups | 10-28 23:00'],
  ])('%s is in the future', (line, expected) => expect(english.read(line)).toBe(expected));

  test.each([
    '',
    'water',
    'coffee beans',
    'room 12',
    '2',
    'tea 2',
    'new tracker',
    'show hidden',
    'log water',
    'log journal',
  ])('“%s” logs nothing', (line) => expect(english.read(line)).toBe(''));
});

describe('a line in Spanish', () => {
  test.each([
    ['gasolina 42,5 l ayer', 'Gasolina | 42,5 L | 10-27 12:00'],
    ['sueno 7h30', 'Sueño | 7 h 30 min'],
    ['sueño 7 horas y media', 'Sueño | 7 h 30 min'],
    ['agua 1.500', 'Agua | 1.500 ml'],
    ['2 litros de agua', 'Agua | 2.000 ml'],
    ['pastilla sí anoche con la cena', '¿Pastilla? | Sí | 10-27 22:00 | con la cena'],
    ['agua dos', 'Agua | 2 ml'],
    ['agua doscientos cincuenta', 'Agua | 250 ml'],
    ['sueño 7 horas y cuarto', 'Sueño | 7 h 15 min'],
    ['sueño 8 horas menos cuarto', 'Sueño | 7 h 45 min'],
    ['agua un cuarto de litro', 'Agua | 250 ml'],
    ['medio litro de agua', 'Agua | 500 ml'],
    ['agua un litro y medio', 'Agua | 1.500 ml'],
    ['gasolina cuarenta y dos coma cinco ayer', 'Gasolina | 42,5 L | 10-27 12:00'],
    ['gasolina veintitrés con descuento', 'Gasolina | 23 L | con descuento'],
    ['sueño siete horas y media', 'Sueño | 7 h 30 min'],
    ['animo una estrella', 'Ánimo | 1 de 5'],
    ['animo 4 de 5', 'Ánimo | 4 de 5'],
    ['ropa marron', 'Ropa | Marrón'],
    ['agua 250 mañana', 'Agua | 250 ml | 10-29 12:00'],
  ])('%s', (line, expected) => expect(spanish.read(line)).toBe(expected));
});

describe('figures with a space between them', () => {
  const oneOrTwo = 'Running ! “5 400” could be one number or two. Write 5400, or 5 × 400.';

  test.each([
    ['running 5 400m', oneOrTwo],
    ['running 5 400m on the track', oneOrTwo],
    ['running 5 x 400m', 'Running | 2 km'],
    ['running 5 × 400m', 'Running | 2 km'],
    ['running 5, 400m uphill', 'Running | 5 km | 400m uphill'],
    ['running 10 000 m', 'Running | 10 km'],
  ])('%s', (line, expected) => expect(english.read(line)).toBe(expected));

  test('are one number where thousands are written that way', async () => {
    expect((await setUp('fr-FR')).read('running 5 400m')).toBe('Running | 5,4 km');
  });
});

describe('the time in a line', () => {
  test.each([
    ['now', '10-28 20:00'],
    ['today', '10-28 20:00'],
    ['at 7', '10-28 19:00'],
    ['at 9', '10-28 09:00'],
    ['@ 07:30', '10-28 07:30'],
    ['7 a.m.', '10-28 07:00'],
    ['at noon', '10-28 12:00'],
    ['this morning', '10-28 08:00'],
    ['at 7 in the morning', '10-28 07:00'],
    ['tonight', '10-28 20:00'],
    ['last night', '10-27 22:00'],
    ['last night at 2', '10-28 02:00'],
    ['last night 1am', '10-28 01:00'],
    ['yesterday evening', '10-27 19:00'],
    ['the day before yesterday', '10-26 12:00'],
    ['20 min ago', '10-28 19:40'],
    ['3 days ago at 5pm', '10-25 17:00'],
    ['on friday', '10-23 12:00'],
    ['last wednesday 7pm', '10-21 19:00'],
    ['oct 12', '10-12 12:00'],
    ['on 10/12', '10-12 12:00'],
    ['dec 24', '2025-12-24 12:00'],
    ['2026-03-08 02:30', '03-08 02:30'],
  ])('%s', (when, expected) => expect(english.read(`pain 3 ${when}`)).toBe(`Pain | 3 | ${expected}`));

  test.each([
    ['a las 7 de la tarde', '10-28 19:00'],
    ['7 de la mañana', '10-28 07:00'],
    ['ayer a las 7 y media de la tarde', '10-27 19:30'],
    ['ayer por la mañana', '10-27 08:00'],
    ['a las 7:30', '10-28 07:30'],
    ['a las 7h30', '10-28 07:30'],
    ['a las 19h', '10-28 19:00'],
    ['a las 8 menos cuarto de la mañana', '10-28 07:45'],
    ['a mediodía', '10-28 12:00'],
    ['esta tarde', '10-28 15:00'],
    ['anoche a las 11', '10-27 23:00'],
    ['anteayer', '10-26 12:00'],
    ['anteayer a las 18:00', '10-26 18:00'],
    ['anteanoche', '10-26 22:00'],
    ['hace 2 horas', '10-28 18:00'],
    ['hace media hora', '10-28 19:30'],
    ['hace una hora y media', '10-28 18:30'],
    ['hace tres días', '10-25 12:00'],
    ['el miércoles pasado', '10-21 12:00'],
    ['el 12/10', '10-12 12:00'],
    ['el 3 de octubre', '10-03 12:00'],
  ])('%s', (when, expected) => expect(spanish.read(`gasolina 3 ${when}`)).toBe(`Gasolina | 3 L | ${expected}`));

  test.each([
    ['pain 7 at 11pm aura first', 0, 'Pain | 7 | 10-27 23:00 | aura first'],
    ['pain 7 at 1', 0, 'Pain | 7 | 10-28 01:00'],
    ['pain 7 tonight', 0, 'Pain | 7 | 10-27 22:00'],
    ['pain 7 yesterday', 0, 'Pain | 7 | 10-27 12:00'],
    ['pain 7 yesterday', 240, 'Pain | 7 | 10-26 12:00'],
    ['pain 7 last night', 240, 'Pain | 7 | 10-27 22:00'],
    ['pain 7 today 1am', 240, 'Pain | 7 | 10-28 01:00'],
  ])('%s, typed at 01:30 with the day starting at minute %i', (line, dayStart, expected) =>
    expect(english.read(line, SMALL_HOURS, dayStart)).toBe(expected),
  );

  test('across a clock change, hours ago are real hours and a named time keeps its own offset', () => {
    const momentOf = (line) => readLogLine(line, english.contextAt('2026-11-01T03:00:00-05:00'))[0].entry.moment;
    expect(momentOf('pain 1 4 hours ago')).toEqual({ at: Date.parse('2026-11-01T00:00-04:00'), utcOffset: -240 });
    expect(momentOf('pain 1 yesterday 21:15')).toEqual({ at: Date.parse('2026-10-31T21:15-04:00'), utcOffset: -240 });
  });
});

test('no line makes the reader throw, and the write path takes whatever it offers', async () => {
  const vocabulary = `water w pain meds mood trigger outfit journal sleep 2 7:15 1/0 1e9 -3 99999999999 ( * ml km in of
    at am pm yesterday last night ago years hours hace horas ayer las tarde de la monday feb 30 0000 no red constructor`;
  const word = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...vocabulary.split(/\s+/)) },
    fc.string({ unit: 'binary' }),
  );
  const name = fc.constantFrom('', ...TRACKERS.en.map((tracker) => tracker.name));
  await act(english.store, async (tx) =>
    fc.assert(
      fc.property(name, fc.array(word, { maxLength: 7 }), (first, words) => {
        for (const { entry, problem } of readLogLine([first, ...words].join(' '), english.contextAt())) {
          if (!problem) expect(Number.isInteger(checkedEntry(tx, entry).at)).toBe(true);
        }
      }),
      { seed: 4, numRuns: 1000 },
    ),
  );
});

describe('a line in English with a German region', async () => {
  const { read } = await setUp('en-DE');
  test.each([
    ['run 1,5 mar 27 21:15', 'Running | 1,5 km | 03-27 21:15'],
    ['run 1,5 oct 23', 'Running | 1,5 km | 10-23 12:00'],
    ['run 2 27 mar 21:15', 'Running | 2 km | 03-27 21:15'],
    ['run 2 km 3/10 21:15', 'Running | 2 km | 10-03 21:15'],
  ])('%s', (line, reading) => expect(read(line)).toBe(reading));
});
