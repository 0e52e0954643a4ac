import { range } from 'd3-array';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';

import * as turns from '@/lib/async/next-turn';
import { isoDate } from '@/lib/time/days';

import { dateCell, formattedCell, workbookOf } from '../../../../test/support/workbooks';
import { decodeText } from './text';
import { workbookSheets } from './workbook';
import { unpack } from './zip';

const COUNT = 1500;
const SHEET = 'xl/worksheets/sheet1.xml';

/** Every hundredth row is blank, and only the last has a fourth cell. */
const cellsOf = (index) =>
  index % 100 === 50
    ? []
    : [
        dateCell(isoDate(index)),
        formattedCell(index / 100, 0),
        `año ${index}`,
        ...(index === COUNT - 1 ? ['far'] : []),
      ];
const ROWS = range(COUNT)
  .filter((index) => cellsOf(index).length > 0)
  .map((index) => ({
    line: index + 1,
    cells: [isoDate(index), `${index}%`, `año ${index}`, index === COUNT - 1 ? 'far' : ''],
  }));
const PARTS = unzipSync(workbookOf({ Long: range(COUNT).map(cellsOf), Short: [['only']] }, { formats: [9] }));

const edited = (change, name = SHEET) => ({ ...PARTS, [name]: strToU8(change(strFromU8(PARTS[name]))) });
const rowsIn = async (parts) =>
  (await workbookSheets(parts, '')).map((sheet) => [sheet.name, [...sheet.rows()].flat()]);

/** Loops share one slice, so time must not go back between tests. */
let time = 0;

/** How often presses get through during some work, on a device where every step fills a slice. */
async function turnsDuring(work) {
  time = Math.max(time, performance.now());
  const spies = [vi.spyOn(turns, 'nextTurn'), vi.spyOn(performance, 'now').mockImplementation(() => (time += 20))];
  onTestFinished(() => spies.forEach((spy) => spy.mockRestore()));
  await work();
  return spies[0].mock.calls.length;
}

test.each([
  ['as Excel writes it', PARTS],
  ['with prefixes', edited((xml) => xml.replace(/<(\/?)(\w)/g, '<$1x:$2'))],
  ['with single quotes and line breaks', edited((xml) => xml.replaceAll('"', "'").replaceAll('><', '>\r\n<'))],
  ['with unnumbered rows', edited((xml) => xml.replace(/<row r="\d+">(?!<\/)/g, '<row>'))],
  ['with blank rows closed at once', edited((xml) => xml.replace(/(<row r="\d+")><\/row>/g, '$1/>'))],
  [
    'with empty formatted rows at the end',
    edited((xml) => xml.replace('</sheetData>', '<row r="2000" s="1"/></sheetData><pageMargins/>')),
  ],
])('a long sheet is read whole, with its own line numbers, %s', async (_, parts) => {
  expect(await rowsIn(parts)).toEqual([
    ['Long', ROWS],
    ['Short', [{ line: 1, cells: ['only'] }]],
  ]);
});

test('an empty shared string keeps the place of those after it', async () => {
  const [[, rows]] = await rowsIn(
    edited((xml) => xml.replace('<si><t>año 0</t></si>', '<si/>'), 'xl/sharedStrings.xml'),
  );
  expect(rows.slice(0, 2).map(({ cells }) => cells[2])).toEqual(['', 'año 1']);
});

test('a sheet that is cut short is refused', async () => {
  const cut = edited((xml) => xml.slice(0, xml.indexOf('<row r="1000"')));
  await expect(rowsIn(cut)).rejects.toThrow('importing.problem.damagedWorkbook');
});

test('a zip member is found behind a header of any length', async () => {
  const file = zipSync({
    long: [strToU8('a'), { extra: { 0xcafe: new Uint8Array(5000) } }],
    short: strToU8('b'),
    empty: new Uint8Array(),
  });
  expect(Object.values(await unpack(file, () => true)).map((bytes) => strFromU8(bytes))).toEqual(['a', 'b', '']);
});

test('a workbook is unpacked and parsed a little at a time', async () => {
  const file = zipSync(PARTS);
  const turnsTaken = await turnsDuring(async () => workbookSheets(await unpack(file, () => true), ''));
  expect(turnsTaken).toBeGreaterThan(PARTS[SHEET].length / 25_000 + file.length / 10_000);
});

test('a long text is checked, decoded and cleaned a little at a time', async () => {
  const line = 'año,\0€\r\n';
  const bytes = strToU8(line.repeat(30_000));
  const turnsTaken = await turnsDuring(async () => expect(await decodeText(bytes)).toBe('año,€\n'.repeat(30_000)));
  expect(turnsTaken).toBeGreaterThan(25);
  expect((await decodeText(Uint8Array.from([...bytes, 0xf1]))).slice(-2)).toBe('\nñ');
});
