import type { Reader } from '@/db/reader';
import { living } from '@/lib/catalog';
import type { RecordType, Stored } from '@/lib/records';
import { conflictsIn, conflictsWithMerge, type Conflict } from '@/lib/records/conflicts';
import { REVIEW_MARK } from '@/lib/records/history-format';
import type { Version } from '@/lib/records/version';
import { REVIEWED_TYPES, type Alert, type Review } from '@/lib/review/types';

import { loadEntryCounts } from './entry-counts';
import { readAlerts } from './sync-alerts';
import { readRecords, readVersions, tableOf, VERSION_COLUMNS } from './versions';

/** The rest show once these have been dealt with. */
const MOST_RECORDS = 500;

const MARKED = REVIEWED_TYPES.map(
  (type) => `SELECT '${type}' AS type, ${VERSION_COLUMNS} FROM ${tableOf(type)} WHERE instr(body, '${REVIEW_MARK}')`,
).join(' UNION ALL ');

/** A record's conflicts. Those of a deleted record wait until it is restored, unless they are about the deletion. */
export function conflictsOf({ catalog }: Reader, type: RecordType, version: Version): Conflict[] {
  const tracker = type === 'tracker' ? catalog.trackerById.get(version.id) : undefined;
  const isLiving = (tracker ?? version).deletedAt === null;
  if (!tracker || tracker.id === version.id)
    return conflictsIn(type, version).filter(({ lost }) => isLiving || lost.deletedAt === null);
  const seen = living(catalog.records, 'merge').flatMap(({ seenEdits }) => seenEdits ?? []);
  return isLiving ? conflictsWithMerge(version, catalog.records.tracker.get(tracker.id)!, seen) : [];
}

async function loadConflicts(reader: Reader): Promise<Conflict[]> {
  const { sql, catalog } = reader;
  const absorbedIds = catalog.trackers.flatMap(({ id, memberIds }) => memberIds.filter((member) => member !== id));
  const marked = await sql.all<Version & { type: RecordType }>(`${MARKED} LIMIT ${MOST_RECORDS}`);
  const absorbed = absorbedIds.length > 0 ? await readVersions(sql, 'tracker', absorbedIds) : [];
  return [
    ...marked.filter(({ id }) => !absorbedIds.includes(id)),
    ...absorbed.map((one) => ({ ...one, type: 'tracker' as const })),
  ]
    .flatMap(({ type, ...version }) => conflictsOf(reader, type, version))
    .sort((a, b) => b.edits[0].at - a.edits[0].at);
}

async function loadAlerts(reader: Reader): Promise<Alert[]> {
  const byRecord = new Map<string, Alert>();
  for (const alert of await readAlerts(reader.sql)) {
    const { type, id, deletedAt } = alert;
    const tracker = type === 'tracker' ? reader.catalog.trackerById.get(id) : undefined;
    const record: Stored<RecordType> | undefined = tracker ?? (await readRecords(reader.sql, type, [id]))[0];
    if (record?.deletedAt !== deletedAt || byRecord.has(record.id)) continue;
    const entries = tracker ? (await loadEntryCounts(reader, [tracker])).get(tracker.id)! : 0;
    if (entries > 0 || alert.reason === 'edited') byRecord.set(record.id, { ...alert, record, entries });
  }
  return [...byRecord.values()];
}

export async function loadReview(reader: Reader): Promise<Review> {
  return { alerts: await loadAlerts(reader), conflicts: await loadConflicts(reader) };
}
