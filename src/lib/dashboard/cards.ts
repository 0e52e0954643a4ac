import { living, type Catalog, type Tracker } from '@/lib/catalog';
import { livingTrackers } from '@/lib/catalog/values';
import { chartTypesFor, type ChartType } from '@/lib/charts/types';
import { findCheckin, type Checkin } from '@/lib/checkins/checkins';
import type { NewFields } from '@/lib/records';
import { CARD_SIZES, type CardSize } from '@/lib/records/cards';
import { PERIODS, type Span } from '@/lib/time/periods';

export type CardDraft = NewFields<'card'>;

/** Each variant's allowed sizes, default first, and the fixed periods that it can be set to. */
export const VARIANT_OPTIONS = {
  hero: { sizes: ['medium', 'large'], periods: [] },
  today: { sizes: ['medium', 'large'], periods: [] },
  summary: { sizes: CARD_SIZES, periods: ['day', ...PERIODS] },
  streak: { sizes: ['small', 'medium'], periods: [] },
  checkin: { sizes: ['small', 'medium'], periods: [] },
  chart: { sizes: ['medium', 'large'], periods: PERIODS },
  places: { sizes: ['medium', 'large'], periods: PERIODS },
} as const satisfies Record<string, { sizes: readonly CardSize[]; periods: readonly Span[] }>;

/** What a card draws. */
export type CardVariant = keyof typeof VARIANT_OPTIONS;

/** A card as it shows now, with its trackers looked up. */
export interface ShownCard {
  id: string;
  variant: CardVariant;
  /** An empty list means all trackers. */
  trackers: Tracker[];
  checkin: Checkin | undefined;
  chartType: ChartType | null;
  size: CardSize;
  /** Null follows the page. */
  period: Span | null;
}

function variantOf({ kind, trackerIds, chartType }: CardDraft, trackers: readonly Tracker[]): CardVariant | null {
  if (kind === 'checkin') return null;
  if (kind === 'today') return kind;
  if (trackerIds.length > 0) return trackers.length > 0 ? kind : null;
  if (kind === 'streak') return 'hero';
  return chartType === 'map' ? 'places' : null;
}

function chartTypeOf({ chartType }: CardDraft, trackers: readonly Tracker[]): ChartType {
  const types = chartTypesFor(trackers[0]).filter((type) => type !== 'comparison' || trackers.length > 1);
  return types.find((type) => type === chartType) ?? types[0];
}

/**
 * Resolves a card's trackers, following merges. Returns null if they are all deleted, hidden or not synced yet. A
 * comparison with only one tracker left becomes that tracker's chart.
 */
export function showCard(catalog: Catalog, id: string, card: CardDraft, showHidden: boolean): ShownCard | null {
  const trackers = livingTrackers(catalog, card.trackerIds).filter(({ hidden }) => showHidden || !hidden);
  const checkin = card.kind === 'checkin' ? findCheckin(catalog, card.checkinId) : undefined;
  const variant = checkin ? 'checkin' : variantOf(card, trackers);
  if (!variant) return null;
  const { sizes, periods } = VARIANT_OPTIONS[variant];
  const chartType = variant === 'chart' ? chartTypeOf(card, trackers) : null;
  return {
    id,
    variant,
    trackers: trackers.slice(0, chartType === 'comparison' ? 2 : 1),
    checkin,
    chartType,
    size: sizes.find((size) => size === card.size) ?? sizes[0],
    period: periods.find((period) => period === card.period) ?? null,
  };
}

export function shownCards(catalog: Catalog, showHidden: boolean): ShownCard[] {
  return living(catalog.records, 'card').flatMap((card) => showCard(catalog, card.id, card, showHidden) ?? []);
}

/** Equal for cards that show the same thing, whatever their size and period. */
export const topicOf = ({ variant, chartType, checkin, trackers }: ShownCard): string =>
  [variant, chartType, checkin?.id, ...trackers.map(({ id }) => id)].join(' ');
