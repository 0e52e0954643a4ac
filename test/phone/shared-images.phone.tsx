import { add, launch, open, shown, tap, wait } from './support';

/** Starts the app, and returns a function that shares the screen and gives the texts that only the image adds. */
async function launchWithRuns() {
  let whileCaptured = [];
  const capture = async () => ((whileCaptured = shown()), { uri: 'file:///image.png', bytes: new Uint8Array(1) });
  await launch(undefined, { viewImage: { capture, copy: null } });
  const [{ id }] = await add('tracker', { name: 'Runs' });
  const [home, trip] = await add('entry', { trackerId: id, value: 5 }, { trackerId: id, value: 8 });
  await add('place', { ownerId: home.id, lat: 37.77, lon: -122.45 }, { ownerId: trip.id, lat: 40.42, lon: -3.7 });
  return async () => {
    const before = shown().length;
    await tap('Share as image');
    await wait();
    await tap('Close');
    return whileCaptured.slice(before).join(' | ');
  };
}

test('the image of a zoomed map has no place that the screen leaves out', async () => {
  const share = await launchWithRuns();
  await open('/charts?type=map&period=week');
  expect(await share()).toContain('2 entries with a place');
  for (let step = 0; step < 3; step++) await tap('Zoom in');
  expect(await share()).toContain('0 entries with a place');
});

test('a chart that is shown as a table is shared as one', async () => {
  const share = await launchWithRuns();
  await open('/charts?type=trend&period=week');
  const asChart = await share();
  await tap(/table/i);
  const row = shown().findLast((text) => text.includes('Oct 27'));
  expect([asChart.includes(row), (await share()).includes(row)]).toEqual([false, true]);
});
