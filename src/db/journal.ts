import type { Driver } from './driver';

// The write-ahead log makes a small commit one flush, but has every page written twice.
const MODES = { saves: 'WAL', bulk: 'TRUNCATE' };
export type Writes = keyof typeof MODES;

const CHECKPOINT_DELAY_MS = 1000;
/** About eight saves. The whole log is read at each start. */
const ROWS_A_CHECKPOINT = 50;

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
    private readonly inTurn: (work: () => Promise<void>) => Promise<void>,
  ) {}

  async tuneFor(writes: Writes): Promise<void> {
    if (writes === this.writes) return;
    this.writes = writes;
    await this.pragma(`journal_mode = ${MODES[writes]}`);
  }

  /** Until a checkpoint, the log and the file behind it hold older pages, so erased content gets one at once. */
  async followCommit(hasErased: boolean): Promise<void> {
    if (hasErased) return this.pragma('wal_checkpoint(TRUNCATE)');
    if (this.writes === 'bulk') return;
    this.timer ??= setTimeout(() => this.inTurn(() => this.checkpoint()).catch(() => undefined), CHECKPOINT_DELAY_MS);
  }

  private async checkpoint(): Promise<void> {
    this.timer = undefined;
    const [{ rows }] = await this.driver.all<{ rows: number }>('SELECT total_changes() AS rows');
    if (rows - this.rowsAtCheckpoint < ROWS_A_CHECKPOINT) return;
    await this.driver.exec('PRAGMA wal_checkpoint');
    this.rowsAtCheckpoint = rows;
  }

  private pragma(text: string): Promise<void> {
    return this.driver.exec(`PRAGMA ${text}`).catch(() => undefined);
  }
}
