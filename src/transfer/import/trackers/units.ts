import { greatest, median } from 'd3-array';

import type { Catalog } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import { withoutNoise } from '@/lib/numbers/precision';
import type { DecimalMark } from '@/lib/numbers/read';
import type { Amount } from '@/lib/records/fields';
import { capitalised } from '@/lib/text/letters';
import { fold } from '@/lib/text/names';
import { categoryOf, type Metric, type NameContext } from '@/lib/topics/metrics';
import { inventedUnit, unitProblems, type UnitChoice } from '@/lib/units/custom';
import { describeUnit } from '@/lib/units/describe';
import { findUnit } from '@/lib/units/spellings';
import type { Unit } from '@/lib/units/types';

import { numberIn } from '../cells/conventions';
import type { ImportContext, WrittenUnit } from '../types';
import type { NamedSeries } from './guess';

export const NO_UNIT: UnitChoice = { unitId: null };

export const isPace = ({ unitId, newUnit }: UnitChoice, { units }: Catalog): boolean =>
  /^min ?\//i.test(newUnit?.plural ?? units.get(unitId)?.names.en.plural ?? '');

/** Our export writes "30 g scoops" for the id of a custom unit that has a size. */
function sizeIn(unitId: string): Amount | null {
  const [value, measure] = unitId.split(' ');
  return measure && Number.isFinite(Number(value)) ? { value: Number(value), unitId: measure } : null;
}

/** The unit that a file names, which may be one to make. Null where no unit could have that name. */
export function unitSpelt(
  { unit, unitId }: WrittenUnit,
  { catalog, locale, format }: ImportContext,
  toward?: Unit | null,
): UnitChoice | null {
  if (catalog.units.get(unitId)) return { unitId };
  const known = findUnit(unit, { units: catalog.units, region: locale.region, toward });
  const size = sizeIn(unitId);
  const isThatSize = !size || withoutNoise(amountIn(catalog, size, known?.id ?? null) ?? 0) === 1;
  // Our own export gives the id of every preset, so a unit without one is the user's, even if it is called "cups".
  if (known && isThatSize && (known.custom || format !== 'notchbook')) return { unitId: known.id };
  const invented = inventedUnit(unit, locale.language, size);
  if (format === 'notchbook') invented.newUnit.plural = unit;
  return Object.values(unitProblems(catalog, invented.newUnit)).some(Boolean) ? null : invented;
}

/** The unit that a tracker's cells name most. A stray word beside one number doesn't count, nor the "k" of "10k". */
export function commonestUnit({ profile, amounts }: NamedSeries, context: ImportContext): UnitChoice | null {
  const commonest = greatest(profile.units.values(), ({ uses }) => uses);
  if (!commonest || (commonest.beside && commonest.unit === 'k')) return null;
  // Under "Duration" or beside "1h 5m", "45m" is in minutes.
  const toward = context.catalog.units.get(profile.units.has('h') ? 'h' : (amounts.at(0)?.unit.unitId ?? null));
  const choice = unitSpelt(commonest, context, toward);
  return choice?.newUnit && commonest.beside && commonest.uses * 2 <= profile.cells ? null : choice;
}

/** A column called "Miles" is in miles. A singular names a subject: "Peso" is a weight, not money. */
export function unitInName(name: string, { catalog, locale }: NameContext): UnitChoice | null {
  const unit = name.length < 2 ? null : findUnit(name, { units: catalog.units, region: locale.region });
  return unit && (/s$/i.test(name) || fold(name) === fold(unit.symbol ?? '')) ? { unitId: unit.id } : null;
}

/** The sizes that one entry usually has in a unit. A "Sleep" of 450 is not in hours. */
const USUAL_SIZES: [unitIds: RegExp, least: number, most: number][] = [
  [/^h$/, 0, 24],
  [/^min$/, 3, 1440],
  [/^(?:ml|g|kcal)$/, 5, Infinity],
  [/^floz/, 6, 200],
  [/^(?:cup|glass|serving|drink|time)/, 0, 30],
  [/^(?:l$|gal)/, 0, 150],
  [/^(?:kg|lb)$/, 0, 1000],
  [/^celsius$/, 0, 50],
  [/^fahrenheit$/, 43, Infinity],
  [/^mmoll$/, 0, 30],
  [/^(?:mgdl|mmhg|bpm)$/, 30, Infinity],
  [/^percent$/, 1, 100],
];
/** A name suggests the unit of the region, but the file may come from elsewhere. */
const COUNTERPARTS = ['kg lb', 'km mi', 'cm in', 'm ft', 'l ml', 'h min', 'celsius fahrenheit', 'mgdl mmoll'].map(
  (ids) => ids.split(' '),
);
const COUNTED = ['count', 'custom'];
const MOST_OFFERED = 5;

function fitsCells({ unit, range }: Metric, { profile }: NamedSeries, usual: number, catalog: Catalog): boolean {
  if (range) return profile.least >= range.min && profile.most <= range.max;
  if (COUNTED.includes(categoryOf(unit, catalog) ?? '') && profile.hasFractions && !isPace(unit, catalog)) return false;
  const [, least = 0, most = Infinity] = USUAL_SIZES.find(([ids]) => ids.test(unit.unitId ?? '')) ?? [];
  return usual >= least && usual <= most;
}

/** The first way of measuring that the name suggests and the numbers fit. Where several units fit, it asks. */
export function askUnit(named: NamedSeries, mark: DecimalMark, context: ImportContext): Metric | undefined {
  const { t, catalog, questions } = context;
  const { profile, amounts } = named;
  const usual = median(profile.numbers, ({ digits }) => numberIn(digits, mark) || undefined) ?? 1;
  const withCounterparts = (metric: Metric): Metric[] => [
    metric,
    ...(COUNTERPARTS.find((ids) => ids.includes(metric.unit.unitId ?? '')) ?? []).map((unitId) => ({
      ...metric,
      unit: { unitId },
    })),
  ];
  const fitting = amounts.flatMap(withCounterparts).filter((metric) => fitsCells(metric, named, usual, catalog));
  const best = fitting.at(0);
  const measures = fitting.filter(({ unit: { unitId } }) => unitId !== null && unitId !== 'time');
  if (!best || !measures.includes(best)) return best;

  const offered = [...groupBy(measures, ({ unit }) => unit.unitId!)].slice(0, MOST_OFFERED);
  if (offered.length === 1) return best;
  const answer = questions.ask({
    id: `unit ${named.id}`,
    text: t('importing.ask.unit', { name: named.line.name, text: profile.numbers.at(0)?.digits ?? '' }),
    answers: [
      ...offered.map(([value, [{ unit }]]) => ({ value, label: capitalised(describeUnit(context, unit)!.name) })),
      { value: '', label: t('importing.target.noUnit') },
    ],
    assumed: best.unit.unitId!,
  });
  return measures.find(({ unit }) => unit.unitId === answer) ?? { ...best, unit: NO_UNIT };
}
