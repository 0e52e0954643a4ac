import { conflictsOf } from '@/db/repos/review';
import { removeAlerts } from '@/db/repos/sync-alerts';
import { readVersions } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import { living } from '@/lib/catalog';
import { checkinNameProblem } from '@/lib/checkins/rules';
import { idsOf } from '@/lib/collections';
import type { Stored } from '@/lib/records';
import { canBeTaken, dismissedVersion, keyOfEdit, lostFields, type Conflict } from '@/lib/records/conflicts';
import type { Alert } from '@/lib/review/types';
import { Problem, refuse, type Message } from '@/lib/text/problem';
import { trackerProblems } from '@/lib/trackers/rules';

import { restoreCheckin } from './checkins';
import { restoreEntry, restoreTracker } from './deleted';
import { livingTracker } from './entries';
import { withRescue } from './rescue';
import { restoreSession } from './sessions';

/** Takes a lost value off the list, on every device. */
export async function dismissConflict(tx: Transaction, { type, id, kept, edits }: Conflict): Promise<void> {
  if (id !== kept.id) {
    const merges = living(tx.catalog.records, 'merge').filter(({ fromId, intoId }) => [fromId, intoId].includes(id));
    await tx.updateMany('merge', idsOf(merges), ({ seenEdits }) => ({
      seenEdits: [...(seenEdits ?? []), keyOfEdit(edits[0])],
    }));
    return;
  }
  const versions = (await readVersions(tx.sql, type, [id])).filter(({ erasure }) => !erasure);
  await tx.merge(
    type,
    versions.map((version) => dismissedVersion(type, version, edits)),
    { publish: true },
  );
}

/** What a lost value would break that isn't broken already, such as a name that another tracker has taken since. */
function problemWith(tx: Transaction, { type, kept, lost }: Conflict): Message | undefined {
  if (type === 'entry') livingTracker(tx, (lost as Stored<'entry'>).trackerId);
  if (type !== 'tracker' && type !== 'checkin') return undefined;
  const [before, after] = ([kept, lost] as Stored<'tracker'>[]).map((record) =>
    type === 'tracker'
      ? trackerProblems(tx.catalog, record, record.id)
      : { name: checkinNameProblem(tx.catalog, record.name, record.id) },
  );
  return Object.entries(after).find(([field, problem]) => problem && !before[field as 'name'])?.[1];
}

/** Writes the value that lost as a new edit. The conflict is read again, since sync may have changed it. */
export async function takeLostValue(tx: Transaction, { type, id, edits }: Conflict): Promise<void> {
  const conflict = (await readVersions(tx.sql, type, [id]))
    .flatMap((version) => conflictsOf(tx, type, version))
    .find((current) => current.edits.some((edit) => keyOfEdit(edit) === keyOfEdit(edits[0])));
  if (!conflict) throw new Problem('conflicts.settled');
  if (!canBeTaken(conflict)) throw new Problem('conflicts.otherKind');
  refuse(problemWith(tx, conflict));
  await withRescue(tx, () => tx.update(type, conflict.kept.id, lostFields(conflict)));
  await dismissConflict(tx, conflict);
}

export function dismissAlert({ sql, catalog, changedTypes }: Transaction, { type, id }: Alert): Promise<void> {
  // An alert is no record, so the list would not hear of this otherwise.
  changedTypes.add(type);
  return removeAlerts(sql, catalog.trackerById.get(id)?.memberIds ?? [id]);
}

const RESTORERS: Partial<Record<Alert['type'], (tx: Transaction, id: string) => Promise<unknown>>> = {
  tracker: restoreTracker,
  entry: restoreEntry,
  checkin: restoreCheckin,
  session: restoreSession,
};

export async function restoreAlerted(tx: Transaction, alert: Alert): Promise<void> {
  const { type, id } = alert;
  await (RESTORERS[type]?.(tx, id) ?? tx.restore(type, [id]));
  await dismissAlert(tx, alert);
}
