import { button, expect, field } from './test';

/** From a tracker's detail. */
export async function openQuickLog(page) {
  await button(page, 'Log').first().click();
  await expect(button(page.locator('[role=dialog]:focus-within'), 'Save')).toBeVisible();
}

export async function log(page, value) {
  await openQuickLog(page);
  await field(page, 'Value').fill(value);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
