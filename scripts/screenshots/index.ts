import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { living } from '@/lib/catalog';
import { LANGUAGES, type Language } from '@/lib/locale';
import { clock } from '@/platform/clock';

import { addSampleCards } from '../../dev/sample/cards';
import { addSampleCheckins } from '../../dev/sample/checkins';
import { addSamplePlaces } from '../../dev/sample/places';
import { addSampleTrackers } from '../../dev/sample/trackers';
import { connectFolder, launchDevice, savedToFolder } from '../../test/e2e/support/devices';
import { publishStore } from '../../test/support/node-folder';
import { act, openStore } from '../../test/support/store';
import { serveRelease } from '../release-build';
import { stopsFor, type SampleIds } from './stops';

// Pictures every screen of the release build. On the way it fails on what axe finds, on a console error, and on any
// request beyond the app's own address.

const OUTPUT = 'build/screenshots';
/** A page of the app's origin from which its preferences can be set. */
const OUTSIDE_THE_APP = '/metadata.json';
const SETTLE_MS = 500;
const SIZES = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
  desktop: { viewport: { width: 1440, height: 900 } },
};

const wanted = new RegExp(parseArgs({ options: { only: { type: 'string', default: '' } } }).values.only);

function fault(where: string, what: string): void {
  console.error(`${where}: ${what}`);
  process.exitCode = 1;
}

async function publishSample(folder: string): Promise<SampleIds> {
  const store = await openStore({ clock });
  const ids = await act(store, async (tx) => {
    const sample = await addSampleTrackers(tx);
    for (const add of [addSampleCheckins, addSamplePlaces, addSampleCards]) await add(tx, sample);
    const [session] = await tx.sql.all<{ id: string }>('SELECT id FROM sessions ORDER BY at DESC LIMIT 1');
    const [checkin] = living(tx.catalog.records, 'checkin');
    return { trackers: sample.trackers, entry: sample.entries.at(-1)!.id, checkin: checkin.id, session: session.id };
  });
  await mkdir(folder);
  await publishStore(store, folder);
  return ids;
}

async function picture(page: Page, path: string, name: string): Promise<void> {
  if (!wanted.test(name)) return;
  await Promise.all([page.waitForResponse(/deferred-parts/), page.goto(path)]);
  await page.waitForTimeout(SETTLE_MS);
  await page.waitForFunction(() => !document.querySelector('[role=progressbar]:not([aria-valuenow])'));
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction((scheme) => document.documentElement.style.colorScheme === scheme, colorScheme);
    await page.screenshot({ path: join(OUTPUT, `${name}-${colorScheme}.png`) });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    for (const { id, nodes } of violations) fault(`${name}-${colorScheme}`, `${id} at ${nodes[0].html.slice(0, 160)}`);
  }
}

async function tour(address: string, size: keyof typeof SIZES, language: Language): Promise<void> {
  const scratch = await mkdtemp(join(tmpdir(), 'notchbook-screenshots-'));
  const ids = await publishSample(join(scratch, 'Notchbook'));
  const { context, page } = await launchDevice(join(scratch, 'profile'), address, {
    ...SIZES[size],
    reducedMotion: 'reduce',
  });
  context.on(
    'request',
    (request) =>
      /^https?:/.test(request.url()) && !request.url().startsWith(address) && fault(page.url(), request.url()),
  );
  page.on(
    'console',
    (message) =>
      message.type() === 'error' && !page.url().endsWith(OUTSIDE_THE_APP) && fault(page.url(), message.text()),
  );
  page.on('pageerror', (error) => fault(page.url(), error.message));
  const speak = async (spoken: Language): Promise<void> => {
    await page.goto(OUTSIDE_THE_APP);
    const preferences = JSON.stringify({ language: spoken, period: 'month', installDeclined: true });
    await page.evaluate((all) => localStorage.setItem('notchbook.preferences', all), preferences);
  };

  await speak(language);
  await picture(page, '/', `onboarding-${size}-${language}`);
  await speak('en');
  await connectFolder(page, join(scratch, 'Notchbook'));
  await savedToFolder(page).waitFor();
  await speak(language);
  for (const [name, path] of Object.entries(stopsFor(ids))) await picture(page, path, `${name}-${size}-${language}`);
  await context.close();
  await rm(scratch, { recursive: true });
}

async function takeScreenshots(): Promise<void> {
  const { server, address } = await serveRelease();
  for (const language of LANGUAGES)
    await Promise.all([tour(address, 'phone', language), tour(address, 'desktop', language)]);
  server.close();
  console.log(`The pictures are in ${OUTPUT}.`);
}

void takeScreenshots();
