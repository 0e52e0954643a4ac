import { makeSyncFile } from './sync-files';

const YEAR = 365 * 24 * 3_600_000;
export const MEGABYTE = 'long text '.repeat(100_000).replace(/ $/, '.');

/** A file from a tablet whose clock is a year fast, with a megabyte in every kind of text, 1e308 and a future entry. */
export function oddHistory(now: number) {
  const record = (type, id, fields) => [type, id, 1, 'other', null, null, fields];
  const look = { aggregation: 'sum', icon: 'water', color: '#0284c7', createdAt: 1 };
  const tracker = (id, name, kind, captureStyle, more) =>
    record('tracker', id, { name, kind, captureStyle, ...look, ...more });
  const entry = (id, trackerId, ago, fields) =>
    record('entry', id, { trackerId, at: now - ago, utcOffset: -240, writtenAt: 1, origin: 'app', ...fields });
  return makeSyncFile(
    [
      record('unit', 'unit', { singular: MEGABYTE, plural: MEGABYTE }),
      tracker('load', 'Load', 'number', 'stepper', { unitId: 'kg' }),
      tracker('diary', 'Diary', 'note', 'text'),
      tracker('named', MEGABYTE, 'choice', 'options', { group: MEGABYTE }),
      tracker('counted', 'Counted', 'number', 'stepper', { unitId: 'unit' }),
      record('option', 'option', { trackerId: 'named', label: MEGABYTE }),
      record('checkin', 'checkin', {
        name: MEGABYTE,
        icon: 'sunny',
        trackerIds: ['load', 'diary', 'named', 'counted'],
      }),
      record('session', 'session', { checkinId: 'checkin', at: now - 9000, utcOffset: -240, note: MEGABYTE }),
      ...['load', 'diary', 'named'].map((id) => record('card', `card-${id}`, { kind: 'summary', trackerIds: [id] })),
      entry('huge', 'load', 4000, { value: 1e308, unitId: 'kg' }),
      entry('huge-too', 'load', 3000, { value: 1e308, unitId: 'kg' }),
      entry('noted', 'load', 2000, { value: 7, unitId: 'kg', note: MEGABYTE }),
      entry('future', 'load', -YEAR, { value: 99, unitId: 'kg' }),
      entry('written', 'diary', 9000, { text: MEGABYTE, sessionId: 'session' }),
      entry('picked', 'named', 9000, { optionId: 'option', sessionId: 'session' }),
      entry('three', 'counted', 9000, { value: 3, unitId: 'unit' }),
      record('attachment', 'attached', { ownerId: 'noted', kind: 'text', text: MEGABYTE }),
    ],
    { writtenAt: now + YEAR, changedAt: now + YEAR },
  );
}
