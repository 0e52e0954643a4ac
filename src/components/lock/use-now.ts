import { useEffect, useState } from 'react';

import { useServices } from '@/context/app';

const TICK_MS = 500;

/** The time, for a countdown. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
