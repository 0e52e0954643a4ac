import { runInPalette, typeInPalette } from './support/palette';
import { button, dialog, expect, expectAccessible, field, goToSection, test } from './support/test';
import { beginTracker, createTracker } from './support/trackers';

test('a blood pressure is made, logged, read and corrected as one @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await beginTracker(page, 'Blood pressure');
  await expect(page.getByRole('radio', { name: /Takes 3 of your 10 free places/ })).toBeChecked();
  await page.keyboard.press('Enter');
  await expect(page.getByText('No past check-ins yet')).toBeVisible();
  await runInPalette(page, 'bp 140/90 64 yesterday');

  await button(page, 'Log to Blood pressure').click();
  await expect(field(page, 'Systolic')).toBeFocused();
  await page.keyboard.type('120/80');
  await expect(field(page, 'Diastolic')).toHaveValue('80');
  await page.keyboard.press('ControlOrMeta+Enter');
  await expect(page.getByRole('link', { name: /^Blood pressure, 120\/80.mmHg/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Average' })).toContainText('130/85');
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Edit Diastolic, Today/ }).click();
  await page.keyboard.type('70');
  await page.keyboard.press('Tab');
  await field(page, 'Pulse').fill('58');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('link', { name: /^Today.*120\/70.mmHg, Pulse: 58/ })).toBeVisible();
});

test('a weight grows into sets, and spending is split by category @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Bench press in kg');
  await runInPalette(page, 'bench 3x8 @ 60kg');
  await page.getByRole('button', { name: /^Repeat 60.kg × 8/ }).click();
  await expect(page.getByRole('group', { name: 'Sets' })).toContainText('4');

  await beginTracker(page, 'Spending');
  await page.getByRole('radio', { name: /^Spending, from the Library/ }).click();
  await button(page, 'Save').click();
  for (const line of ['spending 185 groceries', 'spending 15 eating out']) await runInPalette(page, line);
  await goToSection(page, 'Check-ins');
  await page.getByRole('link', { name: /^Spending, Done today/ }).click();
  await expect(page.getByText('$185.00 · 92.5%').filter({ visible: true })).toBeVisible();
  await page.getByRole('radio', { name: 'Eating out' }).click();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('$15.00');
  await expect(page.getByRole('rowheader')).toHaveCount(1);
  await expectAccessible(page);
});

test('a back-dated meter reading above a later one asks first @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Odometer mi');
  await runInPalette(page, 'odometer 1250');
  await typeInPalette(page, 'odometer 11500 yesterday');
  await page.keyboard.press('Enter');
  await expect(dialog(page, 'Is this reading right?')).toContainText('1,250');
});
