import { useCatalog } from './use-catalog';
import { useHasPast } from './use-has-past';

/** Whether there is a whole week to review, in any tracker. */
export const useHasWeek = (): boolean => useHasPast(useCatalog().trackers);
