import { expect, onTestFinished, test } from 'vitest';

import { readSky } from '@/lib/auto-capture/skies';
import { axiosWeb } from '@/platform/web/axios-web';

import { startWebServer } from '../../../test/support/web-server';
import { weatherFromAddress } from './from-address';

async function station(answer, { seconds = 10, ...fields } = {}) {
  const asked = [];
  const server = await startWebServer((request, response) => {
    asked.push(request.url);
    answer(response);
  });
  onTestFinished(server.stop);
  const address = `${server.url}/now?lat={lat}&lon={lon}&key=k`;
  const config = { address, temperature: ['now', 'temp'], unit: 'celsius', conditions: null, ...fields };
  const provider = weatherFromAddress(axiosWeb({ adapter: 'fetch', seconds }), () => config);
  return { asked, provider, get: () => provider.getWeather(37.76943, -0.001, 0) };
}

test('the address learns the place to two decimals, and its answer is read in its own unit', async () => {
  const { asked, get } = await station((response) => response.end('{"now":{"temp":68,"sky":"Light rain"}}'), {
    unit: 'fahrenheit',
    conditions: ['now', 'sky'],
  });
  expect(await get()).toEqual({ tempC: expect.closeTo(20, 9), symbol: 'rain' });
  expect(asked).toEqual(['/now?lat=37.77&lon=0.00&key=k']);
});

test('XML is read too, and zero is a temperature', async () => {
  const { get } = await station((response) => response.end('<now><temp>0</temp></now>'));
  expect(await get()).toEqual({ tempC: 0, symbol: null });
});

test('a slow station is given up on', async () => {
  const { get } = await station(() => undefined, { seconds: 0.05 });
  await expect(get()).rejects.toMatchObject({ key: 'sources.problem.timeout' });
});

test.each([
  ['refuses', (response) => response.writeHead(401).end('{"now":{"temp":20}}')],
  ['hangs up', (response) => response.destroy()],
  ['sends nonsense', (response) => response.end('{"now": tw')],
  ['lacks the field', (response) => response.end('{"now":{}}')],
  ['has no reading', (response) => response.end('{"now":{"temp":null}}')],
  ['sends a blank', (response) => response.end('<now><temp></temp></now>')],
  ['sends a marker for no reading', (response) => response.end('{"now":{"temp":-9999}}')],
])('no weather is made up when the station %s', async (_, answer) => {
  const { get, asked } = await station(answer);
  await expect(get()).rejects.toMatchObject({ key: expect.stringMatching(/^sources\.problem\.|unbelievable$/) });
  expect(asked).not.toEqual([]);
});

test('an address that needs a place is not read without one', async () => {
  const { provider, asked } = await station((response) => response.end('{}'));
  expect(provider.needs()).toBe('place');
  await expect(provider.getWeather(null, null, 0)).rejects.toMatchObject({ key: 'autoCapture.source.noPlace' });
  expect(asked).toEqual([]);
});

test.each([
  ['thunderstorm with light rain', 'storm'],
  ['partlycloudy_day', 'partlyCloudy'],
  ['Cielo despejado', 'clear'],
  ['Muy nuboso', 'cloudy'],
  [0, 'clear'],
  ['45', 'fog'],
  [81, 'rain'],
  [86, 'snow'],
  [800, null],
  ['', null],
  [null, null],
])('the conditions %j are %s', (given, sky) => expect(readSky(given)).toBe(sky));
