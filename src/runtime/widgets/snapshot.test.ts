import { afterEach, expect, test, vi } from 'vitest';

import { WIDGET_KINDS } from '@/lib/surfaces/subjects';
import { DAY } from '@/lib/time/days';
import { appleFiles, encodeForSwift } from '@/platform/surfaces/apple-files';

import { buttonsOf, cups, setUpSurfaces, textsOf, voiceFor, WATER } from '../../../test/support/surfaces';
import { swiftMismatches } from '../../../test/support/swift-types';
import { drainInbox } from './inbox';
import { startPublisher } from './publisher';

afterEach(() => vi.useRealTimers());

const kg = (value) => ({ value, unitId: 'kg' });
const WEIGHT = { name: 'Weight', kind: 'number', aggregation: 'avg', unitId: 'kg' };

async function setUpEverything() {
  const world = await setUpSurfaces();
  const water = await world.create({ ...WATER, captureLocation: true });
  const secret = await world.create({ ...WEIGHT, name: 'Secret', group: 'Private', captureLocation: true });
  await world.create({ name: 'Mood', kind: 'rating' });
  const [drink, weighing] = [await world.log(water, { value: 2 }), await world.log(secret, { value: 987.654 })];
  const { result: checkin } = await world.store.write(async (tx) => {
    await tx.put('place', drink.id, { ownerId: drink.id, lat: 37.77, lon: -122.45 });
    await tx.put('place', weighing.id, { ownerId: weighing.id, lat: 40.42, lon: -3.7 });
    await tx.update('tracker', secret.id, { hidden: true });
    return tx.create('checkin', { name: 'Evening', icon: 'moon', trackerIds: [water.id, secret.id] });
  });
  return { ...world, water, secret, checkin };
}

test('a hidden tracker’s name, value, group and places reach no surface', async () => {
  const { snapshot, framesOf, secret } = await setUpEverything();
  const { index, watch, frames } = await appleFiles(await snapshot(), framesOf);
  const published = JSON.stringify([index, watch, [...frames]]);
  expect(published).toMatch(/Water.*San Francisco/);
  for (const word of ['Secret', secret.id, '987.6', 'Private', 'Madrid'])
    expect(published.includes(word), word).toBe(false);

  const [{ small }] = await framesOf('log', secret.id);
  expect([textsOf(small.light)[0], buttonsOf(small.light)]).toEqual(['Hidden or deleted', []]);
});

