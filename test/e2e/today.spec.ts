import { openWithSampleData } from './support/dev-panel';
import { option, runInPalette, typeInPalette } from './support/palette';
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

const HABITS = ['Meditate', 'Floss', 'Stretch'];

const day = (page, date) => group(page, 'Days').getByRole('button', { name: new RegExp(`October ${date}\\b`) });
const row = (page, section, name) => group(page, section).getByRole('link', { name: new RegExp(`^${name}`) });

test('three habits are caught up over three days in 13 taps', async ({ page }) => {
  await page.goto('/trackers');
  for (const habit of HABITS) await createTracker(page, `${habit}?`);

  await goToSection(page, 'Dashboard');

  let taps = 0;
  const tap = (control, options = {}) => control.click(options).then(() => taps++);
  await tap(page.getByRole('link', { name: 'Open Today', exact: true }), { position: { x: 70, y: 30 } });
  for (const date of [27, 26, 25]) {
    await tap(day(page, date));
    for (const habit of HABITS) await tap(button(page, `Log Yes to ${habit}`));
    await expect(day(page, date)).toHaveAccessibleName(/All done/);
  }
  expect(taps).toBe(13);

  await day(page, 28).click();
  await button(page, 'Log Yes to Meditate').dblclick();
  await expect(row(page, 'Done', 'Meditate')).toContainText('4 days in a row');
  await expect(group(page, 'Logged').getByRole('button', { name: /^Meditate/ })).toHaveCount(1);
  await expect(page.getByText(/^(Wednesday, October|Wed, Oct) 28 · 1 of 3 done$/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Pause for a while').click();
  await button(dialog(page, 'Pause'), 'Pause').click();
  await expect(row(page, 'Taking a break', 'Floss')).toContainText('Paused');
  await button(page, 'Resume').click();
  await expect(row(page, 'To do', 'Floss')).toBeVisible();

  await page.goto('/');
  await expect(group(page, 'Today')).toContainText('1 of 3 done');
  await runInPalette(page, 'floss last 6 days');
  await expect(page.getByText('Logged 3 days to Floss')).toBeVisible();
  await typeInPalette(page, 'oct 23');
  await option(page, /^Go to Fri, Oct 23/).click();
  await expect(row(page, 'Done', 'Floss')).toBeVisible();
});

test('a goal is raised from today, a day is skipped, and other screens lead to a day @desktop', async ({ page }) => {
  await openWithSampleData(page);
  await page.getByRole('link', { name: /^Goals met/ }).click();
  await expect(row(page, 'Ongoing', 'No smoking')).toContainText('20 days free');
  await expect(page.getByRole('button', { name: /No smoking$/ })).toHaveCount(0);

  await row(page, 'To do', 'Water').focus();
  await page.keyboard.press('e');
  await page.getByRole('button', { name: /^Goal, 8 cups a day/ }).click();
  await field(page, 'Goal').fill('12');
  await expect(radio(page, 'From today')).toBeChecked();
  await button(page, 'Save').click();
  await expect(row(page, 'To do', 'Water')).toContainText('of 12 cups');

  await button(page, 'Choose a day').click();
  await dialog(page, 'Choose a day')
    .getByRole('button', { name: /October 20\b/ })
    .click();
  await expect(page.getByRole('main').getByRole('link', { name: /^Water/ })).toContainText('of 8 cups');

  await page.goto('/charts?type=heatmap&period=month');
  await page.getByRole('button', { name: /table/i }).click();
  await page
    .getByRole('table')
    .getByText(/Oct 10\b/)
    .click();
  await expect(heading(page, 'Oct 10')).toBeVisible();
  await expect(page.getByText('Nothing was logged on this day.')).toBeVisible();
  await row(page, 'Not done', 'Water').click({ button: 'right' });
  await page.getByRole('menuitem', { name: /^Skip This Day/ }).click();
  await expect(row(page, 'Taking a break', 'Water')).toContainText('Skipped');
});
