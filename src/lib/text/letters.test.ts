import { expect, test } from 'vitest';

import { clipped, firstFew } from './letters';

test('a clipped text is one line of whole characters', () => {
  expect(clipped('a\n\tb', 3)).toBe('a b');
  expect(clipped('ab😀😀', 3)).toBe('ab😀…');
});

test('a list says when some of it is left out', () => {
  expect(firstFew(['a', 'b'], 2)).toBe('a, b');
  expect(firstFew(['a', 'b', 'c'], 2)).toBe('a, b…');
});
