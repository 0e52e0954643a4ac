import type { Reader } from '@/db/reader';
import type { Store } from '@/db/store';
import { atMost, withResolvers } from '@/lib/async/waiting';

import type { QueryReader } from './define';

/** How long a quick query's answer may wait for a slow one's. */
const LONGEST_HOLD_MS = 200;

type Read = (reader: QueryReader) => Promise<unknown>;

function runSideBySide(reader: Reader, reads: Read[]): Promise<unknown> {
  const unanswered = new Set(reads);
  const allAnswered = withResolvers();
  const answered = atMost(LONGEST_HOLD_MS, allAnswered.promise);
  const arrive = (read: Read): Promise<unknown> => {
    unanswered.delete(read);
    if (unanswered.size === 0) allAnswered.resolve();
    return answered;
  };
  return Promise.all(reads.map((read) => read({ ...reader, together: () => arrive(read) })));
}

/** Gives a `store.read` in which all the reads that are waiting share one place in the store's queue. */
export function batchedReads(store: Store): <Data>(load: (reader: QueryReader) => Promise<Data>) => Promise<Data> {
  const waiting: Read[] = [];
  return (load) =>
    new Promise((resolve, reject) => {
      const attempt = async (reader: QueryReader) => load(reader);
      const read: Read = (reader) => attempt(reader).finally(reader.together).then(resolve, reject);
      if (waiting.push(read) === 1) void store.read((reader) => runSideBySide(reader, waiting.splice(0)));
    });
}
