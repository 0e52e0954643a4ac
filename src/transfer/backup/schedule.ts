import { readErasures } from '@/db/repos/erasures';
import { serialQueue } from '@/lib/async/serial-queue';
import { Problem } from '@/lib/text/problem';
import { dayOf, MINUTE, momentNow } from '@/lib/time/days';
import { FolderFailure, type SyncFolder } from '@/platform/sync-folder/types';
import type { SyncEngine } from '@/sync/engine';
import { hasPassed } from '@/sync/limits';
import type { SyncState } from '@/sync/status';

import { keepDailyBackups } from './daily';
import type { BackupDevice } from './format';
import { scrubSafetyBackups } from './safety';

/** Backups wait this long, so that they do not slow down start-up or a save. */
const DELAY_MS = 5000;
const RETRY_MS = 10 * MINUTE;

interface Listeners {
  /** The lists of backups may have changed. */
  onKept(dailyFailed: boolean): void;
  /** Called for unexpected errors, but not when the folder is unavailable. */
  onFault(error: unknown): void;
}

/** A device that is still reading the folder would write a backup that lacks most of the data. */
const isSettled = ({ checkedAt, failure, progress, arrivingFiles }: SyncState): boolean =>
  checkedAt !== null && !failure && !progress && arrivingFiles === 0;

/** From now on, makes the daily backups and keeps erased content out of them and of the safety backups. */
export function scheduleBackups(
  device: BackupDevice,
  engine: Pick<SyncEngine, 'folder' | 'state' | 'subscribe'>,
  { onKept, onFault }: Listeners,
): void {
  const { store } = device;
  let scrubbedAt = 0;
  let last: { folder: SyncFolder; occasion: string; at: number; outcome: 'done' | 'unfinished' | 'failed' } | undefined;
  const report = (): void => onKept(last?.outcome === 'failed');

  async function check(): Promise<void> {
    const { count: erasures } = await store.read(({ sql }) => readErasures(sql));
    if (erasures > 0) await scrubSafetyBackups(device);
    if (erasures !== scrubbedAt) report();
    scrubbedAt = erasures;

    const { folder, state } = engine;
    const now = momentNow(store.clock);
    const occasion = [dayOf(now, 0), erasures, store.catalog.records.tracker.size > 0].join();
    const isRetryDue = last && last.outcome !== 'done' && hasPassed(RETRY_MS, last.at, now.at);
    if (!folder || !isSettled(state) || (last?.folder === folder && last.occasion === occasion && !isRetryDue)) return;
    last = { folder, occasion, at: now.at, outcome: 'failed' };
    try {
      last.outcome = (await keepDailyBackups(device, folder)) ? 'done' : 'unfinished';
    } catch (error) {
      // It is tried again after the job, whose end starts a round of sync.
      if (error instanceof Problem && error.key === 'backup.problem.restoring') last = undefined;
      else if (!(error instanceof FolderFailure)) onFault(error);
    }
    report();
  }

  const enqueue = serialQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkSoon(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      enqueue(check).catch(onFault);
    }, DELAY_MS);
  }

  store.subscribe(checkSoon);
  engine.subscribe(checkSoon);
  checkSoon();
}
