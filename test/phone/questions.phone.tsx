import {
  accessibilityAction,
  add,
  fill,
  find,
  launch,
  loadSampleData,
  nameOf,
  names,
  open,
  pick,
  shown,
  stored,
  tap,
  valueOf,
} from './support';

test('a marker, two dates and what goes with Mood, by touch and by ear', async () => {
  await launch();
  await loadSampleData();
  const mood = (await stored('tracker')).find(({ name }) => name === 'Mood');
  await open(`/trackers/${mood.id}`);

  await tap(/^Choose dates/);
  await pick(/^From/, '2026-10-10');
  await tap('Show these dates');
  await tap('Add marker');
  await fill('What changed', 'New job');
  await pick(/^Date/, '2026-10-27');
  await tap('Save');
  expect(await stored('marker')).toMatchObject([{ trackerId: mood.id, day: 20_753, label: 'New job' }]);
  expect(shown()).toEqual(expect.arrayContaining(['Since “New job”', 'Before, 27 days', 'After, 1 day']));

  const trend = () => find(/^Trend of Mood, Oct 10 – Oct 28/, 'adjustable');
  expect(nameOf(trend())).toContain('Marker: New job on Oct 27');
  for (const action of ['decrement', 'decrement']) await accessibilityAction(trend(), action);
  expect(valueOf(trend())).toMatch(/^Tue, Oct 27 · \d of 5 · New job$/);

  await tap('What goes with it');
  await tap(/^Higher with more Sleep\. A clear link/, 'link');
  expect(names('adjustable')).toEqual([
    expect.stringContaining('On days when Sleep is higher, Mood tends to be higher'),
  ]);
});

test('a new user sees no period, marker or moving average until they have something to show', async () => {
  await launch();
  const [{ id: trackerId }] = await add('tracker', { name: 'Weight', unitId: 'kg', aggregation: 'avg' });
  const logOn = (date) => add('entry', { trackerId, value: 72, at: `${date}T08:00-04:00` });
  await logOn('2026-10-27');
  expect(names('button')).toContain('Today');
  await add('card', { kind: 'today', trackerIds: [] });
  expect(names('radio')).toEqual([]);
  expect(names('button')).toEqual(['Search', 'Menu', 'Log to Weight', 'Add card']);

  await tap('Menu');
  expect(names()).not.toContain('Review');
  await tap('Close');

  const tools = () =>
    names().filter((name) => /^(Add marker|What goes with it|Moving average|Choose dates.*)$/.test(name));
  await open(`/trackers/${trackerId}`);
  expect(tools()).toEqual([]);
  const figures = () => shown().filter((words) => /^(Average|Latest|Range|Entries)$/.test(words));
  expect(figures()).toEqual(['Average', 'Entries']);
  await tap('More');
  expect(names()).toEqual(expect.arrayContaining(['Add Marker…', 'What Goes With It']));
  await tap('Close');
  await logOn('2026-10-19');
  expect(tools()).toEqual([
    expect.stringMatching(/^Choose dates/),
    'Moving average',
    'What goes with it',
    'Add marker',
  ]);
  await logOn('2026-10-26');
  expect(figures()).toEqual(['Average', 'Latest', 'Range', 'Entries']);
  await open('/menu');
  expect(names()).toContain('Review');
});
