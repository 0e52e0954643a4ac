import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { importAfresh, importInto } from '../../../../test/support/importing';
import { dateCell, formattedCell, timeCell, workbookOf } from '../../../../test/support/workbooks';
import { MAX_WORKBOOK_MEGABYTES, MEGABYTE } from '../limits';
import { SHEET_QUESTION } from '../tables/contents';

const RUNS = [
  ['My runs'],
  [],
  ['Date', 'Distance (km)', 'Duration', 'Bedtime', 'Raced', 'Notes'],
  [dateCell('2025-03-04'), 5.125, timeCell(0, 25, 30), timeCell(23, 10), true, 'cuesta, ñ'],
  [dateCell('2025-03-05T07:10'), 0.1 + 0.2, timeCell(26, 5), null, false],
  ['soon', 4],
];

test.each([false, true])(
  'dates, durations, times and numbers are read as stored (days from 1904: %s)',
  async (from1904) => {
    const { entries, errors, asked } = await importAfresh(workbookOf({ Runs: RUNS }, { from1904 }), {
      locale: 'es-ES',
    });
    expect(entries).toEqual([
      'Distance | 2025-03-04 12:00 | 5.125 km | cuesta, ñ',
      'Distance | 2025-03-05 07:10 | 0.3 km',
      'Duration | 2025-03-04 12:00 | 0.425 h | cuesta, ñ',
      'Duration | 2025-03-05 07:10 | 26.0833333333 h',
      'Bedtime | 2025-03-04 12:00 | 1390 | cuesta, ñ',
      'Raced | 2025-03-04 12:00 | 1 | cuesta, ñ',
      'Raced | 2025-03-05 07:10 | 0',
    ]);
    expect([errors, asked]).toEqual([['6 notADate'], []]);
  },
);

const month = (day, steps, header = 'Steps') => [
  ['Date', header],
  [dateCell(day), steps],
];

test('sheets that continue each other are all read, and the user can choose one', async () => {
  const file = workbookOf({
    About: [['Goal', 9000]],
    January: month('2025-01-20', 800),
    February: month('2025-02-20', 900),
  });
  const all = await importAfresh(file);
  expect([all.entries, all.leftOut]).toEqual([
    ['Steps | 2025-01-20 12:00 | 800 step', 'Steps | 2025-02-20 12:00 | 900 step'],
    ['The sheet About is left out.'],
  ]);
  const one = await importAfresh(file, { answers: { [SHEET_QUESTION]: '1' } });
  expect(one.entries).toEqual(['Steps | 2025-02-20 12:00 | 900 step']);
  expect((await importInto(one.store, file, { answers: { [SHEET_QUESTION]: 'all' } })).added).toBe(1);
  expect(one.store.catalog.trackers).toHaveLength(1);
});

test.each([
  ['other columns', month('2025-01-31', 800, 'Total')],
  ['the same days', month('2025-01-20', 900)],
])('a sheet with %s is left out until it is asked for', async (_, Other) => {
  const { entries, leftOut } = await importAfresh(workbookOf({ January: month('2025-01-20', 800), Other }));
  expect([entries, leftOut]).toEqual([['Steps | 2025-01-20 12:00 | 800 step'], ['The sheet Other is left out.']]);
});

test('a sheet that was imported as CSV is known as a workbook', async () => {
  const { store } = await importAfresh('Date,Weight (kg)\n2025-01-20,72.4');
  expect(
    (
      await importInto(
        store,
        workbookOf({
          Sheet1: [
            ['Date', 'Weight (kg)'],
            [dateCell('2025-01-20'), 72.4],
          ],
        }),
      )
    ).added,
  ).toBe(0);
});

test('a sheet that is only a chart is passed over', async () => {
  const parts = unzipSync(workbookOf({ Chart: [], Runs: RUNS }));
  const name = 'xl/_rels/workbook.xml.rels';
  const file = zipSync({ ...parts, [name]: strToU8(strFromU8(parts[name]).replace('/worksheet"', '/chartsheet"')) });
  expect((await importAfresh(file)).entries).toHaveLength(7);
});

function withSheetXml(change, file = workbookOf({ Runs: RUNS })) {
  const parts = unzipSync(file);
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [name]: strToU8(change(strFromU8(parts[name]))) }, { level: 0 });
}

