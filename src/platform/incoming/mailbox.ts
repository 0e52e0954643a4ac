interface Mailbox<Item> {
  post(item: Item): void;
  /** Sets what the next opening gets first. Setting it again replaces it. */
  setFirst(item: Item | null): void;
  open(take: (item: Item) => void): () => void;
}

/** Holds what arrives while the app is starting, and hands each item over once. */
export function createMailbox<Item>(): Mailbox<Item> {
  const waiting: Item[] = [];
  const hold = (item: Item): void => void waiting.push(item);
  let deliver = hold;
  let first: Item[] = [];
  return {
    post: (item) => deliver(item),
    setFirst: (item) => void (first = item === null ? [] : [item]),
    open(take) {
      deliver = take;
      for (const item of [...first.splice(0), ...waiting.splice(0)]) take(item);
      return () => void (deliver = hold);
    },
  };
}
