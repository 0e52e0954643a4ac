/** A turn costs a small part of this. */
export const SHORTEST_SLICE_MS = 1;

/** A browser delays timers, by up to a minute in a hidden window. It doesn't delay messages. */
export const nextTurn = (): Promise<void> =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
