import { expect, test, vi } from 'vitest';

import { remembering } from './remembering';

test('a value is made once, until so many are kept that it starts again', () => {
  const remembered = remembering<string>();
  const make = vi.fn(() => 'first');
  expect([remembered('a', make), remembered('a', make), make.mock.calls.length]).toEqual(['first', 'first', 1]);
  for (let key = 0; key < 5000; key++) remembered(String(key), make);
  expect(remembered('a', () => 'second')).toBe('second');
});
