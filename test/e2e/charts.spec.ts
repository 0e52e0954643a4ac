import { openWithSampleData } from './support/dev-panel';
import { fingerOn } from './support/dragging';
import { log } from './support/quick-log';
import { button, dialog, expect, expectAccessible, goToSection, radio, test } from './support/test';
import { openTracker } from './support/tracker-list';
import { createTracker } from './support/trackers';

const chart = (page, name) => page.getByRole('slider', { name });

async function choose(page, label, name) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await button(dialog(page, label), name).click();
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2026-10-28T22:00:00-04:00'));

test('Acceptance check 11: Screen reader', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Weight in kg');
  await openTracker(page, 'Weight');
  for (const [date, value] of [
    [26, '74'],
    [27, '71.5'],
    [28, '72.4'],
  ]) {
    await page.clock.setSystemTime(`2026-10-${date}T08:00:00-04:00`);
    await log(page, value);
  }

  await page.goto('/charts?type=trend&period=month');
  await chart(page, 'Trend').focus();
  await expect(page.locator(':focus')).toHaveAccessibleName(
    'Trend of Weight, October 2026. Minimum 71.5 kg, maximum 74 kg, latest 72.4 kg. ' +
      'Daily average in kilograms. Axis starts at 71 kg.',
  );
  await page.keyboard.press('End');
  await page.keyboard.press('ArrowLeft');
  await expect(chart(page, 'Trend')).toHaveAttribute('aria-valuetext', 'Tue, Oct 27 · 71.5 kg');
  await expectAccessible(page);

  await button(page, 'Show as table').click();
  await button(page, 'Next rows').click();
  await button(page, 'Next rows').click();
  await expect(page.getByRole('row', { name: 'Oct 26' }).getByRole('cell')).toHaveText('74 kg');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Mon, Oct 26' }).click();
  await expect(page).toHaveURL(/trackers.*from=20752&to=20752/);
});

test('the chosen chart lives in the address and is remembered @desktop', async ({ page }) => {
  await openWithSampleData(page, '/charts');
  await choose(page, 'Tracker', 'Sleep');
  await radio(page, 'Year').click();
  for (const type of ['Streak', 'Distribution', 'Heatmap']) {
    await radio(page, type).click();
    await expect(chart(page, `${type} of Sleep, 2026`)).toBeVisible();
  }
  await radio(page, 'Comparison').click();
  await choose(page, 'Compare with', 'Mood');
  await radio(page, 'Same day').click();
  await expect(page.getByText(/^On days when Sleep is higher, Mood tends to be higher\. .* paired days/)).toBeVisible();

  await button(page, 'Previous year').click();
  await expect(page).toHaveURL(/shift=-1/);
  await page.reload();
  await expect(chart(page, 'Sleep compared with Mood, 2025')).toBeVisible();
  await page.goto('/trackers');
  await goToSection(page, 'Charts');
  await chart(page, 'Sleep compared with Mood, 2026').click();
  await expect(page).toHaveURL(/trackers.*from=(\d+)&to=\1/);
});

test('a finger scrubs sideways, and still scrolls the page @phone', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 700 });
  await openWithSampleData(page, '/charts?type=trend&period=week&shift=-1');
  const trend = chart(page, 'Trend of Water');
  const touch = await fingerOn(page);
  async function drag(right, down) {
    const { x, y } = await trend.boundingBox();
    for (let step = 0; step <= 10; step++) {
      await touch(step ? 'touchMove' : 'touchStart', {
        x: x + 50 + (right * step) / 10,
        y: y + 60 + (down * step) / 10,
      });
    }
    await touch('touchEnd');
  }

  const { y: top } = await trend.boundingBox();
  await drag(260, 4);
  await expect(page.getByRole('button', { name: 'Open entries: Sat, Oct 24' })).toBeVisible();
  await drag(0, -80);
  await expect.poll(async () => (await trend.boundingBox()).y).toBeLessThan(top);

  await trend.tap({ position: { x: 50, y: 100 } });
  await page.getByRole('button', { name: 'Open entries: Sun, Oct 18' }).tap();
  await expect(page).toHaveURL(/trackers.*from=20744&to=20744/);
  await expect(page.getByRole('heading', { name: 'Sun, Oct 18' })).toBeInViewport();
  await page.getByRole('button', { name: /^Only Oct 18/ }).tap();
  await expect(page.getByRole('slider')).toBeVisible();
});
