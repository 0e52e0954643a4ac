import { openWithSampleData } from './support/dev-panel';
import { chooseFromMenu } from './support/menus';
import { runInPalette } from './support/palette';
import {
  button,
  dialog,
  expect,
  expectAccessible,
  field,
  goToSection,
  group,
  heading,
  radio,
  test,
} from './support/test';
import { createTracker } from './support/trackers';

const chart = (page, name) => page.getByRole('slider', { name });
const dates = (page) => page.getByRole('button', { name: /^Choose dates/ });

test('what goes with Mood leads to its chart, and a marker tells whether something helped', async ({ page }) => {
  await openWithSampleData(page, '/charts?type=trend&period=last30');
  await page.getByRole('button', { name: 'Tracker: ' }).click();
  await button(dialog(page, 'Tracker'), 'Mood').click();
  await button(page, 'Add marker').click();
  await field(page, 'What changed').fill('New job');
  await dialog(page, 'Add marker').getByLabel('Date').fill('2026-10-20');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(chart(page, /^Trend of Mood, Last 30 days.* Marker: New job on Oct 20\./)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Before, 27 days .* After, 8 days / })).toBeVisible();

  await button(page, 'What goes with it').click();
  await expect(heading(page, 'What goes with Mood')).toBeVisible();
  const links = page.getByRole('link', { name: /A (clear|likely) link/ });
  await expect(links).toHaveAccessibleName(
    /^Higher with more Sleep\. A clear link\. 7 h or more, \d+ days: [\d.]+ of 5\. Less, /,
  );
  await expect(button(page, 'Compare with Weight')).toBeVisible();
  await expectAccessible(page);
  await links.click();
  await expect(chart(page, /^Sleep compared with Mood, Last 365 days.* A clear link/)).toBeVisible();
});

test('the Dashboard steps back to a review, a card takes any dates, and a drag zooms @desktop', async ({ page }) => {
  test.slow();
  await openWithSampleData(page);
  await radio(page, 'Year').click();
  await button(page, 'Previous year').click();
  await expect(chart(page, 'Trend of Water, 2025')).toBeVisible();

  const weight = group(page, 'Weight, Trend');
  await weight.click({ button: 'right', position: { x: 70, y: 30 } });
  await chooseFromMenu(page, 'Card Period', 'Other Dates…');
  await page.getByLabel('From', { exact: true }).fill('2026-09-10');
  await expectAccessible(page);
  await button(page, 'Show these dates').click();
  await expect(chart(page, 'Trend of Weight, Sep 10 – Oct 28')).toBeVisible();

  await button(page, 'Review the year').click();
  await expect(page.getByRole('heading', { name: /of 365 days logged$/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Goals kept' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Share as image').click();
  await expect(page.getByRole('img', { name: 'Image of Review 2025' }).first()).toBeAttached();
  await page.keyboard.press('Escape');

  await goToSection(page, 'Dashboard');
  await weight.scrollIntoViewIfNeeded();
  const print = await weight.getByText(/^Daily average in kilograms/).boundingBox();
  await page.mouse.click(print.x + 10, print.y + 5);
  await expect(dates(page)).toHaveText(/^Sep 10 – Oct 28/);

  const { x, y, width } = await chart(page, 'Trend of Weight').boundingBox();
  await page.mouse.move(x + width * 0.6, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + width + 10, y + 40, { steps: 5 });
  await page.mouse.up();
  await expect(dates(page)).toHaveText(/^Oct \d+ – Oct 28/);
  await button(page, 'Moving average').click();
  await expect(page.getByText('7-day moving average').filter({ visible: true })).toBeVisible();
  await button(page, 'Zoom out').click();
  await expect(dates(page)).toHaveText(/^Sep 10 – Oct 28/);

  await goToSection(page, 'Charts');
  await radio(page, 'Heatmap').click();
  await page.keyboard.press('m');
  await expect(chart(page, 'Heatmap of Water, October 2026')).toBeVisible();
  await page.keyboard.press('Shift+N');
  await expect(button(page, 'Added: Logging streak')).toBeDisabled();
});

test('on the smallest phone a chart is on the first screen @phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openWithSampleData(page, '/charts?type=comparison&period=month');
  await expect(chart(page, 'Water compared with Weight')).toBeInViewport({ ratio: 1 });
});

test('one old entry gives a new tracker the tools for looking back @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Weight');
  await runInPalette(page, 'weight 160');
  await expect(page.getByRole('grid')).toContainText('160');
  await expect(button(page, 'Add marker')).toBeHidden();
  await runInPalette(page, 'weight 165 sep 1');
  await expect(button(page, 'Add marker')).toBeVisible();
});
