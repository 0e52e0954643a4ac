import { useDeferredValue, type ReactNode } from 'react';

/** Draws its content just after the rest, so that slow content doesn't delay typing or the opening of a dialog. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
