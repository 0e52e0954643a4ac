import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { Driver, SqlValue } from '@/db/driver';

const FILE_NAME = 'notchbook.db';
const CACHE_KIB = 64_000;
// In the browser each page is a call to the file system, which costs more than its bytes.
const PAGE_BYTES = 16_384;
const STATEMENTS_KEPT = 64;

export async function openDriver(pragmas: string, isFull: Driver['isFull']): Promise<Driver> {
  const database = await openDatabaseAsync(FILE_NAME);
  await database.execAsync(
    `PRAGMA page_size = ${PAGE_BYTES}; PRAGMA cache_size = -${CACHE_KIB};
     PRAGMA temp_store = MEMORY; PRAGMA secure_delete = ON; ${pragmas}`,
  );

  // Each call is a round trip that waits behind drawing, and a kept statement saves two. Latest used last.
  const statements = new Map<string, SQLiteStatement>();

  async function forget(sql: string): Promise<void> {
    const statement = statements.get(sql);
    statements.delete(sql);
    // Finalizing a failed statement fails too, with a message that would hide the real one.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function execute<Row>(sql: string, params: readonly SqlValue[] = []): Promise<Row[]> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.delete(sql);
    statements.set(sql, statement);
    if (statements.size > STATEMENTS_KEPT) await forget(statements.keys().next().value!);
    try {
      return await (await statement.executeAsync<Row>([...params])).getAllAsync();
    } catch (error) {
      await forget(sql);
      throw error;
    }
  }

  return {
    all: execute,
    run: async (sql, params) => void (await execute(sql, params)),
    exec: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
    isFull,
  };
}
