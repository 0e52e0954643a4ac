import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that calls the latest `handler`, so that children don't re-render when it changes. */
export function useLatest(handler: () => void): () => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback(() => latest.current(), []);
}
