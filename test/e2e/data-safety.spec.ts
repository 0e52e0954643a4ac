import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { oddHistory } from '../support/odd-history';
import { connectFolder, launchDevice, savedToFolder } from './support/devices';
import { chooseFile, download } from './support/files';
import { barMenu } from './support/menus';
import { runInPalette } from './support/palette';
import { button, cell, dialog, expect, expectAccessible, field, test, watchErrors } from './support/test';
import { trackerRow } from './support/tracker-list';
import { createTracker } from './support/trackers';

test('another history is shown before it is merged, and its odd clock and values harm no screen', async ({
  baseURL,
  viewport,
  hasTouch,
  isMobile,
}, info) => {
  const folder = info.outputPath('Notchbook');
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'tablet.nbsync'), oddHistory(Date.now()));
  const options = { viewport, hasTouch, isMobile, timezoneId: 'Etc/GMT+4' };
  const { context, page } = await launchDevice(info.outputPath('device'), baseURL, options);
  const errors = watchErrors(page);

  await page.goto('/trackers');
  await createTracker(page, 'Tea');
  await connectFolder(page, folder);
  const offer = dialog(page, 'Merge with this folder?');
  await expect(offer).toContainText(/4\strackers \(Load, Diary, .*7\sentries.*Written by.*Tablet/);
  await expectAccessible(page);
  await page.reload();
  await expect(button(page, 'Choose folder')).toBeVisible();
  expect(await readdir(folder)).toEqual(['tablet.nbsync']);

  await connectFolder(page, folder);
  await button(offer, 'Merge and sync').click();
  await expect(savedToFolder(page)).toBeVisible();
  await expect(page.getByText('The clock on Tablet is about 1 year ahead of this device’s')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/settings/data');
  await page.getByRole('button', { name: /^Restore a backup/ }).click();
  await expect(page.getByRole('heading', { name: 'Safety backups' })).toBeVisible();

  for (const [path, text] of [
    ['/', 'Diary'],
    ['/trackers/diary', 'long text'],
    ['/trackers/named', 'long text'],
    ['/checkins/checkin', 'long text'],
    ['/trackers/load', 'Too large to count'],
    ['/entries/noted', 'This text has 1,000,000 characters'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(text).last()).toBeVisible();
    const shown = await page.locator('body').innerText();
    expect(shown).not.toMatch(/NaN|Infinity/);
    expect(shown.length, path).toBeLessThan(100_000);
  }
  await field(page, 'Value').fill('8');
  await button(page, 'Save').click();
  await expect(trackerRow(page, 'Load')).toContainText('8 kg');
  await context.close();
  expect(errors).toEqual([]);
});

test('a backup brings back an erased tracker when asked to @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Widgets');
  await runInPalette(page, 'widgets 7');
  await page.goto('/settings/data');
  const backup = await download(page.getByRole('button', { name: /^Back up now/ }));
  await page.goto('/trackers');
  await barMenu(page, 'Tracker').click();
  await page.getByRole('menuitem', { name: /^Delete/ }).click();
  await expect(trackerRow(page, 'Widgets')).toBeHidden();
  await page.goto('/deleted');
  await page.getByRole('button', { name: /^Erase.*Widgets/ }).click();
  await button(page.getByRole('dialog'), 'Erase').click();
  await expect(page.getByRole('main').getByText('Widgets')).toBeHidden();

  await page.goto('/settings/data');
  await page.getByRole('button', { name: /^Restore a backup/ }).click();
  await chooseFile(button(page, 'Choose a file'), backup);
  await page.getByRole('switch', { name: 'Bring back what was erased since' }).click();
  const offer = dialog(page, 'Restore this backup?');
  await expect(offer).toContainText(/Comes back.*1\stracker \(Widgets\) · 1\sentry/);
  await expectAccessible(page);
  await button(offer, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.goto('/trackers');
  await expect(trackerRow(page, 'Widgets')).toHaveAccessibleName(/^Widgets, 7/);
});

test('the palette, a date cell and an import all warn of the future @desktop', async ({ page }) => {
  const question = dialog(page, 'Save it in the future?');
  await page.goto('/trackers');
  await createTracker(page, 'Weight in kg');
  await runInPalette(page, 'weight 70');
  await page.keyboard.press('ControlOrMeta+k');
  await page.getByRole('combobox').fill('weight 99 tomorrow');
  await page.getByRole('option', { name: /That time hasn’t come yet/ }).click();
  await button(question, 'Save anyway').click();
  await expect(cell(page, '99 kg')).toBeVisible();
  await expect(trackerRow(page, 'Weight')).toContainText('70 kg');

  await page.getByRole('gridcell', { name: /Oct 28/ }).dblclick();
  await page.getByRole('grid').locator('input').fill('2062-10-28');
  await expect(page.getByText('That time hasn’t come yet.')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(question).toContainText('Oct 28, 2062');
  await button(question, 'Change the time').click();
  await expect(page.getByRole('grid').locator('input')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(cell(page, '70 kg')).toBeVisible();

  await page.goto('/settings/data');
  const buffer = Buffer.from('tracker,timestamp,value\nWeight,2026-01-05 08:00,71\nWeight,2062-01-06 08:00,72');
  await chooseFile(page.getByRole('button', { name: /^Import CSV/ }), {
    name: 'old.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await expect(page.getByText('1 in the future')).toBeVisible();
  await expect(page.getByText(/^Weight · Jan 6, 2062/)).toBeVisible();
});
