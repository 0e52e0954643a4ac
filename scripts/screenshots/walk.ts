import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { localeFor } from '@/lib/text/locale';

import { launchFor } from './browser';
import { Navigation } from './navigation';
import { hasSidebar, PASSES } from './passes';
import { picture, settle } from './picture';
import type { Report } from './report';
import { isUntranslated, patternOf, wordsOnShow } from './strings';
import type { Stop, Visit } from './types';

/** The tour's scripts go into every frame, and the report's frame allows none. */
const SCRIPT_REFUSED = /^Blocked script execution in 'about:srcdoc'/;
const MOST_SCREENFULS = 3;

async function take(steps: Stop, visit: Visit): Promise<void> {
  let hasOpened = false;
  for (const step of steps) {
    if (typeof step === 'string') {
      const path = step.replace(/(?<=[/=]):(\w+)/g, (_, record: string) => visit.ids[record]);
      await visit.navigation.open(path, visit.preferences, visit.holding);
      hasOpened = true;
    } else {
      await step(visit);
      if (hasOpened) await settle(visit.page, visit.holding);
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
    words: patternOf.bind(null, localeFor(PASSES[pass].locale).language),
    touch: PASSES[pass].touch ?? false,
    wide: hasSidebar(PASSES[pass]),
    ids: {},
    folder: join(scratch, 'Notchbook'),
  };
  let where = `${pass}/${leg}`;
  let expectedErrors: RegExp[] = [];

  context.on('request', (request) => {
    if (/^https?:/.test(request.url()) && !request.url().startsWith(address)) report.fault(where, request.url());
  });
  const heard = new Set<string>();
  function hear(error: string): void {
    // Chromium can report an error again after its page was left, when the next stop has begun.
    if (heard.has(error) && shared.navigation.isAppClosed) return;
    heard.add(error);
    if (!expectedErrors.some((expected) => expected.test(error))) report.fault(where, error);
  }
  context.on('console', (message) => message.type() === 'error' && hear(message.text()));
  context.on('weberror', (thrown) => hear(thrown.error().message));

  async function stopAt(name: string, steps: Stop, needsPicture: boolean): Promise<boolean> {
    where = `${pass}/${name}`;
    expectedErrors = [SCRIPT_REFUSED];
    const visit: Visit = {
      ...shared,
      preferences: { period: 'month', installDeclined: true },
      expectedErrors,
      holding: false,
      altered: false,
      cleanUps: [],
      async look(state) {
        const named = state ? `${where}-${state}` : where;
        const lines = await visit.page.evaluate(wordsOnShow);
        const faults = await picture(visit.page, report.pathOf(named), state ? 1 : MOST_SCREENFULS);
        const untranslated = lines.filter(isUntranslated).map((line) => `“${line}” is not put into words`);
        for (const fault of [...faults, ...untranslated]) report.fault(named, fault);
        report.saw(lines);
        needsPicture = false;
      },
    };
    const lastSight = report.pathOf(`${where}.failed.png`);
    await rm(lastSight, { force: true });
    try {
      await take(steps, visit);
      if (needsPicture) await visit.look();
      return true;
    } catch (error) {
      report.fault(where, String(error));
      await visit.page.screenshot({ path: lastSight });
      visit.altered = true;
      return false;
    } finally {
      if (visit.altered || visit.cleanUps.length > 0) await visit.navigation.closeApp();
      for (const cleanUp of visit.cleanUps.reverse()) await cleanUp();
      if (PASSES[pass].restarts) visit.navigation.restartNextTime();
    }
  }

  try {
    if (!(await stopAt(`start-of-${leg}`, start, false))) return;
    for (const [name, steps] of stops) await stopAt(name, steps, true);
  } finally {
    await context.close();
    await rm(scratch, { recursive: true, maxRetries: 3 });
  }
}
