import assert from 'node:assert/strict';

import { append, changesIn, fieldsIn, isMadeByApp, keyOf, type Row, type Step } from './rows';

/** The versions of a record that the review list offers in its place. */
export type Offers = (row: Row) => object[];

interface Write {
  value: string;
  stamp: string;
  deviceId: string;
  writer: object;
  returns: boolean;
  /** A user changed the record while looking at this value, so it may go. */
  settled: boolean;
}

/** What a user thinks of as one field each. */
function thingsIn(table: string, fields): Record<string, unknown> {
  const { name, kind, unitId, value, trackerId } = fields;
  const deleted = fields.deletedAt !== null;
  const members = Object.fromEntries((fields.trackerIds ?? []).map((id) => [id, true]));
  const { goal, group, pinned, hidden, note, at, size, key } = fields;
  return (
    {
      trackers: { name, goal, group, pinned, hidden, deleted, unit: [kind, unitId] },
      entries: { note, at, deleted, value: [value, unitId, trackerId] },
      checkins: { name, deleted, ...members },
      cards: { size, deleted },
      merges: { deleted },
      positions: { key: [key, deleted] },
      settings: { value: [value, deleted] },
      foreign_records: { value },
    }[table] ?? {}
  );
}

/** A write of one of these is a write of the thing, even where that looks the same afterwards. */
const BEHIND = { unit: ['relabelIds', 'formerUnitIds'], value: ['writtenAt', 'kind'] };

const UNREVIEWED = ['positions', 'merges', 'foreign_records'];

const valueOf = (table: string, fields: object, thing: string) =>
  JSON.stringify(thingsIn(table, fields)[thing] || null);
const firstOf = (value: string) => JSON.stringify(JSON.parse(value)[0]);

/** Every field holds its latest edit, so one that nobody else touched survives. Any other that nobody saw go is offered. */
export class EditModel {
  private readonly writes = new Map<string, Map<string, Write[]>>();
  private readonly created = new Map<string, Row[]>();
  /** The app has moved these entries, which is an edit that no user made. */
  private readonly moved = new Set<string>();

  constructor(private readonly offers: Offers) {}

  acknowledge(step: Step) {
    for (const [was, row] of changesIn(step)) {
      const { table, id } = row;
      // The app signs its own move of an entry with a mark after the device's id.
      const deviceId = row.device_id.replaceAll('+', '');
      if (row.erasure || (step.only && step.only !== id)) continue;
      if (!was && !['positions', 'settings', 'foreign_records'].includes(table)) {
        append(this.created, keyOf(row), row);
        continue;
      }
      const [before, after] = [was ? fieldsIn(was) : {}, fieldsIn(row)];
      if (table === 'entries' && [before, after].some(({ trackerId }) => isMadeByApp(trackerId))) this.moved.add(id);
      const byThing = this.writes.get(keyOf(row)) ?? new Map<string, Write[]>();
      this.writes.set(keyOf(row), byThing);
      const offered = was ? this.offers(was) : [];

      for (const thing of new Set([
        ...Object.keys({ ...thingsIn(table, before), ...thingsIn(table, after) }),
        ...byThing.keys(),
      ])) {
        const [old, value] = [before, after].map((fields) => valueOf(table, fields, thing));
        const isTouched =
          old !== value ||
          BEHIND[thing]?.some((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
        const shown = [
          ...offered.map((fields) => valueOf(table, fields, thing)).filter((other) => other !== old),
          isTouched && old,
        ];
        for (const write of byThing.get(thing) ?? []) write.settled ||= shown.includes(write.value);
        const stamp = `${String(row.updated_at).padStart(16, '0')} ${deviceId}`;
        if (isTouched)
          append(byThing, thing, {
            value,
            stamp,
            deviceId,
            writer: step.writer,
            returns: !!step.returns,
            settled: false,
          });
      }
    }
  }

  check(rows: Row[], wasErased: (row: Row) => boolean) {
    const held = new Set(rows.map(keyOf));
    for (const key of [...this.created.keys(), ...this.writes.keys()]) assert.ok(held.has(key), `${key} was lost`);
    for (const row of rows.filter((one) => !one.erasure && !wasErased(one))) {
      const byThing = this.writes.get(keyOf(row)) ?? new Map<string, Write[]>();
      const made = this.created.get(keyOf(row));
      for (const thing of new Set([...Object.keys(thingsIn(row.table, fieldsIn(row))), ...byThing.keys()])) {
        const isAsMade = (first: Row) =>
          valueOf(row.table, fieldsIn(first), thing) === valueOf(row.table, fieldsIn(row), thing);
        if (byThing.has(thing)) this.checkEdited(row, thing, byThing);
        else if (made && !this.wasMoved(row, thing) && !isMadeByApp(row.id))
          assert.ok(made.some(isAsMade), `the ${thing} of ${keyOf(row)} changed by itself`);
      }
    }
  }

  private wasMoved(row: Row, thing: string) {
    return (
      row.table === 'entries' && thing === 'value' && (this.moved.has(row.id) || isMadeByApp(fieldsIn(row).trackerId))
    );
  }

  private checkEdited(row: Row, thing: string, byThing: Map<string, Write[]>) {
    const writes = byThing.get(thing)!;
    const shown = [fieldsIn(row), ...this.offers(row)].map((fields) => valueOf(row.table, fields, thing));
    const wasMoved = this.wasMoved(row, thing);
    // A goal loses with the kind or unit that it was set for.
    const units = byThing.get('unit') ?? [];
    const mayFollow =
      thing === 'goal' &&
      units.some((unit) => unit.returns || unit.writer !== units[0].writer || firstOf(unit.value) !== '"number"');

    const latest = writes.filter(({ stamp }) => writes.every((other) => other.stamp <= stamp));
    if (!wasMoved && !mayFollow)
      assert.ok(
        latest.some(({ value }) => value === shown[0]),
        `the latest edit of the ${thing} of ${keyOf(row)} was lost`,
      );
    if (UNREVIEWED.includes(row.table)) return;

    for (const { value, stamp, deviceId, writer, settled } of writes) {
      // A device cannot tell its clone's edits from its own.
      const lostToClone = writes.some(
        (other) => other.deviceId === deviceId && other.writer !== writer && other.stamp >= stamp,
      );
      // Moving writes a value as it reads, which may be another number than was typed.
      const isShown = shown.some(
        (other) =>
          other === value ||
          (wasMoved &&
            (firstOf(other) === firstOf(value) || !writes.some((write) => firstOf(write.value) === firstOf(other)))),
      );
      assert.ok(
        settled || lostToClone || isShown,
        `an edit of the ${thing} of ${keyOf(row)} vanished in silence: ${value} is not in ${row.body}`,
      );
    }
  }
}
