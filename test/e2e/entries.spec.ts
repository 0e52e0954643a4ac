import { openWithSampleData } from './support/dev-panel';
import { fingerOn } from './support/dragging';
import { paletteBox, runInPalette } from './support/palette';
import { button, cell, expect, expectAccessible, field, press, test } from './support/test';
import { openTracker } from './support/tracker-list';

const grid = (page) => page.getByRole('grid');
const rows = (page) => grid(page).getByRole('rowgroup').getByRole('row');

async function openThreeWeights(page) {
  await page.goto('/trackers');
  for (const [name, unit] of Object.entries({ Luggage: 'lb', Weight: 'kg' })) {
    await runInPalette(page, `${name} ${unit}`);
    await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
  }
  for (const entry of ['70 yesterday 7am', '74 yesterday 8am =1+1', '72']) await runInPalette(page, `weight ${entry}`);
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(rows(page)).toHaveText([/72 kg/, /74 kg/, /70 kg/]);
}

test('entries are corrected in place, and a refused value is kept for another try @desktop', async ({ page }) => {
  await openThreeWeights(page);

  await cell(page, '70 kg').dblclick();
  await expect(field(page, 'Value')).toBeFocused();
  await page.keyboard.type('5 miles');
  await expect(field(page, 'Value')).toHaveValue('5 miles');
  await press(page, 'Enter');
  await expect(grid(page).getByRole('alert')).toContainText('Can’t convert');
  await field(page, 'Value').fill('160 lb');
  await press(page, 'Tab');
  await expect(rows(page).last()).toContainText(/72.57 kg.*Logged as 160 lb/);

  await press(page, 'e');
  await field(page, 'Note').fill('Never mind');
  await press(page, 'Escape', 'ArrowLeft', 'ArrowLeft', 'e');
  await field(page, 'Time').fill('09:30');
  await press(page, 'Enter');
  await expect(rows(page)).toHaveText([/72 kg/, /9:30\sAM72.57 kgLogged as 160 lbApp/, /74 kg/]);
  await expect(rows(page).nth(1)).toHaveAttribute('aria-selected', 'true');
  await expect(grid(page)).toBeFocused();
  await expectAccessible(page);

  await button(grid(page), 'Value').click();
  await expect(rows(page)).toHaveText([/74 kg/, /72.57 kg/, /72 kg/]);
  await expect(grid(page).getByRole('columnheader', { name: 'Value' })).toHaveAttribute('aria-sort', 'descending');
});

test('a selection is added up, copied, deleted and moved, each as one step @desktop', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openThreeWeights(page);

  await cell(page, '70 kg').click();
  await cell(page, '74 kg').click({ modifiers: ['ControlOrMeta'] });
  await expect(page.getByText('2 selected · sum 144 kg · average 72 kg')).toBeVisible();
  await press(page, 'ControlOrMeta+c');
  await expect(page.getByText('Copied 2 entries')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Date\tTime\tValue\tUnit\tNote\tTracker\n[\d-]{10}\t08:00\t74\tkg\t'=1\+1\tWeight\n[\d-]{10}\t07:00\t70\tkg\t\tWeight$/,
  );

  await press(page, 'ControlOrMeta+a');
  await expect(page.getByText('3 selected')).toBeVisible();
  await press(page, 'Delete');
  await expect(grid(page)).toBeHidden();
  await page.getByRole('menuitem', { name: 'Edit', exact: true }).click();
  await page.getByRole('menuitem', { name: 'Undo Delete 3 Entries' }).click();

  await cell(page, '72 kg').click();
  await press(page, 'Shift+J');
  await cell(page, '74 kg').click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Move to Tracker' }).click();
  await page.getByRole('menuitem', { name: 'Luggage' }).click();
  await expect(rows(page)).toHaveText([/70 kg/]);
  await press(page, 'ControlOrMeta+z');
  await expect(rows(page)).toHaveCount(3);
});

test('a long table jumps anywhere, draws a few rows, and holds still when an entry arrives @desktop', async ({
  page,
}) => {
  await openWithSampleData(page, '/trackers');
  await openTracker(page, 'Water');
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(grid(page)).toHaveAttribute('aria-rowcount', /^\d{4}$/);
  const count = Number(await grid(page).getAttribute('aria-rowcount'));
  const selected = grid(page).getByRole('row', { selected: true });

  await rows(page).first().click();
  await press(page, 'End');
  await expect(selected).toHaveAttribute('aria-rowindex', `${count}`);
  await press(page, 'k', 'k');
  await expect(selected).toHaveAttribute('aria-rowindex', `${count - 2}`);
  await expect(selected).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(50);

  const place = await selected.boundingBox();
  await press(page, 'ControlOrMeta+k');
  await paletteBox(page).fill('water 2');
  await press(page, 'Enter');
  await expect(selected).toHaveAttribute('aria-rowindex', `${count - 1}`);
  expect(await selected.boundingBox()).toEqual(place);
  await expect(grid(page)).toBeFocused();
});

test('a phone lists entries by day; a tap edits one and a long press offers its menu @phone', async ({ page }) => {
  await openWithSampleData(page, '/trackers');
  await runInPalette(page, 'water 3 with lemon');
  await openTracker(page, 'Water');
  const entry = page.getByRole('button', { name: /^3 cups, .*with lemon$/ });
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expectAccessible(page);

  await entry.click();
  await expect(field(page, /^Note/)).toHaveValue('with lemon');
  await expect(page).toHaveURL(/\/entries\//);
  await page.goBack();

  await entry.evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await entry.hover();
  const [touch, { x, y }] = [await fingerOn(page), await entry.boundingBox()];
  await touch('touchStart', { x: x + 20, y: y + 20 });
  // The finger lifts at once, and over the scrim, which a browser would take for a tap there.
  await page.waitForFunction(() => document.querySelector('[role=dialog]'));
  await touch('touchEnd');
  await button(page, 'Delete Entry').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(entry).toBeHidden();
  await button(page, 'Undo').click();
  await expect(entry).toBeVisible();
});
