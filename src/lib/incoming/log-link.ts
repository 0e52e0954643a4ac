import { inputFor } from '@/lib/capture/draft';
import type { Tracker } from '@/lib/catalog';
import { cleanText, oneTapValue, valueForKind, valueProblem, type EntryValue } from '@/lib/entries/rules';
import { holdsText, isLoggable, kindOf } from '@/lib/kinds';
import { readValues } from '@/lib/phrases/log-values';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import { fold, MAX_NAME_LENGTH, nameKey, textProblem } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';

import { readLink, WRONG_SECRET } from './read-link';

const LONGEST_VALUE = 200;

interface Shared {
  note?: string;
  origin: Entry['origin'];
}

interface LinkPlan {
  /** The entry to log without asking. Set only if the link has the secret, a tracker and a valid value. */
  entry?: EntryValue & Shared & { trackerId: string };
  /** What Quick Log opens with otherwise. */
  prefill: Shared & { trackerId?: string; input?: string };
  problem?: Message;
}

/** By id or by whole name. Accents may be left out where only one tracker fits. */
function findTracker({ catalog }: FormatContext, named: string): Tracker | undefined {
  const key = nameKey(named);
  const exact = catalog.trackers.find(({ name, memberIds }) => memberIds.includes(named) || nameKey(name) === key);
  const close = catalog.trackers.filter(({ name }) => fold(name) === fold(key));
  return exact ?? (close.length === 1 ? close[0] : undefined);
}

/** An assistant hands over all that was said: the longest run of first words that names a tracker, then the value. */
function splitSpeech(said: string, format: FormatContext): [tracker: string, value: string | null] {
  const words = said.slice(0, MAX_NAME_LENGTH + 1).split(' ');
  const names = words.map((_, index) => words.slice(0, words.length - index).join(' '));
  const name = names.find((candidate) => findTracker(format, candidate)) ?? said;
  return [name, cleanText(said.slice(name.length))];
}

function readValue(tracker: Tracker, given: string | null, format: FormatContext): EntryValue | null {
  if (given === null) return oneTapValue(tracker);
  if (holdsText(tracker)) return valueForKind(tracker, { text: given });
  const values = given.length > LONGEST_VALUE ? [] : readValues(tracker, given.split(/\s+/), format);
  return values.length === 1 ? values[0] : null;
}

/** Decides what a link from outside may do. `secret` is this device's, or null where it has none. */
export function planLogLink(query: string, secret: string | null, format: FormatContext): LinkPlan {
  const { catalog, locale } = format;
  const link = readLink(query, secret, format);
  const { field, said } = link;
  const [named, given] = said ? splitSpeech(said, format) : [field('tracker'), field('value')];
  const shared: Shared = { note: field('note') ?? undefined, origin: 'voice' };

  const tracker = named === null ? undefined : findTracker(format, named);
  if (!tracker) {
    const name = named?.slice(0, MAX_NAME_LENGTH);
    const prefill = { ...shared, input: given ?? undefined };
    return name ? { prefill, problem: { key: 'incoming.problem.noTracker', params: { name } } } : { prefill };
  }
  const aimed = { ...shared, trackerId: tracker.id };
  if (!isLoggable(tracker)) return { prefill: aimed };

  const value = readValue(tracker, given, link.valueFormat);
  const refusal = value && valueProblem(catalog, tracker, value, locale);
  const typed = !kindOf(tracker).choices;
  const shown = value && (typed || !refusal) ? inputFor(tracker, value, { units: catalog.units, locale }) : undefined;
  const prefill = { ...aimed, input: given === null ? undefined : (shown ?? (typed ? given : undefined)) };

  if (!value && given !== null) return { prefill, problem: { key: 'incoming.problem.value' } };
  if (refusal) return { prefill, problem: refusal };
  if (link.secret === 'none') return { prefill };
  if (link.secret === 'wrong') return { prefill, problem: WRONG_SECRET };
  // An empty `value` is probably an unset script variable, so don't log the default.
  if (!value || (given === null && link.has('value'))) return { prefill };
  const problem = textProblem(field('note'));
  return problem ? { prefill, problem } : { prefill, entry: { ...value, ...aimed } };
}
