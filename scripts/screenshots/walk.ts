import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { localeFor } from '@/lib/locale';

import { translatorFor } from '../../test/support/translator';
import { launchFor } from './browser';
import { Navigation } from './navigation';
import { PASSES } from './passes';
import { picture, settle } from './picture';
import type { Report } from './report';
import type { Stop, Visit } from './types';
import { wordsOnShow } from './unseen-strings';

/** The tour's scripts go into every frame, and the report's frame allows none. */
const SCRIPT_REFUSED = /^Blocked script execution in 'about:srcdoc'/;

async function take(steps: Stop, visit: Visit): Promise<void> {
  for (const step of steps) {
    if (typeof step === 'string') {
      const path = step.replace(/(?<=[/=]):(\w+)/g, (_, record: string) => visit.ids[record]);
      await visit.navigation.open(path, visit.preferences, visit.holding);
    } else {
      await step(visit);
      if (visit.page.url() !== 'about:blank') await settle(visit.page, visit.holding);
    }
  }
}

export interface Walk {
  pass: string;
  leg: string;
  address: string;
  start: Stop;
  stops: [name: string, steps: Stop][];
}

/** Visits one leg's stops, in a browser of its own. */
export async function walk({ pass, leg, address, start, stops }: Walk, report: Report): Promise<void> {
  const scratch = await mkdtemp(join(tmpdir(), 'notchbook-screenshots-'));
  const { context, page } = await launchFor(PASSES[pass], join(scratch, 'profile'), address);
  const shared = {
    page,
    navigation: new Navigation(page),
    t: translatorFor(localeFor(PASSES[pass].locale)),
    ids: {},
    folder: join(scratch, 'Notchbook'),
  };
  let where = `${pass}/${leg}`;
  let expectedErrors: RegExp[] = [];

  context.on('request', (request) => {
    if (/^https?:/.test(request.url()) && !request.url().startsWith(address)) report.fault(where, request.url());
  });
  const hear = (error: string): unknown =>
    expectedErrors.some((expected) => expected.test(error)) || report.fault(where, error);
  context.on('console', (message) => message.type() === 'error' && hear(message.text()));
  context.on('weberror', (thrown) => hear(thrown.error().message));

  async function stopAt(name: string, work: (visit: Visit) => Promise<void>): Promise<boolean> {
    where = `${pass}/${name}`;
    expectedErrors = [SCRIPT_REFUSED];
    const visit: Visit = {
      ...shared,
      preferences: { period: 'month', installDeclined: true },
      expectedErrors,
      holding: false,
      cleanUps: [],
      async look(state) {
        const named = state ? `${where}-${state}` : where;
        report.saw(await visit.page.evaluate(wordsOnShow));
        for (const found of await picture(visit.page, report.pathOf(named))) report.fault(named, found);
      },
    };
    try {
      await work(visit);
      return true;
    } catch (error) {
      report.fault(where, String(error));
      await visit.page.screenshot({ path: report.pathOf(`${where}.failed.png`) });
      visit.navigation.restartNextTime();
      return false;
    } finally {
      for (const cleanUp of visit.cleanUps.reverse()) await cleanUp();
      if (PASSES[pass].restarts) visit.navigation.restartNextTime();
    }
  }

  try {
    if (!(await stopAt(`start-of-${leg}`, (visit) => take(start, visit)))) return;
    for (const [name, steps] of stops) await stopAt(name, (visit) => take(steps, visit).then(() => visit.look()));
  } finally {
    await context.close();
    await rm(scratch, { recursive: true, maxRetries: 3 });
  }
}
