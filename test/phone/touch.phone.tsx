import {
  accessibilityAction,
  add,
  around,
  atEachSize,
  device,
  dragDown,
  field,
  fill,
  find,
  gesture,
  holdAndDrag,
  launch,
  layOut,
  longPress,
  names,
  open,
  pick,
  shown,
  sizeOf,
  SIZES,
  stored,
  styleOf,
  systemBack,
  tap,
  valueOf,
  wait,
} from './support';

const WEIGHT = { name: 'Weight', unitId: 'kg', aggregation: 'avg', step: { value: 0.1, unitId: 'kg' } };

/** Weight, logged on the three days up to today, which is Wednesday 28 October. */
async function launchWithWeight(path) {
  await launch(path);
  const [{ id: trackerId }] = await add('tracker', { ...WEIGHT, captureStyle: 'dial' });
  const entries = [74, 71.5, 72].map((value, day) => ({ trackerId, value, at: `2026-10-${26 + day}T08:00-04:00` }));
  return { trackerId, entries: await add('entry', ...entries) };
}

test('a sheet closes after a long drag or a flick, and asks before it drops what was typed', async () => {
  const { trackerId } = await launchWithWeight('/trackers');
  const drag = (distance, milliseconds) => dragDown(find('Weight', 'heading'), distance, milliseconds);
  await open(`/log/${trackerId}`);
  await drag(60, 400);
  expect(names()).toContain('Save');
  await drag(200, 900);
  expect(names()).not.toContain('Save');

  await open(`/log/${trackerId}`);
  await fill('Note (optional)', 'After the run');
  await drag(60, 40);
  await tap('Keep editing');
  await drag(60, 40);
  await systemBack();
  expect(valueOf(field('Note (optional)'))).toBe('After the run');
  await systemBack();
  await tap('Discard');
  expect(names()).not.toContain('Save');
  expect(await stored('entry')).toHaveLength(3);
});

test('on a phone a menu is a sheet, from a button or from holding a row', async () => {
  const { trackerId } = await launchWithWeight('/trackers');
  await open(`/trackers/${trackerId}`);
  await tap('More');
  await dragDown(find('Weight', 'heading'), 200, 900);
  expect(names()).not.toContain('Organize');
  await tap('More');
  expect(names()).not.toContain('Pin');
  await tap('Organize');
  await tap('Pin');
  expect(await stored('tracker')).toMatchObject([{ pinned: true }]);

  await longPress('74 kg, 08:00');
  await tap(/^Delete/);
  expect(await stored('entry')).toMatchObject([{ value: 71.5 }, { value: 72 }]);
});

test('on a tablet a menu hangs from its title or from the finger, and stays inside the window', async () => {
  device.window = SIZES.tablet;
  const { trackerId } = await launchWithWeight('/trackers');
  await add('checkin', { name: 'Morning', icon: 'sunny', trackerIds: [trackerId] });
  const panelOf = (item) => around(find(item), (view) => styleOf(view).left > 0);

  device.measuredFrame = { x: 120, y: 24, width: 60, height: 44 };
  await tap('File');
  await layOut(panelOf('Start a Check-in'), { width: 300, height: 500 });
  expect(styleOf(panelOf('Start a Check-in'))).toMatchObject({ left: 120, top: 68, opacity: 1 });
  // It lists nothing that only a browser can do.
  expect(names().filter((name) => /Install|image/i.test(name))).toEqual(['Share as image']);
  await tap('Start a Check-in');
  expect(names()).toEqual(['Close', 'Back', 'Morning']);
  await tap('Back');
  await tap('Close');
  expect(names()).not.toContain('Start a Check-in');

  await longPress(/ 74 kg/, 'row', { pageX: 1100, pageY: 800 });
  await layOut(panelOf(/^Delete/), { width: 300, height: 200 });
  expect(styleOf(panelOf(/^Delete/))).toMatchObject({ left: 1180 - 300 - 8, top: 820 - 200 - 8 });
  await tap(/^Delete/);
  expect(await stored('entry')).toMatchObject([{ value: 71.5 }, { value: 72 }]);
});

