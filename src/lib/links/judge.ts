import { median } from 'd3-array';

import { associationOf, type Association, type Pairs } from '@/lib/stats/association';
import type { Day } from '@/lib/time/days';

/** One number for each of the days that are compared. */
export interface DailySeries {
  /** Null where nothing is known. A blank day that means "none" is 0. */
  values: (number | null)[];
  /** Whether the day has an entry. */
  logged: boolean[];
  blankIsNone: boolean;
}

/** The days that are compared. */
export interface Activity {
  from: Day;
  /** How many trackers the user logged on each. */
  trackersLogged: number[];
}

/** Days from the factor to the outcome. */
export type Lag = 0 | 1;

export interface LinkVerdict extends Association {
  strength: 'clear' | 'likely' | 'none' | 'tooEarly';
  lag: Lag;
  /** By the factor's days, with the factor as x. */
  pairs: Pairs;
  /** The link is between the amounts on days when both were logged, and blank days are left out. */
  loggedOnly: boolean;
  /** While it is too early: how many more paired days it takes, or days on which one side isn't at its `usual` value. */
  lacks?: { days: number; unusual?: 'factor' | 'outcome'; usual?: number };
}

export const FEWEST_DAYS = 21;
const FEWEST_UNUSUAL_DAYS = 5;
/** The chance that any of the things compared shows a link of this strength although none has one. */
const FALSE_LINK_RATE = { likely: 0.025, clear: 0.001 };
const WEAKEST_CORRELATION = 0.1;

export const isLink = ({ strength }: Pick<LinkVerdict, 'strength'>): boolean =>
  strength === 'clear' || strength === 'likely';

interface Question {
  activity: Activity;
  factor: DailySeries;
  outcome: DailySeries;
  /** How many pairs of things are being compared, this one included. */
  comparisons: number;
}

type DayTest = (index: number) => boolean;

const countOf = <Item>(items: readonly Item[], test: (item: Item) => boolean): number =>
  items.reduce((count, item) => count + Number(test(item)), 0);

/**
 * A blank counts as "none" only on days when something was logged. If either of two such trackers could vouch for the
 * day, the days with neither would go missing and the two would seem to avoid each other. So the rarer one can't.
 */
function fairDays({ activity, factor, outcome }: Question): DayTest {
  if (!factor.blankIsNone || !outcome.blankIsNone) return () => true;
  const rarer = countOf(factor.logged, Boolean) < countOf(outcome.logged, Boolean) ? factor : outcome;
  return (index) => activity.trackersLogged[index] > Number(rarer.logged[index]);
}

function pairsOf({ activity, factor, outcome }: Question, lag: Lag, counts: DayTest): Pairs {
  const pairs: Pairs = { days: [], xs: [], ys: [] };
  for (let index = 0; index + lag < factor.values.length; index++) {
    const x = factor.values[index];
    const y = outcome.values[index + lag];
    if (x === null || y === null || !counts(index)) continue;
    pairs.days.push(activity.from + index);
    pairs.xs.push(x);
    pairs.ys.push(y);
  }
  return pairs;
}

/** If fewer than five values differ from the usual one, then the usual one is among the first five. */
const unusualDays = (values: readonly number[]): number =>
  Math.min(...values.slice(0, FEWEST_UNUSUAL_DAYS).map((usual) => countOf(values, (value) => value !== usual)));

function lackOf({ days, xs, ys }: Pairs): LinkVerdict['lacks'] {
  if (days.length < FEWEST_DAYS) return { days: FEWEST_DAYS - days.length };
  const [ofFactor, ofOutcome] = [xs, ys].map((values) => FEWEST_UNUSUAL_DAYS - unusualDays(values));
  if (ofOutcome > 0) return { days: ofOutcome, unusual: 'outcome', usual: median(ys) };
  return ofFactor > 0 ? { days: ofFactor, unusual: 'factor', usual: median(xs) } : undefined;
}

function strengthOf({ correlation, pValue }: Association, tests: number): LinkVerdict['strength'] {
  if (Math.abs(correlation) < WEAKEST_CORRELATION) return 'none';
  return (['clear', 'likely'] as const).find((strength) => pValue * tests <= FALSE_LINK_RATE[strength]) ?? 'none';
}

/** A forgotten day of steps reads as none and can drown a real link, so the logged days alone get a second test. */
function judgeLag(question: Question, lag: Lag, isFair: DayTest): LinkVerdict {
  const { factor, outcome, comparisons } = question;
  const all = pairsOf(question, lag, (index) => isFair(index) && isFair(index + lag));
  const lacks = lackOf(all);
  if (lacks)
    return { strength: 'tooEarly', lag, pairs: all, loggedOnly: false, lacks, correlation: 0, slope: 0, pValue: 1 };

  const logged = pairsOf(question, lag, (index) => factor.logged[index] && outcome.logged[index + lag]);
  const samples = logged.days.length < all.days.length && !lackOf(logged) ? [all, logged] : [all];
  const verdicts = samples.map((pairs): LinkVerdict => {
    const association = associationOf(pairs);
    const strength = strengthOf(association, 2 * comparisons * samples.length);
    return { ...association, strength, lag, pairs, loggedOnly: pairs !== all };
  });
  return verdicts.find(isLink) ?? verdicts[0];
}

/** Whether a link is still there once the factor's value on the other day is allowed for. */
function standsAlone(question: Question, { lag, pairs, correlation }: LinkVerdict, stronger: LinkVerdict): boolean {
  const others = new Map(stronger.pairs.days.map((day, index) => [day + stronger.lag - lag, stronger.pairs.xs[index]]));
  const shared = new Set(pairs.days.filter((day) => others.has(day)));
  const both = pairsOf(question, lag, (index) => shared.has(question.activity.from + index));
  if (lackOf(both)) return false;
  const control = both.days.map((day) => others.get(day)!);
  const association = associationOf(both, control);
  return association.correlation * correlation > 0 && strengthOf(association, 2 * question.comparisons) !== 'none';
}

/** Whether an outcome goes with a factor on the same day, and on the next. Every screen that names a link asks this. */
export function judgeLink(question: Question): [sameDay: LinkVerdict, nextDay: LinkVerdict] {
  const isFair = fairDays(question);
  const verdicts: [LinkVerdict, LinkVerdict] = [judgeLag(question, 0, isFair), judgeLag(question, 1, isFair)];
  const [stronger, weaker] = [...verdicts].sort((a, b) => Math.abs(b.correlation) - Math.abs(a.correlation));
  // Days resemble their neighbours, so a link on one day casts a shadow on the other.
  if (verdicts.every(isLink) && !standsAlone(question, weaker, stronger)) weaker.strength = 'none';
  return verdicts;
}
