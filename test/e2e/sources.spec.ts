import { startWebServer } from '../support/web-server';
import { setBehaviour } from './support/dev-panel';
import { test as releaseTest } from './support/release';
import { button, dialog, expect, expectAccessible, field, test } from './support/test';

const offer = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const sourceCard = (page) => page.getByRole('group', { name: 'Source', exact: true });

test('steps are asked for, filled in, and use the free try only once connected @phone', async ({ page }) => {
  await page.goto('/sources');
  await setBehaviour(page, 'Sources', 'refuse');
  await expectAccessible(page);
  await offer(page, 'Steps').click();
  await button(page, 'Connect').click();
  await expect(page.getByText('Allow access to Health?')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('isn’t allowed to read this');
  await expect(page.getByText('Connecting this uses your one free try.')).toBeVisible();

  await setBehaviour(page, 'Sources', 'allow');
  await button(page, 'Connect').click();
  await expect(sourceCard(page)).toContainText('Last read');
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(page.getByText('3,680', { exact: true }).first()).toBeVisible();
  await expect(button(page, 'Log')).toHaveCount(0);

  await setBehaviour(page, 'Sources', 'fail');
  await button(page, 'Refresh').click();
  await expect(sourceCard(page)).toContainText('Stale');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await offer(page, 'Photos taken').click();
  await expect(dialog(page, 'Purchases')).toContainText('You’ve used your free connected tracker');
});

test.describe(() => {
  test.use({ expectedErrors: /CORS policy|Failed to load resource/ });

  test('a web source is picked from a tree, and keeps its value while the server fails @desktop', async ({ page }) => {
    const station = { cors: false, status: 200, temperature: 21.5 };
    const server = await startWebServer((_, response) =>
      response
        .writeHead(station.status, station.cors ? { 'Access-Control-Allow-Origin': '*' } : {})
        .end(JSON.stringify({ name: 'Garden', current: { temperature: station.temperature, humidity: 64 } })),
    );
    page.on('close', server.stop);

    await page.goto('/connect/web');
    await field(page, 'Address').fill(`${server.url}/now?key=secret`);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText('(CORS)');
    station.cors = true;
    await button(page, 'Read address').click();
    await button(page, 'temperature, 21.5').click();
    await expect(field(page, 'Name')).toHaveValue('Temperature');
    await button(page, '°C').click();
    await expectAccessible(page);
    await button(page, 'Connect').click();

    const row = page.getByRole('link', { name: /^Temperature, / });
    await expect(row).toContainText('21.5');
    await expect(sourceCard(page)).toContainText('every hour');
    await expect(sourceCard(page)).not.toContainText('secret');

    Object.assign(station, { status: 503, temperature: 23 });
    await button(page, 'Refresh').click();
    await expect(sourceCard(page)).toContainText('error 503');
    await expect(row).toContainText('Stale');
    await expect(row).toContainText('21.5');

    station.status = 200;
    await button(page, 'Refresh').click();
    await expect(row).toHaveAccessibleName(/^Temperature, 23\s?°C/);
    await expect(row).not.toContainText('Stale');
  });
});

releaseTest('the desktop release says where the phone’s sources work @desktop', async ({ page }) => {
  await page.goto('/sources');
  await expect(page.getByRole('heading', { name: 'On your phone' })).toBeVisible();
  await expect(offer(page, 'Web source')).toBeVisible();
  await expect(offer(page, '(Steps|Health)')).toHaveCount(0);
});
