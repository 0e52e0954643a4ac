import { button, dialog, expect, expectAccessible, field, radio, test } from './support/test';
import { createTracker } from './support/trackers';

test.use({ timezoneId: 'America/New_York', permissions: ['notifications'] });

/** Opens the editor on a Wednesday morning, with Vitamins as the only tracker. */
async function startRule(page) {
  await page.clock.install({ time: '2026-10-28T08:00:00-04:00' });
  await page.goto('/trackers');
  await createTracker(page, 'Vitamins yes/no');
  await page.goto('/automations');
  await button(page, 'New automation').click();
}

/** The app is closed first, or it might catch up before the restart. */
async function reopenAt(page, time) {
  await page.goto('about:blank');
  await page.clock.setSystemTime(time);
  await page.goto('/automations');
}

test('a weekday reminder reads as a sentence, comes on time and offers its own day @desktop', async ({ page }) => {
  await startRule(page);
  for (const name of ['Saturday', 'Sunday']) await page.getByRole('checkbox', { name }).click();
  await page.getByLabel('Time 1').fill('21:00');
  await expectAccessible(page);
  await button(page, 'Save').click();
  const row = page.getByRole('button', { name: /Weekdays at 9:00.PM, remind me to log Vitamins/ });
  await expect(row).toContainText(/Next: today at 9:00.PM.*Hasn’t run yet/);

  await page.clock.fastForward('13:00:00');
  const tray = page.getByRole('region', { name: 'Reminders' });
  await expect(tray).toContainText('Time to log Vitamins');
  await expect(row).toContainText(/Next: tomorrow at 9:00.PM.*Last: today at 9:00.PM/);
  await expectAccessible(page);
  await page.clock.fastForward('04:00:00');
  await button(tray, 'Log Yes').click();
  await button(dialog(page, 'Log Vitamins for which day?'), 'Yesterday').click();
  await expect(page.getByText('Logged Yes · Vitamins')).toBeVisible();
  await expect(tray).toBeHidden();

  await row.click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Delete Automation' }).click();
  await expect(page.getByText('No automations yet')).toBeVisible();
  await button(page, 'New automation').click();
  await expect(page.getByText('You’ve used your free automation')).toBeVisible();
});

test('a schedule catches up with Undo, and asks after a week @desktop', async ({ page }) => {
  await startRule(page);
  await radio(page, 'Log a value').click();
  await radio(page, 'Yes').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('switch', { name: /Every day at 9:00.AM, log Yes to Vitamins/ })).toBeChecked();
  await expect(page).toHaveURL(/automations$/);

  await reopenAt(page, '2026-10-30T12:00:00-04:00');
  await expect(page.getByText('Logged 3 entries that were due earlier')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('Undone: Automatic Logging')).toBeVisible();

  await reopenAt(page, '2026-11-09T12:00:00-05:00');
  await expect(dialog(page, 'Log what was missed?')).toContainText('Vitamins: 10 entries since Oct 31');
  await button(page, 'Log 10 entries').click();
  await expect(page.getByText('Logged 10 entries that were due earlier')).toBeVisible();
});

test('a place is picked on the map, and arriving there logs @phone', async ({ page }) => {
  await startRule(page);
  await radio(page, 'Arrive').click();
  await field(page, 'Coordinates').fill('95, 10');
  await button(page, 'Save').click();
  await expect(field(page, 'Coordinates')).toHaveAccessibleDescription(/latitude up to 90/);
  await button(page, 'Use my location').click();
  await expect(field(page, 'Coordinates')).toHaveValue('37.7694, -122.4762');
  await page.getByRole('application').click({ position: { x: 60, y: 40 } });
  await expect(field(page, 'Coordinates')).toHaveValue(/^37\.77\d*, -122\.47[89]\d*$/);
  await field(page, 'Place name').fill('Home');
  await radio(page, 'Log a value').click();
  await radio(page, 'Yes').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('switch', { name: 'When I arrive at Home, log Yes to Vitamins' })).toBeChecked();
  await expect(page.getByText('Place automations run on your phone')).toBeVisible();

  await button(page, 'Dev tools').click();
  await button(page, 'Arrive at Home').click();
  await expect(page.getByText('An automation logged an entry')).toBeVisible();
});

test('reminders that pile up are dismissed from the card on show, which nothing floats beside @phone', async ({
  page,
}) => {
  await startRule(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /remind me to log Vitamins/ })).toBeVisible();
  await page.goto('/settings/purchases');
  await button(page, 'Buy Automations for $2.99').click();
  await expect(page.getByText('Owned')).toBeVisible();
  await page.goto('/automations');
  await button(page, 'New automation').click();
  await page.getByLabel('Time 1').fill('10:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /remind me to log Vitamins/ })).toHaveCount(2);
  await page.clock.fastForward('03:00:00');
  const tray = page.getByRole('region', { name: 'Reminders' });
  await button(tray.getByRole('alert'), 'Dismiss all 2').click();
  await expect(tray).toBeHidden();
});
