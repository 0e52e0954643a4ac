import { openWithSampleData } from './support/dev-panel';
import { expect, expectAccessible, test } from './support/test';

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
