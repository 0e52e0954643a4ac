import { expect, test } from 'vitest';

import { fileName } from './file-name';

test.each([
  ['Water 2026-10-28', 'Water 2026-10-28.png'],
  ['Café, año ☕', 'Café, año ☕.png'],
  ['km/h: "best" <ever>?', 'km h best ever.png'],
  ['../../notes', 'notes.png'],
  ['~draft.', 'draft.png'],
  ['two\nlines\u0000', 'two lines.png'],
  ['100% #1', '100 1.png'],
  ['photo\u202egnp.exe', 'photo gnp.exe.png'],
  ['CON', 'CON_.png'],
  ['Console', 'Console.png'],
  ['///', 'Notchbook.png'],
])('%j is saved as %j', (words, expected) => {
  expect(fileName(words, 'png')).toBe(expected);
});

test('a long name is cut between characters and fits 255 bytes', () => {
  const name = fileName('🧶'.repeat(200), 'png');
  expect(name).toBe(`${'🧶'.repeat(60)}.png`);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
