import { living, type Catalog, type Pair, type Tracker } from '@/lib/catalog';
import { livingTrackers } from '@/lib/catalog/values';
import { chartTypesFor, type ChartType } from '@/lib/charts/types';
import { findCheckin, type Checkin } from '@/lib/checkins/checkins';
import { pairLedBy } from '@/lib/checkins/pairs';
import { canBeSplit, canSplit, type Split } from '@/lib/checkins/splits';
import type { NewFields } from '@/lib/records';
import { CARD_SIZES, type CardPeriod, type CardSize } from '@/lib/records/cards';
import { datesOf, PERIODS, RECENT_PERIODS } from '@/lib/time/periods';
import { onShow } from '@/lib/trackers/groups';

export type CardDraft = NewFields<'card'>;

const NAMED_PERIODS = [...PERIODS, ...RECENT_PERIODS];

/** Each variant's allowed sizes, default first, and the periods that it can be held to, besides any two dates. */
export const VARIANT_OPTIONS = {
  hero: { sizes: ['medium', 'large'], periods: [] },
  today: { sizes: ['medium', 'large'], periods: [] },
  summary: { sizes: CARD_SIZES, periods: ['day', ...NAMED_PERIODS] },
  streak: { sizes: ['small', 'medium'], periods: [] },
  checkin: { sizes: ['small', 'medium'], periods: [] },
  chart: { sizes: ['medium', 'large'], periods: NAMED_PERIODS },
  places: { sizes: ['medium', 'large'], periods: NAMED_PERIODS },
} as const satisfies Record<string, { sizes: readonly CardSize[]; periods: readonly CardPeriod[] }>;

/** What a card draws. */
export type CardVariant = keyof typeof VARIANT_OPTIONS;

/** A card as it shows now, with its trackers looked up. */
export interface ShownCard {
  id: string;
  variant: CardVariant;
  /** An empty list means all trackers. */
  trackers: Tracker[];
  checkin: Checkin | undefined;
  /** Set where the card shows both numbers of a pair. */
  pair?: Pair;
  split?: Split;
  chartType: ChartType | null;
  size: CardSize;
  /** Null follows the page. */
  period: CardPeriod | null;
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

/** A trend or distribution card that names a second tracker is split by it. */
const splitOf = (chartType: ChartType | null, [amount, by]: readonly Tracker[]): Split | undefined =>
  (chartType === 'trend' || chartType === 'distribution') && by && canBeSplit(amount) && canSplit(by)
    ? { amount, by }
    : undefined;

/**
 * Resolves a card's trackers, following merges. Returns null if they are all deleted, hidden or not synced yet. A
 * comparison with only one tracker left becomes that tracker's chart.
 */
export function showCard(catalog: Catalog, id: string, card: CardDraft, showHidden: boolean): ShownCard | null {
  const trackers = onShow(livingTrackers(catalog, card.trackerIds), showHidden);
  const checkin = card.kind === 'checkin' ? findCheckin(catalog, card.checkinId) : undefined;
  const variant = checkin ? 'checkin' : variantOf(card, trackers);
  if (!variant) return null;
  const { sizes, periods } = VARIANT_OPTIONS[variant];
  const { period = null } = card;
  const suits = periods.some((named) => named === period || datesOf(period ?? ''));
  const chartType = variant === 'chart' ? chartTypeOf(card, trackers) : null;
  return {
    id,
    variant,
    trackers: trackers.slice(0, chartType === 'comparison' ? 2 : 1),
    checkin,
    pair: variant === 'summary' || chartType === 'trend' ? pairLedBy(catalog, trackers[0]) : undefined,
    split: splitOf(chartType, trackers),
    chartType,
    size: sizes.find((size) => size === card.size) ?? sizes[0],
    period: suits ? period : null,
  };
}

export function shownCards(catalog: Catalog, showHidden: boolean): ShownCard[] {
  return living(catalog.records, 'card').flatMap((card) => showCard(catalog, card.id, card, showHidden) ?? []);
}

export const takesPeriod = ({ variant }: ShownCard): boolean => VARIANT_OPTIONS[variant].periods.length > 0;

/** Equal for cards that show the same thing, whatever their size and period. */
export const topicOf = ({ variant, chartType, checkin, split, trackers }: ShownCard): string =>
  [variant, chartType, checkin?.id, split?.by.id, ...trackers.map(({ id }) => id)].join(' ');
