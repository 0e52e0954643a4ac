import { openWithSampleData } from './support/dev-panel';
import { fingerOn, untilLifted } from './support/dragging';
import { download } from './support/files';
import { chooseFromMenu } from './support/menus';
import { button, dialog, expect, expectAccessible, goToSection, group, test } from './support/test';
import { createTracker } from './support/trackers';

const insideCard = (page, name) => group(page, name).locator('> *');
const opener = (page, name) => page.getByRole('link', { name: `Open ${name}`, exact: true });
const ON_HEADER = { x: 70, y: 30 };

/** The cards' names as the eye reads them. */
const order = (page) =>
  page.locator('[data-item=onCard]').evaluateAll((cards) =>
    cards
      .map((element) => ({ name: element.ariaLabel, box: element.getBoundingClientRect() }))
      .sort((a, b) => Math.round(a.box.top - b.box.top) || a.box.left - b.box.left)
      .map(({ name }) => name),
  );
const expectFirst = (page, ...names) =>
  expect.poll(async () => (await order(page)).slice(0, names.length)).toEqual(names);

async function headerOf(page, name) {
  await group(page, name).hover({ position: ON_HEADER, trial: true });
  const { x, y } = await group(page, name).boundingBox();
  return { x: x + ON_HEADER.x, y: y + ON_HEADER.y };
}

const pressUntilGone = (locator) =>
  locator.evaluate(async (element) => {
    while (element.isConnected) {
      element.click();
      await new Promise((resume) => setTimeout(resume));
    }
  });

test('a first card is added from its preview, logs in place and opens its tracker', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Water 8 cups a day');
  await goToSection(page, 'Dashboard');
  await expect(group(page, 'Today')).toContainText('0 of 8 cups');
  await opener(page, 'Today').press('Delete');
  await expect(page.getByRole('heading', { name: 'Add your first card.' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add Logging streak').click();
  await expect(group(page, 'Logging streak')).toContainText('Start a streak');

  await button(page, 'Add card').click();
  await dialog(page, 'Add card').getByRole('radio', { name: 'Water' }).click();
  await expect(button(page, 'Add Water, Summary')).toContainText('0of 8 cups');
  await expectAccessible(page);
  await pressUntilGone(button(page, 'Add Water, Summary'));

  const logCup = group(page, 'Water, Summary').getByRole('button', { name: /^Log .*Water$/ });
  await logCup.click();
  await expect(group(page, 'Water, Summary')).toContainText('1of 8 cups');
  await logCup.click();
  await expect(group(page, 'Water, Summary')).toContainText('2of 8 cups');
  await expect(group(page, 'Logging streak')).toContainText('1-day streak');
  expect(await order(page)).toEqual(['Logging streak', 'Water, Summary']);
  await opener(page, 'Water, Summary').click();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('2 cups');
});

test('cards are arranged by mouse, keyboard and right-click, and stay that way @desktop', async ({ page }) => {
  await openWithSampleData(page);
  await expect(group(page, 'Running, Map').getByRole('img', { name: /^Map of Running, All time/ })).toBeVisible();
  await expectAccessible(page);

  const [from, to] = [await headerOf(page, 'Knitting, Summary'), await headerOf(page, 'Water, Summary')];
  await page.mouse.move(from.x, from.y);
  await untilLifted(insideCard(page, 'Knitting, Summary'), () => page.mouse.down());
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await expect.poll(async () => (await group(page, 'Water, Summary').boundingBox()).x).toBeGreaterThan(to.x);
  await page.mouse.up();
  await expect(page.getByText('Card moved to place 2 of 11')).toBeVisible();

  await opener(page, 'Knitting, Summary').press('Alt+ArrowUp');
  await expectFirst(page, 'Knitting, Summary', 'Logging streak', 'Water, Summary');
  await page.keyboard.press('Delete');
  await expect(group(page, 'Knitting, Summary')).toBeHidden();
  await button(page, 'Undo').click();

  await opener(page, 'Weight, Trend').click({ button: 'right', position: ON_HEADER });
  await chooseFromMenu(page, 'Card Period', 'All Time');
  await opener(page, 'Weight, Trend').click({ button: 'right', position: ON_HEADER });
  await chooseFromMenu(page, 'Chart Type', 'Distribution');
  await expect(group(page, 'Weight, Distribution')).toBeVisible();

  await page.reload();
  await expectFirst(page, 'Knitting, Summary', 'Logging streak', 'Water, Summary');
  await expect(group(page, 'Weight, Distribution')).toContainText('All time');
});

test('a held card can be dragged, or let go for its menu @phone', async ({ page }) => {
  await openWithSampleData(page);
  const touch = await fingerOn(page);

  const [from, to] = [await headerOf(page, 'Knitting, Summary'), await headerOf(page, 'Water, Summary')];
  await untilLifted(insideCard(page, 'Knitting, Summary'), () => touch('touchStart', from));
  for (let x = from.x; x > to.x; x -= 15) await touch('touchMove', { x, y: from.y });
  await expect.poll(async () => (await group(page, 'Water, Summary').boundingBox()).x).toBeGreaterThan(to.x);
  await touch('touchEnd');
  await expect(page.getByText('Card moved to place 2 of 11')).toBeVisible();

  const water = await headerOf(page, 'Water, Summary');
  await untilLifted(insideCard(page, 'Water, Summary'), () => touch('touchStart', water));
  await touch('touchEnd');
  await chooseFromMenu(page, 'Remove Card');
  await expectFirst(page, 'Logging streak', 'Knitting, Summary', 'Water, Trend');
  const widthOf = async (name) => Math.round((await group(page, name).boundingBox()).width);
  await expect.poll(() => widthOf('Knitting, Summary')).toBe(await widthOf('Logging streak'));
});

test('the dashboard is saved, and a card copied, as an image @desktop', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openWithSampleData(page);
  await opener(page, 'Water, Summary').click({ button: 'right' });
  await chooseFromMenu(page, 'Copy as Image');
  await expect(page.getByText('Image copied')).toBeVisible();
  const copiedWidth = await page.evaluate(async () => {
    const [item] = await navigator.clipboard.read();
    return (await createImageBitmap(await item.getType('image/png'))).width;
  });
  expect(copiedWidth).toBe(976);

  await button(page, 'Share as image').click();
  await expect(dialog(page, 'Share as image').getByRole('img', { name: 'Image of Dashboard' })).toBeAttached();
  await expectAccessible(page);
  const saved = await download(button(page, 'Save image'));
  expect(saved.name).toMatch(/^Dashboard \d{4}-\d\d-\d\d\.png$/);
  // At two pixels a point, and with the cards that were scrolled out of the window.
  const height = saved.buffer.readUInt32BE(20);
  expect(height).toBeGreaterThan(2 * page.viewportSize().height);
});
