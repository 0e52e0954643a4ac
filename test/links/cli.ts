import { parseArgs } from 'node:util';

import { falseLinkRate, power } from './measure';
import { OTHER_YEARS } from './other-years';
import { YEARS } from './years';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '0' },
    years: { type: 'string', default: '1000' },
    only: { type: 'string', default: '' },
  },
});

for (const [name, year] of Object.entries({ ...YEARS, ...OTHER_YEARS }).filter(([name]) =>
  name.includes(values.only),
)) {
  const [wrong, found] = [falseLinkRate, power].map((rate) =>
    (100 * rate(year, Number(values.seed), Number(values.years))).toFixed(1),
  );
  console.log(`${name}: ${wrong}% show a false link, ${found}% find a correlation of 0.4`);
}
