import type { Reader } from '@/db/reader';
import { readErasures } from '@/db/repos/sync-leftovers';
import { readReleasedVersions } from '@/db/repos/versions';
import { compareVersions, idsOf } from '@/lib/records/version';

import { versionBatches, type VersionBatch } from './batches';
import type { IntactFile } from './file-index';
import { tombstonesOver } from './foreign';
import { readRecordsFile, writeRecordsFile, type Link } from './link';
import { encodeLine, type TypedVersion } from './record-line';
import { fullnessOf, type Header } from './records-file';

/** A file also names what its sources replaced, so that a device that was away finds its files accounted for. */
const INHERITED_IDS = 2000;

type Best = Map<string, TypedVersion>;

/** The records of a merged file, or null where it can no longer be read, which is then noted as its loss. */
export async function reread(link: Link, file: IntactFile): Promise<TypedVersion[] | null> {
  link.report(null);
  const content = await readRecordsFile(link, file);
  if (typeof content !== 'string' && content.header.id === file.header.id) return content.records;
  await link.fileIndex.refuse(file, 'incomplete');
  return null;
}

/** These versions, without the foreign ones that were erased, and what this device now holds in their place. */
async function withSuccessors({ sql }: Reader, batch: VersionBatch): Promise<TypedVersion[]> {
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

function keepBest(best: Best, records: Iterable<TypedVersion>): Best {
  for (const record of records) {
    const key = `${record.storedType}/${record.version.id}`;
    const rival = best.get(key);
    if (!rival || compareVersions(record.version, rival.version) > 0) best.set(key, record);
  }
  return best;
}

function fitsOneFile(best: Best): boolean {
  let characters = 0;
  for (const { version } of best.values()) characters += version.body.length;
  return fullnessOf(best.size, characters) <= 1;
}

function writeFolded(link: Link, best: Best, sources: readonly Header[], cleanAt: number): Promise<void> {
  const inherited = [...sources].sort((a, b) => b.writtenAt - a.writtenAt).flatMap(({ replaces }) => replaces);
  const replaces = [...new Set([...idsOf(sources), ...inherited.slice(0, INHERITED_IDS)])];
  const own = link.fileIndex.intact('merged').filter(({ header }) => header.device === link.store.deviceId);
  const changedAt = Math.max(0, ...own.map(({ header }) => header.changedAt));
  return writeRecordsFile(link, Array.from(best.values(), encodeLine), { replaces, changedAt, cleanAt });
}

/**
 * Writes files that replace these. Each source goes whole into one new file, as the best known version of each of its
 * records, so the new file equals or beats all that it replaces whatever becomes of any other.
 */
export async function foldFiles(link: Link, files: readonly IntactFile[]): Promise<void> {
  const { count: cleanAt } = await link.store.read(({ sql }) => readErasures(sql));
  let folded: Best = new Map();
  let sources: Header[] = [];
  for (const file of files) {
    const records = await reread(link, file);
    if (!records) continue;
    const best: Best = new Map();
    for (const batch of versionBatches(records))
      keepBest(best, await link.store.read((reader) => withSuccessors(reader, batch)));
    const joined = keepBest(new Map(folded), best.values());
    if (sources.length === 0 || fitsOneFile(joined)) {
      [folded, sources] = [joined, [...sources, file.header]];
    } else {
      await writeFolded(link, folded, sources, cleanAt);
      [folded, sources] = [best, [file.header]];
    }
  }
  if (sources.length > 0) await writeFolded(link, folded, sources, cleanAt);
}
