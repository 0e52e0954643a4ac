import { discardUnused } from '@/actions/imports';
import { discardHeld, putBackReplaced } from '@/actions/jobs';
import { writeRepeatedly, type Step } from '@/db/batches';
import { dropReplaced, readJournal, removeJournal, writeJournal, type JobName } from '@/db/repos/jobs';
import { isMediaNamed } from '@/db/repos/media';
import { countHeld, pageHeld, releasePage, type Held } from '@/db/repos/outbox';
import type { Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { serialQueue } from '@/lib/async/serial-queue';
import { isResident } from '@/lib/records';
import type { MediaStore } from '@/platform/media/types';
import { settleOrphans } from '@/sync/merge';

import { undoImport } from './import/undo';
import { counting, unwatched, type Progress } from './progress';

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

  private async rollBack(progress: Progress): Promise<void> {
    const { store, name } = this;
    const advance = counting(progress, await store.read(({ sql }) => countHeld(sql, name)));
    advance(0);
    // These pages were sized when they were written.
    const putBackPage: Step = async (tx) => {
      const count = await putBackReplaced(tx, name);
      advance(count);
      return count > 0;
    };
    await writeRepeatedly(store, putBackPage, { sparingSpace: true });

    // Trackers, options and units go last, because the user may have logged to them meanwhile.
    const made: Held[] = [];
    let seq = 0;
    const discardPage: Step = async (tx, size) => {
      const page = await pageHeld(tx.sql, name, seq, size);
      made.push(...page.filter(({ type }) => isResident(type)));
      await discardHeld(
        tx,
        page.filter(({ type }) => !isResident(type)),
      );
      seq = page.at(-1)?.seq ?? seq;
      advance(page.length);
      return page.length === size;
    };
    await writeRepeatedly(store, discardPage, { sparingSpace: true });
    await store.write((tx) => discardUnused(tx, made));
  }

  /** Hands the records that are still held over to sync. */
  private async release(): Promise<void> {
    const { store, name } = this;
    let seq: number | null = 0;
    await writeRepeatedly(store, async ({ sql }, size) => (seq = await releasePage(sql, name, seq!, size)) !== null);
    await writeRepeatedly(store, ({ sql }) => dropReplaced(sql, name));
  }

  private async removeUnusedMedia(hashes: readonly string[] = []): Promise<void> {
    for (const hash of hashes)
      await this.store.read(async ({ sql }) => (await isMediaNamed(sql, hash)) || this.media.remove(hash));
  }
}
