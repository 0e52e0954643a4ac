import { add, atEachSize, fill, launch, names, open, restart, shown, stored, tap, wait } from './support';

const GUITAR = { name: 'Guitar', unitId: 'min', captureStyle: 'timer' };
const MINUTE = 60_000;

/** Time passes while the app is closed. */
async function comeBackAfter(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * MINUTE);
  await restart('/trackers');
}

const minutesLogged = async () => (await stored('entry')).map(({ value }) => Math.floor(value));

atEachSize(() => {
  test('a timer ticks on every tab, pauses, outlasts a restart, and is logged with its corrected start', async () => {
    await launch('/trackers');
    await add('tracker', GUITAR);
    await tap('Start timer for Guitar');
    await wait(3000);
    expect(names('timer')).toEqual(['0:03']);
    await tap('Pause timer for Guitar');
    for (const tab of ['Dashboard', 'Check-ins', 'Charts']) {
      await tap(tab, 'link');
      expect(names('timer')).toEqual(['0:03']);
    }
    await tap('Resume timer for Guitar');

    await comeBackAfter(20);
    await tap(/^Guitar.*20:0\d$/, 'button');
    await tap('15 min earlier');
    await tap('Save the start');
    expect(names('timer')).toEqual([expect.stringMatching(/^35:0\d$/)]);
    await tap('Stop timer for Guitar');
    expect([await minutesLogged(), names('timer')]).toEqual([[35], []]);
    await tap('Undo');
    expect([await minutesLogged(), names('timer').length]).toEqual([[], 1]);
  });
});

test('a timer that was left running asks, and takes a typed length', async () => {
  await launch('/trackers');
  await add('tracker', GUITAR);
  await tap('Start timer for Guitar');
  await comeBackAfter(9 * 60);
  await tap('Stop timer for Guitar');
  expect(shown()).toContain('The timer for Guitar has run for 9 h.');
  await tap('Type how long it took');
  await fill('Or type how long it took', '40');
  await tap('Stop and log');
  expect(await minutesLogged()).toEqual([40]);
});

test('a double tap starts a timer and logs nothing', async () => {
  await launch('/trackers');
  await add('tracker', GUITAR);
  await tap('Start timer for Guitar');
  await tap('Stop timer for Guitar');
  expect([await minutesLogged(), names('timer').length]).toEqual([[], 1]);
});

test('a hidden tracker’s timer shows nowhere while Show Hidden is off', async () => {
  await launch('/trackers');
  const [{ id }] = await add('tracker', { ...GUITAR, hidden: true });
  await open(`/trackers/${id}`);
  await tap('Show Hidden');
  await tap('Start timer');
  expect(names('timer')).toHaveLength(1);
  await restart('/trackers');
  await tap('Stop showing hidden trackers');
  expect(names('timer')).toEqual([]);
  await open('/search');
  expect(shown().join()).not.toContain('Guitar');
});
