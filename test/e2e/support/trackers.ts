import { button, dialog, expect, field } from './test';

/** Opens the editor from any screen that offers a new tracker, and types its one line. */
export async function beginTracker(page, line) {
  await page
    .getByRole('button', { name: /^(New tracker|Create a tracker)$/ })
    .first()
    .click();
  await field(page, 'Name').fill(line);
}

export async function createTracker(page, line) {
  await beginTracker(page, line);
  await field(page, 'Name').press('Enter');
  await expect(field(page, 'Name')).toBeHidden();
  // The address follows a moment later, and a reload before that would open the editor again.
  await expect(page).not.toHaveURL(/new-tracker/);
}

/** Picks a way of tracking from the editor's whole list, by its title. */
export async function trackAs(page, title) {
  await button(page, 'Something else…').click();
  await dialog(page, 'Track it as')
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .click();
}

export const unitField = (page) => page.getByRole('combobox', { name: 'Unit', exact: true });

/** On a phone, the Unit field is behind a chip. */
export async function typeUnit(page, text) {
  await unitField(page).or(button(page, 'Other unit')).click();
  await unitField(page).fill(text);
}
