import { findSpiltText } from '../../scripts/screenshots/spilt-text';
import { expect, goToSection, test } from './support/test';
import { createTracker } from './support/trackers';

test('At twice the text size no word is split or cut off @phone', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.goto('/trackers');
  await createTracker(page, 'Knitting 20 rows a day');

  await goToSection(page, 'Trackers');
  await expect(page.getByText('Knitting', { exact: true })).toHaveCSS('font-size', '30px');
  await expect.poll(() => page.evaluate(findSpiltText)).toEqual([]);

  await goToSection(page, 'Charts');
  await expect(page.getByRole('radio', { name: 'Comparison' })).toBeVisible();
  await expect.poll(() => page.evaluate(findSpiltText)).toEqual([]);
});
