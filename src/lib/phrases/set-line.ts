import { trackersOf } from '@/lib/checkins/checkins';

import { takeWhen, withClosingDay, type LogReading } from './log-line';
import { FIT, LEADING_VERB } from './log-names';
import type { LogContext } from './log-when';
import { findSetNames, holdsMoney, type SetName } from './set-names';
import { readSetValues, type SetReading } from './set-values';

const hasOption = ({ values }: SetReading): boolean => Object.values(values).some(({ optionId }) => optionId !== null);

/** What the words log to a check-in that they name, if that is what they mean rather than one of the `single` entries. */
function readNamedSet(
  { checkin, length, fit, lead, isAlsoOption }: SetName,
  words: readonly string[],
  context: LogContext,
  single: readonly LogReading[],
): SetReading | undefined {
  const withDates = { ...context, takeWhen: (rest: string[]) => takeWhen(rest, context) };
  const read = (part: string[]): SetReading => readSetValues(checkin, part.join(' '), withDates, lead);
  const members = trackersOf(context.catalog, checkin);
  // "home 3" is for Home office, if there is such a tracker. Only the check-in's own trackers give way to an option.
  const hasRival = single.some(({ tracker }) => !members.includes(tracker));
  if (length === 0 && hasRival) return undefined;
  const set = read(words.slice(length));
  const takesOption = isAlsoOption && !hasRival && !hasOption(set);
  if (takesOption) set.values = { ...read(words.slice(0, length)).values, ...set.values };

  // An option may be the start of a note, as in "mood 4 work was hard", but after a price it is what that went on.
  const isPlain = set.note === null || (hasOption(set) && holdsMoney(context.catalog, checkin));
  const countsOptions = isPlain || fit === FIT.whole || single.length === 0;
  const size = Object.values(set.values).filter(({ value }) => countsOptions || value !== null).length;
  const isMeant = lead
    ? size > 1 && isPlain && !set.problem && (takesOption || single.every(({ entry }) => entry.note !== null))
    : size > 1 || (size === 1 && fit === FIT.whole && single.length === 0);
  return isMeant ? withClosingDay(set, context) : undefined;
}

/**
 * The check-ins that a line logs to, in place of its `readings` as one entry. It must have several values for one, or
 * a value that no single tracker takes.
 */
export function readSetLine(line: string, context: LogContext, readings: readonly LogReading[]): SetReading[] {
  const valid = readings.filter(({ problem }) => !problem);
  const words = line.split(/\s+/).filter((word, place) => word && !(place === 0 && LEADING_VERB.test(word)));
  const meant = findSetNames(context.catalog, words).flatMap((name) => {
    const set = readNamedSet(name, words, context, valid);
    return set ? { name, set } : [];
  });
  const [best] = meant;
  return meant.flatMap(({ name, set }) => (name.length === best.name.length && name.fit === best.name.fit ? set : []));
}
