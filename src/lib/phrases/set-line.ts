import { takeWhen, withClosingDay, type LogReading } from './log-line';
import { FIT, LEADING_VERB } from './log-names';
import type { LogContext } from './log-when';
import { findSetNames, holdsMoney } from './set-names';
import { readSetValues, type SetReading } from './set-values';

/**
 * The check-ins that a line logs to, in place of its `readings` as one entry. It must have several values for one, or
 * a value that no single tracker takes.
 */
export function readSetLine(line: string, context: LogContext, readings: readonly LogReading[]): SetReading[] {
  const valid = readings.filter(({ problem }) => !problem);
  const words = line.split(/\s+/).filter((word, place) => word && !(place === 0 && LEADING_VERB.test(word)));
  const withDates = { ...context, takeWhen: (rest: string[]) => takeWhen(rest, context) };

  const meant = findSetNames(context.catalog, words).flatMap((name) => {
    const { checkin, length, fit, lead } = name;
    if (length === 0 && valid.length > 0) return [];
    const set = readSetValues(checkin, words.slice(length).join(' '), withDates, lead);
    // An option may be the start of a note, as in "mood 4 work was hard", but after a price it is what that went on.
    const hasOption = Object.values(set.values).some(({ optionId }) => optionId !== null);
    const isPlain = set.note === null || (hasOption && holdsMoney(context.catalog, checkin));
    const countsOptions = isPlain || fit === FIT.whole || valid.length === 0;
    const size = Object.values(set.values).filter(({ value }) => countsOptions || value !== null).length;
    const isMeant = lead
      ? size > 1 && isPlain && !set.problem && valid.every(({ entry }) => entry.note !== null)
      : size > 1 || (size === 1 && fit === FIT.whole && valid.length === 0);
    return isMeant ? { name, set: withClosingDay(set, context) } : [];
  });
  const [best] = meant;
  return meant.flatMap(({ name, set }) => (name.length === best.name.length && name.fit === best.name.fit ? set : []));
}
