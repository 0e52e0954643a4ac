import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { checkedEntry } from '@/actions/entries';
import { HOUR } from '@/lib/time/days';

import { memoryMedia } from '../../../test/fakes/media';
import { charting } from '../../../test/support/charts';
import { addEveryRecord, CONNECTED } from '../../../test/support/every-record';
import { csvOf, jsonOf } from '../../../test/support/exports';
import { openStore } from '../../../test/support/store';

const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

test.each([
  ['en-US', 'Weight,2026-10-28 12:00:00,-1234.3,kg,"a; ""b"", c",UTC-04:00,number,avg,kg,,stepper,,,,,'],
  ['es-MX', 'Weight,2026-10-28 12:00:00,-1234.3,kg,"a; ""b"", c",UTC-04:00,number,avg,kg,,stepper,,,,,'],
  ['es-ES', 'Weight;2026-10-28 12:00:00;-1234,3;kg;"a; ""b"", c";UTC-04:00;number;avg;kg;;stepper;;;;;'],
  ['de-CH', 'Weight;2026-10-28 12:00:00;-1234.3;kg;"a; ""b"", c";UTC-04:00;number;avg;kg;;stepper;;;;;'],
])('a CSV for Excel in %s', async (tag, row) => {
  const { store, track } = await charting();
  await track({ name: 'Weight', unitId: 'kg', aggregation: 'avg' }, [{ value: -1234.1 - 0.2, note: 'a; "b", c' }]);
  const header =
    'tracker,timestamp,value,unit,note,utc_offset,kind,aggregation,unit_id,stars,style,blank_days,overnight,checkin,checkin_run,settings';
  const settings = '"{""unit"":""kg"",""unitId"":""kg"",""icon"":""analytics"",""color"":""#2563eb""}"';
  expect(await csvOf(store, { tag })).toBe(
    `\ufeff${header.replaceAll(',', row['Weight'.length])}\r\n${row}${settings}\r\n`,
  );
});

test('no text in a CSV can run as a formula', async () => {
  const { store, track } = await charting();
  await track({ name: '=1+1', kind: 'note' }, [
    { text: '@SUM(A1)', note: '-2+3' },
    { text: "'=quoted", note: "'plain" },
  ]);
  await track({ name: 'Pick', kind: 'choice', options: [{ label: '+cmd' }, { label: 'b' }] }, ({ options }) => [
    { optionId: options[0].id },
  ]);
  expect(rowsOf(await csvOf(store)).map(({ tracker, value, note }) => [tracker, value, note])).toEqual([
    ["'=1+1", "'@SUM(A1)", "'-2+3"],
    ["'=1+1", "''=quoted", "'plain"],
    ['Pick', "'+cmd", ''],
  ]);
});

test('only the chosen trackers and dates are exported', async () => {
  const { store, track, calendar } = await charting();
  const water = await track({ name: 'Water' }, [1, 2, 3, 4]);
  await track({ name: 'Tea' }, [5, 6, 7, 8]);
  const scope = { trackers: [water], range: { from: calendar.today - 2, to: calendar.today - 1 } };
  expect(rowsOf(await csvOf(store, scope)).map(({ value }) => value)).toEqual(['2', '3']);
  const json = JSON.parse(await jsonOf(store, scope));
  expect(json).toMatchObject({ from: '2026-10-26', to: '2026-10-27', entries: [{ value: 2 }, { value: 3 }] });
  expect([json.trackers.length, json.cards]).toEqual([1, undefined]);
});

test('every entry is exported once, across pages and within a crowded instant', async () => {
  const { store, track } = await charting();
  const { id } = await track({});
  const values = [...Array(9000).keys()];
  await store.write((tx) => {
    const moment = (value) => ({ at: tx.now - Math.max(0, 6000 - value) * HOUR, utcOffset: 0 });
    return tx.createMany(
      'entry',
      values.map((value) => checkedEntry(tx, { trackerId: id, value, moment: moment(value) })),
    );
  });
  expect(rowsOf(await csvOf(store)).map(({ value }) => Number(value))).toEqual(values);
  expect(JSON.parse(await jsonOf(store)).entries.map(({ value }) => value)).toEqual(values);
});

test('JSON has everything that is not deleted, but no coordinates of the weather', async () => {
  const store = await openStore();
  const ids = await addEveryRecord(store, memoryMedia());
  const json = JSON.parse(await jsonOf(store));
  expect(json).toMatchObject({
    units: [{ plural: 'rows' }],
    checkins: [{ name: 'Morning' }],
    cards: [{ kind: 'summary' }],
    automations: [{ action: 'remind' }],
    themes: [{ name: 'Linen' }],
    sessions: [{ checkin: 'Morning', note: 'Rested', calendarNotes: [{ titles: ['Dentist'] }] }],
    entries: [
      {
        timestamp: '2026-10-28T12:00:00.000-04:00',
        value: 72.4,
        note: 'After a run',
        places: [{ lat: 40.7128, lon: -74.006 }],
        attachments: [{ mediaHash: ids.photo }],
      },
      { trackerId: ids.knitting, tracker: 'Knitting', value: 24, unit: 'rows' },
      { tracker: 'Commute', value: 'Bike' },
    ],
  });
  expect(json.entries[0].weather).toEqual([expect.not.objectContaining({ lat: 51.51, lon: -0.13 })]);
  expect(json.entries[0].weather[0].tempC).toBe(11.5);
  expect(rowsOf(await csvOf(store))[0].note).toBe('After a run\nRested');
});

test('a connected tracker is exported when it is ticked, and its address never', async () => {
  const store = await openStore();
  await addEveryRecord(store, memoryMedia());
  for (const exported of [csvOf, jsonOf]) {
    expect(await exported(store)).not.toMatch(/Solar|86421/);
    const ticked = await exported(store, { trackers: store.catalog.trackers });
    expect(ticked).toContain(String(CONNECTED.value));
    expect(ticked).not.toContain(new URL(CONNECTED.address).host);
  }
});
