import type { Driver } from '@/db/driver';

import type { ExpoDriver } from './expo-driver';

/** Each one costs SQLite memory until the page goes. Past these, a write begins only if there is clearly room for it. */
const HARMLESS_REFUSALS = 60;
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

/**
 * A refusal stops SQLite in mid-step, with pages or a transaction that it never lets go of. So the connection is given
 * up, and a new one recovers the file as after a crash.
 */
export function mindingQuota(driver: ExpoDriver): Driver {
  let refusals = 0;
  let isSpoilt = false;
  let rowsAtBegin = 0;

  function noteFailure(error: unknown): never {
    if (isOverQuota(error)) [refusals, isSpoilt] = [refusals + 1, true];
    throw error;
  }

  // Every transaction ends with a script, so no statement of a failed one reaches the new connection.
  async function exec(script: string): Promise<void> {
    try {
      await driver.exec(script).catch(noteFailure);
    } finally {
      if (isSpoilt) await driver.reconnect();
      isSpoilt = false;
    }
  }

  // A commit ends with padding, so a refused one may be whole all the same. A mark in the file's header tells.
  async function commit(): Promise<void> {
    const mark = Math.floor(Math.random() * 2 ** 31);
    try {
      await exec(`PRAGMA application_id = ${mark}; COMMIT`);
    } catch (error) {
      const [header] = await driver.all<{ application_id: number }>('PRAGMA application_id');
      if (header.application_id !== mark || !isOverQuota(error)) throw error;
    }
  }

  return {
    ...driver,
    all: <Row>(...query: Parameters<Driver['all']>) => driver.all<Row>(...query).catch(noteFailure),
    run: (...query) => driver.run(...query).catch(noteFailure),
    async exec(script) {
      if (script.startsWith('BEGIN')) {
        rowsAtBegin = driver.changedRows();
        if (refusals >= HARMLESS_REFUSALS) await requireAmpleRoom();
      }
      return script === 'COMMIT' && driver.changedRows() > rowsAtBegin ? commit() : exec(script);
    },
  };
}
