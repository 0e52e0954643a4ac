import type { Driver, SqlValue } from '@/db/driver';

import { FakeClock } from '../fakes/clock';
import { sqliteDriver } from './sqlite-driver';
import { openStore } from './store';

const MS_PER_CHARACTER = 1 / 1500;
const MS_PER_CHANGED_ROW = 0.1;

/** A store as slow as an old phone's. Its clock moves only by the text that passes through SQLite and the rows that change. */
export async function slowStore() {
  const [clock, sqlite] = [new FakeClock(), sqliteDriver()];
  let [changedRows, owedMs] = [0, 0];
  let onStatement = () => undefined;

  async function all<Row>(sql: string, params: readonly SqlValue[] = []) {
    onStatement();
    const rows = await sqlite.all<Row>(sql, params);
    const [{ total }] = await sqlite.all<{ total: number }>('SELECT total_changes() AS total');
    owedMs += JSON.stringify([params, rows]).length * MS_PER_CHARACTER + (total - changedRows) * MS_PER_CHANGED_ROW;
    clock.advance(Math.floor(owedMs));
    [changedRows, owedMs] = [total, owedMs % 1];
    return rows;
  }
  const driver: Driver = { ...sqlite, all, run: async (...query) => void (await all(...query)) };
  const store = await openStore({ clock, driver });

  /** Runs a job while other work is always waiting in the store's queue, and tells the longest that any had to wait. */
  async function longestWait<Result>(job: () => Promise<Result>) {
    const start = clock.now();
    let waited = 0;
    let waiting: Promise<void> | undefined;
    onStatement = () => {
      const since = clock.now();
      waiting ??= store.read(async () => void ([waited, waiting] = [Math.max(waited, clock.now() - since), undefined]));
    };
    const result = await job();
    await waiting;
    onStatement = () => undefined;
    return { result, waited, taken: clock.now() - start };
  }
  return { store, clock, longestWait };
}
