import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

import { addCards, changeCard } from '@/actions/cards';
import { createCheckin, editCheckin } from '@/actions/checkins';
import { mergeTrackers } from '@/actions/combine-trackers';
import { deleteEntries, editEntry } from '@/actions/entries';
import { dismissConflict, takeLostValue } from '@/actions/review';
import { changeSetting } from '@/actions/settings';
import { changeLook } from '@/actions/themes';
import { editTracker } from '@/actions/trackers';
import { createUnit, editUnit } from '@/actions/units';
import { DAY_START } from '@/lib/catalog/settings';
import { DAY, MINUTE } from '@/lib/time/days';

import { devicesApart, SYNC_ORDERS } from '../../test/support/apart';
import { makeSyncFile } from '../../test/support/sync-files';

const goalOf = (value, unitId) => ({ value, unitId, direction: 'atMost', per: 'day' });
const takeFirst = async (device) => device.act(takeLostValue, (await device.items())[0].conflict);

async function withWeight(order?) {
  const world = await devicesApart(order);
  const weight = await world.phone.create('Weight', { unitId: 'kg', aggregation: 'avg', goal: goalOf(65, 'kg') });
  return { ...world, weight, entry: await world.phone.log(weight, 70) };
}

describe.each(SYNC_ORDERS)('where both changed one thing and %s', (order) => {
  test('the later stands, every device lists the other, and taking or dismissing it settles it for all', async () => {
    const { phone, laptop, apart, together, weight, entry } = await withWeight(order);
    const devices = await apart(
      () =>
        phone
          .act(editTracker, weight, { name: 'Mass' })
          .then(() => phone.act(editEntry, entry, { value: 160, unitId: 'lb' })),
      () => laptop.act(editTracker, weight, { name: 'Peso' }).then(() => laptop.act(editEntry, entry, { value: 71 })),
    );
    for (const { review } of devices)
      expect(await review()).toEqual([
        'Peso · Name: Peso, not Mass',
        'Peso · Oct 28, 2026, 12:00 PM · Value: 71 kg, not 72.57 kg',
      ]);

    await phone.act(dismissConflict, (await phone.items())[0].conflict);
    await laptop.act(takeLostValue, (await laptop.items())[1].conflict);
    await together();
    for (const { history, review } of [phone, laptop])
      expect([await history(), await review()]).toEqual([['Peso: 72.57 kg'], []]);
  });

  test('a unit loses with its relabel and its goal, and they all come back with one press', async () => {
    const { phone, laptop, apart, together, weight } = await withWeight(order);
    await apart(
      () => phone.act(editTracker, weight, { unitId: 'lb' }, 'keep'),
      () => laptop.act(editTracker, weight, { unitId: 'g' }, 'convert'),
    );
    expect([await phone.history(), phone.tracker(weight).goal]).toEqual([['Weight: 70,000 g'], goalOf(65, 'kg')]);
    expect(await phone.review()).toEqual(['Weight · Unit: grams, not pounds, keeping the numbers']);

    await takeFirst(laptop);
    await together();
    expect([await phone.history(), phone.tracker(weight).goal]).toEqual([['Weight: 70 lb'], goalOf(65, 'lb')]);
    expect(await phone.review()).toEqual([]);
  });

  test('a tracker that was added to a check-in is offered where the other device added and removed it', async () => {
    const { phone, laptop, apart, weight } = await withWeight(order);
    const tea = await phone.create('Tea');
    const { id } = await phone.act(createCheckin, { name: 'Morning', icon: 'sunny', items: [weight] });
    const list = ({ act }, ...items) => act(editCheckin, id, { items });
    await apart(
      () => list(phone, weight, tea),
      () => list(laptop, weight, tea).then(() => list(laptop, weight)),
    );
    expect(await phone.review()).toEqual([expect.stringMatching(/^Morning · Trackers: Weight, not Weight.+Tea$/)]);
    await takeFirst(phone);
    expect([phone.store.catalog.records.checkin.get(id).trackerIds, await phone.review()]).toEqual([[weight, tea], []]);
  });

  test('a limit for a number never becomes a rating’s stars', async () => {
    const { phone, laptop, apart } = await devicesApart(order);
    const pain = await phone.create('Pain');
    await apart(
      () => phone.act(editTracker, pain, { kind: 'rating' }),
      () => laptop.act(editTracker, pain, { max: { value: 200, unitId: null } }),
    );
    expect(laptop.tracker(pain)).toMatchObject({ kind: 'rating', max: null });
    expect(await laptop.review()).toEqual(['Pain · Maximum: None, not 200']);
    await expect(takeFirst(laptop)).rejects.toThrow('conflicts.otherKind');
  });

  test('an edit of the twin that a merge set aside is offered for the merged tracker', async () => {
    const { phone, laptop, apart, together, weight, clock } = await withWeight(order);
    clock.advance(MINUTE);
    const twin = await laptop.create('Weight', { unitId: 'kg' });
    await laptop.act(editTracker, twin, { group: 'Seen before the merge' });
    await apart(
      () => phone.act(editTracker, twin, { name: 'Mass' }),
      () => laptop.act(mergeTrackers, weight, twin),
    );
    expect(await phone.review()).toEqual(['Weight · Name: Weight, not Mass']);
    await takeFirst(phone);
    await together();
    expect([laptop.names(), await laptop.review()]).toEqual([['Mass'], []]);
  });
});

