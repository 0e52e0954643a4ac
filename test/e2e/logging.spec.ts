import { chromium } from '@playwright/test';

import { setBehaviour } from './support/dev-panel';
import { log, openQuickLog } from './support/quick-log';
import { startAtNoon } from './support/same-day';
import { button, dialog, expect, expectAccessible, field, goToSection, radio, test, watchErrors } from './support/test';
import { openTracker } from './support/tracker-list';
import { beginTracker, createTracker, trackAs, typeUnit } from './support/trackers';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();

async function startWith(page, ...lines) {
  await page.goto('/trackers');
  for (const line of lines) await createTracker(page, line);
}

test('a new user counts rows of knitting, and finds them after restarting the browser', async ({ baseURL }, info) => {
  const { launchOptions, contextOptions, viewport, hasTouch, isMobile, locale, timezoneId } = info.project.use;
  const options = { ...launchOptions, ...contextOptions, viewport, hasTouch, isMobile, locale, timezoneId, baseURL };
  const errors = [];
  const began = Date.now();
  const visit = async (steps) => {
    const browser = await chromium.launchPersistentContext(info.outputPath('profile'), options);
    try {
      await startAtNoon(browser, began);
      const [page] = browser.pages();
      watchErrors(page, errors);
      await page.goto('/');
      await steps(page);
      await expect(radio(page, 'Week')).toBeChecked();
      for (const text of ['42 rows', '30 rows', '12 rows'])
        await expect(shown(page.getByRole('main'), text)).toBeVisible();
    } finally {
      await browser.close();
    }
  };
  const openKnitting = async (page) => {
    await goToSection(page, 'Trackers');
    await openTracker(page, 'Knitting');
  };

  await visit(async (page) => {
    await button(page, 'Create a tracker').click();
    await field(page, 'Name').fill('Knitting');
    await typeUnit(page, 'rows');
    await button(page, 'Save').click();
    await openKnitting(page);
    await log(page, '12');
    await log(page, '30');
    await radio(page, 'Week').click();
  });
  await visit(openKnitting);
  expect(errors).toEqual([]);
});

