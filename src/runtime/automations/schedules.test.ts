import { describe, expect, test } from 'vitest';

import { deleteRule, editRule, switchRule } from '@/actions/automations/save';
import { settleBacklog } from '@/actions/automations/schedules';
import { deleteTracker, restoreTracker } from '@/actions/deleted';
import { editEntry } from '@/actions/entries';
import { editTracker } from '@/actions/trackers';
import { revert } from '@/actions/undo';
import { loadUpcoming } from '@/db/repos/reminders';
import { activeRules, ruleTrouble } from '@/lib/automations/rules';
import { entryValue } from '@/lib/catalog/values';
import { MINUTE } from '@/lib/time/days';

import { automated, oneDevice, ruleOf, wall } from '../../../test/support/automations';
import { act } from '../../../test/support/store';
import { syncEach, twoDevices } from '../../../test/support/sync-devices';

/** Unless told otherwise, it starts at noon on Wednesday 28 October and logs each day at 9:00. */
async function daily(start?, cron = '0 9 * * *') {
  const device = await oneDevice(start);
  return { ...device, rule: await device.addRule({ cron, targetTrackerId: device.water }) };
}

async function nextTimes(store) {
  const upcoming = await store.read((reader) =>
    loadUpcoming(reader, activeRules(reader.catalog), 1, { firstWeekday: 0 }),
  );
  return upcoming.map(({ moment }) => wall(moment));
}

