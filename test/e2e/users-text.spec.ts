import { download } from './support/files';
import { barMenu, chooseFromMenu } from './support/menus';
import { option, runInPalette, typeInPalette } from './support/palette';
import { button, expect, field, test } from './support/test';
import { createTracker, trackAs, typeUnit } from './support/trackers';

const NAME = `<b>"Tea"</b> {{value}} $t(common.yes) 🍵`;
const NOTE = `=1+1 50%_ '); DROP TABLE entries;-- <img src=x>`;
const [WATER, CUPS] = ['מים', 'כוסות'];

/** These words of a one-line text, as the eye meets them from the left. */
const fromTheLeft = (text, words) =>
  text.evaluate(({ firstChild: node }, words) => {
    const leftOf = (word) => {
      const range = new Range();
      range.setStart(node, node.data.indexOf(word));
      range.setEnd(node, range.startOffset + word.length);
      return range.getBoundingClientRect().left;
    };
    return words.sort((a, b) => leftOf(a) - leftOf(b));
  }, words);

test('markup, SQL, formulas and right-to-left words stay text @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, `${NAME} in cups`);
  await runInPalette(page, `${NAME} 2 ${NOTE}`);
  await expect(page.getByText(`Logged 2 cups · ${NAME}`, { exact: true })).toBeVisible();

  await button(page, 'New tracker').click();
  await field(page, 'Name').fill(WATER);
  await trackAs(page, 'A count');
  await typeUnit(page, CUPS);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { level: 1, name: WATER })).toBeVisible();
  await runInPalette(page, `${WATER} 3 with 500 ml`);
  await button(page, 'Log').click();
  const words = ['Last', '3', CUPS, '·', 'PM'];
  expect(await fromTheLeft(page.getByRole('dialog').getByText('Last: '), words)).toEqual(words);
  await field(page, 'Value').press('Escape');

  await typeInPalette(page, '50%_');
  await expect(option(page, NOTE)).toBeVisible();
  await expect(option(page, '500 ml')).toHaveCount(0);
  await page.keyboard.press('Escape');

  await barMenu(page, 'Go').click();
  await chooseFromMenu(page, 'Tracker', NAME);
  await expect(page.getByRole('gridcell', { name: NOTE, exact: true })).toBeVisible();
  await button(page, 'More').click();
  await chooseFromMenu(page, 'Export Tracker…');
  await page.getByRole('radio', { name: 'CSV' }).click();
  const saved = await download(button(page, 'Export CSV'));
  expect(saved.name).toMatch(/^b Tea b {{value}} \$t\(common\.yes\) .* 2026-10-28\.csv$/);
  expect(String(saved.buffer)).toContain(`'${NOTE}`);
});