test('a refused value, a full disk and leaving by mistake lose nothing that was typed @phone', async ({ page }) => {
  await startWith(page, 'Pain 0-10');
  await openTracker(page, 'Pain');
  await setBehaviour(page, 'Disk', 'full');
  await openQuickLog(page);
  await field(page, 'Note (optional)').fill('aura first');
  for (const [typed, reason] of [
    ['abc', '“abc” isn’t a number.'],
    ['11', 'Enter a value from 0 to 10.'],
    ['7 1/2', 'storage is full'],
  ]) {
    await field(page, 'Value').fill(typed);
    await button(page, 'Save').click();
    await expect(dialog(page, 'Pain').getByRole('alert')).toContainText(reason);
    await expect(field(page, 'Value')).toHaveValue(typed);
  }
  await expectAccessible(page);

  await button(dialog(page, 'Pain'), 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(shown(page, 'Read as 7.5')).toBeVisible();
  await expect(field(page, 'Note (optional)')).toHaveValue('aura first');
  await button(dialog(page, 'Pain'), 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a measured tally is logged, corrected, deleted and brought back @phone', async ({ page }) => {
  await startWith(page, 'Water ml');
  await openTracker(page, 'Water');
  await openQuickLog(page);
  await field(page, 'Value').fill('');
  for (const key of ['Add 250 ml', 'Add 500 ml', 'Add 750 ml', 'Take back the last tap']) await button(page, key).tap();
  await expect(field(page, 'Value')).toHaveValue('750');
  await button(page, 'Change the time: Now').tap();
  await page.getByLabel('Time', { exact: true }).fill('00:00');
  await button(page, 'Save').tap();

  const entry = (value) => page.getByRole('button', { name: new RegExp(`${value}.*12:00\\sAM|12:00\\sAM.*${value}`) });
  await entry('750 ml').tap();
  await expect(shown(page, 'Logged in the app')).toBeVisible();
  await field(page, 'Value').fill('0.5 l');
  await expectAccessible(page);
  await button(page, 'Save').tap();
  await entry('500 ml').tap();
  await expect(field(page, 'Value')).toHaveValue('0.5 L');
  await expect(shown(page, 'Read as 500 ml')).toBeVisible();
  await button(page, 'Delete entry').tap();
  await expect(shown(page, 'Entry deleted')).toBeVisible();
  await expect(entry('500 ml')).toBeHidden();
  await button(page, 'Undo').tap();
  await expect(entry('500 ml')).toBeVisible();
});

test('the dial takes typing, keys, the wheel and a turn of the mouse @desktop', async ({ page }) => {
  await startWith(page, 'Weight in kg');
  await openQuickLog(page);
  await page.keyboard.type('72\n');
  await expect(shown(page, 'Logged 72 kg · Weight')).toBeVisible();

  await openQuickLog(page);
  const [value, dial] = [field(page, 'Value'), page.getByRole('slider', { name: 'Dial' })];
  await page.keyboard.press('ArrowUp');
  await expect(value).toHaveValue('72.1');
  await dial.press('PageDown');
  await expect(dial).toHaveAttribute('aria-valuetext', '71.1 kg');

  const { x, y, width } = await dial.boundingBox();
  await page.mouse.move(x + width / 2, y + 12);
  await page.mouse.wheel(0, -100);
  await expect(value).toHaveValue('71.2');
  await page.mouse.down();
  await page.mouse.move(x + width - 12, y + width / 2, { steps: 12 });
  await expect(value).toHaveValue('72.7');
  await page.mouse.up();
  await expectAccessible(page);
  await value.fill('160 lb');
  await value.press('Enter');
  await expect(shown(page, 'Logged 72.57 kg · Weight')).toBeVisible();

  // Typing replaces the value that the dial starts at.
  await openQuickLog(page);
  await page.keyboard.type('73.45\n');
  await expect(shown(page, 'Logged 73.45 kg · Weight')).toBeVisible();
});

test('a meter shows its rise, and a lower reading asks whether it was reset @desktop', async ({ page }) => {
  await startWith(page, 'Odometer km');
  await log(page, '5000');
  await openQuickLog(page);
  await button(page, 'Add 1 km').hover();
  await page.mouse.down();
  await expect.poll(async () => Number(await field(page, 'Value').inputValue())).toBeGreaterThan(5003);
  await page.mouse.up();
  await field(page, 'Value').fill('5420');
  await expect(shown(page, '+420 km since 5,000 km')).toBeVisible();

  await field(page, 'Value').fill('12');
  await button(page, 'Save').click();
  await button(dialog(page, 'Was the meter reset?'), 'No, correct it').click();
  await expect(field(page, 'Value')).toHaveValue('12');
  await button(page, 'Save').click();
  await button(page, 'Yes, start from here').click();
  await expect(shown(page, 'Logged 12 km · Odometer')).toBeVisible();
});

test('every other kind of tracker is logged from the keyboard @desktop', async ({ page }) => {
  await startWith(page);
  for (const [line, kind, keys, notice] of [
    ['Took meds?', 'Done or not', ['n'], /^Logged No/],
    ['Mood 5 stars', 'A rating', ['3', 'ArrowRight'], /^Logged 4 of 5/],
    ['Trigger: stress, wine, light', 'A choice', ['w'], /^Logged wine/i],
    ['Outfit', 'A color', [...'teal', 'Shift+Tab', 'ArrowLeft'], /^Logged Green/],
    ['Wall', 'A color', [...'#f80'], /^Logged #FF8800/],
    ['Diary', 'A note', [...'Hi'], /^Logged a note/],
  ] as const) {
    await beginTracker(page, line);
    await trackAs(page, kind);
    await button(page, 'Save').click();
    await expect(page.getByRole('main').getByRole('heading', { name: line.slice(0, 4) })).toBeVisible();
    await openQuickLog(page);
    for (const key of keys) await page.keyboard.press(key);
    await expectAccessible(page);
    await page.keyboard.press('Enter');
    await expect(shown(page, notice)).toBeVisible();
  }
});
