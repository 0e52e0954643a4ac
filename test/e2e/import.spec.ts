import { dateCell, workbookOf } from '../support/workbooks';
import { chooseFile } from './support/files';
import { barMenu, menuRow } from './support/menus';
import { button, dialog, expect, expectAccessible, field, test } from './support/test';
import { trackerRow } from './support/tracker-list';

const csv = (text) => ({ name: 'history.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

async function importFromMenu(page, text) {
  await barMenu(page, 'File').click();
  await chooseFile(menuRow(page, 'Import CSV or Excel…'), csv(text));
}

test('Acceptance check 7: CSV import', async ({ page }) => {
  const file = `tracker,timestamp,value
Water,2025-02-27 08:00,2
Water,2025-02-30 08:00,3
Water,2025-03-01 08:00,4
Weight,2025-03-01 07:00,72.4
Weight,2025-03-08 07:00,72.1`;
  const preview = async () => {
    await page.goto('/settings/data');
    await chooseFile(page.getByRole('button', { name: /^Import CSV/ }), csv(file));
  };

  await preview();
  await expect(page.getByText('Line 3', { exact: true })).toBeVisible();
  await expect(page.getByText('“2025-02-30 08:00” isn’t a day on the calendar.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 4 entries').click();
  await expect(page.getByText('Imported 4 entries · 1 skipped')).toBeVisible();
  await expect(trackerRow(page, 'Weight')).toContainText('72.1');

  await preview();
  await expect(page.getByText('4 already here')).toBeVisible();
  await expect(button(page, 'Done')).toBeEnabled();
});

test('a sheet is adjusted in the preview, and one Undo takes it back @desktop', async ({ page }) => {
  await page.goto('/');
  await importFromMenu(page, 'Date;Kilos;Naps;Laps;Place\n03/04/2025;72,4;2;10;Gym\n05/04/2025;72,1;3;12;Home');
  await page.getByRole('radio', { name: /The day comes first/ }).click();
  await expect(page.getByText('Apr 3 – Apr 5, 2025', { exact: true })).toBeVisible();
  await page.getByRole('switch', { name: 'Import Naps' }).click();
  await page.getByRole('button', { name: /^Place Gym/ }).click();
  await dialog(page, 'Read “Place” as').getByText('Note', { exact: true }).click();
  await page.getByRole('button', { name: /^Kilos New/ }).click();
  await field(page, 'Name').fill('Weight');
  await button(page, 'Done').click();
  await button(page, 'Import 4 entries').click();

  await expect(trackerRow(page, 'Weight')).toContainText('72.1 kg');
  await expect(trackerRow(page, 'Laps')).toBeVisible();
  await expect(trackerRow(page, 'Naps')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(page.getByText('Undone: Import 4 Entries')).toBeVisible();
  await expect(trackerRow(page, 'Weight')).toBeHidden();
});

test('a long import leaves the app in use, and Cancel takes it all back @desktop', async ({ page }) => {
  const rows = Array.from(
    { length: 300_000 },
    (_, hour) => `Steps,${new Date(hour * 3_600_000).toISOString()},${hour % 900}`,
  );
  await page.goto('/');
  await importFromMenu(page, ['tracker,timestamp,value', ...rows].join('\n'));
  await button(page, 'Import 300,000 entries').click({ timeout: 60_000 });
  await expect(trackerRow(page, 'Steps')).toBeVisible();
  await button(page.getByRole('region', { name: 'Import' }), 'Cancel').click();
  await expect(page.getByText('Import canceled. Nothing was added.')).toBeVisible({ timeout: 60_000 });
  await expect(trackerRow(page, 'Steps')).toBeHidden();
});

test('a workbook’s sheet is chosen, a guess is corrected, and its rows become a check-in', async ({ page }) => {
  const workbook = workbookOf({
    // Large enough that it would be inflated in a worker, which the page's policy forbids.
    Steps: [
      ['Date', 'Steps'],
      ...Array.from({ length: 8000 }, (_, day) => [{ days: 10_000 + day, style: 1 }, day % 7]),
    ],
    Training: [
      ['Date', 'Day', 'Exercise', 'Duration'],
      [dateCell('2026-10-05'), 'Monday', 'Plank', '1:30'],
      [dateCell('2026-10-06'), 'Tuesday', 'Wall sit', '2:15'],
    ],
  });
  await page.goto('/import');
  await chooseFile(button(page, 'Choose a file'), {
    name: 'fitness.xlsx',
    mimeType: '',
    buffer: Buffer.from(workbook),
  });
  await expect(page.getByText('The sheet Training is left out.')).toBeVisible();

  await page.getByRole('radio', { name: 'Training' }).click();
  await expect(page.getByText('The sheet Steps is left out. The column Day is left out.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Duration New/ })).toContainText('1 h 30 min');
  await page.getByRole('radio', { name: /^Minutes and seconds/ }).click();
  await expect(page.getByRole('button', { name: /^Duration New/ })).toContainText('1 min 30 s');
  await expect(page.getByRole('switch', { name: 'As a new check-in, “Training”' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Import 4 entries').click();
  await expect(page.getByText('Imported 4 entries')).toBeVisible();

  await page.goto('/checkins');
  await expect(page.getByText('Training').first()).toBeVisible();
});