test('everything published has the shape that Swift decodes', async () => {
  const { snapshot, framesOf } = await setUpEverything();
  const { index, watch, frames } = await appleFiles(await snapshot(), framesOf);
  expect(swiftMismatches(JSON.parse(index), 'Snapshot')).toEqual([]);
  expect(swiftMismatches(JSON.parse(watch), 'Snapshot')).toEqual([]);
  const encoded = encodeForSwift([...frames.values()].flat());
  expect(swiftMismatches(JSON.parse(encoded), '[Frame]')).toEqual([]);
  expect(encoded.match(/"(color|fill|stroke|ground)":"(?!#[0-9a-f]{6}")[^"]*/g)).toBeNull();
  expect(encoded.match(/"d":"[^"]*[^-M\d., "]/g)).toBeNull();
});

test('each widget opens its own screen, and has a dark look', async () => {
  const { framesOf, water, checkin } = await setUpEverything();
  const layouts = await Promise.all(WIDGET_KINDS.map(async (kind) => (await framesOf(kind))[0].medium));
  expect(layouts.map(({ light }) => light.link.replace('notchbook://', ''))).toEqual([
    `/log/${water.id}`,
    `/trackers/${water.id}`,
    '/trackers',
    `/run/${checkin.id}`,
    '/',
    '/charts?type=map&period=all&tracker=all',
  ]);
  expect([layouts[0].light.ground, layouts[0].dark.ground]).toEqual(['#ffffff', '#151c2c']);
});

test('with nothing to show, each widget says what would fill it', async () => {
  const { framesOf, create } = await setUpSurfaces('es-ES');
  const titleOf = async (kind) => textsOf((await framesOf(kind))[0].small.dark)[0];
  expect(new Set(await Promise.all(WIDGET_KINDS.map(titleOf)))).toEqual(
    new Set(['Sin seguimientos', 'Aún sin rutinas']),
  );
  await create(WATER);
  expect(await titleOf('map')).toBe('Aún sin lugares');
});

test('a press counts toward today’s goal, which starts again at midnight without the app', async () => {
  const { store, inbox, framesOf, create, press } = await setUpSurfaces();
  await create({ ...WATER, goal: { ...cups(8), direction: 'atLeast', per: 'day' } });
  const [button] = buttonsOf((await framesOf('log'))[0].small.light);
  expect(button.label).toBe('Log 1 cup to Water');
  press(button.log);
  press(button.log);
  await drainInbox(store, inbox);

  const timeline = async (kind) => (await framesOf(kind)).map(({ small }) => small.light.label);
  expect((await timeline('log')).slice(0, 2)).toEqual(['Water, 2 of 8 cups, Today', 'Water, 0 of 8 cups, Today']);
  expect(await timeline('trend')).toEqual(
    ['Today', 'Yesterday', 'Wednesday', 'Oct 28'].map((when) => `Water, 2 cups, ${when}`),
  );
  expect((await timeline('streak')).map((label) => label.match(/\d+/)[0])).toEqual(['1', '1', '0', '0']);
  // The clocks go back in between.
  expect((await framesOf('log')).at(-1).from).toBe(Date.parse('2026-11-04T00:00:00-05:00'));
});

const options = (...labels) => labels.map((label) => ({ label }));

test.each([
  [{ kind: 'yesno' }, ['Yes', 'No']],
  [{ kind: 'rating' }, ['1', '2', '3', '4', '5']],
  [{ kind: 'choice', options: options('Walking', 'Bus', 'Car', 'Bike', 'Train') }, ['Walking', 'Bus', 'Car', 'More']],
  [{ ...WATER, captureStyle: 'tally' }, ['+1 cup', '+2 cups']],
  [WEIGHT, ['Log…']],
  [{ kind: 'note' }, ['Log…']],
])('the small log widget of %j offers %j', async (draft, titles) => {
  const { framesOf, create } = await setUpSurfaces();
  await create({ name: 'Thing', ...draft });
  const [{ small }] = await framesOf('log');
  expect(textsOf({ content: small.light.content.children.at(-1) })).toEqual(titles);
});

test('the crown starts at the last value and reaches both limits, and a meter doesn’t run backwards', async () => {
  const { snapshot, create, log } = await setUpSurfaces('es-ES');
  await log(await create({ ...WEIGHT, min: kg(70), max: kg(75), step: kg(0.5) }), { value: 72.4 });
  await log(await create({ name: 'Odometer', kind: 'number', unitId: 'km', meter: true }), { value: 900 });
  expect((await snapshot()).loggables.map(({ dial }) => dial)).toMatchObject([
    { start: 72.4, step: 0.5, stepsDown: 5, stepsUp: 6, min: 70, max: 75, decimals: 1, decimalMark: ',', unit: 'kg' },
    { start: 900, stepsDown: 0, min: 900, refusal: expect.stringContaining('900 km') },
  ]);
});

test('saves end before anything is published, and only what they touched is laid out again', async () => {
  const { store, clock, create, log } = await setUpSurfaces();
  const [water, weight] = [await create(WATER), await create(WEIGHT)];
  let widgetLocale = voiceFor('en-US');
  const published = [];
  const publish = async (_, framesOf) =>
    void published.push([await framesOf('trend', water.id), await framesOf('trend', weight.id)]);
  const waterLabel = () => published.at(-1)[0][0].small.light.label;
  vi.useFakeTimers();
  const publisher = startPublisher(store, { publish }, () => widgetLocale, expect.unreachable);
  await publisher.publish();

  await log(water, { value: 1 });
  await log(water, { value: 2 });
  expect(published).toHaveLength(1);
  await vi.runAllTimersAsync();
  await publisher.catchUp();
  expect([published.length, waterLabel()]).toEqual([2, 'Water, 3 cups, Today']);
  expect(published[1][1]).toBe(published[0][1]);

  clock.advance(DAY);
  widgetLocale = voiceFor('es-MX');
  await publisher.catchUp();
  expect(waterLabel()).toBe('Water, 3 tazas, Ayer');
});
