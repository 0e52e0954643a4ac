import { formulaProblem } from '@/lib/formulas/rules';
import { referencesOf } from '@/lib/formulas/stored';
import { hasFormula, hasSetting, isLocalOnly, takesAmounts } from '@/lib/kinds';
import { nameProblem } from '@/lib/text/names';
import { trackerProblems } from '@/lib/trackers/rules';
import { unitProblems } from '@/lib/units/custom';
import { PRESET_UNITS } from '@/lib/units/presets';

import { catalogOf, draftOf, unitIdsOf, type CheckinDefinition } from './definition';
import { trackersOf } from './checkins';
import { itemsProblem } from './rules';

const fieldAtFault = (faults: Record<string, unknown>): string | undefined =>
  Object.entries(faults).find(([, fault]) => fault)?.[0];

/** The path of the first part that breaks a rule of the editors or names something that isn't there. */
export function faultIn(definition: CheckinDefinition): string | undefined {
  const catalog = catalogOf(definition);
  const unitIds = new Set([null, ...PRESET_UNITS.map(({ id }) => id)]);
  for (const [place, unit] of definition.units.entries()) {
    const field =
      fieldAtFault({ id: unitIds.has(unit.id), size: !unitIds.has(unit.size?.unitId ?? null) }) ??
      fieldAtFault(unitProblems(catalog, unit));
    if (field) return `units.${place}.${field}`;
    unitIds.add(unit.id);
  }

  const trackerIds = new Set<string>();
  for (const [place, tracker] of definition.trackers.entries()) {
    const { id, meter, formula } = tracker;
    const inputs = referencesOf(formula);
    const field =
      fieldAtFault({
        id: trackerIds.has(id),
        kind: isLocalOnly(tracker),
        meter: meter && !hasSetting(tracker, 'meter'),
        unitId: unitIdsOf(tracker).some((unitId) => !unitIds.has(unitId)),
        formula: hasFormula(tracker)
          ? inputs.some(({ trackerId }) => !trackerIds.has(trackerId)) || formulaProblem(catalog, tracker)
          : formula !== null,
      }) ?? fieldAtFault(trackerProblems(catalog, draftOf(tracker), id));
    if (field) return `trackers.${place}.${field}`;
    trackerIds.add(id);
  }

  const { checkin } = definition;
  const items = trackersOf(catalog, checkin);
  if (items.length !== checkin.trackerIds.length || itemsProblem(items)) return 'checkin.trackerIds';
  const paired = trackersOf(catalog, checkin.pair ?? { trackerIds: [] }).filter(
    (one) => items.includes(one) && takesAmounts(one),
  );
  if (checkin.pair && paired.length !== 2) return 'checkin.pair';
  return nameProblem(checkin.name, []) && 'checkin.name';
}
