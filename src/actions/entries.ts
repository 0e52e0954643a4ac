import { dequal } from 'dequal';

import { loadSessionEntries } from '@/db/repos/sessions';
import { readRecords } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { lastRelabelled } from '@/lib/catalog/relabels';
import { asMeant, memberIdsOf } from '@/lib/catalog/values';
import { pairOf, withPartner } from '@/lib/checkins/pairs';
import { idsOf } from '@/lib/collections';
import { kindToLog } from '@/lib/entries/logged-kind';
import { placeAnswer, placeEntry } from '@/lib/entries/place';
import { cleanText, valueForKind, valueProblem, type EntryValue } from '@/lib/entries/rules';
import { setsOwnTime } from '@/lib/kinds';
import type { Entry, NewFields } from '@/lib/records';
import type { Origin } from '@/lib/records/entries';
import { textProblem } from '@/lib/text/names';
import { Problem, refuseInvalid } from '@/lib/text/problem';
import { momentAt, type Moment } from '@/lib/time/days';

export interface EntryDraft extends Partial<EntryValue> {
  trackerId: string;
  /** Now, unless given. */
  moment?: Moment;
  note?: string | null;
  sessionId?: string;
  origin?: Origin;
}

export function livingTracker(tx: Transaction, trackerId: string): Tracker {
  const tracker = tx.catalog.trackerById.get(trackerId);
  if (!tracker || tracker.deletedAt !== null) throw new Problem('entries.problem.trackerGone');
  return tracker;
}

/** A `writtenAt` no earlier than the tracker's relabels, which may come from a device with a fast clock. */
const writtenNow = (tx: Transaction, tracker: Tracker): number => Math.max(tx.now, lastRelabelled(tx.catalog, tracker));

/** Checks a draft against its tracker and gives the entry's fields. */
export function checkedEntry(tx: Transaction, draft: EntryDraft): NewFields<'entry'> {
  const tracker = livingTracker(tx, draft.trackerId);
  const value = valueForKind(tracker, draft);
  const note = cleanText(draft.note);
  refuseInvalid({ value: valueProblem(tx.catalog, tracker, value, tx.locale), note: textProblem(note) });
  const logged = draft.moment ?? momentAt(tx.now, tx.clock);
  const placed = draft.sessionId
    ? placeAnswer(tx, tracker, value.value, logged)
    : placeEntry(tx, tracker, value.value, logged, draft.moment !== undefined);
  const { at, utcOffset } = placed.moment;
  const { sessionId, origin = 'app' } = draft;
  return {
    trackerId: tracker.id,
    at,
    utcOffset,
    ...value,
    value: placed.value,
    writtenAt: writtenNow(tx, tracker),
    kind: kindToLog(tracker),
    note,
    sessionId,
    origin,
  };
}

export async function logEntry(tx: Transaction, draft: EntryDraft): Promise<Entry> {
  const entry = await tx.create('entry', checkedEntry(tx, draft));
  tx.logged.push(entry);
  return entry;
}

export interface EntryEdit extends Partial<EntryValue> {
  moment?: Moment;
  note?: string | null;
}

/** The two numbers of a pair are one reading, so they move in time together. */
async function movePartner(
  tx: Transaction,
  tracker: Tracker,
  { id, sessionId }: Entry,
  { at, utcOffset }: Moment,
): Promise<void> {
  if (sessionId === null || !pairOf(tx.catalog, tracker)) return;
  const paired = memberIdsOf(withPartner(tx.catalog, tracker));
  const others = (await loadSessionEntries(tx, [sessionId])).filter(
    (other) => other.id !== id && paired.includes(other.trackerId),
  );
  await tx.updateMany('entry', idsOf(others), () => ({ at, utcOffset }));
}

/** Updates only the given fields. Min and max are checked only if the value changes. */
export async function editEntry(tx: Transaction, id: string, { moment, note, ...given }: EntryEdit): Promise<Entry> {
  const [entry] = await readRecords(tx.sql, 'entry', [id]);
  if (!entry) throw new Problem('storage.recordGone');
  const tracker = livingTracker(tx, entry.trackerId);
  const was = valueForKind(tracker, asMeant(tx.catalog, entry));
  const value = Object.keys(given).length === 0 ? was : valueForKind(tracker, { ...was, unitId: undefined, ...given });
  const isNew = !dequal(value, was);
  // A blank means "now" only for a new entry.
  if (isNew && value.value === null && setsOwnTime(tracker)) refuseInvalid({ value: { key: 'clock.missing' } });
  refuseInvalid({
    value: isNew ? valueProblem(tx.catalog, tracker, value, tx.locale) : undefined,
    note: textProblem(cleanText(note)),
  });
  if (moment) await movePartner(tx, tracker, entry, moment);
  return tx.update('entry', id, {
    ...(isNew && { ...value, writtenAt: writtenNow(tx, tracker), kind: kindToLog(tracker) }),
    at: moment?.at,
    utcOffset: moment?.utcOffset,
    note: note === undefined ? undefined : cleanText(note),
  });
}

export const deleteEntries = (tx: Transaction, ids: readonly string[]): Promise<void> => tx.remove('entry', ids);
