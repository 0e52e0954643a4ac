import { Problem } from '@/lib/text/problem';

import type { Driver } from './driver';
import type { VersionWriter } from './version-writer';

const CHECKPOINT_DELAY_MS = 1000;
/** This is about eight saves. The log is kept short because SQLite reads all of it at each start. */
const ROWS_PER_CHECKPOINT = 50;
const MOST_RECORDS_IN_LOG = 1000;

/**
 * Switches the journal mode and runs the checkpoints. The write-ahead log commits a save with one flush, but it writes
 * every page twice, so bulk jobs use a rollback journal. Most failures are ignored, because they lose no data and the
 * next write will report the same cause.
 */
export class Journal {
  private isBulk = false;
  /** This starts low enough to force a checkpoint, because the last run may have left a long log. */
  private rowsAtCheckpoint = -Infinity;
  private recordsInLog = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly driver: Driver,
    private readonly enqueue: (work: () => Promise<void>) => Promise<void>,
  ) {}

  async switchToSaves(): Promise<void> {
    if (!this.isBulk) return;
    this.isBulk = false;
    await this.pragma('journal_mode = WAL');
  }

  /**
   * This fails on a full disk, and the job must then stop. If it went on, the log would take all the room that the user
   * frees, and the database could never take the log in.
   */
  async switchToBulk(): Promise<void> {
    if (this.isBulk) return;
    try {
      await this.driver.exec('PRAGMA journal_mode = TRUNCATE');
      this.isBulk = true;
    } catch (error) {
      if (error instanceof Problem && error.key === 'storage.full') throw error;
    }
  }

  async afterCommit({ hasErased, changedCount }: VersionWriter): Promise<void> {
    // Erased content stays in the log and in the database file until a checkpoint, so one is run at once.
    if (hasErased) return this.pragma('wal_checkpoint(TRUNCATE)');
    if (this.isBulk) return;
    // A checkpoint lets SQLite reuse the log, so rolling back a job on a full disk needs room for only one batch.
    this.recordsInLog += changedCount;
    if (this.recordsInLog >= MOST_RECORDS_IN_LOG) {
      this.recordsInLog = 0;
      return this.pragma('wal_checkpoint');
    }
    this.timer ??= setTimeout(() => this.enqueue(() => this.checkpoint()).catch(() => undefined), CHECKPOINT_DELAY_MS);
  }

  private async checkpoint(): Promise<void> {
    this.timer = undefined;
    const [{ rows }] = await this.driver.all<{ rows: number }>('SELECT total_changes() AS rows');
    if (rows - this.rowsAtCheckpoint < ROWS_PER_CHECKPOINT) return;
    await this.driver.exec('PRAGMA wal_checkpoint');
    [this.rowsAtCheckpoint, this.recordsInLog] = [rows, 0];
  }

  private pragma(text: string): Promise<void> {
    return this.driver.exec(`PRAGMA ${text}`).catch(() => undefined);
  }
}
