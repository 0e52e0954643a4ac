import assert from 'node:assert/strict';

import { append, changesIn, fieldsIn, keyOf, type Row, type Step } from './rows';

/** Every entry is alive, deleted, or erased by someone who had it. What was erased stays erased. */
export class ErasureModel {
  /** How each record was erased by a user who had it. */
  private readonly erasures = new Map<string, string[]>();
  /** The trackers that users have had each entry in. */
  private readonly homes = new Map<string, string[]>();
  private readonly ownerIds = new Map<string, string>();

  acknowledge(step: Step) {
    for (const [was, row] of changesIn(step)) {
      if (row.erasure) append(this.erasures, keyOf(row), row.erasure);
      else if (row.table === 'attachments') this.ownerIds.set(row.id, fieldsIn(row).ownerId);
      for (const one of [was, row])
        if (one?.table === 'entries' && !one.erasure) append(this.homes, one.id, fieldsIn(one).trackerId);
    }
  }

  wasErased = (row: Row) => this.erasures.has(keyOf(row));

  private wasOwnerErased = (row: Row) => this.erasures.has(`entries/${this.ownerIds.get(row.id)}`);

  /** `placeOf` says where the app shows an entry's tracker. */
  check(rows: Row[], placeOf: (trackerId: string) => 'list' | 'deleted' | undefined) {
    const held = new Map(rows.map((row) => [keyOf(row), row]));
    for (const row of rows) {
      const [key, fields] = [keyOf(row), fieldsIn(row)];
      if (this.erasures.get(key)?.includes('self')) assert.ok(row.erasure, `${key} came back after it was erased`);
      if (row.table === 'attachments') {
        if (row.erasure) assert.ok(this.wasErased(row) || this.wasOwnerErased(row), `nobody erased ${key}`);
        else assert.ok(!held.get(`entries/${fields.ownerId}`)!.erasure, `${key} outlived its erased entry`);
      }
      if (row.table !== 'entries') continue;
      if (row.erasure) assert.ok(this.wasErased(row), `${key} was erased by nobody who had it`);
      else this.checkEntry(row, held, placeOf(fields.trackerId));
    }
  }

  /** All photos that are still attached, but for those of an entry that only just escaped an erased tracker. */
  photosIn = (rows: Row[]): string[] =>
    rows.flatMap((row) => (this.wasOwnerErased(row) ? [] : (fieldsIn(row).mediaHash ?? [])));

  private checkEntry(row: Row, held: Map<string, Row>, place?: string) {
    const { trackerId } = fieldsIn(row);
    assert.ok(place, `${keyOf(row)} is in no tracker`);
    if (this.wasErased(row))
      assert.ok(
        this.homes.get(row.id)!.some((id) => id !== trackerId),
        `${keyOf(row)} outlived its erased tracker`,
      );

    const merges = [...held.values()]
      .filter(({ table, deleted_at }) => table === 'merges' && deleted_at === null)
      .map(fieldsIn);
    const merged = new Set([trackerId]);
    for (const id of merged)
      for (const { fromId, intoId } of merges) if (id === fromId || id === intoId) merged.add(fromId).add(intoId);
    const isLiving = [...merged].some((id) => held.get(`trackers/${id}`)!.deleted_at === null);
    assert.equal(place, isLiving ? 'list' : 'deleted', `${keyOf(row)} went with a tracker that nobody deleted`);
  }
}
