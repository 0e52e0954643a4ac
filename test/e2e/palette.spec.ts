import { openWithSampleData } from './support/dev-panel';
import { option, paletteBox, runInPalette, typeInPalette } from './support/palette';
import { dialog, expect, expectAccessible, field, heading, test } from './support/test';
import { openTracker, trackerRow } from './support/tracker-list';

test('the palette logs the entry that it shows, asks which tracker, refuses, and finds it again', async ({ page }) => {
  await openWithSampleData(page, '/trackers');

  await typeInPalette(page, 'run 5 km yesterday 7am Cañón loop 100%');
  await expect(option(page, 'Log 5 km to Running')).toContainText(/Yesterday, 7:00\sAM · Note: Cañón loop 100%/);
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Logged 5 km · Running')).toBeVisible();

  await typeInPalette(page, 'mood 9');
  await expect(option(page, 'Mood').first()).toContainText('Choose a rating from 1 to 5.');
  await page.keyboard.press('Enter');
  await paletteBox(page).fill('w 2');
  await expect(page.getByRole('group', { name: 'Log to which tracker?' }).getByRole('option')).toHaveCount(2);
  await expect(page.getByRole('option', { selected: true })).toHaveCount(0);
  await option(page, 'Log 2 kg to Weight').click();
  await expect(trackerRow(page, 'Weight')).toHaveAccessibleName(/^Weight, 2 kg/);

  await runInPalette(page, 'CANON 0%');
  await expect(field(page, /^Note/)).toHaveValue('Cañón loop 100%');
});

test('the palette makes trackers up to the limit, and runs commands on what was behind it @desktop', async ({
  page,
}) => {
  await openWithSampleData(page, '/trackers');
  await runInPalette(page, 'Reading in chapters');
  await expect(heading(page, 'Reading')).toBeVisible();
  await runInPalette(page, 'reading 3');
  await expect(trackerRow(page, 'Reading')).toHaveAccessibleName(/^Reading, 3 chapters/);
  await expect(page.getByText('10 of 10 trackers')).toBeVisible();
  await runInPalette(page, 'Pain 0-10');
  await expect(dialog(page, /Purchases|trackers/)).toBeVisible();
  await page.keyboard.press('Escape');

  await openTracker(page, 'Coffee');
  await page.keyboard.press('ControlOrMeta+k');
  await paletteBox(page).fill('delete tr');
  await expect(page.getByRole('option', { selected: true })).toContainText(/Delete Tracker.*Coffee/);
  await page.keyboard.press('Enter');
  await expect(trackerRow(page, 'Water')).toBeVisible();
  await expect(trackerRow(page, 'Coffee')).toBeHidden();

  await typeInPalette(page, 'undo');
  await expect(option(page, /^Undo Delete/)).toContainText('Ctrl Z');
  await page.keyboard.press('Enter');
  await expect(trackerRow(page, 'Coffee')).toBeVisible();

  await runInPalette(page, 'language');
  await expect(page).toHaveURL(/\/settings\/language$/);
});
