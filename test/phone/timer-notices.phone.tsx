import { appModule, close, finished, settle, startInBackground } from './support/background';
import { device } from './support/device';
import { pressNotification, shownNotifications, sleepUntil } from './support/doubles/notifications';

const plain = (text) => text.replace(/[\u2066-\u2069]/g, '').replace(/\s/g, ' ');
const onShow = () =>
  shownNotifications().map(({ title, body, buttons }) => plain([title, body, ...buttons].join(' | ')));

async function timing() {
  const phone = await startInBackground();
  appModule('runtime/timer-notices').startTimerNotices(phone.app);
  const draft = { name: 'Reading', kind: 'number', unitId: 'min' };
  const tracker = await phone.write((tx) => appModule('actions/trackers').createTracker(tx, draft));
  const timer = await phone.write((tx) => appModule('actions/timers').startTimer(tx, tracker.id));
  return { ...phone, tracker, timer };
}

async function stopWhileClosed(time) {
  await close();
  sleepUntil(time);
  await pressNotification('Reading', 'Stop and log');
  return startInBackground();
}

test('a timer’s notification follows it, and doesn’t name a hidden tracker', async () => {
  const { write, tracker, timer } = await timing();
  expect(onShow()).toEqual(['Reading | Running since Oct 28, 12:00 | Stop and log']);
  sleepUntil('2026-10-28T12:05:00.900-04:00');
  await write((tx) => appModule('actions/timers').pauseTimer(tx, timer.id));
  await write((tx) => appModule('actions/trackers').editTracker(tx, tracker.id, { hidden: true }));
  expect(onShow()).toEqual(['Timer | Paused at 5 min | Stop and log']);
  await write((tx) => appModule('actions/timers').discardTimer(tx, timer.id));
  expect(onShow()).toEqual([]);
});

test('Stop logs the run with the app closed', async () => {
  await timing();
  const { entries } = await stopWhileClosed('2026-10-28T12:25:00.900-04:00');
  expect([await entries(), onShow()]).toMatchObject([[{ value: 25 }], []]);
});

test('Stop logs once when the press is heard both by the task and by the listener', async () => {
  const { entries } = await timing();
  sleepUntil('2026-10-28T12:25:00.900-04:00');
  await finished(pressNotification('Reading', 'Stop and log'));
  expect([await entries(), onShow()]).toMatchObject([[{ value: 25 }], []]);
});

test('a forgotten timer is not logged unasked: iOS opens to ask, and Android pauses it', async () => {
  await timing();
  const { entries } = await stopWhileClosed('2026-10-28T21:00:00.900-04:00');
  expect(await entries()).toEqual([]);
  if (device.platform === 'ios')
    expect(appModule('context/timer-press').useTimerPress.getState().press.choice).toBe('stop');
  else expect(onShow()).toEqual(['Reading | Paused at 9 h. Open it to check the time before it’s logged.']);
});

test('told to hide values, the notification stops naming its tracker', async () => {
  await timing();
  appModule('context/preferences').setPreference(appModule('context/lock').HIDE_VALUES_OUTSIDE, true);
  await settle();
  expect(onShow()).toEqual(['Timer | Running since Oct 28, 12:00 | Stop and log']);
});
