import { sum } from 'd3-array';
import { expect, test } from 'vitest';

import { createCheckin } from '@/actions/checkins';
import { logEntry } from '@/actions/entries';
import { recordOwnership } from '@/actions/purchases';
import { logSession } from '@/actions/sessions';
import { createTracker, editTracker } from '@/actions/trackers';
import { editUnit } from '@/actions/units';
import { pageEntries } from '@/db/repos/exports';
import { entryCells, entryHeadings } from '@/lib/entries/cells';
import { localeFor } from '@/lib/text/locale';
import { escapeSpreadsheetText, tabSeparated } from '@/lib/text/spreadsheet';
import { ALL_DAYS, DAY } from '@/lib/time/days';
import { inventedUnit } from '@/lib/units/custom';
import { writeCsv } from '@/transfer/export/csv';

import { entryLines, importAfresh, importInto, planFor, pastCheckinLines } from '../../../test/support/importing';
import { act, openStore } from '../../../test/support/store';
import { formatContextFor, translatorFor } from '../../../test/support/translator';

const SCOOPS = inventedUnit('scoops', 'en', { value: 2.5, unitId: 'g' });

const HISTORY = [
  [
    { name: 'Water', kind: 'number', unitId: 'cup_us' },
    { value: 1.459, note: 'a; b, "c"\nd' },
    { value: 2, unitId: 'cup' },
  ],
  [
    { name: 'Weight (am)', kind: 'number', unitId: 'kg', aggregation: 'avg' },
    { value: 72, note: '=1+1' },
  ],
  [
    { name: '@home', kind: 'number', ...inventedUnit('rows', 'en') },
    { value: -3, note: "'=kept" },
  ],
  [{ name: 'Protein', kind: 'number', ...SCOOPS }, { value: 2 }, { value: 1 }, { value: 45, unitId: 'g' }],
  [{ name: 'Total', kind: 'number', meter: true }, { value: 120450 }],
  [{ name: 'Meds', kind: 'yesno' }, { value: 1 }, { value: 0 }],
  [{ name: 'Sleep', kind: 'rating', aggregation: 'avg', max: { value: 10, unitId: null } }, { value: 7 }],
  [{ name: 'Cause', kind: 'choice', options: [{ label: '12' }, { label: '-' }] }, { option: 0 }, { option: 1 }],
  [{ name: 'Sky', kind: 'color' }, { color: '#0ea5e9' }],
  [{ name: 'Diario', kind: 'note' }, { text: '- año 😀' }, { text: 'n/a' }],
];

async function storeWithHistory() {
  const store = await openStore();
  for (const [draft, ...entries] of HISTORY) {
    const { id, options } = await act(store, createTracker, draft);
    for (const [place, { option, ...entry }] of entries.entries()) {
      const moment = { at: Date.parse('2025-03-04T23:30:15.250Z') + place * DAY, utcOffset: place ? 330 : -480 };
      await act(store, logEntry, { trackerId: id, optionId: options[option]?.id, moment, ...entry });
    }
  }
  return store;
}

async function csvOf(store, tag) {
  const { catalog } = store;
  const locale = localeFor(tag);
  const formatContext = { t: translatorFor(locale), locale, catalog };
  const parts = [];
  const job = { store, formatContext, trackers: catalog.trackers, range: ALL_DAYS, progress: () => undefined };
  await writeCsv(job, async (bytes) => void parts.push(bytes));
  return Buffer.concat(parts);
}

const contentOf = async (store) => ({
  entries: await entryLines(store),
  moments: await store.read(({ sql }) => sql.all('SELECT at / 1000, utc_offset FROM entries ORDER BY at')),
  trackers: store.catalog.trackers.map(({ name, kind, aggregation, meter, max, unitId }) => [
    name,
    kind,
    aggregation,
    meter,
    max,
    store.catalog.units.get(unitId)?.size,
  ]),
});

test.each([
  ['en-US', 'es-ES'],
  ['es-ES', 'en-US'],
  ['de-CH', 'es-ES'],
])('a CSV exported in %s comes back whole in %s, and adds nothing where it came from', async (from, to) => {
  const store = await storeWithHistory();
  const file = await csvOf(store, from);
  const imported = await importAfresh(file, { locale: to });
  expect(imported.errors).toEqual([]);
  expect(await contentOf(imported.store)).toEqual(await contentOf(store));
  expect(await importInto(store, file)).toMatchObject({ added: 0, plan: { corrections: [], questions: [] } });
});

/** Every entry, as the table of entries puts it on the clipboard. */
async function copiedCells(store, tag) {
  const format = formatContextFor(store, tag);
  const rows = [entryHeadings(format.t)];
  for (const tracker of store.catalog.trackers)
    for (const entry of await store.read((reader) => pageEntries(reader, tracker, ALL_DAYS, undefined, 100)))
      rows.push([...entryCells(format, tracker, entry), escapeSpreadsheetText(tracker.name)]);
  return tabSeparated(rows);
}

