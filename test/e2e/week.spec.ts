import { mkdir, rename, writeFile } from 'node:fs/promises';

import { makeSyncFile } from '../support/sync-files';
import { connectFolder, launchDevice, savedToFolder } from './support/devices';
import { barMenu, chooseFromMenu } from './support/menus';
import { button, dialog, expect, expectAccessible, field, heading, press, radio, test } from './support/test';

const day = (page, tracker, weekday) => page.getByRole('gridcell', { name: new RegExp(`^${tracker}, ${weekday}`) });
const expectDay = (page, tracker, weekday, words) =>
  expect(day(page, tracker, weekday)).toHaveAccessibleName(new RegExp(`: ${words}$`));

async function addRows(page, ...lines) {
  for (const line of lines) {
    await field(page, 'Add a tracker').fill(line);
    await press(page, 'Enter');
    await expect(field(page, 'Add a tracker')).toHaveValue('');
    await expect(page.getByRole('row', { name: new RegExp(`^${line.match(/\w+/)[0]}`) }).last()).toBeVisible();
  }
}

test('a week is typed, corrected, copied and pasted into the week before @desktop', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/week');
  await addRows(page, 'Water in cups, 8 a day', 'Meditate?');

  await day(page, 'Water', 'Sun').click();
  await press(page, ...'1 0 Tab 8 Tab - Tab 6 Tab Space Tab Space Tab n Tab Space'.split(' '));
  await expectDay(page, 'Meditate', 'Wed', 'Yes');
  await expectDay(page, 'Meditate', 'Tue', 'No');
  await expectDay(page, 'Water', 'Sun', '10 cups, goal met');
  await expectDay(page, 'Water', 'Tue', 'skipped');
  await expect(page.getByRole('row', { name: /^Water/ })).toContainText('24 cupsgoal met on 2 days');

  await press(page, 'ArrowUp', '+', '1', 'ArrowUp');
  await expectDay(page, 'Water', 'Wed', '7 cups, 2 entries');
  await page.keyboard.type('1.5 L');
  await expect(page.getByText('Read as 6.34 cups')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Enter');
  await button(dialog(page, 'This day already has 2 entries'), 'Cancel').click();
  await day(page, 'Water', 'Wed').dblclick();
  await expect(dialog(page, 'Water').getByRole('button', { name: /^Water/ })).toHaveCount(2);
  await press(page, 'Escape');

  await day(page, 'Meditate', 'Tue').click();
  await expectDay(page, 'Meditate', 'Tue', 'Yes');
  await press(page, 'Delete');
  await expectDay(page, 'Meditate', 'Tue', 'empty');

  await day(page, 'Water', 'Sun').dragTo(day(page, 'Meditate', 'Mon'));
  await expect(page.getByText('4 cells · Water 18 cups · Meditate 2 times')).toBeVisible();
  await day(page, 'Water', 'Mon').click({ button: 'right' });
  await chooseFromMenu(page, 'Copy Cells');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('10\t8\nYes\tYes');

  await barMenu(page, 'Go').click();
  await chooseFromMenu(page, 'Previous Week');
  await expectDay(page, 'Water', 'Sun, Oct 18', 'empty');
  await press(page, 'ControlOrMeta+v');
  await expect(dialog(page, 'Paste into the sheet')).toContainText('4 cells will change');
  await press(page, 'Enter');
  await expectDay(page, 'Meditate', 'Mon', 'Yes');
  await press(page, 'ControlOrMeta+z');
  await expectDay(page, 'Meditate', 'Mon', 'empty');
  await expectDay(page, 'Water', 'Sun', 'empty');

  await addRows(page, 'Blood pressure');
  await day(page, 'Blood pressure', 'Mon').click();
  await press(page, 'PageUp', ...'128/82', 'Enter');
  await expectDay(page, 'Blood pressure', 'Mon, Oct 12', '128/82 mmHg');

  await press(page, 'Escape', 'Shift+Tab');
  await expect(radio(page, 'Week')).toBeFocused();
  await radio(page, 'Day').click();
  await expect(heading(page, 'Oct 14')).toBeVisible();
});

