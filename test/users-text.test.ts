import { describe, expect, test } from 'vitest';

import { adopt } from '@/actions/adopt';
import { createCheckin } from '@/actions/checkins';
import { logEntry } from '@/actions/entries';
import { searchEntries } from '@/db/repos/search';
import { formulaText } from '@/lib/formulas/text';
import { loadDateReader, readLogLine } from '@/lib/phrases/log-line';
import { listSections } from '@/lib/trackers/groups';
import { NEW_UNIT_ID } from '@/lib/units/custom';
import { checkinFileOf, readCheckinFile } from '@/transfer/checkin-file';

import { csvOf, jsonOf, reportOf } from './support/exports';
import { openNotebook } from './support/formulas';
import { entryLines, importAfresh } from './support/importing';
import { act } from './support/store';

const unmarked = (text) => text.replace(/[\u200e\u2068\u2069]/g, '');

/** A notebook in which `text` is a tracker's name, its unit, its group, an option, a note and a check-in's name. */
async function notebookWith(text) {
  const notebook = await openNotebook();
  const { store, add, calculate } = notebook;
  const newUnit = { singular: text, plural: text, symbol: null, symbolBefore: false, size: null };
  const tracker = await add(text, { group: text, unitId: NEW_UNIT_ID, newUnit });
  const choice = await add('Cause', { kind: 'choice', options: [{ label: text }, { label: 'Other' }] });
  const double = await calculate('Double', `[${text.replaceAll(']', ']]')}] * 2`);
  const entry = await act(store, logEntry, { trackerId: tracker.id, value: 3, note: text });
  await act(store, logEntry, { trackerId: choice.id, optionId: choice.options[0].id, note: 'añother 1000 abc' });
  const items = [tracker.id, choice.id, double.id];
  const checkin = await act(store, createCheckin, { name: text, icon: 'moon', items });
  return { ...notebook, tracker, choice, double, entry, checkin, items };
}

describe.each([
  '<b>bold</b> &amp;',
  `"a", 'b'; \\`,
  "'); DROP TABLE entries;--",
  'a%_ *?',
  '=1+1',
  '{{value}} {{tracker}}',
  '$t(common.yes) $& $1',
  '[a-z] [[b]]',
  'km/h/../x',
  '👩‍👩‍👧 ❤️',
  'מים (קרים)',
  'قهوة',
  'a\u202eb',
  '__proto__',
  'constructor',
])('%j stays text', (text) => {
  test('in a sentence, a formula, a search and a line that logs', async () => {
    const { store, format, result, tracker, choice, double, entry, items } = await notebookWith(text);
    expect(unmarked(format().t('entries.logged', { value: text, tracker: 'B' }))).toBe(`Logged ${text} · B`);

    expect(await result('Double')).toBe(6);
    expect(formulaText(format(), double.formula)).toBe(`[${text.replaceAll(']', ']]')}] × 2`);

    expect(await store.read((reader) => searchEntries(reader, text, items, 9))).toEqual([entry]);
    expect(listSections(store.catalog, { search: text, pinsFirst: false })).toMatchObject([
      { name: text, trackers: [{ name: text }] },
    ]);

    const context = { ...format(), clock: store.clock, dates: await loadDateReader() };
    expect(readLogLine(`${text} 5`, context)).toMatchObject([{ tracker: { id: tracker.id }, entry: { value: 5 } }]);
    expect(readLogLine(`cause ${text}`, context)).toMatchObject([{ entry: { optionId: choice.options[0].id } }]);
  });

  test('in CSV, JSON, a report and a check-in file', async () => {
    const { store, checkin } = await notebookWith(text);
    expect((await importAfresh(await csvOf(store))).entries.sort()).toEqual((await entryLines(store)).sort());
    expect(JSON.parse(await jsonOf(store)).trackers[0]).toMatchObject({ name: text, group: text });

    const words = (await reportOf(store)).html.split(/<[^>]*>/);
    const printed = words.map((part) => unmarked(part).replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)));
    expect(printed).toContain(text);

    const { bytes, name } = checkinFileOf(store.catalog, checkin);
    expect(name).toMatch(/^[^/\\<>:"|?*\u202e]+\.notchbook$/);
    const other = await openNotebook();
    const definition = await readCheckinFile({ name, size: bytes.length, read: async () => bytes });
    expect(await act(other.store, adopt, { definition })).toMatchObject({ name: text });
    await other.log(text, 4);
    expect([other.named('Cause').options[0].label, await other.result('Double')]).toEqual([text, 8]);
  });
});
