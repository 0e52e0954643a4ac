import * as v from 'valibot';

import { EMPTY_CATALOG, type Catalog, type Tracker } from '@/lib/catalog';
import { offeredOptions } from '@/lib/catalog/values';
import { calculationOf } from '@/lib/formulas/calculation';
import { unitReadBy } from '@/lib/formulas/references';
import { mapReferences, referencesOf } from '@/lib/formulas/stored';
import { hasFormula, hasSetting, isLocalOnly } from '@/lib/kinds';
import { pairFields } from '@/lib/records/checkins';
import { maybe, type Amount } from '@/lib/records/fields';
import { goal as goalSchema } from '@/lib/records/goals';
import { AMOUNT_FIELDS, trackerFields, unitFields } from '@/lib/records/trackers';
import { previewOf } from '@/lib/trackers/form/draft';
import { OPTIONS, type TrackerDraft } from '@/lib/trackers/rules';
import { createUnitTable } from '@/lib/units/table';

import { trackersOf, type Checkin } from './checkins';
import { pairIn } from './pairs';
import { MOST_ITEMS } from './rules';

/** A check-in's own trackers, and the inputs of its formulas. */
const MOST_TRACKERS = 4 * MOST_ITEMS;

const key = v.pipe(v.string(), v.regex(/^[\w-]{1,40}$/));
/** No field of the app can type a line break or a control character into a name. */
const oneLine = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\p{Cc}+/gu, ' ').trim()),
);
const SHARED_FIELDS = [
  'name',
  'kind',
  'captureStyle',
  'aggregation',
  'icon',
  'color',
  'unitId',
  ...AMOUNT_FIELDS,
  'decimals',
  'meter',
  'formula',
  'schedule',
  'blankDays',
  'overnight',
] as const;

const sharedGoal = v.pick(v.object(goalSchema.entries), ['direction', 'per', 'upTo', 'relative']);

const definedUnit = v.object({
  id: key,
  ...v.omit(v.object(unitFields), ['replacedBy']).entries,
  singular: oneLine,
  plural: oneLine,
  symbol: maybe(oneLine),
});

// The schema strips unlisted fields, so capture toggles, groups and flags are never shared.
const definedTracker = v.object({
  id: key,
  ...v.pick(v.object(trackerFields), SHARED_FIELDS).entries,
  name: oneLine,
  icon: key,
  options: v.optional(v.pipe(v.array(oneLine), v.maxLength(OPTIONS.most)), []),
});

export const definitionSchema = v.object({
  checkin: v.object({
    name: oneLine,
    icon: key,
    trackerIds: v.pipe(v.array(key), v.maxLength(MOST_ITEMS)),
    pair: v.optional(v.object(pairFields)),
  }),
  trackers: v.pipe(v.array(definedTracker), v.maxLength(MOST_TRACKERS)),
  units: v.optional(v.pipe(v.array(definedUnit), v.maxLength(MOST_TRACKERS)), []),
});

/**
 * A check-in with its trackers and units but no entries, as in a shared file or template. Its ids are local to it, and
 * each tracker or unit comes before anything that refers to it.
 */
export type CheckinDefinition = v.InferOutput<typeof definitionSchema>;
export type DefinedTracker = CheckinDefinition['trackers'][number];
export type DefinitionInput = v.InferInput<typeof definitionSchema>;

type UnitMap = (unitId: string | null) => string | null;

export const mapAmountUnit = (
  unitFor: UnitMap,
  amount: Amount | null,
): { value: number; unitId: string | null } | null => amount && { value: amount.value, unitId: unitFor(amount.unitId) };

/** A copy of the tracker with its unit ids mapped through `unitFor`. */
export function mapTrackerUnits(unitFor: UnitMap, tracker: DefinedTracker): DefinedTracker {
  const { unitId, goal } = tracker;
  return {
    ...tracker,
    unitId: unitFor(unitId),
    ...Object.fromEntries(AMOUNT_FIELDS.map((field) => [field, mapAmountUnit(unitFor, tracker[field])])),
    // A goal's dates are its owner's own.
    goal: goal && { ...mapAmountUnit(unitFor, goal)!, ...v.parse(sharedGoal, goal) },
  };
}

