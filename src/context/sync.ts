import { create } from 'zustand';

import type { SyncEngine } from '@/sync/engine';
import type { Schedule } from '@/sync/schedule';
import { NO_FOLDER, type SyncState } from '@/sync/status';

export interface RunningSync {
  engine: SyncEngine;
  schedule: Schedule;
}

/** Sync starts just after the first screen. Until it has `started`, nothing is known about a folder. */
export const useSync = create<SyncState & { started: boolean }>(() => ({ ...NO_FOLDER, started: false }));

let resolveRunning: (sync: RunningSync) => void;

/** Its `engine.folder` is the connected folder. */
export const runningSync = new Promise<RunningSync>((resolve) => (resolveRunning = resolve));

export function shareSync(sync: RunningSync): void {
  useSync.setState({ ...sync.engine.state, started: true });
  sync.engine.subscribe((state) => useSync.setState(state));
  resolveRunning(sync);
}

/** Reads and writes the folder at once. It never rejects: the state that it gives says how it went. */
export async function syncNow(): Promise<SyncState> {
  const { engine, schedule } = await runningSync;
  await schedule.now();
  return engine.state;
}
