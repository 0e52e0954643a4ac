import { option, paletteBox, runInPalette } from './support/palette';
import { log, openQuickLog } from './support/quick-log';
import { test as releaseTest } from './support/release';
import { button, dialog, expect, field, heading, test } from './support/test';
import { openTracker } from './support/tracker-list';
import { createTracker } from './support/trackers';

/** Waits until the app has twice had nothing to do, which is when it draws screens out of sight. */
async function rest(page) {
  for (let lull = 0; lull < 2; lull++) {
    await page.waitForTimeout(400);
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  }
}

async function startOn(page, name, ...others) {
  await page.goto('/trackers');
  for (const line of [name, ...others]) await createTracker(page, line);
  await openTracker(page, name);
}

test('Quick Log starts from the latest value, however soon after it was logged', async ({ page }) => {
  await startOn(page, 'Weight');
  await rest(page);
  await log(page, '150');
  await openQuickLog(page);
  await expect(field(page, 'Value')).toHaveValue('150');
  await field(page, 'Value').fill('151');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await rest(page);
  await expect(page.locator('[role=dialog]')).toHaveCount(0);
  await openQuickLog(page);
  await expect(field(page, 'Value')).toHaveValue('151');
});

test('an undo just before opening Quick Log is taken into account @desktop', async ({ page }) => {
  await startOn(page, 'Weight');
  await log(page, '150');
  await log(page, '151');
  await rest(page);
  await page.keyboard.press('Control+z');
  await expect(page.getByRole('gridcell', { name: /151/ })).toHaveCount(0);
  await page.keyboard.press('l');
  await expect(field(page, 'Value')).toHaveValue('150');
  await expect(field(page, 'Value')).toBeFocused();
});

test('preloaded dialogs take focus, act on the tracker now on show and give focus back @desktop', async ({ page }) => {
  await startOn(page, 'Weight', 'Water');
  await rest(page);
  await openTracker(page, 'Water');
  await expect(heading(page, 'Water')).toBeVisible();
  const opener = page.getByRole('main').getByRole('link', { name: /^Water,/ });

  await page.keyboard.press('Control+k');
  await expect(paletteBox(page)).toBeFocused();
  await paletteBox(page).fill('edit tracker');
  await expect(option(page, /Edit tracker.*Water/i)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();

  await page.keyboard.press('n');
  await expect(field(dialog(page, 'New tracker'), 'Name')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});

test('the save that is rehearsed after a start leaves no entry', async ({ page }) => {
  await startOn(page, 'Water');
  await page.reload();
  await rest(page);
  await page.reload();
  await openQuickLog(page);
  await expect(dialog(page, 'Water')).toContainText('first');
});

releaseTest(
  'a preloaded dialog that a shortcut opens while the app is locked waits for the PIN @desktop',
  async ({ page }) => {
    await page.addInitScript(() =>
      Object.defineProperty(window, 'launchQueue', { value: { setConsumer: (launch) => (window.launch = launch) } }),
    );
    const pin = page.getByLabel('PIN', { exact: true });
    await page.goto('/settings/privacy');
    await page.getByRole('switch', { name: 'Lock Notchbook' }).click();
    await pin.fill('2580');
    await page.getByLabel('Repeat PIN').fill('2580');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toBeHidden();
    await rest(page);
    await runInPalette(page, 'Lock now');
    await expect(pin).toBeFocused();

    await page.evaluate(() => window.launch({ targetURL: '/new-tracker', files: [] }));
    await expect(page).toHaveURL(/new-tracker/);
    await expect(heading(page, 'Notchbook is locked')).toBeVisible();
    await expect(page.locator('[role=dialog]')).toHaveCount(1);
    await page.keyboard.type('2580\n');
    await expect(field(dialog(page, 'New tracker'), 'Name')).toBeFocused();
  },
);
