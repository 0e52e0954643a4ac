import { fold } from '@/lib/text/names';

interface Typing {
  /** The keys that led to this choice. */
  typed: string;
  index: number;
}

/** Extends the typed prefix if a label still matches, and otherwise starts a new search with this key. */
export function typeAhead(labels: readonly string[], sofar: Typing, key: string): Typing | null {
  const search = (typed: string, from: number): Typing | null => {
    const matches = labels.flatMap((label, index) => (fold(label).startsWith(fold(typed)) ? [{ typed, index }] : []));
    return matches.find(({ index }) => index >= from) ?? matches.at(0) ?? null;
  };
  const continued = sofar.typed === '' ? null : search(sofar.typed + key, sofar.index);
  // Only repeating a key moves to the next match, so the first "1" picks 1 star and not 10.
  return continued ?? search(key, sofar.typed === key ? sofar.index + 1 : 0);
}
