import { expect, test } from 'vitest';

import { snoozeReminder } from '@/actions/automations/reminders';
import { logEntry } from '@/actions/entries';
import { addPause, skipDays } from '@/actions/pauses';
import { readAnswer } from '@/lib/automations/reminders';
import { fromCron, toCron } from '@/lib/automations/schedule';
import { dayFromDate } from '@/lib/time/days';

import { oneDevice, wall } from '../../../test/support/automations';
import { act } from '../../../test/support/store';

// A Wednesday.
const TODAY = dayFromDate(2026, 10, 28);

async function reminded(tracker, rule, phone = true) {
  const device = await oneDevice(undefined, { phone });
  const id = await device.track('Pills', tracker);
  await device.addRule({ cron: '0 21 * * *', action: 'remind', targetTrackerId: id, ...rule });
  await device.runner.run();
  const change = async (action, ...args) => {
    await act(device.store, action, ...args);
    await device.runner.run();
  };
  const timings = () => device.system.planned.map(({ timing }) => timing);
  return {
    ...device,
    id,
    change,
    timings,
    take: () => change(logEntry, { trackerId: id, value: 1 }),
    dates: () => timings().flatMap((timing) => (timing.wall ? wall({ at: timing.wall, utcOffset: 0 }) : [])),
    presented: () => device.system.presented.map(({ moment }) => wall(moment)),
  };
}

test('the evening dose still rings after the morning’s, and stops once the goal is met', async () => {
  const goal = { value: 2, unitId: null, direction: 'atLeast', per: 'day' };
  const { take, timings, dates } = await reminded({ goal }, { onlyIfUnlogged: true });
  await take();
  expect(timings()).toEqual([{ repeat: 'daily', minute: 21 * 60 }]);
  await take();
  expect(dates()[0]).toBe('11-04 21:00');
});

test('a reminder keeps quiet on days that are skipped, paused or not due', async () => {
  const { id, change, runAt, presented } = await reminded({ schedule: { weekdays: [1, 3, 4, 5] } }, {}, false);
  await change(skipDays, id, [TODAY]);
  await change(addPause, { trackerId: null, from: TODAY + 2, to: TODAY + 2 });
  await runAt(...[28, 29, 30, 31].map((date) => `2026-10-${date}T21:00:00-04:00`), '2026-11-02T21:00:00-05:00');
  expect(presented()).toEqual(['10-29 21:00', '11-02 21:00']);
});

test('a phone is told only of the days on which something is due', async () => {
  const weekly = await reminded({ schedule: { weekdays: [1, 5] } }, {});
  expect(weekly.timings().map(({ weekday }) => weekday)).toEqual([5, 1]);
  const { take, dates, timings } = await reminded({ schedule: { every: 10, unit: 'day' } }, { onlyIfUnlogged: true });
  await take();
  expect([dates()[0], timings().length]).toEqual(['11-07 21:00', dates().length]);
});

test('a reminder repeats every so many days, across a clock change', async () => {
  const schedule = { weekdays: [], monthDay: null, interval: { days: 3, from: TODAY - 1 }, times: [9 * 60] };
  const cron = toCron(schedule);
  expect(fromCron(cron)).toMatchObject({ interval: schedule.interval, times: schedule.times });
  expect((await reminded({}, { cron })).dates().slice(0, 3)).toEqual(['10-30 09:00', '11-02 09:00', '11-05 09:00']);
});

test('a snoozed reminder comes back once, an hour later, for its own day', async () => {
  const { system, change, runAt, presented } = await reminded({}, { cron: '30 23 * * *' }, false);
  await runAt('2026-10-28T23:30:00-04:00');
  await change(snoozeReminder, system.presented[0]);
  await runAt('2026-10-29T00:29:00-04:00');
  expect(presented()).toHaveLength(1);
  await runAt('2026-10-29T00:30:00-04:00', '2026-10-29T00:31:00-04:00');
  expect(presented()).toEqual(['10-28 23:30', '10-28 23:30']);
});

test('a phone plans a snooze that was pressed while the app was closed, until something is logged', async () => {
  const { store, clock, system, change, take, dates } = await reminded({}, {});
  const [rule] = store.catalog.records.automation.values();
  clock.set('2026-10-28T21:00:00-04:00');
  const moment = { at: clock.now(), utcOffset: -240 };
  clock.set('2026-10-28T21:05:00-04:00');
  await change(snoozeReminder, { rule, moment });
  expect(dates()).toEqual(['10-28 22:05']);
  expect(readAnswer({ reminderId: system.planned[0].id }, clock)).toEqual({ ruleId: rule.id, moment });
  await take();
  expect(dates()).toEqual([]);
});
