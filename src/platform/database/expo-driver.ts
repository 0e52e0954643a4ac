import { openDatabaseAsync, type SQLiteExecuteAsyncResult } from 'expo-sqlite';

import type { Driver, SqlValue } from '@/db/driver';

const FILE_NAME = 'notchbook.db';
const CACHE_KIB = 32_000;

export async function openDriver(pragmas: string, isFull: Driver['isFull']): Promise<Driver> {
  const database = await openDatabaseAsync(FILE_NAME);
  await database.execAsync(
    `PRAGMA cache_size = -${CACHE_KIB}; PRAGMA temp_store = MEMORY; PRAGMA secure_delete = ON; ${pragmas}`,
  );

  async function execute<Row, Result>(
    sql: string,
    params: readonly SqlValue[],
    read: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result> | Result,
  ): Promise<Result> {
    const statement = await database.prepareAsync(sql);
    try {
      return await read(await statement.executeAsync<Row>([...params]));
    } finally {
      // Finalizing a failed statement fails too, with a message that would hide the real one.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    all: <Row>(sql: string, params: readonly SqlValue[] = []) =>
      execute<Row, Row[]>(sql, params, (result) => result.getAllAsync()),
    run: (sql, params = []) => execute(sql, params, () => undefined),
    exec: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
    isFull,
  };
}
