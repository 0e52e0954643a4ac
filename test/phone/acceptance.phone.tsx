import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  add,
  atEachSize,
  device,
  fill,
  find,
  launch,
  nameOf,
  names,
  open,
  openFile,
  setOnline,
  shown,
  stored,
  tap,
  wait,
} from './support';

const MINUTE = 60_000;

const named = (...list) => list.map((name) => ({ name }));

const logTo = ({ id }, ...values) => add('entry', ...values.map((value) => ({ trackerId: id, value })));

async function beginTracker(name) {
  await open('/new-tracker');
  await fill('Name', name);
}

async function saveFormula(formula) {
  await tap('Something else…');
  await tap(/^A formula/, 'button');
  await fill('Formula', formula);
  await tap('Save');
}

async function askForWeather(name) {
  await beginTracker(name);
  await tap(/^More options/);
  await tap('Weather', 'switch');
}

/** Makes a tracker that captures the weather from a station, and gives the addresses that the station is asked for. */
async function trackWalksWithWeather() {
  const asked = [];
  device.serve = (address) => {
    asked.push(address);
    return '{"now":{"humidity":71,"temp":20}}';
  };
  await askForWeather('Walk km');
  await fill('Weather address', 'https://station.test/?at={lat},{lon}');
  for (const button of ['Read address', 'temp, 20', 'Use this address', 'Save']) await tap(button);
  return asked;
}

async function logWalk() {
  const [walk] = await stored('tracker');
  await open(`/log/${walk.id}`);
  await fill('Value', '4');
  await tap('Save');
}

