import type { Store } from '@/db/store';
import { RECORDS } from '@/lib/records';
import { MINUTE } from '@/lib/time/days';
import type { Lifecycle } from '@/platform/lifecycle/types';

import type { SyncEngine } from './engine';
import type { SyncState } from './status';
import { DEPTHS, type Depth } from './survey';

/** This delay lets several quick saves be published as one file. */
const AFTER_COMMIT_MS = 200;
/** Lets the screen show a save before the status counts it. */
const AFTER_DRAWING_MS = 60;
const AFTER_CHANGE_MS = 40;
const WHILE_UNSETTLED_MS = 2500;
const POLL_MS = 30_000;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 5 * MINUTE;

/** Backing off from these failures stops at the polling interval. */
const CHEAP_TO_CHECK: SyncState['failure'][] = ['gone', 'needsKey', 'turnedOff'];

export interface Schedule {
  /** Runs a full round without waiting. It never rejects: the engine's state tells how it went. */
  now(): Promise<void>;
  stop(): void;
}

interface Triggers {
  store: Pick<Store, 'subscribe'>;
  lifecycle: Lifecycle;
  /** Hears of failures that are a fault of ours, and not of the folder or the disk. */
  onFault(error: unknown): void;
}

/** Runs rounds at the start, after commits, on changes in the folder, on coming back, and on a slow poll. */
export function keepInSync(engine: SyncEngine, { store, lifecycle, onFault }: Triggers): Schedule {
  let soon: ReturnType<typeof setTimeout> | undefined;
  let later: ReturnType<typeof setTimeout> | undefined;
  let recount: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: (() => void) | undefined;
  let wanted: Depth | null = null;
  let running: Promise<void> | null = null;
  let failures = 0;
  let unsettledPolls = 0;
  let stopped = false;

  function pollIn(delay: number): void {
    clearTimeout(later);
    later = setTimeout(() => void run('poll'), delay);
  }

  // While the folder is failing, only the backoff and the user try it again.
  function quickRoundIn(delay: number): void {
    if (failures > 0) return;
    soon ??= setTimeout(() => {
      soon = undefined;
      if (failures === 0) void run('quick');
    }, delay);
  }

  function restartWatcher(): void {
    stopWatching?.();
    stopWatching = stopped ? undefined : engine.folder?.watch(() => quickRoundIn(AFTER_CHANGE_MS));
  }

  async function attempt(depth: Depth): Promise<void> {
    const isRetry = failures > 0;
    if (!stopWatching) restartWatcher();
    try {
      await engine.round(depth);
      failures = 0;
    } catch (error) {
      if (engine.state.failure === 'unexpected') onFault(error);
      if (wanted === 'quick') wanted = null;
      const longest = CHEAP_TO_CHECK.includes(engine.state.failure) ? POLL_MS : LAST_RETRY_MS;
      return pollIn(Math.min(longest, FIRST_RETRY_MS * 2 ** failures++));
    }
    // A watcher stops silently if its folder is moved, and fails to start if the folder is missing. It is therefore
    // renewed after each round that finds the folder.
    if (depth !== 'quick') restartWatcher();
    // Commits and folder changes were ignored while the folder was failing.
    if (isRetry) quickRoundIn(0);
    const { progress, arrivingFiles, missingFiles, waiting } = engine.state;
    if (progress) quickRoundIn(0);
    if (depth === 'poll') unsettledPolls++;
    const settled = arrivingFiles + missingFiles + waiting === 0;
    if (settled) unsettledPolls = 0;
    if (!settled) pollIn(Math.min(POLL_MS, WHILE_UNSETTLED_MS * Math.max(1, unsettledPolls)));
    else if (depth !== 'quick' && engine.folder) pollIn(POLL_MS);
  }

  async function drain(): Promise<void> {
    while (wanted && !stopped) {
      const depth = wanted;
      wanted = null;
      await attempt(depth);
    }
    running = null;
  }

  /** Requests made during a round become one more round, at the deepest of them. */
  function run(depth: Depth): Promise<void> {
    if (stopped) return Promise.resolve();
    if (!wanted || DEPTHS.indexOf(depth) > DEPTHS.indexOf(wanted)) wanted = depth;
    return (running ??= drain());
  }

  function recountWaiting(): void {
    if (engine.folder && !engine.state.progress) engine.recountWaiting().catch(onFault);
  }

  const now = (): Promise<void> => run('full');
  const subscriptions = [
    store.subscribe(({ types, held }) => {
      if (held || [...types].every((type) => RECORDS[type].localOnly)) return;
      clearTimeout(recount);
      recount = setTimeout(recountWaiting, AFTER_DRAWING_MS);
      quickRoundIn(AFTER_COMMIT_MS);
    }),
    lifecycle.onResume(now),
    lifecycle.onReconnect(now),
  ];
  void now();

  return {
    now,
    stop() {
      stopped = true;
      [soon, later, recount].forEach(clearTimeout);
      [...subscriptions, stopWatching].forEach((stop) => stop?.());
    },
  };
}
