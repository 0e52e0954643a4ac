import {
  atEachSize,
  backToTabs,
  fill,
  find,
  launch,
  longPress,
  names,
  open,
  shown,
  stored,
  tap,
  wait,
} from './support';

atEachSize(() => {
  test('a blood pressure is made from its name, typed as one and read as one', async () => {
    await launch('/trackers');
    await tap('Create a tracker');
    await fill('Name', 'Blood pressure');
    await tap('Save');
    await tap('Log to Blood pressure');
    await fill('Systolic', '128/82');
    await tap('Save');

    const [session] = await stored('session');
    expect(await stored('entry')).toMatchObject([128, 82].map((value) => ({ value, sessionId: session.id })));
    await backToTabs();
    await tap(/^Blood pressure, 128\/82.mmHg/, 'link');
    expect(find(/^Today.*Blood pressure: 128\/82.mmHg$/, 'link')).toBeTruthy();
  });
});

test('a blood pressure that is taken twice a day stays to do until its second reading, and counts as one thing', async () => {
  await launch('/trackers');
  await tap('Create a tracker');
  await fill('Name', 'Blood pressure morning and evening');
  await tap('Save');
  await open('/today');
  async function measure() {
    await tap('Log to Blood pressure');
    await fill('Systolic', '128/82');
    await fill('Pulse', '64');
    await tap('Save');
    await wait(2000);
  }

  await measure();
  expect(shown()).toEqual(expect.arrayContaining(['To do', expect.stringMatching(/^1 of 2 readings/)]));
  expect(shown()).toContainEqual(expect.stringMatching(/0 of 1 done$/));
  await measure();
  expect(shown()).toContainEqual(expect.stringMatching(/All done$/));
  expect(names().filter((name) => /^(Log to|Start check-in)/.test(name))).toEqual([]);

  const [{ id }] = await stored('tracker');
  await open(`/edit-tracker/${id}`);
  await tap('Days, Twice a day');
  await tap('3');
  await tap('Save');
  expect((await stored('tracker'))[0].schedule.times).toBe(3);
});

test('a pair is duplicated whole, and its page offers a reminder', async () => {
  await launch('/new-tracker');
  await fill('Name', 'Blood pressure');
  await tap('Save');
  await open('/today');
  await longPress(/^Blood pressure/, 'link');
  await tap('Organize');
  await tap('Duplicate');
  const [first, copy] = await stored('checkin');
  expect(copy).toMatchObject({ name: 'Blood pressure (2)', pair: { notation: 'over' } });
  expect(new Set([...first.trackerIds, ...copy.trackerIds]).size).toBe(6);

  await open(`/checkins/${first.id}`);
  await tap('More');
  await tap('Remind Me…');
  expect(shown()).toContainEqual(expect.stringMatching(/remind me to log Blood pressure$/));
});
