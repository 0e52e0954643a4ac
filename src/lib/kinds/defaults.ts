import { amountParts } from '@/lib/units/format';

import type { Kind } from './types';

/** What a kind has unless it says otherwise: a number that the user logs. */
export const DEFAULTS = {
  filledBy: 'user',
  settings: [],
  facts: (_t, _tracker, { kind }) => [kind],
  field: 'value',
  numberParts: ({ catalog, locale }, { unitId, decimals }, value, precision) =>
    amountParts(value, catalog.units.get(unitId), locale, decimals ?? precision),
  input: ({ value }) => String(value),
  exported: (value) => value,
  bestChart: 'trend',
  wording: '',
} satisfies Partial<Kind>;
