import { discardUnused } from '@/actions/imports';
import { discardHeld, putBackReplaced } from '@/actions/jobs';
import { isAnyReplaced, readJournal, removeJournal, takeReplaced, writeJournal, type JobName } from '@/db/repos/jobs';
import { countHeld, pageHeld, releasePage, type Held } from '@/db/repos/outbox';
import { isMediaNamed } from '@/db/repos/sync-leftovers';
import type { Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { serialQueue } from '@/lib/async/serial-queue';
import { isResident } from '@/lib/records';
import type { MediaStore } from '@/platform/media/types';
import { RECORDS_PER_BATCH } from '@/sync/limits';
import { settleOrphans } from '@/sync/merge';

import { undoImport } from './import/undo';
import { counting, unwatched, type Progress } from './progress';

const RELEASED_PER_COMMIT = 20_000;

/**
 * Makes an import or a restore all-or-nothing, although it takes many transactions. The job writes with `heldBy` set to
 * its name, which keeps its records from sync, and its journal says whether it reached its last transaction.
 */
export class Job {
  /** Keeps `settle` from mistaking a running job for one that crashed. */
  private readonly enqueue = serialQueue();

  constructor(
    readonly name: JobName,
    readonly store: Store,
    private readonly media: MediaStore,
  ) {}

  /** Runs `work`. If that throws between `begin` and `complete`, all that it wrote is rolled back. */
  run<Result>(work: () => Promise<Result>, rollingBack: Progress = unwatched): Promise<Result> {
    return this.enqueue(async () => {
      await this.followJournal(unwatched);
      // A failure to tidy up does not change whether the job happened, and the journal stays for another try.
      return work().finally(() => this.followJournal(rollingBack).catch(() => undefined));
    });
  }

  begin({ sql }: Transaction, media?: string[]): Promise<void> {
    return writeJournal(sql, this.name, { stage: 'writing', media });
  }

  /** The job has happened once this transaction commits. */
  complete({ sql }: Transaction, media?: string[]): Promise<void> {
    return writeJournal(sql, this.name, { stage: 'releasing', media });
  }

  /** Finishes or rolls back whatever a crash or a full disk left behind. Returns whether it rolled back. */
  settle(progress: Progress = unwatched): Promise<boolean> {
    return this.enqueue(() => this.followJournal(progress));
  }

  private async followJournal(progress: Progress): Promise<boolean> {
    const journal = await this.store.read(({ sql }) => readJournal(sql, this.name));
    if (journal?.stage === 'undoing') await undoImport(this.store, journal, progress);
    if (!journal || journal.stage === 'undoing') return false;

    // This comes first as well as last, because on a full disk it makes room for the rest.
    await this.removeUnusedMedia(journal.media);
    if (journal.stage === 'writing') await this.rollBack(progress);
    else await settleOrphans(this.store);
    await this.release();
    await this.removeUnusedMedia(journal.media);
    await this.store.write(({ sql }) => removeJournal(sql, this.name));
    return journal.stage === 'writing';
  }

  /** Each page has a commit of its own, which needs the least free space. */
  private async rollBack(progress: Progress): Promise<void> {
    const { store, name } = this;
    const advance = counting(progress, await store.read(({ sql }) => countHeld(sql, name)));
    advance(0);
    while (await this.hasReplaced()) advance((await store.write((tx) => putBackReplaced(tx, name))).result);

    // Trackers, options and units go last, because the user may have logged to them meanwhile.
    const made: Held[] = [];
    const pageAfter = (seq: number): Promise<Held[]> =>
      store.read(({ sql }) => pageHeld(sql, name, seq, RECORDS_PER_BATCH));
    for (let page = await pageAfter(0); page.length > 0; page = await pageAfter(page.at(-1)!.seq)) {
      const history = page.filter(({ type }) => !isResident(type));
      made.push(...page.filter(({ type }) => isResident(type)));
      await store.write((tx) => discardHeld(tx, history));
      advance(page.length);
    }
    await store.write((tx) => discardUnused(tx, made));
  }

  /** Hands the records that are still held over to sync. */
  private async release(): Promise<void> {
    const { store, name } = this;
    for (let seq: number | null = 0; seq !== null;)
      seq = (await store.write(({ sql }) => releasePage(sql, name, seq!, RELEASED_PER_COMMIT))).result;
    while (await this.hasReplaced()) await store.write(({ sql }) => takeReplaced(sql, name));
  }

  private hasReplaced(): Promise<boolean> {
    return this.store.read(({ sql }) => isAnyReplaced(sql, this.name));
  }

  private async removeUnusedMedia(hashes: readonly string[] = []): Promise<void> {
    for (const hash of hashes)
      await this.store.read(async ({ sql }) => (await isMediaNamed(sql, hash)) || this.media.remove(hash));
  }
}
