import { expect, test } from 'vitest';

import { editEntry } from '@/actions/entries';
import { editTracker } from '@/actions/trackers';

import { entryLines, importAfresh, importInto, planFor, pastCheckinLines } from '../../../../test/support/importing';
import { act } from '../../../../test/support/store';
import { YEAR_QUESTION } from '../cells/years';
import { THIS_FILE_ONLY } from '../questions';
import { redoImport, undoImport } from '../undo';

const sheet = (...rows) => ['Date,Fuel', ...rows.map((row) => `2025-01-${row}`)].join('\n');
const FIRST = sheet('01,41', '08,42', '15,43', '22,44', '29,45');
const NOTHING = { added: 0, plan: { corrections: [] } };
const days = async (store) =>
  (await entryLines(store)).map((line) => line.replace(/.*-01-(\d\d).*\| /, '$1,').replace(' USD', ''));

test('a value or date edited in the file corrects its entry, and Undo takes that back', async () => {
  const { store } = await importAfresh(FIRST);
  const [before, edited] = [await days(store), ['01,40', '08,42', '16,43', '22,44', '29,45', '31,43']];
  const { receipt, plan } = await importInto(store, sheet(...edited));
  expect([receipt.count, plan.corrections.map(({ row, of }) => `${row.line} ${of}`)]).toEqual([
    1,
    ['2 value', '4 time'],
  ]);
  expect(await days(store)).toEqual(edited);
  expect(await importInto(store, sheet(...edited))).toMatchObject(NOTHING);

  const undone = await undoImport(store, receipt);
  expect(await days(store)).toEqual(before);
  await redoImport(store, receipt, undone);
  expect(await days(store)).toEqual(edited);
});

test('a correction made both here and in the file is made once', async () => {
  const { store } = await importAfresh(FIRST);
  const [{ id }] = await store.read(({ sql }) => sql.all('SELECT id FROM entries WHERE value = 43'));
  await act(store, editEntry, id, { value: 34 });
  expect(await importInto(store, FIRST.replace('43', '34'))).toMatchObject(NOTHING);
});

test.each([
  ['another file’s entry of the same day', sheet('09,7', '30,8'), `${FIRST}\n2025-01-30,46`, 8],
  ['a row that has dropped off the start', FIRST, sheet('08,42', '15,43', '22,44', '29,45', '30,41'), 6],
  ['a file that mostly differs', FIRST, sheet('01,41', '08,2', '15,3', '22,4', '29,5'), 9],
])('%s corrects nothing', async (_, second, third, entries) => {
  const { store } = await importAfresh(FIRST);
  await importInto(store, second);
  expect((await importInto(store, third)).plan.corrections).toEqual([]);
  expect(await days(store)).toHaveLength(entries);
});

test('a column keeps the unit it was first read in, after its tracker is converted', async () => {
  const { store } = await importAfresh(FIRST.replace('Fuel', 'Fuel (l)'));
  const bare = sheet('02,1', '03,2');
  await importInto(store, bare);
  await act(store, editTracker, store.catalog.trackers[0].id, { unitId: 'gal_us' }, 'convert');
  await importInto(store, `${bare}\n2025-01-31,3`);
  expect((await days(store)).at(-1)).toBe('31,3 l');
});

const column = (header, cells) =>
  [`Date,${header}`, ...cells.split(' ').map((cell, place) => `2025-01-1${place},${cell}`)].join('\n');
const firstEntry = async (store) =>
  (await store.read(({ sql }) => sql.all('SELECT id FROM entries ORDER BY at')))[0].id;

