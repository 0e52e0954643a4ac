import { range } from 'd3-array';

import { isLink, judgeLink } from '@/lib/links/judge';

/** The links of the first tracker with the others, or with the first few of them. */
function linksIn(trackers, most = Infinity) {
  const trackersLogged = trackers[0].entries.map(
    (_, day) => trackers.filter(({ entries }) => entries[day] !== null).length,
  );
  const [outcome, ...factors] = trackers.map(({ entries, blankIsNone = false }) => ({
    blankIsNone,
    logged: entries.map((value) => value !== null),
    values: entries.map((value, day) => value ?? (blankIsNone && trackersLogged[day] > 0 ? 0 : null)),
  }));
  const activity = { from: 20_000, trackersLogged };
  return factors
    .slice(0, most)
    .flatMap((factor) => judgeLink({ activity, factor, outcome, comparisons: factors.length }).filter(isLink));
}

const shareOf = (first, count, test) => range(first, first + count).filter(test).length / count;

/** The share of years of unrelated trackers that show any link. */
export const falseLinkRate = (year, first, count) => shareOf(first, count, (seed) => linksIn(year(seed)).length > 0);

/** The share of years in which a same-day correlation of 0.4 is found. */
export const power = (year, first, count) =>
  shareOf(first, count, (seed) =>
    linksIn(year(seed, 0.4), 1).some(({ lag, correlation }) => lag === 0 && correlation > 0),
  );
