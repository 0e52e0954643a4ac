import { sum } from 'd3-array';

import { keepFormerRecords, rescueEntries } from '@/actions/rescue';
import { inSteps, writeRepeatedly } from '@/db/batches';
import { readErasures } from '@/db/repos/erasures';
import { dequeue, isAnyHeld } from '@/db/repos/outbox';
import type { Batch, Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { allAtOnce, batchSizer, type SizedBatch } from '@/lib/async/batch-sizer';
import { prefetcher } from '@/lib/async/prefetch';
import type { RecordType } from '@/lib/records';
import type { Verdict } from '@/lib/records/merging';
import type { Version } from '@/lib/records/version';
import { Problem } from '@/lib/text/problem';
import { FolderFailure, type FolderFile } from '@/platform/sync-folder/types';

import { alertOfRecords, alertOfTrackers } from './alerts';
import { parentsFirst, versionBatch, type VersionBatch } from './batches';
import type { SyncContext } from './context';
import type { IntactFile } from './file-index';
import { readRecordsFile } from './folder-files';
import { mergeForeign } from './foreign';
import { FEW_RECORDS } from './limits';
import type { RecordsFile } from './records-file';

/** Anything smaller is merged too quickly for a progress bar to be useful. */
const BYTES_WORTH_SHOWING = 50_000;
/** The progress bar is drawn only this many times, because drawing it at every step slows the merge. */
const PROGRESS_STEPS = 25;
const SMALL_FILES = { bytes: 2000, perGroup: 32 };

interface MergeResult {
  holdsErased: boolean;
  /** An unfinished restore has a newer version. It may be rolled back, so the file must be merged again. */
  lostToHeld: boolean;
}

async function mergeRecords(tx: Transaction, type: RecordType, versions: readonly Version[]): Promise<Verdict> {
  const merged = await tx.merge(type, versions);
  await alertOfRecords(tx, type, merged);
  return merged;
}

async function mergeBatch(tx: Transaction, batch: VersionBatch, result: MergeResult): Promise<void> {
  const before = tx.catalog;
  for (const [storedType, versions] of batch) {
    const verdict = await (storedType === 'foreign'
      ? mergeForeign(tx, versions)
      : mergeRecords(tx, storedType, versions));
    // The folder has the same or newer versions of these records, so they need not be published.
    if (verdict.matchedIds.length > 0) await dequeue(tx.sql, storedType, verdict.matchedIds);
    result.holdsErased ||= verdict.holdsErased;
    result.lostToHeld ||= verdict.keptIds.length > 0 && (await isAnyHeld(tx.sql, storedType, verdict.keptIds));
  }
  await keepFormerRecords(tx, before);
  await alertOfTrackers(tx, before);
}

interface NamedFile extends RecordsFile {
  name: string;
}

function batchOf(
  { fileIndex }: SyncContext,
  { name, header, records: unordered, fullness, size }: NamedFile,
  erasures: number,
  sized: SizedBatch,
  advance: (records: number) => void,
): Batch {
  const records = parentsFirst(unordered);
  const result: MergeResult = { holdsErased: false, lostToHeld: false };
  return inSteps(records.length > FEW_RECORDS ? sized : allAtOnce, records.length, async (tx, start, end) => {
    advance(end - start);
    await mergeBatch(tx, versionBatch(records.slice(start, end)), result);
    const cleanAt = result.holdsErased ? -1 : erasures;
    // The file is indexed with its first step, so that its loss is noticed even if it vanishes half merged.
    const state = end === records.length && !result.lostToHeld ? 'merged' : 'merging';
    const file: IntactFile = { name, size, state, since: tx.now, header, fullness, cleanAt };
    if (start === 0 || state === 'merged') await fileIndex.saveIn(tx, { put: [file] });
  });
}

async function mergeGroup(
  sync: SyncContext,
  files: readonly NamedFile[],
  sized: SizedBatch,
  onShare: (share: number) => void,
): Promise<void> {
  const { count } = await sync.store.read(({ sql }) => readErasures(sql));
  const total = sum(files, ({ records }) => records.length);
  let done = 0;
  const advance = (records: number): void => {
    onShare(done / Math.max(1, total));
    done += records;
  };
  try {
    const batches = files.map((file) => batchOf(sync, file, count, sized, advance));
    await sync.store.writeBatches(batches, { beyondLimit: true, records: total });
  } catch (error) {
    // Any other error was caused by one file's records, so the files are retried singly to find it.
    if (error instanceof Problem || error instanceof FolderFailure) throw error;
    if (files.length === 1) return sync.fileIndex.refuse(files[0], 'malformed');
    for (const file of files) await mergeGroup(sync, [file], sized, onShare);
  }
}

/** Small files in a row are merged together, so that the screen is drawn once for them all. */
function groupSmallFiles(files: readonly FolderFile[]): FolderFile[][] {
  const isSmall = ({ size }: FolderFile): boolean => size !== null && size <= SMALL_FILES.bytes;
  const groups: FolderFile[][] = [];
  for (const file of files) {
    const last = groups.at(-1);
    if (last && last.length < SMALL_FILES.perGroup && isSmall(last[0]) && isSmall(file)) last.push(file);
    else groups.push([file]);
  }
  return groups;
}

/** Merges each listed file that is due. Returns whether there was any to merge. */
export async function mergeFiles(sync: SyncContext, listed: readonly FolderFile[]): Promise<boolean> {
  const bytesIn = (files: readonly FolderFile[]): number => sum(files, ({ size }) => size);
  const groups = groupSmallFiles(listed.filter((file) => sync.fileIndex.isDue(file)));
  const readNext = prefetcher(groups, (group) => Promise.all(group.map((file) => readRecordsFile(sync, file))));
  const total = bytesIn(groups.flat());
  const sized = batchSizer(sync.store.clock);
  let done = 0;
  let merged = false;
  for (const group of groups) {
    const report = (share: number): void => {
      const steps = Math.floor((PROGRESS_STEPS * (done + share * bytesIn(group))) / total);
      sync.report(total < BYTES_WORTH_SHOWING ? null : { task: 'reading', share: steps / PROGRESS_STEPS });
    };
    const readable: NamedFile[] = [];
    for (const [index, content] of (await readNext()).entries()) {
      if (typeof content === 'string') await sync.fileIndex.refuse(group[index], content);
      else readable.push({ ...content, name: group[index].name });
    }
    if (readable.length > 0) await mergeGroup(sync, readable, sized, report);
    merged ||= readable.length > 0;
    done += bytesIn(group);
  }
  return merged;
}

/** Rescues or strips records whose parent is erased. It runs after the last file, since any may move or erase one. */
export async function settleOrphans(store: Store): Promise<void> {
  await store.write(rescueEntries, { beyondLimit: true });
  await writeRepeatedly(store, async (tx, size) => (await tx.stripOrphans(size)) === size, { beyondLimit: true });
}
