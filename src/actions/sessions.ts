import { loadSessionEntries, loadPastCheckin } from '@/db/repos/sessions';
import { readRecords } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import { entryFor, findCheckin, type CheckinSession, type PastCheckin } from '@/lib/checkins/checkins';
import { idsOf } from '@/lib/collections';
import { placeAnswer } from '@/lib/entries/place';
import { cleanText, valueForKind, valueProblem, type EntryValue } from '@/lib/entries/rules';
import type { SetReading } from '@/lib/phrases/set-values';
import type { Entry } from '@/lib/records';
import type { Origin } from '@/lib/records/entries';
import { textProblem } from '@/lib/text/names';
import { Problem, refuseInvalid } from '@/lib/text/problem';
import { momentAt, type Moment } from '@/lib/time/days';

import { checkedEntry, editEntry, livingTracker } from './entries';
import { restoreExtras } from './extras';

type Answer = [trackerId: string, value: Partial<EntryValue>];

export interface SessionDraft {
  /** For a new session whose id was decided elsewhere. */
  id?: string;
  /** By tracker id. Null leaves the tracker blank. */
  values: Record<string, Partial<EntryValue> | null>;
  moment?: Moment;
  note?: string | null;
  origin?: Origin;
}

const answersOf = ({ values }: SessionDraft): Answer[] =>
  Object.entries(values).filter((answer): answer is Answer => answer[1] !== null);

/** Throws all validation errors at once, keyed by tracker id. */
function validateSession(tx: Transaction, draft: SessionDraft): void {
  const problems = answersOf(draft).map(([trackerId, value]) => {
    const tracker = livingTracker(tx, trackerId);
    return [trackerId, valueProblem(tx.catalog, tracker, valueForKind(tracker, value), tx.locale)] as const;
  });
  refuseInvalid({ ...Object.fromEntries(problems), note: textProblem(cleanText(draft.note)) });
}

const addEntries = (
  tx: Transaction,
  session: CheckinSession,
  answers: readonly Answer[],
  origin?: Origin,
): Promise<Entry[]> =>
  tx.createMany(
    'entry',
    answers.map(([trackerId, value]) =>
      checkedEntry(tx, { ...value, trackerId, moment: session, sessionId: session.id, origin }),
    ),
  );

async function pastCheckinOf(tx: Transaction, id: string): Promise<PastCheckin> {
  const pastCheckin = await loadPastCheckin(tx, id);
  if (!pastCheckin) throw new Problem('storage.recordGone');
  return pastCheckin;
}

/** One entry for each filled tracker. The note is kept once, on the session. */
export async function logSession(tx: Transaction, checkinId: string, draft: SessionDraft): Promise<PastCheckin> {
  if (!findCheckin(tx.catalog, checkinId)) throw new Problem('checkins.problem.gone');
  if (answersOf(draft).length === 0) throw new Problem('checkins.problem.nothingFilled');
  validateSession(tx, draft);
  const { at, utcOffset } = draft.moment ?? momentAt(tx.now, tx.clock);
  const session = await tx.put('session', draft.id ?? tx.newId(), {
    checkinId,
    at,
    utcOffset,
    note: cleanText(draft.note),
  });
  const entries = await addEntries(tx, session, answersOf(draft), draft.origin);
  tx.logged.push(...entries);
  return { session, entries };
}

/** Logs a line's values as many times as it says. Only the first session gets its note. */
export async function logSet(
  tx: Transaction,
  { checkin, values, count, moment, note }: SetReading,
  origin?: Origin,
  firstId?: string,
): Promise<PastCheckin> {
  const first = await logSession(tx, checkin.id, { id: firstId, values, moment, note, origin });
  for (let done = 1; done < count; done++) await logSession(tx, checkin.id, { values, moment, origin });
  return first;
}

/** Changes only what the draft names. A new time moves every entry. Like any edit, it sets off no automation. */
export async function correctSession(tx: Transaction, id: string, draft: SessionDraft): Promise<PastCheckin> {
  const { entries, session: before } = await pastCheckinOf(tx, id);
  if (before.deletedAt !== null) throw new Problem('checkins.past.isDeleted');
  validateSession(tx, draft);
  const time = draft.moment ?? before;
  const note = draft.note === undefined ? undefined : cleanText(draft.note);
  const session = await tx.update('session', id, { at: time.at, utcOffset: time.utcOffset, note });

  for (const [trackerId, value] of Object.entries(draft.values)) {
    const entry = entryFor(entries, livingTracker(tx, trackerId));
    if (entry && value) await editEntry(tx, entry.id, value);
    else if (entry) await tx.remove('entry', [entry.id]);
    else if (value) await addEntries(tx, session, [[trackerId, value]]);
  }
  if (draft.moment) {
    await tx.updateMany('entry', idsOf(entries), ({ trackerId, value }) => {
      const tracker = tx.catalog.trackerById.get(trackerId);
      const { at, utcOffset } = tracker ? placeAnswer(tx, tracker, value, session).moment : session;
      return { at, utcOffset };
    });
  }
  const corrected = await pastCheckinOf(tx, id);
  if (entries.length > 0 && corrected.entries.length === 0) throw new Problem('checkins.problem.nothingFilled');
  return corrected;
}

export async function deleteSession(tx: Transaction, id: string): Promise<void> {
  await tx.remove('entry', idsOf((await pastCheckinOf(tx, id)).entries));
  await tx.remove('session', [id]);
}

/** An entry that was deleted by itself beforehand stays deleted. */
export async function restoreSession(tx: Transaction, id: string): Promise<void> {
  const { session, entries } = await pastCheckinOf(tx, id);
  await tx.restore('entry', idsOf(entries));
  await restoreExtras(tx, session);
  await tx.restore('session', [id]);
}

/** Erases only what is still deleted, since another device can restore something while the question is open. */
export async function eraseSessions(tx: Transaction, ids: readonly string[]): Promise<void> {
  const isDeleted = ({ deletedAt }: Entry | CheckinSession): boolean => deletedAt !== null;
  const sessionIds = idsOf((await readRecords(tx.sql, 'session', ids)).filter(isDeleted));
  await tx.erase('entry', idsOf((await loadSessionEntries(tx, sessionIds)).filter(isDeleted)));
  await tx.erase('session', sessionIds);
}
