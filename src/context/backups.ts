import { create } from 'zustand';

import type { Message } from '@/lib/text/problem';
import type { Preview } from '@/transfer/backup/preview';
import type { RestoreMode } from '@/transfer/backup/apply-differences';

/** The state of the daily and safety backups. `revision` rises whenever their lists may have changed. */
export const useBackupStatus = create(() => ({ revision: 0, dailyFailed: false }));

export interface Offer {
  preview: Preview;
  mode: RestoreMode;
  /** Named by the backup's records, but neither in it, on this device nor in the folder. */
  lostMedia: number;
  /** Other devices may have changes that the preview doesn't know of. */
  folderUnread: boolean;
  /** The data changed after the last preview, so this one replaces it. */
  renewed: boolean;
}

export type Stage =
  | { name: 'choosing' }
  | { name: 'offered'; offer: Offer }
  | { name: 'failed'; cause: Message; untouched: boolean }
  | null;

export const useRestoreStage = create<{ stage: Stage }>(() => ({ stage: null }));
