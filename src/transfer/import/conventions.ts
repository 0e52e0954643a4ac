import { sum } from 'd3-array';

import type { DecimalMark } from '@/lib/numbers/read';
import type { Locale } from '@/lib/text/locale';

import type { DayOrder } from './dates';
import type { Evidence, Profile } from './survey';
import type { ImportFile } from './types';

export interface Convention<Way extends string> {
  way: Way;
  /** A cell that the rest of the file doesn't explain. The user is asked about it. */
  ambiguous?: string;
}

function settle<Way extends string>({ votes, ambiguous }: Evidence<Way>, likely: Way, answer?: Way): Convention<Way> {
  const seen = (Object.keys(votes) as Way[]).filter((way) => votes[way] > 0);
  const way = seen.find((other) => votes[other] > votes[likely]) ?? likely;
  return seen.length === 1 || !ambiguous ? { way } : { way: answer ?? way, ambiguous };
}

export function settleDayOrder(evidence: Evidence<DayOrder>, locale: Locale, answer?: DayOrder): Convention<DayOrder> {
  const withPoints = /^\d+\./.test(evidence.ambiguous ?? '');
  return settle(evidence, withPoints || locale.dateOrder === 'dmy' ? 'dmy' : 'mdy', answer);
}

/** One mark for the whole file, from the cells of these trackers. */
export function settleMark(
  profiles: readonly Profile[],
  { format, likelyMark }: ImportFile,
  locale: Locale,
  answer?: DecimalMark,
): Convention<DecimalMark> {
  const votesFor = (mark: DecimalMark): number => sum(profiles, ({ marks }) => marks.votes[mark]);
  const votes = { '.': votesFor('.'), ',': votesFor(',') };
  const ambiguous = profiles.find(({ marks }) => marks.ambiguous)?.marks.ambiguous;
  // Apps write no thousands marks.
  if (ambiguous && format !== 'long' && format !== 'wide') votes[ambiguous.includes(',') ? ',' : '.']++;
  return settle({ votes, ambiguous }, likelyMark ?? locale.decimalMark, answer);
}
