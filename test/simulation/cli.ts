import { parseArgs } from 'node:util';

import { simulate } from './simulate';

const { values } = parseArgs({
  options: { schedules: { type: 'string', default: '10000' }, seed: { type: 'string', default: '1' } },
});

async function main(firstSeed: number, schedules: number) {
  let failed = 0;
  for (let done = 1; done <= schedules; done++) {
    await simulate(firstSeed + done - 1).catch((error: Error) => {
      failed++;
      console.error(schedules === 1 ? error : error.message);
    });
    if (done % 500 === 0 || done === schedules) console.log(`${done} schedules, ${failed} failed`);
  }
  process.exitCode = failed > 0 ? 1 : 0;
}

void main(Number(values.seed), Number(values.schedules));
