import { expect, test } from 'vitest';

import { falseLinkRate, power } from './measure';
import { OTHER_YEARS } from './other-years';
import { YEARS } from './years';

test.each([
  ['drift and gaps', YEARS],
  ['habits alone', YEARS],
  ['all of these', YEARS],
  ['seasons, spells and typos', OTHER_YEARS],
])(
  'with %s, at most 1 year in 20 shows a false link, and 19 in 20 show a true one',
  (name, years) => {
    expect(falseLinkRate(years[name], 0, 100)).toBeLessThanOrEqual(0.05);
    expect(power(years[name], 0, 100)).toBeGreaterThanOrEqual(0.95);
  },
  60_000,
);
