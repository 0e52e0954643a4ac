import { describe, expect, test } from 'vitest';

import { createTracker } from '@/actions/trackers';

import { csvOf } from '../../../../test/support/exports';
import { importAfresh, planFor, pastCheckinLines } from '../../../../test/support/importing';
import { act, openStore } from '../../../../test/support/store';
import { YEAR_QUESTION } from '../cells/years';

const sheet = (text) => text.split(' / ').join('\n');
/** Entries without their year, and without their time where it is noon. */
const brief = (entries) => entries.map((entry) => entry.replace(/\| \d{4}-(\S+)(?: 12:00)?/, '$1').replace(' | ', ' '));
const read = async (text, options) => brief((await importAfresh(sheet(text), options)).entries);

describe('several tables', () => {
  test('each is read under its own header, and one without dates is said to be left out', async () => {
    const { entries, errors, leftOut } = await importAfresh(`Body
Date,Weight,BMI
"2025-12-14","172.4","23.1"

Foods
Date,Calories In

Activities
Date,Calories Burned,Steps,Minutes Sedentary
"2025-12-14","2,310","10,432","600"

Sleep
Start Time,End Time,Minutes Asleep,Number of Awakenings
"2025-12-13 11:10PM","2025-12-14 6:40AM","412","N/A"

Food Log 20251214
Daily Totals
"","Calories","1,900"
"","Fat","60 g"`);
    expect(brief(entries)).toEqual([
      'Weight 12-14 172.4 lb',
      'BMI 12-14 23.1',
      'Calories Burned 12-14 2310 kcal',
      'Steps 12-14 10432 step',
      'Minutes Sedentary 12-14 600 min',
      'Minutes Asleep 12-14 06:40 412 min',
    ]);
    expect([errors, leftOut]).toEqual([
      [],
      ['The table with no dates is left out: lines 16–19.', 'The column Start Time is left out.'],
    ]);
  });

  test.each([
    [
      'January / Date,Laps / 2025-01-20,4 / February / Laps,Date / 5,2025-02-20',
      ['Laps 01-20 4 lap', 'Laps 02-20 5 lap'],
    ],
    ['Date,Laps / 2025-01-20,4 / Date,Pages / 2025-01-20,5', ['Laps 01-20 4 lap', 'Pages 01-20 5 page']],
    ['Date,Laps / 2025-01-20,4 /  / Week 2, / 2025-01-27,5', ['Laps 01-20 4 lap', 'Laps 01-27 5 lap']],
    [
      'Ana / Date,Weight (kg) / 2025-01-20,60 /  / Luis / Date,Weight (kg) / 2025-01-20,80',
      ['Ana: Weight 01-20 60 kg', 'Luis: Weight 01-20 80 kg'],
    ],
    [
      'Laps / date,value / 2025-01-20,4 /  / Pages / date,value / 2025-01-20,5',
      ['Laps 01-20 4 lap', 'Pages 01-20 5 page'],
    ],
    [
      'Laps / date,value / 2025-01-20,4 /  / Pages / date,value / 2025-03-20,5',
      ['Laps 01-20 4 lap', 'Pages 03-20 5 page'],
    ],
    ['Name,Ana / Born,1990-05-20 /  / Date,Laps / 2025-01-20,4', ['Laps 01-20 4 lap']],
  ])('%s', async (text, expected) => expect(await read(text)).toEqual(expected));
});

describe('dates across the top', () => {
  const EXPECTED = ['Floss 03-01 1', 'Floss 03-03 0', 'Pages 03-02 12 page'];
  test.each([
    'Habit,2025-03-01,2025-03-02,2025-03-03 / Floss,x,,no / Pages,,12,',
    ',Sat,Sun,Mon / ,1 Mar,2 Mar,3 Mar / Floss,1,,0 / Pages,-,12,-',
    'March 2025 / Habit,1,2,3,Total / ,S,S,M, / Floss,✓,,✗,1 / Pages,,12,,12 / Total,1,12,0,13',
    'Area;Habit;1 Mar 2025;2 Mar 2025 / Body;Floss;TRUE; / Mind;Pages;;12 / Area;Habit;3 Mar 2025;4 Mar 2025 / Body;Floss;FALSE;',
    'Date,1-Mar,2-Mar /  Floss,yes, / Pages,,12 /  / Date,3-Mar,4-Mar / Floss,no,',
  ])('%s', async (text) => {
    const { entries, errors, trackers } = await importAfresh(sheet(text));
    expect([brief(entries), errors, trackers[0].kind]).toEqual([EXPECTED, [], 'yesno']);
  });

  test('rows that each have two dates are no such table', async () => {
    expect(await read('Trip,Left,Back / Oslo,2025-03-01,2025-03-04 / Rome,2025-04-01,2025-04-04')).toEqual([
      'Trip 03-01 Oslo',
      'Trip 04-01 Rome',
    ]);
  });
});

