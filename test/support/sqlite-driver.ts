import sqlite, { type Statement } from 'node-sqlite3-wasm';

import type { Driver, SqlValue } from '@/db/driver';
import { openingPragmas } from '@/platform/database/pragmas';

import { temporaryDatabase } from './temporary-databases';

// This library binds numbers past 32 bits as REAL, where expo-sqlite, except on iOS, binds whole ones as INTEGER.
export const bound = (params: readonly SqlValue[] = []) =>
  params.map((value) => (Number.isSafeInteger(value) ? BigInt(value as number) : value));

/** Real SQLite for Node, set up as the app's is: for tests, the benchmark's seed and the inspect tool. */
export function sqliteDriver(path = temporaryDatabase()): Driver {
  const database = new sqlite.Database(path);
  // As in the browser, a write-ahead log works only under an exclusive lock.
  database.exec(openingPragmas('EXCLUSIVE'));
  const statements = new Map<string, Statement>();
  const execute = (sql: string, params?: readonly SqlValue[]) => {
    const statement = statements.get(sql) ?? database.prepare(sql);
    // A statement that has failed cannot be run again.
    statements.delete(sql);
    const rows = statement.all(bound(params));
    statements.set(sql, statement);
    return rows;
  };
  return {
    all: async <Row>(sql: string, params?: readonly SqlValue[]) => execute(sql, params) as Row[],
    run: async (sql, params) => void execute(sql, params),
    exec: async (script) => database.exec(script),
    isFull: (error) => String(error).includes('database or disk is full'),
    async close() {
      for (const statement of statements.values()) statement.finalize();
      database.close();
    },
  };
}
