import { describe, expect, test } from 'vitest';

import { logDefault } from '@/actions/automations/reminders';
import { deleteTracker } from '@/actions/deleted';
import { logEntry } from '@/actions/entries';
import { editTracker } from '@/actions/trackers';
import { readReminderId } from '@/lib/automations/reminders';

import { oneDevice, wall } from '../../../test/support/automations';
import { act } from '../../../test/support/store';

async function evening(phone, more?) {
  const device = await oneDevice(undefined, { phone });
  const tea = await device.track('Tea', { unitId: 'ml', defaultValue: { value: 250, unitId: 'ml' } });
  await device.addRule({ cron: '0 21 * * *', action: 'remind', targetTrackerId: tea, ...more });
  await device.runner.run();
  const change = async (action, ...args) => {
    await act(device.store, action, ...args);
    await device.runner.run();
  };
  const presented = () => device.system.presented.map(({ moment }) => wall(moment));
  return { ...device, tea, change, presented, drink: () => change(logEntry, { trackerId: tea, value: 100 }) };
}

describe('on a phone', () => {
  test('the system gets as many reminders as it keeps, and none is shown twice', async () => {
    const { system, runAt, presented } = await evening(true);
    expect([system.planned.length, system.waking]).toEqual([60, true]);
    expect(system.planned[0]).toMatchObject({
      title: 'Time to log Tea',
      logLabel: expect.stringMatching(/^Log 250.ml$/i),
    });
    expect(system.planned[4].at).toBe(Date.parse('2026-11-01T21:00:00-05:00'));
    await runAt('2026-10-28T21:00:00-04:00');
    expect([system.shown, presented()]).toEqual([[], []]);
  });

  test('an entry withdraws that day’s "only if not logged yet"', async () => {
    const { system, drink } = await evening(true, { onlyIfUnlogged: true });
    await drink();
    expect(wall(readReminderId(system.planned[0].id).moment)).toBe('10-29 21:00');
  });

  test('a hidden tracker is not named, and a deleted one has no reminders', async () => {
    const { system, change, tea } = await evening(true);
    await change(editTracker, tea, { hidden: true });
    expect(system.planned[0]).toMatchObject({ title: 'Time to log', logLabel: null });
    await change(deleteTracker, tea);
    expect([system.planned, system.waking]).toEqual([[], false]);
  });

  test('without permission, reminders show inside the app', async () => {
    const { system, runAt, presented } = await evening(true);
    system.allowed = false;
    await runAt('2026-10-28T21:00:00-04:00');
    expect([system.planned, presented()]).toEqual([[], ['10-28 21:00']]);
  });
});

describe('on a computer', () => {
  test('a reminder on time is a notification too, and of missed ones the last shows once', async () => {
    const { system, runAt, presented } = await evening(false);
    await runAt('2026-10-28T21:00:00-04:00', '2026-11-20T08:00:00-05:00', '2026-11-20T08:01:00-05:00');
    expect([presented(), system.shown.length]).toEqual([['10-28 21:00', '11-19 21:00'], 1]);
  });

  test('a day with an entry stays quiet, if asked', async () => {
    const { runAt, presented, drink } = await evening(false, { onlyIfUnlogged: true });
    await drink();
    await runAt('2026-10-28T21:00:00-04:00', '2026-10-29T21:00:00-04:00');
    expect(presented()).toEqual(['10-29 21:00']);
  });

  test('a missed reminder that an entry has answered since is left out', async () => {
    const { clock, presented, drink } = await evening(false);
    clock.set('2026-10-28T22:00:00-04:00');
    await drink();
    expect(presented()).toEqual([]);
  });

  test('answering twice after midnight logs the default once, on the reminder’s day', async () => {
    const { store, system, runAt, times, tea } = await evening(false);
    await runAt('2026-10-29T00:20:00-04:00');
    const [reminder] = system.presented;
    expect(await act(store, logDefault, reminder, reminder.moment)).toMatchObject([{ value: 250, unitId: 'ml' }]);
    await act(store, logDefault, reminder, reminder.moment);
    expect(await times(tea)).toEqual(['10-28 21:00']);
  });
});
