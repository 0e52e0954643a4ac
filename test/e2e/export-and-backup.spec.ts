import { extractText } from 'unpdf';

import { openWithSampleData } from './support/dev-panel';
import { chooseFile, download } from './support/files';
import { barMenu, chooseFromMenu, menuRow } from './support/menus';
import { runInPalette } from './support/palette';
import { button, dialog, expect, expectAccessible, test } from './support/test';
import { createTracker } from './support/trackers';

async function fromFileMenu(page, name) {
  await barMenu(page, 'File').click();
  await chooseFromMenu(page, name);
}

/** Prints the previewed report, and gives the text of each page. */
async function printReport(page, path) {
  const printer = await page.context().newPage();
  await printer.setContent(await page.getByTitle('PDF report').getAttribute('srcdoc'));
  const pdf = await printer.pdf({ path, preferCSSPageSize: true });
  await printer.close();
  return (await extractText(new Uint8Array(pdf))).text;
}

test('Acceptance check 12: Export @desktop', async ({ page }, info) => {
  await page.goto('/trackers');
  await createTracker(page, 'Widgets');
  for (const value of [2, 4, 6]) await runInPalette(page, `widgets ${value}`);
  await fromFileMenu(page, 'Export PDF Report…');
  await expect(dialog(page, 'Export')).toContainText('1 tracker · 3 entries');
  await expectAccessible(page);
  await button(page, 'Preview report').click();

  const report = page.getByTitle('PDF report').contentFrame();
  await expect(report.getByRole('definition')).toHaveText(['3', '4 widgets', '2–6 widgets', '12 widgets']);
  expect(await printReport(page, info.outputPath('report.pdf'))).toEqual([
    expect.stringMatching(/^Widgets\s[^]*?Count\s3\sAverage\s4 widgets\sRange\s2–6 widgets\sTotal\s12[^]*Page 1 of 1/),
  ]);
  const fonts = () => [...document.fonts].map(({ family, status }) => `${family} ${status}`);
  await expect.poll(() => report.getByRole('main').evaluate(fonts)).toEqual(['Inter loaded']);

  const printing = await page.getByTitle('PDF report').evaluateHandle(({ contentWindow }) => ({
    begun: new Promise((resolve) => contentWindow.addEventListener('beforeprint', () => resolve(document.title))),
  }));
  await button(page, 'Save as PDF').click();
  expect(await printing.evaluate(({ begun }) => begun)).toMatch(/^Widgets \d{4}-\d\d-\d\d$/);
});

test('Acceptance check 9: Restore @phone', async ({ page }) => {
  await page.goto('/trackers');
  await createTracker(page, 'Widgets');
  await page.goto('/settings/data');
  const backup = await download(page.getByRole('button', { name: /^Back up now/ }));
  await page.getByRole('button', { name: /^Restore a backup/ }).click();
  await chooseFile(button(page, 'Choose a file'), {
    ...backup,
    buffer: backup.buffer.subarray(0, backup.buffer.length / 2),
  });
  await expect(dialog(page, 'This backup wasn’t restored').getByRole('alert')).toContainText('it was cut short');
  await expectAccessible(page);

  // The whole backup finds no difference, so the data is as it was.
  await button(page, 'Choose another backup').click();
  await chooseFile(button(page, 'Choose a file'), backup);
  await expect(dialog(page, 'Nothing to bring back')).toContainText('Everything in this backup is already here.');
  await page.goto('/trackers');
  await expect(page.getByRole('main').getByText('Widgets', { exact: true })).toBeVisible();
});

test('everything is exported, backed up, replaced and brought back @desktop', async ({ page }, info) => {
  await openWithSampleData(page, '/trackers');
  const exportCsv = async () => {
    await fromFileMenu(page, 'Export CSV…');
    const { buffer } = await download(button(page, 'Export CSV'));
    await expect(dialog(page, 'Export')).toBeHidden();
    return String(buffer);
  };
  const before = await exportCsv();
  expect(before).toMatch(/^Water,[\d :-]+,\d+,cups,/m);
  await barMenu(page, 'File').click();
  const backup = await download(menuRow(page, 'Back Up Now'));
  await createTracker(page, 'Widgets');
  await runInPalette(page, 'widgets 7');

  await fromFileMenu(page, 'Restore a Backup…');
  await chooseFile(button(page, 'Choose a file'), backup);
  await page.getByRole('radio', { name: 'Replace everything' }).click();
  await expect(dialog(page, 'Restore this backup?')).toContainText('1 tracker (Widgets) · 1 entry');
  await expectAccessible(page);
  await button(page, 'Replace and restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(await exportCsv()).toBe(before);

  await fromFileMenu(page, 'Restore a Backup…');
  await dialog(page, 'Restore a backup')
    .getByRole('button', { name: /^(Today|Yesterday), / })
    .click();
  await button(dialog(page, 'Restore this backup?'), 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();

  await fromFileMenu(page, 'Export PDF Report…');
  await page.getByRole('radio', { name: '30 days' }).click();
  await button(page, 'Preview report').click();
  const pages = await printReport(page, info.outputPath('report.pdf'));
  expect(pages[0]).toMatch(/Widgets +1 +7 widgets +7 widgets/);
  expect(pages.map((text) => text.match(/Page \d+ of \d+/g))).toEqual(
    pages.map((_, index) => [`Page ${index + 1} of ${pages.length}`]),
  );
});
