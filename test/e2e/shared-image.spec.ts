import { button, dialog, expect, field, test } from './support/test';

test('a shared image draws Arabic words whole, with their brackets turned @desktop', async ({ page }) => {
  await page.addInitScript(() => {
    const { prototype } = CanvasRenderingContext2D;
    const { fillText } = prototype;
    window.drawn = [];
    prototype.fillText = function (text, ...place) {
      window.drawn.push(`${text} ${this.direction}`);
      fillText.call(this, text, ...place);
    };
  });
  await page.goto('/new-tracker');
  await field(page, 'Name').fill('الماء (بارد) and [tea] too');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { level: 1, name: 'الماء' })).toBeVisible();
  await button(page, 'Share as image').click();
  await expect(dialog(page, 'Share as image')).toBeVisible();
  expect(await page.evaluate(() => window.drawn)).toEqual(
    expect.arrayContaining(['الماء ltr', '( rtl', ') rtl', '[ ltr', '] ltr']),
  );
});
