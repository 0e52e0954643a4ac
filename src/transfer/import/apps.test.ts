import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { createTracker } from '@/actions/trackers';
import { pausesOf } from '@/lib/goals/plans';
import { isoDate } from '@/lib/time/days';

import { importAfresh, importInto, pastCheckinLines } from '../../../test/support/importing';
import { act, openStore } from '../../../test/support/store';
import { undoImport } from './undo';

const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));

test('Track & Graph: durations, labels old and new, and twin rows', async () => {
  const { entries, errors, trackers } = await importAfresh(
    `FeatureName,Timestamp,Value,Label,Note
Juice,2024-06-02T09:10:11.500+02:00,1.250,,
Juice,2024-06-03T22:15+02:00,2.0,apple,"cold, sweet"
Juice,2024-06-04T07:00+02:00,1.0:pear,,
Piano,2024-06-05T18:00:00Z,25:30:00,,
Piano,2024-06-05T18:00:00Z,25:30:00,,
Piano,2024-06-06T18:00:00Z,-1:-6:00,,`,
    { targets: new Map([['juice', { unit: { unitId: null } }]]) },
  );
  expect(errors).toEqual([]);
  expect(entries).toEqual([
    'Juice | 2024-06-02 09:10 | 1.25',
    'Juice | 2024-06-03 22:15 | 2 | apple · cold, sweet',
    'Juice | 2024-06-04 07:00 | 1 | pear',
    'Piano | 2024-06-05 18:00 | 25.5 h',
    'Piano | 2024-06-05 18:00 | 25.5 h',
    'Piano | 2024-06-06 18:00 | -1.1 h',
  ]);
  expect(trackers[1].unitId).toBe('min');
});

test('Daylio: a rating for moods and one choice for all activities, known again in another language', async () => {
  const file = Buffer.from(`\ufefffull_date,date,weekday,time,mood,activities,scales,note_title,note
2024-02-10,10 February,Saturday,12:05 am,genial,leer | café,,Noche,Una<br>dos
2024-02-09,9 February,Friday,14:30,meh,leer,,,`);
  const { entries, trackers, store } = await importAfresh(file);
  expect(trackers.map(({ kind }) => kind)).toEqual(['rating', 'choice']);
  expect(entries).toEqual([
    'Mood | 2024-02-09 14:30 | 3',
    'Mood | 2024-02-10 00:05 | 5 | Noche · Una\ndos',
    'Activities | 2024-02-09 14:30 | leer',
    'Activities | 2024-02-10 00:05 | leer',
    'Activities | 2024-02-10 00:05 | café',
  ]);
  expect((await importInto(store, file, { locale: 'es-ES' })).added).toBe(0);
});

test('Daylio: activities past the most that a choice offers keep their history', async () => {
  const activities = Array.from({ length: 60 }, (_, place) => `hobby ${place}`).join(' | ');
  const { entries, trackers } = await importAfresh(
    `full_date,time,mood,activities\n2024-02-10,9:00,good,${activities}`,
  );
  expect(entries.at(-1)).toBe('Activities | 2024-02-10 09:00 | hobby 59');
  expect(trackers[1].options.filter(({ removed }) => !removed)).toHaveLength(50);
});

test('Loop: names, units and goals by position, and only what was logged', async () => {
  const { entries, errors, trackers } = await importAfresh(
    zipOf({
      'Habits.csv': `Position,Name,Type,FrequencyNumerator,FrequencyDenominator,Unit,Target Type,Target Value,Archived?
001,Йога,YES_NO,3,7,,,,true
002,Reading,NUMERICAL,1,1,pages,AT_LEAST,20.0,false`,
      '001/Checkmarks.csv':
        'Date,Value,Notes\n2025-04-05,SKIP,\n2025-04-04,YES_AUTO,\n2025-04-03,UNKNOWN,\n2025-04-02,NO,\n2025-04-01,YES_MANUAL,early',
      '002 Reading/Checkmarks.csv': 'Date,Value,Notes\n2025-04-02,1125,\n2025-04-01,SKIP,',
    }),
    { locale: 'es-ES' },
  );
  expect(errors).toEqual([]);
  expect(entries).toEqual([
    'Йога | 2025-04-01 12:00 | 1 | early',
    'Йога | 2025-04-02 12:00 | 0',
    'Reading | 2025-04-02 12:00 | 1.125 page',
  ]);
  expect(trackers).toMatchObject([
    { kind: 'yesno', hidden: true, goal: { value: 3, per: 'week' } },
    { kind: 'number', hidden: false, goal: { value: 20, unitId: 'page', direction: 'atLeast', per: 'day' } },
  ]);
});

