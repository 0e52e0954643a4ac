import { readFile } from 'node:fs/promises';

import { chooseFile, download } from './support/files';
import { chooseFromMenu } from './support/menus';
import { option, typeInPalette } from './support/palette';
import { button, dialog, expect, expectAccessible, field, goToSection, test } from './support/test';

const link = (page, name) => page.getByRole('link', { name });

test('Acceptance check 2: Check-in save @desktop', async ({ page }) => {
  await page.goto('/checkins');
  await button(page, 'New check-in').click();
  await field(page, 'Name').fill('Evening review');
  for (const line of ['Water 2 cups', 'Mood 1-5 stars', 'Knitting in rows']) {
    await field(page, 'Add a tracker').fill(line);
    await page.keyboard.press('Enter');
  }
  await button(page, 'Move Water down').click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await button(page, 'Start check-in').click();
  const runner = dialog(page, 'Evening review');
  await expect(runner.getByRole('radio', { name: '1 star' })).toBeFocused();
  await page.keyboard.press('4');
  await page.keyboard.press('Tab');
  await expect(field(runner, 'Water')).toBeFocused();
  await expect(button(runner, 'Use 2 cups for Water')).toBeVisible();
  for (const text of ['many', 'Finished the sleeve']) {
    await page.keyboard.press('Tab');
    await page.keyboard.insertText(text);
  }
  await page.keyboard.press('ControlOrMeta+Enter');
  await expect(runner).toContainText('Nothing was saved. Check Knitting.');
  await expectAccessible(page);
  await field(runner, 'Knitting').fill('24');
  await page.keyboard.press('ControlOrMeta+Enter');

  await expect(page.getByText('Logged 2 entries · Evening review')).toBeVisible();
  const past = link(page, /^Today, [^,]+, Mood: 4 of 5, Knitting: 24.rows, Finished the sleeve$/);
  await expect(past).toHaveCount(1);
  await expectAccessible(page);

  await typeInPalette(page, 'sleeve');
  await option(page, /Finished the sleeve/).click();
  await field(runner, 'Knitting').fill('42');
  await button(page, 'Save').click();
  await link(page, /Knitting: 42.rows/).click({ button: 'right' });
  await chooseFromMenu(page, 'Delete with Its Entries');
  await expect(page.getByText('No past check-ins yet')).toBeVisible();

  await goToSection(page, 'Recently Deleted');
  await page.getByRole('button', { name: /^Restore Evening review/ }).click();
  await goToSection(page, 'Check-ins');
  await expect(link(page, /Mood: 4 of 5, Knitting: 42.rows, Finished the sleeve$/)).toBeVisible();
});

test('Acceptance check 10: Shared check-in', async ({ page }) => {
  const shared = await readFile('test/fixtures/checkin-v1.notchbook');
  const file = (buffer) => ({ name: 'Café run.notchbook', mimeType: 'application/octet-stream', buffer });
  await page.goto('/checkins');
  await chooseFile(button(page, 'Open a shared check-in'), file(shared.subarray(0, 300)));
  await expect(page.getByText(/damaged or cut short.*Nothing was added/)).toBeVisible();

  await chooseFile(button(page, 'Choose a file'), file(shared));
  await expect(page.getByText('Adds 4 trackers · room for 10')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add check-in').click();

  await link(page, 'Café run, Not done yet').click();
  for (const name of ['Coffee', 'Espresso', 'Milk'])
    await expect(link(page.getByRole('main'), name)).toContainText('No entries');
  await button(page, 'Edit').click();
  const saved = await download(button(page, 'Share as a file'));
  expect(saved.name).toMatch(/\.notchbook$/);
  expect(JSON.parse(String(saved.buffer))).toMatchObject(JSON.parse(shared.toString()));
});

test('a first check-in comes from the Library, customized, and starts from the dashboard @phone', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Browse Library').click();
  await field(page, 'Search the Library').fill('odometer');
  await expectAccessible(page);
  await link(page, 'Fuel stop').click();

  await page.getByRole('switch', { name: 'Include Odometer' }).click();
  await expect(page.getByText('Left out, since it needs Odometer')).toHaveCount(2);
  await page.getByRole('button', { name: /^Fuel Gallons/ }).click();
  await field(page, 'Tracker name').fill('Diesel');
  await page.getByRole('button', { name: /^Unit:/ }).click();
  await dialog(page, 'Unit')
    .getByRole('button', { name: /^liters/ })
    .click();
  await button(page, 'Use').click();
  await expect(link(page, 'Fuel stop, Not done yet')).toBeVisible();

  await goToSection(page, 'Dashboard');
  await button(page, 'Add card').click();
  await button(page, 'Add Fuel stop, Check-in').click();
  await button(page, 'Start check-in: Fuel stop').click();
  await field(page, 'Fuel cost').fill('60');
  await field(page, 'Diesel').fill('40');
  await expect(page.getByRole('group', { name: 'Price per unit' })).toContainText(/1\.50.*\/L/);
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Fuel stop, Check-in' })).toContainText('Done today');
});
