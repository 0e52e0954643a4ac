import { expect, test } from 'vitest';

import { forgetRefusals } from '@/actions/outside-logs';
import { editTracker } from '@/actions/trackers';
import { loadRefusedLogs } from '@/db/repos/refused-logs';
import { oneAtATime } from '@/lib/async/one-at-a-time';
import { describeRefused } from '@/lib/surfaces/refused';
import { DAY } from '@/lib/time/days';

import { act } from '../../../test/support/store';
import { cups, setUpSurfaces, WATER } from '../../../test/support/surfaces';
import { drainInbox } from './inbox';

async function setUp() {
  const world = await setUpSurfaces();
  const water = await world.create(WATER);
  const drain = async (inbox = world.inbox) => (await drainInbox(world.store, inbox)).map(({ status }) => status);
  return { ...world, water, drain, cup: { trackerId: water.id, ...cups(1) } };
}

test('two quick taps are two entries, with their own time and origin, and capture hears of both', async () => {
  const { store, clock, files, press, drain, cup } = await setUp();
  const heard = [];
  store.subscribe(({ logged }) => heard.push(...logged));
  const pressed = [press(cup), press(cup, { origin: 'watch', utcOffset: 540 })];
  clock.advance(3 * DAY);

  expect(await drain()).toEqual(['logged', 'logged']);
  expect(heard).toMatchObject(pressed);
  expect(files.size).toBe(0);
});

test('a crash between the commit and the delete logs nothing twice, even if the tracker then changes', async () => {
  const { store, inbox, files, press, drain, countEntries, cup, water } = await setUp();
  press({ ...cup, value: 5 });
  await expect(drain({ ...inbox, remove: () => Promise.reject(new Error('killed')) })).rejects.toThrow('killed');
  await act(store, editTracker, water.id, { max: cups(2) });

  expect(await drain()).toEqual(['known']);
  expect([await countEntries(), files.size]).toEqual([1, 0]);
});

test('a log that can’t be written stays in the inbox', async () => {
  const { store, files, press, drain, cup } = await setUp();
  press(cup);
  await store.read(({ sql }) => sql.run('PRAGMA query_only = ON'));
  await expect(drain()).rejects.toMatchObject({ key: 'storage.failed' });
  expect(files.size).toBe(1);

  await store.read(({ sql }) => sql.run('PRAGMA query_only = OFF'));
  expect(await drain()).toEqual(['logged']);
});

test('a replay doesn’t bring back a deleted entry', async () => {
  const { store, press, drain, countEntries, cup } = await setUp();
  const { id } = press(cup);
  await drain();
  await store.write((tx) => tx.remove('entry', [id]));
  press(cup, { id });
  expect([await drain(), await countEntries()]).toEqual([['known'], 0]);
});

test.each(['', '{"id":', 'null', '{"id":"a","at":"noon"}'])(
  'a malformed file (%s) is reported and holds nothing up',
  async (text) => {
    const { store, files, press, drain, cup } = await setUp();
    files.set('odd.json', text);
    press(cup);
    expect(await drain()).toEqual(['refused', 'logged']);
    expect(await store.read(loadRefusedLogs)).toEqual([
      { id: 'odd.json', log: null, reason: { key: 'widgets.refused.unreadable' } },
    ]);
  },
);

test('a log that can no longer be accepted is kept once, until the user has seen it', async () => {
  const { store, clock, widgetLocale, press, drain, cup, water } = await setUp();
  const tooMuch = press({ ...cup, value: 5 });
  await act(store, editTracker, water.id, { max: cups(2) });
  await drain();
  press(tooMuch, tooMuch);
  await drain();
  await store.write((tx) => tx.remove('tracker', [water.id]));
  press(cup);
  await drain();

  const refused = await store.read(loadRefusedLogs);
  expect(refused.map(({ reason }) => widgetLocale.t(reason.key, reason.params))).toEqual([
    'Enter 2 cups or less.',
    'That tracker was deleted.',
  ]);
  expect(describeRefused({ ...widgetLocale, catalog: store.catalog }, clock, refused[0].log)).toMatchObject({
    facts: expect.stringMatching(/^Water · 5 cups\nWidget · Oct 28, 12:00\sPM$/),
    prefill: { trackerId: undefined, input: '5', moment: { at: tooMuch.at }, origin: 'widget' },
  });
  await act(store, forgetRefusals, [tooMuch.id]);
  expect(await store.read(loadRefusedLogs)).toEqual([refused[1]]);
});

test('runs never overlap, and a call made during one is answered by a later one', async () => {
  const steps = [];
  const run = oneAtATime(async () => {
    steps.push('begin');
    await new Promise((resolve) => setTimeout(resolve));
    if (steps.push('end') === 2) throw new Error('first');
  });
  const first = run();
  await Promise.resolve();
  const outcomes = await Promise.allSettled([first, run(), run()]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  expect(steps).toEqual(['begin', 'end', 'begin', 'end']);
});

test('two taps on Yes are one entry, and another day’s is its own', async () => {
  const { clock, create, files, press, drain, countEntries } = await setUp();
  const yes = { trackerId: (await create({ name: 'Floss', kind: 'yesno' })).id, value: 1 };
  press(yes);
  press(yes, { origin: 'watch' });
  clock.advance(DAY);
  press(yes);
  clock.advance(DAY);
  expect([await drain(), await countEntries(), files.size]).toEqual([['logged', 'known', 'logged'], 2, 0]);
});
