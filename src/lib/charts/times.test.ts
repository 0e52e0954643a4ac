import { expect, test } from 'vitest';

import { loadEntryTotals } from '@/db/repos/entries-totals';
import { loadSeries } from '@/db/repos/series';
import { describeTotals } from '@/lib/entries/facts';
import { ALL_DAYS } from '@/lib/time/days';
import { periodFigures } from '@/lib/trackers/period-figures';
import { joinParts } from '@/lib/units/format';

import { charting } from '../../../test/support/charts';
import { formatContextFor } from '../../../test/support/translator';

const BEDTIME = { name: 'Bedtime', kind: 'time' };
const at = (hours) => hours * 60;
const plain = (text) => text.replace(/\s/g, ' ');

test('23:30 and 00:30 average to midnight, and chart an hour apart', async () => {
  const { store, track, chart } = await charting();
  const tracker = await track(BEDTIME, [at(23.5), at(0.5)]);
  const format = formatContextFor(store);

  const [whole] = await store.read((reader) => loadSeries(reader, tracker, [ALL_DAYS]));
  expect(periodFigures(format, tracker, whole, null).map(({ label, parts }) => `${label} ${joinParts(parts)}`)).toEqual(
    ['Average 12:00 AM', 'Earliest 11:30 PM', 'Latest 12:30 AM', 'Entries 2'],
  );
  const selected = await store.read(async (reader) =>
    loadEntryTotals(
      reader,
      tracker,
      (await reader.sql.all('SELECT id FROM entries')).map(({ id }) => id),
    ),
  );
  expect(describeTotals(format, tracker, selected)).toEqual(['average 12:00 AM']);

  const trend = await chart('trend', [tracker]);
  expect(trend.axis.map(plain)).toEqual(['11:30 PM', '11:45 PM', '12 AM', '12:15 AM', '12:30 AM']);
  expect(trend.summary).toContain('Earliest 11:30 PM, latest 12:30 AM, most recent 12:30 AM');
  expect(trend.notes).toEqual(['Daily average']);
});

test('each week of a shift worker’s year has its own average, wherever the rest lie', async () => {
  const { track, chart } = await charting('en-GB');
  const tracker = await track({ name: 'Shift', kind: 'time' }, [...Array(21).fill(at(23)), at(10.5), at(11.5), null]);
  const { rows } = await chart('trend', [tracker], { period: 'year' });
  expect(rows.slice(-2).map((row) => row.split(' · ')[1])).toEqual(['23:00', '11:00']);
});

test('the other charts are labelled and spoken by the clock', async () => {
  const { track, chart } = await charting('en-GB');
  const tracker = await track(BEDTIME, [22, 22.25, 22.75, 23, 23.25, 23.5, 23.75, 0, 0.25, 1.25].map(at));

  const { rows } = await chart('distribution', [tracker]);
  expect([rows[0], rows.at(-1)]).toEqual(['22:00 to before 22:30 · 2 entries · 20%', '01:15 · 1 entry · 10%']);
  const heatmap = await chart('heatmap', [tracker]);
  expect(heatmap.keys).toEqual(['No entry', '22:00–22:45', '23:00–23:15', '23:30–23:45', '00:00–01:15', 'Today']);
  const weekdays = await chart('distribution', [tracker], { view: 'weekday' });
  expect(weekdays.gist).toBe('Latest: Wednesday, 00:00. Earliest: Monday, 23:00');
  const week = await chart('trend', [tracker], { period: 'week' });
  expect(week.finding).toBe('First 2 days: 00:08 on average, later than 22:08 the week before.');
});

test.each([
  [23, [23.5, 0.5], ['11 PM', '12:30 AM']],
  [0.5, [23, 23.5], ['11 PM', '12:30 AM']],
  [7, [6, 6.5], ['6 AM', '7 AM']],
])('a goal of %d o’clock is drawn among times of %j', async (hour, hours, ends) => {
  const { track, chart } = await charting();
  const goal = { direction: 'byTime', per: 'day', value: at(hour), unitId: null };
  const { axis, keys } = await chart('trend', [await track({ name: 'Home', kind: 'time', goal }, hours.map(at))]);
  expect([axis[0], axis.at(-1)].map(plain)).toEqual(ends);
  expect(keys[0]).toMatch(/^Goal: by /);
});
