import { startWebServer } from '../support/web-server';
import { setBehaviour } from './support/dev-panel';
import { log } from './support/quick-log';
import { button, dialog, expect, expectAccessible, field, goToSection, test } from './support/test';
import { openTracker } from './support/tracker-list';

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });
const entryRow = (page, name) => page.getByRole('button', { name });

async function askForWeather(page, line) {
  await page.goto('/new-tracker');
  await field(page, 'Name').fill(line);
  await button(page, 'More options').click();
  await toggle(page, 'Weather').click();
}

async function saveAndOpen(page, name) {
  await expect(toggle(page, 'Weather')).toBeChecked();
  await field(page, 'Name').press('Enter');
  await goToSection(page, 'Trackers');
  await openTracker(page, name);
}

test.describe(() => {
  test.use({
    geolocation: { latitude: 37.76943, longitude: -122.47621 },
    permissions: ['geolocation'],
    expectedErrors: /ERR_INTERNET_DISCONNECTED/,
  });

  test('Acceptance check 5: Offline log @phone', async ({ page, context }) => {
    const asked = [];
    const station = await startWebServer((request, response) => {
      asked.push(request.url);
      response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{"now":{"humidity":71,"temp":20}}');
    });
    context.on('close', station.stop);
    await page.goto('/settings/purchases');
    await page.getByRole('button', { name: /^Buy Attachments/ }).click();
    await expect(page.getByRole('group', { name: 'Attachments' })).toContainText('Owned');
    for (const standIn of ['Weather', 'Location']) await setBehaviour(page, standIn, 'no stand-in');

    await askForWeather(page, 'Walk km');
    await field(dialog(page, 'Weather needs an address'), 'Weather address').fill(`${station.url}/?at={lat},{lon}`);
    await button(page, 'Read address').click();
    await button(page, 'temp, 20').click();
    await expectAccessible(page);
    await button(page, 'Use this address').click();
    await saveAndOpen(page, 'Walk');

    await context.setOffline(true);
    await log(page, '4');
    await entryRow(page, /^4 km, /).click();
    await expect(page.getByText('Waiting for the weather')).toBeVisible();

    await context.setOffline(false);
    await expect(page.getByText(/^68\s°F$/)).toBeVisible();
    expect(new Set(asked)).toEqual(new Set(['/?at=37.77,-122.48']));
  });
});

test('Acceptance check 6: Weather free try @phone', async ({ page }) => {
  await askForWeather(page, 'Walk km');
  await saveAndOpen(page, 'Walk');
  await log(page, '4');
  await expect(entryRow(page, /^4 km, .*Weather$/)).toBeVisible();

  await expect(page.getByText('The free try is used')).toBeVisible();
  await log(page, '5');
  await expect(entryRow(page, /^5 km, [^,]*$/)).toBeVisible();

  await askForWeather(page, 'Swim km');
  await button(dialog(page, 'Purchases'), 'Close').click();
  await expect(field(page, 'Name')).toHaveValue('Swim km');
  await expect(toggle(page, 'Weather')).not.toBeChecked();

  await toggle(page, 'Weather').click();
  await page.getByRole('button', { name: /^Buy Attachments/ }).click();
  await expect(page.getByRole('group', { name: 'Attachments' })).toContainText('Owned');
  await button(dialog(page, 'Purchases'), 'Close').click();
  await expect(toggle(page, 'Weather')).toBeChecked();
});
