import assert from 'node:assert/strict';

import { append, changesIn, fieldsIn, isMadeByApp, isRecovered, keyOf, type Row, type Step } from './rows';

/** The versions of a record that the review list offers in its place. */
export type Offers = (row: Row) => object[];

interface Write {
  value: string;
  /** The whole record, as the user left it. */
  fields: object;
  stamp: string;
  writer: object;
  returns: boolean;
  /** A user changed the field, or used the review list, while this value was on show. So it may go. */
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

/** The app moves an entry's value as it reads, so the number can change with the unit. When it was written stays. */
const isMovedFrom = (written, { trackerId, writtenAt, value, unitId = null }: any) =>
  isMadeByApp(trackerId) &&
  writtenAt === written.writtenAt &&
  (value === written.value || unitId !== (written.unitId ?? null));

/** Whether a tracker still has the kind, and each "Keep the numbers", that it had. */
const keepsKindOf = ({ kind, relabelIds = [] }: any, now) =>
  kind === now.kind && relabelIds.every((id) => now.relabelIds?.includes(id));

const isEntryValue = (table: string, thing: string) => table === 'entries' && thing === 'value';

/** Whether a record's fields hold the thing as it was written. Two users may have written the same number. */
function holds(table: string, fields, thing: string, written): boolean {
  if (valueOf(table, fields, thing) === valueOf(table, written, thing)) return true;
  const isInStandIn = isEntryValue(table, thing) && isMadeByApp(fields.trackerId);
  return isInStandIn && (fields.value === written.value || isMovedFrom(written, fields));
}

/** Every field holds its latest edit, so one that nobody else touched survives. Any other that nobody saw go is offered. */
export class EditModel {
  private readonly writes = new Map<string, Map<string, Write[]>>();
  private readonly created = new Map<string, Row[]>();

  constructor(private readonly offers: Offers) {}

  acknowledge(step: Step) {
    for (const [was, row] of changesIn(step)) {
      const { table, id } = row;
      // The app signs its own move of an entry with a mark after the person's signature.
      const signer = row.device_id.replaceAll('+', '');
      if (row.erasure || (step.only && step.only !== id)) continue;
      if (!was && !['positions', 'settings', 'foreign_records'].includes(table)) {
        append(this.created, keyOf(row), row);
        continue;
      }
      const [before, after] = [was ? fieldsIn(was) : {}, fieldsIn(row)];
      const byThing = this.writes.get(keyOf(row)) ?? new Map<string, Write[]>();
      this.writes.set(keyOf(row), byThing);
      const offered = was ? this.offers(was) : [];

      for (const thing of new Set([
        ...Object.keys({ ...thingsIn(table, before), ...thingsIn(table, after) }),
        ...byThing.keys(),
      ])) {
        const [old, value] = [before, after].map((fields) => valueOf(table, fields, thing));
        const isAppsMove = isEntryValue(table, thing) && !step.typed && isMovedFrom(before, after);
        const isTouched =
          !isAppsMove &&
          (old !== value ||
            BEHIND[thing]?.some((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field])));
        const others = offered.filter((fields) => valueOf(table, fields, thing) !== old);
        // The editor that changes a kind or a unit shows the goal that goes with it.
        const isChosen =
          step.reviews || (thing === 'goal' && valueOf(table, before, 'unit') !== valueOf(table, after, 'unit'));
        const shown = isTouched ? [before, ...others] : isChosen ? others : [];
        for (const write of byThing.get(thing) ?? [])
          write.settled ||= shown.some((fields) => holds(table, fields, thing, write.fields));
        const stamp = `${String(row.updated_at).padStart(16, '0')} ${signer}`;
        if (isTouched)
          append(byThing, thing, {
            value,
            fields: after,
            stamp,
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
        const isAsMade = (first: Row) => holds(row.table, fieldsIn(row), thing, fieldsIn(first));
        if (byThing.has(thing)) this.checkEdited(row, thing, byThing);
        else if (made && !isMadeByApp(row.id) && !isRecovered(row.id))
          assert.ok(made.some(isAsMade), `the ${thing} of ${keyOf(row)} changed by itself`);
      }
    }
  }

  private checkEdited(row: Row, thing: string, byThing: Map<string, Write[]>) {
    const writes = byThing.get(thing)!;
    const shown = [fieldsIn(row), ...this.offers(row)];
    const latest = writes.filter(({ stamp }) => writes.every((other) => other.stamp <= stamp));
    // A goal loses with the kind or unit that it was set for.
    const units = byThing.get('unit') ?? [];
    const isContested = (unit: Write) =>
      unit.returns || unit.writer !== units[0].writer || firstOf(unit.value) !== '"number"';
    const mayFollow =
      thing === 'goal' && (units.some(isContested) || latest.some(({ fields }) => !keepsKindOf(fields, shown[0])));

    if (!mayFollow)
      assert.ok(
        latest.some((write) => holds(row.table, shown[0], thing, write.fields)),
        `the latest edit of the ${thing} of ${keyOf(row)} was lost`,
      );
    if (UNREVIEWED.includes(row.table)) return;

    for (const write of writes) {
      const { value, settled } = write;
      const isShown = shown.some((fields) => holds(row.table, fields, thing, write.fields));
      assert.ok(
        settled || isShown,
        `an edit of the ${thing} of ${keyOf(row)} vanished in silence: ${value} is not in ${row.body}`,
      );
    }
  }
}
