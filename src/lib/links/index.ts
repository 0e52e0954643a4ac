import { least } from 'd3-array';

import type { Tracker } from '@/lib/catalog';

import { contrastOf, type Contrast } from './contrast';
import { isLink, judgeLink, type Activity, type LinkVerdict } from './judge';
import type { Thing, Variable } from './variables';

export interface JudgedLink extends LinkVerdict {
  factor: Thing;
  outcome: Thing;
}

/** A link without its days. */
export interface ListedLink extends Omit<JudgedLink, 'pairs'> {
  contrast: Contrast | null;
}

/** What goes with a tracker. */
export interface LinkList {
  /** On how many days it has a value. */
  days: number;
  /** The strongest first. */
  links: ListedLink[];
  unlinked: Tracker[];
  /** For each tracker that can't be judged yet, the comparison that is nearest to it. */
  tooEarly: ListedLink[];
}

const thingOf = ({ tracker, pick }: Thing): Thing => ({ tracker, pick });

/** Each variable of one tracker against each of another's, on the same day and the next. */
export function judgeAll(
  activity: Activity,
  factors: readonly Variable[],
  outcomes: readonly Variable[],
  comparisons: number,
): JudgedLink[] {
  return outcomes.flatMap((outcome) =>
    factors.flatMap((factor) =>
      judgeLink({ activity, factor, outcome, comparisons }).map((verdict) => ({
        ...verdict,
        factor: thingOf(factor),
        outcome: thingOf(outcome),
      })),
    ),
  );
}

type Ranked = Pick<LinkVerdict, 'correlation'>;

const sizeOf = ({ correlation }: Ranked): number => Math.round(1e6 * Math.abs(correlation));
const byStrength = (a: Ranked, b: Ranked): number => sizeOf(b) - sizeOf(a) || b.correlation - a.correlation;

/** The links between two trackers, the strongest first. Of two options that only mirror each other, one is enough. */
export function linksAmong(judged: readonly JudgedLink[]): JudgedLink[] {
  const links = judged.filter(isLink).sort(byStrength);
  return links.filter(
    (link, index) => index === 0 || link.lag !== links[index - 1].lag || sizeOf(link) !== sizeOf(links[index - 1]),
  );
}

/** What to say of two trackers: their strongest link, or else that there is none, or else what is still lacking. */
export const leadingLink = (judged: readonly JudgedLink[]): JudgedLink | undefined =>
  linksAmong(judged).at(0) ?? least(judged, ({ lacks, pValue }) => (lacks ? 1 + lacks.days : pValue));

const listed = ({ pairs, ...link }: JudgedLink): ListedLink => ({
  ...link,
  contrast: isLink(link) ? contrastOf({ ...link, pairs }) : null,
});

/** `judged` has the comparisons of each other tracker. */
export function listLinks(days: number, judged: readonly JudgedLink[][]): LinkList {
  const leading = judged.flatMap((own) => leadingLink(own) ?? []);
  return {
    days,
    links: judged.flatMap(linksAmong).sort(byStrength).map(listed),
    unlinked: leading.filter(({ strength }) => strength === 'none').map(({ factor }) => factor.tracker),
    tooEarly: leading
      .filter(({ lacks }) => lacks)
      .map(listed)
      .sort((a, b) => a.lacks!.days - b.lacks!.days),
  };
}
