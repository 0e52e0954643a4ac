import type { Catalog, Pair, Tracker } from '@/lib/catalog';
import { entryParts, NO_NUMBER, type LoggedValue } from '@/lib/entries/describe';
import type { FormatContext } from '@/lib/text/format-context';
import { joinParts, type ValueParts } from '@/lib/units/format';

export const pairIn = ({ pairs }: Catalog, checkinId: string): Pair | undefined =>
  pairs.find((pair) => pair.checkinId === checkinId);

/** The pair that a tracker is shown in. While only one of the two is hidden, each stands alone. */
export const pairOf = ({ pairs }: Catalog, { id }: Pick<Tracker, 'id'>): Pair | undefined =>
  pairs.find(({ first, second }) => (first.id === id || second.id === id) && first.hidden === second.hidden);

/** In lists, cards and charts, a pair's first tracker stands for both. */
export function pairLedBy(catalog: Catalog, tracker: Pick<Tracker, 'id'>): Pair | undefined {
  const pair = pairOf(catalog, tracker);
  return pair?.first.id === tracker.id ? pair : undefined;
}

/** The tracker, or both of its pair. */
export function withPartner(catalog: Catalog, tracker: Tracker): Tracker[] {
  const pair = pairOf(catalog, tracker);
  return pair ? [pair.first, pair.second] : [tracker];
}

/** "Blood pressure" for Systolic, and any other tracker's own name. */
export const listedName = (catalog: Catalog, tracker: Pick<Tracker, 'id' | 'name'>): string =>
  (pairLedBy(catalog, tracker) ?? tracker).name;

/** False for a pair's second tracker, unless it alone is pinned. */
export function hasOwnRow(catalog: Catalog, tracker: Tracker): boolean {
  const pair = pairOf(catalog, tracker);
  return pair?.second.id !== tracker.id || (tracker.pinned && !pair.first.pinned);
}

/** "128/82" and "mmHg", or "60 kg × 8". */
export const joinPair = ({ notation }: Pick<Pair, 'notation'>, first: ValueParts, second: ValueParts): ValueParts =>
  notation === 'over'
    ? { figure: `${first.figure}/${second.figure}`, unit: first.unit || second.unit }
    : { figure: `${joinParts(first)} × ${second.figure}`, unit: '' };

type Half = LoggedValue | null | undefined;

/** What a pair's two entries say. A missing one is a dash. */
export function pairParts(format: FormatContext, pair: Pair, first: Half, second: Half): ValueParts {
  const partsOf = (tracker: Tracker, half: Half): ValueParts => (half ? entryParts(format, tracker, half) : NO_NUMBER);
  return joinPair(pair, partsOf(pair.first, first), partsOf(pair.second, second));
}
