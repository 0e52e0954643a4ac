import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { chromium, type BrowserContext, type Locator, type Page } from '@playwright/test';

import { findChromium } from '../../../scripts/chromium';

export interface BrowserDevice {
  context: BrowserContext;
  page: Page;
}

type LaunchOptions = Parameters<typeof chromium.launchPersistentContext>[1];

/** Lets the origin keep its folders across restarts, as an installed app may. */
async function grantFolders(profile: string, origin: string): Promise<void> {
  const path = join(profile, 'Default', 'Preferences');
  if (existsSync(path)) return;
  const allowed = { [`${origin},*`]: { setting: 1 } };
  const exceptions = { file_system_read_guard: allowed, file_system_write_guard: allowed };
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, JSON.stringify({ profile: { content_settings: { exceptions } } }));
}

/** A browser of its own on a blank page. Launching the same `profile` directory again is a restart of that device. */
export async function launchDevice(
  profile: string,
  baseURL: string,
  options: LaunchOptions = {},
): Promise<BrowserDevice> {
  await grantFolders(profile, new URL(baseURL).origin);
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    args: ['--disable-gpu'],
    baseURL,
    locale: 'en-US',
    viewport: { width: 1440, height: 900 },
    ...options,
  });
  return { context, page: context.pages()[0] ?? (await context.newPage()) };
}

/** A headless browser has no folder dialog, so the next one is answered with the real handle of a dropped folder. */
export async function answerPickerWith(page: Page, folder: string): Promise<void> {
  // As text, since a TypeScript runner may add helpers to a function that the page lacks.
  await page.evaluate(`{
    const target = document.body.appendChild(document.createElement('div'));
    target.style.cssText = 'position: fixed; inset: 0; z-index: 99999; pointer-events: auto';
    target.ondragenter = target.ondragover = (event) => (event.stopPropagation(), false);
    const dropped = new Promise((resolve) => {
      target.ondrop = (event) => {
        event.stopPropagation();
        resolve(event.dataTransfer.items[0].getAsFileSystemHandle());
        target.remove();
        return false;
      };
    });
    window.showDirectoryPicker = () => dropped;
    undefined;
  }`);
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: [folder], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const)
    await session.send('Input.dispatchDragEvent', { type, x: 20, y: 20, data });
  await page.evaluate('showDirectoryPicker().then(() => undefined)');
  await session.detach();
}

/** The headline of Settings → Sync, once all is merged and published. */
export const savedToFolder = (page: Page): Locator => page.getByRole('heading', { name: 'Saved to folder' });

/** Opens Settings → Sync and chooses a real folder with the app's own button. It doesn't wait for the first sync. */
export async function connectFolder(page: Page, folder: string): Promise<void> {
  if (!page.url().endsWith('/settings/sync')) await page.goto('/settings/sync');
  const choose = page.getByRole('tabpanel').getByRole('button', { name: 'Choose folder', exact: true });
  await choose.waitFor();
  await answerPickerWith(page, folder);
  await choose.click();
}
