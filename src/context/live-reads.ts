import { createContext } from 'react';

import type { Reader } from '@/db/reader';
import type { Commit, Store } from '@/db/store';
import { createEmitter, type Emitter } from '@/lib/emitter';

const LONGEST_HOLD_MS = 200;
/** A commit of this many records is taken for one batch of a long job. */
const BATCH = { records: 500, gapMs: 400, shownEveryMs: 3000 };

/** Tells whether the tab around a query is the one on show. */
export const TabShownContext = createContext<() => boolean>(() => true);

let unanswered = 0;
const held: (() => void)[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function showHeld(): void {
  clearTimeout(timer);
  timer = undefined;
  for (const show of held.splice(0)) show();
}

/**
 * Runs a read that returns how to show its answer. Answers wait for the other reads in the queue, so that a screen
 * draws once, and no drawing holds up the reads behind it.
 */
export async function readTogether(store: Store, read: (reader: Reader) => Promise<() => void>): Promise<void> {
  unanswered++;
  held.push(await store.read(read));
  if (--unanswered === 0) showHeld();
  else timer ??= setTimeout(showHeld, LONGEST_HOLD_MS);
}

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
  store.subscribe((commit) => {
    clearTimeout(quiet);
    if (gathered.push(commit) === 1) since = store.clock.now();
    if (commit.count < BATCH.records || store.clock.now() - since > BATCH.shownEveryMs) tell();
    else quiet = setTimeout(tell, BATCH.gapMs);
  });
  feeds.set(store, feed);
  return feed;
}

/** Tells of each commit at once, but of a long job's batches only now and then, so that redrawing doesn't slow the job. */
export const watchChanges = (store: Store, listener: (changed: Changed) => void): (() => void) =>
  (feeds.get(store) ?? feedOf(store)).subscribe(listener);