test('a right-click leaves a refused draft, and acts on the cell under it @desktop', async ({ page }) => {
  await page.goto('/week');
  await addRows(page, 'Water in cups');
  await day(page, 'Water', 'Sun').click();
  await press(page, '4', 'Tab', 'x', 'Enter');
  await day(page, 'Water', 'Sun').click({ button: 'right' });
  await page.getByRole('menuitem', { name: /^Clear/ }).click();
  await expectDay(page, 'Water', 'Sun', 'empty');
});

test('the last days are ticked one tap each @phone', async ({ page }) => {
  await page.goto('/week');
  await addRows(page, 'Meditate?');
  for (const weekday of ['Sat', 'Tue']) await day(page, 'Meditate', weekday).tap();
  for (const weekday of ['Sat', 'Tue']) await expectDay(page, 'Meditate', weekday, 'Yes');
  await expectAccessible(page);
  await button(page, 'Undo').tap();
  await expectDay(page, 'Meditate', 'Tue', 'empty');
});

test('another device’s tracker arrives above the cell being typed in, which stays open @desktop', async ({
  baseURL,
}, info) => {
  const folder = info.outputPath('Notchbook');
  await mkdir(folder, { recursive: true });
  const { context, page } = await launchDevice(info.outputPath('laptop'), baseURL);
  await connectFolder(page, folder);
  await savedToFolder(page).click();
  await press(page, 'Shift+D');
  await addRows(page, 'Weight in kg');
  await day(page, 'Weight', 'Sun').click();
  await press(page, '8');

  const tea = {
    name: 'Tea',
    kind: 'number',
    group: 'Drinks',
    captureStyle: 'stepper',
    aggregation: 'sum',
    icon: 'cafe',
    color: '#0284c7',
    createdAt: 1,
  };
  await writeFile(info.outputPath('file'), makeSyncFile([['tracker', 'tea', 1, 'tablet', null, null, tea]]));
  await rename(info.outputPath('file'), `${folder}/tablet.nbsync`);
  await expect(day(page, 'Tea', 'Sun')).toBeVisible();
  await press(page, '0', 'ArrowDown');
  await expectDay(page, 'Weight', 'Sun', '80 kg');
  await expect(day(page, 'Weight', 'Sun')).toHaveAttribute('aria-selected', 'true');
  await context.close();
});

test('a preloaded sheet’s first frame has what was logged and hidden since @desktop', async ({ page }) => {
  await page.goto('/week');
  await addRows(page, 'Water in cups', 'Diary pages');
  await page.getByRole('navigation').getByRole('link', { name: 'Trackers' }).click();
  const sheet = page.locator('[role=grid][aria-label^="Week sheet"]');
  await expect(sheet).toBeHidden();
  await expect(sheet).toContainText('Diary');

  await page
    .getByRole('main')
    .getByRole('link', { name: /^Diary/ })
    .click({ button: 'right' });
  await page.getByRole('menuitem', { name: /^Hide/ }).click();
  await press(page, 'ControlOrMeta+k');
  await page.getByRole('combobox').fill('water 417');
  await press(page, 'Enter');
  await expect(page.getByRole('main').getByRole('link', { name: /^Water.*417/ })).toBeVisible();
  // The answers that are kept out of sight catch up a moment after those on show.
  await page.waitForTimeout(1500);

  const firstFrame = sheet.evaluate(async (grid: HTMLElement) => {
    while (!grid.checkVisibility()) await new Promise(requestAnimationFrame);
    return grid.innerText;
  });
  await press(page, 'Shift+D');
  expect(await firstFrame).toContain('417');
  expect(await firstFrame).not.toContain('Diary');
});
