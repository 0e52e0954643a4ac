import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders: string[] = [];

export function removeTemporaryDatabases() {
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true });
}

/** An in-memory database has no write-ahead log, so even a throwaway one is a file. */
export function temporaryDatabase() {
  if (folders.length === 0) process.once('exit', removeTemporaryDatabases);
  folders.push(mkdtempSync(join(tmpdir(), 'notchbook-db-')));
  return join(folders.at(-1)!, 'notchbook.db');
}
