import { offlineReady, test as released } from './support/release';
import { button, dialog, expect, field, test } from './support/test';
import { createTracker } from './support/trackers';

function noteDrawnText() {
  const { prototype } = CanvasRenderingContext2D;
  const { fillText } = prototype;
  window.drawn = [];
  prototype.fillText = function (text, ...place) {
    window.drawn.push({ text, place, direction: this.direction });
    fillText.call(this, text, ...place);
  };
}

test('a shared image draws Arabic words whole, with their brackets turned @desktop', async ({ page }) => {
  await page.addInitScript(noteDrawnText);
  await page.goto('/new-tracker');
  await field(page, 'Name').fill('الماء (بارد) and [tea] too');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { level: 1, name: 'الماء' })).toBeVisible();
  await button(page, 'Share as image').click();
  await expect(dialog(page, 'Share as image')).toBeVisible();
  expect(await page.evaluate(() => window.drawn.map(({ text, direction }) => `${text} ${direction}`))).toEqual(
    expect.arrayContaining(['الماء ltr', '( rtl', ') rtl', '[ ltr', '] ltr']),
  );
});

released.describe(() => {
  released.use({ expectedErrors: /Failed to load resource/ });

  released('a shared image is laid out the same offline @desktop', async ({ page, context }) => {
    await page.addInitScript(noteDrawnText);
    await page.goto('/trackers');
    await createTracker(page, 'Knitting in rows');
    await offlineReady(page);
    const share = async ({ offline }) => {
      await context.setOffline(offline);
      await page.reload();
      await button(page, 'Share list as image').click();
      await expect(dialog(page, 'Share as image').getByRole('img', { name: /^Image of/ })).toBeAttached();
      return page.evaluate(() => window.drawn);
    };
    // Offline first, while the browser's own cache can't help.
    const drawnOffline = await share({ offline: true });
    expect(drawnOffline).not.toEqual([]);
    expect(drawnOffline).toEqual(await share({ offline: false }));
  });
});