/** The unit ids used by a tracker's settings and formula. Null means a plain number. */
export const unitIdsOf = (tracker: DefinedTracker): (string | null)[] =>
  [tracker, ...AMOUNT_FIELDS.map((field) => tracker[field]), ...referencesOf(tracker.formula)].map(
    (part) => part?.unitId ?? null,
  );

export const draftOf = ({ id, options, ...fields }: DefinedTracker): TrackerDraft => ({
  ...fields,
  options: hasSetting(fields, 'options') ? options.map((label) => ({ label })) : undefined,
});

const NO_STAMP = { updatedAt: 0, deviceId: '', deletedAt: null, erasure: null };

/** A catalog of the definition alone, in which its trackers can be checked and described. */
export function catalogOf(definition: Pick<CheckinDefinition, 'trackers' | 'units'>): Catalog {
  const units = definition.units.map((unit) => ({ ...unit, ...NO_STAMP, replacedBy: null }));
  const trackers = definition.trackers.map((tracker): Tracker => ({
    ...previewOf({ draft: draftOf(tracker), problems: {} }),
    id: tracker.id,
    memberIds: [tracker.id],
  }));
  return {
    ...EMPTY_CATALOG,
    records: { ...EMPTY_CATALOG.records, unit: new Map(units.map((unit) => [unit.id, unit])) },
    units: createUnitTable(units),
    trackers,
    trackerById: new Map(trackers.map((tracker) => [tracker.id, tracker])),
  };
}

/** A formula can't be shared if it is broken or reads a connected tracker. */
export function isShareable(catalog: Catalog, tracker: Tracker): boolean {
  if (!hasFormula(tracker)) return true;
  const { fault, operands } = calculationOf(catalog, tracker);
  return !fault && operands.every((operand) => !isLocalOnly(operand.tracker));
}

export function definitionOf(catalog: Catalog, checkin: Checkin): CheckinDefinition {
  const { trackers, units }: Omit<CheckinDefinition, 'checkin'> = { trackers: [], units: [] };
  const keys = new Map<string, string>();
  const newKey = (id: string, prefix: string): string => keys.set(id, `${prefix}-${keys.size + 1}`).get(id)!;

  const addUnit: UnitMap = (unitId) => {
    const unit = catalog.records.unit.get(unitId ?? '');
    if (!unit || keys.has(unit.id)) return keys.get(unitId ?? '') ?? unitId;
    const id = newKey(unit.id, 'unit');
    units.push(v.parse(definedUnit, { ...unit, id, size: mapAmountUnit(addUnit, unit.size) }));
    return id;
  };

  const addTracker = (tracker: Tracker): string => {
    const known = keys.get(tracker.id);
    if (known) return known;
    const formula = mapReferences(hasFormula(tracker) ? tracker.formula : null, (reference) => {
      const input = catalog.trackerById.get(reference.trackerId)!;
      return {
        trackerId: addTracker(input),
        unitId: addUnit(unitReadBy(catalog, reference, input)),
        writtenAt: 0,
        connected: false,
      };
    });
    const options = offeredOptions(tracker).map(({ label }) => label);
    const id = newKey(tracker.id, 'tracker');
    trackers.push(
      mapTrackerUnits(addUnit, v.parse(definedTracker, { ...tracker, id, options, formula: formula || null })),
    );
    return id;
  };

  const shared = trackersOf(catalog, checkin).filter((tracker) => isShareable(catalog, tracker));
  const trackerIds = shared.map(addTracker);
  const own = pairIn(catalog, checkin.id);
  const pair = own && { notation: own.notation, trackerIds: [own.first, own.second].map(addTracker) };
  return { checkin: { name: checkin.name, icon: checkin.icon, trackerIds, pair }, trackers, units };
}
