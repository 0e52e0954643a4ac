import { zipSync } from 'fflate';
import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { offlineReady, test as released } from './support/release';
import { button, dialog, expect, expectAccessible, field, goToSection, test } from './support/test';
import { beginTracker, createTracker } from './support/trackers';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());

async function paste(page, text) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
}

/** Drags a file in from the system, as the browser sees it, onto something that goes at the last moment. */
async function drop(page, path) {
  const underPointer = await page.evaluateHandle(() =>
    Object.assign(document.body.appendChild(document.createElement('div')), { style: 'position: fixed; inset: 0' }),
  );
  const browser = await page.context().newCDPSession(page);
  const drag = { x: 700, y: 400, data: { items: [], files: [resolve(path)], dragOperationsMask: 1 } };
  for (const type of ['dragEnter', 'dragOver']) await browser.send('Input.dispatchDragEvent', { type, ...drag });
  await expect(page.getByText('Drop it anywhere')).toBeVisible();
  await underPointer.evaluate((element) => (element.ondragover = () => element.remove()));
  await browser.send('Input.dispatchDragEvent', { type: 'drop', ...drag });
  await expect(page.getByText('Drop it anywhere')).toBeHidden();
}

test('Acceptance check 8: Car buttons @phone', async ({ page }) => {
  const names = ['Tolls', 'Parking', 'Washes', 'Trips', 'Stops'];
  await page.goto('/trackers');
  for (const name of names) {
    await beginTracker(page, name);
    await page.getByRole('button', { name: /^More options/ }).click();
    await field(page, 'Default value').fill('2');
    await field(page, 'Name').press('Enter');
    await expect(page).not.toHaveURL(/new-tracker/);
  }

  await page.goto('/settings/data');
  for (const name of names.slice(0, 4)) {
    await button(page, 'Add a car button').click();
    await dialog(page, 'Add a car button').getByText(name, { exact: true }).click();
    await expect(button(page, `Remove ${name} from the car`)).toBeVisible();
  }
  await expect(button(page, 'Add a car button')).toBeDisabled();
  await expect(page.getByText('maximum 4')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Remove Parking from the car').click();
  await expect(button(page, 'Add a car button')).toBeEnabled();
});

test('a link only fills in Quick Log, until it carries the secret @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Walk km');
  await page.goto('/settings/links');
  await field(page, 'Value').fill('3');
  await button(page, 'Copy link').click();
  await expect(page.getByText('Link copied', { exact: true })).toBeVisible();
  const plain = await clipboardOf(page);
  await page.getByRole('switch', { name: 'Log without asking' }).click();
  await button(page, 'Copy with secret').click();
  await expect(page.getByText('It logs without asking')).toBeVisible();
  const trusted = await clipboardOf(page);
  await expectAccessible(page);

  await page.goto(trusted);
  await expect(page.getByText('Logged 3 km · Walk')).toBeVisible();
  await expect(page).not.toHaveURL(/#/);
  await page.reload();
  await goToSection(page, 'Dashboard');

  await page.goto(plain);
  await expect(field(page, 'Value')).toHaveValue('3');
  await field(page, 'Value').fill('10');
  await button(page, 'Save').click();
  await goToSection(page, 'Trackers');
  await expect(page.getByText('13 km').filter({ visible: true }).first()).toBeVisible();

  await page.goto('/settings/links');
  await button(page, 'Replace secret').click();
  await button(dialog(page, 'Replace the secret?'), 'Replace secret').click();
  await expect(page.getByText('Secret replaced')).toBeVisible();
  await page.goto(trusted);
  await button(dialog(page, 'This link wasn’t logged'), 'Review the entry').click();
  await expect(field(page, 'Value')).toHaveValue('3');
});

test('what is dropped or pasted opens where it belongs @desktop', async ({ page }, info) => {
  await page.goto('/trackers');
  await createTracker(page, 'Walk km');

  await drop(page, 'public/icons/classic/192.png');
  await dialog(page, 'Log to which tracker?').getByText('Walk').click();
  await field(page, 'Value').fill('2');
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Logged 2 km · Walk')).toBeVisible();

  const opens = async (text) => {
    await expect(page.getByRole('dialog').getByText(text).first()).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  await expect(page.getByRole('dialog')).toBeHidden();
  await paste(page, 'https://example.org/route');
  await opens('example.org');
  await paste(page, 'Date\tPages\n2026-03-01\t12\n2026-03-02\t30');
  await opens('Import 2 entries');
  await drop(page, 'test/fixtures/checkin-v1.notchbook');
  await opens('Café run');

  const zip = info.outputPath('other.zip');
  await writeFile(zip, zipSync({ 'notes.txt': new Uint8Array(1) }));
  await drop(page, zip);
  await opens('This isn’t a Notchbook backup');
});

released('the share target brings a photo and a link to Quick Log, once @desktop', async ({ page }) => {
  await page.goto('/');
  await offlineReady(page);
  await page.evaluate(async () => {
    const body = new FormData();
    body.set('url', 'https://example.org/route');
    body.set('files', await (await fetch('/icons/classic/192.png')).blob(), 'view.png');
    await fetch('/share-target', { method: 'POST', body });
  });
  await expect(dialog(page, 'Log to which tracker?')).toContainText(/1 photo.*example\.org/);
  expect(await page.evaluate(async () => (await (await caches.open('notchbook.shares')).keys()).length)).toBe(0);
});

test('a tracker picked for the car asks for its default, and then becomes a button @phone', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Tolls');
  await page.goto('/settings/data');
  await button(page, 'Add a car button').click();
  await dialog(page, 'Add a car button').getByText('Tolls', { exact: true }).click();
  await expect(field(page, 'Default value')).toBeFocused();
  await expect(field(page, 'Default value')).toBeInViewport();
  await page.keyboard.type('2\n');
  await expect(button(page, 'Remove Tolls from the car')).toBeVisible();
});
