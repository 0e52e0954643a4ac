import { create } from 'zustand';

import type { MessageKey } from '@/lib/text/problem';

export interface RunningWork {
  title: MessageKey;
  phase: MessageKey;
  /** For a phase that says how many entries it has. */
  count: number;
  share: number;
  /** False at first, so that work that ends at once flashes nothing on the screen. */
  shown: boolean;
  /** Removed once it has been called, or the work is being rolled back. */
  cancel?(): void;
}

/** Work in the foreground covers the app with a sheet. Work in the background leaves the app in use. */
export type WorkSlot = 'foreground' | 'background';

export const useLongWork = create<Record<WorkSlot, RunningWork | null>>(() => ({ foreground: null, background: null }));
