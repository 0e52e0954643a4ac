/** Runs `work` after any run under way. Callers who ask before it has begun share one run. */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | undefined;
  const begin = (): Promise<void> => {
    waiting = undefined;
    return work();
  };
  return () => (last = waiting ??= last.then(begin, begin));
}
