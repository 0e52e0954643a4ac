/** With no time given, it only lets other tasks run. */
export const pause = (ms = 0): Promise<undefined> => new Promise((resolve) => setTimeout(() => resolve(undefined), ms));

/** The work's result, or undefined once the time is up. The work itself goes on. */
export const atMost = <T>(ms: number, work: Promise<T>): Promise<T | undefined> => Promise.race([work, pause(ms)]);

/** `Promise.withResolvers`, which Node 20 and Hermes lack. */
export function withResolvers<Value = void>(): { promise: Promise<Value>; resolve(value: Value): void } {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((settle) => (resolve = settle));
  return { promise, resolve };
}
