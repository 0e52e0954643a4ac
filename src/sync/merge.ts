import { dequeue } from '@/db/repos/outbox';
import { readErasures } from '@/db/repos/sync-leftovers';
import type { Transaction } from '@/db/transaction';
import { Problem } from '@/lib/problem';
import type { FolderFile } from '@/platform/sync-folder/types';

import { inTurns, type Turn } from './batches';
import { mergeForeign } from './foreign';
import type { IntactFile } from './ledger';
import { RECORDS_A_TURN } from './limits';
import { readRecordsFile, type Link } from './link';
import type { RecordsFile } from './records-file';

/** Less than this is merged before a progress bar could be read. */
const BYTES_WORTH_SHOWING = 50_000;

/** Returns whether any of the versions holds erased content. */
async function mergeTurn(tx: Transaction, turn: Turn): Promise<boolean> {
  let holdsErased = false;
  for (const [shelf, versions] of turn) {
    const verdict = await (shelf === 'foreign' ? mergeForeign(tx, versions) : tx.merge(shelf, versions));
    // The folder has these already, or better.
    if (verdict.matchedIds.length > 0) await dequeue(tx.sql, shelf, verdict.matchedIds);
    holdsErased ||= verdict.holdsErased;
  }
  return holdsErased;
}

async function mergeFile(
  { ledger, store }: Link,
  { name }: FolderFile,
  { header, records, fullness, size }: RecordsFile,
  onShare: (share: number) => void,
): Promise<void> {
  const turns = records.length > 0 ? inTurns(records) : [[]];
  let cleanAt = (await store.read(({ sql }) => readErasures(sql))).count;
  for (const [index, turn] of turns.entries()) {
    onShare(index / turns.length);
    try {
      await ledger.saveWith(async (tx) => {
        if (await mergeTurn(tx, turn)) cleanAt = -1;
        // Noted with the first turn too: if it vanished half merged, what it brought would have to be published again.
        const state = index === turns.length - 1 ? 'merged' : 'merging';
        const file: IntactFile = { name, size, state, since: tx.now, header, fullness, cleanAt };
        return { put: index === 0 || state === 'merged' ? [file] : [] };
      });
    } catch (error) {
      // Storage fails with a problem. Anything else comes of these records, and must not hold up the other files.
      if (error instanceof Problem) throw error;
      return ledger.refuse({ name, size }, 'malformed');
    }
  }
}

/** Merges each listed file that is due. Returns whether there was any to merge. */
export async function mergeFiles(link: Link, listed: readonly FolderFile[]): Promise<boolean> {
  const due = listed.filter((file) => link.ledger.isDue(file));
  const total = due.reduce((sum, { size }) => sum + (size ?? 0), 0);
  let done = 0;
  let merged = false;
  let ahead: ReturnType<typeof readRecordsFile> | undefined;
  for (const [index, file] of due.entries()) {
    const report = (share: number): void =>
      link.report(
        total < BYTES_WORTH_SHOWING ? null : { task: 'reading', share: (done + share * (file.size ?? 0)) / total },
      );
    const content = await (ahead ?? readRecordsFile(link, file));
    // The next file is unpacked while the database works on this one. Its failure is met when its turn comes.
    ahead = index + 1 < due.length ? readRecordsFile(link, due[index + 1]) : undefined;
    ahead?.catch(() => undefined);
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
