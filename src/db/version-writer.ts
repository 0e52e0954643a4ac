import { dequal } from 'dequal';

import { catalogWith, type Catalog } from '@/lib/catalog';
import { groupBy, idsOf, inBatches } from '@/lib/collections';
import { isResident, RECORD_TYPES, RECORDS, type Entry, type RecordType } from '@/lib/records';
import { judgeVersions, type Verdict } from '@/lib/records/merging';
import { EMPTY_BODY, erasesContent, nextStamp, type Replacement, type Version } from '@/lib/records/version';
import { dayOf, type Day } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';

import type { Sql } from './driver';
import type { Reader } from './reader';
import { countErasure } from './repos/erasures';
import { addEscaped, readEscaped } from './repos/escaped-records';
import type { Replaced } from './repos/jobs';
import { noteReleasedMedia } from './repos/media';
import { dequeue, enqueue, releaseRecords } from './repos/outbox';
import { addToTotals, ENTRY_TYPES, isEntryType, recountDays, recountTrackers } from './repos/rollup';
import {
  dropVersions,
  readIdsOnWholeEntries,
  readOrphans,
  readVersions,
  readVersionsById,
  type OrphanFilter,
  type StoredType,
} from './repos/versions';
import { writeVersions } from './repos/write-versions';

const ROWS_PER_STATEMENT = 5000;

export interface Merged extends Verdict {
  replacements: Replacement[];
}

/** The records that hold content after a merge in which either side had erased them with their parent. */
function escapedIds(ours: ReadonlyMap<string, Version>, theirs: readonly Version[], won: readonly Version[]): string[] {
  const ids = idsOf([...ours.values(), ...theirs].filter(({ erasure }) => erasure === 'parent'));
  if (ids.length === 0) return ids;
  const winners = new Map(won.map((version) => [version.id, version]));
  return ids.filter((id) => !(winners.get(id) ?? ours.get(id))!.erasure);
}

/** Puts versions into their tables within one transaction, keeping the outbox, day totals and catalog in step. */
export class VersionWriter implements Reader {
  readonly changedTypes = new Set<RecordType>();
  /** The trackers whose entries changed, by the id that the entries name. */
  readonly changedTrackerIds = new Set<string>();
  changedCount = 0;
  hasErased = false;
  private staleDays = { entry: new Map<string, Set<Day>>(), connectedEntry: new Map<string, Set<Day>>() };
  /** The catalog that the day totals were counted with. Changes of settings reach them only in `recount`. */
  private countedWith: Catalog;

  constructor(
    readonly sql: Sql,
    /** Includes this transaction's own writes. */
    public catalog: Catalog,
    readonly clock: Clock,
    private readonly heldBy: string | null,
  ) {
    this.countedWith = catalog;
  }

  /** Writes whatever the incoming versions add to ours. */
  async merge(type: RecordType, versions: readonly Version[], { publish = false } = {}): Promise<Merged> {
    const ours = await this.versionsById(type, idsOf(versions));
    const verdict = judgeVersions(type, ours, versions);
    const replacing = (after: Version): Replacement => ({ before: ours.get(after.id), after });

    // A device that erases a tracker also strips its entries' attachments, and may not know that an entry was moved to
    // another tracker. If the entry is intact here, its attachments get a newer stamp than those tombstones.
    const stripped = verdict.won.filter(({ erasure }) => erasure === 'parent');
    const kept = await readIdsOnWholeEntries(this.sql, type, idsOf(stripped));
    const answers = stripped
      .filter(({ id }) => kept.has(id))
      .map((tombstone) => ({ ...ours.get(tombstone.id)!, updatedAt: nextStamp(0, tombstone) }));
    await this.replace(type, answers.map(replacing));

    const won = verdict.won.filter(({ id }) => !kept.has(id));
    const replacements = won.map(replacing);
    // No file holds a version that combines edits, so it is published like an edit of ours.
    for (const [isOurs, some] of groupBy(replacements, ({ after }) => publish || verdict.combinedIds.has(after.id)))
      await this.replace(type, some, isOurs);

    if (RECORDS[type].parent?.onlyIfSeen) await addEscaped(this.sql, type, escapedIds(ours, versions, won));
    return { ...verdict, won, replacements, matchedIds: verdict.matchedIds.filter((id) => !kept.has(id)) };
  }

  /** Strips up to `limit` records whose parent is erased, of the types that never outlive one. Returns how many. */
  async stripOrphans(limit = Infinity): Promise<number> {
    let count = 0;
    for (const type of RECORD_TYPES)
      if (!RECORDS[type].parent?.onlyIfSeen) count += (await this.strip(type, limit - count)).length;
    return count;
  }

  /** Strips the records that `stripOrphans` spares, where their parent is one of these. */
  async stripChildrenOf(ids: readonly string[]): Promise<void> {
    for (const type of RECORD_TYPES)
      if (RECORDS[type].parent?.onlyIfSeen) await this.strip(type, Infinity, { by: 'parent', ids });
  }

  /** Strips the records that an erasing device had, unless an edit has moved them to a parent that is not erased. */
  async stripEscaped(): Promise<void> {
    const escaped = await readEscaped(this.sql);
    for (const type of RECORD_TYPES) await this.strip(type, Infinity, { by: 'id', ids: escaped[type] ?? [] });
  }

