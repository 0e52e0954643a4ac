import type { Tracker } from '@/lib/catalog';
import { joinPair, pairLedBy } from '@/lib/checkins/pairs';
import { aggregateParts, NO_NUMBER, numberParts } from '@/lib/entries/describe';
import { measureOf } from '@/lib/kinds';
import type { FormatContext } from '@/lib/text/format-context';
import type { ValueParts } from '@/lib/units/format';

import { averageOf, type Bucket } from './totals';

/** From this size on, the decimals of an estimate or an average pressure are noise. */
const LEAST_WHOLE = 10;

function roughParts(format: FormatContext, tracker: Tracker, value: number | null): ValueParts {
  if (value === null) return NO_NUMBER;
  return numberParts(format, tracker, value, Math.abs(value) >= LEAST_WHOLE ? 0 : 'rounded');
}

/** A period's figure: "42 rows", "134/85 mmHg" for a pair, or "about 16 kWh" for a share of a meter's rise. */
export function bucketParts(
  format: FormatContext,
  tracker: Tracker,
  { value, totals, partner }: Pick<Bucket, 'value' | 'totals' | 'partner'>,
): ValueParts {
  const pair = pairLedBy(format.catalog, tracker);
  if (value !== null && pair && partner && measureOf(tracker) === 'average') {
    const first = (pair.notation === 'over' ? roughParts : aggregateParts)(format, tracker, value);
    return joinPair(pair, first, roughParts(format, pair.second, averageOf(partner.totals)));
  }
  if (value === null || !totals.estimated) return aggregateParts(format, tracker, value);
  const { figure, unit } = roughParts(format, tracker, value);
  return { figure: format.t('sets.about', { figure }), unit };
}
