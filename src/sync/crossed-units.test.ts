import { expect, test } from 'vitest';

import { editTracker } from '@/actions/trackers';
import { revert } from '@/actions/undo';
import { DAY } from '@/lib/time/days';

import { devicesApart } from '../../test/support/apart';

const goalOf = (value, unitId) => ({ value, unitId, direction: 'atMost', per: 'day' });

/** Both have 70 kg. A day later the phone makes that 70 lb. */
async function afterKeep() {
  const world = await devicesApart();
  const { phone, together, clock } = world;
  const weight = await phone.create('Weight', { unitId: 'kg', goal: goalOf(65, 'kg') });
  await phone.log(weight, 70);
  await together();
  clock.advance(DAY);
  const { changes } = await phone.store.write((tx) => editTracker(tx, weight, { unitId: 'lb' }, 'keep'));
  return { ...world, weight, changes };
}

test('numbers are kept twice over where the second device has a slow clock and only half of the first change', async () => {
  const { phone, laptop, together, clock, weight } = await afterKeep();
  await laptop.receiveOnly(phone, 'tracker', weight);
  clock.advance(-DAY);
  await laptop.act(editTracker, weight, { unitId: 'g' }, 'keep');
  await together();
  for (const { history } of [phone, laptop]) expect(await history()).toEqual(['Weight: 70 g']);
});

test('an undo of "Keep the numbers" that loses to a later Convert loses whole', async () => {
  const { phone, laptop, apart, weight, changes } = await afterKeep();
  const devices = await apart(
    () => phone.act(revert, changes),
    () => laptop.act(editTracker, weight, { unitId: 'oz' }, 'convert'),
  );
  for (const { history } of devices) expect(await history()).toEqual(['Weight: 1,120 oz']);
});

test('a goal survives a second "Keep the numbers" on another device, as it does a first', async () => {
  const { phone, laptop, apart, weight } = await afterKeep();
  const devices = await apart(
    () => phone.act(editTracker, weight, { unitId: 'g' }, 'keep'),
    () => laptop.act(editTracker, weight, { goal: goalOf(60, 'lb') }),
  );
  for (const { tracker } of devices) expect(tracker(weight).goal).toMatchObject(goalOf(60, 'lb'));
});
