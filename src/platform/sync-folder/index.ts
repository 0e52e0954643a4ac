import type { SyncFolders } from './types';

export const syncFolders: SyncFolders = {};
