import type { Catalog } from '@/lib/catalog';
import type { SourceConfig } from '@/lib/records/sources';
import { capitalised } from '@/lib/text/letters';
import type { FieldMessages } from '@/lib/text/problem';
import { trackerProblems } from '@/lib/trackers/rules';
import { unitsWith, type UnitChoice } from '@/lib/units/custom';

import { addressProblem } from './address';
import { OWN_TEXT, type FieldPath } from './fields';
import { arrivingUnitId } from './measures';

/** `unitId` is the unit that the tracker shows. */
export interface SourceDraft extends UnitChoice {
  name: string;
  aggregation: 'sum' | 'avg';
  config: SourceConfig;
}

/** Every rule of a connected tracker, for the form and the write path alike. */
export function sourceProblems(catalog: Catalog, { config, ...tracker }: SourceDraft, ownId?: string): FieldMessages {
  const { name, unit } = trackerProblems(catalog, { ...tracker, kind: 'connected' }, ownId);
  const converts = unitsWith(catalog, tracker.newUnit).conversion(arrivingUnitId(config), tracker.unitId);
  return {
    address: config.measure === 'web' ? addressProblem(config.address) : undefined,
    name,
    unit: unit ?? (converts ? undefined : { key: 'editor.problem.wrongUnit' }),
  };
}

/** "Wind speed" for a field called `windSpeed`, `wind_speed` or `@wind-speed`. */
export function nameOfField(path: FieldPath): string {
  const key = path.filter((step) => typeof step === 'string' && step !== OWN_TEXT).at(-1) ?? '';
  const words = String(key)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[@_:\s-]+/g, ' ');
  return capitalised(words.trim().toLowerCase());
}
