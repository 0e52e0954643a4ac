import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { planAdoption, type Adoption } from '@/lib/checkins/adoption';
import {
  draftOf,
  mapAmountUnit,
  mapTrackerUnits,
  unitIdsOf,
  type CheckinDefinition,
  type DefinedTracker,
} from '@/lib/checkins/definition';
import type { Checkin } from '@/lib/checkins/checkins';
import { checkinNameProblem } from '@/lib/checkins/rules';
import { referenceTo } from '@/lib/formulas/references';
import { mapReferences } from '@/lib/formulas/stored';
import { refuseInvalid } from '@/lib/text/problem';

import { createCheckin } from './checkins';
import { createTracker } from './trackers';
import { ensureUnit } from './units';

/** Creates any missing custom units, and returns a lookup from a definition's unit id to the user's. */
async function adoptUnits(
  tx: Transaction,
  units: CheckinDefinition['units'],
  trackers: readonly DefinedTracker[],
): Promise<(key: string | null) => string | null> {
  const needed = new Set(trackers.flatMap(unitIdsOf));
  for (const { id, size } of [...units].reverse()) if (size && needed.has(id)) needed.add(size.unitId);

  const ids = new Map<string | null, string>();
  const unitFor = (key: string | null): string | null => ids.get(key) ?? key;
  for (const { id, ...unit } of units) {
    if (needed.has(id)) ids.set(id, await ensureUnit(tx, { ...unit, size: mapAmountUnit(unitFor, unit.size) }));
  }
  return unitFor;
}

/** Copies a definition into the user's data, under new ids. */
export async function adopt(tx: Transaction, adoption: Adoption): Promise<Checkin> {
  const {
    definition: { checkin, units },
    templateId,
  } = adoption;
  const { name, rows } = planAdoption(tx.catalog, adoption);
  refuseInvalid({ name: checkinNameProblem(tx.catalog, name), items: rows.find(({ problem }) => problem)?.problem });
  const unitFor = await adoptUnits(
    tx,
    units,
    rows.flatMap(({ fate, tracker }) => (fate === 'create' ? tracker : [])),
  );

  const own = new Map<string, Tracker>();
  for (const row of rows) {
    if (row.fate === 'reuse') own.set(row.tracker.id, row.twin!);
    if (row.fate !== 'create') continue;
    const formula = mapReferences(row.tracker.formula, ({ trackerId, unitId }) =>
      referenceTo(tx.catalog, own.get(trackerId)!, unitFor(unitId)),
    );
    const draft = { ...draftOf(mapTrackerUnits(unitFor, row.tracker)), name: row.name, formula: formula || null };
    // A definition doesn't list the units that a tracker was converted from, so its settings have to tell.
    own.set(
      row.tracker.id,
      await createTracker(
        tx,
        { ...draft, group: templateId && name, formerUnitIds: null },
        { free: templateId !== undefined },
      ),
    );
  }
  const idsFor = (keys: readonly string[]): string[] => keys.flatMap((key) => own.get(key)?.id ?? []);
  const pair = checkin.pair && { ...checkin.pair, trackerIds: idsFor(checkin.pair.trackerIds) };
  return createCheckin(tx, {
    name,
    icon: checkin.icon,
    items: idsFor(checkin.trackerIds),
    pair,
    fromTemplate: templateId,
  });
}
