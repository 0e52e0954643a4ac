import { expect, test } from 'vitest';

import { appleFiles } from '@/platform/surfaces/apple-files';

import { buttonsOf, setUpSurfaces, WATER } from '../../../test/support/surfaces';
import { startPublisher } from './publisher';

test('told to show no values, widgets look the same whatever is logged, and still log', async () => {
  const { store, widgetLocale, create, log } = await setUpSurfaces();
  const trackers = [await create(WATER), await create({ name: 'Weight', kind: 'number', aggregation: 'avg' })];
  let [hidesValues, published, framesOf] = [true, '', undefined];
  const publish = async (snapshot, frames) => {
    const files = await appleFiles(snapshot, (framesOf = frames));
    published = JSON.stringify([files.index, [...files.frames]]);
  };
  const publisher = startPublisher(
    store,
    { publish },
    () => ({ ...widgetLocale, hidesValues }),
    () => undefined,
  );
  await publisher.publish();
  const empty = published;
  for (const tracker of trackers) await log(tracker, { value: 98.7 });
  await publisher.publish();
  expect(published).toBe(empty);
  const [{ small }] = await framesOf('log', trackers[0].id);
  expect(buttonsOf(small.light)[0].log).toMatchObject({ trackerId: trackers[0].id, value: 1 });

  hidesValues = false;
  await publisher.catchUp();
  expect(published).toContain('98.7');
});
