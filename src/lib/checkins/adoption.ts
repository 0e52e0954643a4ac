import type { Catalog, Tracker } from '@/lib/catalog';
import { ownNameOf } from '@/lib/catalog/concealment';
import { referencesOf } from '@/lib/formulas/stored';
import { hasFormula } from '@/lib/kinds';
import { accessTo, freeTrackerSlots, type Access } from '@/lib/purchases';
import { freeName, nameKey, nameProblem } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';

import { catalogOf, type CheckinDefinition, type DefinedTracker } from './definition';
import { trackersOf } from './checkins';
import { freeCheckinName } from './rules';

/** What the user changed about one of a definition's trackers. */
export interface TrackerOverride {
  leftOut?: boolean;
  reuse?: boolean;
  name?: string;
}

export interface Adoption {
  definition: CheckinDefinition;
  /** Set for a Library template, whose formulas are free and whose trackers arrive as a group. */
  templateId?: string;
  /** Whether the user's own trackers of the same names are used unless they say no. For a template they are. */
  reuses?: boolean;
  /** The check-in's name. */
  name?: string;
  wishes?: ReadonlyMap<string, TrackerOverride>;
}

export interface PlannedTracker {
  tracker: DefinedTracker;
  fate: 'create' | 'reuse' | 'leave';
  name: string;
  /** An existing tracker with the same name that can be reused. */
  twin: Tracker | undefined;
  /** The name of an input that was left out, which leaves this formula out too. */
  lacks: string | undefined;
  problem: Message | undefined;
}

export interface Plan {
  /** The check-in's name. */
  name: string;
  /** The template is in use already, as for another child, so this use gets trackers of its own. */
  isSecondUse: boolean;
  rows: PlannedTracker[];
  added: number;
  /** How many more than the free version has room for. */
  excess: number;
  /** The calculated trackers that need the purchase or its free try, and which of those the user has. */
  gated: { count: number; access: Access };
}

function twinOf(
  catalog: Catalog,
  { trackers, checkin }: CheckinDefinition,
  wanted: DefinedTracker,
): Tracker | undefined {
  const twin = catalog.trackers.find(
    (one) => one.kind === wanted.kind && nameKey(ownNameOf(one)) === nameKey(wanted.name),
  );
  const feedsFormula = trackers.some(({ formula }) =>
    referencesOf(formula).some(({ trackerId }) => trackerId === wanted.id),
  );
  if (!twin || !(feedsFormula || checkin.pair?.trackerIds.includes(wanted.id))) return twin;
  return twin.meter === wanted.meter && catalog.units.conversion(twin.unitId, wanted.unitId) ? twin : undefined;
}

/** "Nursing (Leo)" for a check-in named "Leo" or "Baby care: Leo". */
function nameWithin(checkinName: string, usualName: string, trackerName: string): string {
  const own = checkinName.replace(usualName, '').replace(/^[\s\p{P}]+|[\s\p{P}]+$/gu, '');
  return own ? `${trackerName} (${own})` : trackerName;
}

/** What adding a definition would do. The preview shows this, and the write follows it. */
export function planAdoption(catalog: Catalog, adoption: Adoption): Plan {
  const {
    definition,
    templateId,
    reuses = templateId !== undefined,
    wishes,
    name: checkinName = freeCheckinName(catalog, definition.checkin.name),
  } = adoption;
  const isSecondUse = catalog.checkins.some(
    (checkin) => checkin.fromTemplate === templateId && trackersOf(catalog, checkin).length > 0,
  );
  const rows: PlannedTracker[] = [];
  const takenNames = catalog.trackers.map(ownNameOf);
  for (const tracker of definition.trackers) {
    const { leftOut, reuse = reuses && !isSecondUse, name: wished } = wishes?.get(tracker.id) ?? {};
    const inputIds = referencesOf(tracker.formula).map(({ trackerId }) => trackerId);
    const inputs = rows.filter((row) => inputIds.includes(row.tracker.id));
    const lacks = inputs.find(({ fate }) => fate === 'leave')?.name;
    // Reuse a formula only if all its inputs are reused, since it wouldn't refer to newly created ones.
    const twin = inputs.every(({ fate }) => fate === 'reuse') ? twinOf(catalog, definition, tracker) : undefined;
    const fate = leftOut || lacks !== undefined ? 'leave' : reuse && twin ? 'reuse' : 'create';
    const row: PlannedTracker = { tracker, fate, twin, lacks, name: tracker.name, problem: undefined };
    if (fate === 'create') {
      const wanted = isSecondUse ? nameWithin(checkinName, definition.checkin.name, tracker.name) : tracker.name;
      row.name = wished ?? freeName(wanted, (key) => takenNames.some((name) => nameKey(name) === key));
      row.problem = nameProblem(row.name, takenNames);
      takenNames.push(row.name);
    }
    rows.push(row);
  }
  const added = rows.filter(({ fate }) => fate === 'create');
  const formulas = added.filter(({ tracker }) => hasFormula(tracker) && templateId === undefined);
  return {
    name: checkinName,
    isSecondUse,
    rows,
    added: added.length,
    excess: Math.max(0, added.length - freeTrackerSlots(catalog)),
    gated: { count: formulas.length, access: accessTo(catalog, 'calculated') },
  };
}

/** The definition's trackers and units, under the names that they would get. */
export const plannedCatalog = ({ units }: CheckinDefinition, { rows }: Plan): Catalog =>
  catalogOf({ units, trackers: rows.map(({ tracker, name }) => ({ ...tracker, name: name || tracker.name })) });
