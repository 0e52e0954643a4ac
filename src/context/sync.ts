import { create } from 'zustand';

import { withResolvers } from '@/lib/async/waiting';
import type { SyncEngine } from '@/sync/engine';
import type { Schedule } from '@/sync/schedule';
import { NO_FOLDER, type SyncState } from '@/sync/status';

import { perApp, type App } from './app';

export interface RunningSync {
  engine: SyncEngine;
  schedule: Schedule;
}

/** Sync starts just after the first screen. Until it has `started`, nothing is known about a folder. */
export const useSync = create<SyncState & { started: boolean; toReview: number }>(() => ({
  ...NO_FOLDER,
  started: false,
  toReview: 0,
}));

export const syncStart = perApp(() => withResolvers<RunningSync>());

/** Waits for sync to start. Its `engine.folder` is the connected folder. */
export const runningSync = (app: App): Promise<RunningSync> => syncStart(app).promise;
