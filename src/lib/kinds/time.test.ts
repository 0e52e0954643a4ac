import { describe, expect, test } from 'vitest';

import { editEntry, logEntry } from '@/actions/entries';
import { logFromOutside } from '@/actions/outside-logs';
import { correctSession, logSession } from '@/actions/sessions';
import { changeSetting } from '@/actions/settings';
import { loadSeries } from '@/db/repos/series';
import { DAY_START } from '@/lib/catalog/settings';
import { describeInput } from '@/lib/formulas/inputs';
import { suggestFormulaUnit } from '@/lib/formulas/suggest-unit';
import { planLogLink } from '@/lib/incoming/log-link';
import { readDate } from '@/lib/phrases/log-dates';
import { readLogLine } from '@/lib/phrases/log-line';
import { offersOf } from '@/lib/surfaces/offers';
import { dayFromDate, dayOf, isoDate, momentAt, noonOf } from '@/lib/time/days';
import { isoTimeOfDay } from '@/lib/time/time-of-day';
import { joinParts } from '@/lib/units/format';

import { openNotebook } from '../../../test/support/formulas';
import { entryLines, importInto } from '../../../test/support/importing';
import { act } from '../../../test/support/store';

const minutes = (time) => (time ? Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) : null);
const october = (date) => dayFromDate(2026, 10, date);

async function sleepDiary() {
  const book = await openNotebook();
  const { store, clock, named } = book;
  const [bed, wake] = [await book.add('Bedtime', { kind: 'time' }), await book.add('Wake up', { kind: 'time' })];
  const goTo = (when) => clock.set(`2026-10-${when}:00-04:00`);
  const { result: checkin } = await store.write((tx) =>
    tx.create('checkin', { name: 'Morning', icon: 'sunny', trackerIds: [bed.id, wake.id] }),
  );
  return {
    ...book,
    bed,
    wake,
    goTo,
    /** Logs at a date and hour in October. With no time, it is one tap. */
    logAt(when, name, time?, more = {}) {
      goTo(when);
      return act(store, logEntry, { trackerId: named(name).id, value: minutes(time), ...more });
    },
    checkIn: (bedtime, waking) =>
      act(store, logSession, checkin.id, {
        values: { [bed.id]: bedtime && { value: minutes(bedtime) }, [wake.id]: { value: minutes(waking) } },
      }),
    /** The date that an entry counts for, and its time. */
    filed: (entry) => `${isoDate(dayOf(entry, store.catalog.dayStart)).slice(8)} ${isoTimeOfDay(entry.value)}`,
  };
}

describe('the day that a time counts for', () => {
  test.each([
    ['27T23:30', 'Bedtime', undefined, '27 23:30'],
    ['28T00:30', 'Bedtime', undefined, '27 00:30'],
    ['28T07:10', 'Bedtime', '23:30', '27 23:30'],
    ['28T07:10', 'Bedtime', '00:30', '27 00:30'],
    ['28T15:00', 'Bedtime', '23:30', '27 23:30'],
    ['27T23:10', 'Bedtime', '23:30', '27 23:30'],
    ['27T23:50', 'Bedtime', '00:15', '27 00:15'],
    ['28T03:30', 'Wake up', undefined, '28 03:30'],
    ['28T22:00', 'Wake up', '07:00', '28 07:00'],
    ['29T01:00', 'Wake up', '07:00', '28 07:00'],
  ])('at %s, %s %s is filed as %s, and never ahead', async (when, name, time, expected) => {
    const { logAt, filed, clock } = await sleepDiary();
    const entry = await logAt(when, name, time);
    expect(filed(entry)).toBe(expected);
    expect(entry.at).toBeLessThanOrEqual(clock.now());
  });

  test('is the one that was picked, follows the setting over the name, and suits a later day start', async () => {
    const { logAt, filed, clock, add, store } = await sleepDiary();
    await add('Last feed', { kind: 'time', overnight: true });
    expect(filed(await logAt('28T12:00', 'Bedtime', '00:30', { moment: noonOf(october(20), clock) }))).toBe('20 00:30');
    expect(filed(await logAt('28T02:00', 'Last feed'))).toBe('27 02:00');
    await act(store, changeSetting, DAY_START, 240);
    const entry = await logAt('29T00:30', 'Bedtime');
    expect([filed(entry), entry.at]).toEqual(['28 00:30', clock.now()]);
  });

  test('is last night for a morning check-in’s bedtime, wherever the check-in is moved', async () => {
    const { goTo, checkIn, filed, store, clock } = await sleepDiary();
    goTo('28T07:10');
    const { session, entries } = await checkIn('00:30', '07:00');
    expect(entries.map(filed)).toEqual(['27 00:30', '28 07:00']);
    const moment = momentAt(Date.parse('2026-10-25T08:00:00-04:00'), clock);
    const moved = await act(store, correctSession, session.id, { values: {}, moment });
    expect(moved.entries.map(filed).sort()).toEqual(['24 00:30', '25 07:00']);
  });
});

test('only a minute of the day is taken, and an entry’s time can’t be cleared', async () => {
  const { store, bed, logAt } = await sleepDiary();
  for (const value of [-1, 1440, 7.5, NaN])
    await expect(act(store, logEntry, { trackerId: bed.id, value })).rejects.toThrow('clock.notATime');
  const { id } = await logAt('27T23:30', 'Bedtime');
  await expect(act(store, editEntry, id, { value: null })).rejects.toThrow('clock.missing');
});

