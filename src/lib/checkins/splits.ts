import type { Catalog, Tracker } from '@/lib/catalog';
import { pickColor, pickName } from '@/lib/charts/picks';
import { hasSetting, isLoggable, measureOf, scaleTopOf, takesAmounts } from '@/lib/kinds';
import type { Bucket } from '@/lib/stats/totals';
import type { Translate } from '@/lib/text/problem';
import type { Theme } from '@/lib/theme/palette';

import { entryFor, trackersOf, type PastCheckin } from './checkins';

/** An amount divided by the choice that was logged with it. */
export interface Split {
  amount: Tracker;
  by: Tracker;
  /** Keeps only this pick. */
  only?: string;
}

/** The amounts that share one pick: an option's id, `YES`, `NO` or `UNANSWERED`. */
export interface SplitPart {
  pick: string;
  buckets: Bucket[];
}

export const YES = 'yes';
export const NO = 'no';
export const UNANSWERED = '';

const offersOptions = (tracker: Tracker): boolean => hasSetting(tracker, 'options');

/** A meter's rise belongs to the time before its reading, and so to no choice. */
export const canBeSplit = (tracker: Tracker): boolean =>
  (takesAmounts(tracker) && !tracker.meter) || scaleTopOf(tracker) !== undefined;

export const canSplit = (tracker: Tracker): boolean => offersOptions(tracker) || measureOf(tracker) === 'yes';

/** Every split among trackers that are logged together. Choices come before yes/no answers. */
export function splitsAmong(trackers: readonly Tracker[]): Split[] {
  const choices = trackers.filter(canSplit).sort((a, b) => Number(offersOptions(b)) - Number(offersOptions(a)));
  return choices.flatMap((by) => trackers.filter(canBeSplit).map((amount) => ({ amount, by })));
}

/** The splits that a tracker takes part in, with no hidden tracker on the other side. */
export function splitsOf(catalog: Catalog, { id }: Pick<Tracker, 'id'>): Split[] {
  return catalog.checkins
    .flatMap((checkin) => splitsAmong(trackersOf(catalog, checkin).filter((one) => one.id === id || !one.hidden)))
    .filter(({ amount, by }) => amount.id === id || by.id === id)
    .filter(({ amount, by }, place, all) => all.findIndex((one) => one.amount === amount && one.by === by) === place);
}

export const countsMoney = ({ units }: Catalog, tracker: Tracker): boolean =>
  isLoggable(tracker) && units.get(tracker.unitId)?.category === 'money';

/** For a category of spending, the split of that spending. How often each category came up would mislead. */
export const moneySplitBy = (catalog: Catalog, tracker: Tracker): Split | undefined =>
  offersOptions(tracker) ? splitsOf(catalog, tracker).find(({ amount }) => countsMoney(catalog, amount)) : undefined;

/** An option that is logged with an amount, as one run of a check-in. */
export interface PickedCategory {
  checkinId: string;
  trackerId: string;
  optionId: string;
}

/** For an amount of money that is its check-in's only one, the choice that says what it went on. */
export function categoryFor(catalog: Catalog, tracker: Tracker): { checkinId: string; by: Tracker } | undefined {
  for (const checkin of countsMoney(catalog, tracker) ? catalog.checkins : []) {
    const members = trackersOf(catalog, checkin).filter(isLoggable);
    const [amount, another] = members.filter(takesAmounts);
    const by = members.find((one) => offersOptions(one) && !one.hidden);
    if (by && amount?.id === tracker.id && !another) return { checkinId: checkin.id, by };
  }
  return undefined;
}

/** How many past check-ins `usualSplit` is given. */
export const RECENT_CHECKINS = 20;

/** The first split by options whose two sides are mostly filled in together, as a feed and a diaper are not. */
export function usualSplit(splits: readonly Split[], pastCheckins: readonly PastCheckin[]): Split | undefined {
  return splits.find(({ amount, by }) => {
    const chosen = pastCheckins.filter(({ entries }) => entryFor(entries, by));
    return offersOptions(by) && chosen.filter(({ entries }) => entryFor(entries, amount)).length > chosen.length / 2;
  });
}

export function partName(t: Translate, { by }: Split, pick: string): string {
  if (pick === UNANSWERED) return t('sets.split.unanswered');
  return offersOptions(by) ? pickName(t, by, pick) : t(pick === YES ? 'common.yes' : 'common.no');
}

export function partColor(theme: Theme, { by }: Split, pick: string): string {
  if (pick === UNANSWERED) return theme.strongLine;
  return pick === NO ? theme.fieldLine : pickColor(theme, by, pick);
}
