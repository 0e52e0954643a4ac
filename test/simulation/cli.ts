import { parseArgs } from 'node:util';

import { simulate } from './simulate';

const { values } = parseArgs({
  options: { seeds: { type: 'string', default: '1-10000' }, encrypted: { type: 'boolean' } },
});

async function main(seeds: string) {
  const [first, last = first] = seeds.split('-').map(Number);
  if (!/^\d+(-\d+)?$/.test(seeds) || last < first) throw new Error('Give one seed or a range, as in --seeds 1-2500');
  let failed = 0;
  for (let seed = first; seed <= last; seed++) {
    await simulate(seed, values).catch((error: Error) => {
      failed++;
      console.error(first === last ? error : error.message);
    });
    if (seed % 500 === 0 || seed === last) console.log(`Seeds ${first} to ${seed}: ${failed} failed`);
  }
  process.exitCode = failed > 0 ? 1 : 0;
}

void main(values.seeds);
