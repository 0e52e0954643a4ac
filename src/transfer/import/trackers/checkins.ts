import { greatest } from 'd3-array';

import { checkinsOf, trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { MOST_ITEMS } from '@/lib/checkins/rules';
import { countsMoney } from '@/lib/checkins/splits';
import { hasSetting, kindOf, takesAmounts } from '@/lib/kinds';
import { firstFew } from '@/lib/text/letters';
import { freeNameAmong, nameKey } from '@/lib/text/names';

import { digest } from '../digest';
import type { ImportContext, SeriesSet } from '../types';
import type { Target } from './targets';

/** Trackers whose rows can each be saved as one run of a check-in. */
export interface CheckinTarget {
  /** The id of the answer that switches it on or off. */
  id: string;
  set: SeriesSet;
  name: string;
  included: boolean;
  targets: Target[];
  /** The user's check-in that has these trackers. */
  existing?: Checkin;
  /** The two of them that read as one. */
  pair?: { notation: NonNullable<Checkin['pair']>['notation']; targets: Target[] };
}

/** An amount is split by the choice beside it, and fuel is read with its odometer. Other columns only share a date. */
function belongTogether(targets: readonly Target[]): boolean {
  const trackers = targets.map(({ tracker }) => tracker);
  const isMeasured = trackers.some((one) => !one.meter && (takesAmounts(one) || kindOf(one).scaleTop));
  return isMeasured && trackers.some((one) => one.meter || hasSetting(one, 'options'));
}

/** The pair that the file names, or else a weight with its reps. */
function pairAmong(targets: readonly Target[], { catalog, format }: ImportContext): CheckinTarget['pair'] {
  const halves = [0, 1].flatMap((place) => targets.find(({ profile }) => profile.series.half?.place === place) ?? []);
  if (halves.length === 2) return { notation: halves[0].profile.series.half!.notation, targets: halves };
  const weights = targets.filter(({ tracker }) => catalog.units.get(tracker.unitId)?.category === 'mass');
  const reps = targets.filter(({ tracker }) => tracker.unitId === 'rep' && /^rep/i.test(tracker.name));
  const isLift = format !== 'notchbook' && weights.length === 1 && reps.length === 1;
  return isLift ? { notation: 'times', targets: [...weights, ...reps] } : undefined;
}

function existingFor(
  set: SeriesSet,
  targets: readonly Target[],
  { catalog, format }: ImportContext,
): Checkin | undefined {
  const checkins = checkinsOf(catalog).filter(
    ({ name }) => format !== 'notchbook' || nameKey(name) === nameKey(set.name),
  );
  const shared = (checkin: Checkin): number =>
    trackersOf(catalog, checkin).filter((tracker) => targets.some((target) => target.tracker === tracker)).length;
  const best = greatest(checkins, shared);
  return best && shared(best) >= Math.max(Math.min(2, targets.length), targets.length / 2) ? best : undefined;
}

/** A purchase is logged as its price and then its category, whatever the order of the columns. */
function putPriceFirst(targets: Target[], { catalog }: ImportContext): void {
  const rank = ({ tracker }: Target): number =>
    countsMoney(catalog, tracker) ? 2 : Number(/categor/i.test(tracker.name));
  const amounts = targets.filter(({ tracker }) => takesAmounts(tracker));
  if (amounts.length === 1 && countsMoney(catalog, amounts[0].tracker)) targets.sort((a, b) => rank(b) - rank(a));
}

export function chooseCheckins(all: readonly Target[], context: ImportContext): CheckinTarget[] {
  const sets = new Map(all.flatMap(({ profile }) => [...profile.sets]));
  const named: { name: string }[] = [...checkinsOf(context.catalog)];
  return [...sets.values()].flatMap((set) => {
    const targets = all.filter(({ included, profile }) => included && profile.sets.has(set.id));
    if (targets.length < (context.format === 'notchbook' ? 1 : 2) || targets.length > MOST_ITEMS) return [];
    if (context.format !== 'notchbook') putPriceFirst(targets, context);
    const id = `checkin ${digest(set.id)}`;
    const existing = existingFor(set, targets, context);
    const pair = pairAmong(
      targets.filter(({ tracker }) => takesAmounts(tracker)),
      context,
    );
    const answer = context.questions.answers[id];
    const included = answer ? answer === 'on' : Boolean(set.certain || existing || pair) || belongTogether(targets);
    const name =
      existing?.name ??
      freeNameAmong(
        set.name ||
          firstFew(
            targets.map(({ tracker }) => tracker.name),
            3,
          ),
        named,
      );
    named.push({ name });
    return { id, set, name, included, targets, existing, pair };
  });
}