test.each([
  ['damagedWorkbook', () => withSheetXml((xml) => xml.replace('<v>0</v>', '<v>999</v>'))],
  ['tooManyCells', () => withSheetXml((xml) => xml.replace('r="B6"', 'r="XFD1048576"'))],
  ['tooLarge', () => withSheetXml((xml) => xml + ' '.repeat(MAX_WORKBOOK_MEGABYTES * MEGABYTE))],
  ['otherWorkbook', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1)],
  ['noTable', () => workbookOf({ Empty: [] })],
])('a workbook is refused as %s', async (problem, file) => {
  await expect(importAfresh(file())).rejects.toThrow(`importing.problem.${problem}`);
});

test.each(['en-US', 'es-ES'])('in %s, percentages give what the sheet saved as CSV gives', async (locale) => {
  const cells = [0.25, 0.07, 0.12345, 30].map(formattedCell);
  const rows = cells.map((cell, index) => [dateCell(`2025-01-2${index}`), cell, 0.5, 'año']);
  const file = withSheetXml(
    (xml) => xml.replace('><v>0.07<', ' t="n"><f>7/100</f><v>0.07<'),
    workbookOf({ Sheet1: [['Date', 'Body fat', 'Run (km)', 'Note'], ...rows] }, { formats: [9, 10, '0.000%', '0"%"'] }),
  );
  const lines = ['25%', '7.00%', '12.345%', '30%'].map((cell, index) => `2025-01-2${index},${cell},0.5,año`);
  const csv = await importAfresh(['Date,Body fat,Run (km),Note', ...lines].join('\n'), { locale });
  const { entries, errors } = await importAfresh(file, { locale });
  expect([entries, errors]).toEqual([csv.entries, []]);
  expect(entries.slice(0, 5).map((line) => parseFloat(line.split(' | ')[2]))).toEqual([25, 7, 12.345, 30, 0.5]);
});

test.each([
  ['_("$"* #,##0.00_);_("$"* \\(#,##0.00\\);_(@_)', 'en-US', ' USD'],
  ['"$"#,##0.00', 'es-MX', ' MXN'],
  ['#,##0.00\\ [$€-407];[Red]\\-#,##0.00', 'en-US', ' EUR'],
  ['#,##0.00\\ "€"', 'es-ES', ' EUR'],
  ['£#,##0.00', 'en-US', ' GBP'],
  ['[$CHF-807]\\ #,##0.00', 'en-US', ' CHF'],
  ['0.0" kg"', 'en-US', ' kg'],
  ['"Week "0', 'en-US', ''],
  ['0.0,"k"', 'en-US', ''],
  ['#,##0.00', 'en-US', ''],
])('the format %s in %s gives its unit to the numbers', async (format, locale, unit) => {
  const rows = [1234.567, -4].map((value, index) => [dateCell(`2025-01-2${index}`), formattedCell(value, 0)]);
  const file = workbookOf({ Sheet1: [['Date', 'Zed'], ...rows] }, { formats: [format] });
  const { entries, errors } = await importAfresh(file, { locale });
  expect([entries.map((line) => line.split(' | ')[2]), errors]).toEqual([[`1234.567${unit}`, `-4${unit}`], []]);
});

test('a summary in a currency is named as left out', async () => {
  const cost = formattedCell(4.5, 0);
  const sheets = {
    Costs: month('2025-01-20', cost, 'Cost'),
    Summary: [
      ['Category', 'Total'],
      ['Food', cost],
      ['Fun', cost],
    ],
  };
  const { leftOut } = await importAfresh(workbookOf(sheets, { formats: ['0.00 "€"'] }));
  expect(leftOut).toEqual(['The sheet Summary is left out.']);
});

test.each(['es-ES', 'en-US'])('numbers that were typed as text are read as in a CSV file, in %s', async (locale) => {
  const rows = [
    ['Date', 'Weight (kg)', 'Steps', 'Distance (km)'],
    [dateCell('2025-03-04'), '70,1', '1.399'],
  ];
  const typed = ['Weight | 2025-03-04 12:00 | 70.1 kg', 'Steps | 2025-03-04 12:00 | 1399 step'];
  expect((await importAfresh(workbookOf({ Diario: rows }), { locale })).entries).toEqual(typed);

  rows[1].push(5.125);
  const mixed = await importAfresh(workbookOf({ Diario: rows }), { locale });
  expect(mixed.entries).toContain('Distance | 2025-03-04 12:00 | 5.125 km');
  expect(mixed.asked).toHaveLength(1);
});
