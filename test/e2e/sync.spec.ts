import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { editedLine, makeSyncFile } from '../support/sync-files';
import { connectFolder, savedToFolder } from './support/devices';
import { runInPalette } from './support/palette';
import { button, cell, dialog, expect, expectAccessible, field } from './support/test';
import { openTracker, trackerRow } from './support/tracker-list';
import { createTracker } from './support/trackers';
import { test } from './support/two-devices';

const WATER = {
  name: 'Water',
  kind: 'number',
  captureStyle: 'stepper',
  aggregation: 'sum',
  icon: 'water',
  color: '#0284c7',
  createdAt: 1,
};

/** A real directory that holds something else already, and the folder that the app should use inside it. */
async function makeDrive() {
  const drive = test.info().outputPath('Drive');
  await mkdir(join(drive, 'Photos'), { recursive: true });
  return { drive, folder: join(drive, 'Notchbook') };
}

/** Another device's file arrives whole. */
async function deliver(drive, folder, lines) {
  const name = `tablet-${randomUUID()}.nbsync`;
  await writeFile(join(drive, name), makeSyncFile(lines));
  await rename(join(drive, name), join(folder, name));
}

const status = (page, words) => page.getByRole('link', { name: `Sync: ${words}` });
const entryRow = (page, value) => page.getByRole('button', { name: new RegExp(`^(?!Log).*\\b${value}`) });

async function log(page, value) {
  await button(page, 'Log').first().click();
  await field(page, 'Value').fill(value);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a laptop and a phone stay in step through edits, a spell offline and a restart @desktop', async ({ start }) => {
  test.slow();
  const { drive, folder } = await makeDrive();
  const laptop = await start('laptop', '/trackers');
  let phone = await start('phone', '/trackers');

  await test.step('one picks the drive and the other the folder inside it', async () => {
    await expect(status(laptop, 'Sync is off')).toBeVisible();
    await createTracker(laptop, 'Weight in kg');
    await status(laptop, 'Only on this device').click();
    await connectFolder(laptop, drive);
    await expect(savedToFolder(laptop)).toBeVisible();
    await laptop.goBack();

    await button(phone, 'I already use Notchbook').click();
    await connectFolder(phone, folder);
    await expect(field(phone, 'Device name')).toHaveValue('Computer (2)');
    await field(phone, 'Device name').fill('Pocket');
    await field(phone, 'Device name').blur();
    await expect(status(laptop, 'Saved to folder, Pocket')).toBeVisible();
    await button(phone, 'Back').click();
    await openTracker(phone, 'Weight');
  });

  await test.step('entries cross without a refresh', async () => {
    await log(laptop, '70');
    await log(phone, '80');
    await expect(cell(laptop, '80 kg')).toBeVisible();
    await expect(entryRow(phone, '70 kg')).toBeVisible();
  });

  await test.step('an edit that arrives under a draft leaves it alone, and saving keeps both', async () => {
    await entryRow(phone, '70 kg').click();
    await field(phone, 'Note (optional)').fill('after a run');
    await cell(laptop, '70 kg').dblclick();
    await field(laptop, 'Value').fill('71');
    await laptop.keyboard.press('Enter');
    await expect(phone.getByText('71 kg').first()).toBeAttached();
    await expect(field(phone, 'Note (optional)')).toBeFocused();
    await button(phone, 'Save').click();
    await expect(laptop.getByRole('row', { name: /71 kg.*after a run/ })).toBeVisible();
  });

  await test.step('what is done offline waits, across a restart, and goes out on returning', async () => {
    await rename(folder, `${folder} away`);
    await laptop.context().setOffline(true);
    await cell(laptop, '80 kg').click();
    await laptop.keyboard.press('Delete');
    await expect(cell(laptop, '80 kg')).toBeHidden();
    await expect(status(laptop, 'The folder is missing')).toBeVisible();
    await log(phone, '90');
    await expect(entryRow(phone, '90 kg')).toBeVisible();

    await phone.context().close();
    phone = await start('phone', '/settings/sync');
    await expect(phone.getByText('1 change is waiting to be saved to the folder')).toBeVisible();
    await expectAccessible(phone);
    await phone.goto('/trackers');
    await openTracker(phone, 'Weight');
    await expect(entryRow(phone, '80 kg')).toBeVisible();

    await rename(`${folder} away`, folder);
    await laptop.context().setOffline(false);
    await expect(cell(laptop, '90 kg')).toBeVisible({ timeout: 45_000 });
    await expect(entryRow(phone, '80 kg')).toBeHidden();
  });
});

