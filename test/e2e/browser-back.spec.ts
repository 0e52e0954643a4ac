import { button, dialog, expect, field, test } from './support/test';

/** The browser's own button. `page.goBack` would wait for a move that the app takes back. */
async function pressBack(page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('the browser’s Back asks before it leaves an edited form, every time @desktop', async ({ page }) => {
  const question = dialog(page, 'Discard your changes?');
  await page.goto('/trackers');
  for (const line of ['Tea cups', 'Coffee cups']) {
    await button(page, 'New tracker').first().click();
    await field(page, 'Name').fill(line);
    await expect(button(page, 'Dismiss Unit: cups')).toBeVisible();
    for (const answer of ['Keep editing', 'Discard']) {
      await expect(page).toHaveURL(/new-tracker$/);
      await expect(field(page, 'Name')).toHaveValue(line);
      await pressBack(page);
      await button(question, answer).click();
      await expect(question).toBeHidden();
    }
    await expect(page).toHaveURL(/trackers$/);
  }
});
