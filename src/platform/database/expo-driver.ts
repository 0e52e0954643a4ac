import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { Driver, SqlValue } from '@/db/driver';

const FILE_NAME = 'notchbook.db';
const CACHE_KIB = 64_000;
// In the browser each page is a call to the file system, which costs more than its bytes.
const PAGE_BYTES = 16_384;
const LOG_BYTES = 4_000_000;
const STATEMENTS_KEPT = 64;

export interface ExpoDriver extends Driver {
  /** It rises with each row that `run` changes. */
  changedRows(): number;
  /** Goes on with a new connection. The old one is left as a crash would leave it, since closing it would write. */
  reconnect(): Promise<void>;
}

export async function openDriver(locking: 'NORMAL' | 'EXCLUSIVE', isFull: Driver['isFull']): Promise<ExpoDriver> {
  // In the browser, an automatic checkpoint on a full disk would make a commit throw although it was kept.
  const settings = `PRAGMA page_size = ${PAGE_BYTES}; PRAGMA locking_mode = ${locking}; PRAGMA synchronous = FULL;
    PRAGMA wal_autocheckpoint = 0; PRAGMA journal_size_limit = ${LOG_BYTES}; PRAGMA cache_size = -${CACHE_KIB};
    PRAGMA temp_store = MEMORY; PRAGMA secure_delete = ON;`;
  let database = await openDatabaseAsync(FILE_NAME);
  await database.execAsync(`${settings} PRAGMA journal_mode = WAL;`);

  // Each call is a round trip that waits behind drawing, and a kept statement saves two. Latest used last.
  const idle = new Map<string, SQLiteStatement[]>();

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    const twins = idle.get(sql) ?? [];
    idle.delete(sql);
    idle.set(sql, [...twins, statement]);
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
    hasLog: true,
    changedRows: () => changedRows,
    close: () => database.closeAsync(),
    async reconnect() {
      await database.execAsync('PRAGMA shrink_memory').catch(() => undefined);
      idle.clear();
      database = await openDatabaseAsync(FILE_NAME, { useNewConnection: true });
      await database.execAsync(settings);
    },
    isFull,
  };
}
