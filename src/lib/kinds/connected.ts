import { number } from './number';
import type { Kind } from './types';

export const connected: Kind = {
  ...number,
  filledBy: 'source',
  localOnly: true,
  feature: 'connected',
  settings: ['unit'],
  facts: (t, { aggregation }, { kind, unit }) => [unit, t(`editor.facts.${aggregation}`), kind.toLowerCase()],
};
