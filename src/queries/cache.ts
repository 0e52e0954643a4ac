import { notifyManager, QueryClient, type Query as CacheEntry, type UseQueryOptions } from '@tanstack/react-query';
import { dequal } from 'dequal';

import { perApp, type App } from '@/context/app';
import { asProblem } from '@/context/notices';
import { createEmitter } from '@/lib/async/emitter';
import { atMost } from '@/lib/async/waiting';
import { isTimeDependent } from '@/lib/formulas/calculation';
import type { Problem } from '@/lib/text/problem';
import { MINUTE } from '@/lib/time/days';
import { watchTime } from '@/lib/time/watch';

import { batchedReads } from './batch';
import { watchChanges } from './changes';
import type { Query, Reads } from './define';

/** Long enough for a slow phone, where closing the form first would only hold the answers up. */
const COMMIT_SHOWN_MS = 150;
/** A tab that isn't on show catches up after the one that is. */
export const HIDDEN_TAB_DELAY_MS = 250;

/** An answer with the arguments that it is for. */
export interface Answer<Data = unknown, Args = unknown> {
  data: Data;
  args: Args;
}

type Meta = { query: Query; isShown?(): boolean };

// The library's own timer would show a save a frame later.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

const isOnShow = ({ observers }: CacheEntry): boolean =>
  observers.some(({ options }) => (options.meta as Meta).isShown?.() ?? true);

/** The answers to every query that a screen shows or has lately shown, kept current with the store. */
export class QueryCache {
  readonly client = new QueryClient({
    defaultOptions: {
      queries: {
        // Only a commit or the clock makes an answer stale, and no read needs the network.
        staleTime: Infinity,
        networkMode: 'always',
        retry: false,
        queryKeyHashFn: (key) => JSON.stringify(key),
        structuralSharing: (before, after) => (dequal(before, after) ? before : after),
      },
    },
  });
  /** Tells what a commit changed, just before the queries that read it run again. */
  readonly changes = createEmitter<(reads: Reads) => boolean>();
  /** Goes up with each of those changes. */
  edition = 0;
  private readonly read: ReturnType<typeof batchedReads>;
  private refreshing: Promise<unknown> = Promise.resolve();

  constructor({ store, services }: App) {
    this.read = batchedReads(store);
    watchChanges(store, (isAffected) => {
      this.edition++;
      this.changes.emit(isAffected);
      this.refresh(({ reads }) => isAffected(reads));
    });
    watchTime(services, () =>
      this.refresh(({ expiresAt, reads: { trackers = [] } }, answer) =>
        expiresAt
          ? answer !== undefined && expiresAt(answer.data) <= store.clock.now()
          : trackers !== 'all' && trackers.some((tracker) => isTimeDependent(store.catalog, tracker)),
      ),
    );
  }

  optionsFor<Data, Args>(
    query: Query<Data, Args>,
    isShown?: () => boolean,
  ): UseQueryOptions<Answer<Data, Args>, Problem> {
    return {
      queryKey: query.key,
      queryFn: () =>
        this.read(query.load).then(
          (data) => ({ data, args: query.args }),
          (error: unknown) => Promise.reject(asProblem(error)),
        ),
      initialData: () => query.sameAs && this.currentAnswer<Data, Args>(query.sameAs),
      gcTime: query.cached === false ? 0 : MINUTE,
      meta: { query, isShown } satisfies Meta,
    };
  }

  /** Runs queries that a screen is about to ask for. One that fails is run again by the screen, which can say so. */
  prefetch(queries: readonly Query[]): Promise<unknown> {
    return Promise.all(queries.map((query) => this.client.prefetchQuery(this.optionsFor(query))));
  }

  /** The answer that is already there, if any. */
  peek<Data>({ key }: Query<Data>): Data | undefined {
    return this.client.getQueryData<Answer<Data>>(key)?.data;
  }

  /** Waits a moment for the screen to hold what was just committed, so that a closing form uncovers no old figures. */
  commitShown(): Promise<unknown> {
    return atMost(COMMIT_SHOWN_MS, this.refreshing);
  }

  private currentAnswer<Data, Args>(queryKey: Query['key']): Answer<Data, Args> | undefined {
    const entry = this.client.getQueryCache().get(JSON.stringify(queryKey));
    const isCurrent = entry?.state.fetchStatus === 'idle' && entry.state.status === 'success' && isOnShow(entry);
    return isCurrent ? (entry.state.data as Answer<Data, Args>) : undefined;
  }

  private refresh(isStale: (query: Query, answer: Answer | undefined) => boolean): void {
    const { client } = this;
    const predicate = ({ meta, state }: CacheEntry): boolean => isStale((meta as Meta).query, state.data as Answer);
    const stale = new Set(client.getQueryCache().findAll({ predicate }));
    const refetch = (shown: boolean): Promise<void> =>
      // A read that is still waiting in the store's queue will see this commit too.
      client.refetchQueries(
        { predicate: (entry) => (!shown || isOnShow(entry)) && stale.delete(entry) },
        { cancelRefetch: false },
      );
    // An answer that no screen shows is dropped, so that a form never starts from an old one.
    client.removeQueries({ type: 'inactive', fetchStatus: 'idle', predicate: (entry) => stale.delete(entry) });
    this.refreshing = refetch(true);
    if (stale.size > 0) setTimeout(() => void refetch(false), HIDDEN_TAB_DELAY_MS);
  }
}

export const queryCache = perApp((app) => new QueryCache(app));
