import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Long enough for what is in view to get its numbers and be painted. */
const HEAD_START_MS = 200;

interface InViewFirstProps {
  inView: boolean;
  standIn?: ReactNode;
  children: ReactNode;
}

/** Leaves out what starts beyond the window's edge until the rest is on show. Once drawn, it stays. */
export function InViewFirst({ inView, standIn, children }: InViewFirstProps): ReactNode {
  const [due, setDue] = useState(inView);
  if (inView && !due) setDue(true);
  useEffect(() => {
    if (due) return;
    const timer = setTimeout(() => startTransition(() => setDue(true)), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [due]);
  return due ? children : standIn;
}
