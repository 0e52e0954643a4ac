import { openWithSampleData } from './support/dev-panel';
import { menuRow } from './support/menus';
import { log } from './support/quick-log';
import { button, expect, goToSection, group, heading, test } from './support/test';
import { openTracker, trackerRow } from './support/tracker-list';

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

test('on the smallest phone a title shares its row, and a page says each figure once @phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWithSampleData(page);
  await goToSection(page, 'Trackers');
  const title = await heading(page, 'Trackers').boundingBox();
  const menu = await page.getByRole('button', { name: 'Menu' }).boundingBox();
  expect(title.y).toBeLessThan(menu.y + menu.height / 2);

  await openTracker(page, 'Vitamins');
  await expect(page.getByText('Current streak')).toBeVisible();
  await expect(group(page, 'Yes on')).toBeVisible();
  await expect(page.getByText(/^\d+\sof \d+ days$/).filter({ visible: true })).toHaveCount(1);
});

test('a tracker’s Log button covers nothing, and the notice covers neither it nor the new entry @phone', async ({
  page,
}) => {
  await openWithSampleData(page);
  await goToSection(page, 'Trackers');
  await openTracker(page, 'Weight');
  await button(page, 'Add marker').scrollIntoViewIfNeeded();
  const footOf = ({ y, height }) => y + height;
  const logButton = await button(page, 'Log').boundingBox();
  expect(footOf(await button(page, 'Add marker').boundingBox())).toBeLessThan(logButton.y);

  await page
    .getByRole('button', { name: /^[\d.]+\skg, / })
    .first()
    .scrollIntoViewIfNeeded();
  await log(page, '70.1');
  const notice = page.getByRole('status').filter({ hasText: 'Logged 70.1' });
  const entry = page.getByRole('button', { name: /^70\.1\skg, / });
  await expect(async () => {
    const bar = await notice.boundingBox();
    expect(footOf(bar)).toBeLessThanOrEqual(logButton.y);
    expect(footOf(await entry.boundingBox())).toBeLessThanOrEqual(bar.y);
  }).toPass();
});

test('a tracker’s menu fits a tablet on its side @phone', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openWithSampleData(page, '/trackers');
  await button(page, 'More').tap();
  await expect(menuRow(page, 'Delete Tracker')).toBeInViewport({ ratio: 1 });
  await menuRow(page, 'Organize').tap();
  await expect(menuRow(page, 'Duplicate')).toBeInViewport({ ratio: 1 });
});

test('a tablet on its side has a tracker’s period on one row, and its entries in view @phone', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openWithSampleData(page, '/trackers');
  for (const name of ['Water', 'Mood', 'Vitamins']) {
    await trackerRow(page, name).tap();
    await page.getByRole('radio', { name: 'Month' }).tap();
    const second = page.getByRole('grid', { name: `${name} entries` }).locator('[aria-rowindex="3"]');
    await expect(second).toBeInViewport({ ratio: 1 });
    const [step, period] = [
      await button(page, 'Previous month').boundingBox(),
      await page.getByRole('radio', { name: 'Month' }).boundingBox(),
    ];
    expect(period.y).toBeLessThan(step.y + step.height / 2);
    expect((await second.boundingBox()).height).toBeGreaterThanOrEqual(44);
  }
});
