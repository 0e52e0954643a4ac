import { createContext } from 'react';

import type { Reader } from '@/db/reader';
import type { Commit, Store } from '@/db/store';
import { createEmitter, type Emitter } from '@/lib/emitter';

const LONGEST_HOLD_MS = 200;
const COMMIT_SHOWN_MS = 40;
/** A commit of this many records is taken for one batch of a long job. */
const BATCH = { records: 500, gapMs: 150, shownEveryMs: 3000 };

/** Tells whether the tab around a query is the one on show. */
export const TabShownContext = createContext<() => boolean>(() => true);

/** A read that returns how to show its answer. */
type LiveRead = (reader: Reader) => Promise<() => void>;

const waiting = new WeakMap<Store, { reads: LiveRead[]; shown: Promise<unknown> }>();

const atMost = (ms: number, work: Promise<unknown>): Promise<unknown> =>
  Promise.race([work, new Promise((resolve) => setTimeout(resolve, ms))]);

/** Live reads share one turn and run side by side. Their answers wait for each other, so that a screen draws once. */
export function readTogether(store: Store, read: LiveRead): void {
  if (waiting.get(store)?.reads.push(read)) return;
  const reads = [read];
  const shown = store.read(async (reader) => {
    waiting.delete(store);
    const answers = reads.map((one) => one(reader));
    await atMost(LONGEST_HOLD_MS, Promise.all(answers));
    await Promise.all(answers.map((answer) => answer.then((show) => show())));
  });
  waiting.set(store, { reads, shown });
}

/** Waits a moment for the screen to hold what was just committed, so that a closing form uncovers no old figures. */
export const commitShown = (store: Store): Promise<unknown> =>
  atMost(COMMIT_SHOWN_MS, Promise.resolve(waiting.get(store)?.shown));

export type Changed = Pick<Commit, 'types' | 'trackerIds'>;

const feeds = new WeakMap<Store, Emitter<Changed>>();

function feedOf(store: Store): Emitter<Changed> {
  const feed = createEmitter<Changed>();
  let gathered: Commit[] = [];
  let since = 0;
  let quiet: ReturnType<typeof setTimeout> | undefined;
  const tell = (): void => {
    const types = new Set(gathered.flatMap((commit) => [...commit.types]));
    feed.emit({ types, trackerIds: new Set(gathered.flatMap((commit) => [...commit.trackerIds])) });
    gathered = [];
  };
  const tellOnceQuiet = (): void => {
    quiet = setTimeout(() => (store.isWritingBatches ? tellOnceQuiet() : tell()), BATCH.gapMs);
  };
  store.subscribe((commit) => {
    clearTimeout(quiet);
    if (gathered.push(commit) === 1) since = store.clock.now();
    if (commit.count < BATCH.records || store.clock.now() - since > BATCH.shownEveryMs) tell();
    else tellOnceQuiet();
  });
  feeds.set(store, feed);
  return feed;
}

/** Tells of each commit at once, but of a long job's batches only now and then, so that redrawing doesn't slow the job. */
export const watchChanges = (store: Store, listener: (changed: Changed) => void): (() => void) =>
  (feeds.get(store) ?? feedOf(store)).subscribe(listener);
