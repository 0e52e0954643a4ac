import assert from 'node:assert/strict';

import { append, changesIn, fieldsIn, keyOf, type Row, type Step } from './rows';

const stampOf = (row: Row) => `${row.id} ${row.updated_at} ${row.device_id}`;

/** Every entry is alive, deleted, or erased by someone who had it. What was erased stays erased. */
export class ErasureModel {
  /** How each record was erased by a user who had it. */
  private readonly erasures = new Map<string, string[]>();
  /** The trackers that users have had each entry in. */
  private readonly homes = new Map<string, string[]>();
  private readonly ownerIds = new Map<string, string>();
  /** By an entry's stamp, the attachments whose photos its writer had. */
  private readonly photosOfWriter = new Map<string, string[]>();

  acknowledge(step: Step) {
    for (const [was, row] of changesIn(step)) {
      if (row.erasure) append(this.erasures, keyOf(row), row.erasure);
      else if (row.table === 'attachments') this.ownerIds.set(row.id, fieldsIn(row).ownerId);
      if (row.table === 'entries' && !row.erasure) {
        const had = step.after.filter((one) => step.photos?.includes(fieldsIn(one).mediaHash));
        this.photosOfWriter.set(stampOf(row), had.filter((one) => fieldsIn(one).ownerId === row.id).map(keyOf));
      }
      for (const one of [was, row])
        if (one?.table === 'entries' && !one.erasure) append(this.homes, one.id, fieldsIn(one).trackerId);
    }
  }

  wasErased = (row: Row) => this.erasures.has(keyOf(row));

  /** An entry that was moved out of a tracker while that was erased keeps the photos that its last editor had. */
  private mayGoWithOwner(row: Row, rows: Row[]): boolean {
    const owner = rows.find((one) => keyOf(one) === `entries/${this.ownerIds.get(row.id)}`);
    if (!owner || !this.wasErased(owner)) return false;
    return !!owner.erasure || !this.photosOfWriter.get(stampOf(owner))?.includes(keyOf(row));
  }

  /** `placeOf` says where the app shows an entry's tracker. */
  check(rows: Row[], placeOf: (trackerId: string) => 'list' | 'deleted' | undefined) {
    const held = new Map(rows.map((row) => [keyOf(row), row]));
    for (const row of rows) {
      const [key, fields] = [keyOf(row), fieldsIn(row)];
      if (this.erasures.get(key)?.includes('self')) assert.ok(row.erasure, `${key} came back after it was erased`);
      if (row.table === 'attachments') {
        const wasChosen = this.erasures.get(key)?.includes('self');
        if (row.erasure) assert.ok(wasChosen || this.mayGoWithOwner(row, rows), `nobody erased ${key}`);
        else assert.ok(!held.get(`entries/${fields.ownerId}`)!.erasure, `${key} outlived its erased entry`);
      }
      if (row.table !== 'entries') continue;
      if (row.erasure) assert.ok(this.wasErased(row), `${key} was erased by nobody who had it`);
      else this.checkEntry(row, held, placeOf(fields.trackerId));
    }
  }

  /** The photos that every device must have. */
  photosIn = (rows: Row[]): string[] =>
    rows.flatMap((row) => (this.mayGoWithOwner(row, rows) ? [] : (fieldsIn(row).mediaHash ?? [])));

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
