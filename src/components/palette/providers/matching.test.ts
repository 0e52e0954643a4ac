import { expect, test } from 'vitest';

import { matching } from './matching';

const NAMES = ['Import CSV…', 'Export CSV…', 'Back Up Now', 'Restore a Backup…', 'Restaurar una copia…'];

test.each([
  ['backup', ['Restore a Backup…', 'Back Up Now']],
  ['restore backup', ['Restore a Backup…']],
  ['restaurar copia', ['Restaurar una copia…']],
  ['csv exp', ['Export CSV…']],
  ['bun', ['Back Up Now']],
  ['back pain', []],
])('"%s" finds %j', (query, found) => {
  expect(matching(NAMES, query, String)).toEqual(found);
});
