import type { Driver } from '@/db/driver';

// The browser throws its refusal straight through SQLite, which loses a little of its stack each time, and breaks at about 800.
const HARMLESS_REFUSALS = 150;
/** The most that Chromium reserves at once for a growing file. */
const AMPLE_BYTES = 128 * 1024 * 1024;

// Only the error's text crosses from SQLite's worker. `storage.estimate()` is no help: it always shows 10 GiB free.
export const isOverQuota = (error: unknown): boolean => String(error).includes('QuotaExceededError');

async function requireAmpleRoom(): Promise<void> {
  const file = await (await navigator.storage.getDirectory()).getFileHandle('room', { create: true });
  const trial = await file.createWritable();
  await trial.truncate(AMPLE_BYTES);
  await trial.abort();
}

/** Once storage has been full for many writes, the next begins only if there is clearly room for it. */
export function mindingQuota(driver: Driver): Driver {
  let refusals = 0;
  return {
    ...driver,
    async exec(script) {
      if (refusals >= HARMLESS_REFUSALS && script.startsWith('BEGIN')) await requireAmpleRoom();
      return driver.exec(script);
    },
    isFull(error) {
      if (isOverQuota(error)) refusals++;
      return isOverQuota(error);
    },
  };
}
