import { describe, expect, test } from 'vitest';

import { dayFromDate, HOUR, isoDate, MINUTE, momentNow } from '@/lib/time/days';

import { FakeClock } from '../../../test/fakes/clock';
import { busyHoursByDay, countByDay, sleepHoursByDay, stretchBetween } from './daily';
import { nameOfField } from './draft';
import { describePath, numberIn, valueAt } from './fields';
import { fingerprintOf, isDue } from './schedule';
import { branchesOpenAtFirst, matchingRows, openRows } from './tree-rows';

describe('fields', () => {
  test.each([
    [0, 0],
    [' 21.5 ', 21.5],
    ['-3,5 °C', -3.5],
    ['1.459', 1.459],
    ['1,459', 1459],
    ['1.234,5', 1234.5],
    ['$1,200.50', 1200.5],
    ['64%', 64],
    ['1e3', 1000],
    ...['', '2026-10-28', '12:30', '1.2.3', '0x10', '3fa', '1e999', 1e300, true, null, [1]].map((value) => [
      value,
      null,
    ]),
  ])('%j is the number %j', (value, number) => expect(numberIn(value)).toBe(number));

  test.each([
    ['1,459', 1.459],
    ['-1,459 €', -1.459],
    ['1.459', 1.459],
    ['1,234,567', 1234567],
    ['$1,200.50', 1200.5],
  ])('in a region with a decimal comma, %j is %j', (value, number) => expect(numberIn(value, ',')).toBe(number));

  test('a path follows the end of a list, reads a lone XML element as a list, and stays in the document', () => {
    expect(valueAt({ a: [1, 2, 3] }, ['a', -1])).toBe(3);
    expect(valueAt({ a: { b: '5' } }, ['a', -1, 'b'])).toBe('5');
    expect(valueAt({ a: [1] }, ['a', 'length'])).toBeUndefined();
    expect(valueAt({}, ['constructor'])).toBeUndefined();
  });

  test.each([
    [['current', 'windSpeed'], 'Wind speed'],
    [['rates', 2, '@exchange_rate'], 'Exchange rate'],
    [['temp', '#text'], 'Temp'],
    [[], ''],
  ])('%j suggests the name %j', (path, name) => expect(nameOfField(path)).toBe(name));

  test('a long list shows its start and end, and a search finds its middle', () => {
    const tree = { readings: Array.from({ length: 50_000 }, (_, index) => index + 0.5) };
    const rows = openRows(tree, branchesOpenAtFirst(tree, null), 150);
    expect(rows).toHaveLength(11);
    expect(rows.at(-1)).toEqual({ path: ['readings', -1], value: 49_999.5 });
    expect(matchingRows(tree, 'READ 31234.5', 150).map(({ path }) => describePath(path))).toEqual(['readings › 31235']);
  });

  test('a document nested beyond reason is cut short', () => {
    const tree = JSON.parse(`${'['.repeat(5000)}1${']'.repeat(5000)}`);
    expect(matchingRows(tree, '1', 150)).toEqual([]);
  });
});

describe('days', () => {
  const clock = new FakeClock();
  const october = (from, to) => stretchBetween(`2026-10-${from}-04:00`, `2026-10-${to}-04:00`);
  const byDate = (values) => Object.fromEntries([...values].map(([day, value]) => [isoDate(day), value]));

  test('a night that two devices recorded counts once, on the day of waking, with that day’s nap', () => {
    const watch = [october('26T22:30', '26T23:45'), october('27T00:15', '27T06:30')];
    const phone = [october('27T01:00', '27T07:00')];
    const naps = [october('26T15:00', '26T15:30'), october('27T14:00', '27T15:00')];
    expect(byDate(sleepHoursByDay([...phone, ...naps, ...watch], clock))).toEqual({
      '2026-10-26': 0.5,
      '2026-10-27': 9,
    });
  });

  test('booked hours count overlaps once and split at midnight, on a 25-hour day too', () => {
    const days = { from: dayFromDate(2026, 10, 31), to: dayFromDate(2026, 11, 1) };
    const trip = stretchBetween('2026-10-31T22:00-04:00', '2030-01-01T00:00Z');
    const events = [october('31T09:00', '31T10:30'), october('31T10:00', '31T11:00'), trip];
    expect(byDate(busyHoursByDay(events, days, clock))).toEqual({ '2026-10-31': 4, '2026-11-01': 25 });
  });

  test('things are counted by their local date', () => {
    const instants = ['2026-10-28T03:59Z', '2026-10-28T04:00Z', '2026-10-28T23:00Z'].map(Date.parse);
    expect(byDate(countByDay(instants, clock))).toEqual({ '2026-10-27': 1, '2026-10-28': 2 });
  });
});

describe('when a source is due', () => {
  const web = (every) => ({ measure: 'web', address: '', path: [], every, unitId: null });
  const steps = { measure: 'steps', skippedListIds: [] };

  test.each([
    [web('hour'), 0, 59 * MINUTE, 'waking', false],
    [web('hour'), 0, HOUR, 'timer', true],
    [web('day'), 0, 11 * HOUR, 'timer', false],
    [web('day'), 0, 12 * HOUR, 'timer', true],
    [web('day'), 1, 2 * MINUTE, 'timer', true],
    [web('day'), 4, 15 * MINUTE, 'timer', false],
    [web('day'), 4, 0, 'waking', true],
    [web('hour'), 5000, HOUR, 'timer', true],
    [steps, 0, 5 * MINUTE, 'timer', false],
    [steps, 0, 5 * MINUTE, 'waking', true],
    [steps, 0, -HOUR, 'timer', true],
  ])('%j after %i failures and %i ms, on %s: %s', (config: any, inARow, waited, trigger: any, due) => {
    const clock = new FakeClock();
    const failure = inARow ? ({ key: 'sources.problem.failed', inARow } as const) : undefined;
    const state = { fingerprint: fingerprintOf(config), triedAt: clock.now(), read: momentNow(clock), failure };
    clock.advance(waited);
    expect(isDue(config, state, { clock, dayStart: 0, trigger })).toBe(due);
    expect(isDue(config, { ...state, fingerprint: 'other' }, { clock, dayStart: 0, trigger })).toBe(true);
  });
});
