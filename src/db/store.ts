import { createEmitter } from '@/lib/async/emitter';
import { serialQueue } from '@/lib/async/serial-queue';
import { catalogWith, EMPTY_CATALOG, type Catalog } from '@/lib/catalog';
import { refusePastTrackerLimit } from '@/lib/purchases';
import type { Entry, RecordType } from '@/lib/records';
import { signerFor } from '@/lib/records/signers';
import { Problem } from '@/lib/text/problem';
import type { Clock } from '@/platform/clock/types';

import { inTransaction, type Driver } from './driver';
import { attachExcludedFile, catchUpExcludedFile, markCommit, moveExcludedTables } from './excluded-file';
import { Journal } from './journal';
import { migrate } from './migrations';
import type { Reader } from './reader';
import { DEVICE_ID, readLocal, writeLocal } from './repos/local-state';
import { readResident } from './repos/versions';
import type { Change, Transaction, WriteContext } from './transaction';

/** What listeners learn after each commit, whether it was local or merged from sync. */
export interface Commit {
  types: ReadonlySet<RecordType>;
  /** The trackers whose entries changed, by the id that the entries name. */
  trackerIds: ReadonlySet<string>;
  logged: readonly Entry[];
  /** How many records changed. */
  count: number;
  /** A job keeps these changes from sync until it is complete. */
  held: boolean;
}

export interface Written<Result> {
  result: Result;
  /** Hand these to `revert` to undo the write. */
  changes: readonly Change[];
}

/** The code that writes. A start only reads, so this may load after the store has opened. */
export interface WritePath {
  Transaction: typeof Transaction;
  newId(): string;
  /** Runs the automations that the transaction's logged entries trigger, just before it commits. */
  followLogged?(tx: Transaction): Promise<void>;
}

export interface StoreContext extends Pick<WriteContext, 'clock' | 'locale'> {
  randomHex(length: number): string;
}

export interface WriteOptions {
  /** Skips the check of the free tracker limit, which sync and restore may exceed. */
  beyondLimit?: boolean;
  /** Keeps the written records from being published until the job of this name releases them. */
  heldBy?: string;
}

export interface JobOptions extends WriteOptions {
  /** How many records the job writes, where that is known. */
  records?: number;
  /** Gives each batch a commit of its own, which needs the least free space. */
  sparingSpace?: boolean;
}

/** A part of a long job. Each call is short enough for a save to wait for, and an unfinished one is called again. */
export type Batch = (tx: Transaction) => Promise<'unfinished' | void>;

const DEVICE_ID_LENGTH = 10;
const RUN_ID_LENGTH = 6;
/** A save has to wait for the commit, which grows with the work. But each one also rewrites pages of every tracker. */
const WORK_PER_COMMIT_MS = 1000;
/** A job that writes fewer records would not repay a change of the journal's mode. */
const BULK_RECORDS = 5000;

/** Turns SQLite's errors into problems that can be shown to the user. */
function withProblems(driver: Driver): Driver {
  const explain = async (cause: unknown): Promise<never> => {
    throw new Problem((await driver.isFull(cause)) ? 'storage.full' : 'storage.failed', undefined, { cause });
  };
  return {
    ...driver,
    all: <Row>(...query: Parameters<Driver['all']>) => driver.all<Row>(...query).catch(explain),
    run: (...query) => driver.run(...query).catch(explain),
    exec: (script) => driver.exec(script).catch(explain),
  };
}

/** The only way to the database. Reads and writes share one queue, so calling the store from inside one deadlocks. */
export class Store {
  private readonly queue = serialQueue();
  private waiting = 0;
  private longWrites = 0;
  private writePath?: WritePath;
  private readonly journal: Journal;
  private readonly commits = createEmitter<Commit>();
  readonly subscribe = this.commits.subscribe;
  readonly deviceId: string;
  readonly signer: string;
  readonly clock: Clock;

  private constructor(
    private readonly driver: Driver,
    private readonly context: Omit<WriteContext, 'newId'>,
    private readonly loadWritePath: () => Promise<WritePath>,
    /** As of the last commit. */
    public catalog: Catalog,
  ) {
    this.deviceId = context.deviceId;
    this.signer = context.signer;
    this.clock = context.clock;
    this.journal = new Journal(driver, (work) => this.enqueue(work));
  }

