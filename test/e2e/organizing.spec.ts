import { openWithSampleData, setBehaviour } from './support/dev-panel';
import { fingerOn, untilLifted } from './support/dragging';
import { chooseFromMenu } from './support/menus';
import { paletteBox, typeInPalette } from './support/palette';
import { button, dialog, expect, expectAccessible, field, group, heading, test } from './support/test';
import { openTracker, trackerRow } from './support/tracker-list';

async function centreOf(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function expectAbove(page, upper, lower) {
  const topOf = async (name) => (await trackerRow(page, name).boundingBox())?.y;
  await expect.poll(async () => (await topOf(lower)) - (await topOf(upper))).toBeGreaterThan(50);
}

/** How many animation frames the app asks for while a few go by. */
const framesAsked = (page) =>
  page.evaluate(async () => {
    const ask = window.requestAnimationFrame;
    let asked = 0;
    window.requestAnimationFrame = (callback) => {
      asked++;
      return ask(callback);
    };
    for (let frame = 0; frame < 4; frame++) await new Promise((resolve) => ask(resolve));
    window.requestAnimationFrame = ask;
    return asked;
  });

async function runFromMore(page, command) {
  await button(page, 'More').click();
  await chooseFromMenu(page, command);
}

test('a new user is welcomed, and an example line becomes a tracker', async ({ page }) => {
  await page.goto('/trackers');
  await expect(button(page, 'Create a tracker')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Took meds?').click();
  await button(page, 'Save').click();

  const row = trackerRow(page, 'Took meds');
  await expect(row).toHaveAccessibleName(/No entries yet/);
  await button(page, 'Log Yes to Took meds').click();
  await expect(row).toHaveAccessibleName(/, Yes, /);
  await button(page, 'Undo').click();
  await expect(row).toHaveAccessibleName(/No entries yet/);
});

test('a tracker is duplicated, merged, hidden, deleted, restored and erased', async ({ page, isMobile }) => {
  const backToList = () => isMobile && button(page, 'Back').click();
  await openWithSampleData(page, '/trackers');
  await expect(page.getByText('9 of 10 trackers')).toBeVisible();
  await expectAccessible(page);

  await openTracker(page, 'Coffee');
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(group(page, 'Entries')).toHaveText(/\d{3}/);
  const entries = Number((await group(page, 'Entries').innerText()).replace(/\D/g, ''));
  await expectAccessible(page);
  await runFromMore(page, 'Duplicate');
  await backToList();
  await button(page, 'Log $4.50 to Coffee (2)').click();

  await field(page, 'Filter by name').fill('cof 2');
  await expect(trackerRow(page, 'Water')).toBeHidden();
  await openTracker(page, 'Coffee (2)');
  await runFromMore(page, 'Merge…');
  await page.getByRole('button', { name: /^Merge Coffee \(2\) with/ }).click();
  await page.getByRole('button', { name: /^Coffee/ }).click();
  await page.getByRole('radio', { name: /^Coffee(?! \(2\))/ }).click();
  await expectAccessible(page);
  await button(page, 'Merge').click();
  await expect(heading(page, 'Coffee')).toBeVisible();
  await expect(group(page, 'Entries')).toContainText(String(entries + 1));

  await runFromMore(page, 'Hide');
  await expect(page.getByText('Coffee is hidden').first()).toBeVisible();
  await backToList();
  await button(page, 'Clear filter').click();
  await expect(page.getByText('9 of 10 trackers · 1 hidden')).toBeVisible();
  await expect(trackerRow(page, 'Coffee')).toBeHidden();
  await button(page, 'Show 1 hidden tracker').click();

  for (const name of ['Coffee', 'Mood']) {
    await openTracker(page, name);
    await runFromMore(page, 'Delete Tracker');
  }
  await expect(page.getByText('7 of 10 trackers')).toBeVisible();
  await page.goto('/deleted');
  await expect(page.getByText(`${entries + 1} entries`)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore Mood').click();
  await expect(button(page, 'Restore Mood')).toBeHidden();
  await button(page, 'Erase Coffee').click();
  await button(dialog(page, 'Erase Coffee?'), 'Erase').click();
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await page.goto('/trackers');
  await expect(page.getByText('8 of 10 trackers')).toBeVisible();
  await expect(trackerRow(page, 'Mood')).toHaveAccessibleName(/of 5/);
});

test('the list beside the detail keeps its focus, order and selection @desktop', async ({ page }) => {
  await openWithSampleData(page, '/trackers');
  await openTracker(page, 'Weight');
  await page.keyboard.press('ArrowDown');
  await expect(heading(page, 'Sleep')).toBeVisible();
  await page.keyboard.press('Alt+ArrowUp');
  await expectAbove(page, 'Sleep', 'Weight');
  await expect(trackerRow(page, 'Sleep')).toBeFocused();
  await expect.poll(() => framesAsked(page)).toBe(0);
  const sleepId = new URL(page.url()).searchParams.get('id');

  const { x, y } = await centreOf(trackerRow(page, 'Mood'));
  await untilLifted(trackerRow(page, 'Mood'), () => page.mouse.down());
  await page.mouse.move(x, y - 70, { steps: 8 });
  await expectAbove(page, 'Mood', 'Vitamins');
  await page.mouse.up();
  await trackerRow(page, 'Water').click({ button: 'right' });
  await chooseFromMenu(page, 'Move to Group', 'New Group…');
  await field(page, 'Group name').fill('Drinks');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Moved Water to Drinks')).toBeVisible();

  await page.goto('/trackers');
  await expect(heading(page, 'Sleep')).toBeVisible();
  await expectAbove(page, 'Mood', 'Vitamins');
  await expectAbove(page, 'Coffee', 'Water');
  await openTracker(page, 'Coffee');
  await page.goto(`/trackers/${sleepId}`);
  await expect(trackerRow(page, 'Sleep')).toHaveAttribute('aria-current', 'true');

  const drinks = page.getByRole('heading', { name: 'Drinks' });
  await drinks.click({ button: 'right' });
  await chooseFromMenu(page, 'Ungroup');
  await expect(page.getByText('Ungrouped Drinks')).toBeVisible();
  await expect(drinks).toBeHidden();
});

test('a failure shows above the sheet or the palette that it came from', async ({ page }) => {
  const failure = page.getByRole('dialog').getByRole('alert').filter({ hasText: 'storage is full' });
  await openWithSampleData(page, '/trackers');
  await setBehaviour(page, 'Disk', 'full');
  await page
    .getByRole('button', { name: /^Edit group/ })
    .first()
    .click();
  await button(page, 'Move down').click();
  await expect(failure).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(page).toHaveURL(/\/trackers/);

  await typeInPalette(page, 'water 2');
  await page.keyboard.press('Enter');
  await expect(failure).toBeInViewport();
  await expect(paletteBox(page)).toHaveValue('water 2');
});

test('holding a row drags it, or opens its menu when let go in place @phone', async ({ page }) => {
  await openWithSampleData(page, '/trackers');
  const touch = await fingerOn(page);
  const hold = async (name) => {
    const point = await centreOf(trackerRow(page, name));
    await untilLifted(trackerRow(page, name), () => touch('touchStart', point));
    return point;
  };

  const { x, y } = await hold('Water');
  for (let moved = 10; moved <= 80; moved += 10) await touch('touchMove', { x, y: y + moved });
  await expectAbove(page, 'Weight', 'Water');
  await touch('touchEnd');

  await hold('Running');
  await touch('touchEnd');
  for (const name of ['Organize', 'Unpin']) await button(page.getByRole('dialog'), name).click();
  await expectAbove(page, 'Sleep', 'Running');
  await page.reload();
  await expectAbove(page, 'Weight', 'Water');
});
