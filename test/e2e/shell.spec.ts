import { isUntranslated, wordsOnShow } from '../../scripts/screenshots/strings';
import { openWithSampleData } from './support/dev-panel';
import { button, dialog, expect, expectAccessible, goToSection, heading, test } from './support/test';

const title = (page) => page.getByRole('heading', { level: 1 }).first();

test('each section has its own address, and Back retraces them', async ({ page }) => {
  await page.goto('/trackers');
  await goToSection(page, 'Charts');
  await goToSection(page, 'Check-ins');
  await expect(page).toHaveURL(/\/checkins$/);
  await expectAccessible(page);
  await page.goBack();
  await expect(title(page)).toHaveText('Charts');
  await expect(page).toHaveTitle('Charts · Notchbook');
  await page.goBack();
  await expect(title(page)).toHaveText('Trackers');
});

test('the menu button leads to Settings, and Back returns to the tab @phone', async ({ page }) => {
  await page.goto('/charts');
  await button(page, 'Menu').click();
  await button(dialog(page, 'Menu'), 'Settings').click();
  await expect(title(page)).toHaveText('Settings');
  await button(page, 'Back').click();
  await expect(title(page)).toHaveText('Charts');
});

test('the language changes at once and survives a restart', async ({ page }) => {
  await page.goto('/settings/general');
  await page.getByRole('tab', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(title(page)).toHaveText('Ajustes');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Español' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await expectAccessible(page);
});

test('the start of the day is kept in the database', async ({ page }) => {
  await page.goto('/settings/general');
  await button(page, 'Day starts at: Midnight').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^4:00\sAM$/ }).click();
  await expect(page.getByRole('button', { name: /Day starts at: 4:00\sAM/ })).toBeFocused();
  await page.reload();
  await expect(page.getByRole('button', { name: /Day starts at: 4:00\sAM/ })).toBeVisible();
});

test('an unknown address offers a way home', async ({ page }) => {
  await page.goto('/no/such/place');
  await button(page, 'Go to Dashboard').click();
  await expect(page).toHaveURL(/\/$/);
});

test.describe(() => {
  test.use({ expectedErrors: /deferred-parts|Failed to load resource/ });

  test('a screen that fails to load says so, and loads at the next try', async ({ page }) => {
    await page.route('**/deferred-parts*', (route) => route.abort());
    await page.goto('/trackers');
    await expect(heading(page, 'This screen couldn’t be shown')).toBeVisible();
    await expectAccessible(page);
    await page.unrouteAll();
    await button(page, 'Go to Dashboard').click();
    await goToSection(page, 'Trackers');
    await expect(heading(page, 'Trackers')).toBeVisible();
  });
});

test('Trackers and a history show before the rest of the app has loaded @desktop', async ({ page }) => {
  await openWithSampleData(page, '/trackers');
  await page.route('**/deferred-parts*', () => undefined);
  await page.reload();
  await expect(page.getByRole('slider', { name: /^Trend of Water/ })).toBeVisible();
  await expect(page.getByRole('grid', { name: 'Water entries' }).getByRole('gridcell').first()).toBeVisible();
});

test('the Dashboard shows before the rest of the app has loaded, with all its words', async ({ page }) => {
  await openWithSampleData(page, '/');
  await page.route(/deferred-parts|later-/, () => undefined);
  await page.reload();
  await expect(page.getByRole('main')).toContainText('day streak');
  await expect(page.getByRole('slider').first()).toBeVisible();
  expect((await page.evaluate(wordsOnShow)).filter(isUntranslated)).toEqual([]);
});

test('a tap that logs waits for the rest of the app', async ({ page }) => {
  await openWithSampleData(page, '/trackers');
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/deferred-parts/, (route) => held.then(() => route.continue()));
  await page.reload();
  await button(page, /^Log 1 cup to Water/)
    .first()
    .click();
  release();
  await expect(page.getByText(/^Logged 1 cup/)).toBeVisible();
});

test('screens that are rehearsed after a start never reach the page @desktop', async ({ page }) => {
  await openWithSampleData(page, '/charts');
  await page.addInitScript(() => {
    const whenIdle = requestIdleCallback;
    Object.assign(window, { lulls: 0, strays: 0 });
    window.requestIdleCallback = (run) => whenIdle((deadline) => (window.lulls++, run(deadline)));
    // The week sheet is preloaded in a scene of its own.
    const strays = '[role=dialog], [role=grid]:not(.scene *)';
    const countStrays = () => (window.strays += document.querySelectorAll(strays).length);
    new MutationObserver(countStrays).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await page.waitForFunction(() => window.lulls >= 6);
  expect(await page.evaluate(() => window.strays)).toBe(0);
  await expect(page).toHaveTitle(/Charts/);
});

test('a browser that never says it is idle runs the app all the same @desktop', async ({ page }) => {
  await page.addInitScript(() => delete window.requestIdleCallback);
  await page.goto('/');
  await button(page, 'Create a tracker').click();
  await expect(dialog(page, 'New tracker')).toBeVisible();
});