  static async open(
    connection: Driver,
    context: StoreContext,
    loadWritePath: () => Promise<WritePath>,
  ): Promise<Store> {
    const driver = withProblems(connection);
    if (driver.excludedFile) await attachExcludedFile(driver, driver.excludedFile);
    await migrate(driver);
    if (driver.excludedFile) await moveExcludedTables(driver);
    let deviceId = await readLocal<string>(driver, DEVICE_ID);
    if (!deviceId) {
      // Every version carries it, so it is short.
      deviceId = context.randomHex(DEVICE_ID_LENGTH);
      await writeLocal(driver, DEVICE_ID, deviceId);
    }
    const catalog = catalogWith(EMPTY_CATALOG, await readResident(driver));
    if (driver.excludedFile) await catchUpExcludedFile(driver, { sql: driver, catalog, clock: context.clock });
    const signer = signerFor(deviceId, context.randomHex(RUN_ID_LENGTH));
    return new Store(driver, { ...context, deviceId, signer }, loadWritePath, catalog);
  }

  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.enqueue(() => work({ sql: this.driver, catalog: this.catalog, clock: this.clock }));
  }

  /** Commits all of `work` or none of it. Memory changes only after the commit. */
  write<Result>(work: (tx: Transaction) => Promise<Result>, options: WriteOptions = {}): Promise<Written<Result>> {
    return this.enqueue(async () => {
      this.writePath ??= await this.loadWritePath();
      const { Transaction, newId, followLogged } = this.writePath;
      // The first save switches the mode back. Doing it after each bulk job would slow a first sync, which runs many.
      if (!this.isWritingBatches) await this.journal.switchToSaves();
      const tx = new Transaction(this.driver, this.catalog, { ...this.context, newId }, options.heldBy ?? null);
      const result = await inTransaction(this.driver, async () => {
        const value = await work(tx);
        await followLogged?.(tx);
        if (!options.beyondLimit) refusePastTrackerLimit(this.catalog, tx.catalog);
        await tx.recount();
        if (this.driver.excludedFile && tx.changedCount > 0) await markCommit(this.driver);
        return value;
      });
      this.catalog = tx.catalog;
      for (const follow of tx.afterCommit) follow();
      await this.journal.afterCommit(tx);
      if (tx.changedTypes.size > 0)
        this.commits.emit({
          types: tx.changedTypes,
          trackerIds: tx.changedTrackerIds,
          logged: tx.logged,
          count: tx.changedCount,
          held: options.heldBy !== undefined,
        });
      return { result, changes: tx.changes };
    });
  }

  /**
   * Writes a long job. Commits are slow, so several batches share one unless other work is waiting in the queue. If a
   * batch fails, earlier commits are kept.
   */
  async writeBatches(batches: readonly Batch[], options: JobOptions = {}): Promise<void> {
    let next = 0;
    const writeSome = async (tx: Transaction): Promise<void> => {
      const start = this.clock.now();
      const isCommitDue = (): boolean =>
        options.sparingSpace || this.waiting > 0 || Math.abs(this.clock.now() - start) >= WORK_PER_COMMIT_MS;
      do {
        if ((await batches[next](tx)) !== 'unfinished') next++;
      } while (next < batches.length && !isCommitDue());
    };
    this.longWrites++;
    try {
      if ((options.records ?? 0) >= BULK_RECORDS) await this.enqueue(() => this.journal.switchToBulk());
      while (next < batches.length) await this.write(writeSome, options);
    } finally {
      this.longWrites--;
    }
  }

  get isWritingBatches(): boolean {
    return this.longWrites > 0;
  }

  /** Closes the connection once the work already asked for is done. Later work never starts. */
  close(): Promise<void> {
    const closed = this.enqueue(() => this.driver.close());
    void this.queue(() => new Promise(() => undefined));
    return closed;
  }

  private enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    this.waiting++;
    return this.queue(() => {
      this.waiting--;
      return work();
    });
  }
}
