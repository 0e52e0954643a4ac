import { expect, test } from 'vitest';

import { createCheckin } from '@/actions/checkins';
import { DAILY } from '@/lib/goals/schedule';

import { act } from '../../../test/support/store';
import { buttonsOf, cups, setUpSurfaces, textsOf, WATER } from '../../../test/support/surfaces';
import { loadFrames } from './load-snapshot';

test('widgets and the watch say what Today says, offer no slip and name nothing hidden', async () => {
  const { create, log, framesOf, snapshot } = await setUpSurfaces();
  await log(await create({ ...WATER, goal: { ...cups(8), direction: 'atLeast', per: 'day' } }), { value: 6 });
  await log(await create({ name: 'Floss', kind: 'yesno' }), { value: 1 });
  await create({ name: 'Secret', kind: 'yesno', hidden: true });
  const quit = await create({
    name: 'No smoking',
    kind: 'yesno',
    goal: { direction: 'quit', value: 0, unitId: null, per: 'day' },
  });

  const [today, tomorrow] = (await framesOf('checkin', 'today')).map(({ medium }) => medium.light);
  expect(textsOf(today)).toEqual(['Today', '1 left', 'Water', '6 of 8 cups']);
  expect(textsOf(tomorrow)).toEqual(['Today', '2 left', 'Water', '0 of 8 cups', 'Floss', 'Not yet']);
  expect((await snapshot()).loggables.map(({ status }) => status)).toEqual(['6 of 8 cups', 'Done', '0 days free']);

  const { light } = (await framesOf('log', quit.id))[2].small;
  expect([light.label, buttonsOf(light)]).toEqual(['No smoking, 2 days free, From Oct 28', []]);
});

test('every widget calls a blood pressure by that name, and not by its first number’s', async () => {
  const { store, widgetLocale, create } = await setUpSurfaces();
  const first = await create({ name: 'Systolic', kind: 'number', unitId: 'mmhg', schedule: DAILY });
  const second = await create({ name: 'Diastolic', kind: 'number', unitId: 'mmhg' });
  await act(store, createCheckin, { name: 'Blood pressure', icon: 'heart', items: [first.id, second.id] });
  const widgets = [
    ['log', first.id],
    ['trend', first.id],
    ['streak', first.id],
    ['recent', 'all'],
    ['checkin', 'today'],
  ];
  const drawn = async (hidesValues, [kind, id]) =>
    JSON.stringify(await loadFrames(store, { ...widgetLocale, hidesValues }, kind, id));
  for (const widget of widgets) {
    expect(await drawn(false, widget)).toContain('Blood pressure');
    for (const hidesValues of [false, true]) expect(await drawn(hidesValues, widget)).not.toContain('Systolic');
  }
});
