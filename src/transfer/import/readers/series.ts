import { asTyped, bracketedIn, looseKey } from '../cells/cells';
import { typedName } from '../tables/names';
import type { Series } from '../types';

/** Works something out once for each key, since a file repeats a few names very many times. */
export function memoized<Key, Result>(workOut: (key: Key) => Result): (key: Key) => Result {
  const known = new Map<Key, Result>();
  return (key) => known.get(key) ?? known.set(key, workOut(key)).get(key)!;
}

/** A tracker whose name stands in a cell. */
export function typedSeries(text: string): Series {
  const typed = typedName(asTyped(text));
  return { ...typed, id: looseKey(text), describes: bracketedIn(typed.name) !== undefined };
}
