import Sqlite from 'better-sqlite3';

import type { Driver, SqlValue } from '@/db/driver';

// better-sqlite3 binds every number as REAL, where expo-sqlite, except on iOS, binds whole ones as INTEGER.
const bound = (params: readonly SqlValue[] = []) =>
  params.map((value) => (Number.isSafeInteger(value) ? BigInt(value as number) : value));

/** Real SQLite for Node: tests, the benchmark's seed and the inspect tool. */
export function sqliteDriver(path = ':memory:'): Driver {
  const database = new Sqlite(path);
  const statements = new Map<string, Sqlite.Statement>();
  const prepared = (sql: string) => {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    return statements.get(sql)!;
  };
  return {
    all: async <Row>(sql: string, params?: readonly SqlValue[]) => prepared(sql).all(bound(params)) as Row[],
    run: async (sql, params) => void prepared(sql).run(bound(params)),
    exec: async (script) => void database.exec(script),
    isFull: (error) => error instanceof Sqlite.SqliteError && error.code === 'SQLITE_FULL',
    close: async () => void database.close(),
  };
}
