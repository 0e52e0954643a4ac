import { hasEntriesFrom, loadEntriesOfOtherKinds, type EntryOfKind } from '@/db/repos/stranded';
import { addAlerts } from '@/db/repos/sync-alerts';
import { readVersions } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import type { Catalog, Tracker } from '@/lib/catalog';
import { relabelsInForce } from '@/lib/catalog/relabels';
import { asMeant, optionOf } from '@/lib/catalog/values';
import { groupBy, idsOf } from '@/lib/collections';
import type { Fields, Stored } from '@/lib/records';
import { conflictsIn } from '@/lib/records/conflicts';
import { amendedVersion } from '@/lib/records/edits';
import { standInId, trackerToShow } from '@/lib/trackers/stand-ins';

import { writeStandIn } from './copy';

function addStandIn(
  tx: Transaction,
  original: Stored<'tracker'>,
  id: string,
  fields: Fields<'tracker'>,
): Promise<void> {
  const { name, createdAt } = original;
  const fresh = { deletedAt: null, pinned: false, kindHistory: null, alsoReads: null, relabelIds: null };
  // The later of two trackers with one name is the one that shows a number.
  return writeStandIn(tx, { ...fields, ...fresh, id, name, createdAt: createdAt + 1 });
}

/** The id of the tracker's stand-in of this kind, which is made if there is none, or if it was deleted or changed since. */
async function standInFor(tx: Transaction, tracker: Tracker, fields: Fields<'tracker'>): Promise<string> {
  const original = tx.catalog.records.tracker.get(tracker.id)!;
  for (let id = standInId(tracker.id, fields.kind); ; id = standInId(id, fields.kind)) {
    if ((await readVersions(tx.sql, 'tracker', [id])).length === 0) await addStandIn(tx, original, id, fields);
    const found = tx.catalog.trackerById.get(id);
    if (found?.kind === fields.kind && found.deletedAt === null && tx.catalog.records.tracker.has(id)) return id;
  }
}

/** The tracker as it was with this kind. Every device has an edit that lost, so that comes before what this one had. */
async function asItWas(
  tx: Transaction,
  { id }: Tracker,
  kind: string,
  former?: Stored<'tracker'>,
): Promise<Stored<'tracker'> | undefined> {
  const conflicts = (await readVersions(tx.sql, 'tracker', [id])).flatMap((version) => conflictsIn('tracker', version));
  return [...conflicts.map(({ lost }) => lost as Stored<'tracker'>), former].find((one) => one?.kind === kind);
}

/** A stand-in takes its unit from the tracker as it was, so the entries must take that unit's relabels. */
function withRelabelsOf(catalog: Catalog, was: Stored<'tracker'>): Catalog {
  const tracker = new Map(catalog.records.tracker).set(was.id, was);
  return { ...catalog, relabels: relabelsInForce({ ...catalog.records, tracker }) };
}

async function moveEntries(
  tx: Transaction,
  from: Tracker,
  logged: readonly EntryOfKind[],
  was?: Stored<'tracker'>,
): Promise<void> {
  const catalog = was ? withRelabelsOf(tx.catalog, was) : tx.catalog;
  const meant = new Map(logged.map((entry) => [entry.id, asMeant(catalog, entry)]));
  const [{ kind, optionId: anyOptionId }] = logged;
  const { name, icon, color, group, hidden } = from;
  const guess = (): Fields<'tracker'> => trackerToShow([...meant.values()], { name, icon, color, group, hidden }, 0);
  const id = await standInFor(tx, from, was ?? guess());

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
  const entries = await loadEntriesOfOtherKinds(tx, tracker);
  // An entry waits for its option to arrive.
  const ready = entries.filter(({ optionId }) => optionId === null || optionOf(tracker, optionId));
  for (const [kind, alike] of groupBy(ready, (entry) => entry.kind))
    await moveEntries(tx, tracker, alike, await asItWas(tx, tracker, kind, former));
}

/**
 * Gives a stand-in that another device had to guess the settings that this one logged its entries under. A device that
 * has only read the tracker's old versions, as a new one does, leaves it alone.
 */
export async function improveGuess(tx: Transaction, former: Stored<'tracker'>): Promise<void> {
  const id = standInId(former.id, former.kind);
  const [original, guess] = [former.id, id].map((one) => tx.catalog.records.tracker.get(one));
  if (original && guess?.updatedAt === 0 && (await hasEntriesFrom(tx, id, tx.deviceId)))
    await addStandIn(tx, original, id, { ...former, unitId: guess.unitId });
}
