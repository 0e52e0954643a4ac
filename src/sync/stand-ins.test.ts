import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

import { mergeTrackers } from '@/actions/combine-trackers';
import { restoreTracker } from '@/actions/deleted';
import { editEntry } from '@/actions/entries';
import { editTracker } from '@/actions/trackers';
import { DAY, MINUTE } from '@/lib/time/days';

import { devicesApart, SYNC_ORDERS } from '../../test/support/apart';
import { withBackups } from '../../test/support/backups';
import { makeSyncFile } from '../../test/support/sync-files';

/** The phone erases a tracker that the laptop has logged 4 to, and has to guess at a stand-in. */
async function afterGuess(draft) {
  const world = await devicesApart();
  const { phone, laptop, together } = world;
  const id = await phone.create('Run', draft);
  await together();
  await laptop.log(id, 4);
  await laptop.sync();
  await phone.erase(id);
  await phone.sync();
  await phone.act(restoreTracker, id);
  return { ...world, id };
}

describe('the stand-in for an erased tracker', () => {
  test('keeps its new name when a device with a fast clock fills in the rest', async () => {
    const { phone, laptop, together, clock, id } = await afterGuess({ unitId: 'km' });
    await phone.act(editTracker, id, { name: 'Walk' });
    clock.advance(DAY);
    await laptop.act(editTracker, id, { group: 'Sport' });
    await together();
    for (const { tracker } of [phone, laptop]) expect(tracker(id)).toMatchObject({ name: 'Walk', group: 'Sport' });
  });

  test('never reads a number that was logged to it as the rating that it turns out to be', async () => {
    const { phone, together, id } = await afterGuess({ kind: 'rating' });
    await phone.log(id, 25);
    await together();
    expect((await phone.history()).sort()).toEqual(['Run (2): 25', 'Run: 4 of 5']);
  });

  test('stays joined to it through a restore on a device that has yet to hear of the erasure', async () => {
    const { phone, laptop, id } = await afterGuess({});
    const { backUp, restore } = withBackups(laptop);
    const backup = await backUp();
    for (const type of ['tracker', 'merge']) await laptop.receiveOnly(phone, type, `${id}-r`);
    await restore(backup, 'keep');
    expect(laptop.names()).toEqual(['Run']);
  });

  test('holds the entries of both where an earlier stand-in was erased too', async () => {
    const { phone, path } = await devicesApart();
    const id = await phone.create('Run');
    await phone.log(id, 4);
    const logged = { trackerId: `${id}-r`, at: 1, utcOffset: 0, value: 5, writtenAt: 1, origin: 'app' };
    const tombstones = [id, `${id}-r`].map((erased) => ['tracker', erased, 1, 'other', 1, 'self', {}]);
    const records = [...tombstones, ['entry', 'late', 1, 'other', null, null, logged]];
    writeFileSync(join(path, 'other.nbsync'), makeSyncFile(records));
    await phone.sync();
    await phone.act(restoreTracker, id);
    expect(await phone.values()).toEqual([4, 5]);
  });
});

describe('the stand-in for an earlier kind', () => {
  test.each(SYNC_ORDERS)('keeps the numbers of a unit change that lost with the kind, when %s', async (order) => {
    const { phone, laptop, apart } = await devicesApart(order);
    const id = await phone.create('Weight', { unitId: 'kg' });
    const devices = await apart(
      () => phone.log(id, 70).then(() => phone.act(editTracker, id, { unitId: 'lb' }, 'keep')),
      () => laptop.act(editTracker, id, { kind: 'yesno', unitId: null }),
    );
    for (const { history } of devices) expect(await history()).toEqual(['Weight (2): 70 lb']);
  });

  /** The phone makes a tracker yes/no, and then moves the 25 that the laptop had logged to it. */
  async function afterMove() {
    const world = await devicesApart();
    const { phone, laptop, together, clock } = world;
    const id = await phone.create('Sit', { max: { value: 90, unitId: null } });
    await together();
    clock.advance(MINUTE);
    const entry = await laptop.log(id, 25);
    await laptop.sync();
    await phone.act(editTracker, id, { kind: 'yesno', max: null });
    await phone.sync();
    return { ...world, entry };
  }

  test('is left as it is by a new device', async () => {
    const { phone, another } = await afterMove();
    const tablet = await another();
    await tablet.sync();
    expect(tablet.store.catalog.records).toEqual(phone.store.catalog.records);
  });

  test('takes a correction that was made in the same millisecond as the value that it moved', async () => {
    const { phone, laptop, together, entry } = await afterMove();
    await laptop.act(editEntry, entry, { value: 30 });
    await together();
    expect(await phone.history()).toEqual(['Sit (2): 30']);
  });

  test('is not made for an edited entry of a merged tracker that began as another kind', async () => {
    const { phone, laptop, together } = await devicesApart();
    const [mood, twin] = [await phone.create('Mood', { kind: 'rating' }), await phone.create('Twin')];
    await phone.act(editTracker, twin, { kind: 'rating' });
    const entry = await phone.log(twin, 3);
    await phone.act(mergeTrackers, mood, twin);
    await phone.act(editEntry, entry, { value: 4 });
    await together();
    expect(await laptop.history()).toEqual(['Mood: 4 of 5']);
  });
});
