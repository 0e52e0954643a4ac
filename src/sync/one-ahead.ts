/**
 * Returns what loads the items one by one. Each is loaded while the caller, or the database, still works on the one
 * before it, and its failure is met when its own turn comes.
 */
export function oneAhead<Item, Loaded>(
  items: readonly Item[],
  load: (item: Item) => Promise<Loaded>,
): () => Promise<Loaded> {
  let index = 0;
  let ahead: Promise<Loaded> | undefined;
  return async () => {
    const loaded = await (ahead ?? load(items[index]));
    ahead = ++index < items.length ? load(items[index]) : undefined;
    ahead?.catch(() => undefined);
    return loaded;
  };
}
