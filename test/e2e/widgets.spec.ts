import { openWithSampleData } from './support/dev-panel';
import { runInPalette } from './support/palette';
import { button, dialog, expect, expectAccessible, field, test } from './support/test';
import { createTracker } from './support/trackers';

test('the gallery draws each widget from the user’s own data, and says where widgets work @desktop', async ({
  page,
}) => {
  await openWithSampleData(page, '/settings/widgets');
  await expect(page.getByText('Widgets work on your phone and tablet')).toBeVisible();
  const card = (name) => page.getByRole('group', { name, exact: true });
  await expect(card('Streak').getByRole('img', { name: /^Streak, \d+ days in a row$/ })).toBeVisible();
  await expect(card('Map').getByRole('img', { name: /\d+ entries in \d+ areas?/ })).toBeVisible();
  await expectAccessible(page);

  await card('Latest and trend')
    .getByRole('button', { name: /^Preview with/ })
    .click();
  await page.getByRole('dialog').getByText('Weight', { exact: true }).click();
  const preview = card('Latest and trend').getByRole('img', { name: /^Weight, [\d.]+ kg/ });
  await expect(preview).toHaveCSS('width', '158px');
  await page.getByRole('radio', { name: 'Wide' }).click();
  await expect(preview).toHaveCSS('width', '338px');
});

test('a preview opens on a tracker that has entries @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Apples');
  await createTracker(page, 'Tea in cups');
  await runInPalette(page, 'tea 2');
  await page.goto('/settings/widgets');
  const card = page.getByRole('group', { name: 'Latest and trend' });
  await expect(card.getByRole('img', { name: /^Tea, 2 cups/ })).toBeVisible();
});

test('a watch’s log above the maximum outlasts a restart, and can be corrected @phone', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Coffee cups 0-6');
  await button(page, 'Dev tools').click();
  await button(page, 'Refuse a watch’s log').click();
  const refusal = dialog(page, 'An entry couldn’t be saved');
  await expect(refusal).toContainText(/Coffee · 7\scups\s+Watch · .+from 0\scups to 6\scups/s);

  await page.reload();
  await button(refusal, 'Review and log').click();
  await expect(field(page, 'Value')).toHaveValue('7');
  await field(page, 'Value').fill('6');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Logged 6\scups/)).toBeVisible();
});
