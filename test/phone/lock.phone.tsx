import { isHiddenFromAccessibility, screen } from '@testing-library/react-native/pure';

import { buildFormula } from '@/lib/formulas/read';

import {
  add,
  backToTabs,
  device,
  field,
  fill,
  launch,
  names,
  open,
  restart,
  shown,
  stored,
  tap,
  valueOf,
  wait,
} from './support';
import { emit } from './support/doubles/react-native';
import { security } from './support/doubles/security';

const MINUTE = 60_000;

const isLocked = () => shown().includes('Notchbook is locked');
const canSee = (text) =>
  screen.queryAllByText(text, { includeHiddenElements: true }).some((view) => !isHiddenFromAccessibility(view));

async function leaveFor(milliseconds) {
  emit('change', 'background');
  await wait();
  jest.setSystemTime(Date.now() + milliseconds);
  emit('change', 'active');
  await wait();
}

async function turnOnLock(...choices) {
  await open('/settings/privacy');
  await tap('Lock Notchbook');
  for (const [label, choice] of choices) await tap(label).then(() => tap(choice));
  security.answer = 'user_cancel';
}

test('the app locks after its time away, shows nothing for a link, and keeps a half-filled form', async () => {
  await launch();
  const [pain] = await add('tracker', { name: 'Pain' });
  await turnOnLock();
  expect(security.isCoveredInSwitcher).toBe(true);
  await open(`/log/${pain.id}`);
  await fill('Value', '7');
  await leaveFor(MINUTE / 2);
  expect([isLocked(), canSee(/Pain/)]).toEqual([false, true]);

  await leaveFor(MINUTE);
  expect([isLocked(), canSee(/Pain/), names(), security.prompts.length]).toEqual([true, false, ['Unlock'], 2]);
  security.answer = 'passed';
  await tap('Unlock');
  expect([isLocked(), valueOf(field('Value'))]).toEqual([false, '7']);

  security.answer = 'lockout';
  await restart(`/trackers/${pain.id}`);
  for (const link of ['/search', '/export', `/log/${pain.id}`]) {
    await open(link);
    expect([isLocked(), canSee(/Pain/), names()]).toEqual([true, false, ['Unlock']]);
  }
});

test('locking at once doesn’t take the system’s own prompt for leaving, and the car still logs', async () => {
  await launch();
  const [pain] = await add('tracker', { name: 'Pain' });
  await turnOnLock([/^When to lock/, 'As soon as I leave']);
  await leaveFor(0);
  const app = await jest.requireActual('@/runtime/open-app').openApp();
  const log = { id: '01a187b1-67ae-7000-8000-01be8fa00ee3', at: Date.now(), utcOffset: -240, origin: 'car' };
  const { receiveLog } = jest.requireActual('@/runtime/outside-logs');
  await Promise.all([receiveLog(app, { ...log, trackerId: pain.id, value: 3, unitId: null }), wait()]);
  expect([isLocked(), (await stored('entry')).length]).toEqual([true, 1]);
  security.answer = 'passed';
  await tap('Unlock');
  expect(isLocked()).toBe(false);
});

test('a lock on hidden trackers leaves the rest open, and asks before Show Hidden or a backup', async () => {
  await launch();
  await add('tracker', { name: 'Water' }, { name: 'Relapses', hidden: true });
  await turnOnLock([/^What to lock/, 'Only hidden trackers']);
  await tap('Lock now');
  await open('/settings/data');
  await tap(/^Back up now/);
  await open('/search');
  await fill('Find or log', 'relapses 2');
  expect(names().join()).not.toContain('Hidden tracker');
  await backToTabs();
  await open('/trackers');
  await tap('Show 1 hidden tracker');
  expect([canSee(/Water/), canSee(/Relapses/), device.shared]).toEqual([true, false, []]);
  security.answer = 'passed';
  await tap('Show 1 hidden tracker');
  expect(canSee(/Relapses/)).toBe(true);
  await restart('/trackers');
  expect([canSee(/Water/), canSee(/Relapses/)]).toEqual([true, false]);
});

test('a formula that reads a locked tracker can’t be edited until the user unlocks', async () => {
  await launch();
  const [secret] = await add('tracker', { name: 'Relapses', hidden: true });
  const formula = buildFormula('[input] * 2', () => ({
    trackerId: secret.id,
    unitId: null,
    writtenAt: 0,
    connected: false,
  }));
  const [double] = await add('tracker', { name: 'Double', kind: 'calculated', formula });
  await turnOnLock([/^What to lock/, 'Only hidden trackers']);
  await tap('Lock now');
  await open(`/edit-tracker/${double.id}`);
  expect([canSee('Edit tracker'), canSee(/Relapses/)]).toEqual([false, false]);
  security.answer = 'passed';
  await tap('Show Hidden');
  expect(valueOf(field('Formula'))).toBe('[Relapses] × 2');
});

test('a phone with no passcode can’t turn the lock on, and isn’t shut out by removing it', async () => {
  security.hasPasscode = false;
  await launch('/settings/privacy');
  await tap('Lock Notchbook');
  expect(shown()).toContain('Set a passcode or screen lock in this device’s settings first.');
  security.hasPasscode = true;
  await turnOnLock();
  security.hasPasscode = false;
  await restart('/settings/privacy');
  expect(isLocked()).toBe(false);
  await tap('Lock Notchbook');
  expect(security.isCoveredInSwitcher).toBe(false);
});
