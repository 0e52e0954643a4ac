import { add, device, launch, names, open, pick, shown, stored, tap } from './support';

const times = async () => (await stored('entry')).map(({ value }) => value / 60);

test('a time of day is logged in one tap or from the system’s picker, for the night that it belongs to', async () => {
  await launch('/trackers');
  const [{ id }] = await add('tracker', { name: 'Bedtime', kind: 'time' });
  await open(`/log/${id}`);
  await pick(/^Value/, '00:30');
  expect(names()).toContain('Change the day: Yesterday');
  await tap('Save');

  jest.setSystemTime(Date.parse('2026-10-28T23:30:00-04:00'));
  await tap('Log the current time to Bedtime');
  expect(await times()).toEqual([0.5, 23.5]);
  await open(`/trackers/${id}`);
  expect(shown().join(' | ')).toMatch(/Average \| (00:00|12:00\sAM)/);
});

test('a check-in leaves a time blank until it is picked, and it can be cleared again', async () => {
  await launch('/checkins');
  const trackers = await add('tracker', { name: 'Bedtime', kind: 'time' }, { name: 'Wake up', kind: 'time' });
  const [checkin] = await add('checkin', { name: 'Morning', icon: 'sunny', trackerIds: trackers.map(({ id }) => id) });
  await open(`/run/${checkin.id}`);
  await tap('Now');
  await tap('Clear');
  if (device.platform === 'ios') await tap(/^Wake up/);
  await pick(/^Wake up/, '00:00');
  expect(shown()).toContain('1 of 2 filled');
  await tap('Save');
  expect(await times()).toEqual([0]);
});

test('a time of day takes an hour to keep to, and Today says whether it was', async () => {
  await launch('/trackers');
  const [{ id }] = await add('tracker', { name: 'Lunch', kind: 'time' });
  await open(`/edit-tracker/${id}`);
  await tap('Goal, None');
  await tap('Set a time to keep to');
  await pick(/^No later than/, '13:30');
  await tap('Save');
  expect(await stored('tracker')).toMatchObject([{ goal: { direction: 'byTime', value: 810 } }]);

  await open('/today');
  await tap('Log the current time to Lunch');
  expect(shown()).toContainEqual(expect.stringMatching(/^In time/));
});
