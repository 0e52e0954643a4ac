import { readVersions } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { offeredOptions } from '@/lib/catalog/values';
import { cycleThrough } from '@/lib/formulas/references';
import type { Fields } from '@/lib/records';
import { keyOfEdit, latestEditsIn } from '@/lib/records/conflicts';
import { freeNameAmong } from '@/lib/text/names';
import { Problem, refuse } from '@/lib/text/problem';
import { mergeProblem } from '@/lib/trackers/merging';
import { formerUnitIdsOf } from '@/lib/units/shown';

import { livingTracker } from './entries';
import { keepGroupPosition, placeAfter } from './organize-trackers';
import { claimKind } from './purchases';

/** A tracker's stored fields, without the "(2)" that is displayed after a duplicate name. */
function storedFields(tx: Transaction, tracker: Tracker): Fields<'tracker'> {
  const { id, updatedAt, deviceId, deletedAt, erasure, ...fields } = tx.catalog.records.tracker.get(tracker.id)!;
  return fields;
}

/** A tracker with the same settings and no entries, next to the first. */
export async function duplicateTracker(tx: Transaction, sourceId: string): Promise<Tracker> {
  const source = livingTracker(tx, sourceId);
  await claimKind(tx, source);
  const unnumbered = source.name.replace(/ \(\d\d?\)$/, '');
  const nextInSeries = freeNameAmong(unnumbered, tx.catalog.trackers);
  const { id } = await tx.create('tracker', {
    ...storedFields(tx, source),
    name: nextInSeries === unnumbered ? freeNameAmong(source.name, tx.catalog.trackers) : nextInSeries,
    pinned: false,
    pastPlans: null,
    kindHistory: null,
    alsoReads: null,
    relabelIds: null,
    createdAt: tx.now,
    createdOffset: tx.clock.offsetAt(tx.now),
  });
  await tx.createMany(
    'option',
    offeredOptions(source).map(({ label }) => ({ trackerId: id, label })),
  );
  await placeAfter(tx, id, source.id);
  return livingTracker(tx, id);
}

/**
 * Merges two trackers, keeping the name and settings of `keptId`. The smaller id always survives and reads follow the
 * merge record, so no entry is rewritten and devices agree in any sync order.
 */
export async function mergeTrackers(tx: Transaction, keptId: string, otherId: string): Promise<Tracker> {
  const [kept, other] = [livingTracker(tx, keptId), livingTracker(tx, otherId)];
  refuse(mergeProblem(kept, other));

  const [intoId, fromId] = [kept.id, other.id].sort();
  await keepGroupPosition(tx, other);
  await placeAfter(tx, intoId, kept.id);
  await tx.update('tracker', intoId, {
    ...storedFields(tx, kept),
    // The other's entries are converted from here on, and each side's relabels stay with its own record.
    formerUnitIds: [...new Set([...formerUnitIdsOf(kept), ...formerUnitIdsOf(other), other.unitId])].filter(
      (id) => id !== null,
    ),
    relabelIds: undefined,
    alsoReads: undefined,
    kindHistory: undefined,
  });
  const seenEdits = (await readVersions(tx.sql, 'tracker', [fromId])).flatMap(latestEditsIn).map(keyOfEdit);
  await tx.create('merge', { fromId, intoId, joint: true, seenEdits });
  const merged = livingTracker(tx, intoId);
  const path = cycleThrough(tx.catalog, merged);
  if (path !== undefined) throw new Problem('formulas.problem.cycle', { path });
  return merged;
}
