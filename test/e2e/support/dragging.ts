import { expect } from './test';

/** A row or card grows a little once it has been held long enough to drag. */
export async function untilLifted(row, press) {
  // A new list stands still for a moment, until the gesture library takes it over.
  await expect
    .poll(() => row.evaluate((element) => element.closest('[style*="touch-action"]:not(:has(main))') !== null))
    .toBe(true);
  const frame = row.locator('..');
  const { width } = await frame.boundingBox();
  await press();
  await expect.poll(async () => (await frame.boundingBox()).width).toBeGreaterThan(width + 1);
}

/** Gives `touch(type, ...points)`, which can hold and move where Playwright only taps. */
export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  return (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
}
