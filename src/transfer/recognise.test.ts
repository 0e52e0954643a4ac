import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { incomingFromBrowserFile } from '@/platform/file-picker/from-browser-file';

import { isCells, recogniseFile } from './recognise';

const zipOf = (name) => zipSync({ [name]: strToU8('x') });

test.each([
  ['IMG_1.HEIC', 'photo', 'x'],
  ['1042', 'checkin', readFileSync('test/fixtures/checkin-v1.notchbook')],
  ['broken.notchbook', 'checkin', '{'],
  ['1043', 'backup', zipOf('manifest.json')],
  ['cut short.zip', 'backup', zipOf('manifest.json').slice(0, 40)],
  ['Loop Habits CSV.zip', 'import', zipOf('Habits.csv')],
  ['sheet.xlsx', 'import', zipOf('xl/workbook.xml')],
  ['weights.csv', 'import', 'date,kg\n2026-01-01,70'],
  ['empty', 'import', ''],
])('%s opens as a %s', async (name, kind, content) => {
  expect(await recogniseFile(incomingFromBrowserFile(new File([content as BlobPart], name)))).toBe(kind);
});

test.each([
  ['date\tkg\r\n2026-01-01\t70\r\n', true],
  ['\tkg\tsteps\n2026-01-01\t70\t9000', true],
  ['Milk, eggs\nBread, tea', false],
  ['A list\n\tof things', false],
  ['one\trow', false],
])('%j is cells: %s', (text, cells) => {
  expect(isCells(text)).toBe(cells);
});
