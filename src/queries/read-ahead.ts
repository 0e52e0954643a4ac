import { dequal } from 'dequal';

import type { Reader } from '@/db/reader';
import type { Store } from '@/db/store';

export interface Query {
  load: unknown;
  args: readonly unknown[];
  run(reader: Reader): Promise<unknown>;
}

export const query = <Args extends unknown[]>(
  load: (reader: Reader, ...args: Args) => Promise<unknown>,
  ...args: NoInfer<Args>
): Query => ({
  load,
  args,
  run: (reader) => load(reader, ...args),
});

const answers = new Map<Query, unknown>();

export const forgetReadAhead = (): void => answers.clear();

/** Runs queries that a screen is about to ask for, while it draws. Any commit discards the answers. */
export function readAhead(store: Store, queries: readonly Query[]): Promise<unknown> {
  return store.read((reader) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      forgetReadAhead();
    });
    // One that fails is run again by the screen, which can show the failure.
    return Promise.allSettled(queries.map(async (asked) => answers.set(asked, await asked.run(reader))));
  });
}

export function answerAhead<Args extends unknown[], Data>(
  load: (reader: never, ...args: Args) => Promise<Data>,
  args: Args,
): Data | undefined {
  for (const [asked, answer] of answers) if (asked.load === load && dequal(asked.args, args)) return answer as Data;
}
