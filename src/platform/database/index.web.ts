import type { Driver } from '@/db/driver';
import { pause } from '@/lib/async/waiting';
import { Problem } from '@/lib/text/problem';

import { openDriver } from './expo-driver';
import { isOverQuota, withQuotaRecovery } from './quota';
import type { Database } from './types';
import { handOver, holdLock } from './window-lock';

/** This gives a page that is reloading time to release the lock. */
const LOCK_WAIT_MS = 1500;
const FILES_WAIT_MS = 14_000;
const FILES_POLL_MS = 25;
/** The database, its log and its journal. */
const FILES_NEEDED = 3;
const OPENED = 'notchbook.databaseOpened';

// The files are waited for only once, because after that this page's own worker holds them.
let filesFree: Promise<void> | undefined;

async function waitUntilWritable(file: FileSystemFileHandle, deadline: number): Promise<void> {
  for (;;) {
    try {
      return await (await file.createWritable()).abort();
    } catch (error) {
      // The browser looks for room only once it has found the file free, and a full disk must not keep the data shut.
      if (isOverQuota(error)) return;
      if (Date.now() > deadline) throw error;
      await pause(FILES_POLL_MS);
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
  // SQLite creates its pool of files only if there are none, so a pool that a crash left incomplete is filled here.
  for (let count = waits.length; count > 0 && count < FILES_NEEDED; count++)
    await pool.getFileHandle(`spare-${count}`, { create: true });
}

// The browser's SQLite has no shared memory, which a write-ahead log needs unless the lock is exclusive.
const openFiles = (): Promise<Driver> => openDriver('EXCLUSIVE', isOverQuota).then(withQuotaRecovery);

async function openOnceFree(): Promise<Driver> {
  // A free lock is taken without a timer, which a busy start could outrun.
  const locked =
    (await holdLock({ ifAvailable: true })) || (await holdLock({ signal: AbortSignal.timeout(LOCK_WAIT_MS) }));
  if (!locked) throw new Problem('storage.openElsewhere');
  try {
    await (filesFree ??= waitForFiles());
    return await openFiles();
  } catch (cause) {
    throw isOverQuota(cause) ? new Problem('storage.full', undefined, { cause }) : cause;
  }
}

/** Only a reload gives SQLite a second try. The window is no longer new by then, so that try waits for the files. */
async function openAtOnce(): Promise<Driver> {
  if (!(await holdLock({ ifAvailable: true }))) return openOnceFree();
  return openFiles().catch(() => new Promise(() => location.reload()));
}

let early: Promise<Driver> | undefined;

/** Starts SQLite before the rest of the app has loaded. The next `open` gets the connection, or the failure. */
export function openEarly(): void {
  // In a new window the files are all but certain to be free, and after a first start they are all there.
  const isSafe = sessionStorage.getItem(OPENED) === null && localStorage.getItem(OPENED) !== null;
  sessionStorage.setItem(OPENED, 'yes');
  early = isSafe ? openAtOnce() : openOnceFree();
  early.then(() => localStorage.setItem(OPENED, 'yes')).catch(() => undefined);
}

export const database: Database = {
  open() {
    const opening = early ?? openOnceFree();
    early = undefined;
    return opening;
  },
  handOver,
};
