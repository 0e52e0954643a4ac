/** Returns a function that gives the loaded items in order. Each item loads while the caller works on the one before. */
export function prefetcher<Item, Loaded>(
  items: readonly Item[],
  load: (item: Item) => Promise<Loaded>,
): () => Promise<Loaded> {
  let index = 0;
  let next: Promise<Loaded> | undefined;
  return async () => {
    const loaded = await (next ?? load(items[index]));
    next = ++index < items.length ? load(items[index]) : undefined;
    // A failure is thrown when that item is asked for.
    next?.catch(() => undefined);
    return loaded;
  };
}
