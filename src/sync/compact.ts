import type { Reader } from '@/db/reader';
import { readErasures } from '@/db/repos/erasures';
import { readReleasedVersions } from '@/db/repos/versions';
import { eachPaced } from '@/lib/async/pacer';
import { idsOf } from '@/lib/collections';
import { compareVersions } from '@/lib/records/compare-versions';
import { mergeVersions } from '@/lib/records/merging';

import { readInBatches, type VersionBatch } from './batches';
import type { SyncContext } from './context';
import type { IntactFile } from './file-index';
import { readRecordsFile, writeRecordsFile } from './folder-files';
import { tombstonesOver } from './foreign';
import { encodeLine, type TypedVersion } from './record-line';
import { fullnessOf, type Header } from './records-file';

/** A new file also lists what its sources replaced, so a device that was offline does not think those are lost. */
const INHERITED_IDS = 2000;

type LatestVersions = Map<string, TypedVersion>;

/** Reads a merged file again. If it has become unreadable, it is marked as missing and null is returned. */
export async function reread(sync: SyncContext, file: IntactFile): Promise<TypedVersion[] | null> {
  sync.report(null);
  const content = await readRecordsFile(sync, file);
  if (typeof content !== 'string' && content.header.id === file.header.id) return content.records;
  await sync.fileIndex.refuse(file, 'incomplete');
  return null;
}

/** Adds this device's current version of each record, and swaps erased foreign versions for their tombstones. */
async function withCurrentVersions({ sql }: Reader, batch: VersionBatch): Promise<TypedVersion[]> {
  const records: TypedVersion[] = [];
  for (const [storedType, versions] of batch) {
    const all = [...versions, ...(await readReleasedVersions(sql, storedType, idsOf(versions)))];
    const erased = storedType === 'foreign' ? await tombstonesOver(sql, all) : undefined;
    for (const version of all) {
      const tombstone = erased?.get(version.id);
      records.push(tombstone && compareVersions(tombstone.version, version) > 0 ? tombstone : { storedType, version });
    }
  }
  return records;
}

function keepLatest(latest: LatestVersions, record: TypedVersion): void {
  const key = `${record.storedType}/${record.version.id}`;
  const rival = latest.get(key);
  latest.set(
    key,
    rival ? { ...record, version: mergeVersions(record.storedType, rival.version, record.version) } : record,
  );
}

function fitsOneFile(latest: LatestVersions): boolean {
  let characters = 0;
  for (const { version } of latest.values()) characters += version.body.length;
  return fullnessOf(latest.size, characters) <= 1;
}

async function writeCompacted(
  sync: SyncContext,
  latest: LatestVersions,
  sources: readonly Header[],
  cleanAt: number,
): Promise<void> {
  const inherited = [...sources].sort((a, b) => b.writtenAt - a.writtenAt).flatMap(({ replaces }) => replaces);
  const replaces = [...new Set([...idsOf(sources), ...inherited.slice(0, INHERITED_IDS)])];
  const own = sync.fileIndex.intact('merged').filter(({ header }) => header.device === sync.store.deviceId);
  const changedAt = Math.max(0, ...own.map(({ header }) => header.changedAt));
  const lines: string[] = [];
  await eachPaced(latest.values(), (record) => lines.push(encodeLine(record)), sync.pause);
  await writeRecordsFile(sync, lines, { replaces, changedAt, cleanAt });
}

/**
 * Writes files that replace these, with all known versions of each record merged. A source is never split between new
 * files, so each new file fully replaces its sources even if another is lost.
 */
export async function compactFiles(sync: SyncContext, files: readonly IntactFile[]): Promise<void> {
  const { count: cleanAt } = await sync.store.read(({ sql }) => readErasures(sql));
  let compacted: LatestVersions = new Map();
  let sources: Header[] = [];
  for (const file of files) {
    const records = await reread(sync, file);
    if (!records) continue;
    const latest: LatestVersions = new Map();
    await readInBatches(sync.store, records, async (reader, batch) => {
      for (const record of await withCurrentVersions(reader, batch)) keepLatest(latest, record);
    });
    const joined = new Map(compacted);
    await eachPaced(latest.values(), (record) => keepLatest(joined, record), sync.pause);
    if (sources.length === 0 || fitsOneFile(joined)) {
      [compacted, sources] = [joined, [...sources, file.header]];
    } else {
      await writeCompacted(sync, compacted, sources, cleanAt);
      [compacted, sources] = [latest, [file.header]];
    }
  }
  if (sources.length > 0) await writeCompacted(sync, compacted, sources, cleanAt);
}
