import type { Tracker } from '@/lib/catalog';
import { describePeriod } from '@/lib/charts/period-words';
import { hasFormula, kindOf, measureOf } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import type { CardPeriod } from '@/lib/records/cards';
import { bucketParts } from '@/lib/stats/bucket-parts';
import type { Bucket } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised } from '@/lib/text/letters';
import type { Translate } from '@/lib/text/problem';
import { formatDay } from '@/lib/time/format';
import { datesOf, isCalendarPeriod, isRecentPeriod, type Calendar } from '@/lib/time/periods';
import type { ValueParts } from '@/lib/units/format';

import type { ShownCard } from './cards';

/** "Summary", "Heatmap" or "Logging streak". */
export function describeVariant(t: Translate, { variant, chartType, split }: ShownCard): string {
  if (split) return t(`sets.split.card.${chartType === 'trend' ? 'trend' : 'distribution'}`, { by: split.by.name });
  return variant === 'chart' ? t(`charts.types.${chartType!}`) : t(`dashboard.variants.${variant}`);
}

/** "Water", "Sleep and Mood" or "Places". */
export function cardTitle(t: Translate, card: ShownCard): string {
  if (card.pair) return card.pair.name;
  const [first, second] = card.trackers.map(({ name }) => name);
  return second ? t('dashboard.pair', { first, second }) : (first ?? card.checkin?.name ?? describeVariant(t, card));
}

/** "Water, Trend": tells a card from the tracker's others. */
export const cardName = (t: Translate, card: ShownCard): string =>
  card.checkin || card.trackers.length > 0
    ? `${cardTitle(t, card)}, ${describeVariant(t, card)}`
    : describeVariant(t, card);

/** What a card is held to, as its menu says it. */
export function describeCardPeriod(
  { t, locale }: Pick<FormatContext, 't' | 'locale'>,
  period: CardPeriod | null,
): string {
  if (period === null || period === 'day' || isCalendarPeriod(period) || isRecentPeriod(period))
    return t(`dashboard.periods.${period ?? 'page'}`);
  const { from, to } = datesOf(period)!;
  return [from, to].map((day) => formatDay(day, 'shortWithYear', locale)).join(' – ');
}

/** Short enough for a small card. */
export function describeSpan(format: FormatContext, calendar: Calendar, span: CardPeriod): string {
  if (span === 'month') return capitalised(formatDay(calendar.today, 'month', format.locale));
  return span === 'day' ? format.t('common.today') : describePeriod(format, calendar, span);
}

/** A period's leading figure. A rating leads with its count, as yes/no and choice do. */
export function leadingParts(format: FormatContext, tracker: Tracker, bucket: Bucket): ValueParts {
  const { value, totals } = bucket;
  if (kindOf(tracker).figures(tracker)[0] !== 'ratings' || value === null) return bucketParts(format, tracker, bucket);
  const count = totals.entries;
  return { figure: formatNumber(count, format.locale), unit: format.t('common.entryUnit', { count }) };
}

/** Why a period has no figure. A meter's first reading is an entry without an amount. */
export function describeLack(t: Translate, span: CardPeriod, { totals }: Bucket): string {
  if (totals.entries > 0) return t('charts.noAmount');
  return t(span === 'all' ? 'trackers.noEntries' : 'charts.empty.period.title');
}

/** A chart's overall figure: "196" and "cups total", or "73.1" and "kg average". */
export function measuredParts(format: FormatContext, tracker: Tracker, bucket: Bucket): ValueParts {
  const { figure, unit } = bucketParts(format, tracker, bucket);
  const measure = measureOf(tracker);
  if (measure === 'count' || measure === 'yes' || hasFormula(tracker)) return { figure, unit };
  return { figure, unit: format.t(`dashboard.measures.${measure}`, { unit }).trim() };
}
