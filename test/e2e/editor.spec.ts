import { option, typeInPalette } from './support/palette';
import { log } from './support/quick-log';
import { button, dialog, expect, expectAccessible, field, radio, test } from './support/test';
import { beginTracker, createTracker, trackAs, typeUnit, unitField } from './support/trackers';

const reading = (page, title) => page.getByRole('radio', { name: new RegExp(`^${title},`) });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function openTracker(page, name) {
  await page.getByRole('main').getByText(name, { exact: true }).first().click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

const edit = (page) =>
  page
    .getByRole('button', { name: /^Edit\b/ })
    .first()
    .click();

test('"Knitting in rows" and Enter make a tracker with its own unit', async ({ page }) => {
  await page.goto('/trackers');
  await button(page, 'New tracker').first().click();
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Knitting in rows');
  await expect(button(page, 'Dismiss New unit: rows')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/\/trackers/);
  await page.reload();
  await openTracker(page, 'Knitting');
  await expect(shown(page, /^Rows$/)).toBeVisible();
});

test('arrow keys choose among a name’s readings in the editor, the palette and a check-in @desktop', async ({
  page,
}) => {
  await page.goto('/trackers');
  await beginTracker(page, 'Guitar');
  await expect(reading(page, 'Time spent')).toBeChecked();
  await page.keyboard.press('ArrowDown');
  await expect(reading(page, 'Done or not')).toBeChecked();
  await reading(page, 'A count').click();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Yes/no')).toBeVisible();

  await typeInPalette(page, 'Piano');
  await expect(option(page, 'Create “Piano”')).toContainText('Time spent · Minutes, with a timer');
  await option(page, 'As: A count').click();
  await expect(shown(page, /^Sessions$/)).toBeVisible();

  await page.goto('/checkins');
  await button(page, 'New check-in').click();
  await field(page, 'Name').fill('Evening');
  await field(page, 'Add a tracker').fill('Mood');
  await page.keyboard.press('ArrowDown');
  await expect(reading(page, 'A scale')).toBeChecked();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(shown(page, /· Number$/)).toBeVisible();
});

test('a count with entries becomes a yes/no after a preview, and Undo brings it back @phone', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Floss times');
  await openTracker(page, 'Floss');
  await log(page, '2');
  await edit(page);
  await trackAs(page, 'Done or not');
  await expect(shown(page, '2 times reads Yes (1 entry)')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await expect(page.getByText('Yes', { exact: true }).visible().first()).toBeVisible();
  await expect(shown(page, '2 times')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(shown(page, '2 times')).toBeVisible();
});

test('the form keeps choices made by hand, shows errors at their fields and guards what was typed @desktop', async ({
  page,
}) => {
  await page.goto('/trackers');
  await button(page, 'New tracker').first().click();
  await button(page, 'More options').click();
  await radio(page, 'Dial').click();
  await field(page, 'Name').fill('Reading pages');
  await expect(unitField(page)).toHaveValue('pages');
  await expect(radio(page, 'Dial')).toBeChecked();
  await button(page, 'Dismiss Unit: pages').click();
  await expect(unitField(page)).toHaveValue('');

  await unitField(page).fill('galones');
  await expect(page.getByRole('option')).toContainText(['gallons (US)', 'gallons (UK)', 'Use “galones” as a unit']);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('option')).toHaveCount(0);
  await unitField(page).fill('poems');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Name')).toHaveValue('');
  await expect(field(page, 'Name')).toBeFocused();
  await expect(button(page, 'poems')).toBeVisible();

  await field(page, 'Name').fill('Pain 0-10');
  await field(page, 'Step').fill('0');
  await button(page, 'More options').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Step')).toBeFocused();
  await expect(field(page, 'Step')).toHaveAccessibleDescription('The step must be greater than 0.');

  await page.setViewportSize({ width: 600, height: 900 });
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Pain 0-10');
  await expect(field(page, 'Step')).toHaveValue('0');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await openTracker(page, 'Reading pages');
  await expect(shown(page, /^Poems$/)).toBeVisible();
});

test('changing the unit of a tracker with entries converts them or keeps their numbers @phone', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Weight in kg');
  await openTracker(page, 'Weight');
  await log(page, '72');

  await edit(page);
  await field(page, 'Name').fill('Weight in boots');
  await button(page, 'Other unit').click();
  await button(page, 'Browse all').click();
  await page.getByRole('combobox', { name: 'Search units' }).fill('libras');
  await expectAccessible(page);
  await page.getByRole('option').first().click();
  await button(page, 'Save').click();
  await expect(shown(page, '72 kg reads 158.7 lb.')).toBeVisible();
  await button(page, 'Convert').click();
  await expect(field(page, 'Name')).toBeHidden();
  await expect(shown(page, 'Weight in boots')).toBeVisible();
  await expect(shown(page, '158.7 lb')).toBeVisible();

  await button(page, 'Back').click();
  await createTracker(page, 'Sewing minutes');
  await openTracker(page, 'Sewing');
  await log(page, '12');
  await edit(page);
  await typeUnit(page, 'seams');
  await button(page, 'Save').click();
  await expect(button(page, 'Keep the numbers')).toBeVisible();
  await expect(button(page, 'Convert')).toHaveCount(0);
  await button(page, 'Keep the numbers').click();
  await expect(field(page, 'Name')).toBeHidden();
  await expect(shown(page, '12 seams')).toBeVisible();
});

test('a custom unit in use can be resized from now on, and not deleted @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Protein in scoops of 30 g');
  await openTracker(page, 'Protein');
  await log(page, '2');

  await page.goto('/settings/units');
  await page.getByRole('button', { name: /scoops.*Used by Protein/ }).click();
  await expect(shown(page, 'It can’t be deleted while it’s used by Protein.')).toBeVisible();
  await expect(button(page, 'Delete unit')).toHaveCount(0);
  await field(page, 'Size (optional)').fill('20');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(dialog(page, 'Change past entries too?'), 'Only from now on').click();
  await expect(shown(page, '20 g · Used by Protein')).toBeVisible();
  await page.goto('/trackers');
  await expect(shown(page, '3 scoops')).toBeVisible();
});
