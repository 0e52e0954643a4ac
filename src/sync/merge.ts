import { dequeue, isAnyHeld } from '@/db/repos/outbox';
import { readErasures } from '@/db/repos/sync-leftovers';
import type { Batch } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { Problem } from '@/lib/problem';
import { FolderFailure, type FolderFile } from '@/platform/sync-folder/types';

import { inTurns, type Turn } from './batches';
import { mergeForeign } from './foreign';
import type { IntactFile } from './ledger';
import { RECORDS_A_TURN } from './limits';
import { readRecordsFile, type Link } from './link';
import { oneAhead } from './one-ahead';
import type { RecordsFile } from './records-file';

/** Less than this is merged before a progress bar could be read. */
const BYTES_WORTH_SHOWING = 50_000;

interface Findings {
  holdsErased: boolean;
  /** A version lost to one that a restore may yet take back, so its file has to be merged again. */
  lostToHeld: boolean;
}

async function mergeTurn(tx: Transaction, turn: Turn, findings: Findings): Promise<void> {
  for (const [shelf, versions] of turn) {
    const verdict = await (shelf === 'foreign' ? mergeForeign(tx, versions) : tx.merge(shelf, versions));
    // The folder has these already, or better.
    if (verdict.matchedIds.length > 0) await dequeue(tx.sql, shelf, verdict.matchedIds);
    findings.holdsErased ||= verdict.holdsErased;
    findings.lostToHeld ||= verdict.keptIds.length > 0 && (await isAnyHeld(tx.sql, shelf, verdict.keptIds));
  }
}

async function mergeFile(
  { ledger, store }: Link,
  { name }: FolderFile,
  { header, records, fullness, size }: RecordsFile,
  onShare: (share: number) => void,
): Promise<void> {
  const turns = records.length > 0 ? inTurns(records) : [[]];
  const erasures = await store.read(({ sql }) => readErasures(sql));
  const findings: Findings = { holdsErased: false, lostToHeld: false };
  const batches = turns.map((turn, index): Batch => async (tx) => {
    onShare(index / turns.length);
    await mergeTurn(tx, turn, findings);
    const cleanAt = findings.holdsErased ? -1 : erasures.count;
    // Noted with the first turn too: if it vanished half merged, what it brought would have to be published again.
    const state = index === turns.length - 1 && !findings.lostToHeld ? 'merged' : 'merging';
    const file: IntactFile = { name, size, state, since: tx.now, header, fullness, cleanAt };
    if (index === 0 || state === 'merged') await ledger.saveIn(tx, { put: [file] });
  });
  try {
    await store.writeBatches(batches, { beyondLimit: true });
  } catch (error) {
    // What is neither storage's failure nor the folder's comes of these records, and must not hold up the other files.
    if (error instanceof Problem || error instanceof FolderFailure) throw error;
    await ledger.refuse({ name, size }, 'malformed');
  }
}

/** Merges each listed file that is due. Returns whether there was any to merge. */
export async function mergeFiles(link: Link, listed: readonly FolderFile[]): Promise<boolean> {
  const due = listed.filter((file) => link.ledger.isDue(file));
  const total = due.reduce((sum, { size }) => sum + (size ?? 0), 0);
  let done = 0;
  let merged = false;
  const readNext = oneAhead(due, (file) => readRecordsFile(link, file));
  for (const file of due) {
    const report = (share: number): void =>
      link.report(
        total < BYTES_WORTH_SHOWING ? null : { task: 'reading', share: (done + share * (file.size ?? 0)) / total },
      );
    const content = await readNext();
    if (typeof content === 'string') await link.ledger.refuse(file, content);
    else await mergeFile(link, file, content, report);
    merged ||= typeof content !== 'string';
    done += file.size ?? 0;
  }
  return merged;
}

/** Strips what arrived for an erased parent. It follows the last file, since any of them may move an entry away. */
export async function stripLateChildren({ store }: Link): Promise<void> {
  for (let stripped = RECORDS_A_TURN; stripped === RECORDS_A_TURN;)
    stripped = (await store.write((tx) => tx.stripOrphans(RECORDS_A_TURN), { beyondLimit: true })).result;
}
