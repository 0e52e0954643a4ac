export type Locking = 'NORMAL' | 'EXCLUSIVE';

export const connectionPragmas = (locking: Locking): string => `
  PRAGMA page_size = 16384; -- In the browser each page costs a call to the file system, so pages are large.
  PRAGMA locking_mode = ${locking};
  PRAGMA synchronous = FULL;
  PRAGMA wal_autocheckpoint = 0; -- On a full disk, an automatic checkpoint would make a saved commit throw.
  PRAGMA journal_size_limit = 4000000;
  PRAGMA cache_size = -64000;
  PRAGMA temp_store = MEMORY;
  PRAGMA secure_delete = ON;`;

export const openingPragmas = (locking: Locking): string => `${connectionPragmas(locking)} PRAGMA journal_mode = WAL;`;