describe('a schedule', () => {
  test.each([
    ['is skipped', '2026-03-08T00:00:00-05:00', '30 2 * * *', '03-08 02:30', '2026-03-08T03:30:00-04:00'],
    ['is repeated', '2026-11-01T00:00:00-04:00', '30 1 * * *', '11-01 01:30', '2026-11-01T01:30:00-04:00'],
  ])('fires once when its time %s by a clock change', async (_, start, cron, shown, instant) => {
    const { clock, runner, times, entries, water, system } = await daily(start, cron);
    for (let step = 0; step < 30; step++) {
      clock.advance(10 * MINUTE);
      await runner.run();
    }
    expect(await times(water)).toEqual([shown]);
    expect(await entries(water)).toMatchObject([{ at: Date.parse(instant), updatedAt: 0 }]);
    expect(system.steps).toMatchObject([{ missed: false }]);
  });

  test('follows a change of zone, once a day in either direction', async () => {
    const { clock, runAt, entries, times, water } = await daily();
    await runAt('2026-10-29T09:00:00-04:00');
    clock.zone = 'America/Los_Angeles';
    await runAt('2026-10-29T09:00:00-07:00', '2026-10-30T08:59:00-07:00');
    expect(await times(water)).toEqual(['10-29 09:00']);
    await runAt('2026-10-30T09:00:00-07:00');
    clock.zone = 'Asia/Tokyo';
    await runAt('2026-10-31T15:00:00+09:00');
    expect(await times(water)).toEqual(['10-29 09:00', '10-30 09:00', '10-31 09:00']);
    expect((await entries(water)).map(({ utcOffset }) => utcOffset)).toEqual([-240, -420, 540]);
  });

  test('catches up at its own times, and stays undone', async () => {
    const { store, runAt, times, water, system } = await daily(undefined, '0 9 * * 1,2,3,4,5\n30 17 * * 1,2,3,4,5');
    await runAt('2026-11-02T10:00:00-05:00');
    const thisWeek = ['10-28 17:30', '10-29 09:00', '10-29 17:30', '10-30 09:00', '10-30 17:30'];
    expect(await times(water)).toEqual([...thisWeek, '11-02 09:00']);
    expect(system.steps).toMatchObject([{ missed: true, result: 6 }]);
    await act(store, revert, system.steps[0].changes);
    await runAt('2026-11-02T17:30:00-05:00');
    expect(await times(water)).toEqual(['11-02 17:30']);
  });

  test.each([
    ['log', 10],
    ['skip', 1],
  ])('more than seven days behind waits to be told to %s', async (choice, count) => {
    const { store, runAt, times, water, system } = await daily();
    await runAt('2026-11-06T10:00:00-05:00');
    expect([await times(water), system.backlog]).toEqual([[], true]);
    await act(store, settleBacklog, choice);
    await runAt('2026-11-07T09:00:00-05:00');
    expect([(await times(water)).length, system.backlog]).toEqual([count, false]);
  });

  test('never reaches before its last edit', async () => {
    const { store, runAt, times, water, rule } = await daily();
    await act(store, editRule, rule.id, { enabled: false });
    await runAt('2026-11-20T10:00:00-05:00');
    await act(store, editRule, rule.id, { enabled: true });
    await runAt('2026-11-21T10:00:00-05:00');
    expect(await times(water)).toEqual(['11-21 09:00']);
  });

  test('is not stalled by a clock that once ran a year ahead', async () => {
    const { store, runAt, times, water } = await daily();
    await runAt('2027-10-28T12:00:00-04:00');
    await act(store, settleBacklog, 'skip');
    await runAt('2026-10-29T09:00:00-04:00');
    expect(await times(water)).toEqual(['10-29 09:00']);
  });

  test('that 1.0 left with a stamp a year ahead fires again, when it says it will', async () => {
    const { store, clock, runAt, times, water } = await oneDevice('2027-10-28T12:00:00-04:00');
    await act(store, (tx) => tx.create('automation', ruleOf({ cron: '0 9 * * *', targetTrackerId: water })));
    clock.set('2026-10-28T12:00:00-04:00');
    expect(await nextTimes(store)).toEqual(['10-29 09:00']);
    await runAt('2026-10-28T12:00:00-04:00', '2026-10-30T10:00:00-04:00');
    expect(await times(water)).toEqual(['10-29 09:00', '10-30 09:00']);
  });

  test('from 1.0 catches up to its last edit', async () => {
    const { store, runAt, times, water } = await oneDevice();
    await act(store, (tx) => tx.create('automation', ruleOf({ cron: '0 9 * * *', targetTrackerId: water })));
    await runAt('2026-10-30T10:00:00-04:00');
    expect(await times(water)).toEqual(['10-29 09:00', '10-30 09:00']);
  });

  test.each([
    ['switching off', (tx, id) => switchRule(tx, id, false)],
    ['deleting', deleteRule],
  ])('does not fill in the days before %s is undone', async (_, stop) => {
    const { store, runAt, times, water, rule } = await daily();
    const { changes } = await store.write((tx) => stop(tx, rule.id));
    await runAt('2026-10-31T10:00:00-04:00');
    await act(store, revert, changes);
    await runAt('2026-10-31T10:00:00-04:00', '2026-11-01T10:00:00-05:00');
    expect(await times(water)).toEqual(['11-01 09:00']);
  });

  test('keeps its backlog when only its value is edited, and names no next time while it waits', async () => {
    const { store, runAt, system, rule } = await daily();
    await runAt('2026-11-06T10:00:00-05:00');
    await act(store, editRule, rule.id, { amount: { value: 2, unitId: null } });
    await runAt('2026-11-06T10:01:00-05:00');
    expect([system.backlog, await nextTimes(store)]).toEqual([true, []]);
  });

  test('pauses while its target is deleted, and does not fill in those days', async () => {
    const { store, runAt, times, water, rule } = await daily();
    await act(store, deleteTracker, water);
    await runAt('2026-10-30T12:00:00-04:00');
    expect(ruleTrouble(store.catalog, rule).key).toBe('automations.trouble.deleted');
    await act(store, restoreTracker, water);
    await runAt('2026-10-30T12:01:00-04:00', '2026-10-31T09:00:00-04:00');
    expect(await times(water)).toEqual(['10-31 09:00']);
  });

  test('whose value no longer fits pauses, and holds up no other', async () => {
    const { store, runAt, times, water, track, addRule } = await daily();
    const tea = await track('Tea');
    await addRule({ cron: '0 9 * * *', targetTrackerId: tea });
    await act(store, editTracker, water, { min: { value: 2, unitId: null } });
    await runAt('2026-10-29T09:00:00-04:00');
    expect([await times(water), await times(tea)]).toEqual([[], ['10-29 09:00']]);
  });

  test.each([
    ['convert', 3.107],
    ['keep', 5],
  ])('keeps its meaning when kilometers become miles by "%s"', async (change, miles) => {
    const { store, runAt, entries, track, addRule } = await oneDevice();
    const run = await track('Run', { unitId: 'km' });
    await addRule({ cron: '0 9 * * *', targetTrackerId: run, amount: { value: 5, unitId: 'km' } });
    await runAt('2026-10-29T09:00:00-04:00');
    const tracker = await act(store, editTracker, run, { unitId: 'mi' }, change);
    await runAt('2026-10-30T09:00:00-04:00');
    const values = (await entries(run)).map(({ body }) => entryValue(store.catalog, tracker, JSON.parse(body)));
    expect(values).toEqual([expect.closeTo(miles), expect.closeTo(miles)]);
  });
});

