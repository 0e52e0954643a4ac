import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  add,
  atEachSize,
  backToTabs,
  contentAt,
  device,
  fill,
  find,
  launch,
  names,
  open,
  restart,
  shown,
  stored,
  tap,
  wait,
} from './support';

async function makeTracker(line, ...choices) {
  await backToTabs();
  await tap('New tracker');
  await fill('Name', line);
  for (const choice of choices) await tap(choice, 'radio');
  await tap('Save');
}

async function openTracker(name) {
  await backToTabs();
  await tap(new RegExp(`^${name}, `), 'link');
}

async function log(name, capture) {
  await openTracker(name);
  await tap('Log');
  await capture();
  await tap('Save');
}

atEachSize(({ wide }) => {
  test('a tracker with a custom unit and a log in every capture style are all there after a restart', async () => {
    await launch();
    await tap('Create a tracker');
    await fill('Name', 'Knitting');
    if (!wide) await tap('Other unit');
    await fill('Unit', 'rows');
    expect(find('rows', 'button')).toBeSelected();
    await tap('Save');
    await tap('Trackers');
    await log('Knitting', async () => {
      for (const key of ['Add 10 rows', 'Add 5 rows', 'Add 1 row', 'Take back the last tap']) await tap(key);
    });
    await makeTracker('Running in km');
    await log('Running', async () => {
      await fill('Value', '5');
      await tap(/^Add .* km$/);
      await fill('Note (optional)', 'River loop');
    });
    await makeTracker('Weight in kg');
    await log('Weight', () => fill('Value', '72.4'));
    await makeTracker('Vitamins');
    await log('Vitamins', () => tap('Yes'));
    await makeTracker('Mood');
    await log('Mood', () => tap('4 stars'));
    await makeTracker('Trigger: stress, wine, light');
    await log('Trigger', () => tap(/^wine$/i));
    await makeTracker('Outfit', /^A color/);
    await log('Outfit', () => tap('Teal'));
    await makeTracker('Diary');
    await log('Diary', () => fill(/^(Value|Note)$/, 'First frost'));

    await restart();
    await tap('Trackers');
    expect(find('Trackers', 'link')).toBeSelected();
    expect(names('link').flatMap((name) => /^(.*), (Just now|\d min ago)$/.exec(name)?.[1] ?? [])).toEqual([
      'Knitting, 15 rows',
      'Running, 5.5 km',
      'Weight, 72.4 kg',
      'Vitamins, Yes',
      'Mood, 4 of 5',
      'Trigger, wine',
      'Outfit, Teal',
      'Diary, First frost',
    ]);
    await openTracker('Running');
    expect(shown()).toContain('River loop');
    await open('/settings/units');
    expect(shown()).toContain('1 row, 2 rows · Used by Knitting');
    const styles = (await stored('tracker')).map(({ captureStyle }) => captureStyle);
    expect(new Set(styles)).toEqual(
      new Set(['tally', 'stepper', 'dial', 'toggle', 'stars', 'swatch', 'text', 'options']),
    );
  });
});

test('a photo, without its location, and a voice note are still on their entry after a restart', async () => {
  const content = readFileSync(join(__dirname, '../fixtures/geotagged.jpg'));
  device.fileToPick = { name: 'river.jpg', content };
  await launch();
  const [walk] = await add('tracker', { name: 'Walk' });
  await open(`/log/${walk.id}`);
  await fill('Value', '4');
  for (const button of ['Photo', 'Choose from library', 'Voice']) await tap(button);
  await wait(3000);
  await tap('Stop');
  await tap('Save');

  const [entry] = await stored('entry');
  await restart(`/entries/${entry.id}`);
  expect(find('Play voice note')).toBeEnabled();
  const [image] = find('View photo 1').findAll((view) => view.props.source);
  const kept = contentAt(image.props.source.uri ?? image.props.source);
  expect([content.includes('Exif'), kept.includes('Exif')]).toEqual([true, false]);
  expect(kept.subarray(-100)).toEqual(content.subarray(-100));
});
