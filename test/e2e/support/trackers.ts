import { expect, field } from './test';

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
