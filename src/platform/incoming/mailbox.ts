interface Mailbox<Item> {
  post(item: Item): void;
  open(take: (item: Item) => void): () => void;
}

/** Holds what arrives while the app is starting, and hands each item over once. */
export function createMailbox<Item>(): Mailbox<Item> {
  const waiting: Item[] = [];
  const hold = (item: Item): void => void waiting.push(item);
  let deliver = hold;
  return {
    post: (item) => deliver(item),
    open(take) {
      deliver = take;
      for (const item of waiting.splice(0)) take(item);
      return () => void (deliver = hold);
    },
  };
}
