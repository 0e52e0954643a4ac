import { dequal } from 'dequal';

import type { Catalog } from '@/lib/catalog';
import type { Entry, Fields, NewFields, RecordType, Stored } from '@/lib/records';
import { editedVersion } from '@/lib/records/edits';
import type { Values } from '@/lib/records/merge-rules';
import {
  checkFields,
  EMPTY_BODY,
  fieldsOf,
  nextStamp,
  toBody,
  toRecord,
  UNDONE,
  type Replacement,
  type Version,
} from '@/lib/records/version';
import type { Locale } from '@/lib/text/locale';
import { Problem } from '@/lib/text/problem';
import type { Clock } from '@/platform/clock/types';

import type { Sql } from './driver';
import { VersionWriter } from './version-writer';

export type Patch<T extends RecordType> = Partial<Fields<T> & { deletedAt: number | null }>;

/** The fields that one write changed on one record, with their values on both sides. */
export interface Change {
  type: RecordType;
  id: string;
  before: Record<string, unknown>;
  after: Record<string, unknown>;
}

export interface WriteContext {
  clock: Clock;
  deviceId: string;
  signer: string;
  newId(): string;
  locale(): Locale;
}

/** What an action writes through. It stamps each version and notes what would undo it. */
export class Transaction extends VersionWriter {
  readonly changes: Change[] = [];
  /** Entries that were just logged, as opposed to synced, imported or restored. Capture and automations follow these. */
  readonly logged: Entry[] = [];
  /** Callbacks that update in-memory copies of the data once the commit has succeeded. */
  readonly afterCommit: (() => void)[] = [];
  readonly now: number;
  readonly locale: Locale;
  readonly deviceId: string;
  readonly signer: string;
  readonly newId: () => string;
  /** The trackers that it has edited: what each was before, every change since, and the result. */
  private readonly trackerEdits = new Map<string, { origin: Version; patch: Values; edited: Version }>();

  constructor(sql: Sql, catalog: Catalog, context: WriteContext, heldBy: string | null) {
    super(sql, catalog, context.clock, heldBy);
    this.now = context.clock.now();
    this.locale = context.locale();
    this.deviceId = context.deviceId;
    this.signer = context.signer;
    this.newId = context.newId;
  }

  async create<T extends RecordType>(type: T, fields: NewFields<T>): Promise<Stored<T>> {
    const [record] = await this.createMany(type, [fields]);
    return record;
  }

  createMany<T extends RecordType>(type: T, all: readonly NewFields<T>[]): Promise<Stored<T>[]> {
    return this.insert(
      type,
      all.map((fields) => ({ id: this.newId(), fields })),
      this.now,
    );
  }

  /** Creates records under ids decided elsewhere, skipping each id that exists or ever did. */
  async createOnce<T extends RecordType>(
    type: T,
    all: readonly { id: string; fields: NewFields<T> }[],
    updatedAt: number = this.now,
  ): Promise<Stored<T>[]> {
    const known = await this.versionsById(
      type,
      all.map(({ id }) => id),
    );
    return this.insert(
      type,
      all.filter(({ id }) => !known.has(id)),
      updatedAt,
    );
  }

  /** Creates, overwrites or revives the record with a fixed id. */
  async put<T extends RecordType>(type: T, id: string, fields: NewFields<T>): Promise<Stored<T>> {
    const [created] = await this.createOnce(type, [{ id, fields }]);
    return created ?? this.update(type, id, { ...checkFields(type, fields), deletedAt: null } as Patch<T>);
  }

  /** `put` for a record that reads as `initial` until it exists. Its first change is then an edit, and merges as one. */
  async putOver<T extends RecordType>(type: T, id: string, initial: NewFields<T>, fields: NewFields<T>): Promise<void> {
    await this.beyondUndo(() => this.createOnce(type, [{ id, fields: initial }], 0));
    await this.put(type, id, fields);
  }

