import { fireEvent, screen } from '@testing-library/react-native/pure';

import {
  add,
  device,
  field,
  fill,
  launch,
  longPress,
  names,
  open,
  shown,
  SIZES,
  stored,
  swipe,
  find,
  tap,
  wait,
} from './support';

const TRACKERS = [
  { name: 'Meditate', kind: 'yesno' },
  { name: 'Water', unitId: 'cup_us' },
  { name: 'Weight', unitId: 'kg', aggregation: 'avg' },
  { name: 'Whisky', hidden: true },
];

const valuesStored = async () => (await stored('entry')).map(({ value, at }) => [value, new Date(at).getUTCDate()]);

test('on a phone the last days are a grid, where one tap is a tick', async () => {
  await launch('/today');
  const [, water] = await add('tracker', ...TRACKERS);
  await add('entry', { trackerId: water.id, value: 1 }, { trackerId: water.id, value: 2 });
  await tap('Week sheet');
  expect(names().filter((name) => name.startsWith('Meditate, '))).toHaveLength(5);
  expect(shown().join()).not.toContain('Whisky');

  await tap('Meditate, Mon, Oct 26: empty');
  await tap('Meditate, Tue, Oct 27: empty');
  await tap('Meditate, Tue, Oct 27: Yes');
  await longPress('Meditate, Tue, Oct 27: empty');
  await tap('Skip or Unskip');
  expect(names()).toEqual(expect.arrayContaining(['Meditate, Mon, Oct 26: Yes', 'Meditate, Tue, Oct 27: skipped']));
  expect(shown()).toContain('skip');

  await tap('Water, Wed, Oct 28: 3 cups, 2 entries');
  expect(shown()).toEqual(expect.arrayContaining(['1 cup', '2 cups']));
  await tap('Log another');
  expect(names()).not.toContain('Log another');
  await tap('Close');

  await swipe(find('Water', 'link'), 120);
  await tap('Meditate, Mon, Oct 19: empty');
  await fill('Add a tracker', 'Tea in cups');
  await tap('Add');
  expect(names()).toContain('Tea, Fri, Oct 23: empty');
  expect((await valuesStored()).slice(2)).toEqual([
    [1, 26],
    [1, 19],
  ]);
});

test('on a tablet amounts are typed in place, and a range is added up, filled and pasted by touch', async () => {
  device.window = SIZES.tablet;
  let copied = '';
  await launch('/library', { clipboard: { copyText: async (text) => (copied = text), readText: async () => copied } });
  await add('tracker', ...TRACKERS);
  await open('/week');

  await tap('Water, Sun, Oct 25: empty');
  for (const [name, text] of [
    ['Water', '8'],
    ['Weight', '80.5'],
  ]) {
    fireEvent.changeText(field(`${name}, Sun, Oct 25`), text);
    fireEvent(field(`${name}, Sun, Oct 25`), 'submitEditing');
    await wait();
  }
  await longPress('Water, Sun, Oct 25: 8 cups');
  await tap('Select a Range');
  await tap('Water, Mon, Oct 26: empty');
  for (const command of ['Fill Right', 'Copy Cells']) await tap('More').then(() => tap(command));
  expect(shown()).toContain('2 cells · sum 16 cups · average 8 cups');
  await tap('Done');

  await longPress('Water, Tue, Oct 27: empty');
  await tap('Paste into Cells');
  expect(shown()).toContain('2 cells will change');
  await tap('Paste');
  expect(await valuesStored()).toEqual([
    [8, 25],
    [80.5, 25],
    [8, 26],
    [8, 27],
    [8, 28],
  ]);
  expect(shown()).toContain('32 cups');
});

test('with 80 trackers, a keystroke draws one cell again, and a save one row', async () => {
  device.window = SIZES.tablet;
  await launch('/library');
  await add('ownership', { productId: 'pro', store: 'dev' });
  await add('tracker', ...Array.from({ length: 80 }, (_, index) => ({ name: `Habit ${index}` })));
  await open('/week');
  await tap('Habit 3, Mon, Oct 26: empty');
  const input = field('Habit 3, Mon, Oct 26');

  /** The rows below the header in which any view got new props. */
  async function redrawnBy(event, ...args) {
    const rows = () => screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props['aria-rowindex'] > 1);
    const propsIn = (row) => row.findAll(({ type }) => typeof type === 'string').map(({ props }) => props);
    const before = new Set(rows().flatMap(propsIn));
    fireEvent(input, event, ...args);
    await wait();
    return rows()
      .map((row) => propsIn(row).filter((props) => !before.has(props)))
      .filter(({ length }) => length > 0);
  }
  const typed = await redrawnBy('changeText', '12');
  expect(typed).toHaveLength(1);
  expect(typed[0].filter(({ role }) => role)).toEqual([]);
  expect(await redrawnBy('blur', { target: {} })).toHaveLength(1);
  expect(names()).toContain('Habit 3, Mon, Oct 26: 12');
});

test('on a phone a duration keeps to one line, and an undone entry is not in Recently Deleted', async () => {
  await launch('/week');
  const [run] = await add('tracker', { name: 'Run', unitId: 'min' }, TRACKERS[0]);
  await add('entry', { trackerId: run.id, value: 65 });
  expect(shown()).toContain('1 h 05');
  expect(names()).toContain('Run, Wed, Oct 28: 1 h 5 min');

  await tap('Meditate, Mon, Oct 26: empty');
  await tap('Undo');
  await open('/deleted');
  expect(shown()).toContain('Nothing deleted');
});
