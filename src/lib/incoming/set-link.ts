import { inputFor } from '@/lib/capture/draft';
import { findCheckin, trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { FIT } from '@/lib/phrases/log-names';
import { findSetNames } from '@/lib/phrases/set-names';
import { readWholeSet, type SetReading } from '@/lib/phrases/set-values';
import type { FormatContext } from '@/lib/text/format-context';
import { textProblem } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';

import { readLink, WRONG_SECRET } from './read-link';

const LONGEST_LINE = 300;

export interface SetLinkPlan {
  checkin: Checkin;
  /** What to log without asking. Set only if the link has the secret and valid values. */
  set?: SetReading;
  /** What the form opens with otherwise, by tracker id. */
  inputs: Record<string, string>;
  note?: string;
  problem?: Message;
}

/** The input of each filled field, by tracker id. */
export const formInputsOf = (
  { catalog, locale }: FormatContext,
  { checkin, values }: SetReading,
): Record<string, string> =>
  Object.fromEntries(
    trackersOf(catalog, checkin)
      .filter(({ id }) => id in values)
      .map((tracker) => [tracker.id, inputFor(tracker, values[tracker.id], { units: catalog.units, locale })]),
  );

/** Decides what a link may do to a check-in. `namesTracker` leaves a single value to the tracker of that name. */
export function planSetLink(
  query: string,
  secret: string | null,
  format: FormatContext,
  namesTracker: boolean,
): SetLinkPlan | undefined {
  const link = readLink(query, secret, format);
  const { field, said } = link;
  const words = (said ?? field('tracker') ?? '').slice(0, LONGEST_LINE).split(/\s+/);
  const byId = findCheckin(format.catalog, field('tracker'));
  const [name, rival] = byId
    ? [{ checkin: byId, length: 1, fit: FIT.whole }]
    : findSetNames(format.catalog, words).filter(({ length }) => said || length === words.length);
  if (!name || (rival?.length === name.length && rival.fit === name.fit)) return undefined;

  const { checkin } = name;
  const given = said ? words.slice(name.length).join(' ') : (field('value') ?? '').slice(0, LONGEST_LINE);
  const reading = readWholeSet(checkin, given, link.valueFormat);
  if (Object.keys(reading.values).length < 2 && (namesTracker || name.fit !== FIT.whole)) return undefined;

  const note = field('note');
  const plan = { checkin, inputs: formInputsOf(format, reading), note: note ?? reading.note ?? undefined };
  const problem = given ? (reading.problem ?? textProblem(note)) : undefined;
  if (problem || !given || link.secret === 'none') return { ...plan, problem };
  if (link.secret === 'wrong') return { ...plan, problem: WRONG_SECRET };
  return { ...plan, set: { ...reading, note } };
}
