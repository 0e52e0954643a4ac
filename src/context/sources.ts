import { create } from 'zustand';

import type { SourceStates } from '@/db/repos/sources';

interface Sources {
  states: SourceStates;
  /** The sources being read, by tracker id. `share` is the progress of a full-history read. */
  reading: Partial<Record<string, { share?: number }>>;
}

export const useSources = create<Sources>(() => ({ states: {}, reading: {} }));

/** Whether the last try to read this tracker's source failed, so that its value may be out of date. */
export const useIsStale = (trackerId: string): boolean =>
  useSources(({ states }) => states[trackerId]?.failure !== undefined);