test.each(['en-US', 'es-ES'])('entries that are copied in %s and imported back are all known', async (locale) => {
  const logged = await storeWithHistory();
  const { store: imported } = await importAfresh(await csvOf(logged, locale));
  for (const store of [logged, imported]) {
    await act(store, recordOwnership, 'google', ['pro']);
    for (const [name, kind, value] of [
      ['Bedtime', 'time', 23 * 60],
      ['Systolic', 'number', 120],
    ])
      await act(store, logEntry, { trackerId: (await act(store, createTracker, { name, kind })).id, value });
    const weight = store.catalog.trackers.find(({ name }) => name === 'Weight (am)');
    await act(store, editTracker, weight.id, { unitId: 'lb' }, 'convert');
    const plan = await planFor(store, await copiedCells(store, locale), { locale });
    expect([plan.questions, plan.badRows.listed, plan.corrections.length]).toEqual([[], [], 0]);
    expect(plan.additions.map(({ cell }) => cell)).toEqual([]);
    expect(sum(plan.outcomes.values(), ({ known }) => known)).toBe((await entryLines(store)).length);
  }
});

test('of copied rows, only those that have no entry of their own are new', async () => {
  const store = await openStore();
  const { id: trackerId } = await act(store, createTracker, { name: 'Tea', kind: 'number' });
  for (const value of [1.5, 1.5]) await act(store, logEntry, { trackerId, value });
  const [headings, row] = (await copiedCells(store, 'en-US')).split('\n');
  const edited = [headings, row, row.replace('1.5', '1.50'), row, row.replace('1.5', '2')];
  expect((await planFor(store, edited.join('\n'))).additions.map(({ value }) => value)).toEqual([1.5, 2]);
});

test('entries from before and after a unit was resized come back with their own sizes', async () => {
  const store = await openStore();
  const { id, unitId } = await act(store, createTracker, { name: 'Protein', kind: 'number', ...SCOOPS });
  await act(store, logEntry, { trackerId: id, value: 2 });
  await act(store, editUnit, unitId, { size: { value: 1, unitId: 'oz' } }, 'fromNow');
  await act(store, logEntry, { trackerId: id, value: 3 });
  const imported = await importAfresh(await csvOf(store, 'en-US'));
  const sizes = [...imported.store.catalog.records.unit.values()].map(({ size }) => `${size.value} ${size.unitId}`);
  expect(sizes.sort()).toEqual(['1 oz', '2.5 g']);
});

test('a tracker comes back with its own unit, look, limits and options, and a check-in with its runs', async () => {
  const store = await openStore();
  const look = { icon: 'paw', color: '#123456', group: 'Rex', hidden: true };
  const weight = await act(store, createTracker, { name: 'Weight', kind: 'number', unitId: 'kg', ...look });
  const labels = ['Home', 'Vet; "new"', 'Kennel'];
  const place = await act(store, createTracker, {
    name: 'Place',
    kind: 'choice',
    options: labels.map((label) => ({ label })),
  });
  const checkin = await act(store, createCheckin, { name: 'Weigh-in', icon: 'paw', items: [weight.id, place.id] });
  for (const value of [12, 13])
    await act(store, logSession, checkin.id, {
      values: { [weight.id]: { value }, [place.id]: { optionId: place.options[2].id } },
      note: 'wet',
    });
  await act(store, editTracker, weight.id, { unitId: 'lb' }, 'convert');
  const limits = {
    max: { value: 20, unitId: 'lb' },
    goal: { value: 18, unitId: 'lb', direction: 'atMost', per: 'week' },
  };
  await act(store, editTracker, weight.id, limits);
  await store.write((tx) => tx.remove('option', [place.options[2].id]));

  const file = await csvOf(store, 'es-ES');
  const imported = await importAfresh(file);
  expect(imported.trackers).toMatchObject([
    { unitId: 'lb', step: null, ...look, ...limits },
    { options: labels.map((label) => ({ label, removed: label === 'Kennel' })) },
  ]);
  expect(await pastCheckinLines(imported.store)).toEqual([
    'Weigh-in | 12, Kennel | wet',
    'Weigh-in | 13, Kennel | wet',
  ]);
  expect(imported.entries).toEqual(await entryLines(store));
  for (const either of [store, imported.store])
    expect(await importInto(either, file)).toMatchObject({ added: 0, plan: { corrections: [], questions: [] } });
});

test('a CSV that 1.0 exported still imports', async () => {
  const { entries, trackers, leftOut } =
    await importAfresh(`\ufefftracker,timestamp,value,unit,note,utc_offset,kind,aggregation,unit_id,stars\r
Weight,2026-10-28 07:15:00,72.4,kg,After a run,UTC-04:00,number,avg,kg,\r
Sleep,2026-10-28 07:15:00,7,,,UTC-04:00,number,sum,,\r
Commute,2026-10-28 08:00:00,Bike,,,UTC-04:00,choice,,,\r\n`);
  expect([entries, leftOut]).toEqual([
    [
      'Weight | 2026-10-28 07:15 | 72.4 kg | After a run',
      'Sleep | 2026-10-28 07:15 | 7',
      'Commute | 2026-10-28 08:00 | Bike',
    ],
    [],
  ]);
  expect(trackers).toMatchObject([
    { unitId: 'kg' },
    { unitId: null },
    { options: [{ label: 'Bike' }, { label: 'Other' }] },
  ]);
});
