import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { serveRelease, serveWithStandIns } from '../release-build';
import { LEGS } from './legs';
import { hasSidebar, PASSES } from './passes';
import { Report } from './report';
import { walk } from './walk';

// Pictures every screen and state. On the way it fails on what axe finds, on text that is cut off, on a console error,
// and on any request beyond the app's own address.
//
//   --pass REGEX   only the passes whose whole name matches (see passes.ts)
//   --leg REGEX    only the legs whose whole name matches (see legs.ts)
//   --only REGEX   only the stops whose name matches (see stops/)
//   --browsers N   how many run side by side; one a core unless given

const { values: options } = parseArgs({
  options: {
    pass: { type: 'string', default: '.*' },
    leg: { type: 'string', default: '.*' },
    only: { type: 'string', default: '' },
    browsers: { type: 'string', default: String(availableParallelism()) },
  },
});

const namesIn = (all: object, pattern: string): string[] =>
  Object.keys(all).filter((name) => new RegExp(`^(${pattern})$`).test(name));

const wanted = namesIn(LEGS, options.leg).flatMap((leg) =>
  namesIn(PASSES, options.pass).flatMap((pass) => {
    const all = { ...LEGS[leg].stops, ...(hasSidebar(PASSES[pass]) && LEGS[leg].wideStops) };
    const stops = Object.entries(all).filter(([name]) => new RegExp(options.only).test(name));
    return stops.length > 0 ? { ...LEGS[leg], pass, leg, stops } : [];
  }),
);

async function takeScreenshots(): Promise<void> {
  const report = new Report();
  if (!/^[1-9]\d*$/.test(options.browsers)) return report.fault('--browsers', 'give a whole number from 1');
  if (wanted.length === 0) return report.fault('No stop matches', `the passes are ${Object.keys(PASSES).join(', ')}`);
  const release = await serveRelease();
  const dev = wanted.some(({ standIns }) => standIns) ? await serveWithStandIns() : release;

  let walked = 0;
  const queue = wanted.values();
  const work = async (): Promise<void> => {
    for (const next of queue) {
      const { address } = next.standIns ? dev : release;
      await walk({ ...next, address }, report).catch((error) => report.fault(`${next.pass}/${next.leg}`, error));
      console.log(`${++walked} of ${wanted.length} legs done`);
    }
  };
  await Promise.all(Array.from({ length: Number(options.browsers) }, work));
  for (const { server } of [release, dev]) server.close();
  await report.close();
}

void takeScreenshots();
