import { describe, expect, test, vi } from 'vitest';

import { deleteTracker } from '@/actions/deleted';
import { addPause } from '@/actions/pauses';
import { createTracker } from '@/actions/trackers';
import { useHistory } from '@/context/history';
import { say } from '@/context/language';
import { useNotice } from '@/context/notices';
import { useQuestions } from '@/context/questions';
import { readFormula } from '@/lib/formulas/read';
import { describeRange } from '@/lib/week/figures';
import { applyPlan } from '@/operations/cells';
import { undoOrRedo } from '@/operations/undo';

import { entryLines } from '../../../test/support/importing';
import { act } from '../../../test/support/store';
import { MON, openSheet, plain, SUN, THU, TODAY, TUE, WED } from '../../../test/support/week';

// Node cannot load these two.
vi.mock('expo-router', () => ({ router: {} }));
vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Dimensions: { get: () => ({ width: 1440 }), addEventListener() {} },
}));

const number = (name, unitId, more = {}) => ({ name, kind: 'number', unitId, ...more });
const goal = (direction, value, per, unitId = null) => ({ goal: { direction, value, per, unitId } });

const WATER = number('Water', 'cup_us', goal('atLeast', 8, 'day', 'cup_us'));
const WEIGHT = number('Weight', 'kg', { aggregation: 'avg', max: { value: 200, unitId: 'kg' } });
const SLEEP = number('Sleep', 'h', { aggregation: 'avg' });
const MEDITATE = { name: 'Meditate', kind: 'yesno' };
const DRINK = { name: 'Drink', kind: 'choice', options: [{ label: 'Wine' }, { label: 'Water' }, { label: 'Beer' }] };
const JOURNAL = { name: 'Journal', kind: 'note' };
const PRESSURE = {
  name: 'Blood pressure',
  icon: 'heart',
  items: ['Systolic', 'Diastolic'].map((name) => number(name, 'mmhg', { aggregation: 'avg' })),
};
const EVERY_KIND = [
  WATER,
  WEIGHT,
  SLEEP,
  MEDITATE,
  { name: 'Mood', kind: 'rating' },
  DRINK,
  { name: 'Wake-up', kind: 'time' },
  JOURNAL,
  { name: 'Outfit', kind: 'color' },
  number('Odometer', 'km', { meter: true }),
  PRESSURE,
];
const ONE_OF_EACH = '1.5 L|-0.5|7:15|y|4|wine|7:15|=1+1 "fine"|red|1000|128/82|'.replaceAll('|', '{Enter}');

const cursorOf = ({ control }) => [control.cursorCell.row.name, control.state.getState().selection.cursor.column];
const problemOf = ({ control }) => plain(say(control.state.getState().draft.problem));
const outcomes = ({ plan }) => plan.map(({ cell, outcome }) => `${cell.row.name} ${cell.day - TODAY} ${outcome}`);

async function answer(sheet, value) {
  const [question] = useQuestions.getState().open;
  question.answer(value);
  await sheet.settle();
  return question.title;
}

async function undo(sheet) {
  await undoOrRedo(sheet.app, 'undo');
  await sheet.settle();
}

