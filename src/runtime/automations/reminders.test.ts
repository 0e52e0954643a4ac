import { describe, expect, test } from 'vitest';

import { logDefault } from '@/actions/automations/reminders';
import { deleteTracker } from '@/actions/deleted';
import { logEntry } from '@/actions/entries';
import { editTracker } from '@/actions/trackers';
import { readAnswer } from '@/lib/automations/reminders';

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
  const timings = ({ planned }) => planned.map(({ timing }) => timing);
  const dates = (system) =>
    timings(system).flatMap((timing) => (timing.wall ? wall({ at: timing.wall, utcOffset: 0 }) : []));
  const minute = 21 * 60;

  test('the system gets one alarm that repeats, and no reminder is shown twice', async () => {
    const { system, runAt, presented } = await evening(true);
    expect([timings(system), system.waking]).toEqual([[{ repeat: 'daily', minute }], true]);
    const [planned] = system.planned;
    expect(planned).toMatchObject({ title: 'Time to log Tea', logLabel: expect.stringMatching(/^Log 250.ml$/i) });
    await runAt('2026-10-28T21:00:00-04:00');
    expect([system.shown, presented(), system.planned]).toEqual([[], [], [planned]]);
  });

  test.each([
    ['0 21 * * 1,5', [5, 1].map((weekday) => ({ repeat: 'weekly', weekday, minute }))],
    ['0 21 28 * *', [{ repeat: 'monthly', date: 28, minute }]],
    ['30 2 * * *\n0 21 * * *', [minute, 150].map((at) => ({ repeat: 'daily', minute: at }))],
  ])('%j repeats by itself', async (cron, expected) => {
    expect(timings((await evening(true, { cron })).system)).toEqual(expected);
  });

  test('the last day of the month is planned date by date, as far as the system keeps', async () => {
    const planned = dates((await evening(true, { cron: '0 9 L * *\n0 21 L * *' })).system);
    expect([planned.length, ...planned.slice(0, 3)]).toEqual([60, '10-31 09:00', '10-31 21:00', '11-30 09:00']);
  });

  test('an entry withdraws that day’s "only if not logged yet", and the other weekdays go on repeating', async () => {
    const { system, drink, runAt } = await evening(true, { onlyIfUnlogged: true });
    await drink();
    expect(timings(system).flatMap(({ weekday }) => weekday ?? [])).toEqual([4, 5, 6, 0, 1, 2]);
    expect(dates(system).slice(0, 2)).toEqual(['11-04 21:00', '11-11 21:00']);
    await runAt('2026-10-28T21:01:00-04:00');
    expect(timings(system)).toEqual([{ repeat: 'daily', minute }]);
  });

  test('a time that has rung is left out when a flight west brings it round again', async () => {
    const { system, clock, runAt } = await evening(true);
    await runAt('2026-10-28T21:00:00-04:00');
    clock.zone = 'America/Los_Angeles';
    await runAt('2026-10-28T20:00:00-07:00');
    expect(timings(system)[0]).toEqual({ repeat: 'weekly', weekday: 4, minute });
  });

  test.each(['2026-11-03T20:59:59-05:00', '2026-11-04T00:10:00-05:00'])(
    'a repeating reminder shown at %s is that evening’s',
    async (time) => {
      const { system, clock } = await evening(true);
      const { moment } = readAnswer({ reminderId: system.planned[0].id, shownAt: Date.parse(time) }, clock);
      expect(moment).toEqual({ at: Date.parse('2026-11-03T21:00:00-05:00'), utcOffset: -300 });
    },
  );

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
