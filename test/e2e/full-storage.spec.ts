import { chooseFile } from './support/files';
import { button, expect, field, goToSection, test } from './support/test';
import { createTracker } from './support/trackers';

/** Lets the database's worker write so many more times, and then has the browser refuse. */
function leaveRoomFor(page, writes) {
  return page.workers()[0].evaluate((room) => {
    const { prototype } = FileSystemSyncAccessHandle;
    self.realWrite ??= prototype.write;
    prototype.write = function (...args) {
      if (room-- <= 0) throw new DOMException('No space', 'QuotaExceededError');
      return self.realWrite.apply(this, args);
    };
  }, writes);
}

// The worker also leaves each refusal unhandled once, as an error with no text.
test.use({ expectedErrors: /^$/ });

const saysFull = (page) => page.getByText(/storage is full/);

test('wherever storage runs out in a save, the entry is kept once or refused @desktop', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Knitting in rows');
  await button(page, 'Log').click();
  let room = 0;
  do {
    await field(page, 'Value').fill(String(++room));
    await expect(saysFull(page)).toBeHidden();
    await leaveRoomFor(page, room);
    await field(page, 'Value').press('Enter');
    await expect(saysFull(page).or(page.getByText(/^Logged ./))).toBeVisible();
  } while (await saysFull(page).isVisible());
  expect(room).toBeGreaterThan(8);

  await expect(page).not.toHaveURL(/\/log\//);
  await page.reload();
  await expect(page.getByText('1 entry', { exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText(String(room));
});

test('an import that finds storage full keeps its choices for the next try @desktop', async ({ page }) => {
  const preview = async () => {
    await goToSection(page, 'Settings');
    await page.getByRole('tab', { name: 'Data' }).click();
    const buffer = Buffer.from('Date,Tea,Naps\n2025-04-13,2,1');
    await chooseFile(page.getByRole('button', { name: /^Import CSV/ }), {
      name: 'history.csv',
      mimeType: 'text/csv',
      buffer,
    });
  };
  await page.goto('/trackers');
  await preview();
  await page.getByRole('switch', { name: 'Import Naps' }).click();
  await expect(button(page, 'Import 1 entry')).toBeEnabled();
  await leaveRoomFor(page, 0);
  await button(page, 'Import 1 entry').click();
  await expect(saysFull(page)).toBeVisible();

  await leaveRoomFor(page, Infinity);
  await preview();
  await button(page, 'Import 1 entry').click();
  await expect(page.getByText('Imported 1 entry')).toBeVisible();
});
