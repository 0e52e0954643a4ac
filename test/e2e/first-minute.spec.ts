import { button, expect, field, goToSection, group, test } from './support/test';
import { beginTracker, createTracker } from './support/trackers';

const boxOf = (locator) => locator.boundingBox();

test('a first tracker gets its card, and a double tap on Save logs once', async ({ page }) => {
  await page.goto('/');
  await createTracker(page, 'Pain 0-10');
  await button(group(page, 'Pain, Summary'), 'Log to Pain').click();
  await expect(field(page, 'Value')).toHaveAttribute('placeholder', '—');
  await field(page, 'Value').fill('0');

  // The second tap falls where the notice's Undo and the tabs are once the sheet has gone.
  await button(page, 'Save').hover();
  const { x, y, width, height } = await boxOf(button(page, 'Save'));
  await page.mouse.click(x + width * 0.7, y + height / 2);
  await page.waitForTimeout(120);
  await page.mouse.click(x + width * 0.7, y + height / 2);
  await expect(page.getByRole('status').filter({ hasText: 'Logged 0' })).toBeVisible();
  await expect(page).toHaveURL(/\/$/);

  await goToSection(page, 'Trackers');
  await beginTracker(page, 'Floss');
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 1000 });
});

test('@phone long names show in full, and the floating button is clear of the rows’ own', async ({ page }) => {
  await page.goto('/trackers');
  const name = 'Physiotherapy exercises for my shoulder, left side';
  await createTracker(page, `${name}?`);
  const shown = page.getByRole('link').getByText(name);
  expect(await shown.evaluate((text) => text.scrollHeight - text.clientHeight)).toBeLessThan(2);
  const floating = await boxOf(button(page, 'New tracker'));
  const row = await boxOf(page.getByRole('button', { name }));
  expect(floating.x + floating.width).toBeLessThan(row.x);
});
