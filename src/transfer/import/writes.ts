import { createCheckin } from '@/actions/checkins';
import { livingTracker } from '@/actions/entries';
import { addImportedOptions, extendCheckin } from '@/actions/imports';
import { skipDays } from '@/actions/pauses';
import { createTracker } from '@/actions/trackers';
import { ensureUnit } from '@/actions/units';
import type { Transaction } from '@/db/transaction';
import { findCheckin } from '@/lib/checkins/checkins';
import { freeCheckinName } from '@/lib/checkins/rules';
import { kindToLog } from '@/lib/entries/logged-kind';
import { cleanText } from '@/lib/entries/rules';
import { kindOf, takesAmounts } from '@/lib/kinds';
import type { NewFields } from '@/lib/records';
import { Problem } from '@/lib/text/problem';
import type { UnitChoice } from '@/lib/units/custom';

import type { FileEntry, PastCheckinInFile } from './cells/entries';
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
  sessions: Map<PastCheckinInFile, string>;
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
  pastCheckins: readonly PastCheckinInFile[],
  ids: Ids['targets'],
): Promise<Ids['checkins']> {
  const checkinIds: Ids['checkins'] = new Map();
  for (const checkin of new Set(pastCheckins.map((pastCheckin) => pastCheckin.checkin))) {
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
const sharesNote = ({ entries, looseIds }: PastCheckinInFile): boolean =>
  !looseIds && entries.every(({ note }) => note === entries[0].note);

export function sessionFields(pastCheckin: PastCheckinInFile, { checkins }: Ids): NewFields<'session'> {
  const [{ at, utcOffset, note }] = pastCheckin.entries;
  return {
    checkinId: checkins.get(pastCheckin.checkin)!,
    at,
    utcOffset,
    note: sharesNote(pastCheckin) ? cleanText(note) : null,
  };
}

export function entryFields(tx: Transaction, row: FileEntry, { targets, sessions }: Ids): NewFields<'entry'> {
  const { at, utcOffset, target, value, unit, note, pastCheckin } = row;
  const { trackerId, optionIds, unitIds } = targets.get(target)!;
  const { field } = kindOf(target.tracker);
  const sessionId = (pastCheckin && (pastCheckin.sessionId ?? sessions.get(pastCheckin))) ?? null;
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
    note: !note || (sessionId && sharesNote(pastCheckin!)) ? null : cleanText(note),
    sessionId,
    origin: 'import',
    importKey: importKey(row),
  };
}

/** Adds the new trackers to the check-ins that the user already had. */
export async function extendCheckins(tx: Transaction, { checkins }: Plan, ids: Ids): Promise<void> {
  for (const checkin of checkins)
    if (checkin.included && checkin.existing)
      await extendCheckin(tx, checkin.existing.id, trackerIdsOf(checkin, ids.targets));
}
