import { useDeferredValue, type ReactNode } from 'react';

interface InViewFirstProps {
  inView: boolean;
  standIn?: ReactNode;
  children: ReactNode;
}

/** Draws its content just after the rest, so that slow content doesn't delay typing or the opening of a dialog. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}

/** Leaves out what starts beyond the window's edge until the rest is on show. From then on it changes with the rest. */
export function InViewFirst({ inView, standIn, children }: InViewFirstProps): ReactNode {
  return useDeferredValue(true, inView) ? children : standIn;
}