atEachSize(() => {
  test('holding a tracker opens its menu, and dragging it moves it', async () => {
    await launch('/trackers');
    await add('tracker', { name: 'Tea' }, { name: 'Water' });
    const listed = () => names('link').flatMap((name) => /^(\w+), No entries/.exec(name)?.[1] ?? []);
    // Here each row is as tall as the window.
    await holdAndDrag(find(/^Tea, /, 'link'), 1.5 * device.window.height);
    expect(listed()).toEqual(['Water', 'Tea']);
    await holdAndDrag(find(/^Tea, /, 'link'));
    await tap('Organize');
    await tap('Hide');
    expect(listed()).toEqual(['Water']);
  });

  test('a chart is scrubbed, read by a screen reader and shared, and its reading opens the entries', async () => {
    await launchWithWeight('/charts?type=trend&period=week');
    const chart = () => find(/^Trend of Weight/, 'adjustable');
    const [sunday, monday, tuesday] = [0.1, 0.25, 0.4].map((share) => ({ x: share * device.window.width, y: 50 }));
    await gesture(chart(), 'Pan', sunday, monday, tuesday);
    expect(shown()).toContain('Tue, Oct 27 · 71.5 kg');
    await gesture(chart(), 'Tap', sunday, sunday);
    expect(shown()).toContain('Sun, Oct 25 · No entry');
    await accessibilityAction(chart(), 'increment');
    expect(valueOf(chart())).toBe('Mon, Oct 26 · 74 kg');

    await tap('Share as image');
    expect(device.shared).toEqual([]);
    await tap('Share as image');
    expect(device.shared).toMatchObject([{ name: 'Weight 2026-10-28.png' }]);
    await tap(/^Open entries/);
    expect(shown()).toContain('Only Oct 26');
  });

  test('the map is tapped, panned and pinched', async () => {
    const { entries } = await launchWithWeight('/charts?type=map&period=week');
    await add('place', ...entries.map(({ id }) => ({ ownerId: id, lat: 40.7812, lon: -73.9665 })));
    const map = () => find(/^Map of Weight/, 'img');
    const { width, height } = sizeOf(around(map(), (view) => sizeOf(view).height < device.window.height));
    const tapsThePlace = async (right) => {
      const point = { x: width / 2 + right, y: height / 2 };
      await gesture(map(), 'Tap', point, point);
      return shown().includes('Near Manhattan');
    };
    expect(await tapsThePlace(0)).toBe(true);

    await gesture(map(), 'Pan', ...[0, 20, 60].map((translationX) => ({ translationX, translationY: 0 })));
    expect([await tapsThePlace(0), await tapsThePlace(60)]).toEqual([false, true]);

    await gesture(map(), 'Pinch', ...[1, 1.5, 2].map((scale) => ({ scale, focalX: width / 2, focalY: height / 2 })));
    expect(shown()).toContain('5 mi');
    expect([await tapsThePlace(60), await tapsThePlace(120)]).toEqual([false, true]);

    await tap('Show all places');
    expect(shown()).toContain('10 mi');
    expect(await tapsThePlace(0)).toBe(true);
  });

  test('the dial follows a finger, coasts after a flick, and turns for a screen reader', async () => {
    const { trackerId } = await launchWithWeight('/trackers');
    await open(`/log/${trackerId}`);
    const dial = () => find('Dial', 'adjustable');
    const [top, right] = [
      { x: 124, y: 4 },
      { x: 244, y: 124 },
    ].map((point) => ({ ...point, velocityX: 0, velocityY: 0 }));
    // A quarter turn is 15 of its 60 steps.
    await gesture(dial(), 'Pan', top, right);
    expect(valueOf(dial())).toBe('73.5 kg');
    await accessibilityAction(dial(), 'decrement');
    expect(valueOf(dial())).toBe('73.4 kg');

    await gesture(dial(), 'Pan', top, { ...right, velocityY: 2000 });
    await wait(5000);
    const coasted = Number(valueOf(field('Value')));
    expect(coasted).toBeGreaterThan(75);
    await tap('Save');
    expect((await stored('entry')).at(-1).value).toBe(coasted);
  });

  test('the system’s pickers date an entry back, across a change of the clocks', async () => {
    const { trackerId } = await launchWithWeight('/trackers');
    await open(`/log/${trackerId}`);
    await tap('Change the time: Now');
    await pick(/^Date/, '2026-01-15');
    await pick(/^Time/, '21:15');
    await tap('Save');
    const { at, utcOffset } = (await stored('entry')).at(-1);
    expect([new Date(at).toISOString().slice(0, 16), utcOffset]).toEqual(['2026-01-16T02:15', -300]);

    await open(`/new-automation?tracker=${trackerId}`);
    await pick(/^Time/, '00:00');
    expect(shown()).toContain('Every day at 00:00, remind me to log Weight');
  });
});
