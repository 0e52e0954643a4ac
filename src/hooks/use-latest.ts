import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler of unchanging identity, so that what it is passed to need not draw again when it changes. */
export function useLatest(handler: () => void): () => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback(() => latest.current(), []);
}
