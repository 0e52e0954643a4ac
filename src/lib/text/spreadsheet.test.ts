import { expect, test } from 'vitest';

import { escapeSpreadsheetText, tabSeparated } from './spreadsheet';

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '  =1', '\t1', '\r1', '＝1'])('%j is marked as text', (text) => {
  expect(escapeSpreadsheetText(text)).toBe(`'${text}`);
});

test.each(['1+1=2', 'a@b.c', ''])('%j is left alone', (text) => {
  expect(escapeSpreadsheetText(text)).toBe(text);
});

test('no tab, line break or quote lets text out of its cell', () => {
  expect(
    tabSeparated([
      ['a\t=1', 'b\r\n=2'],
      ['"=3"', ''],
    ]),
  ).toBe('a =1\tb =2\n"""=3"""\t');
});