test('Loop before 2.3.1: numbers for words, and no header', async () => {
  const { entries } = await importAfresh(
    zipOf({
      'Habits.csv': 'Position,Name,NumRepetitions,Interval\n001,Floss,1,1\n002,Swim,1,1',
      '001 Floss/Checkmarks.csv': '2021-04-05,3\n2021-04-04,1\n2021-04-03,-1\n2021-04-02,0\n2021-04-01,2',
      '002 Swim/Checkmarks.csv': '2021-04-02,-1\n2021-04-01,2000',
    }),
  );
  expect(entries).toEqual([
    'Floss | 2021-04-01 12:00 | 1',
    'Floss | 2021-04-02 12:00 | 0',
    'Swim | 2021-04-01 12:00 | 2',
  ]);
});

test.each([
  ['otherWorkbook', zipOf({ 'content.xml': '' })],
  ['otherZip', zipOf({ 'photo.jpg': '' })],
  ['damagedZip', zipOf({ 'Habits.csv': 'Position,Name' }).subarray(0, 60)],
])('a zip is refused as %s', async (problem, zip) => {
  await expect(importAfresh(zip)).rejects.toThrow(`importing.problem.${problem}`);
});

test('Daylio: each scale is a number, and a mood of the user’s own is asked about', async () => {
  const file = `full_date,date,weekday,time,mood,activities,scales,note_title,note
2024-02-10,10 February,Saturday,21:00,worn out,,"Stress:\u00a0High 4/5 | Sleep:\u00a07.5 h",,Long day`;
  const { plan } = await importAfresh(file);
  const { entries, store } = await importAfresh(file, { answers: { [plan.questions[0].id]: '2' } });
  expect(entries).toEqual([
    'Mood | 2024-02-10 21:00 | 2 | worn out · Long day',
    'Stress | 2024-02-10 21:00 | 4',
    'Sleep | 2024-02-10 21:00 | 7.5 h',
  ]);
  expect(await importInto(store, file)).toMatchObject({ added: 0, plan: { corrections: [] } });
});

test.each([
  '2024-02-10,10 February,Saturday,9:00 pm,good,walk,,Fine',
  '2024-02-10,February 10,Saturday,21:00,good,"walk","","","Fine"',
  'year,date,weekday,time,mood,activities,note\n2024,10 February,Saturday,9:00 pm,good,walk,Fine',
])('Daylio without its header, or from before it wrote whole dates: %j', async (file) => {
  const { entries, leftOut } = await importAfresh(file);
  expect([entries, leftOut]).toEqual([
    ['Mood | 2024-02-10 21:00 | 4 | Fine', 'Activities | 2024-02-10 21:00 | walk'],
    [],
  ]);
});

test.each([
  ['Checkmarks.csv', '2021-04-04,1,-1,\n2021-04-03,-1,-1,\n2021-04-02,0,2500,\n2021-04-01,2,-1,', []],
  ['habits.csv', '2021-04-04,1,-1,\n2021-04-03,-1,-1,\n2021-04-02,0,2500,\n2021-04-01,2,-1,', ['loop codes']],
  ['habits.csv', '2021-04-03,YES_AUTO,UNKNOWN,\n2021-04-02,NO,2500,\n2021-04-01,YES_MANUAL,UNKNOWN,', []],
])('Loop’s list of all habits, out of its zip as %s', async (name, rows, asked) => {
  expect(await importAfresh(`Date,Floss,Swim,\n${rows}`, { name })).toMatchObject({
    entries: ['Floss | 2021-04-01 12:00 | 1', 'Floss | 2021-04-02 12:00 | 0', 'Swim | 2021-04-02 12:00 | 2.5'],
    trackers: [{ kind: 'yesno' }, { kind: 'number' }],
    asked,
  });
});

