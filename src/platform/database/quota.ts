import type { Driver } from '@/db/driver';

import type { ExpoDriver } from './expo-driver';

/** Each abandoned connection leaks memory. After this many, a write starts only if there is clearly room for it. */
const MAX_RECONNECTS = 60;
/** The most that Chromium reserves at once for a growing file. */
const AMPLE_BYTES = 128 * 1024 * 1024;

// SQLite's worker passes on only the text of an error, and `storage.estimate()` always reports 10 GiB free.
export const isOverQuota = (error: unknown): boolean => String(error).includes('QuotaExceededError');

async function requireAmpleRoom(): Promise<void> {
  const file = await (await navigator.storage.getDirectory()).getFileHandle('room', { create: true });
  const trial = await file.createWritable();
  await trial.truncate(AMPLE_BYTES);
  await trial.abort();
}

/**
 * The browser's quota error is thrown straight through SQLite, which gets no chance to release its pages or end its
 * transaction. The connection is therefore abandoned, and a new one recovers the file as it would after a crash.
 */
export function withQuotaRecovery(driver: ExpoDriver): Driver {
  let reconnects = 0;
  let mustReconnect = false;
  let rowsAtBegin = 0;

  function noteFailure(error: unknown): never {
    if (isOverQuota(error)) [reconnects, mustReconnect] = [reconnects + 1, true];
    throw error;
  }

  // Reconnecting waits for the ROLLBACK or COMMIT, so that no statement of the failed transaction runs outside it.
  async function exec(script: string): Promise<void> {
    try {
      await driver.exec(script).catch(noteFailure);
    } finally {
      if (mustReconnect) await driver.reconnect();
      mustReconnect = false;
    }
  }

  // SQLite pads the log after it has written a commit. If only the padding exceeds the quota, COMMIT throws although the
  // transaction is saved. So each commit also writes a random mark to the file's header, which is read back on failure.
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
        if (reconnects >= MAX_RECONNECTS) await requireAmpleRoom();
      }
      return script === 'COMMIT' && driver.changedRows() > rowsAtBegin ? commit() : exec(script);
    },
  };
}