describe('typing', () => {
  test('each kind reads its cell as its own field would, and logs to that day', async () => {
    const sheet = await openSheet(EVERY_KIND);
    sheet.select('Water', SUN);
    await sheet.type(ONE_OF_EACH);
    expect(sheet.control.sheet.rows.map(({ name }) => sheet.shown(name).split('|')[0])).toEqual(
      '6.34|−0.5|7 h 15 min|tick|4|Wine|7:15 AM|=1+1 "fine"|Red|1,000|128/82'.split('|'),
    );
    const lines = await entryLines(sheet.store);
    expect(lines[0]).toBe('Water | 2026-10-25 12:00 | 1.5 l');
    expect(lines.filter((line) => line.includes('2026-10-25'))).toHaveLength(12);
  });

  test('Tab and Enter pass over days to come and rows that take nothing, one key to a move', async () => {
    const sheet = await openSheet([WATER]);
    const { formula } = readFormula('[Water] * 2', sheet.control.format, { id: '', name: '', formula: null });
    for (const draft of [{ name: 'Twice', kind: 'calculated', formula }, MEDITATE])
      await act(sheet.store, createTracker, draft);
    await sheet.settle();
    expect(cursorOf(sheet)).toEqual(['Water', WED]);
    await sheet.type('{Home}8{Tab}10{Tab}6{ArrowRight}7{Tab} {Tab} {Tab}-{Tab} ');
    expect(['Water', 'Twice', 'Meditate'].map(sheet.shown)).toEqual([
      '8|10|6|7',
      '16.00|20.00|12.00|14.00',
      'tick|tick|skipped|tick',
    ]);
    await sheet.type('{Mod+Home}{Enter}{Enter}');
    expect(cursorOf(sheet)).toEqual(['Water', MON]);
    await sheet.type('{Shift+Enter}{Mod+ArrowRight}{ArrowDown}');
    expect(cursorOf(sheet)).toEqual(['Meditate', 6]);
  });

  test.each([
    ['Weight', WED, '250', 'Enter 200 kg or less.'],
    ['Weight', WED, '5 miles', 'Can’t convert miles to kilograms.'],
    ['Weight', THU, '80', 'That day is still to come.'],
    ['Drink', WED, 'w', 'Type one of these: Wine, Water, Beer.'],
    ['Blood pressure', WED, '128', 'Type both numbers, like 128/82.'],
  ])('%s on day %i keeps "%s" in its cell and says why', async (name, day, text, reason) => {
    const sheet = await openSheet([WEIGHT, DRINK, PRESSURE]);
    sheet.select(name, day);
    await sheet.type(`${text}{Enter}`);
    expect([problemOf(sheet), ...cursorOf(sheet)]).toEqual([reason, name, day]);
    await sheet.type('{Escape}');
    expect(await entryLines(sheet.store)).toEqual([]);
  });

  test('a lone entry is corrected and keeps its note, and a plus adds another', async () => {
    const sheet = await openSheet([WEIGHT]);
    await sheet.log('Weight', WED, { value: 80, note: 'Hotel scale' });
    await sheet.type('81{Enter}');
    expect(plain(useNotice.getState().notice.text)).toBe('Weight, Wed, Oct 28: 80 kg is now 81 kg');
    await sheet.type('+83{Enter}');
    expect(await entryLines(sheet.store)).toEqual([
      'Weight | 2026-10-28 12:00 | 81 kg | Hotel scale',
      'Weight | 2026-10-28 12:00 | 83 kg',
    ]);
    expect(sheet.shown('Weight')).toBe('|||82');
  });

  test('a cell opens for editing as it would be typed, and leaving it unchanged writes nothing', async () => {
    const sheet = await openSheet([SLEEP]);
    await sheet.log('Sleep', WED, 6.25);
    await sheet.run('edit');
    expect(sheet.control.state.getState().draft.text).toBe('6:15');
    await sheet.type('{Enter}');
    expect(useHistory.getState().undo).toEqual([]);
  });

  test('several entries are never overwritten without a question', async () => {
    const sheet = await openSheet([WATER]);
    await sheet.log('Water', WED, 1, 2);
    for (const [choice, total] of [
      [null, 3],
      ['add', 8],
      ['replace', 5],
    ]) {
      await sheet.type('5{Enter}');
      expect(await answer(sheet, choice)).toMatch(/^This day already has [23] entries$/);
      expect(sheet.shown('Water')).toBe(`|||${total}`);
    }
    await undo(sheet);
    expect(await entryLines(sheet.store)).toHaveLength(3);
  });

  test('nor is a note, or an entry that arrives during the typing', async () => {
    const sheet = await openSheet([WEIGHT, JOURNAL]);
    await sheet.log('Journal', WED, { text: 'A long day' });
    await sheet.type('8');
    await sheet.log('Weight', WED, 79);
    await sheet.type('1{Enter}');
    await answer(sheet, 'add');
    await sheet.type('k{Enter}');
    await answer(sheet, null);
    expect(['Weight', 'Journal'].map(sheet.shown)).toEqual(['|||80', '|||A long day']);
  });

  test('a time typed in today’s cell stays in it, and a lower meter reading asks', async () => {
    const sheet = await openSheet([{ name: 'Dinner', kind: 'time' }, number('Odometer', 'km', { meter: true })]);
    await sheet.log('Odometer', SUN, 1000);
    await sheet.type('8pm{Enter}900{Enter}');
    expect(await answer(sheet, null)).toMatch(/reset/);
    expect(['Dinner', 'Odometer'].map(sheet.shown)).toEqual(['|||8:00 PM', '1,000']);
  });

  test('ticking, skipping and clearing a range are one step each to undo', async () => {
    const sheet = await openSheet([MEDITATE]);
    await sheet.log('Meditate', MON, 0);
    sheet.select('Meditate', SUN, 'Meditate', THU);
    const states = [sheet.shown('Meditate')];
    for (const command of ['skip', 'tick', 'clear'])
      states.push(await sheet.run(command).then(() => sheet.shown('Meditate')));
    expect(states).toEqual([
      'open|cross|open|open',
      'skipped|cross|skipped|skipped|skipped',
      'tick|tick|tick|tick|skipped',
      'open|open|open|open',
    ]);
    for (const state of states.slice(0, -1).reverse())
      expect(await undo(sheet).then(() => sheet.shown('Meditate'))).toBe(state);
  });

  test('the cursor and its draft stay with their tracker while rows come and go', async () => {
    const sheet = await openSheet([WATER, WEIGHT]);
    await sheet.type('{ArrowDown}8');
    for (const name of ['Tea', 'Juice']) await act(sheet.store, createTracker, number(name, null, { group: 'Drinks' }));
    await act(sheet.store, deleteTracker, sheet.control.sheet.rows[0].tracker.id);
    await sheet.settle();
    await sheet.type('0{Enter}');
    expect([...cursorOf(sheet), sheet.shown('Weight')]).toEqual(['Weight', WED, '|||80']);
  });
});