test('HabitBull: a tracker for each habit', async () => {
  const { entries, trackers, leftOut } =
    await importAfresh(`HabitName,HabitDescription,HabitCategory,CalendarDate,Value,CommentText
Feed the fish,Before work,Home,2025-03-18,1,flakes
Feed the fish,Before work,Home,2025-03-19,0,
Pages,,Mind,2025-03-18,25,`);
  expect(entries).toEqual([
    'Feed the fish | 2025-03-18 12:00 | 1 | flakes',
    'Feed the fish | 2025-03-19 12:00 | 0',
    'Pages | 2025-03-18 12:00 | 25 page',
  ]);
  expect([trackers[0].kind, leftOut]).toEqual([
    'yesno',
    ['These columns are left out: HabitDescription, HabitCategory'],
  ]);
});

test('Strong: a row for each set, a workout’s length once, and nothing on the user’s own weight', async () => {
  const workout = (day) =>
    [
      'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE',
      ...[
        'Squat,1,80.0,5,0,0,deep,,',
        'Squat,Rest Timer,0,0,0,90,,,',
        'Squat,2,85.0,3,0,0,,,',
        'Dip,1,0,12,0,0,,,',
      ].map((set) => `2025-03-${day} 18:00:00,Monday,45m,${set}`),
    ].join('\n');
  const store = await openStore();
  await act(store, createTracker, { name: 'Weight', kind: 'number', unitId: 'kg', aggregation: 'avg' });
  for (const day of [10, 17]) await importInto(store, workout(day));
  const sets = ['Workout | 45, Squat, 80, 5 | deep', 'Workout | Squat, 85, 3', 'Workout | Dip, 12'];
  expect(await pastCheckinLines(store)).toEqual([...sets, ...sets]);
  expect(store.catalog.trackers.map(({ name }) => name)).toEqual([
    'Weight',
    'Duration',
    'Exercise Name',
    'Weight (2)',
    'Reps',
  ]);
});

test('Loop: frequencies become schedules, and skipped days stay skipped', async () => {
  const zipWith = (days) =>
    zipOf({
      'Habits.csv':
        'Position,Name,Type,FrequencyNumerator,FrequencyDenominator\n001,Plants,YES_NO,1,3\n002,Floss,YES_NO,1,1',
      '001 Plants/Checkmarks.csv': `Date,Value,Notes\n${days}2025-04-01,YES_MANUAL,`,
      '002 Floss/Checkmarks.csv': 'Date,Value,Notes\n2025-04-01,YES_MANUAL,',
    });
  const { store, trackers, errors } = await importAfresh(zipWith('2025-04-03,SKIP,away\n2025-04-02,SKIP,\n'));
  const skips = () =>
    pausesOf(store.catalog, trackers[0]).map(({ reason, from, to }) => `${reason} ${isoDate(from)} ${isoDate(to)}`);
  expect(trackers).toMatchObject([
    { schedule: { every: 3, unit: 'day' }, goal: null },
    { schedule: null, goal: null },
  ]);
  expect([skips(), errors]).toEqual([['skipped 2025-04-02 2025-04-03'], ['2 onlyNote']]);

  const { receipt } = await importInto(store, zipWith('2025-04-09,SKIP,\n2025-04-02,SKIP,\n'));
  expect(skips().sort()).toEqual(['skipped 2025-04-02 2025-04-03', 'skipped 2025-04-09 2025-04-09']);
  await undoImport(store, receipt);
  expect(skips()).toHaveLength(1);
});
