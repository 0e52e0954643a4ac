import { expect, test } from 'vitest';

import { loadEntryTotals } from '@/db/repos/entries-totals';
import { readRecords } from '@/db/repos/versions';
import { entryCells } from '@/lib/entries/cells';
import { describeLoggedAs, describeTotals } from '@/lib/entries/facts';
import { localeFor } from '@/lib/text/locale';

import { act, openStore } from '../../test/support/store';
import { translatorFor } from '../../test/support/translator';
import { logEntry } from './entries';
import { moveEntries, repairEntry } from './move-entries';
import { createTracker, editTracker } from './trackers';
import { revert } from './undo';

async function twoTrackers(from, to, drafts) {
  const store = await openStore();
  const source = await act(store, createTracker, { name: 'From', kind: 'number', ...from });
  const target = await act(store, createTracker, { name: 'To', kind: 'number', ...to });
  const ids = [];
  for (const draft of typeof drafts === 'function' ? drafts(source) : drafts)
    ids.push((await act(store, logEntry, { trackerId: source.id, ...draft })).id);
  const format = (tag = 'en-US') => ({
    t: translatorFor(localeFor(tag)),
    locale: localeFor(tag),
    catalog: store.catalog,
  });
  const entries = () => store.read(({ sql }) => readRecords(sql, 'entry', ids));
  const totalsIn = async ({ id }) => {
    const tracker = store.catalog.trackerById.get(id);
    return describeTotals(format(), tracker, await store.read((reader) => loadEntryTotals(reader, tracker, ids)));
  };
  return { store, source, target, ids, format, entries, totalsIn };
}

test('moved entries keep what they were logged as, and one undo brings them all back', async () => {
  const moving = await twoTrackers({ unitId: 'ml' }, { unitId: 'l' }, [{ value: 500 }, { value: 250 }]);
  const { store, source, target, ids, format, entries, totalsIn } = moving;
  const { changes } = await store.write((tx) => moveEntries(tx, ids, target.id));
  expect(await totalsIn(target)).toEqual(['sum 0.75 L', 'average 0.38 L']);
  const half = (await entries()).find(({ value }) => value === 500);
  expect(describeLoggedAs(format(), target, half)).toBe('Logged as 500 ml');
  await act(store, revert, changes);
  expect((await entries()).map(({ trackerId }) => trackerId)).toEqual([source.id, source.id]);
});

test('an entry moves in the unit that it was relabelled to, and escapes the target’s own relabels', async () => {
  const { store, source, target, ids, totalsIn } = await twoTrackers({ unitId: 'lb' }, { unitId: 'kg' }, [
    { value: 2 },
  ]);
  await act(store, logEntry, { trackerId: target.id, value: 1 });
  await act(store, editTracker, source.id, { unitId: 'kg' }, 'keep');
  await act(store, editTracker, target.id, { unitId: 'g' }, 'keep');
  await act(store, moveEntries, ids, target.id);
  expect(await totalsIn(target)).toContain('sum 2,000 g');
});

test('a unit that doesn’t convert moves only when the numbers are to be kept', async () => {
  const { store, target, ids, totalsIn } = await twoTrackers({ unitId: 'kg' }, { unitId: 'km' }, [{ value: 5 }]);
  await expect(act(store, moveEntries, ids, target.id)).rejects.toThrow('table.move.otherUnit');
  await act(store, moveEntries, ids, target.id, { keepNumbers: true });
  expect(await totalsIn(target)).toContain('sum 5 km');
});

test('one value out of the target’s range stops the whole move', async () => {
  const bounded = { max: { value: 10, unitId: null } };
  const { store, source, target, ids, entries } = await twoTrackers({}, bounded, [{ value: 5 }, { value: 12 }]);
  await expect(act(store, moveEntries, ids, target.id)).rejects.toMatchObject({ params: { value: '12' } });
  expect((await entries()).map(({ trackerId }) => trackerId)).toEqual([source.id, source.id]);
});

test('options are matched by label, and a missing one is named', async () => {
  const choice = (...labels) => ({ kind: 'choice', options: labels.map((label) => ({ label })) });
  const { store, target, ids } = await twoTrackers(choice('wine', 'stress'), choice('Light', 'Wine'), ({ options }) =>
    options.map(({ id }) => ({ optionId: id })),
  );
  await expect(act(store, moveEntries, ids, target.id)).rejects.toMatchObject({ params: { option: 'stress' } });
  expect(await act(store, moveEntries, [ids[0]], target.id)).toMatchObject([{ optionId: target.options[1].id }]);
});

test('an entry in a unit that doesn’t convert is left out of totals until it is repaired', async () => {
  const { store, source, ids, totalsIn } = await twoTrackers({ unitId: 'kg' }, {}, [{ value: 70 }, { value: 72 }]);
  await store.write((tx) => tx.update('entry', ids[1], { unitId: 'km' }));
  expect(await totalsIn(source)).toEqual(['sum 70 kg', 'average 70 kg', '1 in another unit left out']);
  await act(store, repairEntry, ids[1]);
  expect(await totalsIn(source)).toEqual(['sum 142 kg', 'average 71 kg']);
});

test('copied cells hold a plain number for the region, and a note that can’t run', async () => {
  const { source, format, entries } = await twoTrackers({ unitId: 'kg' }, {}, [{ value: -1234.5, note: '=1+1' }]);
  const [entry] = await entries();
  expect(entryCells(format('es-ES'), source, entry)).toEqual(['2026-10-28', '12:00', '-1234,5', 'kg', "'=1+1"]);
});
