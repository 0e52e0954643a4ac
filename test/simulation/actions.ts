import { enqueue } from '@/db/repos/outbox';
import { writeVersions } from '@/db/repos/write-versions';
import type { Transaction } from '@/db/transaction';

import { nodeCrypto } from '../support/store';
import type { Device } from './device';
import type { Dice } from './dice';
import type { Row } from './model';

const TRACKER = {
  kind: 'number',
  captureStyle: 'stepper',
  aggregation: 'sum',
  icon: 'water',
  color: '#000000',
} as const;

/** Something that a person might do. There are few records, so that devices often touch the same one. */
export async function actAtRandom(tx: Transaction, { media }: Device, rows: Row[], dice: Dice) {
  const anyOf = (table: string) => dice.pick(rows.filter((row) => row.table === table && !row.erasure))?.id;
  const [trackerId, entryId, attachmentId] = ['trackers', 'entries', 'attachments'].map(anyOf);
  const value = dice.below(1000);
  const entry = { trackerId, value, at: tx.now, writtenAt: tx.now, utcOffset: 0, origin: 'app' } as const;

  const createTracker = () => tx.create('tracker', { ...TRACKER, name: `Tracker ${value % 3}`, createdAt: tx.now });

  async function attachPhoto() {
    const photo = new Uint8Array(20).fill(1 + (value % 4));
    const mediaHash = await nodeCrypto.sha256(photo);
    media.set(mediaHash, photo);
    await tx.create('attachment', { ownerId: entryId, kind: 'photo', mediaHash });
  }

  async function writeAsLaterRelease() {
    const id = 'hologram/only';
    const updatedAt = Math.max(tx.now, (rows.find((row) => row.id === id)?.updated_at ?? 0) + 1);
    const body = JSON.stringify({ value });
    await writeVersions(tx.sql, 'foreign', [
      { id, updatedAt, deviceId: tx.deviceId, deletedAt: null, erasure: null, body },
    ]);
    await enqueue(tx.sql, 'foreign', [id], null);
  }

  const choices: [weight: number, possible: unknown, act: () => Promise<unknown>][] = [
    [trackerId ? 2 : 10, true, createTracker],
    [1, true, () => tx.put('setting', 'dayStart', { value: (value % 6) * 60 })],
    [1, true, writeAsLaterRelease],
    [entryId ? 3 : 10, trackerId, () => tx.create('entry', entry)],
    [1, trackerId, () => tx.createOnce('entry', [{ id: 'automated', fields: entry }], 0)],
    [1, trackerId, () => tx.update('tracker', trackerId, { name: `Tracker ${value}` })],
    [1, trackerId, () => tx[dice.pick(['remove', 'restore'] as const)]('tracker', [trackerId])],
    [1, trackerId, () => tx.erase('tracker', [trackerId])],
    [4, entryId, () => tx.update('entry', entryId, { value })],
    [3, entryId && trackerId, () => tx.update('entry', entryId, { trackerId })],
    [2, entryId, () => tx[dice.pick(['remove', 'restore'] as const)]('entry', [entryId])],
    [1, entryId, () => tx.erase('entry', [entryId])],
    [3, entryId, attachPhoto],
    [1, attachmentId, () => tx.erase('attachment', [attachmentId])],
  ];
  await dice.pick(choices.flatMap(([weight, possible, act]) => Array(possible ? weight : 0).fill(act)))();
}