test('two files with one header stay apart, and each is known again', async () => {
  const [coffee, tea] = [column('Cups', '1 2 3 1 2 3'), column('Cups', '1 2 3 1 4 5')];
  const { store } = await importAfresh(coffee, { targets: new Map([['cups', { name: 'Coffee' }]]) });
  const offered = await planFor(store, tea);
  expect([offered.additions.length, offered.corrections, offered.questions[0].assumed]).toEqual([6, [], 'apart']);
  const asEdited = await planFor(store, tea, { answers: { [offered.questions[0].id]: 'same' } });
  expect([asEdited.additions.length, asEdited.corrections.length]).toEqual([0, 2]);

  expect((await importInto(store, tea, { targets: new Map([['cups', { trackerId: null, name: 'Tea' }]]) })).added).toBe(
    6,
  );
  expect(await importInto(store, coffee)).toMatchObject(NOTHING);
  await importInto(store, `${tea}\n2025-01-20,9`);
  expect((await entryLines(store)).slice(11)).toEqual([
    'Tea | 2025-01-15 12:00 | 5 cup_us',
    'Tea | 2025-01-20 12:00 | 9 cup_us',
  ]);
});

test.each(['Run (km)', 'run_km', 'Jogging distance (km)'])(
  'rewording "Run km" as "%s" adds only the new row',
  async (header) => {
    const { store } = await importAfresh(column('Run km', '5 6 7'));
    expect((await importInto(store, column(header, '5 6 7 8'))).added).toBe(1);
    expect(await importInto(store, column('Run km', '5 6 7 8'))).toMatchObject(NOTHING);
    expect(store.catalog.trackers).toHaveLength(1);
  },
);

test('answers hold for the same file under a reworded header, and for the next file of its shape', async () => {
  const file = 'Date;Run km\n03/04/2025;5\n04/04/2025;6\n05/04/2025;7';
  const { store } = await importAfresh(file, { answers: { dayOrder: 'dmy' } });
  expect(await importInto(store, file)).toMatchObject(NOTHING);
  expect(await importInto(store, file.replace('Run km', 'Run (km)'))).toMatchObject(NOTHING);
  await importInto(store, 'Date;Run km\n01/05/2025;8');
  expect((await entryLines(store)).at(-1)).toBe('Run | 2025-05-01 12:00 | 8 km');
});

test('a year holds for its own file alone', async () => {
  const file = (...laps) => `Date,Laps\n${laps.map((count, place) => `1${place}-Mar,${count}`).join('\n')}`;
  const { store } = await importAfresh(file(4, 5, 6), { answers: { [YEAR_QUESTION]: '2021' } });
  expect(await importInto(store, file(4, 5, 6))).toMatchObject(NOTHING);
  await importInto(store, file(9, 5, 7));
  expect((await entryLines(store)).at(-1)).toBe('Laps | 2026-03-12 12:00 | 7 lap');
});

test.each([
  [column('Weight (lb)', '72'), column('Weight (kg)', '72'), '72 kg'],
  [column('Name,Value,Unit', 'Weight,72,lb'), column('Name,Value,Unit', 'Weight,72,kg'), '72 kg'],
  [column('Laps,Notes', '4,teh'), column('Laps,Notes', '4,the'), '4 lap | the'],
  [column('Laps,Notes', '4,'), column('Laps,Notes', '4,cold'), '4 lap | cold'],
  [column('Notes', 'Teh dull'), column('Notes', 'The dull'), 'The'],
])('after %j, the file %j corrects its entry', async (first, second, expected) => {
  const { store } = await importAfresh(first, { targets: new Map([['notes', { kind: 'note' }]]) });
  expect((await importInto(store, second)).added).toBe(0);
  expect((await entryLines(store))[0].replace(/.*12:00 \| /, '')).toBe(expected);
  expect(await importInto(store, second)).toMatchObject(NOTHING);
});

test.each([
  [column('Weight (kg),Notes', '72,early'), { note: 'very early' }],
  [column('Weight (kg)', '72'), { note: 'early' }],
  [column('Weight (kg)', '72'), { value: 72, unitId: 'lb' }],
  [column('Diary', 'Rain'), { text: 'Rain all day' }],
])('%j leaves the edit %j alone', async (file, edit) => {
  const { store } = await importAfresh(file);
  await act(store, editEntry, await firstEntry(store), edit);
  expect(await importInto(store, file)).toMatchObject({ added: 0, plan: { corrections: [], questions: [] } });
});

