import { COLOR_NAMES, NAMED_COLORS } from '@/constants/colors';
import type { Catalog } from '@/lib/catalog';
import { kindOf } from '@/lib/kinds';
import type { LineContext, Understood } from '@/lib/phrases/tracker-line';
import { topicOf, usualUnits, type Topic } from '@/lib/phrases/tracker/topics';
import type { CaptureStyle, TrackerKind } from '@/lib/records/trackers';
import type { UnitChoice } from '@/lib/units/custom';
import { recentUnits } from '@/lib/units/search';
import type { Unit, UnitCategory } from '@/lib/units/types';

/** An unknown topic gets the colour that the user's trackers use least. */
export function suggestLook(catalog: Catalog, topic: Topic, kind: TrackerKind): { icon: string; color: string } {
  const uses = COLOR_NAMES.map((name) => catalog.trackers.filter(({ color }) => color === NAMED_COLORS[name]).length);
  return {
    icon: topic.icon ?? kindOf({ kind }).icon,
    color: NAMED_COLORS[topic.color ?? COLOR_NAMES[uses.indexOf(Math.min(...uses))]],
  };
}

const LEVEL_CATEGORIES: UnitCategory[] = ['temperature', 'pressure', 'speed', 'percent', 'other'];
const LEVEL_UNITS = ['bpm', 'brpm', 'mgdl', 'mmoll', 'lmin', 'mbps', 'ms', 'st'];
/** With no known topic, these units most likely mean a body measurement. */
const BODY_UNITS = ['kg', 'lb', 'cm', 'in'];
/** These are summed even if the topic is usually averaged: "Pain pills", "Bench press reps", "Energy kWh". */
const SUMMED_CATEGORIES: UnitCategory[] = ['count', 'health', 'energy'];

export function suggestAggregation(topic: Topic, unit: Unit | null, { range, goal }: Understood): 'sum' | 'avg' {
  if (range) return 'avg';
  if (!unit) return topic.level ? 'avg' : 'sum';
  const isRate = unit.custom && /\/| (?:per|por) /.test(unit.names.en.plural);
  if (isRate || LEVEL_CATEGORIES.includes(unit.category) || LEVEL_UNITS.includes(unit.id)) return 'avg';
  if ((goal && goal.per !== 'day') || (SUMMED_CATEGORIES.includes(unit.category) && unit.id !== 'point')) return 'sum';
  return topic.level || (!topic.icon && BODY_UNITS.includes(unit.id)) ? 'avg' : 'sum';
}

const TALLIED: UnitCategory[] = ['custom', 'count', 'volume', 'health'];

export function suggestStyle(topic: Topic, unit: Unit | null, aggregation: 'sum' | 'avg'): CaptureStyle {
  if (topic.typed || unit?.id === 'h') return 'stepper';
  if (aggregation === 'avg') return 'dial';
  return !unit || TALLIED.includes(unit.category) || ['min', 'g', 'kcal'].includes(unit.id) ? 'tally' : 'stepper';
}

const STEPS: [step: number, unitIds: string][] = [
  [0.1, 'kg lb st celsius fahrenheit kelvin mmoll bar inhg m3 gal_us gal_uk gb l100km'],
  [0.25, 'h l'],
  [0.5, 'km mi cm in'],
  [5, 'min g s'],
  [10, 'ml'],
  [50, 'kcal mg m word'],
  [100, 'kj JPY KRW CLP COP ARS'],
  [500, 'step'],
];

const GLASS: Record<string, number | undefined> = { ml: 250, cl: 25, floz_us: 8, floz_uk: 10 };

export function suggestStep(topic: Topic, unit: Unit | null, range: Understood['range']): number {
  const glass = topic.units === 'drink' && GLASS[unit?.id ?? ''];
  if (glass && !range) return glass;
  const usual = STEPS.find(([, ids]) => unit && ids.split(' ').includes(unit.id))?.[0] ?? 1;
  if (!range) return usual;
  const span = range.max - range.min;
  const whole = Number.isInteger(range.min) && Number.isInteger(range.max) && span > 1;
  return Math.min(usual, Math.max(whole ? 1 : 0, 10 ** (Math.floor(Math.log10(span)) - 1)));
}

const MOST_SUGGESTED_UNITS = 5;
const COMMON_UNITS = 'times min money distance';

/** Suggests the usual units of the name's topic, or else the user's recent units and a few common ones. */
export function suggestUnits(name: string, context: LineContext): UnitChoice[] {
  const usual = usualUnits(topicOf(name), context);
  if (usual.length > 0) return usual.slice(0, MOST_SUGGESTED_UNITS);
  const recent = recentUnits(context.catalog).map(({ id }) => id);
  const common = usualUnits({ units: COMMON_UNITS }, context).map(({ unitId }) => unitId);
  return [...new Set([...recent.slice(0, 2), ...common])].slice(0, MOST_SUGGESTED_UNITS).map((unitId) => ({ unitId }));
}
