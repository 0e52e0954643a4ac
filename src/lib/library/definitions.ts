import * as v from 'valibot';

import { NAMED_COLORS } from '@/constants/colors';
import { EMPTY_CATALOG } from '@/lib/catalog';
import { definitionSchema, catalogOf, type CheckinDefinition, type DefinitionInput } from '@/lib/checkins/definition';
import { buildFormula } from '@/lib/formulas/read';
import { suggestFormulaUnit } from '@/lib/formulas/suggest-unit';
import { styleFor, takesAmounts } from '@/lib/kinds';
import type { Locale } from '@/lib/text/locale';
import { unitsNamed } from '@/lib/topics/metrics';
import { suggestStep } from '@/lib/trackers/form/suggest';
import type { UnitChoice } from '@/lib/units/custom';
import { CURRENCIES } from '@/lib/units/presets/currencies';

import type { Template, TemplateTracker } from './define';
import { inLanguage } from './index';

/** The presets that the user picked, by `unitGroupOf`. */
export type PickedUnits = Record<string, string | undefined>;

const PRESETS = EMPTY_CATALOG.units;

/** Currencies never convert, so all of a template's money changes together. */
export const unitGroupOf = ({ trackers }: Template, key: string): string =>
  trackers[key].units === 'money' ? 'money' : key;

const regionalUnits = ({ unitId, units = '' }: TemplateTracker, locale: Locale): UnitChoice[] =>
  unitId ? [{ unitId }] : unitsNamed(units, { catalog: EMPTY_CATALOG, locale });

/** The presets that suit a tracker, the region's own first. */
export function unitsOffered(tracker: TemplateTracker, locale: Locale): string[] {
  const regions = [locale.region, 'US', 'AU'];
  const suited = regions.flatMap((region) => regionalUnits(tracker, { ...locale, region }));
  const units = [
    ...suited.flatMap(({ unitId }) => PRESETS.get(unitId) ?? []),
    ...(tracker.units === 'money' ? CURRENCIES : []),
  ];
  return [...new Set(units.map(({ id }) => id))];
}

/** A template in one language, with the region's units. */
export function definitionFor(template: Template, locale: Locale, picked: PickedUnits = {}): CheckinDefinition {
  const trackers: DefinitionInput['trackers'] = [];
  const units: NonNullable<DefinitionInput['units']> = [];
  const checkin = {
    name: inLanguage(template.name, locale.language),
    icon: template.icon,
    trackerIds: Object.keys(template.trackers),
  };
  const soFar = (): CheckinDefinition => v.parse(definitionSchema, { checkin, trackers, units });

  for (const [id, tracker] of Object.entries(template.trackers)) {
    const { name, color, options, range, aggregation = 'sum' } = tracker;
    const formula = buildFormula(tracker.formula ?? '', (trackerId) => ({
      trackerId,
      unitId: trackers.find((input) => input.id === trackerId)?.unitId ?? null,
      writtenAt: 0,
      connected: false,
    }));
    const usual =
      regionalUnits(tracker, locale).at(0) ?? suggestFormulaUnit({ catalog: catalogOf(soFar()), locale }, formula);
    const unitId = usual.newUnit ? `unit-${id}` : (picked[unitGroupOf(template, id)] ?? usual.unitId);
    if (usual.newUnit) units.push({ ...usual.newUnit, id: `unit-${id}`, size: null });

    const step = tracker.step ?? suggestStep(PRESETS.get(unitId), tracker.units === 'drink');
    const [min, max] = range?.map((value) => ({ value, unitId })) ?? [];
    trackers.push({
      ...tracker,
      id,
      aggregation,
      unitId,
      min,
      max,
      name: inLanguage(name, locale.language),
      color: NAMED_COLORS[color],
      captureStyle: styleFor(tracker),
      step: takesAmounts(tracker) ? { value: step, unitId } : null,
      defaultValue: tracker.usual === undefined ? null : { value: tracker.usual, unitId },
      options: options && inLanguage(options, locale.language).split(', '),
      formula: formula || null,
    });
  }
  return soFar();
}
