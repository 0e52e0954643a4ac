import { expect } from './test';

export const paletteBox = (page) => page.getByRole('combobox', { name: 'Find or log' });
export const option = (page, name) => page.getByRole('option', { name });

/** Opens the palette with the sidebar's button, or a tab's search button, and types a line. */
export async function typeInPalette(page, line) {
  await page.getByRole('button', { name: /^(Find or log|Search)/ }).click();
  await paletteBox(page).fill(line);
}

export async function runInPalette(page, line) {
  await typeInPalette(page, line);
  await page.keyboard.press('Enter');
  await expect(paletteBox(page)).toBeHidden();
}