describe('a column is judged by its cells', () => {
  test.each([
    ['Date,Day,Night / 2025-12-14,6 kWh,3 kWh', ['Day 12-14 6 kwh', 'Night 12-14 3 kwh'], []],
    ['Fecha,Día,Pasos / 14/12/2025,domingo,900', ['Pasos 12-14 900 step'], ['The column Día is left out.']],
    ['Date,Day,Month,Laps / 2025-12-14,14,12,4', ['Laps 12-14 4 lap'], ['These columns are left out: Day, Month']],
    ['Fecha,Nota / 14/12/2025,7.5', ['Nota 12-14 7.5'], []],
    [
      'Date,Lat (kg),Lon,logId / 2025-12-14,45,-3.7038,991',
      ['Lat 12-14 45 kg'],
      ['These columns are left out: Lon, logId'],
    ],
    ['Year,Month,Day,Laps / 2025,3,4,12', ['Laps 03-04 12 lap'], []],
    ['Date,Weight （kg）,Temp(℃) / 2025-12-14,72,36.5', ['Weight 12-14 72 kg', 'Temp 12-14 36.5 celsius'], []],
    ['Date,Amount,Currency / 2025-12-14,4.50,EUR', ['Amount 12-14 4.5 EUR'], []],
    ['Date,What,Value / 2025-12-14,Laps,4 / 2025-12-14,Pages,5', ['Laps 12-14 4 lap', 'Pages 12-14 5 page'], []],
  ])('%s', async (text, expected, leftOut) => {
    const result = await importAfresh(sheet(text));
    expect([brief(result.entries), result.leftOut]).toEqual([expected, leftOut]);
  });

  test.each([
    ['930 / 1200', ['09:30 60 bpm', '61 bpm']],
    ['morning / 7:05 pm', ['08:00 60 bpm | morning', '19:05 61 bpm']],
    ['por la noche / at work', ['22:00 60 bpm | por la noche', '61 bpm | at work']],
  ])('the times %s', async (times, expected) => {
    const rows = times.split(' / ').map((time, place) => `2025-12-1${place},${time},6${place}`);
    expect((await read(['date,time,pulse', ...rows].join(' / '))).map((entry) => entry.slice(12))).toEqual(expected);
  });

  test.each([
    ['Date;Distance (km);Time', '5;22:30', 'Time 12-14 22.5 min', 'role series'],
    ['Date;Time;Distance (km)', '07:30;5', 'Distance 12-14 07:30 5 km', 'role time'],
    ['Date;Weight (kg);Time', '72;22:30', 'Weight 12-14 22:30 72 kg', 'role time'],
    ['Date;Time;Pages', '45;20', 'Time 12-14 45 min', undefined],
    ['Date;Time (mm:ss);Pages', '12:30;20', 'Time 12-14 12.5 min', undefined],
  ])('"%s" over "%s" gives %s', async (header, cells, entry, question) => {
    const { entries, asked } = await importAfresh(`${header}\n2025-12-14;${cells}`);
    expect(brief(entries)).toContain(entry);
    expect(asked.find((one) => one.startsWith('role'))).toBe(question);
  });
});

describe('names', () => {
  test.each([
    ['aggregates_steps.csv', 'value', 'Steps'],
    ['resting-heart-rate 2025-12-20 (1).csv', 'Value (bpm)', 'Resting heart rate'],
    ['my coffee log.csv', 'Cups', 'Coffee'],
    ['export.csv', 'value', 'Value'],
    ['running.csv', 'Steps', 'Steps'],
  ])('in %s, the column "%s" is %s', async (name, header, expected) => {
    expect((await importAfresh(`date,${header}\n2025-12-14,60`, { name })).trackers[0].name).toBe(expected);
  });

  test.each(['Tea tea', 'tea Tea', 'TEA Tea', 'tea tea'])('"%s" is one Tea', async (spellings) => {
    const rows = spellings.split(' ').map((name) => `${name},2025-12-14,1`);
    expect((await importAfresh(['tracker,date,value', ...rows].join('\n'))).trackers).toMatchObject([{ name: 'Tea' }]);
  });
});

describe('dates with no year', () => {
  const daysOf = async (cells, answers) => {
    const { entries, asked } = await importAfresh(
      ['Date,Laps', ...cells.split(' / ').map((cell) => `${cell},4`)].join('\n'),
      { answers },
    );
    return [entries.map((entry) => entry.slice(7, 17)).join(' '), ...asked];
  };
  // Today is 28 October 2026.
  test.each([
    ['14/12 / 15/12', '2025-12-14 2025-12-15', 2025],
    ['14-Oct / Oct 15 / 16 de octubre', '2026-10-14 2026-10-15 2026-10-16', 2026],
    ['30.12. / 2.1.', '2025-12-30 2026-01-02', 2025],
    ['2-Jan / 1-Jan / 30-Dec', '2025-12-30 2026-01-01 2026-01-02', 2026],
    ['1-Mar / 1-Aug / 1-Dec / 1-Mar / 1-Aug', '2025-03-01 2025-08-01 2025-12-01 2026-03-01 2026-08-01', 2025],
  ])('%s is asked about, and ends before today', async (cells, days, year) => {
    expect(await daysOf(cells)).toEqual([days, `year ${year}`]);
  });

  test('the answer is the year of the first row', async () => {
    expect(await daysOf('29/2 / 1/3', { [YEAR_QUESTION]: '2020' })).toEqual(['2020-02-29 2020-03-01', 'year 2020']);
  });
});

