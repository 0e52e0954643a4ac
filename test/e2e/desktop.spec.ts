import { openWithSampleData } from './support/dev-panel';
import { fingerOn } from './support/dragging';
import { barMenu, chooseFromMenu, menuRow } from './support/menus';
import { runInPalette } from './support/palette';
import {
  button,
  cell,
  dialog,
  expect,
  expectAccessible,
  field,
  goToSection,
  heading,
  press,
  test,
} from './support/test';
import { trackerRow } from './support/tracker-list';
import { createTracker } from './support/trackers';

const MOD = 'ControlOrMeta';

const sidebar = (page) => page.getByRole('navigation');
const sidebarLink = (page, name) => sidebar(page).getByRole('link', { name });
const divider = (page, name) => page.getByRole('separator', { name });

async function start(page, path) {
  await page.goto(path);
  await expect(page.getByRole('menubar')).toBeVisible();
}

test('a day’s work needs no mouse @desktop', async ({ page }) => {
  const grid = page.getByRole('grid', { name: 'Knitting entries' });
  const submit = async (key = 'Enter') => {
    await press(page, key);
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  const typeInto = async (box, text) => {
    await expect(box).toBeFocused();
    await page.keyboard.type(text);
  };
  const find = async (key, text, answer) => {
    await press(page, key);
    await typeInto(page.getByRole('combobox'), text);
    await expect(page.getByRole('option', { name: answer, selected: true })).toBeVisible();
    await submit();
  };

  await start(page, '/');
  await press(page, `${MOD}+2`);
  await expect(heading(page, 'Trackers')).toBeVisible();
  for (const line of ['Water in cups', 'Knitting in rows']) {
    await press(page, 'n');
    await typeInto(field(page, 'Name'), line);
    await submit(`${MOD}+Enter`);
  }
  await expect(page).toHaveTitle('Knitting · Notchbook');

  await press(page, 'l');
  await typeInto(field(page, 'Value'), '12');
  await submit();
  await find(`${MOD}+k`, 'knitting 3', 'Log 3 rows to Knitting');
  await expect(cell(grid, '3 rows')).toBeVisible();

  await press(page, 'k');
  await expect(heading(page, 'Water')).toBeVisible();
  await press(page, 'j');
  await expect(trackerRow(page, 'Knitting')).toBeFocused();
  await expect(cell(grid, '3 rows')).toBeVisible();
  await press(page, 'ArrowRight');
  await expect(grid.getByRole('row', { selected: true })).toHaveCount(1);
  await press(page, 'e');
  await typeInto(field(page, 'Value'), '30');
  await press(page, 'Enter');
  await expect(cell(grid, '30 rows')).toBeVisible();
  await expect(grid).toBeFocused();

  await press(page, `${MOD}+a`);
  await expect(grid.getByRole('row', { selected: true })).toHaveCount(2);
  await press(page, 'Delete');
  await expect(grid).toBeHidden();
  // One press too many must not reach the tracker.
  await press(page, 'Delete', 'F10', 'ArrowRight');
  await expect(barMenu(page, 'Edit')).toBeFocused();
  await press(page, 'ArrowDown');
  await expect(menuRow(page, 'Undo Delete 2 Entries')).toBeFocused();
  await expect(menuRow(page, 'Redo')).toBeDisabled();
  await press(page, 'Enter');
  await expect(cell(grid, '30 rows')).toBeVisible();
  await press(page, `${MOD}+z`);
  await expect(cell(grid, '3 rows')).toBeVisible();
  await press(page, `${MOD}+Shift+z`);
  await expect(trackerRow(page, 'Knitting')).toHaveAccessibleName(/42 rows/);

  await press(page, 'y');
  await expect(page.getByRole('radio', { name: 'Year' })).toBeChecked();
  await press(page, '<');
  await expect(grid).toBeHidden();
  await press(page, '>');
  await expect(cell(grid, '12 rows')).toBeVisible();

  // A Spanish keyboard's "/" is Shift+7.
  await page.dispatchEvent('body', 'keydown', { key: '/', code: 'Digit7', shiftKey: true });
  await expect(page.getByRole('combobox')).toBeFocused();
  await submit('Escape');
  await find('/', 'wat', /^Water/);
  await expect(page).toHaveTitle('Water · Notchbook');
});

test('menus act on what was right-clicked, else on what has focus, and give focus back @desktop', async ({ page }) => {
  await openWithSampleData(page, '/charts');
  await sidebarLink(page, 'Settings').press('Enter');
  await expect(heading(page, 'Settings')).toBeFocused();
  await barMenu(page, 'Tracker').click();
  await expect(menuRow(page, 'Log…')).toBeDisabled();
  await expect(page.getByRole('menu').locator('[aria-disabled=true]')).toHaveCount(3);
  await barMenu(page, 'View').hover();
  await expect(menuRow(page, 'By Week')).toBeChecked();
  await expectAccessible(page);
  await barMenu(page, 'Go').hover();
  await chooseFromMenu(page, 'Tracker', 'Weight');
  await expect(heading(page, 'Weight')).toBeVisible();

  await trackerRow(page, 'Sleep').click({ button: 'right' });
  await menuRow(page, 'Move to Group').click();
  await expect(menuRow(page, 'Health')).toBeChecked();
  await expectAccessible(page);
  await chooseFromMenu(page, 'Pin');
  await expect(sidebarLink(page, /^Sleep: \d/)).toBeVisible();
  await expect(heading(page, 'Weight')).toBeVisible();

  // Focus goes where the selection does.
  await trackerRow(page, 'Water').click();
  await barMenu(page, 'Go').click();
  await chooseFromMenu(page, 'Tracker', 'Sleep');
  await expect(trackerRow(page, 'Sleep')).toBeFocused();

  await press(page, 'Shift+F10');
  await expect(menuRow(page, 'Log…')).toBeFocused();
  await press(page, 'Enter');
  await expect(page.getByRole('dialog', { name: /Sleep/ })).toBeVisible();
  await press(page, ...Array(25).fill('Tab'));
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await press(page, 'Escape');
  await expect(trackerRow(page, 'Sleep')).toBeFocused();

  await barMenu(page, 'Tracker').click();
  await chooseFromMenu(page, 'Delete Tracker');
  await expect(trackerRow(page, 'Sleep')).toBeHidden();
  await expect(trackerRow(page, 'Running')).toBeFocused();

  await press(page, `${MOD}+1`);
  await page.getByRole('link', { name: 'Open Water, Trend' }).press('Enter');
  await expect(heading(page, 'Water')).toBeVisible();

  // In a short window a menu scrolls.
  await page.setViewportSize({ width: 1440, height: 420 });
  await barMenu(page, 'View').press('ArrowDown');
  await expect(menuRow(page, 'By Week')).toBeFocused();
  await press(page, 'End');
  await expect(menuRow(page, 'Full Sidebar')).toBeInViewport();
  await expectAccessible(page);
});

test('keys pressed while the app loads are kept, pause in dialogs, and can be turned off @desktop', async ({
  page,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/deferred-parts/, (route) => held.then(() => route.continue()));
  await start(page, '/trackers');
  const plain = await barMenu(page, 'Help').boundingBox();
  await page.keyboard.type('nYoga');
  release();
  await expect(field(page, 'Name')).toHaveValue('Yoga');
  await press(page, 'Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await runInPalette(page, 'yoga 20');
  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
  expect(await barMenu(page, 'Help').boundingBox()).toEqual(plain);

  await page.keyboard.type('/may');
  await expect(page.getByRole('combobox')).toHaveValue('may');
  await press(page, ...Array(3).fill(`${MOD}+z`));
  await expect(page.getByRole('combobox')).toHaveValue('');
  await press(page, 'Escape');
  await expect(heading(page, 'Yoga')).toBeVisible();

  await press(page, 'Shift+?');
  const sheet = dialog(page, 'Keyboard shortcuts');
  await expect(sheet.getByText('By Month')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'm', `${MOD}+1`);
  await sheet.getByRole('switch', { name: 'Single-key shortcuts' }).click();
  await expect(sheet.getByText('By Month')).toBeHidden();
  await press(page, 'Escape');
  await expect(sheet).toBeHidden();
  await press(page, 'y', `${MOD}+b`);
  await button(page, 'Unfold sidebar').hover();
  await expect(page.getByRole('tooltip', { includeHidden: true })).toHaveText(/Unfold sidebar(Ctrl |⌘)B/);
  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
});

test('keys typed while a dialog opens or saves reach what they were meant for @desktop', async ({ page }) => {
  await start(page, '/trackers');
  await page.keyboard.type('nWater in cups');
  await expect(field(page, 'Name')).toHaveValue('Water in cups');
  await page.keyboard.type('\nnKnitting in rows');
  await expect(field(page, 'Name')).toHaveValue('Knitting in rows');
  await press(page, 'Enter');
  await expect(page).toHaveTitle('Knitting · Notchbook');

  await page.keyboard.type('l12');
  await expect(field(page, 'Value')).toHaveValue('12');
  await press(page, 'Enter', `${MOD}+k`);
  await page.keyboard.type('knitting 3');
  await expect(page.getByRole('combobox')).toHaveValue('knitting 3');
  await press(page, 'Enter', `${MOD}+k`);
  await page.keyboard.type('water 2');
  await expect(page.getByRole('combobox')).toHaveValue('water 2');
  await press(page, 'Enter');
  await expect(trackerRow(page, 'Knitting')).toHaveAccessibleName(/15 rows/);
  await expect(trackerRow(page, 'Water')).toHaveAccessibleName(/2 cups/);

  await page.keyboard.type('l1');
  await expect(field(page, 'Value')).toHaveValue('1');
  await page.keyboard.type('\nk');
  await expect(page).toHaveTitle('Water · Notchbook');

  // In a narrow window the form is a page.
  await page.setViewportSize({ width: 500, height: 800 });
  await expect(page.getByRole('menubar')).toBeHidden();
  await page.keyboard.type('nYoga');
  await expect(field(page, 'Name')).toHaveValue('Yoga');
  await page.keyboard.type('\n/wat');
  await expect(page.getByRole('combobox')).toHaveValue('wat');
});

test('panes and place survive a restart, a link wins, and screens never pile up @desktop', async ({
  page,
  context,
}) => {
  await openWithSampleData(page, '/trackers');
  await page.setViewportSize({ width: 1000, height: 800 });
  const mounted = [];
  for (const name of ['Water', 'Weight', 'Settings', 'Running', 'Recently Deleted', 'Weight']) {
    await (name === 'Recently Deleted' ? goToSection(page, name) : sidebarLink(page, name).click());
    await expect(heading(page, name)).toBeVisible();
    // Today and the week sheet may be preloaded, and are then not displayed at all.
    mounted.push(await page.locator('.scene:not([style*="display: none"]) h1').count());
  }
  expect(mounted).toEqual(mounted.map(() => 2));

  await page.setViewportSize({ width: 1440, height: 900 });
  await button(sidebar(page), 'Everyday').click();
  await sidebarLink(page, 'Coffee').click();
  await expect(heading(page, 'Coffee')).toBeVisible();
  const { x, width } = await divider(page, 'List width').boundingBox();
  await page.mouse.move(x + width / 2, 400);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 60, 400, { steps: 3 });
  await page.mouse.up();
  await divider(page, 'Sidebar width').press('ArrowRight');
  await page.close();

  const next = await context.newPage();
  await next.goto('/');
  await expect(heading(next, 'Coffee')).toBeVisible();
  await expect(next).toHaveURL(/\/trackers/);
  await expect(sidebarLink(next, 'Coffee')).toBeVisible();
  await expect(divider(next, 'List width')).toHaveAttribute('aria-valuenow', '432');
  await expect(divider(next, 'Sidebar width')).toHaveAttribute('aria-valuenow', '252');
  await next.close();

  const linked = await context.newPage();
  await linked.goto('/charts');
  await expect(heading(linked, 'Charts')).toBeVisible();
});

test('a dialog opened by a link closes to its own place, and pins have their own order @desktop', async ({ page }) => {
  for (const name of ['Tea', 'Jam']) {
    await page.goto(`/new-tracker?line=${name}`);
    await button(page, 'Save').click();
    await expect(heading(page, name)).toBeVisible();
    await expect(page).toHaveURL(/\/trackers\?id=/);
    await press(page, 'p');
    await expect(sidebarLink(page, name)).toBeVisible();
  }
  const topOf = async (row) => (await row.boundingBox()).y;
  const jamIsFirst = async (rowOf) => (await topOf(rowOf(page, 'Jam'))) < (await topOf(rowOf(page, 'Tea')));
  await sidebarLink(page, 'Jam').press('Alt+ArrowUp');
  await expect.poll(() => jamIsFirst(sidebarLink)).toBe(true);
  expect(await jamIsFirst(trackerRow)).toBe(false);
});

test('at 200% zoom, where a form is a page, it still answers a dialog’s keys @desktop', async ({ page }) => {
  await page.setViewportSize({ width: 720, height: 450 });
  await page.goto('/trackers');
  await expect(heading(page, 'Trackers')).toBeVisible();
  await press(page, 'n');
  await field(page, 'Name').press('Escape');
  await expect(field(page, 'Name')).toBeHidden();
  await press(page, 'n');
  await field(page, 'Name').fill('Water in cups');
  await button(page, 'Save').focus();
  await press(page, '/', `${MOD}+Enter`);
  await expect(trackerRow(page, 'Water')).toBeVisible();
});

test('the search button logs, and holding an entry opens its menu @phone', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Water in cups');
  await button(page, 'Search').click();
  await page.getByRole('combobox').fill('water 2');
  await page.getByRole('option', { name: 'Log 2 cups to Water' }).click();
  await trackerRow(page, 'Water').click();

  const entry = page.getByRole('button', { name: /^2 cups, / });
  await entry.scrollIntoViewIfNeeded();
  const { x, y } = await entry.boundingBox();
  const touch = await fingerOn(page);
  await touch('touchStart', { x: x + 10, y: y + 20 });
  await expect(dialog(page, 'Entry')).toBeVisible();
  await touch('touchEnd');
  await expectAccessible(page);
  await chooseFromMenu(page, 'Delete Entry');
  await expect(
    page
      .getByText(/^No entries/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});
