import { expect } from 'vitest';

import { deleteTracker, eraseTrackers } from '@/actions/deleted';
import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { loadReview } from '@/db/repos/review';
import { readRecords, readVersions } from '@/db/repos/versions';
import { idsOf } from '@/lib/collections';
import { describeEntry } from '@/lib/entries/describe';
import { reviewItems } from '@/lib/review/items';
import { MINUTE } from '@/lib/time/days';

import { act } from './store';
import { syncEach, twoDevices } from './sync-devices';
import { formatContextFor } from './translator';

const plain = (text) => text.replace(/[\u200e\u2066-\u2069]/g, '').replace(/\s/g, ' ');

/** A synced device, with what its user would do and read. */
function withUser(device) {
  const { store } = device;
  const format = (tag?) => formatContextFor(store, tag);
  const items = async (tag?) => reviewItems(format(tag), await store.read(loadReview), true);
  return {
    ...device,
    items,
    act: (action, ...args) => act(store, action, ...args),
    create: async (name, more) => (await act(store, createTracker, { name, kind: 'number', ...more })).id,
    enter: async (trackerId, value) => (await act(store, logEntry, { trackerId, ...value })).id,
    erase: (id) => act(store, deleteTracker, id).then(() => act(store, eraseTrackers, [id])),
    /** One record arrives ahead of those that were written with it, as it can when files are compacted. */
    async receiveOnly(sender, type, id) {
      const versions = await sender.store.read(({ sql }) => readVersions(sql, type, [id]));
      await store.write((tx) => tx.merge(type, versions));
    },
    tracker: (id) => store.catalog.trackerById.get(id),
    names: () => store.catalog.trackers.map(({ name }) => name),
    /** Each row of the review list. */
    review: async (tag?) =>
      (await items(tag)).map(({ title, words }) => plain(words ? `${title}: ${words.kept}, not ${words.lost}` : title)),
    /** Each entry on show, oldest first. */
    async history() {
      const ids = idsOf(await device.rows('SELECT id FROM entries WHERE deleted_at IS NULL'));
      return (await store.read(({ sql }) => readRecords(sql, 'entry', ids))).flatMap((entry) => {
        const tracker = store.catalog.trackerById.get(entry.trackerId);
        if (tracker?.deletedAt !== null) return [];
        return plain(
          [`${tracker.name}: ${describeEntry(format(), tracker, entry)}`, entry.note ?? []].flat().join(', '),
        );
      });
    },
  };
}

export const SYNC_ORDERS = ['the phone syncs first', 'the laptop syncs first', 'their files cross'];

/** A phone and a laptop that each do something before hearing of the other. */
export async function devicesApart(order = SYNC_ORDERS[0]) {
  const world = await twoDevices();
  const [phone, laptop] = [world.phone, world.laptop].map(withUser);
  const together = () => syncEach(phone, laptop, phone, laptop);

  async function cross() {
    const { list } = laptop.folder;
    const listed = await list();
    await phone.sync();
    laptop.folder.list = async () => listed;
    await laptop.sync();
    laptop.folder.list = list;
  }

  /** The laptop acts a minute after the phone. Gives both, and a tablet that then joins, once they all agree. */
  async function apart(onPhone, onLaptop) {
    await together();
    for (const step of [onPhone, onLaptop]) {
      world.clock.advance(MINUTE);
      await step();
    }
    await [() => phone.sync(), () => laptop.sync(), cross][SYNC_ORDERS.indexOf(order)]();
    await together();
    await together();
    const tablet = withUser(await world.another());
    await tablet.sync();
    for (const { store } of [laptop, tablet]) expect(store.catalog.records).toEqual(phone.store.catalog.records);
    return [phone, laptop, tablet];
  }
  return { ...world, phone, laptop, together, apart };
}
