import { sum } from 'd3-array';

import type { DecimalMark } from '@/lib/numbers/read';
import type { Locale } from '@/lib/text/locale';

import type { DayOrder } from './dates';
import type { Evidence, Profile } from './survey';
import type { ImportFile } from './types';

export interface Settled<Way extends string> {
  way: Way;
  /** A cell that the rest of the file doesn't explain. The user is asked about it. */
  doubtful?: string;
}

function settle<Way extends string>({ votes, doubtful }: Evidence<Way>, likely: Way, answer?: Way): Settled<Way> {
  const seen = (Object.keys(votes) as Way[]).filter((way) => votes[way] > 0);
  const way = seen.find((other) => votes[other] > votes[likely]) ?? likely;
  return seen.length === 1 || !doubtful ? { way } : { way: answer ?? way, doubtful };
}

export function settleDayOrder(evidence: Evidence<DayOrder>, locale: Locale, answer?: DayOrder): Settled<DayOrder> {
  const withPoints = /^\d+\./.test(evidence.doubtful ?? '');
  return settle(evidence, withPoints || locale.dateOrder === 'dmy' ? 'dmy' : 'mdy', answer);
}

/** One mark for the whole file, from the cells of these trackers. */
export function settleMark(
  profiles: readonly Profile[],
  { format, likelyMark }: ImportFile,
  locale: Locale,
  answer?: DecimalMark,
): Settled<DecimalMark> {
  const votesFor = (mark: DecimalMark): number => sum(profiles, ({ marks }) => marks.votes[mark]);
  const votes = { '.': votesFor('.'), ',': votesFor(',') };
  const doubtful = profiles.find(({ marks }) => marks.doubtful)?.marks.doubtful;
  // Apps write no thousands marks.
  if (doubtful && format !== 'long' && format !== 'wide') votes[doubtful.includes(',') ? ',' : '.']++;
  return settle({ votes, doubtful }, likelyMark ?? locale.decimalMark, answer);
}
