/** The list with `item` at `index`, whether or not it was there before. */
export function movedTo<Item>(list: readonly Item[], item: Item, index: number): Item[] {
  const others = list.filter((other) => other !== item);
  return [...others.slice(0, index), item, ...others.slice(index)];
}

/** Reorders the items in `part` among their own positions, and leaves the other items where they are. */
export function withOrder<Item>(list: readonly Item[], part: readonly Item[]): Item[] {
  const waiting = part.filter((item) => list.includes(item));
  return list.map((item) => (part.includes(item) ? waiting.shift()! : item));
}
