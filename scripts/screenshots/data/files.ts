import { readFileSync } from 'node:fs';
import { range } from 'd3-array';

import type { MessageKey } from '@/lib/text/problem';
import { HOUR } from '@/lib/time/days';

import { fileOf, type ChosenFile } from '../steps/input';

export const csv = (...lines: string[]): ChosenFile => fileOf('history.csv', lines.join('\n'));

export const BACKUP = 'test/fixtures/v1/backup.zip';
export const SHARED_CHECKIN = 'test/fixtures/checkin-v1.notchbook';
/** Its Coffee fits the sample's. */
export const CHECKIN_IN_DOLLARS = fileOf(
  'Café run.notchbook',
  readFileSync(SHARED_CHECKIN, 'utf8').replaceAll('EUR', 'USD'),
);
export const PHOTOS = ['dev/sample/river.jpg', 'dev/sample/coffee.jpg'];

export const FUEL = csv('Date,Fuel (L),Price,Water', '03/04/2026,41.5,62.10,6', '05/06/2026,38,n/a,7', 'soon,40,60,8');

/** Files that can be read in more than one way, each with the question that it raises. */
export const DOUBTFUL: Record<string, [ChosenFile, MessageKey]> = {
  year: [csv('Date,Tea', 'Mar 3,2', 'Mar 14,3'), 'importing.ask.year'],
  clock: [csv('Date,Practice', '2026-10-01,1:30', '2026-10-02,2:15'), 'importing.ask.clock.text'],
  meter: [
    csv('Date,Van (km)', ...range(1, 10).map((day) => `2026-10-0${day},${1200 + day * 35}`)),
    'importing.ask.meter.text',
  ],
};

/** Enough rows that their import shows its progress. */
export const HOURLY_STEPS = csv(
  'tracker,timestamp,value',
  ...range(4500).map((hour) => `Steps,${new Date(Date.UTC(2026, 0) + hour * HOUR).toISOString()},${hour % 900}`),
);