describe('what rows and ranges come to', () => {
  test('rows show days off, and end with the week’s figure', async () => {
    const sheet = await openSheet([
      WATER,
      { ...MEDITATE, schedule: { weekdays: [1, 2, 3] } },
      { name: 'Gym', kind: 'yesno', ...goal('atLeast', 3, 'week') },
      number('Takeout', 'USD', goal('atMost', 50, 'week', 'USD')),
      { name: 'Bedtime', kind: 'time' },
      PRESSURE,
    ]);
    await sheet.type(
      '{Home}8{Tab}9{Tab}{Tab}2{Tab}{Tab} {Tab}{Tab}{Tab} {Tab}{Tab} {Enter}30.5{Enter}11:30pm{Tab}12:30am{Tab}131/84{Tab}126/81{Tab}',
    );
    await act(sheet.store, addPause, { trackerId: sheet.store.catalog.trackers[0].id, from: TODAY - 1, to: TODAY - 1 });
    await sheet.settle();
    expect(['Water', 'Meditate', 'Gym'].map(sheet.shown)).toEqual([
      '8|9|paused|2',
      'dot|tick|open|open|dot|dot|dot',
      'tick|dot|tick|open',
    ]);
    expect(sheet.control.sheet.rows.map(({ name }) => sheet.figure(name))).toEqual([
      '19 cups, goal met on 2 days',
      '1 of 3',
      '2 of 3',
      '$30.50, $19.50 left this week',
      '12:00 AM, on average',
      '129/83 mmHg, on average',
    ]);
  });

  test('a range adds up what shares a unit, and gives other rows a figure each', async () => {
    const sheet = await openSheet([WATER, number('Tea', 'cup_us'), WEIGHT, MEDITATE]);
    await sheet.type('{Home}1{Enter}2{Enter}80{Enter} {Enter}6{Enter}{Enter}81{Enter} ');
    const totalTo = (name) => {
      sheet.select('Water', SUN, name, TUE);
      return plain(describeRange(sheet.control.format, sheet.control.sheet, sheet.control.range));
    };
    expect(totalTo('Tea')).toBe('6 cells · sum 9 cups · average 3 cups');
    expect(totalTo('Meditate')).toBe(
      '12 cells · Water 7 cups · Tea 2 cups · Weight average 80.5 kg · Meditate 2 times',
    );
  });
});

