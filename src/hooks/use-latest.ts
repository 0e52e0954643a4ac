import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that calls the latest `handler`, so that children don't re-render when it changes. */
export function useLatest<Args extends unknown[]>(handler: (...args: Args) => void): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
