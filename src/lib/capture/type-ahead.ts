import { fold } from '@/lib/text/names';

interface Typing {
  /** The keys that led to this choice. */
  typed: string;
  index: number;
}

/** The choice after one more key. It goes on with the word if it can, and otherwise starts the next label. */
export function typeAhead(labels: readonly string[], sofar: Typing, key: string): Typing | null {
  const search = (typed: string, from: number): Typing | null => {
    const matches = labels.flatMap((label, index) => (fold(label).startsWith(fold(typed)) ? [{ typed, index }] : []));
    return matches.find(({ index }) => index >= from) ?? matches.at(0) ?? null;
  };
  const continued = sofar.typed === '' ? null : search(sofar.typed + key, sofar.index);
  // Only the same key again moves on, so that "1" is one star before it is ten.
  return continued ?? search(key, sofar.typed === key ? sofar.index + 1 : 0);
}
