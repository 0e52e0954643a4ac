import { MINUTE } from '@/lib/time/days';

/** Ending or taking back a long job needs room too, so on a full device it is tried until there is some. */
export function untilItWorks(work: () => Promise<unknown>): void {
  work().catch(() => setTimeout(() => untilItWorks(work), MINUTE));
}
