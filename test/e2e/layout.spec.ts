import { openWithSampleData } from './support/dev-panel';
import { expect, test } from './support/test';

test('the offer to install covers nothing, and a tablet on its side shows Settings @phone', async ({ page }) => {
  await openWithSampleData(page);
  await page.evaluate(() => window.dispatchEvent(new Event('beforeinstallprompt')));
  const [offer, main] = [page.getByRole('region', { name: 'Install Notchbook' }), page.getByRole('main')];
  expect((await offer.boundingBox()).height).toBe((await main.boundingBox()).y);

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByRole('link', { name: 'Settings' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('navigation').getByRole('button', { name: 'Menu' })).toBeInViewport();
  const { y, height } = await main.boundingBox();
  expect((await offer.boundingBox()).y).toBe(y + height);
});
