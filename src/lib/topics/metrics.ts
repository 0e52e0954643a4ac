import type { Catalog } from '@/lib/catalog';
import { kindOf, takesAmounts } from '@/lib/kinds';
import type { Fields } from '@/lib/records';
import type { Locale } from '@/lib/text/locale';
import { inventedUnit, type UnitChoice } from '@/lib/units/custom';
import { isClockUnit } from '@/lib/units/format';
import { regionalSpellings } from '@/lib/units/regional';
import { findUnit } from '@/lib/units/spellings';
import type { UnitCategory } from '@/lib/units/types';

import type { MetricType } from './types';

export interface NameContext {
  catalog: Catalog;
  locale: Locale;
}

/** One way to track something. */
export interface Metric extends Pick<Fields<'tracker'>, 'kind' | 'aggregation' | 'meter'> {
  unit: UnitChoice;
  range?: { min: number; max: number };
}

export const TIMES: UnitChoice = { unitId: 'time' };
export const PLAIN_NUMBER: Metric = { kind: 'number', aggregation: 'sum', meter: false, unit: { unitId: null } };

/** The units that words stand for here: presets, measures that the region decides, or "english/spanish" custom ones. */
export function unitsNamed(words: string, { catalog, locale }: NameContext): UnitChoice[] {
  const { units } = catalog;
  return (words.match(/\S+/g) ?? [])
    .flatMap((word) => regionalSpellings(word.split('/').at(locale.language === 'es' ? -1 : 0)!, locale.region))
    .map((spelling) => {
      const known = units.get(spelling) ?? findUnit(spelling, { units, region: locale.region });
      return known ? { unitId: known.id } : inventedUnit(spelling, locale.language);
    });
}

export const categoryOf = ({ unitId, newUnit }: UnitChoice, { units }: Catalog): UnitCategory | undefined =>
  newUnit ? 'custom' : units.get(unitId)?.category;

const LEVEL_CATEGORIES: (UnitCategory | undefined)[] = ['temperature', 'pressure', 'speed', 'percent', 'other'];
const LEVEL_UNITS = ['bpm', 'brpm', 'mgdl', 'mmoll', 'lmin', 'mbps', 'ms', 'st'];
/** Unless a name says otherwise, these measure a body. */
const BODY_UNITS = ['kg', 'lb', 'cm', 'in'];

/** Whether amounts in this unit can never be added up. */
export function isLevelUnit(unit: UnitChoice, catalog: Catalog): boolean {
  const category = categoryOf(unit, catalog);
  const name = unit.newUnit?.plural ?? catalog.units.get(unit.unitId)?.names.en.plural ?? '';
  const isRate = category === 'custom' && /\/| (?:per|por) /.test(name);
  return isRate || LEVEL_CATEGORIES.includes(category) || LEVEL_UNITS.includes(unit.unitId ?? '');
}

export function metricIn(unit: UnitChoice, catalog: Catalog): Metric {
  const averages = isLevelUnit(unit, catalog) || BODY_UNITS.includes(unit.unitId ?? '');
  return { ...PLAIN_NUMBER, unit, aggregation: averages ? 'avg' : 'sum' };
}

const WITHOUT_UNIT: Record<string, Partial<Metric> | undefined> = {
  done: { kind: 'yesno' },
  stars: { kind: 'rating', aggregation: 'avg' },
  choice: { kind: 'choice' },
  color: { kind: 'color' },
  note: { kind: 'note' },
  clock: { kind: 'time', aggregation: 'avg' },
  formula: { kind: 'calculated' },
  number: { aggregation: 'avg' },
  scale: { aggregation: 'avg', range: { min: 0, max: 10 } },
};

const SUFFIXES: Record<string, Partial<Metric> | undefined> = {
  sum: { aggregation: 'sum' },
  avg: { aggregation: 'avg' },
  meter: { aggregation: 'sum', meter: true },
};

/**
 * Metrics as a topic writes them, parted by spaces: a word of `WITHOUT_UNIT`, a scale such as "1-7", "count" for the
 * thing that the name counts, or what `unitsNamed` reads. ":sum", ":avg" or ":meter" may follow.
 */
export function metricsNamed(written: string, counted: UnitChoice, context: NameContext): Metric[] {
  return (written.match(/\S+/g) ?? []).flatMap((token) => {
    const [word, suffix] = token.split(':');
    const [min, max] = word.split('-').map(Number);
    const unitless = max ? { ...WITHOUT_UNIT.scale, range: { min, max } } : WITHOUT_UNIT[word];
    const metrics = unitless
      ? [{ ...PLAIN_NUMBER, ...unitless }]
      : (word === 'count' ? [counted] : unitsNamed(word, context)).map((unit) => metricIn(unit, context.catalog));
    return metrics.map((metric) => ({ ...metric, ...SUFFIXES[suffix] }));
  });
}

const TRAVELLED = ['km', 'mi', 'm', 'yd', 'nmi'];

export const isYesNo = ({ kind }: Pick<Metric, 'kind'>): boolean => kindOf({ kind }).measure === 'yes';

export function typeOfMetric({ kind, unit, aggregation, meter, range }: Metric, catalog: Catalog): MetricType {
  if (!takesAmounts({ kind })) return kind as MetricType;
  if (meter) return 'meter';
  const known = unit.newUnit ? null : catalog.units.get(unit.unitId);
  if (known?.category === 'money') return 'money';
  if (isClockUnit(known)) return 'duration';
  if (aggregation === 'avg') return range && unit.unitId === null ? 'scale' : 'level';
  if (!known?.symbol || known.custom) return 'count';
  return TRAVELLED.includes(known.id) ? 'distance' : 'amount';
}

/** Equal for metrics that a person would not tell apart, whatever their units. */
export const metricKey = (metric: Metric, catalog: Catalog): string =>
  `${typeOfMetric(metric, catalog)} ${takesAmounts(metric) && !metric.meter ? metric.aggregation : ''}`;
