import { createCheckin } from '@/actions/checkins';
import { livingTracker } from '@/actions/entries';
import { addImportedOptions, correctRecords, extendCheckin } from '@/actions/imports';
import { skipDays } from '@/actions/pauses';
import { createTracker } from '@/actions/trackers';
import { ensureUnit } from '@/actions/units';
import type { Patch, Transaction } from '@/db/transaction';
import { findCheckin, freeCheckinName } from '@/lib/checkins/checkins';
import { inBatches } from '@/lib/collections';
import { kindToLog } from '@/lib/entries/logged-kind';
import { cleanText } from '@/lib/entries/rules';
import { kindOf, takesAmounts } from '@/lib/kinds';
import type { NewFields } from '@/lib/records';
import { Problem } from '@/lib/text/problem';
import type { UnitChoice } from '@/lib/units/custom';
import { RECORDS_PER_BATCH } from '@/sync/limits';

import type { FileEntry, FileVisit } from './cells/entries';
import type { Correction } from './matching/corrections';
import { importKey } from './matching/keys';
import type { Plan } from './outcome';
import type { CheckinTarget } from './trackers/checkins';
import type { Target } from './trackers/targets';

/** The ids that a target's entries are written with. */
interface TargetIds {
  trackerId: string;
  optionIds: Map<string, string>;
  unitIds: Map<UnitChoice, string | null>;
}

/** The ids of all that an import's entries refer to. */
export interface Ids {
  targets: Map<Target, TargetIds>;
  checkins: Map<CheckinTarget, string>;
  sessions: Map<FileVisit, string>;
}

/** Makes the trackers, options and units that a plan's entries need, and skips its days. */
export async function createTargets(tx: Transaction, { outcomes }: Plan): Promise<Ids['targets']> {
  const ids: Ids['targets'] = new Map();
  for (const [target, { added, corrected, skippedDays, labels, newUnits }] of outcomes) {
    if (added + corrected + skippedDays.length === 0) continue;
    const tracker = target.isNew ? await createTracker(tx, target.draft) : livingTracker(tx, target.tracker.id);
    if (tracker.kind !== target.tracker.kind) throw new Problem('entries.problem.trackerGone');
    await skipDays(tx, tracker.id, skippedDays);
    const unitIds: TargetIds['unitIds'] = new Map();
    for (const unit of newUnits) unitIds.set(unit, await ensureUnit(tx, unit.newUnit!));
    const mostUsedFirst = [...labels].sort(([, a], [, b]) => b - a).map(([label]) => label);
    // A file that lists a new tracker's options has the others only in its history.
    const areOffered = !target.isNew || !target.profile.series.options || !target.draft.options;
    const optionIds = await addImportedOptions(tx, tracker, mostUsedFirst, areOffered);
    ids.set(target, { trackerId: tracker.id, unitIds, optionIds });
  }
  return ids;
}

const trackerIdsOf = ({ targets }: Pick<CheckinTarget, 'targets'>, ids: Ids['targets']): string[] => [
  ...new Set(targets.flatMap((target) => (target.isNew ? (ids.get(target)?.trackerId ?? []) : target.tracker.id))),
];

export async function createCheckins(
  tx: Transaction,
  visits: readonly FileVisit[],
  ids: Ids['targets'],
): Promise<Ids['checkins']> {
  const checkinIds: Ids['checkins'] = new Map();
  for (const checkin of new Set(visits.map((visit) => visit.checkin))) {
    const { targets, pair } = checkin;
    const trackers = targets.map(({ tracker }) => tracker);
    const { id } =
      findCheckin(tx.catalog, checkin.existing?.id) ??
      (await createCheckin(tx, {
        name: freeCheckinName(tx.catalog, checkin.name),
        icon: (trackers.find(takesAmounts) ?? trackers[0]).icon,
        items: trackerIdsOf(checkin, ids),
        pair: pair && { notation: pair.notation, trackerIds: trackerIdsOf(pair, ids) },
      }));
    checkinIds.set(checkin, id);
  }
  return checkinIds;
}

/** A row's note is kept once, on its check-in, unless entries that were already here have it. */
const sharesNote = ({ entries, looseIds }: FileVisit): boolean =>
  !looseIds && entries.every(({ note }) => note === entries[0].note);

export function sessionFields(visit: FileVisit, { checkins }: Ids): NewFields<'session'> {
  const [{ at, utcOffset, note }] = visit.entries;
  return { checkinId: checkins.get(visit.checkin)!, at, utcOffset, note: sharesNote(visit) ? cleanText(note) : null };
}

export function entryFields(tx: Transaction, row: FileEntry, { targets, sessions }: Ids): NewFields<'entry'> {
  const { at, utcOffset, target, value, unit, note, visit } = row;
  const { trackerId, optionIds, unitIds } = targets.get(target)!;
  const { field } = kindOf(target.tracker);
  const sessionId = (visit && (visit.sessionId ?? sessions.get(visit))) ?? null;
  return {
    trackerId,
    at,
    utcOffset,
    value: null,
    unitId: unitIds.get(unit) ?? unit.unitId,
    // This is later than every relabel, even one from a clock that runs ahead, so none applies to the file's units.
    writtenAt: Math.max(tx.now, ...tx.catalog.relabels.map(({ before }) => before)),
    kind: kindToLog(target.tracker),
    [field]: field === 'optionId' ? optionIds.get(String(value)) : value,
    note: !note || (sessionId && sharesNote(visit!)) ? null : cleanText(note),
    sessionId,
    origin: 'import',
    importKey: importKey(row),
  };
}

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

/** Makes the changes to what the user already had: corrections, new trackers in their check-ins, and entries that join one. */
export async function writeChanges(tx: Transaction, { corrections, checkins }: Plan, ids: Ids): Promise<void> {
  for (const checkin of checkins)
    if (checkin.included && checkin.existing)
      await extendCheckin(tx, checkin.existing.id, trackerIdsOf(checkin, ids.targets));

  const joining = [...ids.sessions].flatMap(([{ looseIds = [] }, sessionId]) =>
    looseIds.map((id) => [id, { sessionId }] as const),
  );
  for (const some of inBatches(joining, RECORDS_PER_BATCH)) await correctRecords(tx, 'entry', new Map(some));

  for (const some of inBatches(corrections, RECORDS_PER_BATCH)) {
    await correctRecords(tx, 'entry', new Map(some.map((one) => [one.entry.id, patchFor(tx, one, ids)])));
    const sessions = new Map<string, Patch<'session'>>();
    for (const {
      row: { at, utcOffset, note },
      entry,
      of,
    } of some) {
      if (!entry.sessionId) continue;
      sessions.set(entry.sessionId, {
        ...sessions.get(entry.sessionId),
        ...(of.includes('time') && { at, utcOffset }),
        ...(of.includes('note') && !entry.note && { note: cleanText(note) }),
      });
    }
    await correctRecords(tx, 'session', sessions);
  }
}
