import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR } from '@/lib/time/days';

import { importInto } from '../../../test/support/importing';
import { openStore } from '../../../test/support/store';
import { Papa } from './files/libraries';
import { readRows } from './files/rows';
import { decodeText } from './files/text';

test.each([
  ['UTF-8', 'é€😀', (text) => Buffer.from(text)],
  ['UTF-16', 'é€😀', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['Windows-1252', 'éñ', (text) => Buffer.from(text, 'latin1')],
])('%s survives a cut between pieces at any byte of a line', async (_, word, encode) => {
  const line = `${word}\x1b[0m\r\n`;
  for (let shift = 0; shift < encode(line).length; shift++) {
    const start = 'x'.repeat(shift);
    const text = await decodeText(encode(start + line.repeat(40_000)));
    expect(text === start + `${word}\n`.repeat(40_000), `moved by ${shift}`).toBe(true);
  }
});

test('one late accent makes the whole file Windows-1252', async () => {
  expect((await decodeText(Buffer.from(`${'x'.repeat(600_000)}año`, 'latin1'))).slice(-4)).toBe('xaño');
});

test('rows and their lines survive the cuts between windows', () => {
  const cell = fc.string({ unit: fc.constantFrom('a', ',', '"', '\n', 'é'), maxLength: 40 }).map((text) => `<${text}>`);
  const pairs = fc.array(fc.tuple(cell, cell), { minLength: 5, maxLength: 9 });
  const property = fc.property(pairs, (some) => {
    const table = Array.from({ length: 1500 }, () => some).flat();
    const text = Papa.unparse(table, { newline: '\n' });
    const rows = [...readRows(Papa, text, ',')].flat();
    expect(JSON.stringify(rows.map(({ cells }) => cells))).toBe(JSON.stringify(table));
    expect(rows.at(-1).line).toBe(table.slice(0, -1).join('\n').split('\n').length + 1);
  });
  fc.assert(property, { seed: 9, numRuns: 15 });
});

test('each line of a file full of stray quotes is reported by itself', () => {
  const rows = [...readRows(Papa, 'a,"b\n'.repeat(20_000), ',')].flat();
  expect(rows.filter(({ broken }) => broken)).toHaveLength(20_000);
});

test('a large, jumbled file keeps its twin rows, and is known and corrected like any other', async () => {
  const rowAt = (hour) => `Steps,${new Date(hour * HOUR).toISOString()},${hour}`;
  const jumbled = Array.from({ length: 60_000 }, (_, place) => rowAt((place * 7919) % 60_000));
  const file = ['tracker,timestamp,value', ...jumbled, rowAt(0)].join('\n');
  const store = await openStore();
  const values = () => store.read(({ sql }) => sql.all('SELECT count(*) AS count, sum(value) AS sum FROM entries'));

  await importInto(store, file);
  expect(await values()).toEqual([{ count: 60_001, sum: 1_799_970_000 }]);

  await importInto(store, file.replace(',7919\n', ',7920\n'));
  expect(await values()).toEqual([{ count: 60_001, sum: 1_799_970_001 }]);
});
