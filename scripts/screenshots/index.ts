import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from '@playwright/test';

import { localeFor } from '@/lib/locale';

import { connectFolder, launchDevice, savedToFolder, type BrowserDevice } from '../../test/e2e/support/devices';
import { translatorFor } from '../../test/support/translator';
import { serveRelease } from '../release-build';
import { EVENING, LONG_NAME, openNotebook, type Ids } from './notebook';
import { PASSES, type Pass } from './passes';
import { picture, settle } from './picture';
import { AWKWARD, EMPTY, USUAL, WIDE_ONLY, type Stops } from './stops';

// Pictures every screen of the release build. On the way it fails on what axe finds, on text that is cut off, on a
// console error, and on any request beyond the app's own address.
//
//   --pass REGEX   only the passes whose whole name matches (see passes.ts)
//   --only REGEX   only the stops whose name matches (see stops.ts)

const OUTPUT = 'build/screenshots';
/** A page of the app's origin from which its preferences can be set. */
const OUTSIDE_THE_APP = '/metadata.json';
/** The tour sets the clock in every frame, and the report's frame allows no script. */
const CLOCK_REFUSED = "Blocked script execution in 'about:srcdoc'";
const USUAL_FONT_SIZE = 16;

const { values: options } = parseArgs({
  options: { only: { type: 'string', default: '' }, pass: { type: 'string', default: '.*' } },
});

const wantedOf = (stops: Stops): [string, Stops[string]][] =>
  Object.entries(stops).filter(([name]) => new RegExp(options.only).test(name));

function fault(where: string, what: string): void {
  console.error(`${where}: ${what}`);
  process.exitCode = 1;
}

async function launch(profile: string, address: string, pass: Pass): Promise<BrowserDevice> {
  const { width, height, touch, locale, scheme, textScale = 1, zoom = 1 } = pass;
  const { context, page } = await launchDevice(profile, address, {
    args: ['--disable-gpu', `--blink-settings=defaultFontSize=${USUAL_FONT_SIZE * textScale}`],
    viewport: { width: width / zoom, height: height / zoom },
    deviceScaleFactor: zoom,
    hasTouch: touch,
    isMobile: touch,
    locale,
    timezoneId: EVENING.zone,
    colorScheme: scheme,
    reducedMotion: 'reduce',
  });
  await context.clock.setSystemTime(EVENING.now());
  context.on('request', (request) => {
    if (/^https?:/.test(request.url()) && !request.url().startsWith(address)) fault(page.url(), request.url());
  });
  page.on('console', (message) => {
    const isOurOwn = page.url().endsWith(OUTSIDE_THE_APP) || message.text().startsWith(CLOCK_REFUSED);
    if (message.type() === 'error' && !isOurOwn) fault(page.url(), message.text());
  });
  page.on('pageerror', (error) => fault(page.url(), error.message));
  return { context, page };
}

/** A null language follows the browser's. */
async function speak(page: Page, language: 'en' | null): Promise<void> {
  await page.goto(OUTSIDE_THE_APP);
  const preferences = JSON.stringify({ language, period: 'month', installDeclined: true });
  await page.evaluate((all) => localStorage.setItem('notchbook.preferences', all), preferences);
}

async function visit(page: Page, pass: string, stops: Stops, ids: Ids): Promise<void> {
  const t = translatorFor(localeFor(PASSES[pass].locale));
  for (const [name, [path, ...steps]] of wantedOf(stops)) {
    const where = `${pass}/${name}`;
    try {
      await speak(page, null);
      await page.goto(path.replace(/:(\w+)/g, (_, record: string) => ids[record]));
      await page.locator('[role=heading], input').first().waitFor({ state: 'attached' });
      await settle(page);
      if (WIDE_ONLY.includes(name) && !(await page.getByRole('menubar').isVisible())) continue;
      for (const step of steps) {
        await step(page, t);
        await settle(page);
      }
      for (const found of await picture(page, join(OUTPUT, where))) fault(where, found);
    } catch (error) {
      fault(where, String(error));
    }
  }
}

async function tour(address: string, pass: string): Promise<void> {
  const scratch = await mkdtemp(join(tmpdir(), 'notchbook-screenshots-'));
  const folder = join(scratch, 'Notchbook');
  const publish = await openNotebook(folder);
  const { context, page } = await launch(join(scratch, 'profile'), address, PASSES[pass]);
  try {
    await visit(page, pass, EMPTY, {});

    const usual = await publish('usual');
    await speak(page, 'en');
    await connectFolder(page, folder);
    await savedToFolder(page).waitFor();
    await visit(page, pass, USUAL, usual);

    const awkward = await publish('awkward');
    await page.goto('/trackers');
    await page.getByText(LONG_NAME).first().waitFor();
    await settle(page);
    await visit(page, pass, AWKWARD, awkward);
  } finally {
    await context.close();
    await rm(scratch, { recursive: true });
  }
}

async function takeScreenshots(): Promise<void> {
  const passes = Object.keys(PASSES).filter((name) => new RegExp(`^(${options.pass})$`).test(name));
  if (passes.length === 0) return fault('--pass', `choose from ${Object.keys(PASSES).join(', ')}`);
  const { server, address } = await serveRelease();
  for (const pass of passes) await tour(address, pass);
  server.close();
  console.log(`The pictures are in ${OUTPUT}.`);
}

void takeScreenshots();