test('nothing is listed for the same change twice, or for one made after seeing the other', async () => {
  const { phone, laptop, apart, together, weight, entry } = await withWeight();
  const spare = await phone.log(weight, 1);
  const change = async ({ act }) => {
    await act(editEntry, entry, { value: 71 });
    await act(deleteEntries, [spare]);
    await act(editTracker, weight, { unitId: 'lb' }, 'keep');
  };
  await apart(
    () => change(phone),
    () => change(laptop),
  );
  expect([await phone.history(), await phone.review(), await laptop.review()]).toEqual([['Weight: 71 lb'], [], []]);
  await phone.act(editEntry, entry, { value: 72 });
  await together();
  expect([await laptop.history(), await laptop.review()]).toEqual([['Weight: 72 lb'], []]);
});

test('a lost name that another tracker has taken since is refused, and stays listed', async () => {
  const { phone, laptop, apart, weight } = await withWeight();
  await apart(
    () => phone.act(editTracker, weight, { name: 'Mass' }),
    () => laptop.act(editTracker, weight, { name: 'Peso' }).then(() => laptop.create('Mass')),
  );
  await expect(takeFirst(phone)).rejects.toThrow('common.name.taken');
  expect(await phone.review('es-ES')).toEqual(['Peso · Nombre: Peso, not Mass']);
});

test('each type of record is put into words', async () => {
  const { phone, laptop, apart, weight, entry } = await withWeight();
  const [tea, run] = [await phone.create('Tea'), await phone.create('Run')];
  const checkin = await phone.act(createCheckin, { name: 'Morning', icon: 'sunny', items: [weight, tea, run] });
  const [card] = await phone.act(addCards, [{ kind: 'summary', trackerIds: [tea] }]);
  const scoop = await phone.act(createUnit, {
    singular: 'scoop',
    plural: 'scoops',
    symbol: null,
    symbolBefore: false,
    size: null,
  });
  const change = async ({ act }, side) => {
    await act(changeSetting, DAY_START, [120, 240][side]);
    await act(editUnit, scoop, { size: { value: [30, 40][side], unitId: 'g' } });
    await act(editTracker, weight, { goal: [goalOf(60, 'kg'), null][side] });
    await act(editCheckin, checkin.id, {
      items: [
        [tea, weight, run],
        [run, weight, tea],
      ][side],
    });
    await act(changeCard, card.id, { size: ['medium', 'large'][side] });
    await act(changeLook, { mode: ['dark', 'light'][side] });
    await act(editEntry, entry, { note: ['Before lunch', 'After lunch'][side] });
  };
  await apart(
    () => change(phone, 0),
    () => change(laptop, 1),
  );
  expect(await phone.review()).toEqual([
    'Day starts at: 4:00 AM, not 2:00 AM',
    'scoops · Size: 40 g, not 30 g',
    'Weight · Goal: None, not at most 60 kg',
    'Morning · Trackers: Run, Weight, Tea, not Tea, Weight, Run',
    'Tea, Summary · Size: Large, not Medium',
    'Theme: Appearance · Light, not Appearance · Dark',
    'Weight · Oct 28, 2026, 12:00 PM · Note: After lunch, not Before lunch',
  ]);
  for (const { conflict } of await phone.items()) await phone.act(takeLostValue, conflict);
  expect([await phone.review(), await phone.history(), phone.store.catalog.dayStart]).toEqual([
    [],
    ['Weight: 70 kg, Before lunch'],
    120,
  ]);
});

describe('a device that is still on release 1.0', () => {
  /** It reads no later file, so it edits the records as they were first written, and writes them whole. */
  async function withOldDevice() {
    const world = await withWeight();
    await world.together();
    const original = world.records();
    const write = (id, fields) => {
      world.clock.advance(MINUTE);
      const record = original.find((one) => one.id === id);
      const line = [record.type, id, world.clock.now(), 'other', null, null, Object.assign(record.fields, fields)];
      writeFileSync(join(world.path, `${world.clock.now()}.nbsync`), makeSyncFile([line]));
      return world.together();
    };
    return { ...world, write };
  }

  test('loses none of its edits, and overwrites only what it changed', async () => {
    const { phone, laptop, write, weight, entry } = await withOldDevice();
    await phone.act(editTracker, weight, { name: 'Mass', unitId: 'lb' }, 'keep');
    await phone.act(editEntry, entry, { note: 'Before lunch' });
    await write(weight, { pinned: true });
    await write(entry, { note: 'After lunch' });
    expect(laptop.tracker(weight)).toMatchObject({ pinned: true, goal: goalOf(65, 'lb') });
    expect(await laptop.history()).toEqual(['Mass: 70 lb, After lunch']);
    expect(await laptop.review()).toEqual([expect.stringContaining('After lunch, not Before lunch')]);
  });

  test('writes back what was erased, which is swept a day later and not at once, over and over', async () => {
    const { phone, write, entry, records, clock } = await withOldDevice();
    await phone.store.write((tx) => tx.erase('entry', [entry]));
    await phone.sync();
    await write(entry, { note: 'secret' });
    expect([await phone.history(), JSON.stringify(records()).includes('secret')]).toEqual([[], true]);
    clock.advance(DAY);
    await phone.sync();
    expect(JSON.stringify(records())).not.toContain('secret');
  });
});
