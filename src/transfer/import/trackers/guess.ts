import { hasSetting, kindOf, takesAmounts } from '@/lib/kinds';
import { STARS } from '@/lib/kinds/rating';
import { plainLine, readTrackerLine, type TrackerLine } from '@/lib/phrases/tracker-line';
import { readingsOf } from '@/lib/phrases/tracker-readings';
import { MAX_NAME_LENGTH } from '@/lib/text/names';
import { guessFrom, type Guess } from '@/lib/topics/guess';
import { categoryOf, isYesNo, type Metric, type NameContext } from '@/lib/topics/metrics';
import { OPTIONS } from '@/lib/trackers/rules';

import { digest } from '../digest';
import { MAX_OPTIONS } from '../limits';
import { bareKey, headerKey, NAMES } from '../tables/headers';
import type { ImportKind } from '../types';
import { filledCells, holdsNumbers, type Profile } from './profile';

/** One of the file's trackers, with what the editor makes of its name. */
export interface NamedSeries {
  /** Stands for its name in the ids of questions. */
  id: string;
  profile: Profile;
  line: TrackerLine;
  guess: Guess;
  /** The ways to track it, best first, and those of them that are numbers. */
  metrics: Metric[];
  amounts: Metric[];
}

export function readName(profile: Profile, context: NameContext): NamedSeries {
  const { name, describes } = profile.series;
  const whole = readTrackerLine(name, context);
  const { kind, goal, usual, meter } = whole.understood;
  // A header that seems to list options or a goal is only a name: "Sleep (nap, night)".
  const isReliable = describes && !kind?.options && !goal && usual === undefined;
  const line = isReliable ? whole : { ...plainLine(name), understood: { meter } };
  const isMoney = NAMES.ledger.test(headerKey(name)) && profile.numbers.some(({ digits }) => /[.,]\d\d$/.test(digits));
  const guess = guessFrom(isMoney ? 'Cost' : line.name, context);
  const metrics = [...(isMoney ? [] : readingsOf(name, context)).map(({ metric }) => metric), ...guess.metrics];
  // For a name that it doesn't know, the editor offers what fits anything. Only a unit made from the name is useful.
  const isTelling = ({ unit }: Metric): boolean =>
    guess.look
      ? unit.unitId !== 'time' || metrics[0].unit.unitId === 'time'
      : categoryOf(unit, context.catalog) === 'custom';
  return { id: digest(name), profile, line, guess, metrics, amounts: metrics.filter(takesAmounts).filter(isTelling) };
}

/** Texts this short are options even where few of them repeat. */
const SHORT_LABEL = 16;
/** A column with fewer zeros and ones than this could be a count, so only its name can make it a yes/no. */
const FEWEST_FLAGS = 7;

export const namesACategory = ({ line, metrics }: NamedSeries): boolean =>
  NAMES.category.test(bareKey(line.name)) || hasSetting(metrics[0], 'options');

function holdsFlags({ profile, line, guess, metrics }: NamedSeries): boolean {
  const { series, zeros, ones, units } = profile;
  const filled = filledCells(profile);
  if (filled === 0 || zeros + ones !== filled || units.size > 0 || line.understood.unit) return false;
  const isTicked = isYesNo(metrics[0]) && Boolean(guess.look || guess.isAction || line.understood.kind);
  return series.isHabit || isTicked || (zeros > 0 && ones > 0 && filled >= FEWEST_FLAGS);
}

function holdsOptions(named: NamedSeries): boolean {
  const { texts, longestText } = named.profile;
  const usesOfEach = filledCells(named.profile) / texts.size;
  if (longestText > MAX_NAME_LENGTH || texts.size > MAX_OPTIONS) return false;
  if (namesACategory(named)) return true;
  if (texts.size > OPTIONS.most) return usesOfEach >= 4;
  const areWords = longestText <= SHORT_LABEL && ![...texts.keys()].some((text) => /^\d/.test(text));
  return texts.size >= OPTIONS.fewest && (usesOfEach >= 2 || areWords);
}

/** The kind that the cells show. Where they could be of two, as 1 to 5 can, the name decides. */
export function guessKind(named: NamedSeries): ImportKind {
  const { profile, metrics } = named;
  const { series, shapes, zeros, ones } = profile;
  if (series.kind) return series.kind;
  const filled = filledCells(profile);
  const areMost = (count: number): boolean => count > 0 && count * 2 >= filled;
  // A third answer that keeps coming up, like "maybe", makes it a choice.
  if (holdsFlags(named) || (shapes.yesno > 0 && shapes.yesno + zeros + ones >= 0.75 * filled)) return 'yesno';
  if (areMost(shapes.rating)) return 'rating';
  if (areMost(shapes.time)) return 'time';
  if (!holdsNumbers(profile)) return areMost(shapes.color) ? 'color' : holdsOptions(named) ? 'choice' : 'note';
  const fitsStars =
    !profile.hasFractions && profile.units.size === 0 && profile.least >= 1 && profile.most <= STARS.most;
  return fitsStars && kindOf(metrics[0]).scaleTop ? 'rating' : 'number';
}
