import { Problem } from '@/lib/problem';

import { openDriver } from './expo-driver';
import type { Database } from './types';

const LOCK = 'notchbook-database';
// Long enough for a page that is reloading to let go.
const LOCK_WAIT_MS = 1000;
const FILES_WAIT_MS = 14_000;
const FILES_POLL_MS = 25;
const NEARLY_FULL_BYTES = 16 * 1024 * 1024;

let locked = false;

/** Holds the lock until the page goes, as SQLite's worker does its files. */
function holdLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        locked = true;
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new Problem('storage.openElsewhere')));
  });
}

async function waitUntilWritable(file: FileSystemFileHandle, deadline: number): Promise<void> {
  for (;;) {
    try {
      return await (await file.createWritable()).abort();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, FILES_POLL_MS));
    }
  }
}

/** A page reloaded during a long query leaves its worker holding the files, and a failed open cannot be retried. */
async function waitForFiles(): Promise<void> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
  const deadline = Date.now() + FILES_WAIT_MS;
  const waits: Promise<void>[] = [];
  for await (const file of pool.values()) if (file.kind === 'file') waits.push(waitUntilWritable(file, deadline));
  await Promise.all(waits);
}

// The browser's refusal reaches SQLite as a plain I/O error.
async function isFull(): Promise<boolean> {
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  return quota - usage < NEARLY_FULL_BYTES;
}

export const database: Database = {
  async open() {
    if (!locked) {
      await holdLock();
      await waitForFiles();
    }
    return openDriver('PRAGMA journal_mode = TRUNCATE;', isFull);
  },
};
