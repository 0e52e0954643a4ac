import { add, fill, find, launch, longPress, names, open, pick, shown, stored, swipe, tap } from './support';

test('a schedule is read from the line, and an earlier day is reached by a swipe, logged to, skipped and paused', async () => {
  await launch();
  await open('/new-tracker');
  await fill('Name', 'Gym? Mon Tue Wed');
  expect(names()).toContain('Days, Mon to Wed');
  await tap('Save');
  await add('tracker', {
    name: 'No smoking',
    kind: 'yesno',
    goal: { direction: 'quit', value: 0, unitId: null, per: 'day', since: 20_734 },
  });

  await tap('Open Today', 'link');
  expect(shown()).toEqual(expect.arrayContaining(['To do', 'Due today', 'Ongoing', '20 days free']));
  expect(names('button').filter((name) => name.includes('No smoking'))).toEqual([]);

  await swipe(find(/^Gym/, 'link'), 120);
  await tap('Log Yes to Gym');
  expect(shown()).toContain('Yesterday');
  expect(await stored('entry')).toMatchObject([{ at: Date.parse('2026-10-27T12:00-04:00'), value: 1 }]);
  await tap('Gym is done');
  expect(await stored('entry')).toHaveLength(1);

  await tap(/^Wednesday, October 28/);
  await longPress(/^Gym/, 'link');
  await tap('Skip Today');
  expect(shown()).toContain('Skipped');

  await tap('Pause for a while');
  await pick(/^First day/, '2026-10-30');
  await tap('Pause', 'button');
  expect(await stored('pause')).toMatchObject([
    { reason: 'skipped', from: 20_754, to: 20_754 },
    { reason: 'paused', trackerId: null, from: 20_756, to: 20_762 },
  ]);
  expect(names('button').filter((name) => name.endsWith(', Paused'))).toHaveLength(2);
});

test('a changed dose takes its daily goal along, and its marker is for every tracker', async () => {
  await launch('/new-tracker');
  await fill('Name', 'Metoprolol 25 mg morning and night');
  await tap('Save');
  const [{ id }] = await stored('tracker');
  await open(`/edit-tracker/${id}`);
  await fill('Dose', '50');
  await tap('Save');
  expect(await stored('tracker')).toMatchObject([{ defaultValue: { value: 50 }, goal: { value: 100 } }]);

  await open(`/marker?tracker=${id}`);
  await fill('What changed', 'Dose raised');
  await tap('Save');
  expect(await stored('marker')).toMatchObject([{ trackerId: null }]);
});

test('something that is being quit shows its days free before any slip, and a slip takes one Save', async () => {
  await launch();
  const goal = { direction: 'quit', value: 0, unitId: null, per: 'day', since: 20_734 };
  const [{ id }] = await add('tracker', { name: 'No smoking', kind: 'yesno', goal });
  await open(`/trackers/${id}`);
  expect(shown()).toEqual(expect.arrayContaining(['Slips', 'Free on', 'No slips']));
  await tap('Log a slip');
  await tap('Save');
  expect(await stored('entry')).toMatchObject([{ value: 1 }]);
});