test('a difference that either side could have made is asked about', async () => {
  const file = column('Laps,Notes', '4,teh');
  const { store } = await importAfresh(file);
  await act(store, editEntry, await firstEntry(store), { note: 'the' });
  const { questions, corrections } = await planFor(store, file);
  expect([questions[0].assumed, corrections]).toEqual(['mine', []]);
  expect((await planFor(store, file, { answers: { [questions[0].id]: 'file' } })).corrections).toHaveLength(1);
});

test('giving the rows times moves their entries', async () => {
  const { store } = await importAfresh(column('Pulse', '60 61'));
  expect((await importInto(store, column('Time,Pulse', '9:30,60 21:00,61'))).added).toBe(0);
  expect(await entryLines(store)).toEqual(['Pulse | 2025-01-10 09:30 | 60 bpm', 'Pulse | 2025-01-11 21:00 | 61 bpm']);
});

test('any number of rows can be edited or removed, and a file that mostly differs is asked about', async () => {
  const file = (stepsAt) =>
    [
      'Date,Steps',
      ...Array.from(
        { length: 12_000 },
        (_, hour) => `${new Date(hour * 3_600_000).toISOString()},${stepsAt(hour, hour % 900)}`,
      ),
    ].join('\n');
  const { store } = await importAfresh(file((_, steps) => steps));
  const counts = async (stepsAt, answers) => {
    const { additions, corrections, questions } = await planFor(store, file(stepsAt), { answers });
    return [additions.length, corrections.length, questions.length];
  };
  expect(await counts((hour, steps) => steps + (hour % 2))).toEqual([0, 6000, 0]);
  expect(await counts((hour, steps) => (hour % 2 ? '' : steps + Number(hour === 50)))).toEqual([0, 1, 0]);
  expect(await counts((_, steps) => steps + 1000, { [`${THIS_FILE_ONLY}edited`]: 'correct' })).toEqual([0, 12_000, 1]);
});

test('the rows of a check-in are matched whole, whatever is edited, filled in or put between them', async () => {
  const file = (...rows) => ['Date,Shop,Category,Amount,Note', ...rows.map((row) => `2025-01-${row}`)].join('\n');
  const rest = ['11,Kiosk,News,1,', '12,Kiosk,News,2,', '13,Kiosk,News,3,'];
  const { store } = await importAfresh(file('10,Market,Food,5,', '10,Garage,,40,', ...rest, '14,Baker,Food,9,rye'), {
    name: 'spending.csv',
  });
  const before = await pastCheckinLines(store);
  const edited = file(
    '10,Deli,Food,7,',
    '10,Market,Food,6,',
    '10,Garage,Car,40,',
    ...rest,
    '15,Baker,Food,9,rye bread',
  );
  const { receipt } = await importInto(store, edited);
  expect((await pastCheckinLines(store)).filter((line) => !line.includes('Kiosk'))).toEqual([
    'Spending | 6, Food, Market',
    'Spending | 40, Car, Garage',
    'Spending | 7, Food, Deli',
    'Spending | 9, Food, Baker | rye bread',
  ]);
  expect(await importInto(store, edited)).toMatchObject(NOTHING);
  await undoImport(store, receipt);
  expect(await pastCheckinLines(store)).toEqual(before);
});

test('a column that was left out before joins the entries of its rows', async () => {
  const file = column('SYS,DIA,Note', '120,80,seated');
  const { store } = await importAfresh(file, { targets: new Map([['dia', { included: false }]]) });
  expect((await importInto(store, file)).added).toBe(1);
  expect(await pastCheckinLines(store)).toEqual(['Blood pressure | 120, 80']);
  expect(await importInto(store, file)).toMatchObject({ added: 0, plan: { corrections: [], questions: [] } });
});
