import { createContext } from 'react';

import type { Reader } from '@/db/reader';
import type { Commit, Store } from '@/db/store';
import { createEmitter, type Emitter } from '@/lib/async/emitter';
import { atMost } from '@/lib/async/waiting';

const LONGEST_HOLD_MS = 200;
const COMMIT_SHOWN_MS = 40;
/** A commit of this many records is taken for one batch of a long job. */
const BATCH = { records: 500, gapMs: 150, shownEveryMs: 5000 };

/** Tells whether the tab around a query is the one on show. */
export const TabShownContext = createContext<() => boolean>(() => true);

export interface LiveReader extends Reader {
  /** Awaited before an answer is shown. It waits for the turn's other reads, so that a screen draws once. */
  together(): Promise<unknown>;
}

type LiveRead = (reader: LiveReader) => Promise<void>;

const waiting = new WeakMap<Store, { reads: LiveRead[]; shown: Promise<unknown> }>();

function runSideBySide(reader: Reader, reads: LiveRead[]): Promise<unknown> {
  const unanswered = new Set(reads);
  let release: () => void;
  const answered = atMost(LONGEST_HOLD_MS, new Promise<void>((resolve) => (release = resolve)));
  const arrive = (read: LiveRead): Promise<unknown> => {
    unanswered.delete(read);
    if (unanswered.size === 0) release();
    return answered;
  };
  return Promise.all(reads.map((read) => read({ ...reader, together: () => arrive(read) })));
}

/** All the live reads that are waiting share one turn at the database. */
export function readTogether(store: Store, read: LiveRead): void {
  if (waiting.get(store)?.reads.push(read)) return;
  const reads = [read];
  const shown = store.read((reader) => {
    waiting.delete(store);
    return runSideBySide(reader, reads);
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
