import { describe, expect, test } from 'vitest';

import { createRule, editRule } from '@/actions/automations/save';
import { deleteTracker } from '@/actions/deleted';
import { checkedEntry, editEntry, logEntry } from '@/actions/entries';
import { revert } from '@/actions/undo';
import { Locked } from '@/lib/purchases';
import { HOUR, MINUTE } from '@/lib/time/days';

import { automated, oneDevice, ruleOf } from '../../../test/support/automations';
import { act } from '../../../test/support/store';
import { syncEach, twoDevices } from '../../../test/support/sync-devices';

describe('a chain', () => {
  async function chain() {
    const device = await oneDevice();
    const ids = [await device.track('A'), await device.track('B'), await device.track('C')];
    const [a, b, c] = ids;
    await device.addRule({ sourceTrackerId: b, targetTrackerId: c });
    await device.addRule({ sourceTrackerId: a, targetTrackerId: b });
    const counts = () => Promise.all(ids.map(async (id) => (await device.entries(id)).length));
    const logA = () => device.store.write((tx) => logEntry(tx, { trackerId: a, value: 1 }));
    return { ...device, a, b, c, counts, logA };
  }

  test('commits and is undone with its first entry; edits, redo and imports start none', async () => {
    const { store, a, counts, logA } = await chain();
    const { result, changes } = await logA();
    await act(store, editEntry, result.id, { value: 2 });
    expect(await counts()).toEqual([1, 1, 1]);
    const undone = await store.write((tx) => revert(tx, changes));
    expect(await counts()).toEqual([0, 0, 0]);
    await act(store, revert, undone.changes);
    await act(store, (tx) => tx.create('entry', checkedEntry(tx, { trackerId: a, value: 1, origin: 'import' })));
    expect(await counts()).toEqual([2, 1, 1]);
  });

  test('that would loop is refused, though a reminder may point back', async () => {
    const { a, c, addRule } = await chain();
    await expect(addRule({ sourceTrackerId: c, targetTrackerId: a })).rejects.toMatchObject({
      params: { path: 'C → A → B → C' },
    });
    await expect(addRule({ sourceTrackerId: a, targetTrackerId: a })).rejects.toThrow('automations.problem.same');
    expect(await addRule({ sourceTrackerId: c, targetTrackerId: a, action: 'remind' })).toHaveProperty('id');
  });

  test('that sync closed into a loop fires each rule once', async () => {
    const { store, a, c, counts, logA } = await chain();
    await act(store, (tx) => tx.create('automation', ruleOf({ sourceTrackerId: c, targetTrackerId: a })));
    await logA();
    expect(await counts()).toEqual([2, 1, 1]);
  });

  test('with a deleted target still saves the entry', async () => {
    const { store, b, counts, logA } = await chain();
    await act(store, deleteTracker, b);
    await logA();
    expect(await counts()).toEqual([1, 0, 0]);
  });

  test('that ends in a reminder shows it once, even after a restart', async () => {
    const { store, c, water, addRule, logA } = await chain();
    await addRule({ sourceTrackerId: c, targetTrackerId: water, action: 'remind' });
    await logA();
    const { runner, system } = automated(store, { phone: true });
    await runner.run();
    await runner.run();
    expect(system.shown).toMatchObject([{ title: 'Time to log Water', body: 'C has a new entry.' }]);
  });
});

