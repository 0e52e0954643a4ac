import { readCaptureJobs, writeCaptureJob } from '@/db/repos/capture-queue';
import type { Store } from '@/db/store';
import { jobsFor, type CaptureJob } from '@/lib/auto-capture/rules';
import { MINUTE } from '@/lib/time/days';

import { runCaptureJob, type CaptureServices } from './capture-job';

const FIRST_WAIT = 15_000;
const LONGEST_WAIT = 5 * MINUTE;

interface Listener {
  /** Called with the pending jobs whenever they may have changed. */
  onWaiting(jobs: CaptureJob[]): void;
  onFault(error: unknown): void;
}

/** Adds place, weather and calendar events to entries after they are committed. Jobs survive a restart. */
export class CaptureQueue {
  private work: Promise<unknown> = Promise.resolve();
  /** The owners whose jobs are running, each with whether it was asked for again meanwhile. */
  private readonly running = new Map<string, boolean>();
  private wait = FIRST_WAIT;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: Store,
    private readonly services: CaptureServices,
    private readonly listener: Listener,
  ) {
    store.subscribe(({ logged }) => {
      const jobs = jobsFor(store.catalog, logged);
      if (jobs.length > 0) this.follow(this.add(jobs));
    });
  }

  /** Tries all that is waiting, at once. */
  retry = (): void => {
    this.wait = FIRST_WAIT;
    this.follow(this.runWaiting());
  };

  /** Resolves once every job queued so far has been attempted. */
  async settled(): Promise<void> {
    for (let awaited; awaited !== this.work;) await (awaited = this.work);
  }

  private follow(work: Promise<void>): void {
    this.work = Promise.all([this.work, work.catch(this.listener.onFault)]).then(() => undefined);
  }

  private async add(jobs: readonly CaptureJob[]): Promise<void> {
    await this.store.write(async ({ sql }) => {
      for (const job of jobs) await writeCaptureJob(sql, job);
    });
    this.wait = FIRST_WAIT;
    await this.runWaiting();
  }

  private async waiting(): Promise<CaptureJob[]> {
    const jobs = await this.store.read(({ sql }) => readCaptureJobs(sql));
    this.listener.onWaiting(jobs);
    return jobs;
  }

  // Jobs run concurrently, so a slow weather request can't make another entry miss its location window.
  private async runWaiting(): Promise<void> {
    const jobs = await this.waiting();
    if (jobs.length === 0) return;
    await Promise.all(jobs.map((job) => this.run(job)));
    const left = await this.waiting();
    clearTimeout(this.timer);
    if (left.length === 0) return;
    this.timer = setTimeout(() => this.follow(this.runWaiting()), this.wait);
    this.wait = Math.min(this.wait * 2, LONGEST_WAIT);
  }

  private async run(job: CaptureJob): Promise<void> {
    const { id } = job.owner;
    const isRunning = this.running.has(id);
    this.running.set(id, isRunning);
    if (isRunning) return;
    const unfinished = await runCaptureJob(this.store, this.services, job).catch(this.listener.onFault);
    const askedAgain = this.running.get(id);
    this.running.delete(id);
    if (!unfinished || !askedAgain) return;
    const rest = (await this.waiting()).find(({ owner }) => owner.id === id);
    if (rest) await this.run(rest);
  }
}
