import { log, openQuickLog } from './support/quick-log';
import { button, expect, field, test } from './support/test';
import { createTracker, typeUnit } from './support/trackers';

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function changeUnit(page, unit, answer, beforehand = async () => {}) {
  await page
    .getByRole('button', { name: /^Edit\b/ })
    .first()
    .click();
  await beforehand();
  await typeUnit(page, unit);
  await button(page, 'Save').click();
  await button(page, answer).click();
  await expect(field(page, 'Name')).toBeHidden();
}

test('a goal, its history and Quick Log move together through Convert and Keep the numbers', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Run 20 miles a week');
  await page.getByRole('main').getByText('Run', { exact: true }).first().click();
  await log(page, '5');

  await changeUnit(page, 'km', 'Convert', async () => {
    await page.getByRole('button', { name: /^Goal,/ }).click();
    await field(page, 'Goal').fill('30');
  });
  await expect(shown(page, /8\.05\s*of 48\.28 km/)).toBeVisible();
  await openQuickLog(page);
  await button(page, 'Add 1 km').click();
  await expect(field(page, 'Value')).toHaveValue('1');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await changeUnit(page, 'mi', 'Keep the numbers');
  await expect(shown(page, /9\.05\s*of 48\.28 mi/)).toBeVisible();
});
