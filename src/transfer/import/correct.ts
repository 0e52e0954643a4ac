import { editHeld } from '@/actions/jobs';
import { writeInSteps } from '@/db/batches';
import type { Change, Patch, Transaction } from '@/db/transaction';
import { eachPaced } from '@/lib/async/pacer';
import { cleanText } from '@/lib/entries/rules';
import { kindOf } from '@/lib/kinds';

import type { Job } from '../job';
import type { Correction } from './matching/corrections';
import { entryFields, type Ids } from './writes';

/** Only what changed in the file is written, so that the user's other edits stay. */
function patchFor(tx: Transaction, { row, entry, of }: Correction, ids: Ids): Patch<'entry'> {
  const fields = entryFields(tx, row, ids);
  const { at, utcOffset, writtenAt, unitId } = fields;
  const { field } = kindOf(row.target.tracker);
  return {
    importKey: fields.importKey,
    ...(of.includes('time') && { at, utcOffset }),
    ...(of.includes('value') && { [field]: fields[field] }),
    ...((of.includes('unit') || (of.includes('value') && !row.bare)) && { unitId, writtenAt }),
    ...(of.includes('note') && { note: entry.sessionId && !entry.note ? null : cleanText(row.note) }),
  };
}

/** A check-in's run follows the time and the note of its entries. */
const sessionPatchFor = ({ row: { at, utcOffset, note }, entry, of }: Correction): Patch<'session'> => ({
  ...(of.includes('time') && { at, utcOffset }),
  ...(of.includes('note') && !entry.note && { note: cleanText(note) }),
});

/**
 * Changes what the user already had: corrected entries, their check-ins, and entries that join one. Returns what would
 * undo it.
 */
export async function writeCorrections(
  { store, name }: Job,
  corrections: readonly Correction[],
  ids: Ids,
  advance: (records: number) => void,
): Promise<Change[]> {
  // Each record is written once, so that a rollback has one version to put back.
  const entries = new Map<string, { sessionId?: string; correction?: Correction }>();
  const sessions = new Map<string, Patch<'session'>>();
  await eachPaced(ids.sessions, ([{ looseIds = [] }, sessionId]) => {
    for (const id of looseIds) entries.set(id, { sessionId });
  });
  await eachPaced(corrections, (correction) => {
    const { id, sessionId } = correction.entry;
    entries.set(id, { ...entries.get(id), correction });
    if (sessionId) sessions.set(sessionId, { ...sessions.get(sessionId), ...sessionPatchFor(correction) });
  });

  const changes: Change[][] = [];
  function editAll<T extends 'entry' | 'session'>(
    type: T,
    allIds: Iterable<string>,
    patchOf: (tx: Transaction, id: string) => Patch<T>,
  ): Promise<void> {
    const write = async (tx: Transaction, some: string[]): Promise<void> => {
      await editHeld(tx, name, type, some, ({ id }) => patchOf(tx, id));
      changes.push(tx.changes.splice(0));
      advance(some.length);
    };
    return writeInSteps(store, [...allIds], write, { heldBy: name });
  }
  await editAll('entry', entries.keys(), (tx, id) => {
    const { sessionId, correction } = entries.get(id)!;
    return { sessionId, ...(correction && patchFor(tx, correction, ids)) };
  });
  await editAll('session', sessions.keys(), (_, id) => sessions.get(id)!);
  return changes.flat();
}
