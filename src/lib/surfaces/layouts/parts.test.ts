import { expect, test } from 'vitest';

import { figure } from './parts';

test.each([
  [{ figure: '131/79', unit: 'mmHg' }, 23],
  [{ figure: '72.4', unit: 'kg' }, 30],
])('a small widget leaves room for the unit of %o', (parts, size) => {
  expect(figure({ theme: {} }, parts, 30, 130).children[0]).toMatchObject({ text: parts.figure, size });
});
