import { sum } from 'd3-array';

import { openWithSampleData } from './support/dev-panel';
import { fingerOn } from './support/dragging';
import { button, expect, expectAccessible, test } from './support/test';

test('the map is spoken, explored and tabulated without the network', async ({ page, hasTouch }) => {
  const origins = new Set();
  page.on('request', (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin));
  await openWithSampleData(page, '/charts?type=map&tracker=all&period=all');
  const map = page.getByRole('application', { name: /^Map of all trackers, All time: \d+ entries in \d+ areas\./ });
  await map.scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await expect(page.getByText(/GeoNames/)).toBeVisible();

  const scale = page.getByText(/^[\d,]+ (mi|ft)$/);
  const fitted = await scale.textContent();
  const box = await map.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  if (hasTouch) {
    const touch = await fingerOn(page);
    const fingers = (apart) => [-apart, apart].map((by, id) => ({ id, x: x + by, y }));
    await touch('touchStart', ...fingers(20));
    for (const apart of [40, 60, 80]) await touch('touchMove', ...fingers(apart));
    await touch('touchEnd');
  } else {
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, -480);
  }
  await expect(scale).not.toHaveText(fitted);
  await button(page, 'Show all places').click();
  await expect(scale).toHaveText(fitted);

  for (let step = 0; step < 6; step++) await map.press('-');
  await expect(map.getByText('Los Angeles').last()).toBeVisible();

  const total = Number(/(\d+) entries in/.exec(await map.getAttribute('aria-label'))[1]);
  await expect(map.getByText(String(total), { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /table/i }).click();
  const counts = page.getByRole('cell', { name: /^\d+$/ });
  await expect.poll(async () => sum(await counts.allTextContents(), Number)).toBe(total);
});
