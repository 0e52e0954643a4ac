import { useDeferredValue, type ReactNode } from 'react';

/** Draws its content just after the rest, so that it holds up neither a dialog that opens nor a letter typed. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
