import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { scoreSet } from './score';

const SETS = join(import.meta.dirname, 'sets');

// The rules have been fitted to these sets, so this guards against losing ground and measures nothing.
test.each(readdirSync(SETS))('the model-labelled names of %s are still read right', (file) => {
  const names = scoreSet(readFileSync(join(SETS, file), 'utf8'));
  expect(names.filter(({ place }) => place < 0)).toEqual([]);
  expect(names.filter(({ place }) => place !== 0).length).toBeLessThanOrEqual(6);
});

test('a reading is right only with the right measure and the right goal', () => {
  const answers = ['count goal=8', 'volume|count goal=8', 'count', 'count limit=8', 'volume goal=8', 'yesno'];
  const names = scoreSet(answers.map((answer) => `en-US\t8 glasses of water\t${answer}`).join('\n'));
  expect(names.map(({ place }) => place)).toEqual([0, 0, -1, -1, -1, 1]);
});
