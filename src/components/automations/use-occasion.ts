import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/app';
import { useWording } from '@/hooks/use-wording';
import { describeOccasion } from '@/lib/automations/words';
import { MINUTE, momentAt, type Moment } from '@/lib/time/days';

const CHECK_MS = 10_000;

function watchTime(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  return () => clearInterval(timer);
}

/** The start of the present minute. */
function useMinute(): number {
  const { clock } = useServices();
  return useSyncExternalStore(watchTime, () => Math.floor(clock.now() / MINUTE) * MINUTE);
}

/** Puts a moment as "tomorrow at 9:00 AM", and keeps that true past midnight. */
export function useOccasion(): (moment: Moment) => string {
  const wording = useWording();
  const now = momentAt(useMinute(), useServices().clock);
  return (moment) => describeOccasion(wording, moment, now);
}
