import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { readEncryptedFile } from '../support/encrypted-files';
import { readSyncFile } from '../support/sync-files';
import { connectFolder, savedToFolder } from './support/devices';
import { button, dialog, expect, expectAccessible, field, heading } from './support/test';
import { createTracker } from './support/trackers';
import { test } from './support/two-devices';

const encrypted = (page) => page.getByRole('tabpanel').getByText('This folder is encrypted');
const lockSwitch = (page) => page.getByRole('switch', { name: 'Lock Notchbook' });
const visible = (page, text) => page.getByText(text).filter({ visible: true });

async function saveKey(page) {
  const key = await field(page, 'Sync key').inputValue();
  await button(page, 'I have saved it').click();
  return key;
}

async function enter(input, text) {
  await input.fill(text);
  await input.press('Enter');
}

test('a folder is encrypted, joined with its key, given a new one and made plain again @desktop', async ({ start }) => {
  const folder = test.info().outputPath('Notchbook');
  await mkdir(folder, { recursive: true });
  const namesUnder = async (key) => {
    const files = (await readdir(folder)).filter((name) => name.endsWith('.nbsync'));
    const contents = await Promise.all(files.map((name) => readFile(join(folder, name)).catch(() => null)));
    const opened = contents.map((bytes) => readSyncFile(key ? readEncryptedFile(bytes, [key]) : bytes));
    return [
      ...new Set(opened.flatMap((file) => file?.records ?? []).flatMap(({ fields }) => fields.name ?? [])),
    ].sort();
  };
  const laptop = await start('laptop', '/trackers');
  await createTracker(laptop, 'Pain');
  await connectFolder(laptop, folder);
  await button(laptop, 'Encrypt this folder').click();
  await expect(field(laptop, 'Sync key')).not.toBeEditable();
  await expectAccessible(laptop);
  expect(await namesUnder(null)).toEqual(['Pain']);
  const first = await saveKey(laptop);
  await expect.poll(() => Promise.all([namesUnder(null), namesUnder(first)])).toEqual([[], ['Pain']]);

  const phone = await start('phone', '/trackers');
  await createTracker(phone, 'Tea');
  await connectFolder(phone, folder);
  await enter(field(phone, 'Sync key'), first.toLowerCase().replaceAll(' ', ''));
  await expect(dialog(phone, 'Merge with this folder?')).toContainText('Pain');
  await button(phone, 'Merge and sync').click();
  await expect.poll(() => namesUnder(first)).toEqual(['Pain', 'Tea']);
  await phone.reload();
  await expect(encrypted(phone)).toBeVisible();

  await laptop.getByRole('button', { name: 'Set a new key' }).click();
  const second = await saveKey(laptop);
  await enter(field(phone, 'Sync key'), first);
  await expect(phone.getByText('That key has been replaced')).toBeVisible();
  await expectAccessible(phone);
  await enter(field(phone, 'Sync key'), second);
  await expect(savedToFolder(phone)).toBeVisible();
  await expect.poll(() => Promise.all([namesUnder(first), namesUnder(second)])).toEqual([[], ['Pain', 'Tea']]);

  await laptop.getByRole('button', { name: 'Turn off encryption' }).click();
  await button(dialog(laptop, 'Turn off encryption?'), 'Turn off encryption').click();
  await expect(button(phone, 'Encrypt this folder')).toBeVisible();
  await expect.poll(() => namesUnder(null)).toEqual(['Pain', 'Tea']);
});

test('a PIN guards every way in, slows guessing, and can be forgotten without losing data @desktop', async ({
  page,
}) => {
  const pin = page.getByLabel('PIN', { exact: true });
  const isLocked = () => expect(heading(page, 'Notchbook is locked')).toBeVisible();
  await page.goto('/trackers');
  await createTracker(page, 'Pain');
  await page.goto('/settings/privacy');
  await lockSwitch(page).click();
  await pin.fill('2580');
  await enter(page.getByLabel('Repeat PIN'), '2580');
  await expect(page.getByText('It doesn’t encrypt this device')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/trackers');
  await isLocked();
  await page.keyboard.press('ControlOrMeta+k');
  await page.keyboard.press('Escape');
  await expect(page.getByText('Pain').first()).toBeAttached();
  await expect(visible(page, 'Pain')).toHaveCount(0);
  await expect(page).toHaveTitle('Notchbook');
  await expectAccessible(page);
  await page.goto('/export');
  for (const guess of ['1111', '2222', '3333']) await enter(pin, guess);
  await expect(button(page, 'Unlock')).toBeDisabled();
  await expect(visible(page, 'Pain')).toHaveCount(0);
  await expect(button(page, 'Unlock')).toBeEnabled();
  await enter(pin, '2580');
  await expect(dialog(page, 'Export')).toBeVisible();

  await page.clock.setFixedTime('2027-06-01');
  await page.mouse.move(5, 5);
  await isLocked();
  await expect(visible(page, 'Pain')).toHaveCount(0);
  await button(page, 'Forgot your PIN?').click();
  await button(page, 'Start the wait').click();
  await expect(page.getByText('Someone asked to remove the lock')).toBeVisible();
  await page.clock.setFixedTime('2027-06-02');
  await button(page, 'Remove the lock').click();
  await expect(dialog(page, 'Export')).toContainText('Pain');
});

test('where the browser offers the system’s own check, that unlocks the app @desktop', async ({ page, baseURL }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const options = { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true };
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', { options });
  await page.goto(`${baseURL.replace('127.0.0.1', 'localhost')}/settings/privacy`);
  await lockSwitch(page).click();
  await button(page, 'Use this computer’s sign-in').click();
  await expect(lockSwitch(page)).toBeChecked();
  await page.keyboard.press('ControlOrMeta+Shift+L');
  await expect(heading(page, 'Notchbook is locked')).toBeVisible();
  await button(page, 'Unlock').click();
  await expect(lockSwitch(page)).toBeVisible();
  expect((await session.send('WebAuthn.getCredentials', { authenticatorId })).credentials).toMatchObject([
    { signCount: 2 },
  ]);
});
