import { findSpiltText } from '../../scripts/screenshots/spilt-text';
import { openWithSampleData } from './support/dev-panel';
import { button, expect, goToSection, test } from './support/test';
import { createTracker } from './support/trackers';

test.beforeEach(async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
});

test('At twice the text size no word is split or cut off @phone', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Knitting 20 rows a day');

  await goToSection(page, 'Trackers');
  await expect(page.getByText('Knitting', { exact: true })).toHaveCSS('font-size', '30px');
  await expect.poll(() => page.evaluate(findSpiltText)).toEqual([]);

  await goToSection(page, 'Charts');
  await expect(page.getByRole('radio', { name: 'Comparison' })).toBeVisible();
  await expect.poll(() => page.evaluate(findSpiltText)).toEqual([]);
});

test('At twice the text size a chart’s labels grow, and a list scrolls clear of a notice @phone', async ({ page }) => {
  await openWithSampleData(page);
  await goToSection(page, 'Charts');
  await page.getByRole('radio', { name: 'Heatmap' }).click();
  await page.getByRole('radio', { name: 'Month' }).click();
  const date = page.locator('text').filter({ hasText: /^13$/, visible: true });
  const { height } = await date.boundingBox();
  expect(height).toBeGreaterThan(20);
  await date.tap({ force: true });
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /Oct 13/);

  await goToSection(page, 'Trackers');
  await page.getByRole('button', { name: /1 .* Water$/ }).click();
  // A pointer on Undo keeps the notice up.
  await button(page, 'Undo').hover();
  const [last, notice] = [button(page, 'Share list as image'), page.getByRole('status').filter({ hasText: 'Undo' })];
  await expect(async () => {
    await last.evaluate((element) => element.scrollIntoView());
    const { y, height } = await last.boundingBox();
    expect(y + height).toBeLessThan((await notice.boundingBox()).y);
  }).toPass();
});