describe('three synced devices', () => {
  async function three({ online }) {
    const { phone, laptop, another, clock } = await twoDevices();
    const synced = [phone, laptop, await another()];
    const devices = synced.map((one) => automated(one.store, online ? { mergeFolder: one.sync } : {}));
    const [water, salt] = [await phone.track('Water'), await phone.track('Salt')];
    const rule = await devices[0].addRule({ cron: '0 9 * * *', targetTrackerId: water });
    await devices[0].addRule({ sourceTrackerId: water, targetTrackerId: salt });
    await syncEach(...synced);
    return { clock, synced, devices, water, salt, rule };
  }

  test('make one entry of the same content, and one chained entry', async () => {
    const { synced, devices, water, salt } = await three({ online: false });
    for (const [index, device] of devices.entries()) await device.runAt(`2026-10-29T1${index}:00:00-04:00`);
    const held = () => Promise.all(devices.map(async (one) => [await one.entries(water), await one.entries(salt)]));
    const [first, ...others] = await held();
    expect(first.map(({ length }) => length)).toEqual([1, 1]);
    expect(others).toEqual([first, first]);
    await syncEach(...synced, ...synced);
    expect(await held()).toEqual([first, first, first]);
  });

  test('let a correction and a deletion beat the copies that a late device makes', async () => {
    const { synced, devices, water } = await three({ online: false });
    const [phone, , tablet] = devices;
    await phone.runAt('2026-10-30T09:00:00-04:00');
    const [corrected, deleted] = await phone.entries(water);
    await act(phone.store, editEntry, corrected.id, { value: 7 });
    await act(phone.store, (tx) => tx.remove('entry', [deleted.id]));
    await tablet.runAt('2026-10-30T20:00:00-04:00');
    await syncEach(...synced, ...synced);
    for (const one of devices)
      expect((await one.entries(water)).map(({ body }) => JSON.parse(body).value)).toEqual([7]);
  });

  test('keep firing a rule that was switched off and on under a clock a year fast', async () => {
    const { clock, synced, devices, water, rule } = await three({ online: false });
    clock.set('2027-10-28T12:00:00-04:00');
    for (const enabled of [false, true]) await act(devices[0].store, switchRule, rule.id, enabled);
    await devices[0].runAt('2027-10-29T09:00:00-04:00');
    clock.set('2026-10-29T12:00:00-04:00');
    await syncEach(...synced);
    for (const one of devices) {
      await one.runAt('2026-10-29T12:00:00-04:00');
      expect(await nextTimes(one.store)).toEqual(['10-30 09:00']);
      await one.runAt('2026-10-31T09:00:00-04:00');
      expect((await one.times(water)).slice(0, -1)).toEqual(['10-30 09:00', '10-31 09:00']);
    }
  });

  test('merge the folder before catching up', async () => {
    const { synced, devices, water, rule } = await three({ online: true });
    await act(devices[0].store, editRule, rule.id, { enabled: false });
    await synced[0].sync();
    await devices[1].runAt('2026-10-31T12:00:00-04:00');
    await devices[2].runAt('2026-11-30T12:00:00-05:00');
    expect([await devices[1].times(water), devices[2].system.backlog]).toEqual([[], false]);
  });
});
