import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import type { RecordType } from '@/lib/records';

export interface QueryReader extends Reader {
  /** Waits for the other queries of the same batch, so that a screen draws their answers at once. */
  together(): Promise<unknown>;
}

/** What a query reads. A commit that changes any of it runs the query again. */
export interface Reads {
  /** The entries of these trackers, and with them the catalog, which says how entries are read. */
  trackers?: readonly Tracker[] | 'all';
  types?: readonly RecordType[];
}

export interface Query<Data = unknown, Args = unknown> {
  /** Compared as JSON. */
  key: readonly unknown[];
  args: Args;
  reads: Reads;
  load(reader: QueryReader): Promise<Data>;
  /** When an answer goes out of date with no commit at all. */
  expiresAt?(data: Data): number;
  /** False where an answer must not outlive the screen that asked for it. */
  cached?: boolean;
  /** A query whose answer serves as this one's, if it is on show and up to date. */
  sameAs?: readonly unknown[];
}

/** Declares a query. Calling the result with `load`'s arguments gives what `useLiveQuery` and `prefetch` take. */
export function defineQuery<Args extends unknown[], Data>(
  name: string,
  load: (reader: QueryReader, ...args: Args) => Promise<Data>,
  reads: Reads | ((first: Args[0]) => Reads),
): (...args: Args) => Query<Data, Args> {
  return (...args) => ({
    key: [name, ...args],
    args,
    reads: typeof reads === 'function' ? reads(args[0]) : reads,
    load: (reader) => load(reader, ...args),
  });
}

/** The same query, up to date when a screen asks and not read again: for what must not change under the cursor. */
export const once = <Data, Args>(query: Query<Data, Args>): Query<Data, Args> => ({
  ...query,
  key: ['once', ...query.key],
  sameAs: query.key,
  reads: {},
  expiresAt: undefined,
  cached: false,
});

/** What a query reads whose first argument is a tracker. */
export const ofTracker = (tracker: Tracker): Reads => ({ trackers: [tracker] });