describe('rows as check-ins', () => {
  const pastCheckins = async (text, options) => pastCheckinLines((await importAfresh(sheet(text), options)).store);
  test.each([
    'Date,SYS,DIA,Pulse / 2025-12-14,120,80,66',
    'Date,Time,Systolic (mmHg),Diastolic (mmHg),Pulse (bpm),Symptoms,TruRead,Notes / Dec 14 2025,08:12,120,80,66,-,-,-',
    'Fecha;Alta;Baja;Pulso / 14/12/2025;120;80;66',
    'Date,BP,Pulse,Steps / 2025-12-14,120/80,66,900',
    'tracker,timestamp,value / Blood pressure,2025-12-14,120/80/66',
  ])('%s is a blood pressure', async (text) => {
    const { store, trackers, errors } = await importAfresh(sheet(text));
    expect([await pastCheckinLines(store), errors]).toEqual([['Blood pressure | 120, 80, 66'], []]);
    expect(store.catalog.pairs).toMatchObject([{ name: 'Blood pressure', notation: 'over', first: trackers[0] }]);
    expect(trackers.slice(0, 2)).toMatchObject(
      ['Systolic', 'Diastolic'].map((name) => ({ name, unitId: 'mmhg', aggregation: 'avg' })),
    );
  });

  test('amounts stay with their categories, and the note is kept once', async () => {
    const text =
      'Date,Shop,Category,Amount,Memo / 2025-12-14,Corner shop,Groceries,185,weekly / 2025-12-14,Luigi’s,Eating out,5,';
    expect(await pastCheckins(text, { name: 'spending 2025.csv' })).toEqual([
      'Spending | 185, Groceries, Corner shop | weekly',
      'Spending | 5, Eating out, Luigi’s',
    ]);
    const [{ id }] = (await importAfresh(sheet(text))).plan.checkins;
    expect(await pastCheckins(text, { answers: { [id]: 'off' } })).toEqual([]);
  });

  test('a bank’s statement is one amount in money, with all that it says about each', async () => {
    const { store, trackers } = await importAfresh(
      sheet(
        'Transaction Date,Post Date,Description,Category,Type,Amount / 12/14/2025,12/15/2025,CORNER COFFEE 12,Food,Sale,-5.75',
      ),
      { name: 'card.csv' },
    );
    expect([await pastCheckinLines(store), trackers.at(-1).unitId]).toEqual([
      ['Card | -5.75, Food, Sale | CORNER COFFEE 12'],
      'USD',
    ]);
  });

  test('the last free place goes to an amount before a column of words', async () => {
    const store = await openStore();
    for (let place = 0; place < 9; place++)
      await act(store, createTracker, { name: `OldEntry ${place}`, kind: 'number' });
    const { badRows } = await planFor(store, 'date,Category,Cost\n2025-01-20,Food,2.50');
    expect(badRows.listed).toMatchObject([{ tracker: 'Category' }]);
  });

  test('a ledger’s amount is named after what the file is about', async () => {
    const { trackers } = await importAfresh(sheet('Date,Category,Amount / 12/14/2025,Food,5.75'), {
      name: 'Household spending 2025.csv',
    });
    expect(trackers.map(({ name, unitId }) => [name, unitId])).toEqual([
      ['Category', null],
      ['Household spending', 'USD'],
    ]);
  });

  test('each set of a workout is a row, even of one exercise', async () => {
    const set = '2025-12-14,Bench Press (Barbell),60,8';
    expect(await pastCheckins(`Date,Exercise Name,kg,Reps / ${set} / ${set} / ${set}`, { name: 'gym.csv' })).toEqual(
      Array(3).fill('Gym | Bench Press (Barbell), 60, 8'),
    );
  });

  test('a weight and its reps read as one, also after a round trip', async () => {
    const { store } = await importAfresh(sheet('Date,kg,Reps / 2025-12-14,60,8'));
    const again = await importAfresh(await csvOf(store));
    for (const { catalog } of [store, again.store])
      expect(catalog.pairs).toMatchObject([{ notation: 'times', first: { name: 'Kg' }, second: { name: 'Reps' } }]);
  });

  test('columns that only share a date make none', async () => {
    expect(await pastCheckins('Date,Weight (kg),Steps / 2025-12-14,72,900')).toEqual([]);
  });
});
