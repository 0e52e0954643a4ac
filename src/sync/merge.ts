import { sum } from 'd3-array';

import { dequeue, isAnyHeld } from '@/db/repos/outbox';
import { readErasures } from '@/db/repos/sync-leftovers';
import type { Batch, Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { inBatches } from '@/lib/collections';
import { Problem } from '@/lib/text/problem';
import { FolderFailure, type FolderFile } from '@/platform/sync-folder/types';

import { versionBatches, type VersionBatch } from './batches';
import type { IntactFile } from './file-index';
import { mergeForeign } from './foreign';
import { RECORDS_PER_BATCH } from './limits';
import { readRecordsFile, type Link } from './link';
import { oneAhead } from './one-ahead';
import type { RecordsFile } from './records-file';

/** Less than this is merged before a progress bar could be read. */
const BYTES_WORTH_SHOWING = 50_000;
const SMALL_FILES = { bytes: 2000, aRun: 32 };

interface Findings {
  holdsErased: boolean;
  /** A version lost to one that a restore may yet take back, so its file has to be merged again. */
  lostToHeld: boolean;
}

async function mergeBatch(tx: Transaction, batch: VersionBatch, findings: Findings): Promise<void> {
  for (const [storedType, versions] of batch) {
    const verdict = await (storedType === 'foreign' ? mergeForeign(tx, versions) : tx.merge(storedType, versions));
    // The folder has these already, or better.
    if (verdict.matchedIds.length > 0) await dequeue(tx.sql, storedType, verdict.matchedIds);
    findings.holdsErased ||= verdict.holdsErased;
    findings.lostToHeld ||= verdict.keptIds.length > 0 && (await isAnyHeld(tx.sql, storedType, verdict.keptIds));
  }
}

interface Unpacked extends RecordsFile {
  name: string;
}

function batchesOf(
  { fileIndex }: Link,
  { name, header, records, fullness, size }: Unpacked,
  erasures: number,
): Batch[] {
  const batches = records.length > 0 ? versionBatches(records) : [[]];
  const findings: Findings = { holdsErased: false, lostToHeld: false };
  return batches.map((batch, index) => async (tx) => {
    await mergeBatch(tx, batch, findings);
    const cleanAt = findings.holdsErased ? -1 : erasures;
    // Noted with the first turn too: if it vanished half merged, what it brought would have to be published again.
    const state = index === batches.length - 1 && !findings.lostToHeld ? 'merged' : 'merging';
    const file: IntactFile = { name, size, state, since: tx.now, header, fullness, cleanAt };
    if (index === 0 || state === 'merged') await fileIndex.saveIn(tx, { put: [file] });
  });
}

async function mergeRun(link: Link, files: readonly Unpacked[], onShare: (share: number) => void): Promise<void> {
  const { count } = await link.store.read(({ sql }) => readErasures(sql));
  const writes = files.flatMap((file) => batchesOf(link, file, count));
  const groups = [...inBatches(writes, files.length)];
  const reported = groups.map((group, index): Batch => async (tx) => {
    onShare(index / groups.length);
    for (const write of group) await write(tx);
  });
  try {
    await link.store.writeBatches(reported, { beyondLimit: true });
  } catch (error) {
    // What is neither storage's failure nor the folder's comes of one file's records, and must not hold up the others.
    if (error instanceof Problem || error instanceof FolderFailure) throw error;
    if (files.length === 1) return link.fileIndex.refuse(files[0], 'malformed');
    for (const file of files) await mergeRun(link, [file], onShare);
  }
}

/** Small files in a row are merged together, so that the screen is drawn once for them all. */
function inRuns(files: readonly FolderFile[]): FolderFile[][] {
  const isSmall = ({ size }: FolderFile): boolean => size !== null && size <= SMALL_FILES.bytes;
  const runs: FolderFile[][] = [];
  for (const file of files) {
    const last = runs.at(-1);
    if (last && last.length < SMALL_FILES.aRun && isSmall(last[0]) && isSmall(file)) last.push(file);
    else runs.push([file]);
  }
  return runs;
}

/** Merges each listed file that is due. Returns whether there was any to merge. */
export async function mergeFiles(link: Link, listed: readonly FolderFile[]): Promise<boolean> {
  const bytesIn = (files: readonly FolderFile[]): number => sum(files, ({ size }) => size);
  const runs = inRuns(listed.filter((file) => link.fileIndex.isDue(file)));
  const readNext = oneAhead(runs, (run) => Promise.all(run.map((file) => readRecordsFile(link, file))));
  const total = bytesIn(runs.flat());
  let done = 0;
  let merged = false;
  for (const run of runs) {
    const report = (share: number): void =>
      link.report(
        total < BYTES_WORTH_SHOWING ? null : { task: 'reading', share: (done + share * bytesIn(run)) / total },
      );
    const readable: Unpacked[] = [];
    for (const [index, content] of (await readNext()).entries()) {
      if (typeof content === 'string') await link.fileIndex.refuse(run[index], content);
      else readable.push({ ...content, name: run[index].name });
    }
    if (readable.length > 0) await mergeRun(link, readable, report);
    merged ||= readable.length > 0;
    done += bytesIn(run);
  }
  return merged;
}

/** Strips what arrived for an erased parent. It follows the last file, since any of them may move an entry away. */
export async function stripLateChildren(store: Store): Promise<void> {
  for (let stripped = RECORDS_PER_BATCH; stripped === RECORDS_PER_BATCH;)
    stripped = (await store.write((tx) => tx.stripOrphans(RECORDS_PER_BATCH), { beyondLimit: true })).result;
}
