import { describe, expect, test } from 'vitest';

import { addCards, moveCard } from '@/actions/cards';
import { createCheckin, editCheckin } from '@/actions/checkins';
import { deleteTracker } from '@/actions/deleted';
import { editEntry } from '@/actions/entries';
import { arrangeTrackers, flagTracker, moveGroup, renameGroup } from '@/actions/organize-trackers';
import { changeSetting } from '@/actions/settings';
import { changeLook } from '@/actions/themes';
import { editTracker } from '@/actions/trackers';
import { revert } from '@/actions/undo';
import { living } from '@/lib/catalog';
import { settingValue } from '@/lib/catalog/settings';
import { idsOf } from '@/lib/collections';
import { CAR_BUTTONS } from '@/lib/surfaces/car';
import { currentLook } from '@/lib/theme/looks';
import { listOrder } from '@/lib/trackers/groups';

import { devicesApart, SYNC_ORDERS } from '../../test/support/apart';

const goalOf = (value, unitId = null) => ({ value, unitId, direction: 'atLeast', per: 'day' });
const labelled = (...labels) => labels.map((label) => ({ label }));

async function createAll(device, names, more = () => ({})) {
  const ids = [];
  for (const name of names) ids.push(await device.create(name, more(name)));
  return ids;
}

describe.each(SYNC_ORDERS)('both changes survive when %s', (order) => {
  test('a new name and goal, and a pin; a note, and a corrected value', async () => {
    const { phone, laptop, apart } = await devicesApart(order);
    const water = await phone.create('Water', { goal: goalOf(6) });
    const entry = await phone.log(water, 1);
    const devices = await apart(
      () =>
        phone
          .act(editTracker, water, { name: 'Agua', goal: goalOf(8) })
          .then(() => phone.act(editEntry, entry, { note: 'cold' })),
      () => laptop.act(flagTracker, water, { pinned: true }).then(() => laptop.act(editEntry, entry, { value: 2 })),
    );
    for (const { tracker, history, review } of devices) {
      expect(tracker(water)).toMatchObject({ goal: { value: 8 }, pinned: true });
      expect([await history(), await review()]).toEqual([['Agua: 2, cold'], []]);
    }
  });

  test('a check-in is renamed and rearranged while it gains one tracker on each side and loses another', async () => {
    const { phone, laptop, apart } = await devicesApart(order);
    const [a, b, c, d, e] = await createAll(phone, 'ABCDE');
    const { id } = await phone.act(createCheckin, { name: 'Evening', icon: 'moon', items: [a, b, c] });
    const devices = await apart(
      () => phone.act(editCheckin, id, { items: [c, d, a, b] }),
      () => laptop.act(editCheckin, id, { name: 'Night', items: [a, c, e] }),
    );
    for (const { store, review } of devices) {
      expect(store.catalog.records.checkin.get(id)).toMatchObject({ name: 'Night', trackerIds: [c, d, a, e] });
      expect(await review()).toEqual([]);
    }
  });

  test('a deleted tracker stays deleted although it is hidden and its group renamed', async () => {
    const { phone, laptop, apart } = await devicesApart(order);
    const water = await phone.create('Water', { group: 'Health' });
    const devices = await apart(
      () => phone.act(deleteTracker, water),
      () => laptop.act(flagTracker, water, { hidden: true }).then(() => laptop.act(renameGroup, 'Health', 'Body')),
    );
    for (const { tracker } of devices)
      expect(tracker(water)).toMatchObject({ deletedAt: expect.any(Number), hidden: true, group: 'Body' });
  });

  test('cards, trackers, groups and options are each moved for the first time', async () => {
    const { phone, laptop, apart } = await devicesApart(order);
    const [a, , b, , c, d] = await createAll(phone, 'AXBYCD', (name) => ({ group: { X: 'One', Y: 'Two' }[name] }));
    const mood = await phone.create('Mood', { kind: 'choice', group: 'One', options: labelled(...'pqrst') });
    const cards = idsOf(
      await phone.act(
        addCards,
        [a, b, c, d].map((id) => ({ kind: 'summary', trackerIds: [id] })),
      ),
    );
    const optionsAs = (labels) =>
      [...labels].map((label) => ({ label, saved: phone.tracker(mood).options.find((one) => one.label === label) }));
    const [first, last] = [optionsAs('rpqst'), optionsAs('prstq')];
    const devices = await apart(
      async () => {
        await phone.act(moveCard, [cards[2], cards[0], cards[1], cards[3]], cards[2]);
        await phone.act(arrangeTrackers, { kind: 'rest', ids: [c, a, b, d], movedId: c });
        await phone.act(moveGroup, 'One', 1);
        await phone.act(editTracker, mood, { options: first });
      },
      async () => {
        await laptop.act(moveCard, [cards[0], cards[2], cards[3], cards[1]], cards[1]);
        await laptop.act(arrangeTrackers, { kind: 'rest', ids: [a, c, d, b], movedId: b });
        await laptop.act(editTracker, mood, { options: last });
      },
    );
    for (const { store, tracker } of devices) {
      expect(idsOf(living(store.catalog.records, 'card'))).toEqual([cards[2], cards[0], cards[3], cards[1]]);
      expect(listOrder(store.catalog, true).map(({ name }) => name)).toEqual(['Y', 'X', 'Mood', ...'CADB']);
      expect(tracker(mood).options).toMatchObject(labelled(...'rpstq'));
    }
  });

  test('the theme and the car’s buttons are each set for the first time', async () => {
    const { phone, laptop, apart } = await devicesApart(order);
    const devices = await apart(
      () => phone.act(changeLook, { mode: 'dark' }).then(() => phone.act(changeSetting, CAR_BUTTONS, ['fuel'])),
      () => laptop.act(changeLook, { tint: '#16a34a' }).then(() => laptop.act(changeSetting, CAR_BUTTONS, ['toll'])),
    );
    for (const { store } of devices) {
      expect(currentLook(store.catalog)).toMatchObject({ mode: 'dark', tint: '#16a34a' });
      expect(settingValue(store.catalog.records, CAR_BUTTONS).sort()).toEqual(['fuel', 'toll']);
    }
  });

  test.each([
    ['keep', { pinned: true }, 'Weight: 70 lb'],
    ['keep', { goal: goalOf(68, 'kg') }, 'Weight: 70 lb'],
    ['convert', { goal: goalOf(68, 'kg') }, 'Weight: 154.3 lb'],
  ])('kilograms change to pounds with "%s", and %j is set', async (change, edit, shown) => {
    const { phone, laptop, apart } = await devicesApart(order);
    const weight = await phone.create('Weight', { unitId: 'kg' });
    await phone.log(weight, 70);
    const devices = await apart(
      () => phone.act(editTracker, weight, { unitId: 'lb' }, change),
      () => laptop.act(editTracker, weight, edit),
    );
    for (const { tracker, history, review } of devices) {
      expect(tracker(weight)).toMatchObject(edit);
      expect([await history(), await review()]).toEqual([[shown], []]);
    }
  });

  test.each([
    [{ unitId: 'min' }, { value: 25 }, '25 min'],
    [{}, { value: 1 }, '1'],
    [{ kind: 'rating', max: { value: 10, unitId: null } }, { value: 1 }, '1 of 10'],
    [{ kind: 'choice', options: labelled('Guided', 'Silent') }, null, 'Silent'],
    [{ kind: 'note' }, { text: 'Calm' }, 'Calm'],
  ])('an empty tracker becomes yes/no, and is logged to as %j', async (draft, value, shown) => {
    const { phone, laptop, apart } = await devicesApart(order);
    const id = await phone.create('Sit', draft);
    const devices = await apart(
      () => phone.act(editTracker, id, { kind: 'yesno', unitId: null, max: null }).then(() => phone.log(id, 1)),
      () => laptop.enter(id, value ?? { optionId: laptop.tracker(id).options[1].id }),
    );
    for (const { history } of devices) expect(await history()).toEqual(['Sit: Yes', `Sit (2): ${shown}`]);
    for (const { review } of [phone, laptop])
      expect(await review()).toEqual([expect.stringContaining('now in “Sit (2)”')]);
  });
});

