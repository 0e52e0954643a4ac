import { RELEASE_FOLDER } from '../../scripts/release-build';
import { addressOf, serve } from '../../scripts/serve';
import { runInPalette } from './support/palette';
import { button, dialog, expect, group, test } from './support/test';
import { createTracker } from './support/trackers';

test('the release works behind COOP and COEP in a browser with no folders, and offers a backup @desktop', async ({
  page,
}) => {
  const server = await serve(RELEASE_FOLDER, 0);
  server.unref().prependListener('request', (_, response) => {
    response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
    response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp');
  });
  await page.addInitScript('delete window.showDirectoryPicker');
  await page.goto(`${addressOf(server)}/trackers`);
  expect(await page.evaluate('crossOriginIsolated')).toBe(true);

  await createTracker(page, 'Tea in cups');
  await expect(page.getByRole('link', { name: /No sync in this browser/ })).toBeVisible();
  const offer = group(page, 'No automatic backup');
  await runInPalette(page, 'tea 1');
  await expect(offer).toBeHidden();
  await runInPalette(page, 'tea 2 oct 22');
  await page.reload();
  await expect(page.getByRole('banner').filter({ has: offer })).toBeVisible();
  await page.setViewportSize({ width: 700, height: 800 });
  await expect(page.getByRole('main').filter({ has: offer })).toBeVisible();

  await button(offer, 'Protect my data…').click();
  await expect(dialog(page, 'Keep a copy of your data')).toContainText('Everything else works.');
  const [backup] = await Promise.all([page.waitForEvent('download'), button(page, 'Save one backup now').click()]);
  expect(backup.suggestedFilename()).toBe('notchbook-backup-2026-10-28.zip');
  await expect(offer).toBeHidden();
});
