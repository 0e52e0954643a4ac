import { loadEntriesOfOtherKinds, type EntryOfKind } from '@/db/repos/stranded';
import { addAlerts } from '@/db/repos/sync-alerts';
import { readVersions } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { asMeant, optionOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import type { Fields, Stored } from '@/lib/records';
import { amendedVersion } from '@/lib/records/edits';
import { idsOf } from '@/lib/records/version';
import { standInId, trackerToShow } from '@/lib/trackers/stand-ins';

import { writeCopy } from './copy';

function writeStandIn(tx: Transaction, tracker: Tracker, id: string, fields: Fields<'tracker'>): Promise<void> {
  const { name, createdAt } = tx.catalog.records.tracker.get(tracker.id)!;
  const fresh = { deletedAt: null, pinned: false, kindHistory: null, alsoReads: null, relabelIds: null };
  // The later of two trackers with one name is the one that shows a number.
  return writeCopy(tx, 'tracker', { ...fields, ...fresh, id, name, createdAt: createdAt + 1 });
}

/** The id of the tracker's stand-in of this kind, which is made if there is none, or if it was deleted or changed since. */
async function standInFor(tx: Transaction, tracker: Tracker, fields: Fields<'tracker'>): Promise<string> {
  for (let id = standInId(tracker.id, fields.kind); ; id = standInId(id, fields.kind)) {
    if ((await readVersions(tx.sql, 'tracker', [id])).length === 0) await writeStandIn(tx, tracker, id, fields);
    const found = tx.catalog.trackerById.get(id);
    if (found?.kind === fields.kind && found.deletedAt === null && tx.catalog.records.tracker.has(id)) return id;
  }
}

async function moveEntries(
  tx: Transaction,
  from: Tracker,
  logged: readonly EntryOfKind[],
  former?: Stored<'tracker'>,
): Promise<void> {
  const meant = new Map(logged.map((entry) => [entry.id, asMeant(tx.catalog, entry)]));
  const [{ kind, optionId: anyOptionId }] = logged;
  const { name, icon, color, group, hidden } = from;
  const guess = (): Fields<'tracker'> => trackerToShow([...meant.values()], { name, icon, color, group, hidden }, 0);
  const id = await standInFor(tx, from, former?.kind === kind ? former : guess());

  const options = anyOptionId === null ? [] : from.options;
  const copies = options.map((option) => ({
    id: standInId(option.id, id),
    fields: { trackerId: id, label: option.label },
  }));
  await tx.createOnce('option', copies, 0);
  const moved = (await readVersions(tx.sql, 'entry', idsOf(logged))).map((version) => {
    const { value, unitId, optionId } = meant.get(version.id)!;
    const copyId = optionId && standInId(optionOf(from, optionId)!.id, id);
    return amendedVersion('entry', version, 'value', { trackerId: id, kind, value, unitId, optionId: copyId });
  });
  await tx.merge('entry', moved, { publish: true });
  await addAlerts(tx.sql, [{ reason: 'moved', type: 'tracker', id, deletedAt: null }]);
}

/** Moves entries to a tracker of the kind that they were logged for, where they read as they were meant. */
export async function rescueFromKindChange(
  tx: Transaction,
  tracker: Tracker,
  former?: Stored<'tracker'>,
): Promise<void> {
  // Another device may have had to guess at the settings that this one still knew.
  const guessed = former && tx.catalog.records.tracker.get(standInId(tracker.id, former.kind));
  if (guessed?.updatedAt === 0) await writeStandIn(tx, tracker, guessed.id, former!);

  const entries = await loadEntriesOfOtherKinds(tx, tracker);
  // An entry waits for its option to arrive.
  const ready = entries.filter(({ optionId }) => optionId === null || optionOf(tracker, optionId));
  for (const alike of groupBy(ready, ({ kind }) => kind).values()) await moveEntries(tx, tracker, alike, former);
}