atEachSize(() => {
  test('Acceptance check 1: Tracker limit', async () => {
    await launch('/trackers');
    await add('tracker', ...named(...'ABCDEFGHIJ'));
    await tap('New tracker');
    expect(names('heading')[0]).toBe('Purchases');
    expect(names()).toContain('Buy Unlimited trackers for $4.99');
    await tap('Close');
    expect(shown()).toContain('10 of 10 trackers');
    expect(names()).not.toContain('Save');
  });

  test('Acceptance check 2: Check-in save', async () => {
    await launch('/checkins');
    const [water, steps, mood] = await add('tracker', ...named('Water', 'Steps'), { name: 'Mood', kind: 'rating' });
    await add('checkin', { name: 'Evening', icon: 'moon', trackerIds: [water.id, steps.id, mood.id] });
    await tap(/^Start/);
    await fill('Water', '6');
    await tap('4 stars');
    await fill(/^Note/, 'Long day');
    await tap('Save');

    const sessions = await stored('session');
    expect(sessions).toMatchObject([{ note: 'Long day' }]);
    expect(await stored('entry')).toMatchObject([
      { trackerId: water.id, value: 6, sessionId: sessions[0].id },
      { trackerId: mood.id, value: 4, sessionId: sessions[0].id },
    ]);
  });

  test('Acceptance check 3: Calculated field', async () => {
    await launch('/trackers');
    const [dollars, gallons] = await add('tracker', ...named('dollars', 'gallons'));
    await logTo(dollars, 20);
    await logTo(dollars, 40);
    await logTo(gallons, 10);
    await beginTracker('Price');
    await saveFormula('[dollars]/[gallons]');
    await tap(/^Price, /, 'link');
    expect(shown().join(' | ')).toContain('Latest result | 4.00 |');
  });

  test('Acceptance check 4: Circular formula', async () => {
    await launch('/trackers');
    await add('ownership', { productId: 'calculated', store: 'dev' });
    const [b] = await add('tracker', { name: 'B' });
    await beginTracker('A');
    await saveFormula('2 * [B]');
    await open(`/edit-tracker/${b.id}`);
    await saveFormula('[A]');
    expect(shown()).toContain('A formula can’t depend on itself: B → A → B.');
    expect(await stored('tracker')).toMatchObject([{ name: 'B', kind: 'number', formula: null }, { name: 'A' }]);
  });

  test('Acceptance check 5: Offline log', async () => {
    await launch('/trackers');
    await add('ownership', { productId: 'attachments', store: 'dev' });
    const asked = await trackWalksWithWeather();
    await setOnline(false);
    await logWalk();
    const [entry] = await stored('entry');
    await open(`/entries/${entry.id}`);
    await wait(20 * MINUTE);
    expect(shown()).toContain('Waiting for the weather');

    await setOnline(true);
    expect(shown()).toContain('68 °F');
    expect(await stored('weather')).toMatchObject([{ ownerId: entry.id, tempC: 20 }]);
    expect(new Set(asked)).toEqual(new Set(['https://station.test/?at=40.78,-73.97']));
  });

  test('Acceptance check 6: Weather free try', async () => {
    await launch('/trackers');
    await trackWalksWithWeather();
    await logWalk();
    expect(await stored('weather')).toHaveLength(1);

    await askForWeather('Swim km');
    expect(names('heading')[0]).toBe('Purchases');
    await tap('Close');
    expect(find('Weather', 'switch')).not.toBeChecked();
  });

  test('Acceptance check 7: CSV import', async () => {
    const content = `tracker,timestamp,value
Water,2025-02-27 08:00,2
Water,2025-02-30 08:00,3
Water,2025-03-01 08:00,4
Weight,2025-03-01 07:00,72.4
Weight,2025-03-08 07:00,72.1`;
    device.fileToPick = { name: 'history.csv', content };
    await launch('/settings/data');
    await tap(/^Import CSV/);
    expect(shown().join(' | ')).toContain('Line 3 | “2025-02-30 08:00” isn’t a day on the calendar.');
    await tap('Import 4 entries');
    expect(shown()).toContain('Imported 4 entries · 1 skipped');
    expect((await stored('entry')).map(({ value }) => value).sort()).toEqual([2, 4, 72.1, 72.4]);
  });

  test('Acceptance check 8: Car buttons', async () => {
    await launch('/settings/data');
    const drafts = named('Tolls', 'Parking', 'Washes', 'Trips', 'Stops');
    await add('tracker', ...drafts.map((draft) => ({ ...draft, defaultValue: { value: 2, unitId: null } })));
    for (const { name } of drafts.slice(0, 4)) {
      await tap('Add a car button');
      await tap(new RegExp(`^${name}`));
    }
    expect(find('Add a car button')).toBeDisabled();
    expect(shown().join(' | ')).toContain('maximum 4');
  });

  test('Acceptance check 9: Restore', async () => {
    await launch('/settings/data');
    const [water] = await add('tracker', { name: 'Water' });
    await tap(/^Back up now/);
    await logTo(water, 3);
    const data = async () => [await stored('tracker'), await stored('entry')];
    const before = await data();

    const [{ name, content }] = device.shared;
    device.fileToPick = { name, content: content.subarray(0, content.length / 2) };
    await tap(/^Restore a backup/);
    await tap('Choose a file');
    expect(shown().join(' | ')).toMatch(/This backup wasn’t restored.*it was cut short/);
    expect(await data()).toEqual(before);

    device.fileToPick = { name, content };
    await tap('Choose another backup');
    await tap('Choose a file');
    expect(shown()).toContain('Nothing to bring back');
  });

  test('Acceptance check 10: Shared check-in', async () => {
    const content = readFileSync(join(__dirname, '../fixtures/checkin-v1.notchbook'));
    await launch();
    await openFile({ name: 'Café run.notchbook', content });
    await tap('Add check-in');
    const trackers = await stored('tracker');
    expect(trackers).toMatchObject(named('Coffee', 'Espresso', 'Milk', 'Price per shot'));
    expect(await stored('checkin')).toMatchObject([{ name: 'Café run', trackerIds: trackers.map(({ id }) => id) }]);
    expect(await stored('entry')).toEqual([]);
  });

  test('Acceptance check 11: Screen reader', async () => {
    await launch('/charts?type=trend&period=month');
    const [{ id: trackerId }] = await add('tracker', { name: 'Weight', unitId: 'kg', aggregation: 'avg' });
    await add(
      'entry',
      { trackerId, value: 74, at: '2026-10-26T08:00-04:00' },
      { trackerId, value: 71.5, at: '2026-10-27T08:00-04:00' },
      { trackerId, value: 72.4, at: '2026-10-28T08:00-04:00' },
    );
    expect(nameOf(find(/^Trend/, 'adjustable'))).toMatch(
      'Trend of Weight, October 2026. Minimum 71.5 kg, maximum 74 kg, latest 72.4 kg.',
    );
  });

  test('Acceptance check 12: Export', async () => {
    await launch('/settings/data');
    const [widgets] = await add('tracker', { name: 'Widgets' });
    await logTo(widgets, 2, 4, 6);
    await tap(/^Export PDF/);
    await tap(/^(Share|Export)/);
    const [{ name, content }] = device.shared;
    expect(name).toBe('Widgets 2026-10-28.pdf');
    const words = String(content)
      .replace(/<style.*?<\/style>/gs, '')
      .replace(/(<[^>]*>|\s)+/g, ' ');
    expect(words).toContain('Count 3 Average 4 Range 2–6');
  });
});
