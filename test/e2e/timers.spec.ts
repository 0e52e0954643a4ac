import { option, runInPalette, typeInPalette } from './support/palette';
import { openQuickLog } from './support/quick-log';
import { button, cell, dialog, expect, expectAccessible, field, goToSection, group, test } from './support/test';
import { createTracker } from './support/trackers';

test('a timer is started from its row, follows along, outlasts a reload and makes one entry', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Guitar practice');
  await button(page, 'Start timer for Guitar practice').click();
  const card = group(page, 'Timer for Guitar practice');
  await goToSection(page, 'Charts');
  await expect(card.getByRole('timer')).toHaveText(/^0:(?!00)/);
  await expectAccessible(page);

  await page.reload();
  await card.getByRole('timer').click();
  const sheet = dialog(page, 'Guitar practice');
  await button(sheet, '30 min earlier').click();
  await expectAccessible(page);
  await button(sheet, 'Save the start').click();
  await expect(sheet).toBeHidden();

  await runInPalette(page, 'stop guitar');
  await expect(page.getByText(/^Logged 3\d min/)).toBeVisible();
  await expect(card).toBeHidden();
  await runInPalette(page, 'start guitar');
  await expect(card).toBeVisible();
});

test('bedtimes on both sides of midnight are typed, averaged and corrected @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Bedtime');
  await openQuickLog(page);
  await field(page, 'Value').fill('1230');
  await expect(page.getByText(/Read as 12:30\sAM/)).toBeVisible();
  await expect(button(page, 'Change the day: Yesterday')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();

  await typeInPalette(page, 'bedtime 11:30pm monday');
  await option(page, /Log 11:30 PM to Bedtime.*Monday/).click();
  await expect(group(page, 'Average')).toContainText('12:00 AM');

  await cell(page, '11:30 PM').dblclick();
  await page.keyboard.type('10:30\n');
  await expect(group(page, 'Average')).toContainText('11:30 PM');
});
