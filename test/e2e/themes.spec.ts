import { chooseFile } from './support/files';
import { test } from './support/release';
import { button, expect, expectAccessible, field } from './support/test';

const choose = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true }).click();
const pageColor = (page) => page.evaluate(() => getComputedStyle(document.documentElement).backgroundColor);

test('a theme applies at once, is kept as a preset, and is there before the app loads @desktop', async ({ page }) => {
  await page.goto('/settings/theme');
  await choose(page, 'Presets', 'Midnight');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expect(page.locator('link[rel=icon]')).toHaveAttribute('href', '/icons/plum/favicon.png');
  await expect(page.locator('meta[name=theme-color]')).not.toHaveAttribute('content', '#ffffff');
  const midnight = await pageColor(page);

  await field(page, 'Other tint').fill('#ffff00');
  await page.keyboard.press('Enter');
  await chooseFile(button(page, 'Use your own picture'), 'assets/icons/sunset.png');
  await expect(page.getByRole('radio', { name: 'Picture' })).toBeChecked();
  await button(page, 'Save as a preset').click();
  await field(page, 'Name').fill('Mine');
  await page.keyboard.press('Enter');
  await button(page, 'Rename Mine').click();
  await field(page, 'Name').fill('Late');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Use Late')).toContainText('In use');
  await expectAccessible(page);

  await choose(page, 'Presets', 'Notchbook');
  await choose(page, 'Appearance', 'System');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
  await button(page, 'Use Late').click();
  await expect(field(page, 'Other tint')).toHaveValue('#ffff00');

  await page.addInitScript(() =>
    requestAnimationFrame(() => (window.firstColor = getComputedStyle(document.documentElement).backgroundColor)),
  );
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Picture' })).toBeChecked();
  expect(await page.evaluate(() => window.firstColor)).toBe(midnight);
  await button(page, 'Delete Late').click();
  await expect(button(page, 'Use Late')).toHaveCount(0);
});

test('a preset keeps Dark, and one that changes the appearance says so @desktop', async ({ page }) => {
  await page.goto('/settings/theme');
  await choose(page, 'Appearance', 'Dark');
  for (const name of ['Meadow', 'Ledger', 'Notchbook']) {
    await choose(page, 'Presets', name);
    await expect(page.getByRole('radio', { name, exact: true })).toBeChecked();
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  }

  await choose(page, 'Appearance', 'Light');
  await choose(page, 'Presets', 'Ember');
  await expect(page.getByText('This preset also sets Appearance to Dark')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
});
