import { add, fill, launch, open, shown, stored, tap, wait } from './support';

test('Quick Log takes an amount of spending with its category, or without', async () => {
  await launch('/template/spending');
  await tap(/^Use/);
  await open('/trackers');
  await tap('Log to Spent');
  await fill('Value', '12.50');
  await tap('Groceries', 'radio');
  await tap('Save');
  await wait(2000);
  await tap('Log to Spent');
  await fill('Value', '3');
  await tap('Save');

  const [{ id: sessionId }] = await stored('session');
  expect(await stored('entry')).toMatchObject([
    { value: 12.5, sessionId },
    { optionId: expect.any(String), sessionId },
    { value: 3, sessionId: null },
  ]);
});

test('the first cards that are suggested say where the money went', async () => {
  await launch('/');
  const trackers = await add('tracker', { name: 'Spent', unitId: 'USD' }, { name: 'Category', kind: 'choice' });
  await add('checkin', { name: 'Spending', icon: 'wallet', trackerIds: trackers.map(({ id }) => id) });
  expect(shown()).toContain('Split by Category');
});
