import type { Tracker } from '@/lib/catalog';
import { describePeriod } from '@/lib/charts/period-words';
import { aggregateParts } from '@/lib/entries/describe';
import { hasFormula, kindOf, measureOf } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import type { Bucket } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised } from '@/lib/text/letters';
import type { Translate } from '@/lib/text/problem';
import { formatDay } from '@/lib/time/format';
import type { Calendar, Span } from '@/lib/time/periods';
import type { ValueParts } from '@/lib/units/format';

import type { ShownCard } from './cards';

/** "Summary", "Heatmap" or "Logging streak". */
export function describeVariant(t: Translate, { variant, chartType }: ShownCard): string {
  return variant === 'chart' ? t(`charts.types.${chartType!}`) : t(`dashboard.variants.${variant}`);
}

/** "Water", "Sleep and Mood" or "Places". */
export function cardTitle(t: Translate, card: ShownCard): string {
  const [first, second] = card.trackers.map(({ name }) => name);
  return second ? t('dashboard.pair', { first, second }) : (first ?? card.checkin?.name ?? describeVariant(t, card));
}

/** "Water, Trend": tells a card from the tracker's others. */
export const cardName = (t: Translate, card: ShownCard): string =>
  card.checkin || card.trackers.length > 0
    ? `${cardTitle(t, card)}, ${describeVariant(t, card)}`
    : describeVariant(t, card);

/** Short enough for a small card. */
export function describeSpan(format: FormatContext, calendar: Calendar, span: Span): string {
  if (span === 'month') return capitalised(formatDay(calendar.today, 'month', format.locale));
  return span === 'day' ? format.t('common.today') : describePeriod(format, calendar, span);
}

/** A period's leading figure. A rating leads with its count, as yes/no and choice do. */
export function leadingParts(format: FormatContext, tracker: Tracker, { value, totals }: Bucket): ValueParts {
  if (kindOf(tracker).figures(tracker)[0] !== 'ratings' || value === null)
    return aggregateParts(format, tracker, value);
  const count = totals.entries;
  return { figure: formatNumber(count, format.locale), unit: format.t('common.entryUnit', { count }) };
}

/** Why a period has no figure. A meter's first reading is an entry without an amount. */
export function describeLack(t: Translate, span: Span, { totals }: Bucket): string {
  if (totals.entries > 0) return t('charts.noAmount');
  return t(span === 'all' ? 'trackers.noEntries' : 'charts.empty.period.title');
}

/** A chart's overall figure: "196" and "cups total", or "73.1" and "kg average". */
export function measuredParts(format: FormatContext, tracker: Tracker, value: number): ValueParts {
  const { figure, unit } = aggregateParts(format, tracker, value);
  const measure = measureOf(tracker);
  if (measure === 'count' || measure === 'yes' || hasFormula(tracker)) return { figure, unit };
  return { figure, unit: format.t(`dashboard.measures.${measure}`, { unit }).trim() };
}
