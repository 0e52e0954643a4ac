import { mergeTrackers } from '@/actions/combine-trackers';
import { logEntry } from '@/actions/entries';
import { keepReading } from '@/actions/source-entries';
import { connectSource } from '@/actions/sources';
import { createTracker } from '@/actions/trackers';
import { DEFAULT_LOOK } from '@/lib/theme/looks';

import { nodeCrypto } from './store';

export const CONNECTED = { address: 'https://meter.example/now?key=s3cret', value: 86421.357 };

/** Writes at least one record of every type, with a photo and a texture. Returns some of their ids. */
export async function addEveryRecord(store, media) {
  const [photo, texture] = await Promise.all(
    ['a photo', 'a texture'].map(async (text) => {
      const hash = await nodeCrypto.sha256(Buffer.from(text));
      await media.write(hash, Buffer.from(text));
      return hash;
    }),
  );
  const { result } = await store.write(async (tx) => {
    const track = async (name, kind, more) => (await createTracker(tx, { name, kind, ...more })).id;
    await tx.put('setting', 'weekStart', { value: 1 });
    await tx.put('ownership', 'play:unlimited', { productId: 'unlimited', store: 'play' });
    const rows = await tx.create('unit', { singular: 'row', plural: 'rows' });
    const weight = await track('Weight', 'number', { unitId: 'kg', aggregation: 'avg' });
    const knitting = await track('Knitting', 'number', { unitId: rows.id });
    const scarf = await track('Scarf', 'number', { unitId: rows.id });
    const commute = await track('Commute', 'choice', { options: [{ label: 'Bus' }, { label: 'Bike' }] });

    const config = { measure: 'web', address: CONNECTED.address, path: ['kwh'], every: 'hour', unitId: null };
    const solar = await connectSource(tx, { name: 'Solar', aggregation: 'avg', unitId: null, config });
    await keepReading(tx, solar.id, config, CONNECTED.value);

    const checkin = await tx.create('checkin', {
      name: 'Morning',
      icon: 'sunny',
      trackerIds: [weight, commute, solar.id],
    });
    const session = await tx.create('session', { checkinId: checkin.id, at: tx.now, utcOffset: -240, note: 'Rested' });
    const entry = await logEntry(tx, { trackerId: weight, value: 72.4, note: 'After a run', sessionId: session.id });
    await logEntry(tx, { trackerId: commute, optionId: tx.catalog.trackerById.get(commute).options[1].id });
    await logEntry(tx, { trackerId: scarf, value: 24 });
    await tx.remove('entry', [(await logEntry(tx, { trackerId: weight, value: 27.4 })).id]);
    await tx.erase('entry', [(await logEntry(tx, { trackerId: weight, value: 724 })).id]);
    await mergeTrackers(tx, knitting, scarf);
    await tx.put('position', weight, { key: 'a0' });
    await tx.create('relabel', { trackerIds: [weight], fromUnitId: 'lb', toUnitId: 'kg', before: tx.now });

    const ownerId = entry.id;
    await tx.create('attachment', { ownerId, kind: 'photo', mediaHash: photo, mimeType: 'image/jpeg' });
    await tx.put('place', ownerId, { ownerId, lat: 40.7128, lon: -74.006 });
    await tx.put('weather', ownerId, { ownerId, tempC: 11.5, fetchedAt: tx.now, lat: 51.51, lon: -0.13 });
    await tx.put('calendarNote', session.id, { ownerId: session.id, titles: ['Dentist'] });
    await tx.create('card', { kind: 'summary', trackerIds: [weight] });
    await tx.create('theme', { ...DEFAULT_LOOK, name: 'Linen', mediaHash: texture });
    await tx.create('pause', { trackerId: weight, reason: 'skipped', from: 20_750, to: 20_751 });
    await tx.create('marker', { trackerId: weight, day: 20_750, label: 'New scale' });
    await tx.create('timer', { trackerId: weight, at: tx.now, utcOffset: -240 });
    const reminder = { trigger: 'schedule', cron: '0 8 * * *', action: 'remind', targetTrackerId: weight };
    await tx.put('firing', (await tx.create('automation', reminder)).id, { at: tx.now });
    return { weight, knitting, entry: entry.id, checkin: checkin.id, rows: rows.id, solar: solar.id };
  });
  return { ...result, photo, texture };
}
