import { setBehaviour } from './support/dev-panel';
import { button, dialog, expect, expectAccessible, field, test } from './support/test';
import { createTracker } from './support/trackers';

test('Acceptance check 1: Tracker limit @phone', async ({ page }) => {
  await page.goto('/trackers');
  for (const letter of 'ABCDEFGHIJ') await createTracker(page, `Habit${letter}`);
  await expect(page.getByText('10 of 10 trackers')).toBeVisible();

  await button(page, 'New tracker').click();
  await expect(dialog(page, 'Purchases')).toBeVisible();
  await expect(field(page, 'Name')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Buy Unlimited trackers for $4.99').click();
  await expect(page.getByRole('group', { name: 'Unlimited trackers' })).toContainText('Owned');
  await button(page, 'Close').click();
  await createTracker(page, 'Eleventh');
  await expect(page.getByText('11 trackers')).toBeVisible();
});

test('only a finished purchase unlocks, and what is owned outlasts an unreachable store @desktop', async ({ page }) => {
  await page.goto('/settings/purchases');
  const automations = page.getByRole('group', { name: 'Automations' });
  for (const [behaviour, words] of [
    ['cancel', 'Purchase cancelled'],
    ['pending', 'waiting for approval'],
    ['fail', 'didn’t go through'],
    ['succeed', 'It’s yours'],
  ]) {
    await expect(automations).toContainText('One free try left');
    await setBehaviour(page, 'Store', behaviour);
    await button(page, 'Buy Notchbook Pro for $9.99').click();
    await expect(page.getByText(words)).toBeVisible();
  }

  await setBehaviour(page, 'Store', 'unreachable');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('The store can’t be reached');
  await expect(automations).toContainText('Owned');
  await setBehaviour(page, 'Store', 'succeed');
  await button(page, 'Try again').click();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Your purchases are up to date.')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
