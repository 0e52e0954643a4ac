import { create } from 'zustand';

import type { Message, MessageKey } from '@/lib/text/problem';

export interface RunningWork {
  title: MessageKey;
  phase: MessageKey;
  share: number;
  /** False at first, so that work that is over at once flashes no sheet. */
  shown: boolean;
  /** Gone once it has been called, or the work is being taken back. */
  cancel?(): void;
}

export const useLongWork = create<{ work: RunningWork | null }>(() => ({ work: null }));

export interface Job {
  title: Message;
  /** Null until there is progress worth showing, which a small job never has. */
  share: number | null;
  cancel?(): void;
}

/** The import, or the undoing of one, that is under way. There is one at a time. */
export const useImportJob = create<{ job: Job | null }>(() => ({ job: null }));