describe('filling, copying and pasting', () => {
  test('a fill stops at today, and is previewed only if it would replace something', async () => {
    const sheet = await openSheet([WATER, WEIGHT]);
    await sheet.type('{Home}8{Enter}{ArrowUp}{Shift+End}');
    await sheet.run('fillRight');
    sheet.select('Weight', MON, 'Weight', TUE);
    await sheet.type('80{Mod+Enter}');
    expect(['Water', 'Weight'].map(sheet.shown)).toEqual(['8|8|8|8', '|80|80']);
    sheet.select('Water', SUN, 'Weight', MON);
    await sheet.run('fillDown');
    expect(outcomes(sheet.control.state.getState().preview)).toEqual(['Weight -3 added', 'Weight -2 replaced']);
  });

  test.each(['en-US', 'es-ES'])(
    'in %s every kind pastes back as it was copied, and nothing hidden is copied',
    async (tag) => {
      const sheet = await openSheet([number('Secret', null, { hidden: true, group: 'Private' }), ...EVERY_KIND], tag);
      await sheet.type(`{Home}${ONE_OF_EACH}`);
      await sheet.log('Water', MON, 1, 2.5);
      await sheet.run('selectAll');
      await sheet.run('copy');
      const { text } = sheet.clipboard;
      expect(text).not.toMatch(/Secret|Private/);
      expect(text).toContain(tag === 'en-US' ? '\nWeight (kg)\t-0.5\t' : '\nWeight (kg)\t-0,5\t');
      expect(text).toContain(`"'=1+1 ""fine"""`);
      expect(outcomes(await sheet.paste(text)).filter((outcome) => !outcome.endsWith('same'))).toEqual([]);

      const other = await openSheet([...EVERY_KIND].reverse(), tag);
      await applyPlan(other.app, 'paste', (await other.paste(text)).plan);
      await other.settle();
      const names = sheet.control.sheet.rows.map(({ name }) => name);
      expect(names.map(other.shown)).toEqual(names.map(sheet.shown));
      expect(useHistory.getState().undo).toHaveLength(1);
      await undo(other);
      expect(await entryLines(other.store)).toEqual([]);
    },
  );

  test('a paste without headings goes from the cursor, writes nothing by itself, and deletes nothing', async () => {
    const sheet = await openSheet([WATER, WEIGHT]);
    await sheet.log('Water', TUE, 1, 2);
    await sheet.log('Weight', TUE, 80);
    sheet.select('Water', TUE);
    const preview = await sheet.paste('9\tlots\t7\r\n\t81\r\n5\t5\r\n');
    expect([...outcomes(preview), preview.outside]).toEqual([
      'Water -1 replaced',
      'Water 0 refused',
      'Water 1 refused',
      'Weight 0 added',
      2,
    ]);
    expect(await entryLines(sheet.store)).toHaveLength(3);
    await applyPlan(sheet.app, 'paste', preview.plan);
    await sheet.settle();
    expect(['Water', 'Weight'].map(sheet.shown)).toEqual(['||9', '||80|81']);
  });

  test.each([
    ['a row for each day', 'Date\tWeight (lb)\tWater\tSecret\n10/26/2026\t176.37\t8\t1\n10/27/26\t\t6\t'],
    ['weekdays along the top', '\tMon\tTuesday\tTotal\nweight\t80\t\t\nWater\t8\t6\t14'],
  ])('a table with %s is placed by its headings', async (_, table) => {
    const sheet = await openSheet([WATER, WEIGHT, number('Secret', null, { hidden: true })]);
    const { plan, outside } = await sheet.paste(table);
    await applyPlan(sheet.app, 'paste', plan);
    await sheet.settle();
    expect([sheet.shown('Water'), sheet.shown('Weight'), outside]).toEqual(['|8|6', '|80', 1]);
  });

  test('an option that is also a tracker’s name is no heading, and a huge paste is sent to Import', async () => {
    const sheet = await openSheet([DRINK, WATER]);
    sheet.select('Drink', SUN);
    expect(await sheet.paste('1\t2\n'.repeat(1001))).toBeUndefined();
    expect(useNotice.getState().notice.text).toContain('use Import');
    expect(outcomes(await sheet.paste('Water\tBeer'))).toEqual(['Drink -3 added', 'Drink -2 added']);
  });
});

test('a pasted or filled meter reading that is out of order is pointed out', async () => {
  const sheet = await openSheet([number('Trip', 'km'), number('Odometer', 'km', { meter: true })]);
  const warnings = ({ plan }) => plan.map(({ warning }) => warning && plain(warning));
  await sheet.log('Odometer', SUN, 1000);
  await sheet.log('Odometer', WED, 1200);
  sheet.select('Odometer', MON);
  expect(warnings(await sheet.paste('900\t1300'))).toEqual([
    'Lower than the reading before, 1,000 km',
    'Higher than the reading after, 1,200 km on Oct 28',
  ]);
  expect(warnings(await sheet.paste('1500\t1300\t1400'))).toEqual([
    undefined,
    'Lower than the reading before, 1,500 km',
    undefined,
  ]);

  sheet.control.state.setState({ preview: undefined });
  await sheet.log('Trip', MON, 30);
  sheet.select('Trip', MON, 'Odometer', MON);
  await sheet.run('fillDown');
  expect(warnings(sheet.control.state.getState().preview)).toContain('Lower than the reading before, 1,000 km');
});
