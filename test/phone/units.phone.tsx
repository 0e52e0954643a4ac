import { add, field, fill, launch, open, shown, stored, tap, valueOf } from './support';

const kg = (value) => ({ value, unitId: 'kg' });

test('a tracker converted to pounds is logged and corrected in pounds, up to the maximum that it shows', async () => {
  await launch();
  const settings = { min: kg(40), max: kg(150), step: kg(0.1), defaultValue: kg(72) };
  const [weight] = await add('tracker', { name: 'Weight', unitId: 'kg', aggregation: 'avg', ...settings });
  const [old] = await add('entry', { trackerId: weight.id, value: 70 });
  await open(`/edit-tracker/${weight.id}`);
  await tap('lb');
  await tap('Save');
  await tap(/^Convert/);

  await open(`/log/${weight.id}`);
  await tap('Add 0.2 lb');
  expect(valueOf(field('Value'))).toBe('158.9');
  await fill('Value', '331');
  await tap('Save');
  expect(shown()).toContain('Enter a value from 88.18 lb to 330.7 lb.');
  await fill('Value', '330.7');
  await tap('Save');

  await open(`/entries/${old.id}`);
  expect([valueOf(field('Value')), shown()]).toEqual(['154.3', expect.arrayContaining(['Logged as 70 kg'])]);
  await fill('Value', '160');
  await tap('Save');
  expect(await stored('entry')).toMatchObject([
    { value: 160, unitId: 'lb' },
    { value: 330.7, unitId: 'lb' },
  ]);
});
