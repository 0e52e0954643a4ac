import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR } from '@/lib/time/days';

import { memoryFiles } from '../../../test/fakes/files';
import { importInto } from '../../../test/support/importing';
import { openStore } from '../../../test/support/store';
import { Papa } from './libraries';
import { readRows, rowReader } from './rows';
import { clearRuns, Sorter } from './sorter';
import { wholeText } from './text';

test.each([
  ['UTF-8', 'é€😀', (text) => Buffer.from(text)],
  ['UTF-16', 'é€😀', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['Windows-1252', 'éñ', (text) => Buffer.from(text, 'latin1')],
])('%s survives a cut between pieces at any byte of a line', async (_, word, encode) => {
  const line = `${word}\x1b[0m\r\n`;
  for (let shift = 0; shift < encode(line).length; shift++) {
    const start = 'x'.repeat(shift);
    const text = await wholeText(encode(start + line.repeat(40_000)));
    expect(text === start + `${word}\n`.repeat(40_000), `moved by ${shift}`).toBe(true);
  }
});

test('one late accent makes the whole file Windows-1252', async () => {
  expect((await wholeText(Buffer.from(`${'x'.repeat(600_000)}año`, 'latin1'))).slice(-4)).toBe('xaño');
});

test('rows and their lines survive the cuts between pieces and between windows', () => {
  const cell = fc.string({ unit: fc.constantFrom('a', ',', '"', '\n', 'é'), maxLength: 40 }).map((text) => `<${text}>`);
  const pairs = fc.array(fc.tuple(cell, cell), { minLength: 5, maxLength: 9 });
  const property = fc.property(pairs, fc.integer({ min: 1000, max: 200_000 }), (some, size) => {
    const table = Array.from({ length: 1500 }, () => some).flat();
    const text = Papa.unparse(table, { newline: '\n' });
    const rowsIn = rowReader(Papa, ',');
    const rows = [];
    for (let start = 0; start < text.length; start += size)
      rows.push(...[...rowsIn(text.slice(start, start + size), start + size >= text.length)].flat());
    expect(JSON.stringify(rows.map(({ cells }) => cells))).toBe(JSON.stringify(table));
    expect(rows.at(-1).line).toBe(table.slice(0, -1).join('\n').split('\n').length + 1);
  });
  fc.assert(property, { seed: 9, numRuns: 15 });
});

test('each line of a file full of stray quotes is reported by itself', () => {
  const rows = [...readRows(Papa, 'a,"b\n'.repeat(20_000), ',')].flat();
  expect(rows.filter(({ broken }) => broken)).toHaveLength(20_000);
});

test('runs come back from their files as one order, as often as they are read', async () => {
  const order = (a, b) => a[0] - b[0] || a[1] - b[1];
  const runs = fc.array(fc.array(fc.nat(40), { maxLength: 300, size: 'max' }), { maxLength: 6 });
  const property = fc.asyncProperty(runs, async (numbers) => {
    const sorter = new Sorter(memoryFiles(), order);
    const all = [];
    for (const [index, run] of numbers.entries()) {
      if (index > 0) await sorter.spill();
      for (const number of run) sorter.add((all[all.length] = [number, all.length]));
    }
    for (let reading = 0; reading < 2; reading++) {
      const read = [];
      for await (const rows of sorter.sorted()) read.push(...rows);
      expect(read).toEqual(all.sort(order));
    }
  });
  await fc.assert(property, { seed: 9, numRuns: 30 });
});

test('a jumbled file too large for memory keeps its twin rows, and is known and corrected like any other', async () => {
  const rowAt = (hour) => `Steps,${new Date(hour * HOUR).toISOString()},${hour}`;
  const jumbled = Array.from({ length: 60_000 }, (_, place) => rowAt((place * 7919) % 60_000));
  const file = ['tracker,timestamp,value', ...jumbled, rowAt(0)].join('\n');
  const [store, scratch] = [await openStore(), memoryFiles()];
  const values = () => store.read(({ sql }) => sql.all('SELECT count(*) AS count, sum(value) AS sum FROM entries'));

  await importInto(store, file, { scratch });
  expect(await values()).toEqual([{ count: 60_001, sum: 1_799_970_000 }]);
  expect(await scratch.list()).toHaveLength(1);
  await clearRuns(scratch);
  expect(await scratch.list()).toEqual([]);

  await importInto(store, file.replace(',7919\n', ',7920\n'), { scratch });
  expect(await values()).toEqual([{ count: 60_001, sum: 1_799_970_001 }]);

  scratch.write = () => Promise.reject(new Error('ENOSPC'));
  await expect(importInto(store, file, { scratch })).rejects.toThrow('storage.full');
}, 60_000);
