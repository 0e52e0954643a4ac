import { NAMED_COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import type { DeviceMeasure, Source, SourceConfig } from '@/lib/records/sources';
import { regionalSpellings } from '@/lib/units/regional';

interface MeasureFacts {
  source: Source;
  icon: IconName;
  color: string;
  aggregation: 'sum' | 'avg';
  /** The units it can be shown in. A device reports it in the first. */
  unitIds: string[];
}

const { green, sky, violet, indigo, red, orange, pink, blue, brown, teal } = NAMED_COLORS;

export const SOURCE_MEASURES: Record<SourceConfig['measure'], MeasureFacts> = {
  steps: { source: 'health', icon: 'footsteps', color: green, aggregation: 'sum', unitIds: ['step'] },
  distance: { source: 'health', icon: 'walk', color: sky, aggregation: 'sum', unitIds: ['km', 'mi'] },
  weight: { source: 'health', icon: 'scale', color: violet, aggregation: 'avg', unitIds: ['kg', 'lb', 'st'] },
  sleep: { source: 'health', icon: 'moon', color: indigo, aggregation: 'avg', unitIds: ['h'] },
  heartRate: { source: 'health', icon: 'heart', color: red, aggregation: 'avg', unitIds: ['bpm'] },
  energy: { source: 'health', icon: 'flame', color: orange, aggregation: 'sum', unitIds: ['kcal', 'kj'] },
  photos: { source: 'photos', icon: 'camera', color: pink, aggregation: 'sum', unitIds: [] },
  events: { source: 'calendar', icon: 'calendar', color: blue, aggregation: 'sum', unitIds: [] },
  eventHours: { source: 'calendar', icon: 'time', color: sky, aggregation: 'sum', unitIds: ['h'] },
  reminders: { source: 'reminders', icon: 'checkmark-circle', color: brown, aggregation: 'sum', unitIds: [] },
  web: { source: 'web', icon: 'globe', color: teal, aggregation: 'avg', unitIds: [] },
};

/** Sensors report more decimals than are meaningful. */
export const SHOWN_DECIMALS: Partial<Record<SourceConfig['measure'], number>> = {
  steps: 0,
  distance: 1,
  weight: 1,
  heartRate: 0,
  energy: 0,
};

export function usualUnitId(measure: DeviceMeasure, region: string): string | null {
  const { unitIds } = SOURCE_MEASURES[measure];
  const [regional] = regionalSpellings(measure, region);
  return unitIds.find((id) => id === regional) ?? unitIds.at(0) ?? null;
}

/** The unit that a source's numbers arrive in. */
export const arrivingUnitId = (config: SourceConfig): string | null =>
  config.measure === 'web' ? config.unitId : (SOURCE_MEASURES[config.measure].unitIds.at(0) ?? null);
