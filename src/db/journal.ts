import type { Driver } from './driver';
import type { VersionWriter } from './version-writer';

// The write-ahead log makes a small commit one flush, but has every page written twice.
const MODES = { saves: 'WAL', bulk: 'TRUNCATE' };
export type Writes = keyof typeof MODES;

const CHECKPOINT_DELAY_MS = 1000;
/** About eight saves. The whole log is read at each start. */
const ROWS_PER_CHECKPOINT = 50;
const LARGE_COMMIT_RECORDS = 1000;

/**
 * Looks after the journal of a connection that was opened with a write-ahead log. None of it decides whether a write
 * is kept, so its failures are left for the next write to meet.
 */
export class Journal {
  private writes: Writes = 'saves';
  /** The last run may have left a long log. */
  private rowsAtCheckpoint = -Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly driver: Driver,
    private readonly enqueue: (work: () => Promise<void>) => Promise<void>,
  ) {}

  async tuneFor(writes: Writes): Promise<void> {
    if (writes === this.writes) return;
    this.writes = writes;
    await this.pragma(`journal_mode = ${MODES[writes]}`);
  }

  async followCommit({ hasErased, changedCount }: VersionWriter): Promise<void> {
    // Until a checkpoint, the log and the file behind it hold older pages, so erased content gets one at once.
    if (hasErased) return this.pragma('wal_checkpoint(TRUNCATE)');
    if (this.writes === 'bulk') return;
    // The log then starts over, so taking a job back on a full disk needs room for one batch only.
    if (changedCount >= LARGE_COMMIT_RECORDS) return this.pragma('wal_checkpoint');
    this.timer ??= setTimeout(() => this.enqueue(() => this.checkpoint()).catch(() => undefined), CHECKPOINT_DELAY_MS);
  }

  private async checkpoint(): Promise<void> {
    this.timer = undefined;
    const [{ rows }] = await this.driver.all<{ rows: number }>('SELECT total_changes() AS rows');
    if (rows - this.rowsAtCheckpoint < ROWS_PER_CHECKPOINT) return;
    await this.driver.exec('PRAGMA wal_checkpoint');
    this.rowsAtCheckpoint = rows;
  }

  private pragma(text: string): Promise<void> {
    return this.driver.exec(`PRAGMA ${text}`).catch(() => undefined);
  }
}
