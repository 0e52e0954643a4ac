import { amountIn } from '@/lib/catalog/values';
import { compareValues, MAX_MAGNITUDE } from '@/lib/numbers/precision';
import { spacedFigures, withoutScale } from '@/lib/numbers/read';
import type { Locale } from '@/lib/text/locale';
import type { Message } from '@/lib/text/problem';
import { formatAmount } from '@/lib/units/format';
import { limitsOf, shownLimits } from '@/lib/units/shown';
import type { Unit } from '@/lib/units/types';

import { DEFAULTS } from './defaults';
import type { Kind } from './types';

/** Names the range that a value has to be in. */
export function outOfRange(min: number | null, max: number | null, unit: Unit | null, locale: Locale): Message {
  if (min === null && max === null) return { key: 'entries.problem.tooLarge' };
  const shown = (limit: number | null): string => (limit === null ? '' : formatAmount(limit, unit, locale));
  const range = min === null ? 'atMost' : max === null ? 'atLeast' : 'between';
  return { key: `entries.problem.${range}`, params: { min: shown(min), max: shown(max) } };
}

/** Nobody reads a fraction of these, even in an average. */
const WHOLE_UNITS = ['bpm', 'mmhg', 'mgdl', 'step', 'kcal'];

export const number: Kind = {
  ...DEFAULTS,
  settings: ['unit', 'amounts', 'aggregation', 'meter'],
  styles: ['stepper', 'tally', 'dial', 'timer'],
  icon: 'analytics',
  // A goal names the unit itself.
  facts: (t, { meter, goal }, { kind, unit }) => [goal ? null : (unit ?? kind), meter ? t('editor.facts.meter') : null],

  check({ value: logged, unitId }, tracker, { catalog, locale }) {
    if (logged === null || Number.isNaN(logged)) return { key: 'entries.problem.numberMissing' };
    if (Math.abs(logged) > MAX_MAGNITUDE) return { key: 'entries.problem.tooLarge' };
    const value = amountIn(catalog, { value: logged, unitId }, tracker.unitId);
    const { min, max } = limitsOf(catalog.units, tracker);
    if (value === null) return { key: 'entries.problem.wrongUnit', params: { tracker: tracker.name } };
    const fits = compareValues(value, min ?? value) >= 0 && compareValues(value, max ?? value) <= 0;
    if (fits) return undefined;
    const shown = shownLimits(catalog.units, tracker);
    return outOfRange(shown.min, shown.max, catalog.units.get(tracker.unitId), locale);
  },
  oneTap: ({ meter, defaultValue }) => (meter ? null : defaultValue),

  read(text, context) {
    const reading = context.parsers.readAmount(text, context);
    return reading.status === 'read' ? reading.amount : reading.status === 'refused' ? reading.problem : {};
  },
  readWords(words, context, tracker) {
    const text = context.parsers.inFigures(words, context.locale);
    const spaced = spacedFigures(text, context.locale);
    if (spaced) return [{ key: 'amounts.oneOrTwo', params: spaced }];
    return [number.read(withoutScale(text, tracker.max?.value), context, tracker)];
  },
  input: (amount, context) => context.parsers.amountInput(amount, context),

  numberParts(format, tracker, value, precision) {
    const isWhole = precision === 'rounded' && WHOLE_UNITS.includes(tracker.unitId ?? '') && Math.abs(value) >= 10;
    return DEFAULTS.numberParts(format, tracker, value, isWhole ? 0 : precision);
  },

  figures({ meter, aggregation }) {
    if (meter)
      return aggregation === 'sum' ? ['total', 'perDay', 'reading', 'entries'] : ['perDay', 'reading', 'entries'];
    return aggregation === 'sum'
      ? ['total', 'perEntry', 'latest', 'entries']
      : ['average', 'latest', 'range', 'entries'];
  },
};