describe('a place rule', () => {
  const place = { name: 'Gym', lat: 40.7, lon: -74, radiusM: 150 };

  async function gym() {
    const device = await oneDevice(undefined, { phone: true });
    const visits = await device.track('Visits', { captureLocation: true });
    const rules = [
      await device.addRule({ trigger: 'arrive', place, targetTrackerId: visits }),
      await device.addRule({ trigger: 'leave', place, targetTrackerId: device.water }),
    ];
    await device.runner.run();
    const [{ id: fenceId }] = device.system.watched;
    async function report(sides, apart = HOUR) {
      for (const side of sides.split(' ')) {
        device.clock.advance(apart);
        await device.runner.cross({ fenceId, isInside: side === 'in', lat: 40.7005, lon: -74.001 });
      }
      return [(await device.entries(visits)).length, (await device.entries(device.water)).length];
    }
    return { ...device, visits, rules, report };
  }

  test.each([
    ['in', [1, 0]],
    ['out out', [0, 0]],
    ['out in in in', [1, 0]],
    ['in out out in out', [2, 2]],
  ])('fires only on a change of side: %s', async (sides, counts) => {
    expect(await (await gym()).report(sides)).toEqual(counts);
  });

  test('set while the device is there waits for it to leave and come back', async () => {
    const { report } = await gym();
    expect([await report('in', MINUTE), await report('in out in')]).toEqual([
      [0, 0],
      [1, 1],
    ]);
  });

  test('takes a fix that wavers at the edge for one visit', async () => {
    expect(await (await gym()).report('out in out in out', MINUTE)).toEqual([1, 1]);
  });

  test.each([
    ['a minute apart is one visit', MINUTE, null, [1, 1]],
    ['five minutes apart is two', 5 * MINUTE, null, [1, 1, 1, 1]],
    ['keeps an edit made before they sync', MINUTE, 7, [1, 1, 7]],
  ])('crossed by two phones around a five-minute mark: %s', async (_, apart, edit, values) => {
    const { clock, phone, laptop: other } = await twoDevices();
    const both = [phone, other].map(({ store }) => automated(store, { phone: true }));
    const [visits, towels] = [await phone.track('Visits'), await phone.track('Towels')];
    await both[0].addRule({ trigger: 'arrive', place, targetTrackerId: visits });
    await both[0].addRule({ sourceTrackerId: visits, targetTrackerId: towels });
    await syncEach(phone, other);
    clock.set('2026-10-29T09:04:30-04:00');
    for (const { runner, system } of both) {
      await runner.run();
      for (const isInside of [false, true]) await runner.cross({ ...place, fenceId: system.watched[0].id, isInside });
      clock.advance(apart);
    }
    await syncEach(other, phone);
    if (edit) await act(other.store, editEntry, (await both[1].entries(visits))[0].id, { value: edit });
    clock.advance(MINUTE);
    await both[0].runner.run();
    await syncEach(phone, other, phone);
    for (const { runner } of both) await runner.run();
    expect([await phone.values(), await other.values()]).toEqual([values, values]);
  });

  test('records where it fired only on a tracker that captures location', async () => {
    const { store, report, rows, entries, visits, rules } = await gym();
    await report('out in out');
    const places = (await rows('SELECT body FROM places')).map(({ body }) => JSON.parse(body));
    expect(places).toEqual([{ ownerId: (await entries(visits))[0].id, lat: 40.7005, lon: -74.001 }]);
    expect(rules.map(({ id }) => store.catalog.records.firing.get(id).lat)).toEqual([40.7005, null]);
  });

  test('forgets its side while it is off', async () => {
    const { store, runner, report, rules } = await gym();
    await report('out');
    for (const enabled of [false, true]) {
      for (const { id } of rules) await act(store, editRule, id, { enabled });
      await runner.run();
    }
    expect(await report('in', MINUTE)).toEqual([0, 0]);
  });

  test('shares a fence with its twin, within the system’s limit and the radius’s', async () => {
    const { addRule, runner, system, water } = await gym();
    const add = (change) => addRule({ trigger: 'arrive', place: { ...place, ...change }, targetTrackerId: water });
    expect(system.watched).toHaveLength(1);
    for (let lat = 0; lat < 25; lat++) await add({ lat });
    await runner.run();
    expect([system.watched.length, system.watched[0].lat]).toEqual([20, place.lat]);
    for (const radiusM of [99, 1001]) await expect(add({ radiusM })).rejects.toThrow('automations.problem.radius');
  });
});

test('the free try is spent by a successful save, is not refunded, and leaves its rule editable', async () => {
  const { store, water } = await oneDevice();
  const fields = ruleOf({ cron: '0 9 * * *', targetTrackerId: water });
  await expect(act(store, createRule, { ...fields, cron: null })).rejects.toThrow('automations.problem.days');
  const { result, changes } = await store.write((tx) => createRule(tx, fields));
  expect(await act(store, editRule, result.id, { cron: '0 8 * * *' })).toMatchObject({ cron: '0 8 * * *' });
  await act(store, revert, changes);
  await expect(act(store, createRule, fields)).rejects.toBeInstanceOf(Locked);
});