  async update<T extends RecordType>(type: T, id: string, patch: Patch<T>): Promise<Stored<T>> {
    const [record] = await this.updateMany(type, [id], () => patch);
    if (!record) throw new Problem('storage.recordGone');
    return record;
  }

  /** Writes only the records whose fields really change. Erased and missing ones are passed over. */
  async updateMany<T extends RecordType>(
    type: T,
    ids: readonly string[],
    patchFor: (record: Stored<T>) => Patch<T>,
  ): Promise<Stored<T>[]> {
    const replacements: Replacement[] = [];
    for (const before of (await this.versionsById(type, ids)).values()) {
      if (before.erasure) continue;
      replacements.push({ before, after: this.patched(type, before, patchFor(toRecord(type, before))) });
    }
    await this.replace(
      type,
      replacements.filter(({ before, after }) => before !== after),
    );
    return replacements.map(({ after }) => toRecord(type, after));
  }

  async remove(type: RecordType, ids: readonly string[]): Promise<void> {
    await this.updateMany(type, ids, (record) => ({ deletedAt: record.deletedAt ?? this.now }));
  }

  async restore(type: RecordType, ids: readonly string[]): Promise<void> {
    await this.updateMany(type, ids, () => ({ deletedAt: null }));
  }

  /** Leaves bare tombstones of these records and all their children that this device has. It cannot be undone. */
  async erase(type: RecordType, ids: readonly string[]): Promise<void> {
    const erased = [...(await this.versionsById(type, ids)).values()].map((before): Replacement => ({
      before,
      after: {
        id: before.id,
        updatedAt: nextStamp(this.now, before),
        deviceId: this.deviceId,
        deletedAt: this.now,
        erasure: 'self',
        body: EMPTY_BODY,
      },
    }));
    await this.replace(type, erased);
    await this.stripChildrenOf(ids);
    await this.stripOrphans();
  }

  /** Runs writes that undoing this transaction must leave alone. */
  async beyondUndo<Result>(work: () => Promise<Result>): Promise<Result> {
    const undoable = this.changes.length;
    const result = await work();
    this.changes.length = undoable;
    return result;
  }

  private async insert<T extends RecordType>(
    type: T,
    all: readonly { id: string; fields: NewFields<T> }[],
    updatedAt: number,
  ): Promise<Stored<T>[]> {
    const [before, after] = [{ deletedAt: UNDONE }, { deletedAt: null }];
    const replacements: Replacement[] = [];
    const records = all.map(({ id, fields }) => {
      const checked = checkFields(type, fields);
      const stamp = { id, updatedAt, deviceId: this.deviceId, deletedAt: null, erasure: null };
      replacements.push({ before: undefined, after: { ...stamp, body: toBody(type, checked) } });
      this.changes.push({ type, id, before, after });
      return Object.assign(checked, stamp);
    });
    await this.replace(type, replacements);
    return records;
  }

  /** A unit, its relabel and its settings are written one after another, and must win or lose as one edit. */
  private asOneEdit(version: Version, change: Values): Version {
    const earlier = this.trackerEdits.get(version.id);
    const { origin, patch: soFar } =
      earlier && dequal(earlier.edited, version) ? earlier : { origin: version, patch: {} };
    const patch = { ...soFar, ...change };
    const edited = editedVersion('tracker', origin, patch, this);
    this.trackerEdits.set(version.id, { origin, patch, edited });
    return edited;
  }

  private patched(type: RecordType, version: Version, patch: object): Version {
    const current: Record<string, unknown> = { ...fieldsOf(type, version), deletedAt: version.deletedAt };
    const changed = Object.entries(patch).filter(
      ([name, value]) => value !== undefined && !dequal(value, current[name]),
    );
    if (changed.length === 0) return version;

    const before = Object.fromEntries(changed.map(([name]) => [name, current[name]]));
    const after = Object.fromEntries(changed);
    const edited = type === 'tracker' ? this.asOneEdit(version, after) : editedVersion(type, version, after, this);
    if (edited !== version) this.changes.push({ type, id: version.id, before, after });
    return edited;
  }
}
