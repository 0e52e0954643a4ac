import { runInPalette } from './support/palette';
import { button, dialog, expect, expectAccessible, group, test } from './support/test';
import { openTracker, trackerRow } from './support/tracker-list';
import { beginTracker, createTracker, trackAs } from './support/trackers';

const formulaBox = (page) => page.getByRole('combobox', { name: 'Formula' });
const offer = (page, name) => page.getByRole('option', { name, exact: true });
const chooseFormula = (page) => trackAs(page, 'A formula');

async function beginFormula(page, name) {
  await beginTracker(page, name);
  await chooseFormula(page);
}

test('Acceptance check 3: Calculated field @phone', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'dollars in $');
  await createTracker(page, 'gallons in gal');
  for (const line of ['dollars 20', 'dollars 40', 'gallons 10']) await runInPalette(page, line);

  await beginFormula(page, 'Price');
  await offer(page, 'dollars').click();
  await button(page, 'Divided by').click();
  await offer(page, 'gallons').click();
  await expect(formulaBox(page)).toHaveValue('[dollars] ÷ [gallons]');
  await formulaBox(page).press('Home');
  await button(page, 'Open parenthesis').click();
  await page.keyboard.type('2*');
  await expect(formulaBox(page)).toHaveValue('(2*[dollars] ÷ [gallons]');
  await formulaBox(page).fill('[dollars]/[gallons]');
  await expect(page.getByRole('status', { name: 'Result' })).toContainText('4.00 $/gal');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(trackerRow(page, 'Price')).toContainText('4.00 $/gal');
  await openTracker(page, 'Price');
  await expect(group(page, 'Latest result')).toContainText('4.00 $/gal');
  await expect(group(page, 'Inputs')).toContainText(/dollars.*\$40\.00.*gallons.*10 gal/);
  await expect(group(page, 'Result')).toContainText('6.00 $/gal');
  await expectAccessible(page);
});

test('Acceptance check 4: Circular formula @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'B');
  await beginFormula(page, 'A');
  await formulaBox(page).pressSequentially('2 * b');
  await formulaBox(page).press('Enter');
  await expect(formulaBox(page)).toHaveValue('2 * [B]');
  await formulaBox(page).press('Enter');
  await expect(trackerRow(page, 'A')).toContainText('No result');

  // The free try is spent, so a second formula takes the purchase.
  await openTracker(page, 'B');
  await button(page.getByRole('main'), 'Edit').click();
  await chooseFormula(page);
  await button(page, 'Buy Calculated fields for $2.99').click();
  await expect(group(page, 'Calculated fields')).toContainText('Owned');
  await button(dialog(page, 'Purchases'), 'Close').click();
  await formulaBox(page).fill('[A]');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('A formula can’t depend on itself: B → A → B.');
  await expect(dialog(page, 'Edit tracker')).toBeVisible();
  await expectAccessible(page);
});
