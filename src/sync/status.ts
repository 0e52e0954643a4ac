import type { FolderFailure } from '@/platform/sync-folder/types';

export type SyncFailure = FolderFailure['reason'] | 'needsKey' | 'turnedOff' | 'deviceFull' | 'unexpected';

export interface SyncProgress {
  task: 'reading' | 'writing' | 'media' | 'clearing';
  /** From 0 to 1. */
  share: number;
}

export interface OtherDevice {
  id: string;
  name: string;
  platform: string;
  /** By that device's clock, but no later than when the change arrived here. */
  changedAt: number;
  /**
   * How many milliseconds its clock is ahead of this device's, or behind if negative. Zero unless it is plainly off.
   */
  clockOffset: number;
}

interface SetAsideFile {
  name: string;
  reason: 'incomplete' | 'stray' | 'malformed' | 'oversized' | 'altered';
}

/** How many files from before a change of encryption are still in the folder, unmerged. */
export interface OldFiles {
  plain: number;
  /** With an earlier key that this device has. */
  encrypted: number;
  withoutKey: number;
}

export interface SyncState {
  /** Null without a folder. */
  folderName: string | null;
  /** When a round last ran to its end, since the app started. */
  checkedAt: number | null;
  failure: SyncFailure | null;
  /** Set during work that is long enough to show. */
  progress: SyncProgress | null;
  /** Changes of this device that are not in the folder yet. */
  waiting: number;
  arrivingFiles: number;
  arrivingMedia: number;
  /** Files that have gone from the folder, whose content is about to be written again. */
  missingFiles: number;
  /** Files that need a later release. */
  newerFiles: number;
  setAside: SetAsideFile[];
  /** The one with the latest change comes first. */
  devices: OtherDevice[];
  /** The names of those that last wrote with release 1.0, which cannot use an encrypted folder. */
  outdatedDevices: string[];
  encrypted: boolean;
  oldFiles: OldFiles;
}

export const NO_FOLDER: SyncState = {
  folderName: null,
  checkedAt: null,
  failure: null,
  progress: null,
  waiting: 0,
  arrivingFiles: 0,
  arrivingMedia: 0,
  missingFiles: 0,
  newerFiles: 0,
  setAside: [],
  devices: [],
  outdatedDevices: [],
  encrypted: false,
  oldFiles: { plain: 0, encrypted: 0, withoutKey: 0 },
};
