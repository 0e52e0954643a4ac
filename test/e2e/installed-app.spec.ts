import { appendFile, readdir, readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { launchDevice } from './support/devices';
import { offlineReady, test } from './support/release';
import { button, expect, expectAccessible, field, watchErrors } from './support/test';
import { createTracker } from './support/trackers';

async function openKnitting(page) {
  await page.goto('/trackers');
  await createTracker(page, 'Knitting in rows');
  await expect(page.getByRole('heading', { name: 'Knitting', level: 1 })).toBeVisible();
}

async function startLogging(page, value) {
  await button(page, 'Log').click();
  await field(page, 'Value').fill(value);
}

const total = (page) => page.getByRole('group', { name: 'Total' });

test('with the server stopped, a deep link still loads and logs @desktop', async ({ page, release }) => {
  await openKnitting(page);
  await button(page, 'Log').click();
  await expect(page).toHaveURL(/\/log\//);
  await offlineReady(page);
  release.stop();

  await page.reload();
  await field(page, 'Value').fill('12');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goto('/trackers');
  await expect(total(page)).toContainText('12 rows');
});

test('an update waits for a draft to be saved @desktop', async ({ page, release }) => {
  await page.setViewportSize({ width: 600, height: 900 });
  await page.goto('/trackers');
  await offlineReady(page);
  await button(page, 'New tracker').click();
  await field(page, 'Name').fill('Knitting in rows');

  await appendFile(join(release.folder, 'service-worker.js'), '\n// The next release.');
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await button(page, 'Restart to update').click();
  await expect(page.getByText('will restart once you save')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Knitting in rows');

  // Requests keep the old worker busy, and must not hold the update up.
  await page.evaluate(() => void setInterval(() => fetch('/warm-up.js').catch(() => undefined), 5));
  const backInApp = page.waitForEvent('load', () => page.url().includes(`${release.url}/trackers`));
  await Promise.all([backInApp, button(page, 'Save').click()]);
  await expect(page.getByRole('link', { name: /^Knitting/ })).toBeVisible();
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
  await expect(button(page, 'Restart to update')).toHaveCount(0);
});

test('a second window takes over with "Use here", but never from a draft @desktop', async ({ page, context }) => {
  await openKnitting(page);
  await startLogging(page, '30');
  const second = await context.newPage();
  const errors = watchErrors(second);
  await second.goto('/trackers');
  await button(second, 'Use here').click();
  await expect(second.getByRole('alert')).toContainText('something unsaved');
  await expectAccessible(second);

  await button(page, 'Save').click();
  await expect(total(page)).toContainText('30 rows');
  await button(second, 'Use here').click();
  await expect(total(second)).toContainText('30 rows');
  await expect(page.getByRole('heading', { name: 'Notchbook is open elsewhere' })).toBeVisible();
  expect(errors).toEqual([]);
});

test('it installs, keeps its storage, and opens links and files with no server @desktop', async ({ release }, info) => {
  const { context, page } = await launchDevice(info.outputPath('profile'), release.url);
  await openKnitting(page);
  await offlineReady(page);
  const session = await context.newCDPSession(page);
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  const manifestId = `${release.url}/`;
  await session.send('PWA.install', { manifestId });
  await page.goto('about:blank');
  await session.send('PWA.changeAppUserSettings', { manifestId, displayMode: 'standalone' });
  release.stop();

  const [app] = await Promise.all([
    context.waitForEvent('page'),
    session.send('PWA.launch', { manifestId, url: `${release.url}/settings/general` }),
  ]);
  await expect(app.getByText('Installed as an app')).toBeVisible();
  await expect(app.getByText('Storage is protected')).toBeVisible();

  const link = encodeURIComponent('web+notchbook://log?tracker=Knitting&value=7');
  await session.send('PWA.launch', { manifestId, url: `${release.url}/#${link}` });
  await expect(field(app, 'Value')).toHaveValue('7');
  await session.send('PWA.launchFilesInApp', { manifestId, files: [resolve('test/fixtures/checkin-v1.notchbook')] });
  await expect(app.getByRole('dialog', { name: 'Café run' })).toBeVisible();
  await context.close();
});

test.describe('the release build', () => {
  test.use({ expectedErrors: /Content Security Policy/ });

  test('runs only its own scripts, and holds nothing from dev/ or test/ @desktop', async ({ page, release }) => {
    await page.goto('/');
    await expect(page.addScriptTag({ content: 'window.inlineRan = true' })).rejects.toThrow();
    expect(await page.evaluate(() => window.inlineRan)).toBeUndefined();

    const scripts = (await readdir(release.folder, { recursive: true })).filter((name) => name.endsWith('.js'));
    const code = (await Promise.all(scripts.map((name) => readFile(join(release.folder, name), 'utf8')))).join();
    const inBuild = ['Use here', 'Load sample data', 'dev.sold', 'node-sqlite3-wasm'].filter((words) =>
      code.includes(words),
    );
    expect(inBuild).toEqual(['Use here']);
  });
});

test('a new window that finds the database’s files still held waits for them @desktop', async ({ page, context }) => {
  await openKnitting(page);
  // A page of the same origin that doesn't run the app.
  await page.route('/favicon.ico', (route) => route.fulfill({ status: 204 }));
  await page.goto('/last-backdrop.js');
  const holder = await page.evaluateHandle(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const [file] = await Array.fromAsync(pool.values());
    for (;;) {
      const writer = await file.createWritable().catch(() => undefined);
      if (writer) return writer;
    }
  });

  const next = await context.newPage();
  await next.goto('/trackers', { waitUntil: 'commit' });
  await next.waitForFunction(() => performance.getEntriesByType('navigation')[0].type === 'reload');
  await holder.evaluate((writer) => writer.abort());
  await expect(next.getByRole('link', { name: /^Knitting/ })).toBeVisible();
});