test('joining offers to merge twins and reports odd files, and disconnecting keeps everything @desktop', async ({
  start,
}) => {
  const { drive, folder } = await makeDrive();
  await mkdir(folder);
  await writeFile(join(folder, 'tablet.nbsync'), makeSyncFile([['tracker', 'w', 1, 'other', null, null, WATER]]));
  await writeFile(join(folder, 'later.nbsync'), makeSyncFile([], { version: 3 }));
  await writeFile(join(folder, 'notes.txt'), 'milk');

  const laptop = await start('laptop', '/trackers');
  await createTracker(laptop, 'Water');
  await status(laptop, 'Only on this device').click();
  await expect(laptop.getByText('as private as the folder')).toBeVisible();
  await expectAccessible(laptop);
  await connectFolder(laptop, drive);
  await button(laptop, 'Merge and sync').click();
  await expect(laptop.getByRole('heading', { name: 'Update Notchbook' })).toBeVisible();
  for (const text of ['Tablet', 'notes.txt', 'Not a Notchbook file'])
    await expect(laptop.getByRole('tabpanel').getByText(text, { exact: true })).toBeVisible();
  await expectAccessible(laptop);

  await button(laptop, 'Merge Water and Water (2)').click();
  await expect(laptop).toHaveURL(/\/merge\?a=w&b=/);
  await laptop.keyboard.press('Escape');

  // A file may be half written now, and the day's backup may yet follow.
  const files = (await readdir(folder)).filter((name) => !name.endsWith('.crswap'));
  await button(laptop, 'Disconnect').click();
  await button(dialog(laptop, 'Stop syncing this device?'), 'Disconnect').click();
  await expect(button(laptop, 'Choose folder')).toBeVisible();
  await laptop.goto('/trackers');
  await expect(status(laptop, 'Only on this device')).toBeVisible();
  await expect(laptop.getByText('2 of 10 trackers')).toBeVisible();
  expect(await readdir(folder)).toEqual(expect.arrayContaining(files));

  await runInPalette(laptop, 'merge twin');
  await button(dialog(laptop, 'Merge trackers'), 'Merge').click();
  await expect(laptop.getByText('1 of 10 trackers')).toBeVisible();
});

test('a tracker that another device deletes and brings back keeps its keys and its Quick Log @desktop', async ({
  start,
}) => {
  const { drive, folder } = await makeDrive();
  let stamp = 0;
  const send = (deleted) =>
    deliver(drive, folder, [['tracker', 'w', ++stamp, 'other', deleted ? stamp : null, null, WATER]]);
  await mkdir(folder);
  await send(false);
  const laptop = await start('laptop', '/trackers');
  await createTracker(laptop, 'Tea');
  await status(laptop, 'Only on this device').click();
  await connectFolder(laptop, drive);
  await button(laptop, 'Merge and sync').click();
  await expect(savedToFolder(laptop)).toBeVisible();
  await laptop.goBack();
  await openTracker(laptop, 'Water');
  const arrives = expect.configure({ timeout: 45_000 });
  test.slow();

  await send(true);
  await arrives(laptop.getByText('This tracker was deleted')).toBeVisible();
  await send(false);
  await arrives(trackerRow(laptop, 'Water')).toBeFocused();

  await laptop.keyboard.press('l');
  const refusal = dialog(laptop, 'Water').getByText('That tracker was deleted.');
  await field(laptop, 'Value').fill('2');
  await send(true);
  await arrives(refusal).toBeVisible();
  await laptop.keyboard.press('Enter');
  await send(false);
  await arrives(refusal).toBeHidden();
});

test('a value that lost can be taken instead, and what is deleted elsewhere can be restored @desktop', async ({
  start,
}) => {
  const { drive, folder } = await makeDrive();
  await mkdir(folder);
  const at = Date.now() - 60_000;
  const line = (type, id, fields) => [type, id, at, 'other', null, null, fields];
  const weight = line('tracker', 'w', { ...WATER, name: 'Weight', unitId: 'kg' });
  const entry = line('entry', 'e', {
    trackerId: 'w',
    at,
    utcOffset: 0,
    value: 70,
    unitId: 'kg',
    writtenAt: at,
    origin: 'app',
  });
  const send = (...lines) => deliver(drive, folder, lines);
  await send(weight, entry);
  const laptop = await start('laptop', '/trackers');
  await status(laptop, 'Sync is off').click();
  await connectFolder(laptop, drive);
  await expect(savedToFolder(laptop)).toBeVisible();
  await laptop.goBack();
  await openTracker(laptop, 'Weight');

  await test.step('both correct one entry', async () => {
    await cell(laptop, '70 kg').dblclick();
    await field(laptop, 'Value').fill('71');
    await laptop.keyboard.press('Enter');
    await expect(cell(laptop, '71 kg')).toBeVisible();
    await send(editedLine(entry, 'other', at + 1, { value: 72 }));
    await status(laptop, 'Saved to folder, 1 change to review').click();
    for (const text of ['Now: 71 kg', 'Not used: 72 kg', 'Changed on Tablet'])
      await expect(laptop.getByText(text)).toBeVisible();
    await expectAccessible(laptop);
    await button(laptop, 'Use this instead: 72 kg').click();
    await expect(laptop.getByRole('heading', { name: 'Changes to review' })).toBeHidden();
    await laptop.goBack();
  });

  await test.step('the row being edited is deleted, and Restore keeps what was typed', async () => {
    await cell(laptop, '72 kg').dblclick();
    await field(laptop, 'Value').fill('73');
    await send(editedLine(entry, 'other', at + 2, { deletedAt: at }));
    await expect(laptop.getByText('The entry you were editing was deleted')).toBeVisible();
    await button(laptop, 'Restore entry').click();
    await expect(cell(laptop, '73 kg')).toBeVisible();
  });

  await test.step('its tracker is deleted', async () => {
    await status(laptop, 'Saved to folder').click();
    await send(editedLine(weight, 'other', at + 3, { deletedAt: at }));
    await expect(laptop.getByText('with entries that you just logged here')).toBeVisible();
    await button(laptop, 'Restore Weight').click();
    await laptop.goBack();
    await expect(cell(laptop, '73 kg')).toBeVisible();
  });
});

test('a browser without folder access says where sync works @phone', async ({ page }) => {
  await page.addInitScript(() => delete window.showDirectoryPicker);
  await page.goto('/settings/sync');
  await expect(page.getByText('This browser can’t open folders')).toBeVisible();
  await expect(button(page, 'Choose folder')).toBeHidden();
});
