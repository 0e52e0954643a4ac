import { expect, heading } from './test';

/** A row of the Trackers list. Its name goes on to its value and when that is from. */
export const trackerRow = (page, name) =>
  page.getByRole('main').getByRole('link', { name: new RegExp(`^${name.replace(/[^\p{L}\d]/gu, '\\$&')}, `) });

export async function openTracker(page, name) {
  await trackerRow(page, name).click();
  await expect(heading(page, name)).toBeVisible();
}