test.each([
  ['bedtime 11:30pm', ['27 23:30']],
  ['bedtime 11:30', ['27 23:30']],
  ['bedtime 12:15', ['27 00:15']],
  ['bedtime 2330 monday', ['26 23:30']],
  ['bedtime monday at 11 pm', ['26 23:00']],
  ['wake up now', ['28 12:00']],
  ['wake up 2 hours ago', ['28 10:00']],
  ['wake up 6:45', ['28 06:45', '27 18:45']],
  ['bedtime 25:00', ['clock.notATime']],
  ['bedtime yesterday', ['clock.notATime']],
])('at noon the palette reads “%s” as %s', async (line, expected) => {
  const { store, clock, format, filed } = await sleepDiary();
  const readings = readLogLine(line, { ...format(), clock, dates: readDate });
  const outcomes = readings.map(async ({ entry, problem }) => problem?.key ?? filed(await act(store, logEntry, entry)));
  expect(await Promise.all(outcomes)).toEqual(expected);
});

test('the last entry settles a bare hour, and a link that leaves it open logs nothing', async () => {
  const { clock, format } = await sleepDiary();
  const readings = readLogLine('wake up 6:45', { ...format(), clock, dates: readDate, lastOf: () => minutes('07:10') });
  expect(readings.map(({ entry }) => entry.value)).toEqual([minutes('06:45')]);
  const link = (query) => planLogLink(`${query}&secret=s`, 's', format());
  expect(link('said=bedtime 11:30pm').entry.value).toBe(minutes('23:30'));
  expect(link('tracker=Wake up&value=06:45').entry.value).toBe(minutes('06:45'));
  expect(link('tracker=Wake up&value=6:45')).toMatchObject({ prefill: { input: '6:45' }, problem: {} });
});

test('a widget logs the time of its press, and an automation the time that it fires', async () => {
  const { store, clock, format, bed, wake, add, log } = await sleepDiary();
  const [offer] = offersOf(format(), bed);
  expect(offer.title).toBe('Now');
  await act(store, logFromOutside, { ...offer.log, id: 'press', origin: 'widget', at: clock.now() - 13 * 3_600_000 });
  const coffee = await add('Coffee');
  const rule = { trigger: 'onEntry', sourceTrackerId: coffee.id, action: 'log', targetTrackerId: wake.id };
  await store.write((tx) => tx.create('automation', { ...rule, enabled: true }));
  await log('Coffee', 1, '28T06:20');
  expect((await entryLines(store)).slice(0, 2)).toEqual([
    'Bedtime | 2026-10-27 23:00 | 1380',
    'Wake up | 2026-10-28 06:20 | 380',
  ]);
});

describe('one time minus another', () => {
  async function slept() {
    const diary = await sleepDiary();
    const tracker = await diary.calculate('Slept', '[Wake up] - [Bedtime]');
    const over = async (...spans) => {
      const ranges = spans.map(([from, to = from]) => ({ from: october(from), to: october(to) }));
      return (await diary.store.read((reader) => loadSeries(reader, tracker, ranges))).map(({ value }) => value);
    };
    return { ...diary, tracker, over };
  }

  test('is the hours of each night, on the day of waking', async () => {
    const { logAt, over, result, headline, format, tracker } = await slept();
    for (const when of ['24T22:00', '26T00:30', '27T23:00']) await logAt(when, 'Bedtime');
    for (const when of ['25T07:00', '26T06:30', '27T08:00', '28T06:30']) await logAt(when, 'Wake up');
    // Tonight's bedtime has no waking yet, and the night of the 26th has no bedtime.
    await logAt('28T21:00', 'Bedtime');

    expect(await over([24], [25], [26], [27], [28])).toEqual([null, 9, 6, null, 7.5]);
    expect(await over([25, 31])).toEqual([7.5]);
    expect(await result('Slept')).toBe(7.5);
    expect(suggestFormulaUnit(format(), tracker.formula)).toEqual({ unitId: 'h' });
    const calendar = { today: october(28), dayStart: 0, weekStart: 0 };
    const { inputs } = await headline('Slept');
    expect(inputs.map((input) => joinParts(describeInput(format(), input, calendar).value))).toEqual([
      '6:30 AM',
      '11:00 PM',
    ]);
  });

  test('reads the times of one check-in, or of one imported row, together', async () => {
    const { goTo, checkIn, over, store } = await slept();
    await importInto(store, 'Date,Bedtime,Wake up\n2026-10-20,23:00,07:00\n2026-10-21,01:00,06:00');
    goTo('27T07:30');
    await checkIn('23:15', '07:00');
    goTo('28T07:00');
    await checkIn(null, '06:45');
    expect(await over([20], [21], [27], [28])).toEqual([8, 5, 7.75, null]);
  });
});

test('by itself in a formula a time is hours, which for a bedtime run past 24', async () => {
  const { logAt, calculate, result } = await sleepDiary();
  await calculate('Late by', '[Bedtime] - 23');
  await logAt('26T22:30', 'Bedtime');
  expect(await result('Late by')).toBe(-0.5);
  await logAt('28T00:30', 'Bedtime');
  expect(await result('Late by')).toBe(1.5);
});
