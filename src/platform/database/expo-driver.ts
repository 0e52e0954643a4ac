import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { Driver, SqlValue } from '@/db/driver';

import { connectionPragmas, openingPragmas, type Locking } from './pragmas';

const FILE_NAME = 'notchbook.db';
const STATEMENTS_KEPT = 64;

export interface ExpoDriver extends Driver {
  /** A running total of the rows that `run` has changed. */
  changedRows(): number;
  /** Switches to a new connection. The old one is not closed, because closing it would write to the full disk. */
  reconnect(): Promise<void>;
}

export async function openDriver(locking: Locking, isFull: Driver['isFull']): Promise<ExpoDriver> {
  let database = await openDatabaseAsync(FILE_NAME);
  await database.execAsync(openingPragmas(locking));

  // Reusing a prepared statement saves two round trips to SQLite. The least recently used comes first.
  const idle = new Map<string, SQLiteStatement[]>();

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    const others = idle.get(sql) ?? [];
    idle.delete(sql);
    idle.set(sql, [...others, statement]);
    if (idle.size <= STATEMENTS_KEPT) return;
    const [[oldest, unused]] = idle;
    idle.delete(oldest);
    await Promise.all(unused.map((one) => one.finalizeAsync()));
  }

  let changedRows = 0;

  async function execute<Row>(sql: string, params: readonly SqlValue[] = [], writes = false): Promise<Row[]> {
    // A statement has one cursor, so reads that overlap each take their own.
    const statement = idle.get(sql)?.pop() ?? (await database.prepareAsync(sql));
    let rows: Row[];
    try {
      const result = await statement.executeAsync<Row>([...params]);
      if (writes) changedRows += result.changes;
      rows = await result.getAllAsync();
    } catch (error) {
      // Finalizing a failed statement fails too, with a message that would hide the real one.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
    await keep(sql, statement);
    return rows;
  }

  return {
    all: execute,
    run: async (sql, params) => void (await execute(sql, params, true)),
    exec: (script) => database.execAsync(script),
    changedRows: () => changedRows,
    close: () => database.closeAsync(),
    async reconnect() {
      await database.execAsync('PRAGMA shrink_memory').catch(() => undefined);
      idle.clear();
      database = await openDatabaseAsync(FILE_NAME, { useNewConnection: true });
      await database.execAsync(connectionPragmas(locking));
    },
    isFull,
  };
}
