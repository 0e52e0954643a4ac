import { button, dialog, expect } from './test';

/** Opens the app at `path` and loads the sample data. */
export async function openWithSampleData(page, path = '/') {
  await page.goto(path);
  await button(page, 'Dev tools').click();
  await button(page, 'Load sample data').click();
  await expect(dialog(page, 'Dev tools')).toBeHidden({ timeout: 60_000 });
}

export async function setBehaviour(page, standIn, behaviour) {
  await button(page, 'Dev tools').click();
  await page
    .getByRole('radiogroup', { name: standIn, exact: true })
    .getByRole('radio', { name: behaviour, exact: true })
    .click();
  await page.keyboard.press('Escape');
  await expect(dialog(page, 'Dev tools')).toBeHidden();
}
