export type SyncFolders = object;
