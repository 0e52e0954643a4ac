import { readFileSync } from 'node:fs';

import { chooseFile, download } from './support/files';
import { button, dialog, expect, expectAccessible, field, test } from './support/test';
import { openTracker } from './support/tracker-list';
import { createTracker } from './support/trackers';

const GEOTAGGED = 'test/fixtures/geotagged.jpg';

test.use({
  permissions: ['microphone'],
  launchOptions: [
    ({ launchOptions }, run) =>
      run({ ...launchOptions, args: [...launchOptions.args, '--use-fake-device-for-media-stream'] }),
    { scope: 'worker' },
  ],
});

const storedMedia = (page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('media');
    return Array.fromAsync(folder.values(), async (handle) => (await handle.getFile()).text());
  });

const spoilVoiceNotes = (page, content) =>
  page.evaluate(async (content) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('media');
    for (const handle of await Array.fromAsync(folder.values())) {
      if ((await (await handle.getFile()).text()).startsWith('RIFF'))
        await new Blob([content]).stream().pipeTo(await handle.createWritable());
    }
  }, content);

function hand(page, way, name, bytes) {
  return page.evaluate(
    ([way, name, bytes]) => {
      const carried = new DataTransfer();
      carried.items.add(new File([new Uint8Array(bytes)], name));
      const init = { bubbles: true, cancelable: true, dataTransfer: carried, clipboardData: carried };
      document.activeElement.dispatchEvent(way === 'drop' ? new DragEvent(way, init) : new ClipboardEvent(way, init));
    },
    [way, name, bytes],
  );
}

test('a photo, a voice note and a link are saved with an entry, and the photo loses its place @phone', async ({
  page,
}) => {
  await page.goto('/trackers');
  await createTracker(page, 'Walk km');
  await openTracker(page, 'Walk');
  await button(page, 'Log').first().click();
  await field(page, 'Value').fill('4');

  await chooseFile(button(page, 'Photo'), GEOTAGGED);
  await expect(button(page, 'View photo 1')).toBeVisible();
  await hand(page, 'drop', 'poster.png', 25_000_001);
  await expect(page.getByRole('alert')).toContainText('“poster.png” is over the limit of 25 MB');
  await hand(page, 'drop', 'notes.txt', [104, 105]);
  await expect(page.getByRole('alert')).toContainText('“notes.txt” isn’t a picture');

  await button(page, 'Text').click();
  await field(page, 'Text or link').fill('https://example.com/route');
  await button(page, 'Attach').click();

  // Saving ends a recording and keeps it.
  await button(page, 'Voice').click();
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/\/log\//);

  await page.reload();
  await page.getByRole('button', { name: /^4 km, .*Photo, Voice note, Link$/ }).click();
  await expect(page.getByRole('link', { name: /^example\.com/ })).toBeVisible();
  await expect(page).toHaveURL(/\/entries\//);
  const entryAddress = page.url();
  await Promise.all([
    page.waitForFunction(() => /0:\d\d \/ 0:\d\d/.test(document.body.textContent)),
    button(page, 'Play voice note').click(),
  ]);
  await expectAccessible(page);
  await button(page, 'View photo 1').click();
  // The file lies on its side, and only a tag said which way is up.
  await expect(dialog(page, 'Photo 1 of 1').getByRole('img')).toHaveJSProperty('naturalWidth', 160);
  await page.keyboard.press('Escape');
  const files = await storedMedia(page);
  expect(files.map((file) => /JFIF|WAVE/.exec(file)[0]).sort()).toEqual(['JFIF', 'WAVE']);
  expect(files.find((file) => file.includes('JFIF'))).not.toMatch(/Exif|GPSLatitude/);

  // A photo that is never saved leaves no file behind, whether its form is discarded or the app is closed.
  const discard = () =>
    button(page, 'Back')
      .click()
      .then(() => button(page, 'Discard').click());
  page.on('dialog', (leaving) => leaving.accept());
  for (const abandon of [() => page.reload(), discard]) {
    await expect(button(page, 'View photo 1')).toBeVisible();
    await hand(page, 'paste', 'image.jpg', [...readFileSync('dev/sample/coffee.jpg')]);
    await expect(button(page, 'View photo 2')).toBeVisible();
    await abandon();
    await expect(async () => expect(await storedMedia(page)).toHaveLength(2)).toPass({ timeout: 30_000 });
  }

  await test.step('a voice note that the browser cannot play can be saved instead', async () => {
    await spoilVoiceNotes(page, 'an unknown codec');
    await page.goto(entryAddress);
    await expect(page.getByText('Can’t play this voice note')).toBeVisible();
    const saved = await download(button(page, 'Save voice note as a file'));
    expect([saved.name, String(saved.buffer)]).toEqual(['Voice note.wav', 'an unknown codec']);
  });
});
