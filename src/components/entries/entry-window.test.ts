import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { checkedEntry, editEntry, logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { loadFirstRows } from '@/db/repos/entries';
import { NEWEST_FIRST } from '@/db/repos/entries-order';
import { loadEntryTotals } from '@/db/repos/entries-totals';
import { ALL_DAYS, dayOf, HOUR } from '@/lib/time/days';

import { act, openStore } from '../../../test/support/store';
import { EntryWindow, rowAt } from './entry-window';
import { selectAll, selectIndex } from './selecting';

const START = Date.UTC(2026, 0, 1);
const hoursIn = (hours, utcOffset = 0) => ({ at: START + hours * HOUR, utcOffset });
/** Values count up with time, so the newest-first row at an index holds `count - 1 - index`. */
const counting = (count) => Array.from({ length: count }, (_, value) => ({ value, moment: hoursIn(value * 5) }));

async function browsing(drafts, trackerDraft = {}) {
  const store = await openStore();
  const tracker = await act(store, createTracker, { name: 'It', kind: 'number', ...trackerDraft });
  const made = await act(store, (tx) =>
    tx.createMany(
      'entry',
      drafts.map((draft, hour) => checkedEntry(tx, { trackerId: tracker.id, moment: hoursIn(hour), ...draft })),
    ),
  );
  const entries = new EntryWindow((work) => void store.read(work));
  const settled = async () => {
    // A read can ask for one more.
    for (let revision = 0; revision < 2; revision++) await store.read(async () => {});
    return entries.state.getState();
  };
  const load = async (sort = NEWEST_FIRST, range = ALL_DAYS) => {
    await store.read((reader) => entries.load({ ...reader, together: async () => {} }, { tracker, range, sort }));
    return entries.state.getState();
  };
  const scroll = (start) => (entries.scrolledTo({ start, end: start + 10 }), settled());
  const select = (index, mode) => (selectIndex(entries, index, mode), settled());
  const valuesOf = (ids) => ids.map((id) => made.find((entry) => entry.id === id).value);
  return { store, tracker, made, entries, settled, load, scroll, select, valuesOf };
}

const values = (rows) => rows.map(({ entry }) => entry.value);

test('wherever it is scrolled or dragged, in any order, it holds the right rows and only a few', async () => {
  // Shared instants, repeated values, and offsets that put later entries on earlier days.
  const drafts = Array.from({ length: 1500 }, (_, n) => ({
    value: (n * 7) % 23,
    moment: hoursIn(Math.floor(n / 3) * 4, n % 5 ? 0 : -600),
  }));
  const { made, load, scroll } = await browsing(drafts);
  const keys = { date: (entry) => dayOf(entry, 0), value: (entry) => entry.value };
  const moves = fc.array(fc.oneof(fc.integer({ min: -200, max: 200 }), fc.integer({ min: -1500, max: 1500 })));

  await fc.assert(
    fc.asyncProperty(fc.constantFrom('date', 'value'), fc.boolean(), moves, async (column, descending, steps) => {
      const key = keys[column];
      const sorted = [...made].sort((a, b) => key(a) - key(b) || a.at - b.at || (a.id < b.id ? -1 : 1));
      const ids = (descending ? sorted.reverse() : sorted).map(({ id }) => id);
      let top = (await load({ column, descending })).visible.start;
      for (const step of steps) {
        top = Math.max(0, Math.min(1490, top + step));
        const { rows } = await scroll(top);
        expect(rows.map(({ entry }) => entry.id)).toEqual(ids.slice(rows[0].index, rows[0].index + rows.length));
        expect([rowAt(rows, top).index, rowAt(rows, top + 9).index]).toEqual([top, top + 9]);
        expect(rows.length).toBeLessThanOrEqual(510);
      }
    }),
    { seed: 4, numRuns: 16 },
  );
});

test('a period lists only its own days', async () => {
  const { load } = await browsing(counting(20));
  const day = dayOf(hoursIn(24), 0);
  expect(values((await load(NEWEST_FIRST, { from: day, to: day })).rows)).toEqual([9, 8, 7, 6, 5]);
});

test('a narrower period keeps the selected entries that are still in it', async () => {
  const { load, select, valuesOf } = await browsing(counting(20));
  const day = dayOf(hoursIn(24), 0);
  await load();
  await select(11, 'only');
  await select(7, 'extend');
  const { selection } = await load(NEWEST_FIRST, { from: day, to: day });
  expect([valuesOf(selection.ids), selection.cursor.index]).toEqual([[9, 8], 0]);
});

describe('sorting', () => {
  test('values sort by their size in the tracker’s unit', async () => {
    const { load } = await browsing([{ value: 70 }, { value: 150, unitId: 'lb' }, { value: 60 }], { unitId: 'kg' });
    expect(values((await load({ column: 'value', descending: true })).rows)).toEqual([70, 150, 60]);
  });

  test('notes sort without case or accents, and blanks come last both ways', async () => {
    const { load } = await browsing(['zumo', null, 'Árbol', 'casa'].map((note) => ({ value: 1, note })));
    const notes = async (descending) => (await load({ column: 'note', descending })).rows.map((row) => row.entry.note);
    expect(await notes(false)).toEqual(['Árbol', 'casa', 'zumo', null]);
    expect(await notes(true)).toEqual(['zumo', 'casa', 'Árbol', null]);
  });

  test('times sort by the clock, whatever their day', async () => {
    const { load } = await browsing(
      [23, 24 + 7, 48 + 12].map((hours) => ({ value: hours % 24, moment: hoursIn(hours) })),
    );
    expect(values((await load({ column: 'time', descending: false })).rows)).toEqual([7, 12, 23]);
  });

  test('options sort by their labels', async () => {
    const options = [{ label: 'Wine' }, { label: 'light' }];
    const { store, tracker, load } = await browsing([], { kind: 'choice', options });
    for (const { id } of tracker.options) await act(store, logEntry, { trackerId: tracker.id, optionId: id });
    const { rows } = await load({ column: 'value', descending: false });
    expect(rows.map(({ entry }) => entry.optionId)).toEqual([tracker.options[1].id, tracker.options[0].id]);
  });
});

describe('changes from elsewhere', () => {
  test('entries that arrive above leave the same rows in view and selected', async () => {
    const { store, tracker, load, scroll, select, valuesOf } = await browsing(counting(500));
    await load();
    await select(3, 'only');
    await scroll(300);
    for (const hours of [9000, 9001])
      await act(store, logEntry, { trackerId: tracker.id, value: 1, moment: hoursIn(hours) });

    const { rows, visible, anchor, selection } = await load();
    expect(anchor).toMatchObject({ from: 300, to: 302 });
    expect(rowAt(rows, visible.start).entry.value).toBe(199);
    expect([selection.cursor.index, valuesOf(selection.ids)]).toEqual([5, [496]]);
  });

  test('the cursor follows an entry that is given another date', async () => {
    const { store, made, load, select } = await browsing(counting(500));
    await load();
    await select(0, 'only');
    await act(store, editEntry, made[499].id, { moment: hoursIn(-1) });
    expect((await load()).selection.cursor).toMatchObject({ index: 499, entry: { value: 499 } });
  });

  test('deleted entries leave the selection, and the next row takes the cursor without being selected', async () => {
    const { store, load, select } = await browsing(counting(10));
    await load();
    await select(2, 'only');
    const { selection } = await select(4, 'extend');
    await store.write((tx) => tx.remove('entry', selection.ids));
    expect((await load()).selection).toMatchObject({ ids: [], cursor: { index: 2, entry: { value: 4 } } });
  });
});

describe('selecting', () => {
  test('a range and Select All reach rows that were never loaded', async () => {
    const { entries, load, select, settled, valuesOf } = await browsing(counting(600));
    await load();
    await select(1, 'only');
    const range = valuesOf((await select(400, 'extend')).selection.ids);
    expect([range.length, range[0], range.at(-1)]).toEqual([400, 598, 199]);
    selectAll(entries);
    expect((await settled()).selection.ids).toHaveLength(600);
  });

  test('Select All is not lost to a change that is being read at the time', async () => {
    const { entries, load, select, settled } = await browsing(counting(10));
    await load();
    await select(1, 'only');
    void load();
    selectAll(entries);
    expect((await settled()).selection.ids).toHaveLength(10);
  });

  test('rows picked one by one are kept in the table’s order', async () => {
    const { load, select, valuesOf } = await browsing(counting(10));
    await load();
    for (const index of [7, 1, 4, 2]) await select(index, 'toggle');
    expect(valuesOf((await select(4, 'toggle')).selection.ids)).toEqual([8, 7, 2]);
  });
});

test('a meter’s rows show their rises, and a selection adds those up', async () => {
  const readings = [100, 130, 175, 5, 25].map((value) => ({ value }));
  const { store, tracker, made, load } = await browsing(readings, { meter: true });
  expect((await load()).rows.map(({ rise }) => rise)).toEqual([20, null, 45, 30, null]);
  const ids = made.slice(2).map(({ id }) => id);
  const totals = await store.read((reader) => loadEntryTotals(reader, tracker, ids));
  expect(totals).toMatchObject({ entries: 3, count: 2, sum: 65 });
});

test('rows that were fetched ahead are shown at once, unless a place or a selection would be lost', async () => {
  const { store, tracker, entries, load, scroll, select } = await browsing(counting(100));
  const firstTwoDays = { from: dayOf(hoursIn(0), 0), to: dayOf(hoursIn(24), 0) };
  const fetched = await store.read((reader) =>
    loadFirstRows(reader, { tracker, range: firstTwoDays, sort: NEWEST_FIRST }),
  );
  const totalAfterJump = () => (entries.turnTo(fetched.listing, fetched), entries.state.getState().listing.total);

  await load();
  await scroll(40);
  expect(totalAfterJump()).toBe(100);
  await scroll(0);
  expect(totalAfterJump()).toBe(10);
  expect(values(entries.state.getState().rows)).toEqual([9, 8, 7, 6, 5, 4, 3, 2, 1, 0]);

  entries.turnTo({ tracker, range: ALL_DAYS, sort: NEWEST_FIRST });
  await load();
  await select(2, 'only');
  expect(totalAfterJump()).toBe(100);
});

test('a slow read of the period before doesn’t replace the one that the page is on', async () => {
  const { store, tracker, entries } = await browsing(counting(10));
  const [all, none] = [ALL_DAYS, { from: 0, to: 1 }].map((range) => ({ tracker, range, sort: NEWEST_FIRST }));
  entries.turnTo(none);
  await store.read((reader) =>
    Promise.all([all, none].map((view) => entries.load({ ...reader, together: async () => {} }, view))),
  );
  expect(entries.state.getState().listing.total).toBe(0);
});
