import type { Route } from '@playwright/test';

import { openWithSampleData } from './support/dev-panel';
import { barMenu, chooseFromMenu, menuRow } from './support/menus';
import { runInPalette } from './support/palette';
import { expect, field, goToSection, heading, press, test } from './support/test';
import { trackerRow } from './support/tracker-list';
import { createTracker } from './support/trackers';

test.use({ viewport: { width: 1280, height: 800 } });

const bottomOf = async (locator) => {
  const { y, height } = await locator.boundingBox();
  return y + height;
};

async function chooseInBar(page, menu, command) {
  await barMenu(page, menu).click();
  await chooseFromMenu(page, command);
}

test('a laptop shows the whole sidebar, and a chart above eight rows that no notice covers @desktop', async ({
  page,
}) => {
  await openWithSampleData(page, '/trackers');
  const sidebar = page.getByRole('navigation');
  await expect(sidebar.getByRole('link', { name: /^Knitting/ })).toBeVisible();
  await createTracker(page, 'Guitar practice');
  await runInPalette(page, 'start guitar');
  await expect(sidebar.getByRole('button', { name: /^Stop/ })).toBeVisible();
  for (const item of await sidebar.locator('[role=link], button').all())
    await expect(item).toBeInViewport({ ratio: 1 });

  await press(page, 'm');
  const eighth = page.getByRole('row').and(page.locator('[aria-rowindex="9"]'));
  for (const name of ['Water', 'Mood', 'Vitamins', 'Weight']) {
    await trackerRow(page, name).click();
    await expect(page.getByRole('grid', { name: `${name} entries` })).toBeVisible();
    await expect(page.getByRole('main').getByRole('slider')).toBeInViewport({ ratio: 1 });
    const foot = await page
      .getByRole('status')
      .filter({ hasText: /entries$/ })
      .locator('..')
      .boundingBox();
    expect.soft(await bottomOf(eighth), name).toBeLessThanOrEqual(foot.y + 1);
  }

  await eighth.getByText('kg').dblclick();
  await field(page, 'Value').fill('70.1');
  await press(page, 'Enter');
  await expect(field(page, 'Value')).toBeHidden();
  await press(page, 'F2');
  const notice = await page.getByRole('status').filter({ hasText: 'Undo' }).boundingBox();
  await expect.poll(() => bottomOf(field(page, 'Value'))).toBeLessThanOrEqual(notice.y);
});

test('on a laptop the week sheet’s rows have a name and one line under it @desktop', async ({ page }) => {
  await openWithSampleData(page, '/trackers');
  await createTracker(page, 'Save $5000 by December');
  await page.goto('/week');
  for (const facts of [/^Reach \$5,000/, /^15.km a week/]) {
    const { height } = await page.getByRole('rowheader').getByText(facts).boundingBox();
    expect(height, String(facts)).toBeLessThan(20);
  }
});

test('commands follow the pointer, the selection and the pages that were seen @desktop', async ({ page }) => {
  await openWithSampleData(page, '/trackers');
  await trackerRow(page, 'Weight').click();
  await expect(page.getByRole('grid', { name: 'Weight entries' })).toBeVisible();
  await press(page, 'ControlOrMeta+a');
  await expect(page.getByText(/^3 selected/)).toBeVisible();
  await heading(page, 'Weight').click();
  await barMenu(page, 'Edit').click();
  await expect(menuRow(page, 'Delete 3 Entries')).toBeEnabled();
  await press(page, 'Escape');
  await trackerRow(page, 'Weight').click();
  await press(page, 'ControlOrMeta+a', 'Delete');
  await expect(page.getByText('3 entries deleted')).toBeVisible();

  await page
    .getByRole('navigation')
    .getByRole('link', { name: /^Running/ })
    .click({ button: 'right' });
  const [image] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('menuitem', { name: /^Save as Image/ }).click(),
  ]);
  expect(image.suggestedFilename()).toMatch(/^Running/);

  await chooseInBar(page, 'Tracker', 'Duplicate');
  await expect(page.getByRole('link', { name: /^Weight \(2\)/ })).toBeVisible();
  await press(page, 'ControlOrMeta+z');
  for (const name of ['Recently Deleted', 'Check-ins', 'Library', 'Connect a Source']) {
    await goToSection(page, name);
    await expect(heading(page, name)).toBeVisible();
    if (name === 'Recently Deleted')
      await expect(page.getByRole('main').getByRole('heading', { level: 2 })).toHaveText([/^Entries/]);
  }
  for (const name of ['Library', 'Check-ins', 'Recently Deleted', 'Trackers']) {
    await chooseInBar(page, 'Go', 'Back');
    await expect(heading(page, name)).toBeVisible();
  }
  // The undone copy's page is passed over.
  await expect(page.getByRole('heading', { level: 1, name: /^(Weight|Sleep)$/ })).toBeVisible();
});

test('a right-click or keys that come before the menus have loaded are not lost @desktop', async ({ page }) => {
  await openWithSampleData(page);
  async function beforeMenus(act) {
    const request = new Promise<Route>((resolve) => void page.route('**/deferred-parts-*', resolve, { times: 1 }));
    await page.goto('/');
    const held = await request;
    await act();
    await held.continue();
  }

  const running = page.getByRole('navigation').getByRole('link', { name: /^Running/ });
  await beforeMenus(() => running.click({ button: 'right' }));
  await expect(page.getByRole('menu', { name: 'Running' })).toBeVisible();

  await beforeMenus(() => press(page, 'n', 'T', 'x', 'Backspace', 'e', 'a'));
  await expect(field(page, 'Name')).toHaveValue('Tea');
});