describe('undo', () => {
  test('changes nothing once the unit that it set has changed again', async () => {
    const { phone, laptop, together } = await devicesApart();
    const weight = await phone.create('Weight', { unitId: 'kg', goal: goalOf(65, 'kg') });
    await phone.log(weight, 70);
    const { changes } = await phone.store.write((tx) => editTracker(tx, weight, { unitId: 'lb' }, 'keep'));
    await together();
    await laptop.act(editTracker, weight, { unitId: 'oz' }, 'convert');
    await together();
    expect((await phone.store.write((tx) => revert(tx, changes))).changes).toEqual([]);
    expect([await phone.history(), phone.tracker(weight).goal]).toEqual([['Weight: 1,120 oz'], goalOf(65, 'lb')]);
  });

  test('takes its own tracker out of a check-in and leaves the other device’s', async () => {
    const { phone, laptop, apart } = await devicesApart();
    const [a, b, c, d] = await createAll(phone, 'ABCD');
    const { id } = await phone.act(createCheckin, { name: 'Evening', icon: 'moon', items: [a, b] });
    let written;
    await apart(
      async () => (written = await phone.store.write((tx) => editCheckin(tx, id, { items: [b, c] }))),
      () => laptop.act(editCheckin, id, { items: [a, b, d] }),
    );
    await phone.act(revert, written.changes);
    expect(phone.store.catalog.records.checkin.get(id).trackerIds).toEqual([a, b, d]);
  });

  test('of a change of kind leaves the entries logged since as they were meant', async () => {
    const { phone } = await devicesApart();
    const sit = await phone.create('Sit');
    const { changes } = await phone.store.write((tx) => editTracker(tx, sit, { kind: 'yesno' }));
    await phone.log(sit, 0);
    await phone.act(revert, changes);
    expect([phone.tracker(sit).kind, await phone.history()]).toEqual(['number', ['Sit (2): No']]);
  });
});
