import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

// What the devices should end up with, worked out from the acknowledged writes alone. It shares no code with the app.

export interface Row {
  table: string;
  id: string;
  updated_at: number;
  device_id: string;
  deleted_at: number | null;
  erasure: string | null;
  body: string;
}

interface Write extends Row {
  /** For an entry, the attachments and photos that its writer held at the time. */
  attachmentIds: string[];
  photos: string[];
}

const keyOf = (row: Row) => `${row.table}/${row.id}`;
export const field = (row: Row, name: string) => JSON.parse(row.body)[name];

const rank = (row: Row) =>
  [
    row.erasure === 'self' ? 1 : 0,
    String(row.updated_at).padStart(16, '0'),
    row.device_id,
    createHash('sha256')
      .update(`${row.deleted_at ?? ''}\n${row.body}`)
      .digest('hex'),
  ].join(' ');

const stamp = (row: Row) => `${row.updated_at} ${row.device_id}`;
const content = ({ deleted_at, erasure, body }: Row) => ({ deleted_at, erasure, body });

export class Model {
  private readonly writes = new Map<string, Write[]>();

  /** Notes what one acknowledged action wrote. What it stripped along with a parent is left to be derived. */
  acknowledge(before: Row[], after: Row[], photos: string[]) {
    const stamps = new Map(before.map((row) => [row.id, row.updated_at]));
    for (const row of after) {
      if (stamps.get(row.id) === row.updated_at || row.erasure === 'parent') continue;
      const attachmentIds = after.filter((other) => field(other, 'ownerId') === row.id).map(({ id }) => id);
      this.writes.set(keyOf(row), [...(this.writes.get(keyOf(row)) ?? []), { ...row, attachmentIds, photos }]);
    }
  }

  check(rows: Row[]) {
    const held = new Map(rows.map((row) => [keyOf(row), row]));
    assert.deepEqual([...held.keys()].sort(), [...this.writes.keys()].sort(), 'a record was lost or invented');
    for (const [key, row] of held) {
      const winner = this.winner(key);
      const fate = winner.erasure ? 'whole' : this.fateOf(winner, held);
      if (fate === 'stripped' || (fate === 'either' && row.erasure)) {
        assert.deepEqual([row.erasure, row.body], ['parent', '{}'], `${key} outlived its erased parent`);
      } else {
        assert.deepEqual(content(row), content(winner), `${key} is not its latest version`);
        // An attachment takes a later stamp when it has to outlive a tombstone.
        if (row.table !== 'attachments') assert.equal(stamp(row), stamp(winner), `${key} has the wrong stamp`);
      }
    }
  }

  /** All photos that are still attached, but for one that was erased before it reached the device that saved its entry. */
  photosIn(rows: Row[]): string[] {
    return rows.flatMap((row) => {
      const [hash, ownerKey] = [field(row, 'mediaHash'), `entries/${field(row, 'ownerId')}`];
      if (!hash) return [];
      const { photos, attachmentIds } = this.winner(ownerKey);
      return !this.wasInErasedTracker(ownerKey) || (photos.includes(hash) && attachmentIds.includes(row.id))
        ? [hash]
        : [];
    });
  }

  private wasInErasedTracker(entryKey: string) {
    return this.writes.get(entryKey)!.some(this.isInErasedTracker);
  }

  private winner(key: string) {
    return this.writes.get(key)!.reduce((best, write) => (rank(write) > rank(best) ? write : best));
  }

  private isInErasedTracker = (entry: Row) =>
    !entry.erasure && this.winner(`trackers/${field(entry, 'trackerId')}`).erasure !== null;

  /** A clone can give two versions one stamp, and stripping either beats both. */
  private tiesWithStripped(entry: Row) {
    return this.writes
      .get(keyOf(entry))!
      .some((write) => stamp(write) === stamp(entry) && this.isInErasedTracker(write));
  }

  private fateOf(winner: Write, held: Map<string, Row>): 'whole' | 'stripped' | 'either' {
    if (winner.table === 'entries')
      return this.isInErasedTracker(winner) ? 'stripped' : this.tiesWithStripped(winner) ? 'either' : 'whole';
    if (winner.table !== 'attachments') return 'whole';

    const ownerKey = `entries/${field(winner, 'ownerId')}`;
    if (held.get(ownerKey)!.erasure) return 'stripped';
    if (!this.wasInErasedTracker(ownerKey)) return 'whole';
    // The entry escaped an erased tracker. It is sure to keep what the device that saved it last could see.
    const owner = this.winner(ownerKey);
    return owner.attachmentIds.includes(winner.id) && !this.tiesWithStripped(owner) ? 'whole' : 'either';
  }
}
