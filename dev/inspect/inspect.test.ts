import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { localeFor } from '@/lib/text/locale';

import { amount } from './amount';
import { importFile } from './import';
import { tracker } from './tracker';

test('tracker gives the fields that a line would save', () => {
  expect(tracker.run('Fruta en raciones', { locale: localeFor('es-ES') })).toEqual({
    name: 'Fruta',
    kind: 'number',
    unit: { singular: 'ración', plural: 'raciones', symbol: null, custom: true },
    aggregation: 'sum',
    min: null,
    max: null,
    options: [],
    captureStyle: 'tally',
    defaultValue: 1,
    meter: false,
    goal: null,
    schedule: null,
    blankDays: 'unknown',
    otherReadings: [],
  });
});

test('tracker gives the goal and the other readings', () => {
  expect(tracker.run('10k steps', { locale: localeFor('en-US') })).toMatchObject({
    name: 'Steps',
    goal: { value: 10000, direction: 'atLeast', per: 'day' },
    otherReadings: [{ name: '10k steps', kind: 'yesno', goal: null }],
  });
});

test.each([
  ['98.6 F', '°C', { value: 37 }],
  ['0.1+0.2', '', { value: 0.3 }],
  ['12 rows', 'rows', { value: 12 }],
  ['5 miles', 'kg', { error: 'Can’t convert miles to kilograms.' }],
  ['', 'kg', { error: 'Enter a value.' }],
])('amount reads "%s" into "%s" as %j', (text, unit, expected) => {
  expect(amount.run(text, { unit, locale: localeFor('en-US') })).toEqual(expected);
});

test('import gives each tracker’s totals, the bad rows and the open questions', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'notchbook-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'history.csv');
  await writeFile(path, 'tracker,timestamp,value\nTea,03/04/2025,0.1\nTea,30/02/2025,5\nTea,04/04/2025,0.2');
  expect(await importFile.run(path, { locale: localeFor('en-GB') })).toEqual({
    trackers: [{ name: 'Tea', count: 2, sum: 0.3, min: 0.1, max: 0.2, firstDay: '2025-04-03', lastDay: '2025-04-04' }],
    errors: [{ line: 3, reason: '“30/02/2025” isn’t a day on the calendar.' }],
    questions: [
      { question: 'Which day is “03/04/2025”?', answers: ['3 Apr 2025', '4 Mar 2025'], assumed: '3 Apr 2025' },
      expect.objectContaining({ question: 'Under Tea, what is the unit of “0.1”?' }),
    ],
    leftOut: ['1 row or value is skipped. It’s listed below.'],
  });
});