  /** Removes records without a tombstone. Only for those that never left this device. */
  async discard(type: RecordType, ids: readonly string[]): Promise<void> {
    const versions = await readVersions(this.sql, type, ids);
    await dropVersions(this.sql, type, ids);
    await dequeue(this.sql, type, ids);
    this.noteChanges(
      type,
      versions.map((before) => ({ before, after: { ...before, erasure: 'self' } })),
    );
  }

  /** Brings back versions that held ones replaced. A record that was edited, erased or synced since stays as it is. */
  async putBack(type: RecordType, replaced: readonly Replaced[]): Promise<void> {
    const heldIds = await releaseRecords(
      this.sql,
      type,
      replaced.map(({ before }) => before.id),
    );
    const held = await this.versionsById(type, heldIds);
    const reversals = replaced.flatMap(({ before, replacedAt }) => {
      const current = held.get(before.id);
      return current?.updatedAt === replacedAt && !current.erasure ? { before: current, after: before } : [];
    });
    await this.replace(type, reversals);
  }

  /** Brings day totals up to date. The store calls it before each commit; call it sooner to read totals mid-write. */
  async recount(): Promise<void> {
    const [before, after] = [this.countedWith, this.catalog];
    const relabelled = [...before.relabels, ...after.relabels].filter(
      (relabel) => ![before, after].every(({ relabels }) => relabels.some((other) => dequal(other, relabel))),
    );
    for (const type of ENTRY_TYPES) {
      if (this.staleDays[type].size > 0) await recountDays(this, type, this.staleDays[type]);
      this.staleDays[type].clear();
    }
    if (before.dayStart !== after.dayStart) await recountTrackers(this, 'all');
    else if (relabelled.length > 0)
      await recountTrackers(
        this,
        relabelled.flatMap((relabel) => relabel.trackerIds),
      );
    this.countedWith = after;
  }

  protected versionsById(type: RecordType, ids: readonly string[]): Promise<Map<string, Version>> {
    return readVersionsById(this.sql, type, ids);
  }

  /** Writes without any check. Each `after` must be valid, and each `before` what this transaction has read. */
  async replace(type: RecordType, replacements: readonly Replacement[], publish = true): Promise<void> {
    const { sql, clock } = this;
    const isSynced = !RECORDS[type].localOnly;
    for (const batch of inBatches(replacements, ROWS_PER_STATEMENT)) {
      const versions = batch.map(({ after }) => after);
      const newIds = batch.filter(({ before }) => !before).map(({ after }) => after.id);
      // SQLite runs on another thread, so the changes are noted while it writes.
      await Promise.all([writeVersions(sql, type, versions), this.noteChanges(type, batch)]);
      if (isEntryType(type) && newIds.length > 0)
        await addToTotals({ sql, clock, catalog: this.countedWith }, type, newIds);
      if (isSynced && publish) await enqueue(sql, type, idsOf(versions), this.heldBy);
    }
    if (isSynced) await this.noteCleanUp(type, replacements, publish ? 'here' : 'elsewhere');
  }

  /**
   * Records what these writes leave to be removed outside the database: erased content, and media that was let go of.
   */
  async noteCleanUp(
    storedType: StoredType,
    replacements: readonly Replacement[],
    made: 'here' | 'elsewhere',
  ): Promise<void> {
    if (replacements.some(erasesContent)) await countErasure(this, made);
    await noteReleasedMedia(this, storedType, replacements);
  }

  private async strip(type: RecordType, limit: number, only?: OrphanFilter): Promise<string[]> {
    let ids: string[] = [];
    while (ids.length < limit) {
      const orphans = await readOrphans(this.sql, type, Math.min(ROWS_PER_STATEMENT, limit - ids.length), only);
      if (orphans.length === 0) break;
      const stripped = orphans.map((before): Replacement => ({
        before,
        after: { ...before, deletedAt: before.updatedAt, erasure: 'parent', body: EMPTY_BODY },
      }));
      await this.replace(type, stripped);
      ids = ids.concat(idsOf(orphans));
    }
    return ids;
  }

  private noteChanges(type: RecordType, replacements: readonly Replacement[]): void {
    if (replacements.length === 0) return;
    this.changedTypes.add(type);
    this.changedCount += replacements.length;
    this.hasErased ||= replacements.some(erasesContent);
    if (isResident(type)) {
      this.catalog = catalogWith(this.catalog, new Map([[type, replacements.map(({ after }) => after)]]));
    }
    if (!isEntryType(type)) return;
    const staleDays = this.staleDays[type];
    for (const { before, after } of replacements) {
      for (const version of [before, after]) {
        if (!version || version.erasure) continue;
        const entry: Entry = JSON.parse(version.body);
        this.changedTrackerIds.add(entry.trackerId);
        if (!before) continue;
        const days = staleDays.get(entry.trackerId) ?? new Set<Day>();
        staleDays.set(entry.trackerId, days.add(dayOf(entry, this.countedWith.dayStart)));
      }
    }
  }
}
